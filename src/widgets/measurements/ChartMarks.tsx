import type { ThresholdLine } from '@senda/domain';
import type { ToneColors } from '@senda/theme';
import type { ReactElement } from 'react';
import { Circle, DashPathEffect, Line, Rect, Text, type SkFont } from 'react-native-skia';
import type { ChartBounds } from 'victory-native';

// Skia draws these with its own renderer, where the theme's context is not available.

interface ThresholdBandProps {
  line: ThresholdLine;
  y: number;
  bounds: ChartBounds;
  tone: ToneColors;
  font: SkFont | null;
}

export function ThresholdBand({ line, y, bounds, tone, font }: ThresholdBandProps): ReactElement {
  const { color, tint } = tone;
  const isBelow = line.shadedSide !== 'above';
  const [top, bottom] = isBelow ? [y, bounds.bottom] : [bounds.top, y];
  return (
    <>
      {line.shadedSide && (
        <Rect
          x={bounds.left}
          y={top}
          width={bounds.right - bounds.left}
          height={bottom - top}
          color={tint}
          opacity={0.75}
        />
      )}
      <Line p1={{ x: bounds.left, y }} p2={{ x: bounds.right, y }} color={color} strokeWidth={1}>
        <DashPathEffect intervals={[4, 4]} />
      </Line>
      <Text
        x={bounds.left + 8}
        y={isBelow ? y + 15 : y - 7}
        text={line.label}
        font={font}
        color={color}
      />
    </>
  );
}

interface ChartPointProps {
  x: number;
  y: number;
  color: string;
  surfaceColor: string;
  isFilled: boolean;
}

export function ChartPoint({ x, y, color, surfaceColor, isFilled }: ChartPointProps): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={isFilled ? 7 : 4.5} color={isFilled ? surfaceColor : color} />
      <Circle cx={x} cy={y} r={isFilled ? 5 : 2.5} color={isFilled ? color : surfaceColor} />
    </>
  );
}

interface ChartCursorProps {
  x: number;
  bounds: ChartBounds;
  color: string;
}

export function ChartCursor({ x, bounds, color }: ChartCursorProps): ReactElement {
  return (
    <Line p1={{ x, y: bounds.top }} p2={{ x, y: bounds.bottom }} color={color} strokeWidth={1} />
  );
}
