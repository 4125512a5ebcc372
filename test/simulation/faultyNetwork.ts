import {
  ApiError,
  createRealtimeClient,
  NO_RESPONSE_STATUS,
  type RealtimeClient,
  type RealtimeClientOptions,
} from '@senda/api-client';
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { Network } from '../../src/shared/services/dataServices';
import type { Statistics } from './ledger';
import type { Random } from './random';

const FAULTS = [
  [80, 'none'],
  [5, 'dropped request'],
  [6, 'lost response'],
  [3, 'concurrent duplicate'],
  [3, 'late duplicate'],
  [3, 'proxy refusal'],
] as const;

const PROXY_STATUSES = [400, 403, 413, 429, 500, 502, 503];

const sendHttpRequest = axios.getAdapter('http');

/** The real HTTP and socket transports, with faults injected around each exchange. */
export class FaultyNetwork implements Network {
  isOnline = true;
  hasFaults = false;
  private lateDuplicate: (() => Promise<unknown>) | null = null;

  constructor(
    private readonly random: Random,
    private readonly statistics: Statistics,
  ) {}

  readonly httpAdapter: AxiosAdapter = config =>
    this.runExchange(
      () => sendHttpRequest(config),
      status => {
        const response = { status, statusText: '', headers: {}, config, data: '<html>' };
        return new AxiosError(
          'Simulated fault',
          undefined,
          config,
          null,
          status === NO_RESPONSE_STATUS ? undefined : response,
        );
      },
    );

  readonly connectRealtime = (options: RealtimeClientOptions): RealtimeClient => {
    const client = createRealtimeClient(options);
    const createError = (): Error => new ApiError(NO_RESPONSE_STATUS, 'timeout', 'Simulated fault');
    return {
      ...client,
      sendMessage: event => this.runExchange(() => client.sendMessage(event), createError),
      markMessagesRead: event =>
        this.runExchange(() => client.markMessagesRead(event), createError),
    };
  };

  /** Delivers the copy of an earlier request, after later ones have overtaken it. */
  async deliverLateDuplicate(): Promise<void> {
    const send = this.lateDuplicate;
    this.lateDuplicate = null;
    await send?.().catch(() => undefined);
  }

  private async runExchange<Result>(
    send: () => Promise<Result>,
    createError: (status: number) => Error,
  ): Promise<Result> {
    if (!this.isOnline) {
      throw createError(NO_RESPONSE_STATUS);
    }
    const fault = this.hasFaults ? this.random.drawWeighted(FAULTS) : 'none';
    this.statistics.countEvent(fault === 'none' ? 'requests without a fault' : `fault: ${fault}`);
    switch (fault) {
      case 'none':
        return send();
      case 'dropped request':
        throw createError(NO_RESPONSE_STATUS);
      case 'lost response':
        await send().catch(() => undefined);
        throw createError(NO_RESPONSE_STATUS);
      case 'concurrent duplicate':
        return (await Promise.all([send(), send().catch(() => undefined)]))[0];
      case 'late duplicate':
        this.lateDuplicate = send;
        return send();
      case 'proxy refusal':
        throw createError(this.random.drawItem(PROXY_STATUSES) ?? 500);
    }
  }
}
