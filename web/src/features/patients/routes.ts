import type { AreaRoutes } from '../../shared/routing';

export const patientRoutes: AreaRoutes = {
  pages: [
    {
      path: 'patients',
      lazy: { Component: async () => (await import('./list/PatientListPage')).PatientListPage },
    },
  ],
  patientRecordTabs: [
    {
      path: 'care-team',
      lazy: { Component: async () => (await import('./details/CareTeamTab')).CareTeamTab },
    },
  ],
  centreTabs: [
    {
      path: 'care-teams',
      lazy: { Component: async () => (await import('./CareTeamsPage')).CareTeamsPage },
    },
  ],
};
