import type { ApiClient } from './client';
import { hasErrorCode } from './errors';
import type { AgencySettings, AgencySettingsUpdate } from './types';

export interface SaveSettingsResult {
  status: 'saved' | 'conflict';
  /** The server's current version: on a conflict, the one that someone else saved. */
  settings: AgencySettings;
}

export async function fetchSettings(
  client: ApiClient,
): Promise<AgencySettings> {
  return (await client.get<AgencySettings>('/settings')).data;
}

export async function saveSettings(
  client: ApiClient,
  body: AgencySettingsUpdate,
): Promise<SaveSettingsResult> {
  try {
    const response = await client.put<AgencySettings>('/settings', body);
    return { status: 'saved', settings: response.data };
  } catch (error) {
    if (hasErrorCode(error, 'stale_settings')) {
      return { status: 'conflict', settings: await fetchSettings(client) };
    }
    throw error;
  }
}
