import type { AreaRoutes } from '../../shared/routing';

export const symptomRoutes: AreaRoutes = {
  patientRecordTabs: [
    {
      path: 'symptoms',
      lazy: { Component: async () => (await import('./SymptomsTab')).SymptomsTab },
    },
  ],
  protocolTabs: [
    {
      path: 'symptoms',
      lazy: { Component: async () => (await import('./editor/ProtocolListPage')).ProtocolListPage },
    },
    {
      path: 'symptoms/:category',
      lazy: {
        Component: async () => (await import('./editor/ProtocolEditorPage')).ProtocolEditorPage,
      },
    },
  ],
};
