export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  /** ISO 3166 code of the region setting, such as `ES`. */
  countryCode: string;
  uses24HourClock: boolean;
}

export interface Device {
  getLocale(): DeviceLocale;
  /** The IANA zone that the phone is in now, which may differ from the patient's stored zone. */
  getTimeZone(): string;
  /** Names the phone in the list of signed-in devices. */
  getName(): string;
}
