import { buildSegment } from '../../../dev/fixtures/builders';
import {
  describeSegmentStatus,
  formatBaggage,
  formatFlightNumber,
  formatMeal,
  formatOperatingCarrier,
  formatStops,
  formatTaxName,
  formatTerminal,
  formatTravelClass,
} from '../travelLabels';

test.each([
  ['15K', '15 kg'],
  ['030KG', '30 kg'],
  ['15 kg', '15 kg'],
  ['50L', '50 lb'],
  ['1PC', '1 piece'],
  ['2PC', '2 pieces'],
  ['0PC', 'Not included'],
  ['NIL', 'Not included'],
  ['15', '15'],
  ['2 x 23 kg', '2 x 23 kg'],
])('formatBaggage formats %s as %s', (allowance, expected) => {
  expect(formatBaggage(allowance)).toBe(expected);
});

test.each([
  ['VJML', 'Vegetarian Jain'],
  ['hnml', 'Hindu non-vegetarian'],
  ['XXML', 'XXML'],
  ['Paneer wrap', 'Paneer wrap'],
])('formatMeal formats %s as %s', (meal, expected) => {
  expect(formatMeal(meal)).toBe(expected);
});

test.each([
  ['YQ', 'Fuel surcharge (YQ)'],
  ['Q9', 'Tax or fee (Q9)'],
])('formatTaxName formats %s as %s', (code, expected) => {
  expect(formatTaxName(code)).toBe(expected);
});

test.each([
  ['HK', 'Confirmed', 'success'],
  ['HL', 'Waitlisted', 'warning'],
  ['HX', 'Cancelled', 'error'],
  ['ZZ', 'ZZ', 'neutral'],
])('the segment status %s is %s', (code, label, tone) => {
  expect(describeSegmentStatus(code)).toEqual({ label, tone });
});

test.each([
  ['both', 'Economy', 'S', 'Economy (S)'],
  ['cabin', 'PREMIUM_ECONOMY', 'W', 'Premium economy'],
  ['rbd', 'Economy', 'S', 'Class S'],
  ['cabin', null, 'S', 'Class S'],
  ['rbd', 'Economy', null, 'Economy'],
  ['both', null, null, null],
] as const)(
  'class display %s shows cabin %s and RBD %s as %s',
  (classDisplay, cabin, rbd, expected) => {
    expect(formatTravelClass(buildSegment({ cabin, rbd }), classDisplay)).toBe(
      expected,
    );
  },
);

test.each([
  [null, null],
  [0, 'Non-stop'],
  [1, '1 stop'],
  [2, '2 stops'],
])('a stop count of %s is %s', (stopCount, expected) => {
  expect(formatStops(buildSegment({ stop_count: stopCount }))).toBe(expected);
});

test.each(['3', 'T3', 'TERMINAL 3'])(
  'the terminal %s is Terminal 3',
  terminal => {
    expect(formatTerminal(terminal)).toBe('Terminal 3');
  },
);

test.each([
  ['6E', '2134', '6E 2134'],
  ['AI', null, 'AI'],
])('carrier %s with number %s is %s', (carrier, flightNumber, expected) => {
  expect(
    formatFlightNumber(buildSegment({ carrier, flight_no: flightNumber })),
  ).toBe(expected);
});

test.each([
  ['AI', 'Air India', null],
  ['FZ', 'flydubai', 'Operated by flydubai'],
  ['QQ', null, 'Operated by QQ'],
])(
  'an AI flight operated by %s (%s) is labelled %s',
  (code, name, expected) => {
    const segment = buildSegment({
      operating_carrier: code,
      operating_carrier_name: name,
    });

    expect(formatOperatingCarrier(segment)).toBe(expected);
  },
);
