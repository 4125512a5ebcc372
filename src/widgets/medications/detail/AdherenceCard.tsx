import { spacing } from '@senda/theme';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdherence } from '../../../features/schedule/hooks';
import { useFormatter } from '../../../shared/localisation';
import { ProgressBar, SkeletonCard, Text } from '../../../shared/ui';
import { getAdherenceTone } from '../adherenceTone';
import { DetailCard } from './DetailCard';

export function AdherenceCard({ medicationId }: { medicationId: string }): ReactElement {
  const { t } = useTranslation('medications');
  const { formatPercent } = useFormatter();
  const adherence = useAdherence(medicationId);
  if (!adherence) {
    return <SkeletonCard />;
  }
  const { percent, takenCount, dueCount } = adherence;
  return (
    <DetailCard title={t('adherence.title')} icon={CircleCheck} tone="success">
      <View style={styles.figures}>
        <Text variant="largeTitle">{percent === null ? '–' : formatPercent(percent / 100)}</Text>
        <Text color="textMuted" style={styles.count}>
          {percent === null
            ? t('adherence.noneDue')
            : t('adherence.count', { takenCount, count: dueCount })}
        </Text>
      </View>
      {percent !== null && (
        <ProgressBar
          progress={percent / 100}
          label={t('adherence.title')}
          tone={getAdherenceTone(percent)}
        />
      )}
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  count: { flex: 1 },
});
