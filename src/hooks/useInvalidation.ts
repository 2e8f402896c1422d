import { type QueryKey, useQueryClient } from '@tanstack/react-query';

/** Returns an `onSuccess` that keeps a mutation pending until these queries have reloaded. */
export function useInvalidation(...prefixes: QueryKey[]): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    await Promise.all(
      prefixes.map(queryKey => queryClient.invalidateQueries({ queryKey })),
    );
  };
}
