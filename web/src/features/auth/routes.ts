import type { RouteObject } from 'react-router';
import type { AreaRoutes } from '../../shared/routing';

export const signedOutRoutes: RouteObject[] = [
  { path: 'sign-in', lazy: async () => ({ Component: (await import('./SignInPage')).SignInPage }) },
  {
    path: 'invitation',
    lazy: async () => ({ Component: (await import('./InvitationPage')).InvitationPage }),
  },
  {
    path: 'recovery',
    lazy: async () => ({ Component: (await import('./RecoveryPage')).RecoveryPage }),
  },
];

export const accountRoutes: AreaRoutes = {
  pages: [
    {
      path: 'account',
      lazy: async () => ({ Component: (await import('./AccountPage')).AccountPage }),
    },
  ],
};
