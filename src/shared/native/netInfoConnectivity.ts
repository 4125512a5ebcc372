import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../services/connectivity';

/** Both fields are null until the first probe ends, which does not mean offline. */
function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false && state.isInternetReachable !== false;
}

export function createNetInfoConnectivity(serverUrl: string): Connectivity {
  // The default probe contacts a Google host. `configure` drops listeners, so it runs first.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health/live`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: response => Promise.resolve(response.ok),
  });

  return {
    subscribe(listener) {
      const removeNetworkListener = NetInfo.addEventListener(state => listener(isOnline(state)));
      // iOS reports no change while the app is suspended. A refresh notifies every listener.
      const appStateSubscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        removeNetworkListener();
        appStateSubscription.remove();
      };
    },
  };
}
