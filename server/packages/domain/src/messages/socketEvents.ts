export type MessageServerEvents = Record<never, never>;
export type MessageClientEvents = Record<never, never>;
