import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  createInitialAssignmentTasks,
  getAssignmentSchedule,
  getReconciliationRange,
  MEASUREMENT_NAMES,
  measurementTypeSchema,
  reconcileAssignmentTasks,
  ZONE_DATA_VERSION,
  type Assignment,
  type AssignmentInput,
  type LocalizedText,
  type Task,
} from '@senda/domain';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { getContentVersion } from '../content/publishedContent';
import type { PatientWrite } from '../sync/patientWrite';
import { listAssignments, listTasks } from './queries';
import { toAssignment } from './records';
import { getNextExtensionTime, saveTasks } from './storage';

async function findTitle(
  { transaction, patient }: PatientWrite,
  { kind, refId }: AssignmentInput,
): Promise<LocalizedText | undefined> {
  if (kind === 'questionnaire') {
    const content = await getContentVersion(transaction, patient, 'questionnaire', refId);
    return content?.isWithdrawn ? undefined : content?.body.title;
  }
  const { data: measurementType } = measurementTypeSchema.safeParse(refId);
  return measurementType && MEASUREMENT_NAMES[measurementType];
}

async function saveAssignmentTasks(
  write: PatientWrite,
  assignment: Assignment,
  tasks: Task[],
): Promise<void> {
  const { transaction, patient, now } = write;
  const isActive = assignment.stoppedAt === null && patient.status === 'active';
  const { endDate = null } = getAssignmentSchedule(assignment);
  await saveTasks(write, tasks);
  await transaction.assignment.updateMany({
    where: { patientId: patient.id, id: assignment.id },
    data: {
      extendAt: isActive ? getNextExtensionTime(endDate, patient.timeZone, now) : null,
      zoneDataVersion: ZONE_DATA_VERSION,
    },
  });
}

export async function reconcileAssignment(
  write: PatientWrite,
  assignment: Assignment,
): Promise<void> {
  const { transaction, patient, now } = write;
  const { fromDate } = getReconciliationRange(patient.timeZone, now);
  const storedTasks = await listTasks(transaction, patient.id, {
    fromDate,
    assignmentId: assignment.id,
  });
  const changedTasks = reconcileAssignmentTasks(assignment, storedTasks, patient, now);
  await saveAssignmentTasks(write, assignment, changedTasks);
}

export async function createAssignment(
  write: PatientWrite,
  input: AssignmentInput,
): Promise<Assignment> {
  const { transaction, patient, now } = write;
  if (patient.status === 'discharged') {
    throw new ApiError(
      409,
      'patient_discharged',
      'Cannot create an assignment for a patient with status discharged',
    );
  }
  const title = await findTitle(write, input);
  if (!title) {
    throw createNotFoundError('refId');
  }
  const timesOfDay = [...input.timesOfDay].sort();
  // One entry completes one task, so the tasks of a repeated request could never be completed.
  const isDuplicate = (await listAssignments(transaction, patient.id)).some(other =>
    isDeepStrictEqual(other, { ...other, ...input, timesOfDay }),
  );
  if (isDuplicate) {
    throw new ApiError(409, 'duplicate_assignment', 'An identical assignment exists');
  }
  const row = await transaction.assignment.create({
    data: {
      ...input,
      patientId: patient.id,
      id: randomUUID(),
      title: title[patient.language],
      timesOfDay,
      startDate: new Date(input.startDate),
      endDate: input.endDate && new Date(input.endDate),
      createdAt: now,
    },
  });
  const assignment = toAssignment(row);
  const tasks = createInitialAssignmentTasks(assignment, patient, now);
  await saveAssignmentTasks(write, assignment, tasks);
  return assignment;
}

export async function stopAssignment(write: PatientWrite, assignmentId: string): Promise<void> {
  const [row] = await write.transaction.assignment.updateManyAndReturn({
    where: { patientId: write.patient.id, id: assignmentId, stoppedAt: null },
    data: { stoppedAt: write.now },
  });
  if (!row) {
    throw createNotFoundError('assignmentId');
  }
  await reconcileAssignment(write, toAssignment(row));
}
