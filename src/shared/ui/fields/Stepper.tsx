import { spacing } from '@senda/theme';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../localisation';
import { useServices } from '../../services';
import { announceOnIos } from '../announcements';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';

export interface StepperProps {
  label: string;
  /** Null until the user answers: the first press of either button then gives `min`. */
  value: number | null;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** A minus button and a plus button on either side of `children`. */
export function StepButtons({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  children,
}: StepperProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatNumber } = useFormatter();

  function addToValue(difference: number): void {
    const nextValue = value === null ? min : Math.min(max, Math.max(min, value + difference));
    haptics.playEffect('selection');
    announceOnIos(formatNumber(nextValue));
    onChange(nextValue);
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Minus}
        label={`${t('fields.decrease')}: ${label}`}
        isDisabled={value !== null && value <= min}
        onPress={() => addToValue(-step)}
      />
      {children}
      <IconButton
        icon={Plus}
        label={`${t('fields.increase')}: ${label}`}
        isDisabled={value !== null && value >= max}
        onPress={() => addToValue(step)}
      />
    </View>
  );
}

export function Stepper(props: StepperProps): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <View style={styles.row}>
      <Text variant="bodyMedium" style={styles.label}>
        {props.label}
      </Text>
      <StepButtons {...props}>
        <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
          {props.value === null ? '–' : formatNumber(props.value)}
        </Text>
      </StepButtons>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  value: { minWidth: 44 },
});
