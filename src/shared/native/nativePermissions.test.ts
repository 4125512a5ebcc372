import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { nativePermissions } from './nativePermissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { ANDROID, IOS } = PERMISSIONS;

function simulateAndroid(apiLevel: number): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => jest.mocked(requestMultiple).mockResolvedValue({}));
afterEach(() => jest.restoreAllMocks());

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps the library’s %s to %s', async (nativeStatus, expectedStatus) => {
  jest.mocked(checkMultiple).mockResolvedValue({ [IOS.CAMERA]: nativeStatus });

  expect(await nativePermissions.getStatus('camera')).toBe(expectedStatus);
});

it('reads notifications through their own API', async () => {
  jest.mocked(checkNotifications).mockResolvedValue({ status: 'blocked', settings: {} });

  expect(await nativePermissions.getStatus('notifications')).toBe('denied');
});

it('requests scan and connect for Bluetooth from Android 12', async () => {
  simulateAndroid(31);

  await nativePermissions.requestPermission('bluetooth');

  expect(requestMultiple).toHaveBeenLastCalledWith([
    ANDROID.BLUETOOTH_SCAN,
    ANDROID.BLUETOOTH_CONNECT,
  ]);
});

it('requests location for Bluetooth before Android 12', async () => {
  simulateAndroid(30);

  await nativePermissions.requestPermission('bluetooth');

  expect(requestMultiple).toHaveBeenLastCalledWith([ANDROID.ACCESS_FINE_LOCATION]);
});

it('reports Bluetooth as denied when one of its permissions is blocked', async () => {
  simulateAndroid(34);
  jest.mocked(requestMultiple).mockResolvedValue({
    [ANDROID.BLUETOOTH_SCAN]: 'granted',
    [ANDROID.BLUETOOTH_CONNECT]: 'blocked',
  });

  expect(await nativePermissions.requestPermission('bluetooth')).toBe('denied');
});
