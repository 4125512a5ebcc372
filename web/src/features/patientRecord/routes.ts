import type { AreaRoutes } from '../../shared/routing';

export const patientRecordRoutes: AreaRoutes = {
  patientRecordTabs: [
    {
      path: 'timeline',
      lazy: { Component: async () => (await import('./timeline/TimelineTab')).TimelineTab },
    },
    { path: 'privacy', lazy: { Component: async () => (await import('./PrivacyTab')).PrivacyTab } },
  ],
};
