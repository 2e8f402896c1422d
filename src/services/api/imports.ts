import type { ApiClient } from './client';
import type {
  CreatedImportKey,
  ImportKey,
  ImportKeyCreate,
  ImportOverview,
} from './types';

export async function fetchImportOverview(
  client: ApiClient,
): Promise<ImportOverview> {
  return (await client.get<ImportOverview>('/imports')).data;
}

export async function fetchImportKeys(client: ApiClient): Promise<ImportKey[]> {
  return (await client.get<ImportKey[]>('/import-keys')).data;
}

export async function createImportKey(
  client: ApiClient,
  body: ImportKeyCreate,
): Promise<CreatedImportKey> {
  return (await client.post<CreatedImportKey>('/import-keys', body)).data;
}

export async function revokeImportKey(
  client: ApiClient,
  keyId: string,
): Promise<void> {
  await client.delete(`/import-keys/${keyId}`);
}
