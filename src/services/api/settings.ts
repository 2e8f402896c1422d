import type { ApiClient } from './client';
import type { AgencySettings } from './types';

export async function fetchSettings(
  client: ApiClient,
): Promise<AgencySettings> {
  return (await client.get<AgencySettings>('/settings')).data;
}
