import type { ApiClient } from './client';
import type { SubAgency, SubAgencyUpdate } from './types';

export async function fetchSubAgencies(
  client: ApiClient,
): Promise<SubAgency[]> {
  return (await client.get<SubAgency[]>('/sub-agencies')).data;
}

export async function createSubAgency(
  client: ApiClient,
  body: SubAgencyUpdate,
): Promise<SubAgency> {
  return (await client.post<SubAgency>('/sub-agencies', body)).data;
}

export async function updateSubAgency(
  client: ApiClient,
  subAgencyId: string,
  body: SubAgencyUpdate,
): Promise<SubAgency> {
  return (await client.put<SubAgency>(`/sub-agencies/${subAgencyId}`, body))
    .data;
}

export async function deleteSubAgency(
  client: ApiClient,
  subAgencyId: string,
): Promise<void> {
  await client.delete(`/sub-agencies/${subAgencyId}`);
}
