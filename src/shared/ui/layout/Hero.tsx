import { gradients, spacing } from '@senda/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { LightStatusBar } from './LightStatusBar';

export type HeroVariant = 'hero' | 'urgent';

interface HeroProps {
  variant?: HeroVariant;
  children: ReactNode;
}

const LOWER_EDGE_HEIGHT = 18;
/** The area below the curve, painted in the screen's background colour. */
const LOWER_EDGE_PATH = 'M0 0A50 16 0 0 0 100 0V18H0Z';

/** A gradient header with a curved lower edge. It extends under the status bar. */
export function Hero({ variant = 'hero', children }: HeroProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.hero}>
      <LightStatusBar />
      <LinearGradient
        colors={gradients[variant]}
        start={{ x: 0, y: 0 }}
        // Along its top edge, the diagonal gradient below reaches only its midpoint.
        end={{ x: 2, y: 0 }}
        style={styles.overscroll}
      />
      <LinearGradient
        colors={gradients[variant]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.gradient}
      />
      <View style={[styles.content, { paddingTop: top + spacing.sm }]}>{children}</View>
      <View aria-hidden>
        <Svg
          width="100%"
          height={LOWER_EDGE_HEIGHT}
          viewBox={`0 0 100 ${LOWER_EDGE_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={LOWER_EDGE_PATH} fill={colors.background} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: 6 },
  // iOS reveals the area above a scroll view's content, where the status bar is white.
  overscroll: { position: 'absolute', left: 0, right: 0, bottom: '100%', height: 600 },
  // Ending 1 point early keeps pixel rounding from showing a line under the curve.
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 1 },
  content: { gap: spacing.gap, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
