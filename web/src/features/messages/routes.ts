import type { AreaRoutes } from '../../shared/routing';

export const messageRoutes: AreaRoutes = {
  pages: [
    {
      path: 'messages/:patientId?',
      lazy: async () => ({ Component: (await import('./MessagesPage')).MessagesPage }),
    },
  ],
  patientRecordTabs: [
    {
      path: 'messages',
      lazy: async () => ({ Component: (await import('./MessagesTab')).MessagesTab }),
    },
  ],
};
