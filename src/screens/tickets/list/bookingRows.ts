import { i18n } from '../../../i18n';
import type { Ticket, TicketSummary } from '../../../services/api/types';
import { formatAgencyDate, formatAgencyTime } from '../../../utils/agencyTimes';
import { listIssuedPassengers } from '../../../utils/passengerFlights';
import { formatPassengerName } from '../../../utils/passengerNames';
import { spellOut } from '../../../utils/spokenText';
import { formatList } from '../../../utils/travelLabels';
import { formatTripTitle } from '../../../utils/trips';
import { type BadgeContent, getEmailBadge, getStatusBadge } from '../badges';
import { listShownSegments } from '../shownFlights';

/** What the card of one booking shows. */
export interface BookingRow {
  pnr: string;
  badges: BadgeContent[];
  issued: string | null;
  spokenIssued: string | null;
  names: string;
  otherPassengerCount: number;
  route: string | null;
  spokenRoute: string | null;
  footnote: string;
}

/** Formats "DEL-BOM/PNQ-DEL" as "DEL → BOM / PNQ → DEL". */
function formatRoute(route: string): string {
  return route.replace(/-/g, ' →\u00a0').replace(/\//g, ' / ');
}

function formatSpokenRoute(route: string): string {
  return route
    .split('/')
    .map(part =>
      part.split('-').map(spellOut).join(i18n.t('tickets.spoken.to')),
    )
    .join(i18n.t('tickets.spoken.then'));
}

export function buildDayRow(
  summary: TicketSummary,
  isNew: boolean,
): BookingRow {
  const { route, inactive_status: status, email_status: emailStatus } = summary;
  const time =
    summary.issued_at_local && formatAgencyTime(summary.issued_at_local);
  const newBadge: BadgeContent = {
    label: i18n.t('tickets.badges.new'),
    tone: 'success',
  };
  return {
    pnr: summary.pnr,
    badges: [
      isNew ? newBadge : null,
      status && getStatusBadge(status, summary.issued_ticket_count > 0),
      emailStatus && getEmailBadge(emailStatus),
    ].filter(badge => badge !== null),
    issued: time,
    spokenIssued: time && i18n.t('tickets.issued', { time }),
    names: formatPassengerName(summary.lead_passenger),
    otherPassengerCount: summary.passenger_count - 1,
    route: route ? formatRoute(route) : null,
    spokenRoute: route ? formatSpokenRoute(route) : null,
    footnote: i18n.t('tickets.ticketCount', { count: summary.ticket_count }),
  };
}

/** A match names every passenger, because any of them may be the one searched for. */
export function buildMatchRow(ticket: Ticket, today: string): BookingRow {
  const names = ticket.passengers.map(({ name }) => formatPassengerName(name));
  const inactiveStatus = ticket.passengers
    .map(({ status }) => status)
    .filter(status => status !== 'issued')
    .at(-1);
  const hasIssuedTicket = listIssuedPassengers(ticket).length > 0;
  const issued = i18n.t('tickets.issued', {
    time: formatAgencyDate(ticket.issue_date, today),
  });
  const route = formatTripTitle(listShownSegments(ticket));
  return {
    pnr: ticket.pnr,
    badges: inactiveStatus
      ? [getStatusBadge(inactiveStatus, hasIssuedTicket)]
      : [],
    issued,
    spokenIssued: issued,
    names: formatList([...new Set(names)]),
    otherPassengerCount: 0,
    route,
    spokenRoute: route,
    footnote: ticket.pcc,
  };
}
