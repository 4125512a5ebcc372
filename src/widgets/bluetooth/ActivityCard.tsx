import { spacing } from '@senda/theme';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {
  Card,
  createThemedStyles,
  IconCircle,
  Text,
  useIosAnnouncement,
  type IconComponent,
} from '../../shared/ui';

interface ActivityCardProps {
  icon: IconComponent;
  title: string;
  message: string;
  children?: ReactNode;
}

const ICON_SIZE = 72;
const RING_SIZE = 112;

/** Says what the radio is doing, under an icon with a pulsing ring. */
export function ActivityCard({ icon, title, message, children }: ActivityCardProps): ReactElement {
  const styles = useStyles();
  useIosAnnouncement(title);
  const progress = useSharedValue(0);
  const ringStyle = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - progress.get()),
    transform: [{ scale: 0.64 + 0.36 * progress.get() }],
  }));
  useEffect(() => progress.set(withRepeat(withTiming(1, { duration: 1600 }), -1)), [progress]);

  return (
    <Card style={styles.card}>
      <View style={styles.beacon}>
        <Animated.View style={[styles.ring, ringStyle]} />
        <IconCircle icon={icon} size={ICON_SIZE} />
      </View>
      <Text variant="heading" align="center" isHeading aria-live="polite">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.xl },
  beacon: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: RING_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.primary,
  },
}));
