import { createRealtimeClient } from '@senda/api-client';
import axios from 'axios';
import type { CoreServices } from '../services/coreServices';
import type { DataServices } from '../services/dataServices';
import { keychainStorage } from './keychainStorage';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { sqlCipherDriver } from './sqlCipherDriver';

export function createNativeDataServices(core: CoreServices): DataServices {
  return {
    secureStorage: keychainStorage,
    sqlDriver: sqlCipherDriver,
    connectivity: createNetInfoConnectivity(core.serverUrl),
    network: { httpAdapter: axios.getAdapter('xhr'), connectRealtime: createRealtimeClient },
  };
}
