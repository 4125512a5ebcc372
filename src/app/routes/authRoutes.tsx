import { ActivationScreen } from '../../screens/auth/ActivationScreen';
import { PasswordRecoveryScreen } from '../../screens/auth/PasswordRecoveryScreen';
import { RegistrationScreen } from '../../screens/auth/RegistrationScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { StartScreen } from '../../screens/auth/StartScreen';
import { StorageErrorScreen } from '../../screens/auth/StorageErrorScreen';
import { Stack } from '../stack';

export const authRoutes = (
  <Stack.Group>
    <Stack.Screen name="Start" component={StartScreen} />
    <Stack.Screen name="Activation" component={ActivationScreen} />
    <Stack.Screen name="Registration" component={RegistrationScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="PasswordRecovery" component={PasswordRecoveryScreen} />
  </Stack.Group>
);

export const storageErrorRoute = (
  <Stack.Screen name="StorageError" component={StorageErrorScreen} />
);
