import type { AreaRoutes } from '../../shared/routing';

export const alertRoutes: AreaRoutes = {
  pages: [
    { path: 'alerts', lazy: { Component: async () => (await import('./AlertsPage')).AlertsPage } },
  ],
};
