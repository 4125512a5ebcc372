import {
  confirmDose,
  createDoseConflictAlert,
  findDoseConflict,
  getConfirmedTaskId,
  getLocalizedMedicationName,
  resolveClientTime,
  type AlertRequest,
  type Medication,
  type OperationOf,
  type Task,
} from '@senda/domain';
import { createNotFoundError } from '../../http/ApiError';
import { planWithAlerts } from '../alerts/alertPlan';
import { raiseAlerts, retractAlertSource } from '../alerts/raiseAlert';
import { loadDrugCatalog } from '../drugs/drugCatalog';
import { toPatientReader, type PatientReader, type WritePlan } from '../sync/patientStatements';
import type { PatientWrite } from '../sync/patientWrite';
import { raiseRetractedIntakeAlert } from './medicationRetraction';
import { getOperationTime } from './operationTime';
import { loadMedications, loadTasks } from './queries';
import { planTaskSave, saveTasks } from './storage';

interface ConfirmationOutcome {
  doneTasks: Task[];
  /** The doses that were stored as missed, and may be the source of an adherence alert. */
  missedTaskIds: string[];
  retractedIntakes: { medication: Medication; task: Task }[];
  conflictAlerts: AlertRequest[];
}

async function evaluateConfirmations(
  reader: PatientReader,
  operations: OperationOf<'dose.confirm'>[],
): Promise<ConfirmationOutcome> {
  const { database, patient, now } = reader;
  const medicationIds = [...new Set(operations.map(({ payload }) => payload.medicationId))];
  const taskIds = operations.map(({ payload }) => getConfirmedTaskId(payload));
  const medications = await loadMedications(database, medicationIds, patient.id);
  const storedTasks = await loadTasks(database, taskIds, patient.id);
  const tasksById = new Map(storedTasks.map(task => [task.id, task]));
  const retractedIntakes: ConfirmationOutcome['retractedIntakes'] = [];
  const conflictAlerts: AlertRequest[] = [];

  for (const operation of operations) {
    const { payload } = operation;
    const medication = medications.find(({ id }) => id === payload.medicationId);
    if (!medication) {
      throw createNotFoundError('payload.medicationId');
    }
    const storedTask = tasksById.get(getConfirmedTaskId(payload)) ?? null;
    const { time: takenAt, isTimeUncertain } = resolveClientTime(payload.takenAt, now);
    const context = { medication, patient, now: getOperationTime(reader, operation) };
    const task = confirmDose(storedTask, { ...payload, takenAt }, context);
    const receipt = { receivedAt: now.toISOString(), isTimeUncertain };
    tasksById.set(task.id, storedTask?.status === 'done' ? task : { ...task, ...receipt });

    if (medication.retractedAt) {
      retractedIntakes.push({ medication, task });
    }
    const conflict = findDoseConflict(storedTask, task, context);
    if (conflict && medication.origin === 'prescribed') {
      const catalog = await loadDrugCatalog(database, patient);
      const drugName = getLocalizedMedicationName(catalog, medication);
      conflictAlerts.push(createDoseConflictAlert(task, drugName, conflict, patient.timeZone));
    }
  }
  return {
    doneTasks: [...tasksById.values()],
    missedTaskIds: storedTasks.filter(task => task.status === 'missed').map(task => task.id),
    retractedIntakes,
    conflictAlerts,
  };
}

/** Returns null for a dose that was stored as missed, or whose medication was retracted. */
export async function planDoseConfirmations(
  reader: PatientReader,
  operations: OperationOf<'dose.confirm'>[],
): Promise<WritePlan | null> {
  const outcome = await evaluateConfirmations(reader, operations);
  if (outcome.missedTaskIds.length > 0 || outcome.retractedIntakes.length > 0) {
    return null;
  }
  return planWithAlerts(reader, planTaskSave(outcome.doneTasks), outcome.conflictAlerts);
}

/** Stores every confirmation, and alerts the team when the prescription no longer asked for it. */
export async function storeDoseConfirmations(
  write: PatientWrite,
  operations: OperationOf<'dose.confirm'>[],
): Promise<void> {
  const outcome = await evaluateConfirmations(toPatientReader(write), operations);
  for (const taskId of outcome.missedTaskIds) {
    await retractAlertSource(write, taskId);
  }
  for (const { medication, task } of outcome.retractedIntakes) {
    await raiseRetractedIntakeAlert(write, medication, task);
  }
  await raiseAlerts(write, outcome.conflictAlerts);
  await saveTasks(write, outcome.doneTasks);
}
