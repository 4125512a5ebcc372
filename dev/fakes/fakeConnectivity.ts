import type { Connectivity } from '../../src/shared/services/connectivity';
import type { Setting } from '../preview/setting';

export function createFakeConnectivity(flightMode: Setting<boolean>): Connectivity {
  return {
    subscribe(listener) {
      listener(!flightMode.get());
      return flightMode.subscribe(() => listener(!flightMode.get()));
    },
  };
}
