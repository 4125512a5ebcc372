import { sizes, type ColorName, type Tone } from '@senda/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

export type IconComponent = LucideIcon;

export function getToneColorName(tone: Tone): ColorName {
  return tone === 'neutral' ? 'textMuted' : tone;
}

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, color = 'text', size = sizes.icon }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 44 }: IconCircleProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon icon={icon} color={getToneColorName(tone)} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
