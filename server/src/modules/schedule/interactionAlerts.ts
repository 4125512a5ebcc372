import {
  findInteractions,
  findRedInteraction,
  getInteractionAlert,
  getLocalDate,
  listInteractionSubjects,
  toInteractionSubject,
  type Medication,
} from '@senda/domain';
import { raiseAlert } from '../alerts/raiseAlert';
import { loadDrugCatalog } from '../drugs/drugCatalog';
import type { PatientWrite } from '../sync/patientWrite';
import { listMedications } from './queries';

export async function hasRedInteraction(
  { transaction, patient }: PatientWrite,
  medication: Medication,
  localDate: string,
): Promise<boolean> {
  const sources = {
    catalog: await loadDrugCatalog(transaction, patient),
    medications: await listMedications(transaction, patient.id),
    timeZone: patient.timeZone,
  };
  return findRedInteraction(medication, sources, localDate) !== null;
}

/** A prescriber has seen the warnings in the form, so only a red one alerts for a prescription. */
export async function raiseInteractionAlert(
  write: PatientWrite,
  medication: Medication,
  savedAt: Date,
): Promise<void> {
  const { transaction, patient } = write;
  const medications = await listMedications(transaction, patient.id);
  const alert = getInteractionAlert(
    findInteractions(
      await loadDrugCatalog(transaction, patient),
      toInteractionSubject(medication, patient.timeZone),
      listInteractionSubjects(medications, patient.timeZone),
      getLocalDate(savedAt, patient.timeZone),
    ),
  );
  if (alert && (medication.origin === 'patient' || alert.level === 'red')) {
    await raiseAlert(write, { ...alert, sourceType: 'medication', sourceId: medication.id });
  }
}
