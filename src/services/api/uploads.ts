import type { TemporaryFile } from '../device';
import type { ApiClient } from './client';
import type { UploadedImage } from './types';

/** `url` is the value of a field such as `logo_url`: `/uploads/{id}`. */
export async function fetchImage(
  client: ApiClient,
  url: string,
): Promise<UploadedImage> {
  return (await client.get<UploadedImage>(url)).data;
}

export async function uploadImage(
  client: ApiClient,
  file: TemporaryFile,
): Promise<UploadedImage> {
  const body = new FormData();
  file.appendToFormData(body, 'file');
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await client.post<UploadedImage>('/uploads', body, { headers })).data;
}
