import type { AreaRoutes } from '../../shared/routing';

export const patientRecordRoutes: AreaRoutes = {
  patientRecordTabs: [
    {
      index: true,
      lazy: { Component: async () => (await import('./overview/OverviewTab')).OverviewTab },
    },
    {
      path: 'timeline',
      lazy: { Component: async () => (await import('./timeline/TimelineTab')).TimelineTab },
    },
    { path: 'privacy', lazy: { Component: async () => (await import('./PrivacyTab')).PrivacyTab } },
  ],
};
