import { getMissedDoseCutoff } from '@senda/domain';
import { NIL as NIL_UUID } from 'uuid';
import { Prisma } from '../../generated/prisma/client';
import type { Job } from '../../jobs/job';
import type { Services } from '../../services';
import { writePatientData, type PatientWrite } from '../sync/patientWrite';
import { raiseAdherenceAlerts } from './adherenceAlerts';
import { cancelDosesBeforeActivation } from './patientSchedule';
import { toTask } from './records';
import { extendPatientTasks } from './taskExtension';
import { storeWithheldDoses } from './withheldDoses';

const PAGE_SIZE = 500;
/** The share of the connection pool that one job may use. */
const POOL_FRACTION = 0.25;

interface WorkItem {
  dueAt: Date;
  patientId: string;
}

function listWorkItems(
  services: Services,
  workQuery: Prisma.Sql,
  after: WorkItem,
): Promise<WorkItem[]> {
  return services.prisma.$queryRaw<WorkItem[]>`
    SELECT due_at AS "dueAt", patient_id AS "patientId" FROM (${workQuery}) AS work(due_at, patient_id)
    WHERE (due_at, patient_id) > (${after.dueAt}::timestamptz, ${after.patientId}::uuid)
      AND NOT EXISTS (
        SELECT FROM patients WHERE id = patient_id AND deletion_requested_at IS NOT NULL)
    ORDER BY due_at, patient_id LIMIT ${PAGE_SIZE}`;
}

/**
 * Runs `action` in one transaction for each patient in `workQuery`, which selects a time and a
 * patient id in index order. A patient who fails does not delay the others.
 */
async function processPatients(
  services: Services,
  workQuery: Prisma.Sql,
  action: (write: PatientWrite) => Promise<void>,
): Promise<void> {
  const workerCount = Math.ceil(services.config.databasePoolSize * POOL_FRACTION);
  let failureCount = 0;

  async function processQueue(patientIds: IterableIterator<string>): Promise<void> {
    for (const patientId of patientIds) {
      try {
        await writePatientData(services, patientId, action);
      } catch (error) {
        failureCount += 1;
        services.logger.error({ err: error, patientId }, `${action.name} failed`);
      }
    }
  }

  let cursor: WorkItem | undefined = { dueAt: new Date(0), patientId: NIL_UUID };
  while (cursor) {
    const page = await listWorkItems(services, workQuery, cursor);
    // The workers share one iterator, so each patient goes to exactly one of them.
    const patientIds = new Set(page.map(item => item.patientId)).values();
    await Promise.all(Array.from({ length: workerCount }, () => processQueue(patientIds)));
    cursor = page.at(PAGE_SIZE - 1);
  }
  if (failureCount > 0) {
    throw new Error(`${action.name} failed for ${failureCount} patients`);
  }
}

async function markPatientDosesMissed(write: PatientWrite): Promise<void> {
  const { transaction, patient, version, now } = write;
  if (patient.userId === null) {
    return cancelDosesBeforeActivation(write);
  }
  const rows = await transaction.task.updateManyAndReturn({
    where: {
      patientId: patient.id,
      kind: 'dose',
      status: { in: ['pending', 'postponed'] },
      dueAt: { lt: getMissedDoseCutoff(now) },
    },
    data: { status: 'missed', version },
  });
  const doses = rows.map(toTask);
  await storeWithheldDoses(write, doses);
  await raiseAdherenceAlerts(write, doses);
}

export function markMissedDoses(services: Services): Promise<void> {
  const missedBefore = getMissedDoseCutoff(services.clock.now());
  const workQuery = Prisma.sql`
    SELECT due_at, patient_id FROM tasks
    WHERE kind = 'dose' AND status IN ('pending', 'postponed')
      AND due_at < ${missedBefore}::timestamptz`;
  return processPatients(services, workQuery, markPatientDosesMissed);
}

export function extendTasks(services: Services): Promise<void> {
  const now = services.clock.now();
  const workQuery = Prisma.sql`
    SELECT * FROM (
      SELECT extend_at, patient_id FROM medications
      UNION ALL SELECT extend_at, patient_id FROM assignments
    ) sources WHERE extend_at <= ${now}::timestamptz`;
  return processPatients(services, workQuery, extendPatientTasks);
}

export const scheduleJobs: Job[] = [
  { name: 'markMissedDoses', cron: '*/5 * * * *', run: markMissedDoses },
  // Hourly, because each time zone reaches midnight at its own hour.
  { name: 'extendTasks', cron: '7 * * * *', run: extendTasks },
];
