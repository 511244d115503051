import {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  CanceledError,
  create,
  HttpStatusCode,
  isAxiosError,
} from 'axios';

import { getApiError } from './apiErrors';
import type { Credentials } from './Credentials';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Cancels the request unless this employee is the one who is signed in. */
    ownerId?: string;
    sentWith?: Credentials;
    isRetry?: boolean;
  }
}

export const REQUEST_TIMEOUT_MS = 15_000;

/** A captive portal answers 200 with its own page. */
function rejectNonApiResponse(response: AxiosResponse): AxiosResponse {
  const isJson = String(response.headers['content-type']).startsWith('application/json');
  const expectsJson = (response.config.responseType ?? 'json') === 'json';
  if (expectsJson && !isJson && response.status !== HttpStatusCode.NoContent) {
    throw new AxiosError('The response is not JSON', AxiosError.ERR_NETWORK, response.config);
  }
  return response;
}

export function createAnonymousHttpClient(): AxiosInstance {
  const http = create({ timeout: REQUEST_TIMEOUT_MS });
  http.interceptors.response.use(rejectNonApiResponse);
  return http;
}

/** Sends the signed-in employee's token, refreshes it once on a 401, and drops late responses. */
export function createHttpClient(getCredentials: () => Credentials | null): AxiosInstance {
  const http = createAnonymousHttpClient();

  function assertCurrent(credentials: Credentials | undefined): void {
    if (credentials !== (getCredentials() ?? undefined)) {
      throw new CanceledError('The session changed during the request');
    }
  }

  http.interceptors.request.use(async (config) => {
    const credentials = config.sentWith ?? getCredentials() ?? undefined;
    if (config.ownerId && config.ownerId !== credentials?.employeeId) {
      throw new CanceledError(`ownerId ${config.ownerId} is not signed in`);
    }
    if (credentials)
      config.headers.setAuthorization(`Bearer ${await credentials.getAccessToken()}`);
    config.sentWith = credentials;
    return config;
  });

  http.interceptors.response.use(
    (response) => {
      assertCurrent(response.config.sentWith);
      return response;
    },
    async (error: unknown) => {
      const config = isAxiosError(error) ? error.config : undefined;
      if (!config?.sentWith) throw error;
      assertCurrent(config.sentWith);
      if (getApiError(error)?.status !== HttpStatusCode.Unauthorized || config.isRetry) throw error;
      await config.sentWith.refresh();
      return http({ ...config, isRetry: true });
    },
  );

  return http;
}
