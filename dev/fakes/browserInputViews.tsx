import type { ReactElement } from 'react';
import type { DateTimePickerProps, SliderProps } from '../../src/shared/services/inputViews';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      data-testid="date-time-picker"
      required
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onInput={({ currentTarget }) => {
        if (currentTarget.validity.valid) {
          onChange(currentTarget.value);
        }
      }}
      style={{
        colorScheme,
        margin: '0 16px 16px',
        padding: 12,
        borderRadius: 12,
        border: '1px solid GrayText',
        font: '18px Inter_400Regular',
      }}
    />
  );
}

export function BrowserSlider({
  label,
  value,
  minimumValue,
  maximumValue,
  step,
  activeColor,
  onChange,
}: SliderProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={label}
      value={value}
      min={minimumValue}
      max={maximumValue}
      step={step}
      onChange={event => onChange(event.target.valueAsNumber)}
      style={{ accentColor: activeColor, height: 48, margin: 0 }}
    />
  );
}
