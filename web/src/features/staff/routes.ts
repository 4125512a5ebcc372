import type { AreaRoutes } from '../../shared/routing';

export const staffRoutes: AreaRoutes = {
  centreTabs: [
    { path: 'staff', lazy: async () => ({ Component: (await import('./StaffPage')).StaffPage }) },
  ],
};
