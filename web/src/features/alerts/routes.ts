import type { AreaRoutes } from '../../shared/routing';

export const alertRoutes: AreaRoutes = {
  pages: [
    {
      path: 'alerts',
      lazy: async () => ({ Component: (await import('./AlertsPage')).AlertsPage }),
    },
  ],
};
