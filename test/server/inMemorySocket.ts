import { EventEmitter } from 'node:events';
import {
  ApiError,
  NO_RESPONSE_STATUS,
  type RealtimeClient,
  type Unsubscribe,
} from '@senda/api-client';
import type { Message, ReadMessagesEvent, SendMessageEvent, ServerEvents } from '@senda/domain';

export interface SocketHandlers {
  sendMessage: (event: SendMessageEvent) => Message;
  markMessagesRead: (event: ReadMessagesEvent) => null;
}

export class InMemorySocket implements RealtimeClient {
  isClosed = false;
  private hasConnection = false;
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  constructor(private readonly handlers: SocketHandlers) {}

  isConnected(): boolean {
    return this.hasConnection;
  }

  setConnected(isConnected: boolean): void {
    if (!this.isClosed && isConnected !== this.hasConnection) {
      this.hasConnection = isConnected;
      this.emitter.emit('connection', isConnected);
    }
  }

  receiveEvent(event: keyof ServerEvents, payload: unknown): void {
    if (this.hasConnection) {
      this.emitter.emit(event, payload);
    }
  }

  subscribe<Event extends keyof ServerEvents>(
    event: Event,
    listener: ServerEvents[Event],
  ): Unsubscribe {
    this.emitter.on(event, listener);
    return () => void this.emitter.off(event, listener);
  }

  subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe {
    this.emitter.on('connection', listener);
    return () => void this.emitter.off('connection', listener);
  }

  sendMessage(event: SendMessageEvent): Promise<Message> {
    return this.emitEvent(() => this.handlers.sendMessage(event));
  }

  markMessagesRead(event: ReadMessagesEvent): Promise<null> {
    return this.emitEvent(() => this.handlers.markMessagesRead(event));
  }

  close(): void {
    this.setConnected(false);
    this.isClosed = true;
  }

  private emitEvent<Result>(handle: () => Result): Promise<Result> {
    return this.hasConnection
      ? Promise.resolve().then(handle)
      : Promise.reject(new ApiError(NO_RESPONSE_STATUS, 'network_error', 'No connection'));
  }
}
