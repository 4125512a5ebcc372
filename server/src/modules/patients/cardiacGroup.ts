import type { Measurement } from '@senda/domain';
import { ApiError } from '../../http/ApiError';
import type { PatientReader } from '../sync/patientStatements';

/**
 * Refuses monitor readings from outside the cardiac group. A former member's phone may have been
 * offline, so a reading that precedes the removal, or that is out of range, is still accepted.
 */
export async function requireMonitorAccess(
  { database, patient }: PatientReader,
  measurements: Measurement[],
): Promise<void> {
  const monitorReadings = measurements.filter(({ source }) => source === 'device');
  if (patient.cardiacGroup || monitorReadings.length === 0) {
    return;
  }
  const { cardiacGroupLeftAt } = await database.patient.findUniqueOrThrow({
    where: { id: patient.id },
    select: { cardiacGroupLeftAt: true },
  });
  const isAccepted =
    cardiacGroupLeftAt !== null &&
    monitorReadings.every(
      ({ finding, takenAt }) => finding !== null || new Date(takenAt) < cardiacGroupLeftAt,
    );
  if (!isAccepted) {
    const message = 'The source "device" requires a patient in the cardiac group';
    throw new ApiError(403, 'cardiac_group_required', message, 'payload.source');
  }
}
