import type { FileIssue } from '@senda/domain';

type FileErrorCode = FileIssue | 'file_unreadable' | 'file_missing';

/** A fault of one local file, which a retry cannot cure. */
export class FileError extends Error {
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode) {
    super(`Local file is unusable: ${code}`);
    this.name = 'FileError';
    this.code = code;
  }
}
