import {
  buildTimeline,
  DOSE_MISSED_AFTER_MS,
  getMedicationNamesById,
  getTimelineCursor,
  TIMELINE_CATEGORIES,
  type DrugCatalog,
  type RecordsByType,
  type TimelineCategory,
} from '@senda/domain';
import type { Database } from '../../database/client';
import { toMeasurement } from '../measurements/records';
import { toMessage } from '../messages/records';
import { getPatient } from '../patients/patientRecord';
import { toQuestionnaireResponse } from '../questionnaires/records';
import { listMedications } from '../schedule/queries';
import { toMedicationChange, toTask } from '../schedule/records';
import { toSymptomReport } from '../symptoms/records';
import { splitTimelineCursor, type TimelinePage, type TimelineQuery } from './schemas';

interface TimelineRequest extends TimelineQuery {
  patientId: string;
  now: Date;
}

interface PageArguments {
  where: object;
  orderBy: object[];
  take: number;
}

/** Selects the newest rows up to the cursor. Each row must give an entry at its `timeField`. */
function selectPage(
  { patientId, before, limit }: TimelineRequest,
  timeField: string,
  filter: object = {},
): PageArguments {
  const cursor = before === undefined ? null : splitTimelineCursor(before);
  const cursorFilter = cursor
    ? {
        OR: [
          { [timeField]: { lt: cursor.occurredAt } },
          { [timeField]: cursor.occurredAt, id: { lte: cursor.recordId } },
        ],
      }
    : {};
  return {
    where: { patientId, AND: [filter, cursorFilter] },
    orderBy: [{ [timeField]: 'desc' }, { id: 'desc' }],
    // One extra row may be the cursor's own, and one shows that another page exists.
    take: limit + 2,
  };
}

async function loadDoses(database: Database, request: TimelineRequest): Promise<RecordsByType> {
  const missedBefore = new Date(request.now.getTime() - DOSE_MISSED_AFTER_MS);
  const takenRows = await database.task.findMany(
    selectPage(request, 'doneAt', { kind: 'dose', status: 'done' }),
  );
  const omittedRows = await database.task.findMany(
    selectPage(request, 'dueAt', {
      kind: 'dose',
      OR: [
        { status: { in: ['skipped', 'withheld'] } },
        { status: { in: ['pending', 'postponed', 'missed'] }, dueAt: { lt: missedBefore } },
      ],
    }),
  );
  return { task: [...takenRows, ...omittedRows].map(toTask) };
}

async function loadCategory(
  database: Database,
  request: TimelineRequest,
  category: TimelineCategory,
): Promise<RecordsByType> {
  switch (category) {
    case 'dose':
      return loadDoses(database, request);
    case 'appointment': {
      const filter = {
        kind: { in: ['appointment', 'checkup'] },
        status: { not: 'cancelled' },
        dueAt: { lte: request.now },
      };
      const rows = await database.task.findMany(selectPage(request, 'dueAt', filter));
      return { task: rows.map(toTask) };
    }
    case 'treatment': {
      const rows = await database.medicationChange.findMany(selectPage(request, 'createdAt'));
      return { medicationChange: rows.map(toMedicationChange) };
    }
    case 'measurement': {
      const rows = await database.measurement.findMany(selectPage(request, 'takenAt'));
      return { measurement: rows.map(toMeasurement) };
    }
    case 'symptom': {
      const rows = await database.symptomReport.findMany(selectPage(request, 'createdAt'));
      return { symptomReport: rows.map(toSymptomReport) };
    }
    case 'questionnaire': {
      const rows = await database.questionnaireResponse.findMany(
        selectPage(request, 'completedAt'),
      );
      return { questionnaireResponse: rows.map(toQuestionnaireResponse) };
    }
    case 'message': {
      const rows = await database.message.findMany(selectPage(request, 'sentAt'));
      return { message: rows.map(toMessage) };
    }
  }
}

export async function getTimelinePage(
  database: Database,
  request: TimelineRequest,
  catalog: DrugCatalog,
): Promise<TimelinePage> {
  const { category, before, limit, now } = request;
  const categories = category ? [category] : TIMELINE_CATEGORIES;
  const [{ timeZone }, medications, ...recordSets] = await Promise.all([
    getPatient(database, request.patientId),
    listMedications(database, request.patientId),
    ...categories.map(name => loadCategory(database, request, name)),
  ]);
  const records = recordSets.reduce(
    (merged, recordSet) => ({
      ...merged,
      ...recordSet,
      task: [...(merged.task ?? []), ...(recordSet.task ?? [])],
    }),
    { medication: medications },
  );
  const medicationNames = getMedicationNamesById(catalog, medications);
  const entries = buildTimeline(records, { now, timeZone, categories, medicationNames }).filter(
    entry => before === undefined || getTimelineCursor(entry) < before,
  );
  const items = entries.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextBefore: lastItem && entries.length > limit ? getTimelineCursor(lastItem) : null,
  };
}
