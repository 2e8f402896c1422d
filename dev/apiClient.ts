import axios, { type AxiosInstance } from 'axios';

import type { AccessToken } from '../src/services/api/types';
import { LOGINS, type LoginName } from './fixtures/seed';

/** Returns a client that bypasses HTTP_PROXY, because `apiUrl` is on loopback. */
export function createAnonymousClient(apiUrl: string): AxiosInstance {
  return axios.create({ baseURL: apiUrl, proxy: false });
}

export async function requestToken(
  apiUrl: string,
  loginName: LoginName,
): Promise<string> {
  const { email, password } = LOGINS[loginName];
  const response = await createAnonymousClient(apiUrl).post<AccessToken>(
    '/auth/sign-in',
    { email, password },
  );
  return response.data.access_token;
}

export async function createApiClient(
  apiUrl: string,
  loginName: LoginName,
): Promise<AxiosInstance> {
  const client = createAnonymousClient(apiUrl);
  const token = await requestToken(apiUrl, loginName);
  client.defaults.headers.common.Authorization = `Bearer ${token}`;
  return client;
}
