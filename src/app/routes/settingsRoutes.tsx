import { AboutScreen } from '../../screens/settings/AboutScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { ConsentTermsScreen } from '../../screens/settings/ConsentTermsScreen';
import { DevicesScreen } from '../../screens/settings/DevicesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../stack';

export const settingsRoutes = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="ConsentTerms" component={ConsentTermsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Group>
);
