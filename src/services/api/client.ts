import axios, { type AxiosInstance, isAxiosError, isCancel } from 'axios';

import { ApiError, convertAxiosError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  serverUrl: string;
  getToken: () => string | null;
  isOnline: () => boolean;
  /** Called when the server refuses the token that `getToken` still returns. */
  onTokenRefused: () => void;
}

/** Returns a client whose requests carry the token and reject with an `ApiError`. */
export function createApiClient({
  serverUrl,
  getToken,
  isOnline,
  onTokenRefused,
}: ApiClientOptions): ApiClient {
  const client = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  const getAuthorization = () => {
    const token = getToken();
    return token && `Bearer ${token}`;
  };

  client.interceptors.request.use(request => {
    if (!isOnline()) {
      throw new ApiError('offline', 'the device has no network connection');
    }
    request.headers.Authorization ??= getAuthorization();
    return request;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error) || isCancel(error)) {
      throw error;
    }
    const sentAuthorization = error.config?.headers.Authorization;
    if (
      error.response?.status === 401 &&
      sentAuthorization &&
      sentAuthorization === getAuthorization()
    ) {
      onTokenRefused();
    }
    throw convertAxiosError(error);
  });

  return client;
}
