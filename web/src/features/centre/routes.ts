import { replace } from 'react-router';
import type { AreaRoutes } from '../../shared/routing';

export const centreRoutes: AreaRoutes = {
  pages: [
    {
      path: 'setup/:section?',
      lazy: async () => ({ Component: (await import('./SetupPage')).SetupPage }),
    },
  ],
  centreTabs: [
    { index: true, element: null, loader: () => replace('/centre/settings/contact') },
    {
      path: 'settings/:section?',
      lazy: async () => ({ Component: (await import('./SettingsPage')).SettingsPage }),
    },
  ],
};
