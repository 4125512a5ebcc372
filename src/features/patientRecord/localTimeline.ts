import {
  buildTimeline,
  DAY_MS,
  getMedicationNamesById,
  type RecordsByType,
  type TimelineCategory,
  type TimelineEntry,
} from '@senda/domain';
import { applyLocalStopRules, queryStopRuleSources } from '../schedule/doseStopRules';
import type { RecordReader, RecordStore } from '../sync/recordStore';

export interface TimelinePage {
  entries: TimelineEntry[];
  hasMore: boolean;
}

interface TimelineRequest {
  /** Null for every category. */
  category: TimelineCategory | null;
  entryCount: number;
  now: Date;
  timeZone: string;
}

interface NewestRecords {
  records: RecordsByType;
  /** Every record after this instant was read. Null when the whole history was. */
  completeAfter: string | null;
}

async function readNewestRecords(
  store: RecordReader,
  limit: number,
  now: Date,
): Promise<NewestRecords> {
  const filter = { order: 'desc', limit } as const;
  // A dose can be taken before it is due.
  const latestDueAt = new Date(now.getTime() + DAY_MS).toISOString();
  const records = {
    medication: await store.listRecords('medication'),
    medicationChange: await store.listRecords('medicationChange', filter),
    task: await store.listRecords('task', { ...filter, to: latestDueAt }),
    measurement: await store.listRecords('measurement', filter),
    symptomReport: await store.listRecords('symptomReport', filter),
    questionnaireResponse: await store.listRecords('questionnaireResponse', filter),
    message: await store.listRecords('message', filter),
  };
  const lastIndex = limit - 1;
  const truncationTimes = [
    records.medicationChange[lastIndex]?.createdAt,
    records.task[lastIndex]?.dueAt,
    records.measurement[lastIndex]?.takenAt,
    records.symptomReport[lastIndex]?.createdAt,
    records.questionnaireResponse[lastIndex]?.completedAt,
    records.message[lastIndex]?.sentAt,
  ].filter(time => time !== undefined);
  return { records, completeAfter: truncationTimes.sort().at(-1) ?? null };
}

/** Returns the newest `entryCount` entries, reading only as far back as they require. */
export async function queryTimeline(
  store: RecordStore,
  { category, entryCount, now, timeZone }: TimelineRequest,
): Promise<TimelinePage> {
  const sources = await queryStopRuleSources(store, timeZone);
  const medicationNames = getMedicationNamesById(sources.catalog, sources.medications);
  for (let limit = 2 * entryCount; ; limit *= 4) {
    const { records, completeAfter } = await readNewestRecords(store, limit, now);
    const tasks = records.task?.map(task => applyLocalStopRules(task, sources, now));
    const entries = buildTimeline(
      { ...records, task: tasks },
      {
        now,
        timeZone,
        medicationNames,
        categories: category ? [category] : undefined,
      },
    ).filter(entry => completeAfter === null || entry.occurredAt > completeAfter);
    const hasMore = entries.length > entryCount;
    if (hasMore || completeAfter === null) {
      return { entries: entries.slice(0, entryCount), hasMore };
    }
  }
}
