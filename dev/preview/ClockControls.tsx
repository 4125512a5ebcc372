import { DAY_MS, getLocalDate, getLocalTime, HOUR_MS, MINUTE_MS } from '@senda/domain';
import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { browserDevice } from '../fakes/browserDevice';
import { ControlButton, ControlSection, ControlSwitch } from './controls';
import { SKEW_HOURS, type PreviewClock } from './previewClock';

const STEPS = [
  { label: '+15 min', durationMs: 15 * MINUTE_MS },
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
];

function toInputValue(instant: Date): string {
  const timeZone = browserDevice.getTimeZone();
  return `${getLocalDate(instant, timeZone)}T${getLocalTime(instant, timeZone)}`;
}

export function ClockControls({ clock }: { clock: PreviewClock }): ReactElement {
  const subscribe = useCallback((listener: () => void) => clock.subscribe(listener), [clock]);
  const inputValue = useSyncExternalStore(subscribe, () => toInputValue(clock.now()));

  function setTime(time: number | string): Promise<void> {
    return clock.setClock(new Date(time).toISOString());
  }

  return (
    <ControlSection title="Clock of phone and server">
      <label>
        Time
        <input
          key={inputValue}
          type="datetime-local"
          defaultValue={inputValue}
          onBlur={({ target }) => {
            if (target.value && target.value !== inputValue) {
              void setTime(target.value);
            }
          }}
        />
      </label>
      {STEPS.map(({ label, durationMs }) => (
        <ControlButton
          key={label}
          label={label}
          onPress={() => setTime(clock.now().getTime() + durationMs)}
        />
      ))}
      <ControlButton label="Real time" onPress={() => clock.setClock(null)} />
      <ControlSwitch label={`Phone ${SKEW_HOURS} h ahead`} setting={clock.isSkewed} />
    </ControlSection>
  );
}
