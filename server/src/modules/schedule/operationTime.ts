import { resolveClientTime } from '@senda/domain';
import type { PatientWrite } from '../sync/patientWrite';

/** A queued operation takes effect when the patient made it, as it did on the phone. */
export function getOperationTime(write: PatientWrite, operation: { occurredAt: string }): Date {
  return new Date(resolveClientTime(operation.occurredAt, write.now).time);
}
