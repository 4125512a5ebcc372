import { getLocalDate } from '@senda/domain';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from './ServicesContext';

/** The time for rendering, updated once a minute. To stamp a record, call `clock.now()`. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.subscribe(() => setNow(clock.now())), [clock]);
  return now;
}

/** Reads `getValue` on each clock tick, and renders again only when its result changes. */
function useValueOnTick(getValue: () => string): string {
  const { clock } = useServices();
  const subscribe = useCallback((listener: () => void) => clock.subscribe(listener), [clock]);
  return useSyncExternalStore(subscribe, getValue);
}

/** Today's `YYYY-MM-DD` date in `timeZone`. */
export function useToday(timeZone: string): string {
  const { clock } = useServices();
  return useValueOnTick(() => getLocalDate(clock.now(), timeZone));
}

export function useDeviceTimeZone(): string {
  const { device } = useServices();
  return useValueOnTick(() => device.getTimeZone());
}
