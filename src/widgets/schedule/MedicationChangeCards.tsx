import {
  formatDoseLines,
  formatRegimen,
  getMedicationName,
  type Medication,
  type MedicationChange,
} from '@senda/domain';
import { spacing } from '@senda/theme';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDrugCatalog } from '../../features/medications/useDrugCatalog';
import {
  hasDosingChanged,
  summarizeChanges,
  type ChangeSummary,
} from '../../features/schedule/changeSummaries';
import { useNextTask, useUnacknowledgedChanges } from '../../features/schedule/hooks';
import { useEnqueueOperation } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { Button, Card, createThemedStyles, Icon, Text, type IconComponent } from '../../shared/ui';
import { useInstantPhrase } from './useInstantPhrase';

const CHANGE_ICONS: Record<MedicationChange['type'], IconComponent> = {
  held: CirclePause,
  resumed: CirclePlay,
  changed: RefreshCw,
  stopped: CircleStop,
  retracted: Undo2,
};

function DosingComparison({
  before,
  after,
}: Pick<ChangeSummary, 'before' | 'after'>): ReactElement {
  const { t } = useTranslation('schedule');
  const { language, formatLocalTime, formatDate } = useFormatter();

  function listLines(medication: Medication): string[] {
    const { strength, regimen, startDate, endDate, notes } = medication;
    const endText = endDate
      ? t('change.until', { date: formatDate(endDate, 'long') })
      : t('change.noEnd');
    return [
      before.strength === after.strength ? '' : t('change.strength', { strength }),
      ...formatDoseLines(medication, language, formatLocalTime),
      formatRegimen(regimen, language),
      before.startDate === after.startDate
        ? ''
        : t('change.from', { date: formatDate(startDate, 'long') }),
      before.endDate === after.endDate ? '' : endText,
      before.notes === after.notes ? '' : notes,
    ].filter(line => line !== '');
  }

  const currentLines = listLines(after);
  const previousLines = listLines(before).filter(line => !currentLines.includes(line));
  return (
    <>
      <View>
        <Text variant="captionStrong" color="warning">
          {t('change.now')}
        </Text>
        <Text variant="bodyStrong">{currentLines.join('\n')}</Text>
      </View>
      {previousLines.length > 0 && (
        <View>
          <Text variant="captionStrong" color="textMuted">
            {t('change.before')}
          </Text>
          <Text variant="secondary" color="textMuted">
            {previousLines.join('\n')}
          </Text>
        </View>
      )}
    </>
  );
}

/** A hold can end on a rest day, where "starts again" alone would invite a dose today. */
function NextDoseText({ medicationId }: { medicationId: string }): ReactElement {
  const { t } = useTranslation('schedule');
  const formatInstant = useInstantPhrase();
  const nextDose = useNextTask('dose', medicationId);
  return (
    <Text variant="bodyMedium">
      {nextDose
        ? t('change.nextDose', { when: formatInstant(nextDose.dueAt) })
        : t('change.noNextDose')}
    </Text>
  );
}

function MedicationChangeCard({ type, before, after, changes }: ChangeSummary): ReactElement {
  const { t } = useTranslation('schedule');
  const { language, formatDateTime } = useFormatter();
  const styles = useStyles();
  const enqueueOperation = useEnqueueOperation();
  const name = getMedicationName(useDrugCatalog(), after, language);
  const titleKey = type === 'resumed' && hasDosingChanged(before, after) ? 'resumedChanged' : type;

  async function acknowledgeChanges(): Promise<void> {
    for (const change of changes) {
      await enqueueOperation('medication.acknowledgeChange', { changeId: change.id });
    }
  }

  return (
    <Card style={styles.card}>
      <View accessible role="alert" style={styles.titleRow}>
        <Icon icon={CHANGE_ICONS[type]} color="warning" size={26} />
        <Text variant="heading" style={styles.title}>
          {t(`change.titles.${titleKey}`, { name })}
        </Text>
      </View>
      {type === 'resumed' && after.regimen.type !== 'asNeeded' && (
        <NextDoseText medicationId={after.id} />
      )}
      {type !== 'changed' && type !== 'resumed' && (
        <Text variant="bodyMedium">{t(`change.instructions.${type}`)}</Text>
      )}
      {after.status === 'active' && <DosingComparison before={before} after={after} />}
      {changes.map(change => (
        <View key={change.id} style={styles.reason}>
          <Text variant="secondary">{change.reason}</Text>
          <Text
            variant="caption"
            color="textMuted"
          >{`${change.authorName} · ${formatDateTime(change.createdAt)}`}</Text>
        </View>
      ))}
      <Button label={t('change.acknowledge')} variant="surface" onPress={acknowledgeChanges} />
    </Card>
  );
}

/** Shows the team's changes until the patient acknowledges them; all of them without `medicationId`. */
export function MedicationChangeCards({ medicationId }: { medicationId?: string }): ReactElement {
  const { data: changes = [] } = useUnacknowledgedChanges();
  const summaries = summarizeChanges(changes).filter(
    ({ after }) => medicationId === undefined || after.id === medicationId,
  );
  return (
    <>
      {summaries.map(summary => (
        <MedicationChangeCard key={summary.after.id} {...summary} />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderWidth: 1.5, borderColor: colors.warning, backgroundColor: colors.warningTint },
  titleRow: { flexDirection: 'row', gap: 10 },
  title: { flex: 1 },
  reason: { paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.warning },
}));
