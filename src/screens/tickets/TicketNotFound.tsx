import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components';

export function TicketNotFound() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="ticket-outline"
      title={t('ticketDetail.notFound.title')}
      message={t('ticketDetail.notFound.message')}
    >
      <Button
        variant="tonal"
        label={t('ticketDetail.notFound.action')}
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    </EmptyState>
  );
}
