import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { describeError } from '../../services/api/describeError';
import { NoticeAction } from './NoticeAction';

/** Warns that the data on screen is from before a failed refetch. */
export function RefreshErrorNotice({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  if (!query.isRefetchError) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('tickets.refreshFailed')}
      message={describeError(query.error)}
    >
      <NoticeAction label={t('common.retry')} onPress={query.refetch} />
    </Notice>
  );
}
