import type { ApiClient } from './apiClient';
import { isApiError } from './apiError';
import type { Schemas } from './apiTypes';

/** Resolves to null while the file is still on the sender's phone. */
export async function fetchAttachment(
  api: ApiClient,
  id: string,
): Promise<Schemas['Attachment'] | null> {
  try {
    return await api.get('/attachments/{id}', { params: { id } });
  } catch (error) {
    if (isApiError(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}
