import type { RealtimeClient, RealtimeClientOptions } from '@senda/api-client';
import type { AxiosAdapter } from 'axios';
import type { Connectivity } from './connectivity';
import type { SecureStorage } from './secureStorage';
import type { SqlDriver } from './sqlDriver';

/** The transports to the Senda server. */
export interface Network {
  httpAdapter: AxiosAdapter;
  connectRealtime: (options: RealtimeClientOptions) => RealtimeClient;
}

export interface DataServices {
  secureStorage: SecureStorage;
  sqlDriver: SqlDriver;
  connectivity: Connectivity;
  network: Network;
}
