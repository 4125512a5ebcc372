import { useEffect } from 'react';
import { useServices } from '../../shared/services';
import { useAppSelector, useRuntime } from '../runtime/RuntimeContext';

/** Returns 0 while offline, where a clock that has been corrected could not be told from a wrong one. */
export function useClockSkew(): number {
  const { clock } = useServices();
  const { sync } = useRuntime();
  const skewMs = useAppSelector(state => (state.sync.isOffline ? 0 : state.sync.clockSkewMs));
  const isSkewed = skewMs !== 0;
  // Measures again on each tick, which includes the return from the phone's settings.
  useEffect(
    () => (isSkewed ? clock.subscribe(() => sync.requestSync()) : undefined),
    [clock, isSkewed, sync],
  );
  return skewMs;
}
