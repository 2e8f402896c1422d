import type { ApiClient } from './client';
import type {
  AccessToken,
  ChangePasswordRequest,
  Me,
  ResetRequest,
  SetPasswordRequest,
  SignInRequest,
} from './types';

export async function signIn(
  client: ApiClient,
  body: SignInRequest,
): Promise<AccessToken> {
  return (await client.post<AccessToken>('/auth/sign-in', body)).data;
}

export async function refreshToken(client: ApiClient): Promise<AccessToken> {
  return (await client.post<AccessToken>('/auth/refresh')).data;
}

/** Takes the token as a parameter because the app has already forgotten it. */
export async function revokeToken(
  client: ApiClient,
  token: string,
): Promise<void> {
  await client.post('/auth/sign-out', undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
}

export async function requestReset(
  client: ApiClient,
  body: ResetRequest,
): Promise<void> {
  await client.post('/auth/reset', body);
}

export async function setPassword(
  client: ApiClient,
  body: SetPasswordRequest,
): Promise<AccessToken> {
  return (await client.post<AccessToken>('/auth/set-password', body)).data;
}

export async function changePassword(
  client: ApiClient,
  body: ChangePasswordRequest,
): Promise<void> {
  await client.post('/auth/change-password', body);
}

export async function fetchMe(client: ApiClient): Promise<Me> {
  return (await client.get<Me>('/me')).data;
}
