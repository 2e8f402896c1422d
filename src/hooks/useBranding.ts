import {
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type Branding,
  listBrandingImageUrls,
  resolveBranding,
} from '../documents';
import type { ApiClient } from '../services/api/client';
import { queryKeys } from '../services/api/queryKeys';
import type { SettingsValues, UploadedImage } from '../services/api/types';
import { fetchImage } from '../services/api/uploads';
import { useMe } from './useMe';
import { useApiClient } from './useSession';

/** An upload never changes, so it is fetched once. */
export function getImageQueryOptions(
  client: ApiClient,
  url: string,
): UseQueryOptions<UploadedImage, Error, UploadedImage, string[]> {
  return queryOptions({
    queryKey: [...queryKeys.uploads, 'image', url],
    queryFn: () => fetchImage(client, url),
    staleTime: Infinity,
  });
}

/** The signed-in user's branding under `settings`. It has no data until every image has loaded. */
export function useBranding(
  settings: SettingsValues | undefined,
  { ignoreSubAgency = false } = {},
): UseQueryResult<Branding> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { agency, sub_agency: ownSubAgency } = useMe();
  const subAgency = ignoreSubAgency ? null : ownSubAgency;
  const urls = settings && listBrandingImageUrls(settings, subAgency);

  async function fetchDataUris(
    imageUrls: string[],
  ): Promise<Record<string, string>> {
    const entries = imageUrls.map(async url => {
      const options = getImageQueryOptions(client, url);
      return [url, (await queryClient.fetchQuery(options)).data_uri];
    });
    return Object.fromEntries(await Promise.all(entries));
  }

  return useQuery({
    queryKey: [...queryKeys.uploads, 'dataUris', urls],
    queryFn: urls ? () => fetchDataUris(urls) : skipToken,
    select:
      settings &&
      ((imageDataUris: Record<string, string>) =>
        resolveBranding({ settings, agency, subAgency, imageDataUris })),
    staleTime: Infinity,
    // The query of each image has already retried.
    retry: false,
  });
}
