import moment from 'moment';

import { i18n } from '../i18n';
import type { Coupon, Fare, Segment, Ticket } from '../services/api/types';

const DELHI = {
  iata: 'DEL',
  name: 'Indira Gandhi International',
  city: 'Delhi',
  terminal: '3',
};
const MUMBAI = {
  iata: 'BOM',
  name: 'Chhatrapati Shivaji International',
  city: 'Mumbai',
  terminal: '2',
};
const DURATION_MINUTES = 140;

type Airport = typeof DELHI;

function buildSampleSegment(
  flightNumber: string,
  from: Airport,
  to: Airport,
  departure: moment.Moment,
): Segment {
  const arrival = departure.clone().add(DURATION_MINUTES, 'minutes');
  return {
    carrier: 'AI',
    carrier_name: 'Air India',
    flight_no: flightNumber,
    operating_carrier: null,
    operating_carrier_name: null,
    from_iata: from.iata,
    from_name: from.name,
    from_city: from.city,
    from_country: 'IN',
    from_terminal: from.terminal,
    to_iata: to.iata,
    to_name: to.name,
    to_city: to.city,
    to_country: 'IN',
    to_terminal: to.terminal,
    dep: departure.format(moment.HTML5_FMT.DATETIME_LOCAL),
    arr: arrival.format(moment.HTML5_FMT.DATETIME_LOCAL),
    dep_utc: null,
    arr_utc: null,
    duration_minutes: DURATION_MINUTES,
    stop_count: 0,
    rbd: 'S',
    cabin: 'Economy',
    status: 'HK',
    airline_pnr: 'SAMPLE',
    baggage: '15K',
    seat: null,
    meal: null,
  };
}

function buildSampleCoupon(segmentIndex: number, seat: string): Coupon {
  return {
    segment_index: segmentIndex,
    seat,
    meal: 'AVML',
    baggage: '15K',
    fare_basis: 'SU1YXSII',
  };
}

/** Returns an invented ticket, issued on `today`, with a value for every setting to act on. */
export function buildSampleTicket(today: string, currency: string): Ticket {
  const fare: Fare = {
    currency,
    base: '8400',
    taxes: [
      { code: 'YR', amount: '340' },
      { code: 'IN', amount: '521' },
      { code: 'P2', amount: '202' },
    ],
    gst: '437',
    ob_fees: '100',
    total: '10000',
  };
  return {
    id: 'sample',
    pnr: 'SAMPLE',
    pcc: 'SAMPLE',
    issue_date: today,
    issued_at: null,
    issued_at_local: null,
    tour_code: null,
    endorsement: 'NON ENDORSABLE / CHANGE FEE APPLIES',
    fare_rules: i18n.t('documents.sample.fareRules'),
    co2_kg: 196,
    fare,
    shared_fare_ticket_count: null,
    segments: [
      buildSampleSegment(
        '2993',
        DELHI,
        MUMBAI,
        moment.utc(`${today}T08:15`).add(12, 'days'),
      ),
      buildSampleSegment(
        '2440',
        MUMBAI,
        DELHI,
        moment.utc(`${today}T18:30`).add(16, 'days'),
      ),
    ],
    passengers: [
      {
        index: 0,
        name: 'TRAVELLER/SAMPLE MS',
        type: 'ADT',
        ticket_number: '0980000000000',
        email: 'traveller@mail.example',
        email_status: null,
        status: 'issued',
        fare,
        coupons: [buildSampleCoupon(0, '14A'), buildSampleCoupon(1, '12C')],
        conjunction_ticket_numbers: [],
        replaces_ticket_number: null,
        override: null,
      },
    ],
  };
}
