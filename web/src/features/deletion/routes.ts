import type { AreaRoutes } from '../../shared/routing';

export const deletionRoutes: AreaRoutes = {
  centreTabs: [
    {
      path: 'deletion-requests',
      lazy: { Component: async () => (await import('./DeletionQueuePage')).DeletionQueuePage },
    },
  ],
};
