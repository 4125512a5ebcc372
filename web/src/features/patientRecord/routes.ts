import type { AreaRoutes } from '../../shared/routing';

export const patientRecordRoutes: AreaRoutes = {
  patientRecordTabs: [
    {
      index: true,
      lazy: async () => ({ Component: (await import('./overview/OverviewTab')).OverviewTab }),
    },
    {
      path: 'timeline',
      lazy: async () => ({ Component: (await import('./timeline/TimelineTab')).TimelineTab }),
    },
    {
      path: 'privacy',
      lazy: async () => ({ Component: (await import('./PrivacyTab')).PrivacyTab }),
    },
  ],
};
