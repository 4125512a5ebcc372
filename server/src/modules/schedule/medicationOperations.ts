import {
  createMedication,
  getLocalDate,
  reviseMedication,
  setMedicationStatus,
  type Medication,
  type OperationOf,
} from '@senda/domain';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { PatientWrite } from '../sync/patientWrite';
import { hasRedInteraction, raiseInteractionAlert } from './interactionAlerts';
import { assertNotRetracted } from './medicationRetraction';
import { getOperationTime } from './operationTime';
import { loadMedicationChanges, requireMedication } from './queries';
import { insertMedication, updateMedication } from './storage';
import { storeWithheldDosesSince } from './withheldDoses';

async function requireOwnMedication(
  write: PatientWrite,
  medicationId: string,
): Promise<Medication> {
  const field = 'payload.medicationId';
  const medication = await requireMedication(write, medicationId, field);
  if (medication.origin !== 'patient') {
    throw new ApiError(403, 'prescription_locked', `${field} names a prescription`, field);
  }
  return medication;
}

/** Another name or other dates would end a red interaction, which only a professional may do. */
async function assertEditable(write: PatientWrite, medication: Medication): Promise<void> {
  const field = 'payload.medicationId';
  assertNotRetracted(medication, field);
  if (await hasRedInteraction(write, medication, getLocalDate(write.now, write.patient.timeZone))) {
    throw new ApiError(409, 'red_interaction_locked', `${field} has a red interaction`, field);
  }
}

export async function addOwnMedication(
  write: PatientWrite,
  operation: OperationOf<'medication.add'>,
): Promise<void> {
  const { medicationId, medication: input } = operation.payload;
  const addedAt = getOperationTime(write, operation);
  const medication = createMedication(
    { id: medicationId, origin: 'patient', prescriberName: null },
    input,
    addedAt,
  );
  await insertMedication(write, medication);
  await raiseInteractionAlert(write, medication, addedAt);
  await storeWithheldDosesSince(write, addedAt);
}

export async function updateOwnMedication(
  write: PatientWrite,
  operation: OperationOf<'medication.update'>,
): Promise<void> {
  const { medicationId, medication: input } = operation.payload;
  const updatedAt = getOperationTime(write, operation);
  const storedMedication = await requireOwnMedication(write, medicationId);
  await assertEditable(write, storedMedication);
  const medication = reviseMedication(storedMedication, input);
  await updateMedication(write, medication, updatedAt);
  await raiseInteractionAlert(write, medication, updatedAt);
  await storeWithheldDosesSince(write, updatedAt);
}

export async function stopOwnMedication(
  write: PatientWrite,
  operation: OperationOf<'medication.stop'>,
): Promise<void> {
  const medication = await requireOwnMedication(write, operation.payload.medicationId);
  const stoppedAt = getOperationTime(write, operation);
  await updateMedication(write, setMedicationStatus(medication, 'stopped', stoppedAt), stoppedAt);
}

export async function acknowledgeChange(
  write: PatientWrite,
  operation: OperationOf<'medication.acknowledgeChange'>,
): Promise<void> {
  const { transaction, patient, version } = write;
  const [change] = await loadMedicationChanges(
    transaction,
    [operation.payload.changeId],
    patient.id,
  );
  if (!change) {
    throw createNotFoundError('payload.changeId');
  }
  await transaction.medicationChange.updateMany({
    where: { patientId: patient.id, id: change.id, acknowledgedAt: null },
    data: { acknowledgedAt: getOperationTime(write, operation), version },
  });
}
