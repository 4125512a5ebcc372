import {
  DEFAULT_THRESHOLDS,
  downsampleSeries,
  formatMeasurement,
  MEASUREMENT_NAMES,
  selectSeries,
  summarizeSeries,
  type Measurement,
  type MeasurementThresholds,
  type MeasurementType,
} from '@senda/domain';
import { spacing } from '@senda/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { Card, Icon, Skeleton, SkeletonGroup, Text } from '../../shared/ui';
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
  isTitleHidden?: boolean;
  /** Makes the card a button, in place of the chart's touch read-out. */
  onPress?: () => void;
}

const CHART_HEIGHT = 216;
const MAX_CHART_POINTS = 160;

export function MeasurementChartCard({
  measurements,
  thresholds = DEFAULT_THRESHOLDS,
  isTitleHidden = false,
  onPress,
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
    <Card onPress={onPress} style={styles.card}>
      {!isTitleHidden && (
        <View style={styles.titleRow}>
          <Icon icon={MEASUREMENT_ICONS[type]} color="primary" size={20} />
          <Text variant="bodyStrong" isHeading={!onPress} style={styles.grow}>
            {MEASUREMENT_NAMES[type][language]}
          </Text>
          {onPress && <Icon icon={ChevronRight} color="textMuted" size={20} />}
        </View>
      )}
      {summary && displayed ? (
        <>
          <View>
            <Text variant="secondary" color="textMuted">
              {t(selected ? 'chart.selected' : 'chart.latest', {
                time: formatDateTime(displayed.takenAt),
              })}
            </Text>
            <View style={styles.valueRow}>
              <MeasurementValue values={displayed} size={isTitleHidden ? 'large' : 'regular'} />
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
            style={[styles.chart, onPress && styles.passiveChart]}
          >
            <MeasurementChart
              {...chartProps}
              series={plottedSeries}
              thresholds={thresholds}
              selectedId={selected?.id ?? null}
              onSelect={onPress ? undefined : setSelectedId}
            />
          </View>
        </>
      ) : (
        <Text color="textMuted">{t('history.emptyTitle')}</Text>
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
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chart: { height: CHART_HEIGHT },
  passiveChart: { pointerEvents: 'none' },
});
