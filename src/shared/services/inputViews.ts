import type { ComponentType } from 'react';

/** Values are wall-clock text: `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  locale: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  onChange: (value: string) => void;
  /** Called when a picker that is a dialog closes. An inline picker never calls it. */
  onClose: () => void;
}

/** Shows the platform's picker for as long as it is mounted. */
export type DateTimePickerView = ComponentType<DateTimePickerProps>;

export interface SliderProps {
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  activeColor: string;
  trackColor: string;
  onChange: (value: number) => void;
}

export type SliderView = ComponentType<SliderProps>;
