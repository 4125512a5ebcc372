import { getLocalTime } from '@senda/domain';
import { radius, sizes, spacing } from '@senda/theme';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useFormatter } from '../../localisation';
import { useServices } from '../../services';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { PressableSurface } from '../controls/PressableSurface';
import { createThemedStyles, useTheme } from '../theme';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

export interface TimeFieldProps extends FieldMessageProps {
  label: string;
  /** Null or empty while nothing is chosen. */
  value: string | null;
  onChange: (value: string) => void;
  /** Replaces the formatted value, as in "Now, 20:35". */
  displayValue?: string;
  placeholder?: string;
  /** Makes the value removable. */
  onClear?: () => void;
}

export interface DateFieldProps extends TimeFieldProps {
  minimumDate?: string;
  maximumDate?: string;
}

interface PickerFieldProps extends DateFieldProps {
  mode: 'date' | 'time';
  formatValue: (value: string) => string;
  /** Where the picker starts while `value` is empty. */
  getInitialValue: () => string;
}

function PickerField({
  mode,
  label,
  value,
  onChange,
  displayValue,
  placeholder,
  onClear,
  minimumDate,
  maximumDate,
  error,
  hint,
  formatValue,
  getInitialValue,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { DateTimePicker } = useServices();
  const { tag, uses24HourClock } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    displayValue ?? (value ? formatValue(value) : (placeholder ?? t('fields.choose')));

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View style={styles.container}>
      <View style={[styles.box, isOpen && styles.openBox, Boolean(error) && styles.invalidBox]}>
        <View style={styles.row}>
          <PressableSurface
            accessibilityLabel={`${label}, ${valueText}`}
            aria-expanded={isOpen}
            onPress={togglePicker}
            style={styles.button}
          >
            <Icon icon={mode === 'date' ? Calendar : Clock} />
            <View style={styles.text}>
              <Text>{label}</Text>
              <Text variant="bodyStrong" color="primary">
                {valueText}
              </Text>
            </View>
          </PressableSurface>
          {onClear && Boolean(value) && (
            <IconButton icon={X} label={t('fields.clear')} variant="plain" onPress={onClear} />
          )}
        </View>
        {isOpen && (
          <DateTimePicker
            mode={mode}
            label={label}
            value={value || getInitialValue()}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            locale={tag}
            uses24HourClock={uses24HourClock}
            colorScheme={scheme}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

/** Edits a `YYYY-MM-DD` date with the platform's picker. */
export function DateField(props: DateFieldProps): ReactElement {
  const { today, formatRelativeDay } = useFormatter();
  const { minimumDate, maximumDate } = props;

  function getInitialValue(): string {
    if (minimumDate && today < minimumDate) {
      return minimumDate;
    }
    return maximumDate && today > maximumDate ? maximumDate : today;
  }

  return (
    <PickerField
      {...props}
      mode="date"
      formatValue={formatRelativeDay}
      getInitialValue={getInitialValue}
    />
  );
}

/** Edits an `HH:mm` wall-clock time with the platform's picker. */
export function TimeField(props: TimeFieldProps): ReactElement {
  const { clock } = useServices();
  const { timeZone, formatLocalTime } = useFormatter();
  return (
    <PickerField
      {...props}
      mode="time"
      formatValue={formatLocalTime}
      getInitialValue={() => getLocalTime(clock.now(), timeZone)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 6 },
  box: {
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  openBox: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.danger },
  row: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.minTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
