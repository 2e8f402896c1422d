import Big from 'big.js';

import type {
  Fare,
  Passenger,
  PassengerOverride,
  SettingsValues,
  Tax,
  Ticket,
  Toggles,
} from '../services/api/types';
import type { PriceSource } from './types';

const MARKUP_DECIMAL_COUNT = 2;

type MarkupSettings = Pick<SettingsValues, 'markup_type' | 'markup_value'>;

/** One passenger's fare, or the fare that a booking's passengers share. */
export interface FareGroup {
  fare: Fare;
  passengers: Passenger[];
  markup: string;
  /** True when the agency's fixed markup is left off because `fare` is in another currency. */
  isMarkupOmitted: boolean;
  isHidden: boolean;
}

export type FoldableComponent = 'taxes' | 'gst' | 'obFees';

export type PriceLine = { amount: Big } & (
  | { kind: 'fare'; includedComponents: FoldableComponent[] }
  | { kind: 'tax'; code: string }
  | { kind: 'gst' | 'obFees' | 'markup' }
);

/** `lines` add up to `total`. */
export interface Price {
  lines: PriceLine[];
  total: Big;
}

function sumAmounts(amounts: (Big.BigSource | null)[]): Big {
  return amounts.reduce<Big>((sum, amount) => sum.plus(amount ?? 0), Big(0));
}

/** Returns the service fee on `fareTotal`. An `override` replaces the value and keeps the type. */
export function calculateMarkup(
  fareTotal: string,
  settings: MarkupSettings,
  override: Pick<PassengerOverride, 'markup_value'> | null = null,
): string {
  const value = Big(override?.markup_value ?? settings.markup_value);
  const markup =
    settings.markup_type === 'percent'
      ? value.times(fareTotal).div(100)
      : value;
  return markup.toFixed(MARKUP_DECIMAL_COUNT, Big.roundHalfUp);
}

/** Returns the passenger of lowest index whose override has a `markup_value`. */
export function findMarkupOverridePassenger(
  passengers: Passenger[],
): Passenger | undefined {
  return passengers
    .filter(({ override }) => override && override.markup_value !== null)
    .sort((first, second) => first.index - second.index)[0];
}

export function hasSharedFare(ticket: Ticket): boolean {
  return ticket.passengers.every(passenger => passenger.fare === null);
}

function createFareGroup(
  { settings, agencyCurrency }: PriceSource,
  fare: Fare,
  passengers: Passenger[],
): FareGroup {
  const override = findMarkupOverridePassenger(passengers)?.override ?? null;
  const isMarkupOmitted =
    override === null &&
    settings.markup_type === 'fixed' &&
    fare.currency !== agencyCurrency &&
    Big(settings.markup_value).gt(0);
  return {
    fare,
    passengers,
    markup: isMarkupOmitted
      ? '0'
      : calculateMarkup(fare.total, settings, override),
    isMarkupOmitted,
    isHidden:
      !settings.toggles.show_fare ||
      passengers.some(passenger => passenger.override?.hide_fare),
  };
}

/** Returns the fare groups that a document of `passengers` shows. A shared fare is never divided. */
export function listVisibleFareGroups(
  source: PriceSource,
  passengers: Passenger[],
): FareGroup[] {
  const { ticket } = source;
  const groups = hasSharedFare(ticket)
    ? [createFareGroup(source, ticket.fare, ticket.passengers)]
    : passengers.flatMap(passenger =>
        passenger.fare
          ? createFareGroup(source, passenger.fare, [passenger])
          : [],
      );
  return groups.filter(group => !group.isHidden);
}

function listTaxLines(taxes: Tax[]): PriceLine[] {
  const amountByCode = new Map<string, Big>();
  for (const { code, amount } of taxes) {
    amountByCode.set(code, Big(amount).plus(amountByCode.get(code) ?? 0));
  }
  return [...amountByCode].map(([code, amount]) => ({
    kind: 'tax',
    code,
    amount,
  }));
}

function isNonZero(line: PriceLine): boolean {
  return !line.amount.eq(0);
}

/** Adds up `groups`. A component that `toggles` switch off is included in the first line. */
export function calculatePrice(groups: FareGroup[], toggles: Toggles): Price {
  const fares = groups.map(group => group.fare);
  const gstLine: PriceLine = {
    kind: 'gst',
    amount: sumAmounts(fares.map(fare => fare.gst)),
  };
  const obFeesLine: PriceLine = {
    kind: 'obFees',
    amount: sumAmounts(fares.map(fare => fare.ob_fees)),
  };
  const components: {
    name: FoldableComponent;
    isShown: boolean;
    lines: PriceLine[];
  }[] = [
    {
      name: 'taxes',
      isShown: toggles.show_tax,
      lines: listTaxLines(fares.flatMap(fare => fare.taxes)).filter(isNonZero),
    },
    {
      name: 'gst',
      isShown: toggles.show_gst,
      // A GST of zero is a fact of the ticket; null means that it is unknown.
      lines: fares.some(fare => fare.gst !== null) ? [gstLine] : [],
    },
    {
      name: 'obFees',
      isShown: toggles.show_ob_fees,
      lines: [obFeesLine].filter(isNonZero),
    },
  ];
  const included = components.filter(
    ({ isShown, lines }) => !isShown && lines.some(isNonZero),
  );
  const fareLine: PriceLine = {
    kind: 'fare',
    includedComponents: included.map(({ name }) => name),
    amount: sumAmounts([
      ...fares.map(fare => fare.base),
      ...included.flatMap(({ lines }) => lines.map(line => line.amount)),
    ]),
  };
  const markupLine: PriceLine = {
    kind: 'markup',
    amount: sumAmounts(groups.map(group => group.markup)),
  };
  const hasFareLine =
    included.length > 0 || fares.some(fare => fare.base !== null);
  return {
    lines: [
      ...(hasFareLine ? [fareLine] : []),
      ...components.flatMap(({ isShown, lines }) => (isShown ? lines : [])),
      ...[markupLine].filter(isNonZero),
    ],
    total: sumAmounts(fares.map(fare => fare.total)).plus(markupLine.amount),
  };
}
