import { spacing } from '@senda/theme';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DrugAdherence } from '../../features/patientRecord/drugAdherence';
import { useFormatter } from '../../shared/localisation';
import {
  ListCard,
  ListRow,
  ProgressBar,
  QueryState,
  SectionHeader,
  SkeletonCard,
  Text,
  type QueryResult,
} from '../../shared/ui';
import { getAdherenceTone } from '../medications/adherenceTone';

function AdherenceRow({ drug }: { drug: DrugAdherence }): ReactElement {
  const { t } = useTranslation('patientRecord');
  const { formatPercent } = useFormatter();
  const { percent, takenCount, dueCount } = drug.adherence;

  function getSummary(): string {
    if (drug.isAsNeeded) {
      return t('adherence.asNeeded', { count: drug.intakeCount });
    }
    return dueCount > 0
      ? t('adherence.taken', { takenCount, count: dueCount })
      : t('adherence.noneDue');
  }

  return (
    <View accessible style={styles.row}>
      <View style={styles.titleRow}>
        <View style={styles.text}>
          <Text variant="bodyStrong">{drug.name}</Text>
          <Text variant="secondary" color="textMuted">
            {getSummary()}
          </Text>
        </View>
        {!drug.isAsNeeded && (
          <Text variant="title">{percent === null ? '–' : formatPercent(percent / 100)}</Text>
        )}
      </View>
      {percent !== null && (
        <ProgressBar progress={percent / 100} label={drug.name} tone={getAdherenceTone(percent)} />
      )}
    </View>
  );
}

export function AdherenceSection({ query }: { query: QueryResult<DrugAdherence[]> }): ReactElement {
  const { t } = useTranslation('patientRecord');
  return (
    <>
      <SectionHeader title={t('adherence.title')} />
      <QueryState query={query} skeleton={<SkeletonCard />} isCompact>
        {drugs => (
          <ListCard>
            {drugs.map(drug => (
              <AdherenceRow key={drug.id} drug={drug} />
            ))}
            {drugs.length === 0 && (
              <ListRow icon={Pill} tone="neutral" title={t('adherence.empty')} />
            )}
          </ListCard>
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
