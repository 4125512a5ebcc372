import {
  formatMeasurementValue,
  MEASUREMENT_NAMES,
  MEASUREMENT_UNIT_LABELS,
  selectSeries,
  summarizeSeries,
  type Measurement,
  type MeasurementType,
} from '@senda/domain';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { SectionCard } from '../../shared/ui';
import { usePatientRecord } from '../patientRecord/usePatientRecord';
import { FindingBadge } from './FindingBadge';
import { MeasurementChart } from './MeasurementChart';

interface MeasurementCardProps {
  type: MeasurementType;
  measurements: Measurement[];
}

/** Renders nothing for a type without readings. */
export function MeasurementCard({ type, measurements }: MeasurementCardProps): ReactNode {
  const { t } = useTranslation('measurements');
  const { patient, period } = usePatientRecord();
  const { language, localize, formatDayTime } = useFormat(patient.timeZone);
  const series = selectSeries(measurements, type);
  const summary = summarizeSeries(series);

  return (
    summary && (
      <SectionCard
        title={localize(MEASUREMENT_NAMES[type])}
        description={t('range', {
          count: series.length,
          lowest: formatMeasurementValue(summary.lowest, language),
          highest: formatMeasurementValue(summary.highest, language),
        })}
        actions={<FindingBadge measurement={summary.latest} />}
      >
        <Group gap={6} align="baseline" mb="xs" mt={-6}>
          <Text fz={28} fw={700} lh={1.2}>
            {formatMeasurementValue(summary.latest, language)}
          </Text>
          <Text c="dimmed">
            {[MEASUREMENT_UNIT_LABELS[type][language], formatDayTime(summary.latest.takenAt)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Group>
        <MeasurementChart
          type={type}
          measurements={series}
          from={period.from}
          to={period.to}
          timeZone={patient.timeZone}
          height={210}
        />
      </SectionCard>
    )
  );
}
