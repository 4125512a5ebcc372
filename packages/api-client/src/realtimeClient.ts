import type {
  Message,
  ReadMessagesEvent,
  SendMessageEvent,
  ServerEvents,
  SocketAcknowledgement,
} from '@senda/domain';
import { io, type ManagerOptions } from 'socket.io-client';
import type { AccessTokenHolder } from './accessTokenHolder';
import { REQUEST_TIMEOUT_MS } from './apiClient';
import { ApiError, NO_RESPONSE_STATUS } from './apiError';
import { getRetryDelayMs } from './backoff';

/** An attempt that stalled during an outage delays the next by this long; the default is 20 s. */
const CONNECT_TIMEOUT_MS = 8000;

export type Unsubscribe = () => void;

export interface RealtimeClient {
  isConnected: () => boolean;
  subscribe: <Event extends keyof ServerEvents>(
    event: Event,
    listener: ServerEvents[Event],
  ) => Unsubscribe;
  /** Events sent while disconnected are lost, so fetch whenever `listener` receives true. */
  subscribeToConnection: (listener: (isConnected: boolean) => void) => Unsubscribe;
  sendMessage: (event: SendMessageEvent) => Promise<Message>;
  markMessagesRead: (event: ReadMessagesEvent) => Promise<null>;
  close: () => void;
}

export interface RealtimeClientOptions {
  /** Empty for the page's own origin. */
  url: string;
  api: Pick<AccessTokenHolder, 'getAccessToken' | 'refreshAccessToken'>;
  transports?: ManagerOptions['transports'];
}

/** Connects at once and stays connected until `close`. */
export function createRealtimeClient({
  url,
  api,
  // Long polling would need sticky sessions in front of several server instances.
  transports = ['websocket'],
}: RealtimeClientOptions): RealtimeClient {
  const socket = io(url || undefined, {
    transports,
    forceNew: true,
    timeout: CONNECT_TIMEOUT_MS,
    // A function, so that each reconnection reads the current token.
    auth: sendCredentials => sendCredentials({ token: api.getAccessToken() }),
  });
  let refusalCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function reconnectWithNewToken(): Promise<void> {
    try {
      await api.refreshAccessToken();
    } catch {
      scheduleReconnectAfterRefusal();
      return;
    }
    if (!isClosed) {
      socket.connect();
    }
  }

  /** Socket.IO retries a lost connection by itself, but not one that the server refused or ended. */
  function scheduleReconnectAfterRefusal(): void {
    if (isClosed || socket.active || api.getAccessToken() === null) {
      return;
    }
    const delayMs = refusalCount === 0 ? 0 : getRetryDelayMs(refusalCount);
    refusalCount += 1;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => void reconnectWithNewToken(), delayMs);
  }

  async function emitEvent<Data>(event: string, payload: object): Promise<Data> {
    // Socket.IO would buffer the event in memory; the caller's queue is the one that survives.
    if (!socket.connected) {
      throw new ApiError(NO_RESPONSE_STATUS, 'network_error', `No connection to emit ${event}`);
    }
    const result = (await socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck(event, payload)
      .catch(() => {
        throw new ApiError(NO_RESPONSE_STATUS, 'timeout', `No acknowledgement of ${event}`);
      })) as SocketAcknowledgement<Data>;
    if ('error' in result) {
      const { status, code, message, field } = result.error;
      throw new ApiError(status, code, message, field);
    }
    return result.data;
  }

  function addListener(event: string, listener: Parameters<typeof socket.on>[1]): Unsubscribe {
    socket.on(event, listener);
    return () => void socket.off(event, listener);
  }

  socket.on('connect', () => {
    refusalCount = 0;
  });
  socket.on('connect_error', scheduleReconnectAfterRefusal);
  socket.on('disconnect', scheduleReconnectAfterRefusal);

  return {
    isConnected: () => socket.connected,
    subscribe: addListener,
    subscribeToConnection: listener => {
      const removeConnectListener = addListener('connect', () => listener(true));
      const removeDisconnectListener = addListener('disconnect', () => listener(false));
      return () => {
        removeConnectListener();
        removeDisconnectListener();
      };
    },
    sendMessage: event => emitEvent('message:send', event),
    markMessagesRead: event => emitEvent('message:read', event),
    close: () => {
      isClosed = true;
      clearTimeout(reconnectTimer);
      socket.disconnect();
    },
  };
}
