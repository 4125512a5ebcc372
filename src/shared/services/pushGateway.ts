/** A prompt to sync. It carries no clinical content, because it passes through a third party. */
export interface PushMessage {
  type: 'sync';
}

/** The integration point for a push vendor. */
export interface PushGateway {
  /** Starts the delivery of messages addressed to `token`, which identifies this installation. */
  register(token: string): Promise<void>;
  /** Returns the function that unsubscribes. */
  onMessage(handler: (message: PushMessage) => Promise<void>): () => void;
}
