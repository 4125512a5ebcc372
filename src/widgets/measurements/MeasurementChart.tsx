import {
  DAY_MS,
  formatMeasurementNumber,
  getLocalDate,
  getMeasurementAlertLevel,
  getValueAxis,
  listDayTicks,
  listThresholdLines,
  type Measurement,
  type MeasurementThresholds,
  type MeasurementType,
} from '@senda/domain';
import type { ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useFont } from 'react-native-skia';
import { scheduleOnRN } from 'react-native-worklets';
import { CartesianChart, Line, useChartPressState } from 'victory-native';
import { useFormatter } from '../../shared/localisation';
import { fontAssets, useIsNarrowScreen, useTheme } from '../../shared/ui';
import { getAlertTone } from './alertTone';
import { ChartCursor, ChartPoint, ThresholdBand } from './ChartMarks';

interface MeasurementChartProps {
  type: MeasurementType;
  /** Not empty, oldest first. */
  series: Measurement[];
  from: string;
  to: string;
  thresholds: MeasurementThresholds;
  timeZone?: string;
  selectedId: string | null;
  onSelect: (measurementId: string | null) => void;
}

const AXIS_FONT_SIZE = 12;
/** Beyond this count only readings with an alert, and the latest one, get a dot. */
const MAX_DOTTED_POINTS = 32;
const MAX_WEEKDAY_RANGE_MS = 8 * DAY_MS;

export function MeasurementChart({
  type,
  series,
  from,
  to,
  thresholds,
  timeZone: explicitTimeZone,
  selectedId,
  onSelect,
}: MeasurementChartProps): ReactElement {
  const { colors, chartColors, tones } = useTheme();
  const { language, timeZone, formatDate } = useFormatter(explicitTimeZone);
  const isNarrowScreen = useIsNarrowScreen();
  const axisFont = useFont(fontAssets.Inter_400Regular, AXIS_FONT_SIZE);
  const labelFont = useFont(fontAssets.Inter_600SemiBold, AXIS_FONT_SIZE);
  const { state: pressState } = useChartPressState({ x: 0, y: { value1: 0, value2: 0 } });

  const selectIndex = (index: number): void => onSelect(series[index]?.id ?? null);
  const { matchedIndex } = pressState;
  useAnimatedReaction(
    () => matchedIndex.get(),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) {
        scheduleOnRN(selectIndex, index);
      }
    },
  );

  const valueAxis = getValueAxis(type, series);
  const isWeek = Date.parse(to) - Date.parse(from) < MAX_WEEKDAY_RANGE_MS;
  const maxTickCount = isWeek && !isNarrowScreen ? 7 : 4;
  const dayTicks = listDayTicks({ from, to }, timeZone, maxTickCount).map(tick => tick.time);
  const lineColors = { value1: chartColors.blue, value2: chartColors.violet };
  const valueKeys =
    type === 'systolic_diastolic' ? (['value1', 'value2'] as const) : (['value1'] as const);

  return (
    <CartesianChart
      data={series.map(({ takenAt, value1, value2 }) => ({
        time: Date.parse(takenAt),
        value1,
        value2,
      }))}
      xKey="time"
      yKeys={['value1', 'value2']}
      domain={{ x: [Date.parse(from), Date.parse(to)], y: [valueAxis.min, valueAxis.max] }}
      domainPadding={{ top: 14, bottom: 8, left: 4, right: isWeek ? 4 : 22 }}
      chartPressState={pressState}
      chartPressConfig={{ tap: true, selectOnRelease: true }}
      frame={{ lineWidth: 0 }}
      xAxis={{
        font: axisFont,
        labelColor: colors.textMuted,
        lineWidth: 0,
        tickValues: dayTicks,
        tickCount: dayTicks.length,
        formatXLabel: time =>
          formatDate(getLocalDate(new Date(time), timeZone), isWeek ? 'weekdayShort' : 'dayMonth'),
      }}
      yAxis={[
        {
          font: axisFont,
          labelColor: colors.textMuted,
          labelOffset: 8,
          lineColor: colors.border,
          lineWidth: 1,
          tickValues: valueAxis.ticks,
          tickCount: valueAxis.ticks.length,
          formatYLabel: value =>
            type === 'general_condition'
              ? formatMeasurementNumber(type, value ?? 0, language)
              : String(value),
        },
      ]}
    >
      {({ points, chartBounds, xScale, yScale }) => (
        <>
          {listThresholdLines(type, thresholds, language).map(line => (
            <ThresholdBand
              key={line.label}
              line={line}
              y={yScale(line.value)}
              bounds={chartBounds}
              tone={tones[getAlertTone(line.level)]}
              font={labelFont}
            />
          ))}
          {series
            .filter(({ id }) => id === selectedId)
            .map(({ id, takenAt }) => (
              <ChartCursor
                key={id}
                x={xScale(Date.parse(takenAt))}
                bounds={chartBounds}
                color={colors.outline}
              />
            ))}
          {valueKeys.map(key => (
            <Line
              key={key}
              points={points[key]}
              color={lineColors[key]}
              strokeWidth={2.5}
              strokeCap="round"
              strokeJoin="round"
            />
          ))}
          {series.flatMap(measurement => {
            const level = getMeasurementAlertLevel(measurement);
            const isFilled = level !== null || measurement.id === (selectedId ?? series.at(-1)?.id);
            if (!isFilled && series.length > MAX_DOTTED_POINTS) {
              return [];
            }
            return valueKeys.map(key => (
              <ChartPoint
                key={`${measurement.id}/${key}`}
                x={xScale(Date.parse(measurement.takenAt))}
                y={yScale(measurement[key] ?? 0)}
                color={level ? colors[getAlertTone(level)] : lineColors[key]}
                surfaceColor={colors.surface}
                isFilled={isFilled}
              />
            ));
          })}
        </>
      )}
    </CartesianChart>
  );
}
