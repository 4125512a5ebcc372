import {
  downsampleSeries,
  formatMeasurement,
  formatMeasurementNumber,
  getMeasurementAlertLevel,
  getValueAxis,
  listThresholdLines,
  MEASUREMENT_NAMES,
  selectSeries,
  summarizeSeries,
  type Measurement,
  type MeasurementType,
} from '@senda/domain';
import { Center, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/format';
import { useMeasurementThresholds } from './queries';
import { TrendChart, type TrendChartLayout } from './TrendChart';

interface MeasurementChartProps extends TrendChartLayout {
  type: MeasurementType;
  /** The period's records, of any type and in any order. */
  measurements: Measurement[];
}

const MAX_CHART_POINTS = 400;
const WORD_AXIS_WIDTH = 76;

export function MeasurementChart({
  type,
  measurements,
  ...layout
}: MeasurementChartProps): ReactNode {
  const { t } = useTranslation('measurements');
  const { language, localize } = useFormat();
  const thresholds = useMeasurementThresholds();
  const series = selectSeries(measurements, type);
  const summary = summarizeSeries(series);
  const hasWordAxis = type === 'general_condition';

  if (!summary) {
    return (
      <Center py="xl">
        <Text c="dimmed">{t('noReadings')}</Text>
      </Center>
    );
  }
  return (
    <TrendChart
      axisWidth={hasWordAxis ? WORD_AXIS_WIDTH : undefined}
      {...layout}
      description={t('chartDescription', {
        name: localize(MEASUREMENT_NAMES[type]),
        lowest: formatMeasurement(summary.lowest, language),
        highest: formatMeasurement(summary.highest, language),
        latest: formatMeasurement(summary.latest, language),
      })}
      points={downsampleSeries(series, MAX_CHART_POINTS).map(measurement => ({
        time: Date.parse(measurement.takenAt),
        value1: measurement.value1,
        value2: measurement.value2,
        level: getMeasurementAlertLevel(measurement),
        text: formatMeasurement(measurement, language),
      }))}
      valueAxis={getValueAxis(type, series)}
      thresholdLines={listThresholdLines(type, thresholds, language)}
      formatTick={hasWordAxis ? value => formatMeasurementNumber(type, value, language) : undefined}
    />
  );
}
