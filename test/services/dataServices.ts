import initSqlJs, { type SqlJsStatic } from 'sql.js';
import { createFakeConnectivity } from '../../dev/fakes/fakeConnectivity';
import { FakeSecureStorage } from '../../dev/fakes/fakeSecureStorage';
import { SqlJsDriver } from '../../dev/fakes/sqlJsDriver';
import { createSetting, type Setting } from '../../dev/preview/setting';
import type { DataServices } from '../../src/shared/services/dataServices';
import { InMemoryServer } from '../server/inMemoryServer';
import type { TestCoreServices } from './coreServices';

export interface TestDataServices extends DataServices {
  secureStorage: FakeSecureStorage;
  sqlDriver: SqlJsDriver;
  flightMode: Setting<boolean>;
  server: InMemoryServer;
}

let sqlJs: SqlJsStatic | undefined;

export async function createTestDataServices(core: TestCoreServices): Promise<TestDataServices> {
  sqlJs ??= await initSqlJs();
  const flightMode = createSetting(false);
  const server = new InMemoryServer(core.clock, flightMode);
  return {
    secureStorage: new FakeSecureStorage(),
    sqlDriver: new SqlJsDriver(sqlJs),
    connectivity: createFakeConnectivity(flightMode),
    network: server,
    flightMode,
    server,
  };
}
