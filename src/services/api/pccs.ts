import type { ApiClient } from './client';
import type { DefaultPccUpdate, Pcc, PccCreate } from './types';

export async function addPcc(client: ApiClient, body: PccCreate): Promise<Pcc> {
  return (await client.post<Pcc>('/pccs', body)).data;
}

export async function setDefaultPcc(
  client: ApiClient,
  body: DefaultPccUpdate,
): Promise<void> {
  await client.put('/pccs/default', body);
}

export async function removePcc(
  client: ApiClient,
  pccId: string,
): Promise<void> {
  await client.delete(`/pccs/${pccId}`);
}
