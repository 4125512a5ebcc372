import {
  DAY_MS,
  DEFAULT_THRESHOLDS,
  getWeightContextRange,
  isFollowUpPending,
  MEASUREMENT_PROTOCOL_KEY,
  MEASUREMENT_TYPES,
  type ContentOf,
  type Measurement,
  type MeasurementThresholds,
} from '@senda/domain';
import type { RecordStore } from '../sync/recordStore';

/** Covers a sparkline and a week of weights, with room for retracted readings. */
const RECENT_MEASUREMENT_COUNT = 30;

export function queryMeasurementProtocol(
  store: RecordStore,
  version?: number,
): Promise<ContentOf<'measurementProtocol'> | null> {
  return store.getContent('measurementProtocol', MEASUREMENT_PROTOCOL_KEY, version);
}

export async function queryThresholds(
  store: RecordStore,
  version?: number,
): Promise<MeasurementThresholds> {
  return (await queryMeasurementProtocol(store, version))?.body.thresholds ?? DEFAULT_THRESHOLDS;
}

/** Lists the latest readings of every type. */
export async function queryRecentMeasurements(store: RecordStore): Promise<Measurement[]> {
  const lists = await Promise.all(
    MEASUREMENT_TYPES.map(groupKey =>
      store.listRecords('measurement', {
        groupKey,
        order: 'desc',
        limit: RECENT_MEASUREMENT_COUNT,
      }),
    ),
  );
  return lists.flat();
}

/** Lists the weights that `measurement` is compared with or affects; none unless it is a weight. */
export async function queryNearbyWeights(
  store: RecordStore,
  measurement: Measurement,
): Promise<Measurement[]> {
  const range = getWeightContextRange([measurement]);
  return range ? store.listRecords('measurement', { groupKey: 'weight', ...range }) : [];
}

/** Lists the last day's readings whose follow-up question is unanswered, newest first. */
export async function queryPendingFollowUps(store: RecordStore, now: Date): Promise<Measurement[]> {
  const from = new Date(now.getTime() - DAY_MS).toISOString();
  return (await store.listRecords('measurement', { from, order: 'desc' })).filter(
    isFollowUpPending,
  );
}
