import {
  getAssignmentSchedule,
  getExtensionRange,
  getReconciliationRange,
  reconcileAssignmentTasks,
  reconcileDoseTasks,
  ZONE_DATA_VERSION,
  type LocalDateRange,
} from '@senda/domain';
import { Prisma } from '../../generated/prisma/client';
import { executeStatements, type PatientStatement } from '../sync/patientStatements';
import type { PatientWrite } from '../sync/patientWrite';
import { listTasks } from './queries';
import { toAssignment, toMedication } from './records';
import { getNextExtensionTime, planTaskSave } from './storage';

/** Covers only the new days, unless an update of the zone rules may have moved stored tasks. */
function getOutdatedRange(
  { patient, now }: PatientWrite,
  rows: { extendAt: Date | null; zoneDataVersion: string | null }[],
): LocalDateRange {
  if (rows.some(row => row.zoneDataVersion !== ZONE_DATA_VERSION)) {
    return getReconciliationRange(patient.timeZone, now);
  }
  const dueAt = rows.reduce(
    (earliest, { extendAt }) => (extendAt && extendAt < earliest ? extendAt : earliest),
    now,
  );
  return getExtensionRange(patient.timeZone, dueAt, now);
}

function createExtensionUpdate(
  { patient, now }: PatientWrite,
  table: 'medications' | 'assignments',
  sources: { id: string; endDate?: string | null }[],
): PatientStatement {
  const ids = sources.map(source => source.id);
  const times = sources.map(({ endDate = null }) =>
    getNextExtensionTime(endDate, patient.timeZone, now),
  );
  return Prisma.sql`
    UPDATE ${Prisma.raw(table)} source
    SET extend_at = extension.time, zone_data_version = ${ZONE_DATA_VERSION}
    FROM patient, unnest(${ids}::uuid[], ${times}::timestamptz[]) AS extension(source_id, time)
    WHERE source.patient_id = patient.id AND source.id = extension.source_id`;
}

/** Adds the tasks of the days that the horizon has gained. Each query covers all sources. */
export async function extendPatientTasks(write: PatientWrite): Promise<void> {
  const { transaction, patient, now } = write;
  const where = { patientId: patient.id, extendAt: { lte: now } };
  const medicationRows = await transaction.medication.findMany({ where });
  const assignmentRows = await transaction.assignment.findMany({ where });
  const range = getOutdatedRange(write, [...medicationRows, ...assignmentRows]);
  const storedTasks = await listTasks(transaction, patient.id, { fromDate: range.fromDate });

  const medications = medicationRows.map(toMedication);
  const doses = medications.flatMap(medication => {
    const tasks = storedTasks.filter(task => task.refId === medication.id);
    return reconcileDoseTasks(medication, tasks, patient, now, range);
  });
  const assignments = assignmentRows.map(toAssignment);
  const assignedTasks = assignments.flatMap(assignment => {
    const tasks = storedTasks.filter(task => task.assignmentId === assignment.id);
    return reconcileAssignmentTasks(assignment, tasks, patient, now, range);
  });
  const assignmentSchedules = assignments.map(assignment => ({
    id: assignment.id,
    ...getAssignmentSchedule(assignment),
  }));

  await executeStatements(write, [
    ...planTaskSave([...doses, ...assignedTasks]),
    createExtensionUpdate(write, 'medications', medications),
    createExtensionUpdate(write, 'assignments', assignmentSchedules),
  ]);
}
