import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../services/permissions';

const ANDROID_12_API_LEVEL = 31;

function listNativePermissions(name: Exclude<PermissionName, 'notifications'>): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return [{ camera: IOS.CAMERA, bluetooth: IOS.BLUETOOTH }[name]];
  }
  switch (name) {
    case 'camera':
      return [ANDROID.CAMERA];
    case 'bluetooth':
      return Platform.Version >= ANDROID_12_API_LEVEL
        ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
        : [ANDROID.ACCESS_FINE_LOCATION];
  }
}

/** Returns the most restrictive of `statuses`. The library's `denied` means "may ask again". */
function combineStatuses(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.includes('unavailable')) {
    return 'unavailable';
  }
  if (statuses.includes('blocked')) {
    return 'denied';
  }
  return statuses.includes('denied') ? 'requestable' : 'granted';
}

export const nativePermissions: Permissions = {
  async getStatus(name) {
    return combineStatuses(
      name === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(listNativePermissions(name))),
    );
  },
  async requestPermission(name) {
    return combineStatuses(
      name === 'notifications'
        ? [(await requestNotifications(['alert', 'badge', 'sound'])).status]
        : Object.values(await requestMultiple(listNativePermissions(name))),
    );
  },
  openSettings: () => openSettings('application'),
};
