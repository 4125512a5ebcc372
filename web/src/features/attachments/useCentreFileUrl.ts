import { useFileUrl } from './useFileUrl';

/** Returns the URL of a leaflet or of a drug photograph's thumbnail; null until it has loaded. */
export function useCentreFileUrl(fileId: string | null): string | null {
  return useFileUrl('centre', fileId, 'thumbnail').data ?? null;
}
