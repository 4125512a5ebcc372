export type SettingsParamList = {
  Settings: undefined;
  TimeZoneSettings: undefined;
  ReminderSettings: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  ConsentTerms: undefined;
  About: undefined;
};
