import { loadPairedMonitors } from '../bluetooth/pairedMonitors';
import { queryPendingFollowUps } from '../measurements/queries';
import { listAlertingDrafts } from '../questionnaires/draft';
import type { Core } from '../runtime/core';
import { listSymptomDrafts } from '../symptoms/drafts';

/** Lists the start time of each entry that cannot reach the team until the patient finishes it. */
export async function listUnsentDraftTimes(core: Core, now: Date): Promise<string[]> {
  const symptomDrafts = await listSymptomDrafts(core);
  const questionnaireDrafts = await listAlertingDrafts(core, now);
  const monitors = await loadPairedMonitors(core.storedValues);
  return [
    ...symptomDrafts.map(draft => draft.startedAt),
    ...questionnaireDrafts.map(({ draft }) => draft.startedAt),
    ...monitors.flatMap(monitor => monitor.unassignedPayloads).map(payload => payload.receivedAt),
  ];
}

/** Adds the readings that are saved, but whose follow-up question is unanswered. */
export async function listUnfinishedEntryTimes(core: Core, now: Date): Promise<string[]> {
  const measurements = await queryPendingFollowUps(core.records.getStore(), now);
  return [
    ...(await listUnsentDraftTimes(core, now)),
    ...measurements.map(({ takenAt }) => takenAt),
  ];
}
