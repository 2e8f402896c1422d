import { travel } from '../i18n/en/travel';
import type { ClassDisplay, Passenger, Segment } from '../services/api/types';
import { translateLabel } from './translateLabel';

type StatusName = keyof typeof travel.segmentStatus;

export interface SegmentStatus {
  label: string;
  tone: 'success' | 'warning' | 'error' | 'neutral';
}

const SEGMENT_STATUSES: {
  name: StatusName;
  tone: SegmentStatus['tone'];
  codes: string[];
}[] = [
  { name: 'confirmed', tone: 'success', codes: ['HK', 'KK', 'KL', 'RR', 'OK'] },
  { name: 'retimed', tone: 'success', codes: ['TK', 'SC'] },
  { name: 'withoutSeat', tone: 'success', codes: ['NS'] },
  { name: 'waitlisted', tone: 'warning', codes: ['HL', 'TL', 'US', 'UU'] },
  { name: 'requested', tone: 'warning', codes: ['NN', 'HN', 'PN', 'RQ'] },
  { name: 'standby', tone: 'warning', codes: ['SA'] },
  { name: 'passive', tone: 'neutral', codes: ['GK', 'BK'] },
  { name: 'cancelled', tone: 'error', codes: ['HX', 'NO', 'UC', 'UN'] },
];

const BAGGAGE_ALLOWANCE = /^(\d+)\s*(K|KGS?|L|LBS?|P|PCS?)$/i;
const NO_BAGGAGE = /^(NIL|NO|0+)$/i;

function hasKey<Table extends object>(
  table: Table,
  key: PropertyKey,
): key is keyof Table {
  return Object.hasOwn(table, key);
}

/** Joins `items` as "Delhi, Goa and Kochi". */
export function formatList(items: string[]): string {
  const leadingItems = items.slice(0, -1).join(', ');
  const lastItem = items.at(-1) ?? '';
  return leadingItems
    ? translateLabel('travel.list', { leadingItems, lastItem })
    : lastItem;
}

export function formatPassengerType(type: Passenger['type']): string {
  return translateLabel(`travel.passengerType.${type}`);
}

export function formatTicketStatus(status: Passenger['status']): string {
  return translateLabel(`travel.ticketStatus.${status}`);
}

/** Describes a status code such as "HK". An unknown `code` is its own label. */
export function describeSegmentStatus(code: string): SegmentStatus {
  const status = SEGMENT_STATUSES.find(({ codes }) =>
    codes.includes(code.toUpperCase()),
  );
  return status
    ? {
        label: translateLabel(`travel.segmentStatus.${status.name}`),
        tone: status.tone,
      }
    : { label: code, tone: 'neutral' };
}

/** Returns "AI 2993", or "AI" for an open segment. */
export function formatFlightNumber({ carrier, flight_no }: Segment): string {
  return flight_no ? `${carrier} ${flight_no}` : carrier;
}

/** Returns "Operated by flydubai" for a codeshare, else null. */
export function formatOperatingCarrier(segment: Segment): string | null {
  if (
    !segment.operating_carrier ||
    segment.operating_carrier === segment.carrier
  ) {
    return null;
  }
  return translateLabel('travel.operatedBy', {
    carrier: segment.operating_carrier_name ?? segment.operating_carrier,
  });
}

/** Formats "3", "T3" or "Terminal 3" as "Terminal 3". */
export function formatTerminal(terminal: string): string {
  return translateLabel('travel.terminal', {
    terminal: terminal.replace(/^(terminal\s+|t(?=\d))/i, ''),
  });
}

/** Returns "Non-stop" or "1 stop"; null when `stop_count` is unknown. */
export function formatStops({ stop_count }: Segment): string | null {
  if (stop_count === null) {
    return null;
  }
  return stop_count === 0
    ? translateLabel('travel.nonStop')
    : translateLabel('travel.stops', { count: stop_count });
}

/** Returns "Economy (S)", "Economy" or "Class S". A missing part is replaced by the other. */
export function formatTravelClass(
  { cabin, rbd }: Pick<Segment, 'cabin' | 'rbd'>,
  classDisplay: ClassDisplay = 'both',
): string | null {
  if (!cabin || (rbd && classDisplay === 'rbd')) {
    return rbd && translateLabel('travel.bookingClass', { rbd });
  }
  const cabinName =
    cabin.charAt(0).toUpperCase() +
    cabin.slice(1).toLowerCase().replace(/_/g, ' ');
  return rbd && classDisplay === 'both' ? `${cabinName} (${rbd})` : cabinName;
}

/** Formats "15K" as "15 kg" and "2PC" as "2 pieces". Other text is returned unchanged. */
export function formatBaggage(allowance: string): string {
  const [, digits = allowance, unit] = BAGGAGE_ALLOWANCE.exec(allowance) ?? [];
  if (NO_BAGGAGE.test(digits)) {
    return translateLabel('travel.noBaggage');
  }
  const quantity = Number(digits);
  switch (unit?.charAt(0).toUpperCase()) {
    case 'K':
      return translateLabel('travel.kilograms', { weight: quantity });
    case 'L':
      return translateLabel('travel.pounds', { weight: quantity });
    case 'P':
      return translateLabel('travel.pieces', { count: quantity });
    default:
      return allowance;
  }
}

/** Formats "VJML" as "Vegetarian Jain". Other text is returned unchanged. */
export function formatMeal(meal: string): string {
  const code = meal.toUpperCase();
  return hasKey(travel.meals, code)
    ? translateLabel(`travel.meals.${code}`)
    : meal;
}

/** Formats "YQ" as "Fuel surcharge (YQ)". */
export function formatTaxName(code: string): string {
  const name = hasKey(travel.taxes, code)
    ? translateLabel(`travel.taxes.${code}`)
    : translateLabel('travel.otherTax');
  return `${name} (${code})`;
}

/** Formats 196.44 as "196.4 kg". */
export function formatCo2(kilograms: number): string {
  return translateLabel('travel.kilograms', {
    weight: Number(kilograms.toFixed(1)),
  });
}
