import { buildSegment } from '../../../dev/fixtures/builders';
import {
  buildFlight,
  buildLongHaulTrip,
  buildRoundTrip,
} from '../../../dev/fixtures/trips';
import { formatTripTitle, formatTripType, listLegs } from '../trips';

const longHaul = buildLongHaulTrip(1).segments;
const sameDayReturn = [
  buildSegment(),
  buildFlight(['BOM', 'DEL'], ['2027-01-22T19:00', '2027-01-22T21:15']),
];
const stopover = [
  buildSegment(),
  buildFlight(['BOM', 'BLR'], ['2027-01-24T09:00', '2027-01-24T10:45']),
];
const openJaw = [
  buildSegment(),
  buildFlight(['BLR', 'DEL'], ['2027-01-22T19:00', '2027-01-22T21:45']),
];

test.each([
  ['one flight', [buildSegment()], 'Delhi to Mumbai', 'One way'],
  ['a connection', longHaul.slice(0, 2), 'Bengaluru to London', 'One way'],
  ['a return', buildRoundTrip().segments, 'Delhi to Mumbai', 'Round trip'],
  ['a return with connections', longHaul, 'Bengaluru to Toronto', 'Round trip'],
  ['a same-day return', sameDayReturn, 'Delhi to Mumbai', 'Round trip'],
  ['a stopover', stopover, 'Delhi to Mumbai and Bengaluru', 'Multi-city'],
  ['an open jaw', openJaw, 'Delhi to Mumbai and Bengaluru', 'Multi-city'],
  [
    'an unknown airport',
    [buildSegment({ to_iata: 'QQQ', to_city: null })],
    'Delhi to QQQ',
    'One way',
  ],
  ['no segments', [], null, null],
])('the title and type of %s', (_, segments, title, type) => {
  expect([formatTripTitle(segments), formatTripType(segments)]).toEqual([
    title,
    type,
  ]);
});

test('a layover precedes each connecting flight', () => {
  expect(listLegs(longHaul).map(leg => leg.layoverLabel)).toEqual([
    null,
    '3h 15m layover in Dubai',
    '2h 30m layover in London',
    null,
    '2h 35m layover in London',
    '1h 40m layover in Dubai',
  ]);
});

test('a layover names a change of airport', () => {
  const onward = buildFlight(
    ['BOM', 'BLR'],
    ['2027-01-22T15:35', '2027-01-22T17:20'],
    { from_iata: 'NMI' },
  );

  expect(listLegs([buildSegment(), onward])[1]?.layoverLabel).toBe(
    '5h layover in Mumbai, change airport from BOM to NMI',
  );
});
