import type { AreaRoutes } from '../../shared/routing';

export const patientRoutes: AreaRoutes = {
  pages: [
    {
      path: 'patients',
      lazy: async () => ({ Component: (await import('./list/PatientListPage')).PatientListPage }),
    },
  ],
  patientRecordTabs: [
    {
      path: 'care-team',
      lazy: async () => ({ Component: (await import('./details/CareTeamTab')).CareTeamTab }),
    },
  ],
  centreTabs: [
    {
      path: 'care-teams',
      lazy: async () => ({ Component: (await import('./CareTeamsPage')).CareTeamsPage }),
    },
  ],
};
