import Big from 'big.js';
import fc from 'fast-check';

import { DOCUMENT_FORMATS } from '..';
import {
  buildFare,
  buildOverride,
  buildPassenger,
  buildTicket,
} from '../../../dev/fixtures/builders';
import type { Fare } from '../../services/api/types';
import {
  buildHtml,
  getText,
  selectElements,
  selectTexts,
} from './readDocument';

fc.configureGlobal({ seed: 20270110, numRuns: 100 });

const CURRENCY_DECIMAL_COUNTS = { INR: 2, KWD: 3, JPY: 0 };

type Currency = keyof typeof CURRENCY_DECIMAL_COUNTS;

function generateAmount(decimalCount: number, maxMinorUnits: number) {
  return fc.nat(maxMinorUnits).map(units =>
    Big(units)
      .div(10 ** decimalCount)
      .toFixed(decimalCount),
  );
}

function generateFare(currency: Currency) {
  const amount = generateAmount(CURRENCY_DECIMAL_COUNTS[currency], 50_000_000);
  const tax = fc.record({
    code: fc.constantFrom('YQ', 'IN', 'XT', 'Q9'),
    amount,
  });
  return fc
    .record({
      base: fc.option(amount),
      taxes: fc.array(tax, { maxLength: 4 }),
      gst: fc.option(amount),
      ob_fees: fc.option(amount),
    })
    .map(fare => buildFare({ ...fare, currency }));
}

const markupValues = generateAmount(2, 10_000);

const settingsValues = fc.record({
  markup_type: fc.constantFrom('fixed' as const, 'percent' as const),
  markup_value: markupValues,
  toggles: fc.record({
    show_tax: fc.boolean(),
    show_gst: fc.boolean(),
    show_ob_fees: fc.boolean(),
  }),
});

const overrides = fc.option(
  fc
    .record({ hide_fare: fc.boolean(), markup_value: fc.option(markupValues) })
    .map(buildOverride),
  { freq: 2 },
);

function generateTicket(isFareShared: boolean) {
  return fc.constantFrom<Currency>('INR', 'KWD', 'JPY').chain(currency => {
    const passenger = fc.record({
      fare: isFareShared ? fc.constant(null) : generateFare(currency),
      status: fc.constantFrom(
        'issued' as const,
        'issued' as const,
        'void' as const,
      ),
      override: overrides,
    });
    return fc
      .tuple(
        fc.array(passenger, { minLength: 2, maxLength: 5 }),
        generateFare(currency),
      )
      .map(([passengers, fare]) =>
        buildTicket({
          passengers: passengers.map((values, index) =>
            buildPassenger({ ...values, index }),
          ),
          ...(isFareShared && { fare }),
        }),
      );
  });
}

const tickets = fc.boolean().chain(generateTicket);

function sumPrintedAmounts(texts: string[]): string {
  return texts
    .reduce((sum, text) => sum.plus(text.replace(/[^\d.]/g, '')), Big(0))
    .toFixed();
}

test.each(DOCUMENT_FORMATS)(
  'the visible lines of the %s format add up to each total',
  format => {
    fc.assert(
      fc.property(tickets, settingsValues, (ticket, settings) => {
        for (const table of selectElements(
          format,
          { ticket, settings },
          '.price',
        )) {
          expect(
            sumPrintedAmounts(table.querySelectorAll('tbody td').map(getText)),
          ).toBe(
            sumPrintedAmounts(table.querySelectorAll('tfoot td').map(getText)),
          );
        }
      }),
    );
  },
);

test('the separate totals add up to the combined total when fares are per passenger', () => {
  fc.assert(
    fc.property(generateTicket(false), settingsValues, (ticket, settings) => {
      const fixture = { ticket, settings };
      const expected = sumPrintedAmounts(
        selectTexts('separate', fixture, 'tfoot td'),
      );

      for (const format of ['all_in_one', 'itinerary'] as const) {
        const totals = selectTexts(
          format,
          fixture,
          'tfoot td, .grand-total > :last-child',
        );
        expect(sumPrintedAmounts(totals.slice(-1))).toBe(expected);
      }
    }),
  );
});

describe.each(['separate', 'all_in_one', 'itinerary'] as const)(
  'the HTML of the %s format',
  format => {
    const fares = generateFare('INR');

    test('does not depend on any amount when show_fare is off', () => {
      function buildHiddenHtml(fare: Fare, markupValue: string) {
        const settings = {
          markup_value: markupValue,
          toggles: { show_fare: false },
        };
        return buildHtml(format, { ticket: buildTicket({ fare }), settings });
      }

      fc.assert(
        fc.property(fares, markupValues, (fare, markupValue) => {
          expect(buildHiddenHtml(fare, markupValue)).toEqual(
            buildHiddenHtml(buildFare(), '0'),
          );
        }),
      );
    });

    test('does not depend on the amounts of a passenger with hide_fare', () => {
      function buildTicketWithHiddenFare(
        fare: Fare,
        markupValue: string | null,
      ) {
        const override = buildOverride({
          hide_fare: true,
          markup_value: markupValue,
        });
        return buildTicket({
          passengers: [
            buildPassenger({ fare, override }),
            buildPassenger({ index: 1, fare: buildFare() }),
          ],
        });
      }

      fc.assert(
        fc.property(
          fares,
          markupValues,
          settingsValues,
          (fare, markupValue, settings) => {
            expect(
              buildHtml(format, {
                ticket: buildTicketWithHiddenFare(fare, markupValue),
                settings,
              }),
            ).toEqual(
              buildHtml(format, {
                ticket: buildTicketWithHiddenFare(buildFare(), null),
                settings,
              }),
            );
          },
        ),
      );
    });
  },
);
