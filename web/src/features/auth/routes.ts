import type { RouteObject } from 'react-router';
import type { AreaRoutes } from '../../shared/routing';

export const signedOutRoutes: RouteObject[] = [
  { path: 'sign-in', lazy: { Component: async () => (await import('./SignInPage')).SignInPage } },
  {
    path: 'invitation',
    lazy: { Component: async () => (await import('./InvitationPage')).InvitationPage },
  },
  {
    path: 'recovery',
    lazy: { Component: async () => (await import('./RecoveryPage')).RecoveryPage },
  },
];

export const accountRoutes: AreaRoutes = {
  pages: [
    {
      path: 'account',
      lazy: { Component: async () => (await import('./AccountPage')).AccountPage },
    },
  ],
};
