import { isApiError } from '@senda/api-client';

/** True when the viewer may not see the resource, which the server also reports as not found. */
export function isAccessError(error: unknown): boolean {
  return isApiError(error) && [403, 404, 410, 423].includes(error.status);
}
