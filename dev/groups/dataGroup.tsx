import { createRealtimeClient } from '@senda/api-client';
import axios from 'axios';
import type { ReactElement } from 'react';
import { WebSocket as WebSocketTransport } from 'socket.io-client';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { DataServices } from '../../src/shared/services/dataServices';
import { addDiskFaults, DISK_STATUSES, type DiskStatus } from '../fakes/diskFaults';
import { createFakeConnectivity } from '../fakes/fakeConnectivity';
import { FakeSecureStorage } from '../fakes/fakeSecureStorage';
import { openIndexedDbFile } from '../fakes/indexedDbFile';
import { SqlJsDriver } from '../fakes/sqlJsDriver';
import { ControlSection, ControlSelect, ControlSwitch } from '../preview/controls';
import type { PreviewEnvironment, PreviewGroup } from '../preview/previewGroup';
import { createSetting, createStoredSetting, useSetting } from '../preview/setting';

export interface DataCommands {
  setDiskFull: (isDiskFull: boolean) => void;
  setDiskStatus: (status: DiskStatus) => void;
  setKeychainLocked: (isLocked: boolean) => void;
}

/** Socket.IO reads the WebSocket constructor when it loads, before flight mode has replaced it. */
class PreviewTransport extends WebSocketTransport {
  createSocket(url: string): WebSocket {
    return new window.WebSocket(url);
  }
}

export async function createDataGroup(
  environment: PreviewEnvironment,
): Promise<PreviewGroup<DataServices>> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const sqlDriver = new SqlJsDriver(sqlJs, await openIndexedDbFile());
  const diskFull = createSetting(false);
  diskFull.subscribe(() => {
    sqlDriver.isDiskFull = diskFull.get();
  });
  const diskStatus = createSetting<DiskStatus>('working');
  const secureStorage = new FakeSecureStorage(createStoredSetting('keychain', {}));
  const keychainLocked = createStoredSetting('keychainLocked', false);
  secureStorage.isLocked = keychainLocked.get();
  keychainLocked.subscribe(() => {
    secureStorage.isLocked = keychainLocked.get();
  });

  function StorageControls(): ReactElement {
    const status = useSetting(diskStatus);
    return (
      <ControlSection title="Storage">
        <ControlSelect
          label="Disk"
          options={DISK_STATUSES}
          value={status}
          onChange={diskStatus.set}
        />
        <ControlSwitch label="Disk full" setting={diskFull} />
        <ControlSwitch label="Keychain locked" setting={keychainLocked} />
      </ControlSection>
    );
  }

  return {
    services: {
      secureStorage,
      sqlDriver: addDiskFaults(sqlDriver, diskStatus),
      connectivity: createFakeConnectivity(environment.flightMode),
      network: {
        httpAdapter: axios.getAdapter('xhr'),
        connectRealtime: options =>
          createRealtimeClient({ ...options, transports: [PreviewTransport] }),
      },
    },
    commands: {
      setDiskFull: diskFull.set,
      setDiskStatus: diskStatus.set,
      setKeychainLocked: keychainLocked.set,
    } satisfies DataCommands,
    Controls: StorageControls,
  };
}
