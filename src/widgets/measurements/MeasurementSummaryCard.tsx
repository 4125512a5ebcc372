import { findWeightChange, formatMeasurement, getLocalDate, type Measurement } from '@senda/domain';
import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { queryNearbyWeights } from '../../features/measurements/queries';
import { useRecordQuery } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import { Card, Text } from '../../shared/ui';
import { FindingBadge } from './FindingBadge';
import { MeasurementTypeIcon } from './MeasurementTypeIcon';
import { MeasurementValue } from './MeasurementValue';

export function MeasurementSummaryCard({
  measurement,
}: {
  measurement: Measurement;
}): ReactElement {
  const { t } = useTranslation('measurements');
  const { language, timeZone, formatDate, formatDateTime, formatNumber } = useFormatter();
  const { data: weightChange } = useRecordQuery(
    ['measurements', 'weightChange', measurement.id],
    async store => findWeightChange(measurement, await queryNearbyWeights(store, measurement)),
  );
  const notes = [
    `${formatDateTime(measurement.takenAt)} · ${t(`detail.sources.${measurement.source}`)}`,
    weightChange &&
      measurement.finding &&
      t(weightChange.percent > 0 ? 'detail.weightGain' : 'detail.weightLoss', {
        percent: formatNumber(Math.abs(weightChange.percent), 1),
        value: formatMeasurement(weightChange.reference, language),
        date: formatDate(getLocalDate(weightChange.reference.takenAt, timeZone), 'dayMonthLong'),
      }),
    measurement.retractedAt !== null && t('retraction.done'),
    measurement.isTimeUncertain && t('detail.uncertainTime'),
    measurement.isPulseIrregular && t('detail.irregularPulse'),
    measurement.isUnwell !== null &&
      t(measurement.isUnwell ? 'followUp.answeredYes' : 'followUp.answeredNo'),
  ].filter(note => typeof note === 'string');

  return (
    <Card style={styles.card}>
      <MeasurementTypeIcon type={measurement.type} size={52} />
      <MeasurementValue
        values={measurement}
        size="large"
        isRetracted={measurement.retractedAt !== null}
      />
      <FindingBadge measurement={measurement} />
      {notes.map(note => (
        <Text key={note} variant="secondary" color="textMuted" align="center">
          {note}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: 20 },
});
