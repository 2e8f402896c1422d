import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  QueryState,
  Row,
  RowGroup,
  Section,
  SkeletonRows,
  Text,
} from '../../../components';
import { useEmailHistory } from '../../../hooks/useEmails';
import { useMe } from '../../../hooks/useMe';
import type { EmailLog, Ticket } from '../../../services/api/types';
import { spacing } from '../../../theme';
import { formatAgencyDateTime } from '../../../utils/agencyTimes';
import { formatGivenName } from '../../../utils/passengerNames';
import { formatList } from '../../../utils/travelLabels';
import { getDeliveryBadge } from '../badges';

function EmailRow({ ticket, email }: { ticket: Ticket; email: EmailLog }) {
  const { t } = useTranslation();
  const { today } = useMe();
  const names = ticket.passengers
    .filter(passenger => email.ticket_numbers.includes(passenger.ticket_number))
    .map(passenger => formatGivenName(passenger.name));
  const contents = [t(`documents.formats.${email.format}`), formatList(names)];
  return (
    <View accessible style={styles.email}>
      <View style={styles.recipientLine}>
        <Text variant="label" style={styles.recipient}>
          {email.recipient}
        </Text>
        <Badge {...getDeliveryBadge(email.status)} />
      </View>
      <Text variant="footnote" color="secondaryText">
        {contents.filter(Boolean).join(' · ')}
      </Text>
      <Text variant="footnote" color="secondaryText">
        {t('ticketDetail.history.sentBy', {
          userName: email.user_name,
          time: formatAgencyDateTime(email.created_at_local, today),
        })}
      </Text>
      {email.error && (
        <Text variant="footnote" color="error">
          {t(`email.failures.${email.error}`)}
        </Text>
      )}
    </View>
  );
}

export function EmailHistorySection({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const historyQuery = useEmailHistory(ticket.id);
  return (
    <Section title={t('ticketDetail.history.title')}>
      <QueryState
        query={historyQuery}
        skeleton={<SkeletonRows rowCount={1} />}
        errorTitle={t('ticketDetail.history.loadFailed')}
      >
        {emails => (
          <RowGroup inset={false}>
            {emails.length === 0 && (
              <Row
                icon="email-outline"
                tone="neutral"
                title={t('ticketDetail.history.empty')}
                subtitle={t('ticketDetail.history.emptyMessage')}
              />
            )}
            {emails.map(email => (
              <EmailRow key={email.id} ticket={ticket} email={email} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}

const styles = StyleSheet.create({
  email: {
    gap: 2,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 12,
  },
  recipientLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  recipient: { flex: 1 },
});
