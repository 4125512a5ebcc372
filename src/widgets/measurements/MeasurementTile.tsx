import {
  formatMeasurement,
  getMeasurementAlertLevel,
  joinTextParts,
  selectSeries,
  type Measurement,
  type MeasurementType,
} from '@senda/domain';
import { spacing } from '@senda/theme';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useFormatter } from '../../shared/localisation';
import { Card, Icon, Skeleton, Text, useTheme } from '../../shared/ui';
import { getAlertTone } from './alertTone';
import { MEASUREMENT_COLORS, MEASUREMENT_ICONS } from './measurementIcons';
import { MeasurementValue } from './MeasurementValue';
import { Sparkline, SPARKLINE_HEIGHT } from './Sparkline';

const SPARKLINE_POINT_COUNT = 7;
const MIN_TILE_WIDTH = 140;

/** Large text widens the tiles, so that the grid falls back to one column. */
function useTileWidth(): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexBasis: MIN_TILE_WIDTH * Math.max(1, fontScale) };
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

interface MeasurementTileProps {
  type: MeasurementType;
  /** Records of any type; the tile selects its own. */
  measurements: Measurement[];
  onOpenHistory: () => void;
  onAdd: () => void;
}

export function MeasurementTile({
  type,
  measurements,
  onOpenHistory,
  onAdd,
}: MeasurementTileProps): ReactElement {
  const { t } = useTranslation('measurements');
  const { chartColors, colors } = useTheme();
  const { language, formatDateTime } = useFormatter();
  const tileWidth = useTileWidth();
  const series = selectSeries(measurements, type).slice(-SPARKLINE_POINT_COUNT);
  const latest = series.at(-1);
  const level = latest ? getMeasurementAlertLevel(latest) : null;
  const color = chartColors[MEASUREMENT_COLORS[type]];
  const Glyph = MEASUREMENT_ICONS[type];
  const finding = latest?.finding && t(`findings.${latest.finding}`);
  const description = latest
    ? [formatMeasurement(latest, language), finding, formatDateTime(latest.takenAt)]
    : [t('tile.empty'), t('tile.add')];

  return (
    <Card
      accessibilityLabel={[t(`types.${type}`), ...description].filter(Boolean).join(', ')}
      onPress={latest ? onOpenHistory : onAdd}
      style={[styles.tile, tileWidth]}
    >
      <View style={styles.row}>
        <Glyph color={color} size={18} />
        <Text variant="secondaryMedium" style={styles.fill}>
          {t(`types.${type}`)}
        </Text>
      </View>
      {latest ? (
        <>
          <View style={styles.grow}>
            <MeasurementValue values={latest} />
          </View>
          <Sparkline
            values={series.map(measurement => measurement.value1)}
            color={color}
            lastPointColor={level ? colors[getAlertTone(level)] : color}
          />
          <View style={styles.row}>
            {level && <Icon icon={TriangleAlert} color={getAlertTone(level)} size={14} />}
            <Text
              variant={level ? 'captionStrong' : 'caption'}
              color={level ? getAlertTone(level) : 'textMuted'}
              style={styles.fill}
            >
              {joinTextParts([level && finding, formatDateTime(latest.takenAt)])}
            </Text>
          </View>
        </>
      ) : (
        <>
          <Text variant="secondary" color="textMuted" style={styles.emptyText}>
            {t('tile.empty')}
          </Text>
          <View style={styles.row}>
            <Icon icon={Plus} color="primary" size={18} />
            <Text variant="bodyStrong" color="primary" style={styles.fill}>
              {t('tile.add')}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
}

export function MeasurementTileSkeleton(): ReactElement {
  return (
    <Card style={[styles.tile, styles.skeleton, useTileWidth()]}>
      <Skeleton width="70%" />
      <Skeleton width="50%" height={26} />
      <Skeleton height={SPARKLINE_HEIGHT} />
      <Skeleton width="60%" height={12} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  tile: { flexGrow: 1, flexShrink: 1, gap: spacing.xs, paddingVertical: 14 },
  skeleton: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  emptyText: { flexGrow: 1, paddingBottom: spacing.lg },
});
