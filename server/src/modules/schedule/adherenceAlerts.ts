import { createAdherenceAlert, findAdherenceLapses, sortTasks, type Task } from '@senda/domain';
import { raiseAlert } from '../alerts/raiseAlert';
import { loadDrugName } from '../drugs/drugCatalog';
import type { PatientWrite } from '../sync/patientWrite';
import { requireMedication } from './queries';
import { toTask } from './records';

const MAX_LOADED_DOSES = 500;

/** Loads the medication's taken, skipped and missed doses since the last intake before `dose`. */
async function listDosesSinceLastIntake(
  { transaction, patient }: PatientWrite,
  dose: Task,
): Promise<Task[]> {
  const scope = { patientId: patient.id, kind: 'dose', refId: dose.refId };
  const { _max: lastIntake } = await transaction.task.aggregate({
    where: { ...scope, status: 'done', dueAt: { lt: dose.dueAt } },
    _max: { dueAt: true },
  });
  const rows = await transaction.task.findMany({
    where: {
      ...scope,
      status: { in: ['done', 'skipped', 'missed'] },
      dueAt: { gt: lastIntake.dueAt ?? undefined },
    },
    orderBy: { dueAt: 'desc' },
    take: MAX_LOADED_DOSES,
  });
  return rows.map(toTask);
}

/** Raises an alert for each lapse that one of the newly missed or skipped `doses` belongs to. */
export async function raiseAdherenceAlerts(write: PatientWrite, doses: Task[]): Promise<void> {
  const { patient, now } = write;
  if (patient.status !== 'active') {
    return;
  }
  const doseIds = new Set(doses.map(dose => dose.id));
  const checkedMedicationIds = new Set<string>();
  for (const dose of sortTasks(doses)) {
    if (dose.origin !== 'prescribed' || !dose.refId || checkedMedicationIds.has(dose.refId)) {
      continue;
    }
    checkedMedicationIds.add(dose.refId);
    const lapses = findAdherenceLapses(await listDosesSinceLastIntake(write, dose), now);
    for (const lapse of lapses.filter(tasks => tasks.some(task => doseIds.has(task.id)))) {
      const medication = await requireMedication(write, dose.refId, 'refId');
      const drugName = await loadDrugName(write, medication);
      await raiseAlert(write, createAdherenceAlert(lapse, drugName, patient.lastSyncAt));
    }
  }
}
