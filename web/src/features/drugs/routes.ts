import type { AreaRoutes } from '../../shared/routing';

export const drugRoutes: AreaRoutes = {
  pages: [
    { path: 'drugs', lazy: { Component: async () => (await import('./DrugsPage')).DrugsPage } },
    {
      path: 'drugs/:drugId',
      lazy: { Component: async () => (await import('./DrugEditorPage')).DrugEditorPage },
    },
  ],
};
