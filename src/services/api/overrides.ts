import type { ApiClient } from './client';
import type { PassengerOverrideUpdate } from './types';

export async function saveOverride(
  client: ApiClient,
  body: PassengerOverrideUpdate,
): Promise<void> {
  await client.put('/passenger-overrides', body);
}

export async function deleteOverride(
  client: ApiClient,
  overrideId: string,
): Promise<void> {
  await client.delete(`/passenger-overrides/${overrideId}`);
}
