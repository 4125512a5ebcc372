export type SettingsParamList = {
  Settings: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  ConsentTerms: undefined;
  About: undefined;
};
