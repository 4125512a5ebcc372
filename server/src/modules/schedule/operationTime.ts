import { resolveClientTime } from '@senda/domain';

/** A queued operation takes effect when the patient made it, as it did on the phone. */
export function getOperationTime({ now }: { now: Date }, operation: { occurredAt: string }): Date {
  return new Date(resolveClientTime(operation.occurredAt, now).time);
}
