/** Failures of the socket and of file transfers, in the form that `apiErrors` reads for HTTP. */
import { AxiosError, AxiosHeaders } from 'axios';

import type { ApiErrorBody } from './generated/types.gen';

export function createNetworkError(): AxiosError {
  return new AxiosError('The server is unreachable', AxiosError.ERR_NETWORK);
}

export function createTimeoutError(): AxiosError {
  return new AxiosError('The server did not answer in time', AxiosError.ETIMEDOUT);
}

export function createResponseError(status: number, data?: ApiErrorBody): AxiosError {
  const error = new AxiosError(data?.detail ?? `Status ${status}`, AxiosError.ERR_BAD_RESPONSE);
  const headers = new AxiosHeaders();
  error.response = { status, statusText: '', data, headers, config: { headers } };
  return error;
}
