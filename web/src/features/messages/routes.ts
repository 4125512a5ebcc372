import type { AreaRoutes } from '../../shared/routing';

export const messageRoutes: AreaRoutes = {
  pages: [
    {
      path: 'messages/:patientId?',
      lazy: { Component: async () => (await import('./MessagesPage')).MessagesPage },
    },
  ],
  patientRecordTabs: [
    {
      path: 'messages',
      lazy: { Component: async () => (await import('./MessagesTab')).MessagesTab },
    },
  ],
};
