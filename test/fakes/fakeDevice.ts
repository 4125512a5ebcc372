import type { Device, DeviceLocale } from '../../src/shared/services/device';

export class FakeDevice implements Device {
  locale: DeviceLocale = { languageTags: ['en-GB'], countryCode: 'GB', uses24HourClock: true };
  timeZone = 'Europe/Madrid';

  getLocale(): DeviceLocale {
    return this.locale;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  getName(): string {
    return 'Test phone';
  }
}
