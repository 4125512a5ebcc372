import type { ServerModule } from '../serverModule';
import { loadAlertReceipts } from './receipts';
import { alertRoutes } from './routes';

export const alertsModule: ServerModule = {
  routes: alertRoutes,
  recordSources: { alertReceipt: { table: 'alert_occurrences', load: loadAlertReceipts } },
};
