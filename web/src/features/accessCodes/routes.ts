import type { AreaRoutes } from '../../shared/routing';

export const accessCodeRoutes: AreaRoutes = {
  pages: [
    {
      path: 'access-codes',
      lazy: async () => ({ Component: (await import('./AccessCodesPage')).AccessCodesPage }),
    },
  ],
};
