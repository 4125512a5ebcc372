import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetInfoConnectivity } from './netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('probes our own server', () => {
  createNetInfoConnectivity('https://senda.test');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://senda.test/health/live',
      reachabilityMethod: 'HEAD',
    }),
  );
});

it.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createNetInfoConnectivity('https://senda.test').subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
