import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { Switch as NativeSwitch, StyleSheet, View } from 'react-native';
import { Text } from '../content/Text';
import { useTheme } from '../theme';
import { PressableSurface } from './PressableSurface';

interface SwitchProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target; the platform switch only shows the state. */
export function Switch({ label, description, value, onChange }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableSurface
      role="switch"
      aria-checked={value}
      accessibilityLabel={label}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="bodyMedium">{label}</Text>
        {Boolean(description) && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <NativeSwitch
          value={value}
          trackColor={{ false: colors.outline, true: colors.primaryFill }}
          thumbColor={colors.onFill}
          ios_backgroundColor={colors.outline}
        />
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
