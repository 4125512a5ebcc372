import type { ReactElement, ReactNode } from 'react';
import { useSetting, type Setting } from './setting';

interface ControlSectionProps {
  title: string;
  children: ReactNode;
}

export function ControlSection({ title, children }: ControlSectionProps): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ControlSwitchProps {
  label: string;
  setting: Setting<boolean>;
}

export function ControlSwitch({ label, setting }: ControlSwitchProps): ReactElement {
  const isChecked = useSetting(setting);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => setting.set(event.target.checked)}
      />
    </label>
  );
}

interface ControlButtonProps {
  label: string;
  onPress: () => unknown;
}

export function ControlButton({ label, onPress }: ControlButtonProps): ReactElement {
  return (
    <button type="button" onClick={() => void onPress()}>
      {label}
    </button>
  );
}

interface ControlSelectProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ControlSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ControlSelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
