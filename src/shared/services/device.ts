export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  /** ISO 3166 code of the region setting, such as `ES`. */
  countryCode: string;
  uses24HourClock: boolean;
}

export interface Device {
  getLocale(): DeviceLocale;
  /** The phone's own zone, not the patient's: an IANA name, or an offset such as `GMT+01:00`. */
  getTimeZone(): string;
  /** Names the phone in the list of signed-in devices. */
  getName(): string;
}
