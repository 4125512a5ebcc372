export type { Clock } from './clock';
export type { CoreServices } from './coreServices';
export type { PermissionName, PermissionStatus } from './permissions';
export type { Services } from './services';
export { ServicesContext, useServices } from './ServicesContext';
export { useDeviceTimeZone, useNow, useToday } from './useNow';
