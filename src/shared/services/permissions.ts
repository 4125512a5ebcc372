export type PermissionName = 'notifications' | 'camera' | 'bluetooth';

/** `requestable`: the system may still prompt. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied' | 'unavailable';

export interface Permissions {
  /** Never prompts. Android reports `denied` only as the result of a request. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
