import type { AreaRoutes } from '../../shared/routing';

export const scheduleRoutes: AreaRoutes = {
  patientRecordTabs: [
    {
      path: 'treatment',
      lazy: async () => ({ Component: (await import('./TreatmentTab')).TreatmentTab }),
    },
  ],
};
