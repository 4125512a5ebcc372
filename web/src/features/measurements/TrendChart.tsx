import {
  ALERT_TONES,
  listDayTicks,
  type AlertLevel,
  type ThresholdLine,
  type ValueAxis,
} from '@senda/domain';
import { Paper, Text } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import {
  CartesianGrid,
  Line,
  LineChart,
  ReferenceArea,
  ReferenceLine,
  Tooltip,
  XAxis,
  YAxis,
  type DotItemDotProps,
} from 'recharts';
import { useFormat } from '../../shared/format';
import { getToneColor, getToneTint } from '../../shared/theme';

export interface TrendPoint {
  /** Epoch milliseconds. */
  time: number;
  value1: number;
  value2: number | null;
  level: AlertLevel | null;
  /** The value as the tooltip states it. */
  text: string;
}

export interface TrendChartLayout {
  /** Instants; `to` is exclusive. */
  from: string;
  to: string;
  timeZone: string;
  height?: number;
  /** Lets a page align the plot with columns above it. */
  axisWidth?: number;
}

interface TrendChartProps extends TrendChartLayout {
  /** The chart's text alternative. */
  description: string;
  /** Oldest first. */
  points: TrendPoint[];
  valueAxis: ValueAxis;
  thresholdLines?: ThresholdLine[];
  formatTick?: (value: number) => string;
}

const LINE_COLORS = { value1: 'var(--senda-chart-blue)', value2: 'var(--senda-chart-violet)' };
const SURFACE_COLOR = 'var(--senda-surface)';
const AXIS_PROPS = {
  type: 'number',
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--senda-textMuted)', fontSize: 12 },
} as const;
const DAY_LABEL_WIDTH = 72;
/** Beyond this count only readings with an alert get a dot. */
const MAX_DOTTED_POINTS = 60;

export function TrendChart({
  description,
  points,
  valueAxis,
  thresholdLines = [],
  formatTick,
  from,
  to,
  timeZone,
  height = 240,
  axisWidth = 40,
}: TrendChartProps): ReactNode {
  const { formatDate, formatDayTime } = useFormat(timeZone);
  const { ref, width } = useElementSize();
  const maxTickCount = Math.max(2, Math.floor((width - axisWidth) / DAY_LABEL_WIDTH));
  const valueKeys = points.some(point => point.value2 !== null)
    ? (['value1', 'value2'] as const)
    : (['value1'] as const);

  function renderDot({ cx, cy, index }: DotItemDotProps, lineColor: string): ReactElement | null {
    const level = points[index]?.level;
    if (level) {
      return (
        <circle
          key={index}
          cx={cx}
          cy={cy}
          r={6}
          fill={getToneColor(ALERT_TONES[level])}
          stroke={SURFACE_COLOR}
          strokeWidth={2}
        />
      );
    }
    return points.length > MAX_DOTTED_POINTS ? null : (
      <circle
        key={index}
        cx={cx}
        cy={cy}
        r={3.5}
        fill={SURFACE_COLOR}
        stroke={lineColor}
        strokeWidth={2}
      />
    );
  }

  function renderTooltip(point: TrendPoint | undefined): ReactNode {
    return (
      point && (
        <Paper shadow="md" radius="md" px="sm" py="xs" withBorder>
          <Text fw={600}>{point.text}</Text>
          <Text size="xs" c="dimmed">
            {formatDayTime(new Date(point.time))}
          </Text>
        </Paper>
      )
    );
  }

  return (
    <div ref={ref} role="img" aria-label={description}>
      <LineChart
        responsive
        width="100%"
        height={height}
        data={points}
        margin={{ top: 8, right: 0, bottom: 0, left: 0 }}
        accessibilityLayer={false}
      >
        <CartesianGrid vertical={false} stroke="var(--senda-border)" />
        <XAxis
          {...AXIS_PROPS}
          dataKey="time"
          domain={[Date.parse(from), Date.parse(to)]}
          ticks={listDayTicks({ from, to }, timeZone, maxTickCount).map(tick => tick.time)}
          tickFormatter={(time: number) => formatDate(new Date(time), 'short')}
          tickMargin={8}
        />
        <YAxis
          {...AXIS_PROPS}
          width={axisWidth}
          domain={[valueAxis.min, valueAxis.max]}
          ticks={valueAxis.ticks}
          interval={0}
          tickFormatter={formatTick}
        />
        {thresholdLines.flatMap(({ value, level, shadedSide, label }) => {
          const color = getToneColor(ALERT_TONES[level]);
          const isBelow = shadedSide !== 'above';
          return [
            shadedSide && (
              <ReferenceArea
                key={`${label}/area`}
                y1={value}
                y2={isBelow ? valueAxis.min : valueAxis.max}
                fill={getToneTint(ALERT_TONES[level])}
                fillOpacity={0.75}
              />
            ),
            <ReferenceLine
              key={`${label}/line`}
              y={value}
              stroke={color}
              strokeDasharray="4 4"
              label={{
                value: label,
                position: isBelow ? 'insideTopLeft' : 'insideBottomLeft',
                fill: color,
                fontSize: 12,
                fontWeight: 600,
              }}
            />,
          ];
        })}
        <Tooltip
          isAnimationActive={false}
          cursor={{ stroke: 'var(--senda-outline)' }}
          content={({ active, activeIndex }) =>
            active && renderTooltip(points[Number(activeIndex)])
          }
        />
        {valueKeys.map(key => (
          <Line
            key={key}
            dataKey={key}
            stroke={LINE_COLORS[key]}
            strokeWidth={2.5}
            strokeLinejoin="round"
            isAnimationActive={false}
            activeDot={false}
            dot={dotProps => renderDot(dotProps, LINE_COLORS[key])}
          />
        ))}
      </LineChart>
    </div>
  );
}
