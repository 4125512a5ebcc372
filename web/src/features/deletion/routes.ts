import type { AreaRoutes } from '../../shared/routing';

export const deletionRoutes: AreaRoutes = {
  centreTabs: [
    {
      path: 'deletion-requests',
      lazy: async () => ({ Component: (await import('./DeletionQueuePage')).DeletionQueuePage }),
    },
  ],
};
