import {
  addDays,
  canUndoDoseAnswer,
  countIntakesWithNewIntake,
  createAsNeededTask,
  createDailyMaximumAlert,
  createDoseConflictAlert,
  findAsNeededConflict,
  isTaskOpen,
  postponeDose,
  resolveClientTime,
  skipDose,
  undoDoseAnswer,
  type OperationOf,
  type Task,
} from '@senda/domain';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { raiseAlert, retractAlertSource } from '../alerts/raiseAlert';
import { loadDrugName } from '../drugs/drugCatalog';
import type { PatientWrite } from '../sync/patientWrite';
import { raiseAdherenceAlerts } from './adherenceAlerts';
import { raiseRetractedIntakeAlert } from './medicationRetraction';
import { getOperationTime } from './operationTime';
import { findTask, listTasks, requireMedication } from './queries';
import { saveTasks } from './storage';
import { storeWithheldDoses } from './withheldDoses';

async function requireDoseTask(
  write: PatientWrite,
  taskId: string,
): Promise<Task & { refId: string }> {
  const task = await findTask(write, taskId);
  if (task?.kind !== 'dose' || task.refId === null) {
    throw createNotFoundError('payload.taskId');
  }
  return { ...task, refId: task.refId };
}

export async function storeDoseSkip(
  write: PatientWrite,
  operation: OperationOf<'dose.skip'>,
): Promise<void> {
  const storedTask = await requireDoseTask(write, operation.payload.taskId);
  const task = skipDose(storedTask, operation.payload, getOperationTime(write, operation));
  const tasks = [{ ...task, receivedAt: task.receivedAt ?? write.now.toISOString() }];
  await saveTasks(write, tasks);
  await storeWithheldDoses(write, tasks);
  await raiseAdherenceAlerts(write, tasks);
}

export async function storeDosePostponement(
  write: PatientWrite,
  operation: OperationOf<'dose.postpone'>,
): Promise<void> {
  const { taskId, minutes } = operation.payload;
  const storedTask = await requireDoseTask(write, taskId);
  const postponedAt = getOperationTime(write, operation);
  // A dose that was held or answered meanwhile needs no reminder, and the patient needs no error.
  if (!isTaskOpen(storedTask, postponedAt)) {
    return;
  }
  const task = postponeDose(storedTask, minutes, postponedAt);
  if (!task) {
    const message = `The dose has postponeCount ${storedTask.postponeCount} and cannot move by ${minutes} minutes`;
    throw new ApiError(409, 'postpone_not_allowed', message, 'payload.minutes');
  }
  await saveTasks(write, [task]);
}

export async function storeDoseUndo(
  write: PatientWrite,
  operation: OperationOf<'dose.undo'>,
): Promise<void> {
  const task = await requireDoseTask(write, operation.payload.taskId);
  if (!canUndoDoseAnswer(task, operation.payload)) {
    return;
  }
  const medication = await requireMedication(write, task.refId, 'payload.taskId');
  const context = { medication, patient: write.patient, now: getOperationTime(write, operation) };
  await saveTasks(write, [undoDoseAnswer(task, context)]);
  await retractAlertSource(write, task.id);
}

/** An intake above the maximum has already happened, so it is stored and reported, not refused. */
export async function storeAsNeededIntake(
  write: PatientWrite,
  operation: OperationOf<'dose.logAsNeeded'>,
): Promise<void> {
  const { transaction, patient } = write;
  const { payload } = operation;
  const medication = await requireMedication(write, payload.medicationId, 'payload.medicationId');
  if (await findTask(write, payload.taskId)) {
    throw new ApiError(
      409,
      'duplicate_id',
      'payload.taskId names an existing task',
      'payload.taskId',
    );
  }
  const { time: takenAt, isTimeUncertain } = resolveClientTime(payload.takenAt, write.now);
  const context = { medication, patient, now: getOperationTime(write, operation) };
  const task = createAsNeededTask({ ...payload, takenAt }, context);
  const nearbyTasks = await listTasks(transaction, patient.id, {
    fromDate: addDays(task.localDate, -2),
    toDate: addDays(task.localDate, 2),
    refId: medication.id,
  });
  await saveTasks(write, [{ ...task, receivedAt: write.now.toISOString(), isTimeUncertain }]);

  if (medication.retractedAt) {
    await raiseRetractedIntakeAlert(write, medication, task);
  }
  const drugName = await loadDrugName(write, medication);
  const conflict = findAsNeededConflict(payload.dose, context);
  if (conflict && medication.origin === 'prescribed') {
    await raiseAlert(write, createDoseConflictAlert(task, drugName, conflict, patient.timeZone));
  }
  const { regimen } = medication;
  const intakeCount = countIntakesWithNewIntake(nearbyTasks, takenAt);
  if (regimen.type === 'asNeeded' && intakeCount > regimen.maxPerDay) {
    await raiseAlert(
      write,
      createDailyMaximumAlert(task, drugName, intakeCount, regimen.maxPerDay),
    );
  }
}
