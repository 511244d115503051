import { HttpStatusCode } from 'axios';

import { getApiError } from '@/services/apiErrors';

/** Whether the request's status changed before the action reached the server. */
export function isConflict(error: unknown): boolean {
  return getApiError(error)?.status === HttpStatusCode.Conflict;
}
