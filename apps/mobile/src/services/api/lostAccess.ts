import { isApiError } from '@orienteering/core';

/** The thing is gone, or no longer the user's to see. Neither an old copy nor a retry helps. */
export function hasLostAccess(error: unknown): boolean {
  return isApiError(error, 'not_found', 'forbidden', 'removed');
}
