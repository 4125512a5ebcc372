import { createRealtimeClient } from '@senda/api-client';
import axios from 'axios';
import type { ReactElement } from 'react';
import { WebSocket as WebSocketTransport } from 'socket.io-client';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { DataServices } from '../../src/shared/services/dataServices';
import { createFakeConnectivity } from '../fakes/fakeConnectivity';
import { FakeSecureStorage } from '../fakes/fakeSecureStorage';
import { openIndexedDbFile } from '../fakes/indexedDbFile';
import { SqlJsDriver } from '../fakes/sqlJsDriver';
import { ControlSection, ControlSwitch } from '../preview/controls';
import type { PreviewEnvironment, PreviewGroup } from '../preview/previewGroup';
import { createSetting, createStoredSetting } from '../preview/setting';

export interface DataCommands {
  setDiskFull: (isDiskFull: boolean) => void;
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
  const secureStorage = new FakeSecureStorage(createStoredSetting('keychain', {}));
  const keychainLocked = createStoredSetting('keychainLocked', false);
  secureStorage.isLocked = keychainLocked.get();
  keychainLocked.subscribe(() => {
    secureStorage.isLocked = keychainLocked.get();
  });

  function StorageControls(): ReactElement {
    return (
      <ControlSection title="Storage">
        <ControlSwitch label="Disk full" setting={diskFull} />
        <ControlSwitch label="Keychain locked" setting={keychainLocked} />
      </ControlSection>
    );
  }

  return {
    services: {
      secureStorage,
      sqlDriver,
      connectivity: createFakeConnectivity(environment.flightMode),
      network: {
        httpAdapter: axios.getAdapter('xhr'),
        connectRealtime: options =>
          createRealtimeClient({ ...options, transports: [PreviewTransport] }),
      },
    },
    commands: {
      setDiskFull: diskFull.set,
      setKeychainLocked: keychainLocked.set,
    } satisfies DataCommands,
    Controls: StorageControls,
  };
}
