import { ACTIVE_STOP_RULE_GROUP, findActiveStopRules, type ActiveStopRule } from '@senda/domain';
import type { RecordStore } from '../sync/recordStore';

export async function queryActiveStopRules(store: RecordStore): Promise<ActiveStopRule[]> {
  return findActiveStopRules(
    await store.listRecords('symptomReport', { groupKey: ACTIVE_STOP_RULE_GROUP }),
  );
}
