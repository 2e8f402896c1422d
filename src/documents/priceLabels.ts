import type { Passenger, SettingsValues, Ticket } from '../services/api/types';
import { listIssuedPassengers } from '../utils/passengerFlights';
import { translateLabel } from '../utils/translateLabel';
import { formatList, formatTaxName } from '../utils/travelLabels';
import type { FoldableComponent, PriceLine } from './pricing';

function formatFareName(passengers: Passenger[], isBaseOnly: boolean): string {
  const reissueCount = passengers.filter(
    passenger => passenger.replaces_ticket_number !== null,
  ).length;
  if (reissueCount === 0) {
    return translateLabel(
      isBaseOnly ? 'documents.price.baseFare' : 'documents.price.fare',
    );
  }
  return translateLabel(
    reissueCount === passengers.length
      ? 'documents.price.fareDifference'
      : 'documents.price.fareAndDifference',
  );
}

/** Returns "Base fare", "Fare difference" on a reissue, or "Fare incl. taxes and GST". */
export function formatFareLabel(
  passengers: Passenger[],
  includedComponents: FoldableComponent[] = [],
): string {
  const isBaseOnly = includedComponents.length === 0;
  const fare = formatFareName(passengers, isBaseOnly);
  if (isBaseOnly) {
    return fare;
  }
  const components = formatList(
    includedComponents.map(name =>
      translateLabel(`documents.price.included.${name}`),
    ),
  );
  return translateLabel('documents.price.including', { fare, components });
}

/** Returns "Service fee", between the prefix and suffix when `show_markup_codes` is on. */
export function formatMarkupLabel({
  toggles,
  texts,
}: Pick<SettingsValues, 'toggles' | 'texts'>): string {
  const label = translateLabel('documents.price.serviceFee');
  return toggles.show_markup_codes
    ? `${texts.markup_prefix} ${label} ${texts.markup_suffix}`.trim()
    : label;
}

/** `passengers` are those whose fares `line` adds up. */
export function formatPriceLineLabel(
  line: PriceLine,
  passengers: Passenger[],
  settings: SettingsValues,
): string {
  switch (line.kind) {
    case 'fare':
      return formatFareLabel(passengers, line.includedComponents);
    case 'tax':
      return formatTaxName(line.code);
    case 'gst':
      return `${settings.texts.gst_label || translateLabel('documents.price.gst')} (K3)`;
    case 'obFees':
      return translateLabel('documents.price.obFees');
    case 'markup':
      return formatMarkupLabel(settings);
  }
}

/** Labels the total of a ticket whose passengers share one fare: "Total for 3 passengers". */
export function formatSharedTotalLabel(ticket: Ticket): string {
  const { passengers } = ticket;
  const count = ticket.shared_fare_ticket_count ?? passengers.length;
  const isUnchanged =
    passengers.length === count &&
    listIssuedPassengers(ticket).length === count;
  return isUnchanged
    ? translateLabel('documents.price.totalForPassengers', { count })
    : translateLabel('documents.price.totalForFirstIssued', { count });
}
