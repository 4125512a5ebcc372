export interface Connectivity {
  /**
   * Calls `listener` when the network changes and when the app returns to the foreground.
   * `isOnline` is a hint: only a request proves that the server is reachable.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
