import type { AlertReceipt } from '@senda/domain';
import type { Database } from '../../database/client';
import { toNullableInstant } from '../../database/conversions';

export async function loadAlertReceipts(
  database: Database,
  ids: string[],
): Promise<AlertReceipt[]> {
  const rows = await database.alertOccurrence.findMany({ where: { id: { in: ids } } });
  return rows.map(row => ({
    id: row.id,
    sourceId: row.sourceId,
    level: row.level,
    raisedAt: row.raisedAt.toISOString(),
    seenAt: toNullableInstant(row.seenAt),
    closedAt: toNullableInstant(row.closedAt),
  }));
}
