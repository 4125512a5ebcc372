import {
  createDoseConflictAlert,
  retractMedication,
  type Medication,
  type Task,
} from '@senda/domain';
import { ApiError } from '../../http/ApiError';
import { raiseAlert, retractAlertSource } from '../alerts/raiseAlert';
import { loadDrugName } from '../drugs/drugCatalog';
import type { PatientWrite } from '../sync/patientWrite';
import { hasRedInteraction } from './interactionAlerts';
import { applyMedicationChange, type ChangeDetails } from './prescriptions';
import { requireMedication } from './queries';

/** `field` names the input that holds the medication's id in the error. */
export function assertNotRetracted(medication: Medication, field: string): void {
  if (medication.retractedAt) {
    throw new ApiError(409, 'medication_retracted', `${field} names a retracted medication`, field);
  }
}

/** Marks a drug that the patient added as entered by mistake, which ends its interactions. */
export async function retractOwnMedication(
  write: PatientWrite,
  medicationId: string,
  details: ChangeDetails,
): Promise<Medication> {
  const field = 'medicationId';
  const before = await requireMedication(write, medicationId, field);
  if (before.origin !== 'patient') {
    throw new ApiError(409, 'medication_prescribed', `${field} names a prescription`, field);
  }
  assertNotRetracted(before, field);
  const after = retractMedication(before, write.now);
  await applyMedicationChange(write, { type: 'retracted', before, after }, details);
  await retractAlertSource(write, medicationId);
  return after;
}

/** An intake that arrives after the retraction means that its warnings may have ended wrongly. */
export async function raiseRetractedIntakeAlert(
  write: PatientWrite,
  medication: Medication,
  intake: Task,
): Promise<void> {
  const drugName = await loadDrugName(write, medication);
  const isRed = await hasRedInteraction(write, medication, intake.localDate);
  await raiseAlert(write, {
    ...createDoseConflictAlert(intake, drugName, 'retracted', write.patient.timeZone),
    level: isRed ? 'red' : 'amber',
  });
}
