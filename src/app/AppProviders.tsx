import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { themes, type ColorScheme, type Theme } from '@senda/theme';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LocalisationProvider } from '../features/localisation/LocalisationProvider';
import { navigationRef } from '../features/navigation';
import { RuntimeProvider } from '../features/runtime/RuntimeProvider';
import { useThemePreference } from '../features/settings/preferences';
import { ServicesContext, useServices, type Services } from '../shared/services';
import { ThemeContext, ToastProvider } from '../shared/ui';

function createNavigationTheme(baseTheme: NavigationTheme, { colors }: Theme): NavigationTheme {
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

const NAVIGATION_THEMES: Record<ColorScheme, NavigationTheme> = {
  light: createNavigationTheme(DefaultTheme, themes.light),
  dark: createNavigationTheme(DarkTheme, themes.dark),
};

function InterfaceProviders({ children }: { children: ReactNode }): ReactElement {
  const { setNativeColorScheme } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { value: preference } = useThemePreference();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = themes[scheme];

  useEffect(() => setNativeColorScheme(preference), [preference, setNativeColorScheme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ToastProvider>
              <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEMES[scheme]}>
                {children}
              </NavigationContainer>
            </ToastProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <RuntimeProvider>
        <LocalisationProvider>
          <InterfaceProviders>{children}</InterfaceProviders>
        </LocalisationProvider>
      </RuntimeProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
