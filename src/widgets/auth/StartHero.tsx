import { gradients, logo, radius, spacing } from '@senda/theme';
import { LinearGradient } from 'expo-linear-gradient';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, Icon, LightStatusBar, Logo, Text, useTheme } from '../../shared/ui';
import { LanguageToggle } from './LanguageToggle';

const BENEFITS = [
  { name: 'doses', icon: Bell },
  { name: 'symptoms', icon: ClipboardPlus },
  { name: 'team', icon: MessageCircle },
] as const;

/** Below this height, at the user's text size, the benefits would push the buttons off screen. */
const MIN_HEIGHT_FOR_BENEFITS = 660;

export function StartHero(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  return (
    <LinearGradient
      colors={gradients.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, { paddingTop: top }]}
    >
      <LightStatusBar />
      {/* Without this view, Yoga would take the 100% from inside the hero's padding. */}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="5 -2 21 33" preserveAspectRatio="xMidYMid slice">
          <Path
            d={`${logo.path}h16`}
            fill="none"
            stroke={colors.heroWatermark}
            strokeWidth={logo.strokeWidth}
            strokeLinecap="square"
          />
        </Svg>
      </View>
      <LanguageToggle />
      <View style={styles.content}>
        <Logo size={52} hasWordmark />
        {height / fontScale >= MIN_HEIGHT_FOR_BENEFITS && (
          <View style={styles.benefits}>
            {BENEFITS.map(({ name, icon }) => (
              <View key={name} style={styles.benefit}>
                <Icon icon={icon} color="onFill" />
                <Text variant="bodyMedium" color="onFill" style={styles.benefitText}>
                  {t(`start.benefits.${name}`)}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { flexGrow: 1, paddingBottom: radius.card + spacing.lg },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  benefits: { maxWidth: '100%', alignItems: 'center', gap: spacing.md },
  benefit: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 18,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.heroCard,
  },
  benefitText: { flexShrink: 1 },
}));
