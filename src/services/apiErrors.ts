import { isAxiosError } from 'axios';

import type { ApiErrorBody } from './generated/types.gen';

export type ApiError = ApiErrorBody & { status: number };

/** Returns the server's own refusal; null for a network failure or a proxy's or portal's page. */
export function getApiError(error: unknown): ApiError | null {
  if (!isAxiosError<Partial<ApiErrorBody> | undefined>(error) || !error.response) return null;
  const { status, data } = error.response;
  if (typeof data?.code !== 'string' || typeof data.detail !== 'string') return null;
  return { status, code: data.code, detail: data.detail, fields: data.fields };
}

/** The codes of a request that got no answer from the API. */
export const CONNECTION_ERROR_CODES = ['network', 'timeout', 'server_error'];

/** Returns the server's error code, or `timeout`, `network`, `server_error` or `unknown`. */
export function getErrorCode(error: unknown): string {
  const apiError = getApiError(error);
  if (apiError) return apiError.code;
  if (!isAxiosError(error)) return 'unknown';
  if (error.code === 'ETIMEDOUT' || error.code === 'ECONNABORTED') return 'timeout';
  return (error.response?.status ?? 0) >= 500 ? 'server_error' : 'network';
}

export function isConnectionFailure(error: unknown): boolean {
  return CONNECTION_ERROR_CODES.includes(getErrorCode(error));
}
