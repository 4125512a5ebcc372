export type StorageErrorCode = 'storage_full' | 'storage_failed';

export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(cause: unknown) {
    const message = cause instanceof Error ? cause.message : String(cause);
    super(`Local storage failed: ${message}`);
    this.name = 'StorageError';
    // The drivers expose SQLITE_FULL only as its message.
    this.code = message.includes('database or disk is full') ? 'storage_full' : 'storage_failed';
  }
}
