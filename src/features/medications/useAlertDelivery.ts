import { usePendingOperations, useRecordQuery } from '../sync/hooks';

export type AlertDelivery = 'pending' | 'delivered' | 'none';

/** Returns the delivery state of a warning. Only the server's receipt counts as delivered. */
export function useAlertDelivery(medicationId: string): AlertDelivery {
  const isPending = usePendingOperations().some(
    operation =>
      (operation.type === 'medication.add' || operation.type === 'medication.update') &&
      operation.payload.medicationId === medicationId,
  );
  const { data: receipts = [] } = useRecordQuery(['medicationAlertReceipts', medicationId], store =>
    store.listRecords('alertReceipt', { groupKey: medicationId, limit: 1 }),
  );
  if (isPending) {
    return 'pending';
  }
  return receipts.length > 0 ? 'delivered' : 'none';
}
