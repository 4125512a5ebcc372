const DEVICE_ID_KEY = 'senda.deviceId';

// In order: each browser's user agent also names the ones after it.
const BROWSER_NAMES = { Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' };
const SYSTEM_NAMES = {
  Windows: 'Windows',
  Android: 'Android',
  iPhone: 'iPhone',
  iPad: 'iPad',
  Mac: 'macOS',
  Linux: 'Linux',
};

/** Identifies this browser to the server's limit on wrong codes. */
export function getDeviceId(): string {
  const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** The fields that make a new session a web one, named as the list of devices will show it. */
export function describeDevice(): { client: 'web'; deviceName: string } {
  const names = [BROWSER_NAMES, SYSTEM_NAMES].map(
    candidates =>
      Object.entries(candidates).find(([token]) => navigator.userAgent.includes(token))?.[1],
  );
  return { client: 'web', deviceName: names.filter(Boolean).join(' · ') };
}
