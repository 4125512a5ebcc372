import type { NavigationState } from '@react-navigation/native';
import type { Language } from '@senda/domain';
import { navigationRef } from '../../src/features/navigation';
import type { Runtime } from '../../src/features/runtime/runtime';

export interface ScreenCommands {
  /** Lists the stack routes and tabs of the current session stage. */
  listRouteNames: () => string[];
  /** Shows a tab, or a stack route above the first route. */
  openRoute: (name: string, params?: object) => void;
  /** Drops what the screens have loaded, so that they load it again. */
  resetQueries: () => void;
  /** Changes the language until the next restart, without leaving the current screen. */
  setLanguage: (language: Language) => void;
}

function getRootStack(): { routeNames: string[]; firstRoute: NavigationState['routes'][number] } {
  const state = navigationRef.getRootState();
  if (!state?.routes[0]) {
    throw new Error('The root navigator is not mounted');
  }
  return { routeNames: state.routeNames, firstRoute: state.routes[0] };
}

function listRouteNames(): string[] {
  const { routeNames, firstRoute } = getRootStack();
  const tabNames = firstRoute.state?.routeNames;
  return tabNames ? [...tabNames, ...routeNames.slice(1)] : routeNames;
}

function openRoute(name: string, params?: object): void {
  const { routeNames, firstRoute } = getRootStack();
  navigationRef.resetRoot({
    routes: routeNames.includes(name)
      ? [
          { key: firstRoute.key, name: firstRoute.name },
          { name, params },
        ]
      : [{ name: firstRoute.name, params: { screen: name } }],
  });
}

export function createScreenCommands({ queryClient }: Runtime): ScreenCommands {
  return {
    listRouteNames,
    openRoute,
    // Without its device values, the language and the theme, the app would unmount every screen.
    resetQueries: () =>
      void queryClient.resetQueries({ predicate: query => query.queryKey[1] !== 'device' }),
    setLanguage: language =>
      void queryClient.setQueryData(['storedValue', 'device', 'language'], language),
  };
}
