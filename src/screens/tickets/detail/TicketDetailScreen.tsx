import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Notice,
  PageHeading,
  QueryState,
  Screen,
  SheetPresence,
} from '../../../components';
import { useMe } from '../../../hooks/useMe';
import { useTicket } from '../../../hooks/useTickets';
import type { RootScreenProps } from '../../../navigation/types';
import { hasErrorCode } from '../../../services/api/errors';
import type { Ticket } from '../../../services/api/types';
import {
  formatAgencyDate,
  formatAgencyDateTime,
} from '../../../utils/agencyTimes';
import { preventLineBreaks } from '../../../utils/lineBreaks';
import { formatTripTitle, formatTripType } from '../../../utils/trips';
import { describeInactiveBooking } from '../inactiveBookings';
import { RefreshErrorNotice } from '../RefreshErrorNotice';
import { listShownSegments } from '../shownFlights';
import { TicketNotFound } from '../TicketNotFound';
import { ConditionsSection } from './ConditionsSection';
import { DetailSkeleton } from './DetailSkeleton';
import { EmailHistorySection } from './EmailHistorySection';
import { FareSection } from './FareSection';
import { FlightsSection } from './FlightsSection';
import { GenerateBar } from './GenerateBar';
import { OverrideSheet } from './OverrideSheet';
import { PassengerList } from './PassengerList';
import { ServicesSection } from './ServicesSection';
import { ShareTextButton } from './ShareTextButton';

function BookingHeading({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { today } = useMe();
  const segments = listShownSegments(ticket);
  const inactiveBooking = describeInactiveBooking(ticket);
  const time = ticket.issued_at_local
    ? formatAgencyDateTime(ticket.issued_at_local, today)
    : formatAgencyDate(ticket.issue_date, today);
  const subtitleParts = [
    formatTripType(segments),
    ticket.pcc,
    preventLineBreaks(t('tickets.issued', { time })),
  ];
  return (
    <>
      <PageHeading
        title={
          formatTripTitle(segments) ??
          t('ticketDetail.untitled', { pnr: ticket.pnr })
        }
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
      />
      {inactiveBooking && (
        <Notice tone="error" icon="cancel" {...inactiveBooking} />
      )}
    </>
  );
}

export function TicketDetailScreen({
  navigation,
  route,
}: RootScreenProps<'TicketDetail'>) {
  const { t } = useTranslation();
  const { ticketId } = route.params;
  const ticketQuery = useTicket(ticketId);
  const [editedTicketNumber, setEditedTicketNumber] = useState<string>();
  const ticket = ticketQuery.data;

  if (hasErrorCode(ticketQuery.error, 'not_found')) {
    return (
      <Screen title={t('ticketDetail.title')}>
        <TicketNotFound />
      </Screen>
    );
  }
  return (
    <Screen
      title={ticket?.pnr ?? t('ticketDetail.title')}
      headerAction={ticket && <ShareTextButton ticket={ticket} />}
      footer={
        ticket && (
          <GenerateBar
            ticket={ticket}
            onGenerate={() => navigation.navigate('Preview', { ticketId })}
          />
        )
      }
    >
      <QueryState
        query={ticketQuery}
        skeleton={<DetailSkeleton />}
        errorTitle={t('ticketDetail.loadFailed')}
        offline={t('tickets.offline', { returnObjects: true })}
      >
        {loadedTicket => (
          <>
            <RefreshErrorNotice query={ticketQuery} />
            <BookingHeading ticket={loadedTicket} />
            <PassengerList
              ticket={loadedTicket}
              onEdit={setEditedTicketNumber}
            />
            <FlightsSection ticket={loadedTicket} />
            <ServicesSection ticket={loadedTicket} />
            <FareSection ticket={loadedTicket} />
            <ConditionsSection ticket={loadedTicket} />
            <EmailHistorySection ticket={loadedTicket} />
          </>
        )}
      </QueryState>
      <SheetPresence>
        {editedTicketNumber !== undefined && (
          <OverrideSheet
            ticket={ticket}
            ticketNumber={editedTicketNumber}
            onClose={() => setEditedTicketNumber(undefined)}
          />
        )}
      </SheetPresence>
    </Screen>
  );
}
