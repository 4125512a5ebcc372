import { applyStopRules, getMissedDoseCutoff, sortTasks, type Task } from '@senda/domain';
import { retractAlertSource } from '../alerts/raiseAlert';
import { loadDrugCatalog } from '../drugs/drugCatalog';
import { listSymptomReports } from '../symptoms/queries';
import type { PatientWrite } from '../sync/patientWrite';
import { listMedications } from './queries';
import { toTask } from './records';
import { saveTasks } from './storage';

/** Stores as `withheld` those of the missed or skipped `doses` that were under a stop rule. */
export async function storeWithheldDoses(write: PatientWrite, doses: Task[]): Promise<void> {
  const { transaction, patient, now } = write;
  const [firstDose] = sortTasks(doses);
  if (!firstDose) {
    return;
  }
  const sources = {
    catalog: await loadDrugCatalog(transaction, patient),
    medications: await listMedications(transaction, patient.id),
    timeZone: patient.timeZone,
    reports: await listSymptomReports(transaction, {
      patientId: patient.id,
      OR: [{ closedAt: null }, { closedAt: { gt: firstDose.dueAt } }],
    }),
  };
  const withheldDoses = doses
    .map(dose => applyStopRules(dose, sources, now))
    .filter(dose => dose.status === 'withheld');
  await saveTasks(write, withheldDoses);
  for (const dose of withheldDoses) {
    await retractAlertSource(write, dose.id);
  }
}

/**
 * Corrects the doses that a stop rule beginning at `startedAt` covers. They were stored as missed
 * while the phone was offline, or skipped just before the patient reported the symptom.
 */
export async function storeWithheldDosesSince(write: PatientWrite, startedAt: Date): Promise<void> {
  const rows = await write.transaction.task.findMany({
    where: {
      patientId: write.patient.id,
      kind: 'dose',
      status: { in: ['missed', 'skipped'] },
      dueAt: { gte: getMissedDoseCutoff(startedAt) },
    },
  });
  await storeWithheldDoses(write, rows.map(toTask));
}
