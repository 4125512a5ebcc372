export type AuthParamList = {
  Start: undefined;
  Activation: undefined;
  SignIn: undefined;
  PasswordRecovery: undefined;
  Consent: undefined;
  FirstSync: undefined;
  Locked: undefined;
  StorageError: undefined;
};
