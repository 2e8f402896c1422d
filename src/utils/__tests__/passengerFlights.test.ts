import {
  buildCoupon,
  buildPassenger,
  buildSegment,
  buildTicket,
} from '../../../dev/fixtures/builders';
import {
  getBookingSeatAndMeal,
  listFlownSegments,
  listPassengerFlights,
} from '../passengerFlights';

const segment = buildSegment({ seat: '14A', meal: 'VJML', baggage: '25K' });

function buildPassengerOn(index: number, segmentIndexes: number[]) {
  const coupons = segmentIndexes.map(segmentIndex =>
    buildCoupon({ segment_index: segmentIndex }),
  );
  return buildPassenger({ index, coupons });
}

test("the only passenger has the segment's seat, meal and baggage", () => {
  const passenger = buildPassenger();
  const ticket = buildTicket({ segments: [segment], passengers: [passenger] });

  expect(listPassengerFlights(ticket, passenger)).toEqual([
    { segment, seat: '14A', meal: 'VJML', baggage: '25K', fareBasis: null },
  ]);
});

describe('with two passengers and no coupons', () => {
  const passenger = buildPassenger();
  const ticket = buildTicket({
    segments: [segment],
    passengers: [passenger, buildPassenger({ index: 1 })],
  });

  test("a passenger has only the segment's baggage", () => {
    expect(listPassengerFlights(ticket, passenger)).toMatchObject([
      { seat: null, meal: null, baggage: '25K' },
    ]);
  });

  test('the seat and meal belong to the booking', () => {
    expect(getBookingSeatAndMeal(ticket, segment)).toEqual({
      seat: '14A',
      meal: 'VJML',
    });
  });
});

test('a passenger with coupons flies only their segments', () => {
  const passenger = buildPassengerOn(0, [1]);
  const ticket = buildTicket({
    segments: [buildSegment({ flight_no: '1' }), segment],
    passengers: [passenger],
  });

  expect(listPassengerFlights(ticket, passenger)).toMatchObject([
    { segment, baggage: '15K' },
  ]);
});

test('a segment that an exchange appended is listed in travel order', () => {
  const segments = [
    '2027-01-22T08:15',
    '2027-01-26T18:30',
    '2027-01-23T08:15',
  ].map(dep => buildSegment({ dep }));
  const passengers = [buildPassengerOn(0, [0, 1]), buildPassengerOn(1, [2, 1])];

  const flownSegments = listFlownSegments(
    buildTicket({ segments, passengers }),
    passengers,
  );

  expect(flownSegments.map(({ dep }) => dep)).toEqual([
    '2027-01-22T08:15',
    '2027-01-23T08:15',
    '2027-01-26T18:30',
  ]);
});

test('coupon order holds when local time runs backwards across the date line', () => {
  const segments = ['2027-01-22T21:00', '2027-01-22T12:00'].map(dep =>
    buildSegment({ dep }),
  );
  const passengers = [buildPassengerOn(0, [0, 1])];

  expect(
    listFlownSegments(buildTicket({ segments, passengers }), passengers),
  ).toEqual(segments);
});
