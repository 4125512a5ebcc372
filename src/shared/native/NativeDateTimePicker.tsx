import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../services/inputViews';

interface PickerOptions {
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
  timeZoneName: string;
}

/** The picker runs in UTC, so neither the phone's zone nor a clock change can shift a value. */
function getPickerOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): PickerOptions {
  return {
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    minimumDate: minimumDate ? new Date(`${minimumDate}T12:00:00Z`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T12:00:00Z`) : undefined,
    timeZoneName: 'UTC',
  };
}

function toWallClockText(mode: DateTimePickerProps['mode'], date: Date): string {
  const isoText = date.toISOString();
  return mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

/** Uses the imperative API: the component API resets the open dialog on every render. */
function AndroidDialogPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const closeDialog = useEffectEvent((date?: Date) => {
    props.onClose();
    if (date) {
      props.onChange(toWallClockText(mode, date));
    }
  });
  const getOptions = useEffectEvent(() => ({
    ...getPickerOptions(props),
    is24Hour: props.uses24HourClock,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosInlinePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, locale, colorScheme, onChange } = props;
  // An inline picker has no OK button, and sends no event for the value that it starts on.
  const selectInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    selectInitialValue();
  }, []);

  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      // An explicit locale would override the phone's 12 or 24-hour setting.
      locale={mode === 'date' ? locale : undefined}
      themeVariant={colorScheme}
      accessibilityLabel={label}
      onValueChange={(_event, date) => onChange(toWallClockText(mode, date))}
      style={styles.inlinePicker}
    />
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDialogPicker {...props} />
  ) : (
    <IosInlinePicker {...props} />
  );
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
