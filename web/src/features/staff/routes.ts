import type { AreaRoutes } from '../../shared/routing';

export const staffRoutes: AreaRoutes = {
  centreTabs: [
    { path: 'staff', lazy: { Component: async () => (await import('./StaffPage')).StaffPage } },
  ],
};
