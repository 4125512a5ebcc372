import type { AreaRoutes } from '../../shared/routing';

export const drugRoutes: AreaRoutes = {
  pages: [
    { path: 'drugs', lazy: async () => ({ Component: (await import('./DrugsPage')).DrugsPage }) },
    {
      path: 'drugs/:drugId',
      lazy: async () => ({ Component: (await import('./DrugEditorPage')).DrugEditorPage }),
    },
  ],
};
