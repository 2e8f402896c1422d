import type { ApiClient } from './client';
import type { TeamMember, UserInvitation, UserUpdate } from './types';

export async function fetchUsers(client: ApiClient): Promise<TeamMember[]> {
  return (await client.get<TeamMember[]>('/users')).data;
}

export async function inviteUser(
  client: ApiClient,
  body: UserInvitation,
): Promise<TeamMember> {
  return (await client.post<TeamMember>('/users', body)).data;
}

export async function updateUser(
  client: ApiClient,
  userId: string,
  body: UserUpdate,
): Promise<TeamMember> {
  return (await client.put<TeamMember>(`/users/${userId}`, body)).data;
}

export async function resendInvitation(
  client: ApiClient,
  userId: string,
): Promise<TeamMember> {
  return (await client.post<TeamMember>(`/users/${userId}/invitation`)).data;
}
