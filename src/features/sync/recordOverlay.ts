import type {
  Operation,
  OperationOf,
  OperationType,
  RecordsByType,
  RecordType,
} from '@senda/domain';
import type { Projection, ProjectionContext } from './projection';
import { projections } from './projections';
import {
  indexRecords,
  type IndexedRecord,
  type RecordFilter,
  type RecordStore,
} from './recordStore';
import { StorageError } from './storageError';

/** The records that unsettled operations create or change. It exists only in memory. */
export type RecordOverlay = ReadonlyMap<string, IndexedRecord>;

function getOverlayKey(type: RecordType, id: string): string {
  return `${type}/${id}`;
}

function matchesFilter(record: IndexedRecord, { groupKey, from, to }: RecordFilter): boolean {
  return (
    (groupKey === undefined || record.groupKey === groupKey) &&
    (from === undefined || record.sortKey >= from) &&
    (to === undefined || record.sortKey < to)
  );
}

/** Compares by code unit, not by locale, to match SQLite's order. */
function compareRecords(first: IndexedRecord, second: IndexedRecord): number {
  if (first.sortKey === second.sortKey) {
    return first.id < second.id ? -1 : 1;
  }
  return first.sortKey < second.sortKey ? -1 : 1;
}

export function applyOverlay(syncedStore: RecordStore, overlay: RecordOverlay): RecordStore {
  return {
    ...syncedStore,

    async getRecord<Type extends RecordType>(type: Type, id: string) {
      const record = overlay.get(getOverlayKey(type, id)) as IndexedRecord<Type> | undefined;
      return record?.data ?? syncedStore.getRecord(type, id);
    },

    async listRecords<Type extends RecordType>(type: Type, filter: RecordFilter = {}) {
      const projectedRecords = [...overlay.values()].filter(record => record.type === type);
      if (projectedRecords.length === 0) {
        return syncedStore.listRecords(type, filter);
      }
      // Each projected record may move a synced one out of the filter.
      const limit = filter.limit === undefined ? undefined : filter.limit + projectedRecords.length;
      const syncedRecords = await syncedStore.listRecords(type, { ...filter, limit });
      const records = [
        ...indexRecords({ [type]: syncedRecords }).filter(
          record => !overlay.has(getOverlayKey(type, record.id)),
        ),
        ...projectedRecords.filter(record => matchesFilter(record, filter)),
      ].sort(compareRecords) as IndexedRecord<Type>[];
      if (filter.order === 'desc') {
        records.reverse();
      }
      return records.slice(0, filter.limit).map(record => record.data);
    },
  };
}

/** A faulty projection must not stop its operation, or the others, from being stored and sent. */
async function projectOperation<Type extends OperationType>(
  operation: OperationOf<Type>,
  context: ProjectionContext,
): Promise<RecordsByType> {
  const projection: Projection<Type> | undefined = projections[operation.type];
  try {
    return (await projection?.(operation, context)) ?? {};
  } catch (error) {
    if (error instanceof StorageError) {
      throw error;
    }
    // The error's message may quote clinical values, so only the operation type is logged.
    console.error(`The projection of operation type ${operation.type} failed`);
    return {};
  }
}

/** Returns a copy of `overlay` with the effects of `operations`, applied in order. */
export async function extendOverlay(
  overlay: RecordOverlay,
  operations: Operation[],
  syncedStore: RecordStore,
  userId: string,
): Promise<RecordOverlay> {
  const nextOverlay = new Map(overlay);
  const store = applyOverlay(syncedStore, nextOverlay);
  let [patient] = await store.listRecords('patient');
  if (!patient) {
    return nextOverlay;
  }
  for (const operation of operations) {
    const records: RecordsByType = await projectOperation(operation, { store, patient, userId });
    for (const record of indexRecords(records)) {
      nextOverlay.set(getOverlayKey(record.type, record.id), record);
    }
    patient = records.patient?.[0] ?? patient;
  }
  return nextOverlay;
}
