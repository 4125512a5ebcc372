import {
  cancelTask,
  canUndoDoseAnswer,
  confirmDose,
  createAppointmentTask,
  createAsNeededTask,
  createInitialDoseTasks,
  createMedication,
  getConfirmedTaskId,
  getReconciliationRange,
  moveTasksToTimeZone,
  postponeDose,
  reconcileDoseTasks,
  reviseAppointmentTask,
  reviseMedication,
  setAppointmentAttended,
  setMedicationStatus,
  skipDose,
  undoDoseAnswer,
  type DoseContext,
  type Medication,
  type RecordsByType,
  type Task,
} from '@senda/domain';
import type { ProjectionContext, Projections } from '../sync/projection';
import { queryDoseTasks, queryTasks } from './queries';

async function projectTaskUpdate(
  { store }: ProjectionContext,
  taskId: string,
  update: (task: Task) => Task | null,
): Promise<RecordsByType> {
  const storedTask = await store.getRecord('task', taskId);
  const task = storedTask && update(storedTask);
  return task ? { task: [task] } : {};
}

async function projectMedicationUpdate(
  { store, patient }: ProjectionContext,
  { occurredAt, payload }: { occurredAt: string; payload: { medicationId: string } },
  update: (medication: Medication, now: Date) => Medication,
): Promise<RecordsByType> {
  const storedMedication = await store.getRecord('medication', payload.medicationId);
  if (storedMedication?.origin !== 'patient') {
    return {};
  }
  const now = new Date(occurredAt);
  const medication = update(storedMedication, now);
  const { fromDate } = getReconciliationRange(patient.timeZone, now);
  const storedTasks = await queryDoseTasks(store, medication.id, fromDate);
  return {
    medication: [medication],
    task: reconcileDoseTasks(medication, storedTasks, patient, now),
  };
}

async function queryDoseContext(
  { store, patient }: ProjectionContext,
  medicationId: string,
  occurredAt: string,
): Promise<DoseContext | null> {
  const medication = await store.getRecord('medication', medicationId);
  return medication && { medication, patient, now: new Date(occurredAt) };
}

export const scheduleProjections: Projections = {
  'dose.confirm': async ({ payload, occurredAt }, context) => {
    const storedTask = await context.store.getRecord('task', getConfirmedTaskId(payload));
    const doseContext = await queryDoseContext(context, payload.medicationId, occurredAt);
    if (!doseContext || storedTask?.status === 'done') {
      return {};
    }
    return { task: [confirmDose(storedTask, payload, doseContext)] };
  },

  'dose.skip': ({ payload, occurredAt }, context) =>
    projectTaskUpdate(context, payload.taskId, task =>
      task.status === 'skipped' ? null : skipDose(task, payload, new Date(occurredAt)),
    ),

  'dose.postpone': ({ payload, occurredAt }, context) =>
    projectTaskUpdate(context, payload.taskId, task => {
      const isApplied = task.history.some(
        event => event.action === 'postponed' && event.occurredAt === occurredAt,
      );
      return isApplied ? null : postponeDose(task, payload.minutes, new Date(occurredAt));
    }),

  'dose.undo': async ({ payload, occurredAt }, context) => {
    const task = await context.store.getRecord('task', payload.taskId);
    const doseContext = task?.refId && (await queryDoseContext(context, task.refId, occurredAt));
    return task && doseContext && canUndoDoseAnswer(task, payload)
      ? { task: [undoDoseAnswer(task, doseContext)] }
      : {};
  },

  'dose.logAsNeeded': async ({ payload, occurredAt }, context) => {
    const doseContext = await queryDoseContext(context, payload.medicationId, occurredAt);
    return doseContext ? { task: [createAsNeededTask(payload, doseContext)] } : {};
  },

  'medication.add': async ({ payload, occurredAt }, { store, patient }) => {
    if (await store.getRecord('medication', payload.medicationId)) {
      return {};
    }
    const now = new Date(occurredAt);
    const medication = createMedication(
      { id: payload.medicationId, origin: 'patient', prescriberName: null },
      payload.medication,
      now,
    );
    return { medication: [medication], task: createInitialDoseTasks(medication, patient, now) };
  },

  'medication.update': (operation, context) =>
    projectMedicationUpdate(context, operation, medication =>
      reviseMedication(medication, operation.payload.medication),
    ),

  'medication.stop': (operation, context) =>
    projectMedicationUpdate(context, operation, (medication, now) =>
      setMedicationStatus(medication, 'stopped', now),
    ),

  'medication.acknowledgeChange': async ({ payload, occurredAt }, { store }) => {
    const change = await store.getRecord('medicationChange', payload.changeId);
    return change?.acknowledgedAt === null
      ? { medicationChange: [{ ...change, acknowledgedAt: occurredAt }] }
      : {};
  },

  'appointment.save': async ({ payload: { taskId, appointment } }, { store, patient }) => {
    const storedTask = await store.getRecord('task', taskId);
    const task = storedTask
      ? reviseAppointmentTask(storedTask, appointment, patient.timeZone)
      : createAppointmentTask(taskId, 'patient', appointment, patient.timeZone);
    return { task: [task] };
  },

  'appointment.cancel': ({ payload }, context) =>
    projectTaskUpdate(context, payload.taskId, task => cancelTask(task, 'removed')),

  'appointment.setAttended': ({ payload, occurredAt }, context) =>
    projectTaskUpdate(context, payload.taskId, task =>
      setAppointmentAttended(task, payload.isAttended, new Date(occurredAt)),
    ),

  'patient.setTimeZone': async ({ payload: { timeZone }, occurredAt }, { store, patient }) => {
    if (timeZone === patient.timeZone) {
      return {};
    }
    const now = new Date(occurredAt);
    const { fromDate } = getReconciliationRange(patient.timeZone, now);
    const { changedTasks } = moveTasksToTimeZone(
      await queryTasks(store, { fromDate }),
      timeZone,
      now,
    );
    return { patient: [{ ...patient, timeZone }], task: changedTasks };
  },
};
