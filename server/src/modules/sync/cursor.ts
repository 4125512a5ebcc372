import { ApiError } from '../../http/ApiError';

export const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const CURSOR_PATTERN = new RegExp(
  `^(${UUID_PATTERN})\\.(\\d{1,9})\\.(\\d{1,9})\\.(${UUID_PATTERN})$`,
);

/** A position in one patient's changes, which are ordered by version and then by record id. */
export interface Cursor {
  epoch: string;
  contentVersion: number;
  version: number;
  /** The last record delivered at `version`; `MAX_UUID` when that version is complete. */
  recordId: string;
}

export function createInitialCursor(epoch: string): Cursor {
  return { epoch, contentVersion: 0, version: 0, recordId: MAX_UUID };
}

export function encodeCursor(cursor: Cursor): string {
  return `${cursor.epoch}.${cursor.contentVersion}.${cursor.version}.${cursor.recordId}`;
}

export function decodeCursor(text: string): Cursor {
  const [, epoch, contentVersion, version, recordId] = CURSOR_PATTERN.exec(text) ?? [];
  if (!epoch || !recordId) {
    throw new ApiError(
      400,
      'validation_failed',
      'since: expected a cursor that GET /sync returned',
      'since',
    );
  }
  return { epoch, contentVersion: Number(contentVersion), version: Number(version), recordId };
}
