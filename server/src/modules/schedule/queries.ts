import type { Assignment, Medication, MedicationChange, Task, TaskKind } from '@senda/domain';
import type { Database } from '../../database/client';
import { createNotFoundError } from '../../http/ApiError';
import type { PatientWrite } from '../sync/patientWrite';
import { toAssignment, toMedication, toMedicationChange, toTask } from './records';

export interface TaskFilter {
  fromDate: string;
  /** Inclusive. */
  toDate?: string;
  kind?: TaskKind | TaskKind[];
  refId?: string;
  assignmentId?: string;
  limit?: number;
}

export async function listMedications(
  database: Database,
  patientId: string,
): Promise<Medication[]> {
  const rows = await database.medication.findMany({
    where: { patientId },
    orderBy: [{ createdAt: 'asc' }, { name: 'asc' }],
  });
  return rows.map(toMedication);
}

export async function listTasks(
  database: Database,
  patientId: string,
  { fromDate, toDate, kind, refId, assignmentId, limit }: TaskFilter,
): Promise<Task[]> {
  const rows = await database.task.findMany({
    where: {
      patientId,
      localDate: { gte: new Date(fromDate), lte: toDate && new Date(toDate) },
      kind: Array.isArray(kind) ? { in: kind } : kind,
      refId,
      assignmentId,
    },
    orderBy: [{ dueAt: 'asc' }, { id: 'asc' }],
    take: limit,
  });
  return rows.map(toTask);
}

/** Newest first. */
export async function listMedicationChanges(
  database: Database,
  patientId: string,
  page: { limit: number; offset: number },
): Promise<MedicationChange[]> {
  const rows = await database.medicationChange.findMany({
    where: { patientId },
    orderBy: [{ createdAt: 'desc' }, { version: 'desc' }],
    take: page.limit,
    skip: page.offset,
  });
  return rows.map(toMedicationChange);
}

export async function listAssignments(
  database: Database,
  patientId: string,
): Promise<Assignment[]> {
  const rows = await database.assignment.findMany({
    where: { patientId, stoppedAt: null },
    orderBy: [{ createdAt: 'asc' }, { title: 'asc' }],
  });
  return rows.map(toAssignment);
}

export async function loadMedications(
  database: Database,
  ids: string[],
  patientId: string,
): Promise<Medication[]> {
  const rows = await database.medication.findMany({ where: { patientId, id: { in: ids } } });
  return rows.map(toMedication);
}

export async function loadMedicationChanges(
  database: Database,
  ids: string[],
  patientId: string,
): Promise<MedicationChange[]> {
  const rows = await database.medicationChange.findMany({ where: { patientId, id: { in: ids } } });
  return rows.map(toMedicationChange);
}

export async function loadTasks(
  database: Database,
  ids: string[],
  patientId: string,
): Promise<Task[]> {
  const rows = await database.task.findMany({ where: { patientId, id: { in: ids } } });
  return rows.map(toTask);
}

/** `field` names the input that holds `id` in the error. */
export async function requireMedication(
  write: PatientWrite,
  id: string,
  field: string,
): Promise<Medication> {
  const [medication] = await loadMedications(write.transaction, [id], write.patient.id);
  if (!medication) {
    throw createNotFoundError(field);
  }
  return medication;
}

export async function findTask(write: PatientWrite, id: string): Promise<Task | null> {
  const [task] = await loadTasks(write.transaction, [id], write.patient.id);
  return task ?? null;
}
