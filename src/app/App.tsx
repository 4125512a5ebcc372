import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { useSession } from '../features/session/hooks';
import { useLanguagePreference, useThemePreference } from '../features/settings/preferences';
import { useServices, type Services } from '../shared/services';
import { fontAssets } from '../shared/ui';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './RootNavigator';

/** Keeps the splash screen up until the first frame can be the right one. */
function StartupGate(): ReactElement | null {
  const { hideSplashScreen } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { stage } = useSession();
  const language = useLanguagePreference();
  const theme = useThemePreference();
  // After a font error the app continues in the system font.
  const isReady =
    (areFontsLoaded || fontError !== null) &&
    stage !== 'loading' &&
    !language.isLoading &&
    !theme.isLoading;

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady, hideSplashScreen]);

  return isReady ? <RootNavigator /> : null;
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <StartupGate />
    </AppProviders>
  );
}
