import type { AreaRoutes } from '../../shared/routing';

export const accessCodeRoutes: AreaRoutes = {
  pages: [
    {
      path: 'access-codes',
      lazy: { Component: async () => (await import('./AccessCodesPage')).AccessCodesPage },
    },
  ],
};
