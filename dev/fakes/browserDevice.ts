import type { Device } from '../../src/shared/services/device';

export const browserDevice: Device = {
  getLocale: () => ({
    languageTags: [...navigator.languages],
    countryCode: new Intl.Locale(navigator.language).maximize().region ?? 'GB',
    uses24HourClock: !new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
  }),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  getName: () => 'Preview phone',
};
