import {
  findAttachmentKind,
  findFileSizeIssue,
  MIME_TYPES_BY_KIND,
  type AttachmentKind,
  type FileIssue,
} from '@senda/domain';

/** Spares the user an upload that the server would refuse. The server checks the content again. */
export function findFileIssue(
  file: File,
  allowedKinds: readonly AttachmentKind[],
): FileIssue | null {
  return findAttachmentKind(file.type, allowedKinds)
    ? findFileSizeIssue(file.size)
    : 'file_type_unsupported';
}

export function getAcceptedTypes(allowedKinds: readonly AttachmentKind[]): string {
  return allowedKinds.flatMap(kind => MIME_TYPES_BY_KIND[kind]).join();
}

export function createUploadBody(file: File): FormData {
  const body = new FormData();
  body.append('file', file);
  return body;
}
