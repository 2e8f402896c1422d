import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorState,
  OfflineState,
} from '../../../components';
import type { DocumentSelection } from '../../../documents';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { hasErrorCode } from '../../../services/api/errors';
import { describeInactiveBooking } from '../inactiveBookings';
import { TicketNotFound } from '../TicketNotFound';
import { DocumentView } from './DocumentView';
import { PageSkeleton } from './PageSkeleton';
import type { DocumentSourceState } from './useDocumentSource';

interface PreviewContentProps extends DocumentSourceState {
  selection: DocumentSelection;
  onSelectAll: () => void;
}

/** The pages of `selection`, or the reason why there are none. */
export function PreviewContent({
  source,
  error,
  retry,
  selection,
  onSelectAll,
}: PreviewContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const inactiveBooking = source && describeInactiveBooking(source.ticket);

  let state: ReactNode;
  if (!isOnline) {
    state = <OfflineState {...t('tickets.offline', { returnObjects: true })} />;
  } else if (hasErrorCode(error, 'not_found')) {
    state = <TicketNotFound />;
  } else if (error) {
    state = (
      <ErrorState
        title={t('preview.loadFailed')}
        error={error}
        onRetry={retry}
      />
    );
  } else if (!source) {
    return <PageSkeleton />;
  } else if (inactiveBooking) {
    state = (
      <EmptyState icon="cancel" tone="error" {...inactiveBooking}>
        <Button
          variant="tonal"
          label={t('preview.backToBooking')}
          onPress={navigation.goBack}
        />
      </EmptyState>
    );
  } else if (selection.ticketNumbers?.length === 0) {
    state = (
      <EmptyState
        icon="account-check-outline"
        title={t('preview.noneSelected.title')}
        message={t('preview.noneSelected.message')}
      >
        <Button
          variant="tonal"
          label={t('preview.noneSelected.selectAll')}
          onPress={onSelectAll}
        />
      </EmptyState>
    );
  } else {
    return <DocumentView source={source} selection={selection} />;
  }
  return <ScrollView contentContainerStyle={styles.state}>{state}</ScrollView>;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
});
