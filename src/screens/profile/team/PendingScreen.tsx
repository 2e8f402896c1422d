import type { UseQueryResult } from '@tanstack/react-query';

import { QueryState, Screen } from '../../../components';

interface PendingScreenProps {
  title: string;
  query: UseQueryResult;
}

/** The loading, offline or error state of a form whose `query` has no data yet. */
export function PendingScreen({ title, query }: PendingScreenProps) {
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
