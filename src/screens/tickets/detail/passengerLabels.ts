import { i18n } from '../../../i18n';
import type { Passenger } from '../../../services/api/types';
import { formatMarkup, type MarkupUnit } from '../../../utils/markupRules';
import { type BadgeContent, getEmailBadge, getStatusBadge } from '../badges';

function formatFeeLabel(value: string, unit: MarkupUnit | undefined): string {
  if (Number(value) === 0) {
    return i18n.t('ticketDetail.passenger.noFee');
  }
  return unit
    ? i18n.t('ticketDetail.passenger.fee', { fee: formatMarkup(value, unit) })
    : i18n.t('ticketDetail.passenger.ownFee');
}

/** `markupUnit` is undefined until the settings have loaded. */
export function listPassengerBadges(
  passenger: Passenger,
  markupUnit: MarkupUnit | undefined,
): BadgeContent[] {
  const { status, override, email_status: emailStatus } = passenger;
  const badges: BadgeContent[] = [];
  if (status !== 'issued') {
    badges.push(getStatusBadge(status, false));
  }
  if (passenger.replaces_ticket_number) {
    const label = i18n.t('ticketDetail.passenger.reissue');
    badges.push({ label, tone: 'neutral', icon: 'swap-horizontal' });
  }
  if (override?.hide_fare) {
    const label = i18n.t('ticketDetail.passenger.fareHidden');
    badges.push({ label, tone: 'warning', icon: 'eye-off-outline' });
  }
  if (override?.markup_value) {
    const label = formatFeeLabel(override.markup_value, markupUnit);
    badges.push({ label, tone: 'warning' });
  }
  if (emailStatus) {
    badges.push(getEmailBadge(emailStatus));
  }
  return badges;
}

/** Returns the further lines of a passenger's row, with ticket numbers as `formatNumber` gives them. */
export function listPassengerNotes(
  passenger: Passenger,
  formatNumber: (ticketNumber: string) => string,
): string[] {
  const replacedNumber = passenger.replaces_ticket_number;
  const conjunctionNumbers = passenger.conjunction_ticket_numbers;
  const note = passenger.override?.note;
  const notes: string[] = [];
  if (conjunctionNumbers.length > 0) {
    const ticketNumbers = conjunctionNumbers.map(formatNumber).join(', ');
    notes.push(i18n.t('ticketDetail.passenger.continues', { ticketNumbers }));
  }
  if (replacedNumber) {
    const ticketNumber = formatNumber(replacedNumber);
    notes.push(i18n.t('ticketDetail.passenger.replaces', { ticketNumber }));
  }
  if (note) {
    notes.push(i18n.t('ticketDetail.passenger.note', { note }));
  }
  return notes;
}
