import type { SqlDriver } from '../../src/shared/services/sqlDriver';
import { waitForChange, type Setting } from '../preview/setting';

export const DISK_STATUSES = ['working', 'stalled', 'failing'] as const;

export type DiskStatus = (typeof DISK_STATUSES)[number];

/** Delays every statement while `status` is `stalled`, and rejects it while it is `failing`. */
export function addDiskFaults(driver: SqlDriver, status: Setting<DiskStatus>): SqlDriver {
  async function runWithFaults<Result>(runStatement: () => Promise<Result>): Promise<Result> {
    while (status.get() === 'stalled') {
      await waitForChange(status);
    }
    if (status.get() === 'failing') {
      throw new Error('disk I/O error');
    }
    return runStatement();
  }

  return {
    generateKey: () => driver.generateKey(),
    deleteDatabase: () => driver.deleteDatabase(),
    openDatabase: async key => {
      const executor = await driver.openDatabase(key);
      return {
        run: (sql, params) => runWithFaults(() => executor.run(sql, params)),
        query: (sql, params) => runWithFaults(() => executor.query(sql, params)),
      };
    },
  };
}
