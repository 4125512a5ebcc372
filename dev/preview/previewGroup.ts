import type { ComponentType } from 'react';
import type { CoreServices } from '../../src/shared/services';
import type { PermissionStatuses } from '../fakes/fakePermissions';
import type { Setting } from './setting';

/** What a group of fakes may read of the simulated phone. */
export interface PreviewEnvironment {
  core: CoreServices;
  /** While true, every request and socket to the server fails. */
  flightMode: Setting<boolean>;
  permissionStatuses: Setting<PermissionStatuses>;
}

export interface PreviewGroup<GroupServices> {
  services: GroupServices;
  /** Functions added to `window.sendaPreview`. */
  commands?: object;
  /** A React DOM section of the panel beside the phone. */
  Controls?: ComponentType;
}
