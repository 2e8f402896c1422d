import {
  calculateMarkup,
  findMarkupOverridePassenger,
  hasSharedFare,
} from '../../../documents';
import { i18n } from '../../../i18n';
import type {
  Fare,
  Passenger,
  SettingsValues,
  Ticket,
} from '../../../services/api/types';
import { formatMarkup, parseMarkup } from '../../../utils/markupRules';
import { formatMoney } from '../../../utils/money';
import { formatPassengerName } from '../../../utils/passengerNames';

/** Says what `typedFee` adds to `fare`, or what applies while the field is empty. */
export function formatFeeHint(
  typedFee: string,
  { total, currency }: Fare,
  settings: SettingsValues,
  agencyCurrency: string,
): string {
  const unit = { type: settings.markup_type, currency };
  const value = parseMarkup(typedFee, unit);
  if (value !== null) {
    const fee = calculateMarkup(total, settings, { markup_value: value });
    return i18n.t('ticketDetail.override.feeExample', {
      fee: formatMoney(fee, currency),
      total: formatMoney(total, currency),
    });
  }
  if (Number(settings.markup_value) === 0) {
    return i18n.t('ticketDetail.override.noAgencyFeeHint');
  }
  return unit.type === 'fixed' && currency !== agencyCurrency
    ? i18n.t('ticketDetail.override.otherCurrencyHint', { agencyCurrency })
    : i18n.t('ticketDetail.override.agencyFeeHint', {
        fee: formatMarkup(settings.markup_value, unit),
      });
}

/** Says how the override of `passenger` affects the others; null when the fare is not shared. */
export function describeSharedFare(
  ticket: Ticket,
  passenger: Passenger,
): string | null {
  if (!hasSharedFare(ticket) || ticket.passengers.length === 1) {
    return null;
  }
  const feePassenger = findMarkupOverridePassenger(ticket.passengers);
  return feePassenger && feePassenger.index < passenger.index
    ? i18n.t('ticketDetail.override.feeOfOtherPassenger', {
        name: formatPassengerName(feePassenger.name),
      })
    : i18n.t('ticketDetail.override.sharedFare');
}
