import type { AreaRoutes } from '../../shared/routing';

export const scheduleRoutes: AreaRoutes = {
  patientRecordTabs: [
    {
      path: 'treatment',
      lazy: { Component: async () => (await import('./TreatmentTab')).TreatmentTab },
    },
  ],
};
