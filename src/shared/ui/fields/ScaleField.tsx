import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { Text } from '../content/Text';
import { useTheme } from '../theme';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { StepButtons, type StepperProps } from './Stepper';

interface ScaleFieldProps extends StepperProps, FieldMessageProps {
  minLabel?: string;
  maxLabel?: string;
}

/** A slider that also has minus and plus buttons, for numb or unsteady fingers. */
export function ScaleField({
  minLabel,
  maxLabel,
  error,
  hint,
  ...stepperProps
}: ScaleFieldProps): ReactElement {
  const { colors } = useTheme();
  const { Slider } = useServices();
  const { label, value, min, max, step = 1, onChange } = stepperProps;
  return (
    <View style={styles.container}>
      <StepButtons {...stepperProps}>
        <Text
          variant="display"
          color={value === null ? 'textMuted' : 'text'}
          align="center"
          aria-live="polite"
          style={styles.value}
        >
          {value ?? '–'}
        </Text>
      </StepButtons>
      <Slider
        label={label}
        value={value ?? min}
        minimumValue={min}
        maximumValue={max}
        step={step}
        activeColor={value === null ? colors.outline : colors.primary}
        trackColor={colors.outline}
        onChange={onChange}
      />
      <View style={styles.endLabels}>
        <Text variant="secondary" color="textMuted" style={styles.endLabel}>
          {minLabel ?? min}
        </Text>
        <Text variant="secondary" color="textMuted" align="right" style={styles.endLabel}>
          {maxLabel ?? max}
        </Text>
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  value: { minWidth: 112 },
  endLabels: { flexDirection: 'row', gap: spacing.lg },
  endLabel: { flex: 1 },
});
