import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { hasErrorCode } from '../services/api/errors';
import { queryKeys } from '../services/api/queryKeys';
import type { UploadedImage } from '../services/api/types';
import { uploadImage } from '../services/api/uploads';
import { type ImagePickResult, useDeviceServices } from '../services/device';
import { getImageQueryOptions } from './useBranding';
import { useApiClient } from './useSession';

export type ImageUploadResult =
  { status: 'uploaded' } | Exclude<ImagePickResult, { status: 'picked' }>;

export function useImage(url: string): UseQueryResult<UploadedImage> {
  return useQuery(getImageQueryOptions(useApiClient(), url));
}

/** Opens the photo library and uploads the choice. The callbacks also run after an unmount. */
export function useImageUpload(
  onUploaded: (url: string) => void,
  onError: (error: Error) => void,
): UseMutationResult<ImageUploadResult, Error, void> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { imagePicker } = useDeviceServices();

  async function pickAndUpload(): Promise<ImageUploadResult> {
    const pick = await imagePicker.pickImage();
    if (pick.status !== 'picked') {
      return pick;
    }
    try {
      const image = await uploadImage(client, pick.file);
      const { queryKey } = getImageQueryOptions(client, image.url);
      queryClient.setQueryData(queryKey, image);
      onUploaded(image.url);
      return { status: 'uploaded' };
    } catch (error) {
      if (hasErrorCode(error, 'too_large')) {
        return { status: 'tooLarge' };
      }
      throw error;
    } finally {
      await pick.file.delete();
    }
  }

  return useMutation({
    mutationKey: queryKeys.uploads,
    mutationFn: pickAndUpload,
    onError,
  });
}

/** A form that is saved during an upload would lack the image. */
export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: queryKeys.uploads }) > 0;
}
