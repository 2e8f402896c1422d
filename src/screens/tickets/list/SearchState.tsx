import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  OfflineState,
  QueryState,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { hasErrorCode } from '../../../services/api/errors';
import { BookingSkeleton } from './BookingCard';
import type { Search } from './useSearch';

/** Says why a search has no rows, and what to do next. */
export function SearchState({ search }: { search: Search }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { submittedCriteria: criteria, query } = search;
  if (!isOnline) {
    return <OfflineState {...t('tickets.offline', { returnObjects: true })} />;
  }
  if (!criteria) {
    return (
      <EmptyState
        icon="text-search"
        {...t('tickets.search.idle', { returnObjects: true })}
      />
    );
  }
  if (hasErrorCode(query.error, 'invalid_request')) {
    return (
      <EmptyState
        icon="account-search-outline"
        {...t('tickets.search.refusedName', { returnObjects: true })}
      />
    );
  }
  const isPossiblyName = criteria.mode === 'pnr' && !/\d/.test(criteria.value);
  return (
    <QueryState
      query={query}
      skeleton={<BookingSkeleton />}
      errorTitle={t('tickets.search.failed')}
    >
      {() => (
        <EmptyState
          icon="magnify-remove-outline"
          title={t('tickets.search.notFound.title')}
          message={t(`tickets.search.notFound.${criteria.mode}`, {
            value: criteria.value,
          })}
        >
          {isPossiblyName && (
            <Button
              variant="tonal"
              label={t('tickets.search.notFound.tryName')}
              onPress={() => search.submit('name')}
            />
          )}
        </EmptyState>
      )}
    </QueryState>
  );
}
