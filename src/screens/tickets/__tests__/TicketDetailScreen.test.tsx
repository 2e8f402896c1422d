import { screen } from '@testing-library/react-native';

import {
  buildEmailLog,
  buildFamilyTicket,
} from '../../../../dev/fake-api/tickets';
import {
  buildFare,
  buildPassenger,
  buildSegment,
  buildTicket,
} from '../../../../dev/fixtures/builders';
import { press, sendLiveMessage, setOnline } from '../../../../dev/testing';
import type { Ticket } from '../../../services/api/types';
import {
  BOOKING_ROW_NAME,
  createTicketApi,
  getButton,
  openDetail,
} from './steps';

async function showTicket(ticket: Ticket) {
  const app = await openDetail(createTicketApi(ticket));
  await screen.findByRole('button', { name: 'Generate' });
  return app;
}

test('a ticket number is read digit by digit', async () => {
  await showTicket(buildTicket());

  expect(
    getButton('Options for Asha Rao, Adult, ticket 0 9 8 1 2 3 4 5 6 7 8 9 0'),
  ).toBeOnTheScreen();
});

test('a booking without an issued ticket cannot be generated or shared', async () => {
  await showTicket(
    buildTicket({ passengers: [buildPassenger({ status: 'void' })] }),
  );

  expect(screen.getByText('This booking is void')).toBeOnTheScreen();
  expect(getButton('Generate')).toBeDisabled();
  expect(getButton('Share as text')).toBeDisabled();
});

test('a void ticket beside an issued one is marked and counts in no total', async () => {
  await showTicket(buildFamilyTicket({ status: 'void' }));

  expect(screen.getByText('Kabir Rao · Void')).toBeOnTheScreen();
  expect(screen.queryByText('₹9,820.00')).toBeNull();
  expect(getButton('Generate')).toBeEnabled();
});

test('a reissue names the replaced ticket and the fare difference', async () => {
  const passenger = buildPassenger({
    replaces_ticket_number: '0981111111111',
    fare: buildFare(),
  });

  await showTicket(buildTicket({ passengers: [passenger] }));

  expect(screen.getByText('Replaces 098 1111111111')).toBeOnTheScreen();
  expect(screen.getByText('Fare difference')).toBeOnTheScreen();
});

test('a shared fare is labelled with its passenger count', async () => {
  await showTicket(
    buildTicket({
      passengers: [buildPassenger(), buildPassenger({ index: 1 })],
    }),
  );

  expect(screen.getByText('Total for 2 passengers')).toBeOnTheScreen();
});

test('an overnight arrival is marked +1', async () => {
  const segment = buildSegment({
    dep: '2027-01-22T22:20',
    arr: '2027-01-23T00:20',
  });

  await showTicket(buildTicket({ segments: [segment] }));

  expect(screen.getByText('00:20 +1')).toBeOnTheScreen();
});

test('a flight with a stop says so', async () => {
  await showTicket(
    buildTicket({ segments: [buildSegment({ stop_count: 1 })] }),
  );

  expect(screen.getByText('2h 20m · 1 stop')).toBeOnTheScreen();
});

test('the email history says who sent what to whom, when, and with what outcome', async () => {
  const email = buildEmailLog({
    format: 'dgca',
    status: 'failed',
    error: 'recipient_refused',
  });

  await openDetail(createTicketApi(undefined, { 'GET /email': [email] }));

  for (const text of [
    'asha@mail.example',
    'DGCA · Asha',
    'By Priya Nair · 10 Jan, 10:05 am',
    'The mail server refused this address. Check it.',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('Share as text passes the trip summary to the share sheet', async () => {
  const { device } = await showTicket(buildTicket());

  await press('Share as text');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Booking reference: AB12CD'),
  );
});

test('a ticket that was voided without a live update is not shared as text', async () => {
  const { api, device } = await showTicket(buildTicket());
  api.respond(
    'GET /tickets/{ticket_id}',
    buildTicket({ passengers: [buildPassenger({ status: 'void' })] }),
  );

  await press('Share as text');

  await screen.findByText(/nothing was shared/);
  expect(device.sharing.shareText).not.toHaveBeenCalled();
});

test('Retry opens a booking that failed to load', async () => {
  const api = createTicketApi();
  api.fail('GET /tickets/{ticket_id}', 'timeout');
  await openDetail(api);
  await screen.findByText("This booking didn't open");
  api.respond('GET /tickets/{ticket_id}', buildTicket());

  await press('Retry');

  expect(await screen.findByText('Delhi to Mumbai')).toBeOnTheScreen();
});

test('a booking that the user may no longer see is removed and leads back to the list', async () => {
  const { api } = await showTicket(buildTicket());
  api.refuse('GET /tickets/{ticket_id}', 404, 'not_found');

  await sendLiveMessage('account');
  await press('Back to tickets');

  expect(
    await screen.findByRole('button', { name: BOOKING_ROW_NAME }),
  ).toBeOnTheScreen();
});

test('going offline clears the booking', async () => {
  const { device } = await showTicket(buildTicket());

  await setOnline(device, false);

  expect(
    screen.queryByText(/Asha|AB12CD/, { includeHiddenElements: true }),
  ).toBeNull();
});

test('the flights of a void booking are not shown as confirmed', async () => {
  await showTicket(
    buildTicket({ passengers: [buildPassenger({ status: 'void' })] }),
  );

  expect(screen.queryByText('Confirmed')).toBeNull();
});
