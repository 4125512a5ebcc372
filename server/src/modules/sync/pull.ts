import {
  MINUTE_MS,
  RECORD_TYPES,
  type RecordOf,
  type RecordsByType,
  type RecordType,
} from '@senda/domain';
import type { PatientActor } from '../../access/actor';
import type { Database } from '../../database/client';
import { Prisma } from '../../generated/prisma/client';
import type { Services } from '../../services';
import { getCentre } from '../centres/centreRecord';
import { listContentSince } from '../content/publishedContent';
import { getPatient } from '../patients/patientRecord';
import { createInitialCursor, decodeCursor, encodeCursor, MAX_UUID, type Cursor } from './cursor';
import type { RecordSources } from './recordSource';
import type { PullResult } from './schemas';

export const PULL_PAGE_SIZE = 500;
const LAST_SYNC_RESOLUTION_MS = MINUTE_MS;

interface Change {
  type: RecordType;
  id: string;
  version: number;
  /** All changes after the cursor, this page included. */
  totalCount: number;
}

/** One statement, so that every table is read at the same snapshot. */
function listChanges(
  database: Database,
  sources: RecordSources,
  patientId: string,
  cursor: Cursor,
): Promise<Change[]> {
  const selections = Object.entries(sources).map(
    ([type, { table }]) =>
      Prisma.sql`SELECT ${Prisma.raw(`'${type}'`)}::text AS type, id, patient_id, version FROM ${Prisma.raw(table)}`,
  );
  return database.$queryRaw<Change[]>`
    SELECT type, id, version, count(*) OVER ()::int AS "totalCount"
    FROM (${Prisma.join(selections, ' UNION ALL ')}) records
    WHERE patient_id = ${patientId}::uuid AND version >= ${cursor.version}::int
      AND (version, id) > (${cursor.version}::int, ${cursor.recordId}::uuid)
    ORDER BY version, id LIMIT ${PULL_PAGE_SIZE}`;
}

async function loadRecords(
  database: Database,
  sources: RecordSources,
  patientId: string,
  changes: Change[],
): Promise<RecordsByType> {
  const entries: [RecordType, RecordOf<RecordType>[]][] = [
    ['patient', [await getPatient(database, patientId)]],
  ];
  for (const type of RECORD_TYPES) {
    const source = sources[type];
    const ids = changes.filter(change => change.type === type).map(change => change.id);
    if (source && ids.length > 0) {
      entries.push([type, await source.load(database, ids, patientId)]);
    }
  }
  return Object.fromEntries(entries);
}

async function updateLastSync(services: Services, actor: PatientActor): Promise<void> {
  const now = services.clock.now();
  if (
    !actor.lastSyncAt ||
    Math.abs(now.getTime() - Date.parse(actor.lastSyncAt)) >= LAST_SYNC_RESOLUTION_MS
  ) {
    await services.prisma.patient.updateMany({
      where: { id: actor.patientId },
      data: { lastSyncAt: now },
    });
  }
}

/** A cursor of another epoch, or ahead of the counters, was issued before a database restore. */
function isObsoleteCursor(cursor: Cursor, actor: PatientActor): boolean {
  return (
    cursor.epoch !== actor.syncEpoch ||
    cursor.version > actor.version ||
    cursor.contentVersion > actor.contentVersion
  );
}

export async function pullChanges(
  services: Services,
  sources: RecordSources,
  actor: PatientActor,
  since: string | undefined,
): Promise<PullResult> {
  const { prisma } = services;
  const clientCursor = since ? decodeCursor(since) : null;
  const isReset = clientCursor !== null && isObsoleteCursor(clientCursor, actor);
  const start = clientCursor && !isReset ? clientCursor : createInitialCursor(actor.syncEpoch);
  await updateLastSync(services, actor);

  const hasNewContent = start.contentVersion < actor.contentVersion;
  const hasNewRecords = start.version < actor.version || start.recordId !== MAX_UUID;
  const changes = hasNewRecords ? await listChanges(prisma, sources, actor.patientId, start) : [];
  const lastChange = changes.at(-1);
  const remainingCount = (lastChange?.totalCount ?? 0) - changes.length;
  const position =
    lastChange && remainingCount > 0
      ? { version: lastChange.version, recordId: lastChange.id }
      : { version: Math.max(actor.version, lastChange?.version ?? 0), recordId: MAX_UUID };

  return {
    cursor: encodeCursor({
      epoch: actor.syncEpoch,
      contentVersion: actor.contentVersion,
      ...position,
    }),
    hasMore: remainingCount > 0,
    remainingCount,
    isReset,
    records: hasNewRecords ? await loadRecords(prisma, sources, actor.patientId, changes) : {},
    content: hasNewContent ? await listContentSince(prisma, actor, start.contentVersion) : [],
    centre: hasNewContent ? await getCentre(prisma, actor.centreId) : null,
  };
}
