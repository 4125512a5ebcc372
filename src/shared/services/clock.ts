export interface Clock {
  now(): Date;
  /**
   * Calls `listener` at the start of each minute and whenever the time may have jumped, such as
   * on return to the foreground. Returns the function that unsubscribes.
   */
  subscribe(listener: () => void): () => void;
}
