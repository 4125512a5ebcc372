import type { AreaRoutes } from '../../shared/routing';

export const symptomRoutes: AreaRoutes = {
  patientRecordTabs: [
    {
      path: 'symptoms',
      lazy: async () => ({ Component: (await import('./SymptomsTab')).SymptomsTab }),
    },
  ],
  protocolTabs: [
    {
      path: 'symptoms',
      lazy: async () => ({
        Component: (await import('./editor/ProtocolListPage')).ProtocolListPage,
      }),
    },
    {
      path: 'symptoms/:category',
      lazy: async () => ({
        Component: (await import('./editor/ProtocolEditorPage')).ProtocolEditorPage,
      }),
    },
  ],
};
