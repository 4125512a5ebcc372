import { radius, type Tone } from '@senda/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { IconComponent } from '../content/Icon';
import { useIsNarrowScreen } from '../layout/useIsNarrowScreen';
import { createThemedStyles, useTheme } from '../theme';

interface IllustrationProps {
  icon: IconComponent;
  tone?: Tone;
}

const WIDTH = 220;
const HEIGHT = 148;
const TRAIL_PATH = 'M14 122h26a17 17 0 0 0 0-34h-2a15 15 0 0 1 0-30H168a16 16 0 0 0 16-16v-2';

/** An icon on a tile, crossed by the brand's winding path. */
export function Illustration({ icon: Glyph, tone = 'primary' }: IllustrationProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  const { color, tint } = tones[tone];
  return (
    <View aria-hidden style={[styles.frame, isNarrowScreen && styles.smallFrame]}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle cx={158} cy={104} r={34} fill={colors.accentTint} />
        <Circle cx={110} cy={74} r={68} fill={tint} />
        <Path
          d={TRAIL_PATH}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.45}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 10"
        />
        <Circle cx={184} cy={24} r={7} fill={colors.accent} />
        <Circle cx={46} cy={20} r={4} fill={color} fillOpacity={0.35} />
      </Svg>
      <View style={styles.tile}>
        <Glyph color={color} size={40} strokeWidth={1.6} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Keeps the text and the action below the picture in view on a small phone.
  smallFrame: { transform: [{ scale: 0.7 }], marginVertical: -0.15 * HEIGHT },
  tile: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
