import { sizes, spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../content/Text';
import { PressableSurface } from './PressableSurface';
import { SelectionMark } from './SelectionMark';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <PressableSurface
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <SelectionMark shape="checkbox" isSelected={isChecked} />
      <Text variant="bodyMedium" style={styles.label}>
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.minTarget,
    padding: spacing.xs,
  },
  label: { flex: 1 },
});
