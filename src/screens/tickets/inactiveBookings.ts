import { i18n } from '../../i18n';
import type { Ticket } from '../../services/api/types';

/** Says why nothing of `ticket` can be printed; null while it has an issued ticket. */
export function describeInactiveBooking(
  ticket: Ticket,
): { title: string; message: string } | null {
  const statuses = ticket.passengers.map(passenger => passenger.status);
  const inactiveStatuses = statuses.filter(status => status !== 'issued');
  if (inactiveStatuses.length < statuses.length) {
    return null;
  }
  const [firstStatus, otherStatus] = new Set(inactiveStatuses);
  const reason = firstStatus && !otherStatus ? firstStatus : 'mixed';
  return i18n.t(`ticketDetail.inactive.${reason}`, { returnObjects: true });
}
