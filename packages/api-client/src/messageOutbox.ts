import type { Message, ThreadEntry } from '@senda/domain';
import { isApiError, isTransientError } from './apiError';
import { getRetryDelayMs } from './backoff';
import type { RealtimeClient, Unsubscribe } from './realtimeClient';

type OutboxSocket = Pick<RealtimeClient, 'isConnected' | 'subscribeToConnection' | 'sendMessage'>;

/** A 401 ends the socket, which then reconnects with a new token. */
function isFinalRefusal(error: unknown): boolean {
  return isApiError(error) && !isTransientError(error) && error.status !== 401;
}

/**
 * Sends a professional's messages in order, and holds them in memory while there is no connection.
 * A patient's messages are in the sync queue instead.
 */
export class MessageOutbox {
  private entries: ThreadEntry[] = [];
  private readonly listeners = new Set<() => void>();
  private socket: OutboxSocket | null = null;
  private unsubscribeFromSocket: Unsubscribe | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isSending = false;

  /** Includes sent entries, which a thread shows until it has fetched them. */
  readonly getEntries = (): ThreadEntry[] => this.entries;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  listUnsent(): ThreadEntry[] {
    return this.entries.filter(entry => entry.status !== 'sent');
  }

  setSocket(socket: OutboxSocket | null): void {
    this.unsubscribeFromSocket?.();
    this.socket = socket;
    this.unsubscribeFromSocket = socket?.subscribeToConnection(() => void this.sendNext());
    void this.sendNext();
  }

  setEntries(entries: ThreadEntry[]): void {
    this.entries = entries;
    this.listeners.forEach(listener => listener());
    void this.sendNext();
  }

  /** Also retries a failed message, which moves to the end. */
  addMessage(message: Message): void {
    const otherEntries = this.entries.filter(entry => entry.message.id !== message.id);
    this.setEntries([...otherEntries, { message, status: 'pending' }]);
  }

  discardMessage(messageId: string): void {
    this.setEntries(this.entries.filter(entry => entry.message.id !== messageId));
  }

  private async sendNext(): Promise<void> {
    clearTimeout(this.retryTimer);
    const message = this.entries.find(entry => entry.status === 'pending')?.message;
    if (this.isSending || !message || !this.socket?.isConnected()) {
      return;
    }
    const { id: messageId, patientId, body, attachmentIds, sentAt } = message;
    this.isSending = true;
    const result = await this.socket
      .sendMessage({ messageId, patientId, body, attachmentIds, sentAt })
      .then(
        (sentMessage): ThreadEntry => ({ message: sentMessage, status: 'sent' }),
        (error: unknown): ThreadEntry | null =>
          isFinalRefusal(error) ? { message, status: 'failed' } : null,
      );
    this.isSending = false;
    if (result) {
      this.failureCount = 0;
      this.setEntries(this.entries.map(entry => (entry.message.id === messageId ? result : entry)));
    } else {
      this.failureCount += 1;
      this.retryTimer = setTimeout(() => void this.sendNext(), getRetryDelayMs(this.failureCount));
    }
  }
}
