import {
  cancelTask,
  createAppointmentTask,
  isVisitTask,
  reviseAppointmentTask,
  setAppointmentAttended,
  type AppointmentInput,
  type OperationOf,
  type ScheduleOrigin,
  type Task,
} from '@senda/domain';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { PatientWrite } from '../sync/patientWrite';
import { getOperationTime } from './operationTime';
import { findTask } from './queries';
import { saveTasks } from './storage';

const PAYLOAD_FIELD = 'payload.taskId';

export async function addAppointment(
  write: PatientWrite,
  taskId: string,
  origin: ScheduleOrigin,
  input: AppointmentInput,
): Promise<Task> {
  const task = createAppointmentTask(taskId, origin, input, write.patient.timeZone);
  await saveTasks(write, [task]);
  return task;
}

/** `field` names the input that holds `taskId` in the error. */
export async function updateAppointment(
  write: PatientWrite,
  taskId: string,
  field: string,
  update: (task: Task) => Task,
): Promise<Task> {
  const storedTask = await findTask(write, taskId);
  if (!storedTask || !isVisitTask(storedTask)) {
    throw createNotFoundError(field);
  }
  const task = update(storedTask);
  await saveTasks(write, [task]);
  return task;
}

/** Moving the team's visit in the app would not move it at the hospital. */
function requireOwnAppointment(task: Task): Task {
  if (task.origin !== 'patient') {
    const message = `${PAYLOAD_FIELD} names a visit that the care team created`;
    throw new ApiError(403, 'appointment_locked', message, PAYLOAD_FIELD);
  }
  return task;
}

export async function saveOwnAppointment(
  write: PatientWrite,
  { payload }: OperationOf<'appointment.save'>,
): Promise<Task> {
  const { taskId, appointment } = payload;
  if (!(await findTask(write, taskId))) {
    return addAppointment(write, taskId, 'patient', appointment);
  }
  return updateAppointment(write, taskId, PAYLOAD_FIELD, task =>
    reviseAppointmentTask(requireOwnAppointment(task), appointment, write.patient.timeZone),
  );
}

export function cancelOwnAppointment(
  write: PatientWrite,
  { payload }: OperationOf<'appointment.cancel'>,
): Promise<Task> {
  return updateAppointment(write, payload.taskId, PAYLOAD_FIELD, task =>
    cancelTask(requireOwnAppointment(task), 'removed'),
  );
}

export function storeAttendance(
  write: PatientWrite,
  operation: OperationOf<'appointment.setAttended'>,
): Promise<Task> {
  const { taskId, isAttended } = operation.payload;
  return updateAppointment(write, taskId, PAYLOAD_FIELD, task =>
    setAppointmentAttended(task, isAttended, getOperationTime(write, operation)),
  );
}
