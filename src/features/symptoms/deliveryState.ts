import type { AlertReceipt, Operation } from '@senda/domain';

/** `notSent`: the record could not be saved, or the server refused it. */
export type DeliveryState =
  { status: 'notSent' | 'notReceived' } | { status: 'received' | 'seen'; since: string };

export interface DeliveryRecords {
  record: { id: string; receivedAt: string | null } | null;
  receipts: Pick<AlertReceipt, 'level' | 'seenAt'>[];
}

/** Claims only what the server has confirmed: an accepted push alone is not yet "received". */
export function getDeliveryState(
  { record, receipts }: DeliveryRecords,
  pendingOperations: readonly Operation[],
): DeliveryState {
  if (!record) {
    return { status: 'notSent' };
  }
  // A reading may have arrived without the follow-up answer that makes it urgent.
  const hasPendingFollowUp = pendingOperations.some(
    ({ type, payload }) =>
      type === 'measurement.answerFollowUp' && payload.measurementId === record.id,
  );
  if (record.receivedAt === null || hasPendingFollowUp) {
    return { status: 'notReceived' };
  }
  // Having seen a record's amber alert says nothing about its red one.
  const receipt = receipts.find(({ level }) => level === 'red') ?? receipts[0];
  return receipt?.seenAt
    ? { status: 'seen', since: receipt.seenAt }
    : { status: 'received', since: record.receivedAt };
}
