import type { ApiClient } from './client';
import type { UploadedImage } from './types';

/** `url` is the value of a field such as `logo_url`: `/uploads/{id}`. */
export async function fetchImage(
  client: ApiClient,
  url: string,
): Promise<UploadedImage> {
  return (await client.get<UploadedImage>(url)).data;
}
