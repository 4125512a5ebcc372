import type { Centre, Content, RecordsByType } from '@senda/domain';
import type { SqlExecutor } from '../../shared/services/sqlDriver';
import { saveContent } from './contentTable';
import { queryJson } from './database';
import { saveRecords } from './recordTable';

const SYNCED_TABLES = ['records', 'content'];

export interface PulledPage {
  cursor: string;
  hasMore: boolean;
  isReset: boolean;
  records: RecordsByType;
  content: Content[];
  centre: Centre | null;
}

export interface PullState {
  cursor: string | null;
  centre: Centre | null;
  /** When the last complete pull ended; null until the first one has. */
  lastSyncedAt: string | null;
  /** True from the first page of a full resync until its last. */
  hasStaleRows: boolean;
}

const INITIAL_PULL_STATE: PullState = {
  cursor: null,
  centre: null,
  lastSyncedAt: null,
  hasStaleRows: false,
};

export async function loadPullState(executor: SqlExecutor): Promise<PullState> {
  const [state] = await queryJson<PullState>(executor, 'SELECT data FROM pull_state');
  return state ?? INITIAL_PULL_STATE;
}

function savePullState(transaction: SqlExecutor, state: PullState): Promise<void> {
  return transaction.run('REPLACE INTO pull_state (id, data) VALUES (1, ?)', [
    JSON.stringify(state),
  ]);
}

/**
 * Stores a page with its cursor. A full resync deletes the old rows only with its last page, so a
 * connection lost halfway does not leave the patient without a schedule.
 */
export async function savePulledPage(
  transaction: SqlExecutor,
  page: PulledPage,
  now: Date,
): Promise<void> {
  const state = await loadPullState(transaction);
  const hasStaleRows = state.hasStaleRows || page.isReset;
  if (page.isReset) {
    for (const table of SYNCED_TABLES) {
      await transaction.run(`UPDATE ${table} SET is_stale = 1`);
    }
  }
  await saveRecords(transaction, page.records);
  await saveContent(transaction, page.content);
  if (hasStaleRows && !page.hasMore) {
    for (const table of SYNCED_TABLES) {
      await transaction.run(`DELETE FROM ${table} WHERE is_stale = 1`);
    }
  }
  await savePullState(transaction, {
    cursor: page.cursor,
    centre: page.centre ?? state.centre,
    lastSyncedAt: page.hasMore ? state.lastSyncedAt : now.toISOString(),
    hasStaleRows: hasStaleRows && page.hasMore,
  });
}

export async function deletePulledData(transaction: SqlExecutor): Promise<void> {
  for (const table of [...SYNCED_TABLES, 'pull_state']) {
    await transaction.run(`DELETE FROM ${table}`);
  }
}
