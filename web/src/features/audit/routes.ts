import type { AreaRoutes } from '../../shared/routing';

export const auditRoutes: AreaRoutes = {
  centreTabs: [
    {
      path: 'audit-log',
      lazy: async () => ({ Component: (await import('./AuditLogPage')).AuditLogPage }),
    },
  ],
};
