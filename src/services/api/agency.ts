import type { ApiClient } from './client';
import type { Agency, AgencyUpdate } from './types';

export async function updateAgency(
  client: ApiClient,
  body: AgencyUpdate,
): Promise<Agency> {
  return (await client.put<Agency>('/agency', body)).data;
}
