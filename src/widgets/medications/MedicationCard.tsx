import { useNavigation } from '@react-navigation/native';
import { getCycleDay } from '@senda/domain';
import { spacing } from '@senda/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasRedInteraction, type TreatmentEntry } from '../../features/medications/treatment';
import { useAdherence } from '../../features/schedule/hooks';
import { useFormatter } from '../../shared/localisation';
import { Badge, Card, Icon, PressableSurface } from '../../shared/ui';
import { getAdherenceTone } from './adherenceTone';
import { CycleProgress } from './CycleProgress';
import { LogIntakeButton } from './LogIntakeButton';
import { MedicationAlerts } from './MedicationAlerts';
import { MedicationSummary } from './MedicationSummary';
import { PhaseBadge } from './PhaseBadge';

function AdherenceBadge({ medicationId }: { medicationId: string }): ReactElement | null {
  const { t } = useTranslation('medications');
  const { formatPercent } = useFormatter();
  const percent = useAdherence(medicationId)?.percent ?? null;
  if (percent === null) {
    return null;
  }
  return (
    <Badge
      tone={getAdherenceTone(percent)}
      label={t('adherence.badge', { percent: formatPercent(percent / 100) })}
    />
  );
}

export function MedicationCard({ entry }: { entry: TreatmentEntry }): ReactElement {
  const { t } = useTranslation('medications');
  const { today, localizeText } = useFormatter();
  const navigation = useNavigation();
  const { medication, phase, isCurrent, check } = entry;
  const cycleDay = phase === 'active' ? getCycleDay(medication, today) : null;
  return (
    <Card testID="medication-card">
      <PressableSurface
        accessibilityHint={t('list.openHint')}
        onPress={() => navigation.navigate('DrugDetail', { medicationId: medication.id })}
        style={styles.content}
      >
        <View style={styles.fullRow}>
          <MedicationSummary
            medication={{ ...medication, name: localizeText(check.name) }}
            hidesRegimen={cycleDay !== null}
            trailing={<Icon icon={ChevronRight} color="textMuted" size={20} />}
          />
        </View>
        {cycleDay && (
          <View style={styles.fullRow}>
            <CycleProgress cycleDay={cycleDay} />
          </View>
        )}
        <PhaseBadge entry={entry} />
        {isCurrent && <AdherenceBadge medicationId={medication.id} />}
        {medication.origin === 'prescribed' && check.interactions.length > 0 && (
          <Badge
            tone={hasRedInteraction(check) ? 'danger' : 'warning'}
            icon={TriangleAlert}
            label={t('interactions.count', { count: check.interactions.length })}
          />
        )}
      </PressableSurface>
      <MedicationAlerts entry={entry} isCompact />
      <LogIntakeButton entry={entry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The badges share a wrapping row with the full-width parts, so that none leaves an empty gap.
  content: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.gap, columnGap: spacing.sm },
  fullRow: { width: '100%' },
});
