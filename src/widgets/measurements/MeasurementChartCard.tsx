import {
  DEFAULT_THRESHOLDS,
  downsampleSeries,
  formatMeasurement,
  selectSeries,
  summarizeSeries,
  type Measurement,
  type MeasurementThresholds,
  type MeasurementType,
} from '@senda/domain';
import { spacing } from '@senda/theme';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { Card, IconCircle, Skeleton, SkeletonGroup, Text } from '../../shared/ui';
import { FindingBadge } from './FindingBadge';
import { MeasurementChart } from './MeasurementChart';
import { MEASUREMENT_ICONS } from './measurementIcons';
import { MeasurementValue } from './MeasurementValue';

interface MeasurementChartCardProps {
  type: MeasurementType;
  /** The period's records, of any type and in any order. */
  measurements: Measurement[];
  /** Instants; `to` is exclusive. */
  from: string;
  to: string;
  thresholds?: MeasurementThresholds;
  timeZone?: string;
}

const CHART_HEIGHT = 216;
const MAX_CHART_POINTS = 160;

export function MeasurementChartCard({
  measurements,
  thresholds = DEFAULT_THRESHOLDS,
  ...chartProps
}: MeasurementChartCardProps): ReactElement {
  const { type, timeZone } = chartProps;
  const { t } = useTranslation('measurements');
  const { language, formatDateTime } = useFormatter(timeZone);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const series = useMemo(() => selectSeries(measurements, type), [measurements, type]);
  const plottedSeries = useMemo(() => downsampleSeries(series, MAX_CHART_POINTS), [series]);
  const summary = summarizeSeries(plottedSeries);
  const selected = plottedSeries.find(({ id }) => id === selectedId);
  const displayed = selected ?? summary?.latest;

  return (
    <Card style={styles.card}>
      {summary && displayed ? (
        <>
          <View>
            <Text variant="secondary" color="textMuted">
              {t(selected ? 'chart.selected' : 'chart.latest', {
                time: formatDateTime(displayed.takenAt),
              })}
            </Text>
            <View style={styles.valueRow}>
              <MeasurementValue values={displayed} size="large" />
              <FindingBadge measurement={displayed} />
            </View>
          </View>
          <View
            accessible
            role="img"
            aria-label={t('chart.description', {
              count: series.length,
              name: t(`types.${type}`),
              lowest: formatMeasurement(summary.lowest, language),
              highest: formatMeasurement(summary.highest, language),
              latest: formatMeasurement(summary.latest, language),
            })}
            style={styles.chart}
          >
            <MeasurementChart
              {...chartProps}
              series={plottedSeries}
              thresholds={thresholds}
              selectedId={selected?.id ?? null}
              onSelect={setSelectedId}
            />
          </View>
        </>
      ) : (
        <View style={styles.emptyRow}>
          <IconCircle icon={MEASUREMENT_ICONS[type]} tone="neutral" size={40} />
          <Text variant="bodyMedium" style={styles.grow}>
            {t('history.emptyTitle')}
          </Text>
        </View>
      )}
    </Card>
  );
}

export function MeasurementChartCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="45%" />
        <Skeleton width="35%" height={36} />
        <Skeleton height={CHART_HEIGHT} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  emptyRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chart: { height: CHART_HEIGHT },
});
