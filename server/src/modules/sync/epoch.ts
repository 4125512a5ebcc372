import type { Database } from '../../database/client';

/** Invalidates every cursor, so that each phone downloads its records again. Returns the centre count. */
export function resetSyncEpochs(database: Database): Promise<number> {
  return database.$executeRaw`UPDATE centres SET sync_epoch = gen_random_uuid()`;
}
