import { formatDecimal, type Language } from '../common';
import { MAX_ATTACHMENT_BYTES, type AttachmentKind, type AttachmentParentType } from './schemas';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const ATTACHMENT_KINDS_BY_PARENT: Record<AttachmentParentType, readonly AttachmentKind[]> = {
  symptomReport: ['image', 'video'],
  message: ['image', 'video', 'pdf'],
};

export const MIME_TYPES_BY_KIND: Record<AttachmentKind, readonly string[]> = {
  image: ['image/jpeg', 'image/png', 'image/webp'],
  video: ['video/mp4', 'video/quicktime', 'video/x-m4v'],
  pdf: ['application/pdf'],
};

export type FileIssue = 'file_empty' | 'file_too_large' | 'file_type_unsupported';

/** Returns the one of `allowedKinds` that `mimeType` belongs to, or null. */
export function findAttachmentKind(
  mimeType: string,
  allowedKinds: readonly AttachmentKind[],
): AttachmentKind | null {
  return allowedKinds.find(kind => MIME_TYPES_BY_KIND[kind].includes(mimeType)) ?? null;
}

export function findFileSizeIssue(sizeBytes: number): FileIssue | null {
  if (sizeBytes === 0) {
    return 'file_empty';
  }
  return sizeBytes > MAX_ATTACHMENT_BYTES ? 'file_too_large' : null;
}

export function formatFileSize(sizeBytes: number, language: Language): string {
  return sizeBytes < 1000 * KILOBYTE
    ? `${Math.max(1, Math.round(sizeBytes / KILOBYTE))} kB`
    : `${formatDecimal(sizeBytes / MEGABYTE, language, 1)} MB`;
}
