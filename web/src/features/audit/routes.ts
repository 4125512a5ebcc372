import type { AreaRoutes } from '../../shared/routing';

export const auditRoutes: AreaRoutes = {
  centreTabs: [
    {
      path: 'audit-log',
      lazy: { Component: async () => (await import('./AuditLogPage')).AuditLogPage },
    },
  ],
};
