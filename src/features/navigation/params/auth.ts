export type AuthParamList = {
  Start: undefined;
  Activation: undefined;
  Registration: { activationToken: string; centreName: string };
  SignIn: undefined;
  PasswordRecovery: undefined;
  StorageError: undefined;
};
