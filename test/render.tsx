import type { RecordsByType } from '@senda/domain';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { App } from '../src/app/App';
import { AppProviders } from '../src/app/AppProviders';
import { navigationRef } from '../src/features/navigation';
import { getRuntime, type Runtime } from '../src/features/runtime/runtime';
import { useSession } from '../src/features/session/hooks';
import { SheetHost } from '../src/shared/ui';
import { restartApp, signInPatient } from './server';
import { createTestServices, type TestServices } from './services';

interface RenderOptions {
  services?: TestServices;
}

interface RenderResult {
  services: TestServices;
}

function RestoredSession({ children }: { children: ReactElement }): ReactElement | null {
  return useSession().stage === 'loading' ? null : (
    <View testID="restored-session">
      <SheetHost>{children}</SheetHost>
    </View>
  );
}

/** Renders one component under the app's providers, once the stored session is restored. */
export async function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderResult> {
  const services = options.services ?? (await createTestServices());
  render(
    <AppProviders services={services}>
      <RestoredSession>{element}</RestoredSession>
    </AppProviders>,
  );
  await screen.findByTestId('restored-session');
  return { services };
}

/** Renders the whole app and resolves when its first route is shown. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderResult> {
  const services = options.services ?? (await createTestServices());
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { services };
}

/** Renders the whole app for a signed-in patient whose phone has synced `records`. */
export async function renderPatientApp(
  records: RecordsByType = {},
): Promise<RenderResult & { runtime: Runtime }> {
  const services = await createTestServices();
  services.server.addRecords(records);
  const runtime = await signInPatient(services);
  await renderApp({ services });
  return { services, runtime };
}

/** Kills the rendered app and starts it again on the same storage, `delayMs` later. */
export async function renderRestartedApp(services: TestServices, delayMs = 0): Promise<Runtime> {
  await act(async () => screen.unmount());
  services.clock.advanceBy(delayMs);
  const restartedServices = restartApp(services);
  await renderApp({ services: restartedServices });
  return getRuntime(restartedServices);
}

/** Opens a route of the rendered app without tapping through the screens that lead to it. */
export const navigateTo: typeof navigationRef.navigate = (
  ...args: Parameters<typeof navigationRef.navigate>
) => act(() => navigationRef.navigate(...args));
