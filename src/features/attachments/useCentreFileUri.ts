import { useFileUri } from './useFileUri';

/** Returns the URI of a drug photograph, or null until it is on the phone. */
export function useCentreFileUri(fileId: string | null): string | null {
  const file = fileId === null ? null : ({ owner: 'centre', id: fileId, kind: 'image' } as const);
  return useFileUri(file, 'thumbnail').data ?? null;
}
