import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/shared/services/permissions';
import type { Setting } from '../preview/setting';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export const GRANTED_PERMISSIONS: PermissionStatuses = {
  notifications: 'granted',
  camera: 'granted',
  bluetooth: 'granted',
};

/** Simulates a user who accepts every system prompt. */
export class FakePermissions implements Permissions {
  openSettingsCount = 0;

  constructor(private readonly statuses: Setting<PermissionStatuses>) {}

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses.set({ ...this.statuses.get(), [name]: status });
  }

  getStatus(name: PermissionName): Promise<PermissionStatus> {
    return Promise.resolve(this.statuses.get()[name]);
  }

  requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses.get()[name] === 'requestable') {
      this.setStatus(name, 'granted');
    }
    return this.getStatus(name);
  }

  openSettings(): Promise<void> {
    this.openSettingsCount += 1;
    return Promise.resolve();
  }
}
