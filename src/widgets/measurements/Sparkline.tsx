import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

interface SparklineProps {
  /** Oldest first. */
  values: number[];
  color: string;
  lastPointColor?: string;
}

export const SPARKLINE_HEIGHT = 40;
const DOT_RADIUS = 3.5;
const INSET = 5;

export function Sparkline({ values, color, lastPointColor = color }: SparklineProps): ReactElement {
  const [width, setWidth] = useState(0);
  // A single reading is drawn as a level line.
  const plottedValues = values.length === 1 ? [...values, ...values] : values;
  const lowest = Math.min(...values);
  const span = Math.max(...values) - lowest;
  const points = plottedValues.map((value, index) => ({
    x: 1 + (index * (width - INSET - 1)) / (plottedValues.length - 1),
    y: INSET + (span === 0 ? 0.5 : 1 - (value - lowest) / span) * (SPARKLINE_HEIGHT - 2 * INSET),
  }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const lastPoint = points.at(-1);

  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && lastPoint && (
        <Svg width={width} height={SPARKLINE_HEIGHT} style={StyleSheet.absoluteFill}>
          <Polygon
            points={`1,${SPARKLINE_HEIGHT} ${line} ${lastPoint.x},${SPARKLINE_HEIGHT}`}
            fill={color}
            fillOpacity={0.1}
          />
          <Polyline
            points={line}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={lastPointColor} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: SPARKLINE_HEIGHT },
});
