import type { PushGateway, PushMessage } from '../../src/shared/services/pushGateway';

type PushHandler = (message: PushMessage) => Promise<void>;

export class FakePushGateway implements PushGateway {
  registeredToken: string | null = null;
  private readonly handlers = new Set<PushHandler>();

  register(token: string): Promise<void> {
    this.registeredToken = token;
    return Promise.resolve();
  }

  onMessage(handler: PushHandler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  async emitMessage(message: PushMessage = { type: 'sync' }): Promise<void> {
    await Promise.all([...this.handlers].map(handler => handler(message)));
  }
}
