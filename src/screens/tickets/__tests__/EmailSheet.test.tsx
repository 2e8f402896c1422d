import { screen } from '@testing-library/react-native';

import {
  buildEmailLog,
  buildFamilyTicket,
} from '../../../../dev/fake-api/tickets';
import { buildOverride } from '../../../../dev/fixtures/builders';
import {
  advanceTime,
  type FakeApi,
  fillField,
  press,
  sendLiveMessage,
  setOnline,
} from '../../../../dev/testing';
import { createTicketApi, getButton, openEmailSheet } from './steps';

const FAILED_EMAIL = buildEmailLog({
  status: 'failed',
  error: 'server_unavailable',
});

function openFamilySheet() {
  return openEmailSheet(createTicketApi(buildFamilyTicket()));
}

function listSentValues(api: FakeApi, fieldName: string) {
  return api
    .getRequests('POST /email')
    .map(({ body }) => (body as FormData).getAll(fieldName));
}

function countIdempotencyKeys(api: FakeApi) {
  const keys = api
    .getRequests('POST /email')
    .map(({ headers }) => headers['Idempotency-Key']);
  return { requestCount: keys.length, keyCount: new Set(keys).size };
}

async function sendToEachPassenger() {
  await press('Each passenger');
  await fillField('Kabir Rao', 'kabir@mail.example');
  await press('Send 2 emails');
}

test('the known address gets every selected PDF in one email', async () => {
  const { api } = await openFamilySheet();

  await press('Send');

  expect(listSentValues(api, 'recipient')).toEqual([['asha@mail.example']]);
  expect(listSentValues(api, 'pdf')).toEqual([
    ['AB12CD-RAO-ASHA.pdf', 'AB12CD-RAO-KABIR.pdf'],
  ]);
});

test('an invalid address is refused beside its field', async () => {
  const { api } = await openFamilySheet();
  await fillField('To', 'asha@mail');

  await press('Send');

  expect(screen.getByText(/Enter an address like/)).toBeOnTheScreen();
  expect(api.getRequests('POST /email')).toEqual([]);
});

test('the sheet shows Sending until the log says sent', async () => {
  const { api } = await openFamilySheet();
  api.respond('GET /email/{email_id}', buildEmailLog({ status: 'queued' }));
  await press('Send');
  await advanceTime(3000);
  expect(getButton('Sending')).toBeDisabled();

  api.respond('GET /email/{email_id}', buildEmailLog());

  expect(await screen.findByText('Email sent')).toBeOnTheScreen();
});

test('the PDFs are deleted after a failed request', async () => {
  const { api, device } = await openFamilySheet();
  api.fail('POST /email', 'unreachable');

  await press('Send');

  await screen.findByRole('button', { name: 'Retry' });
  expect(device.state.files.size).toBe(0);
});

test('Retry after a failed send is a new request', async () => {
  const { api } = await openFamilySheet();
  api.respond('GET /email/{email_id}', FAILED_EMAIL);
  await press('Send');

  await press('Retry');

  expect(countIdempotencyKeys(api)).toEqual({ requestCount: 2, keyCount: 2 });
});

test('Retry after a timeout repeats the idempotency key', async () => {
  const { api } = await openFamilySheet();
  api.fail('POST /email', 'timeout');
  await press('Send');

  await press('Retry');

  expect(countIdempotencyKeys(api)).toEqual({ requestCount: 2, keyCount: 1 });
});

test('the key of a timed-out email outlives the sheet', async () => {
  const { api } = await openFamilySheet();
  api.fail('POST /email', 'timeout');
  await press('Send');
  await press('Close');

  await press('Email');
  await press('Send');

  expect(countIdempotencyKeys(api)).toEqual({ requestCount: 2, keyCount: 1 });
});

test('the hourly limit gives the first whole minute after it lifts', async () => {
  const { api } = await openFamilySheet();
  api.refuse('POST /email', 429, 'email_limit_reached', {
    'retry-after': '1500',
  });
  jest.setSystemTime(new Date(2027, 0, 10, 14, 0, 30));

  await press('Send');

  expect(
    await screen.findByText('You can send more emails from 2:26 pm.'),
  ).toBeOnTheScreen();
});

test('each passenger gets only their own PDF', async () => {
  const { api } = await openFamilySheet();

  await sendToEachPassenger();

  expect(listSentValues(api, 'recipient')).toEqual([
    ['asha@mail.example'],
    ['kabir@mail.example'],
  ]);
  expect(listSentValues(api, 'pdf')).toEqual([
    ['AB12CD-RAO-ASHA.pdf'],
    ['AB12CD-RAO-KABIR.pdf'],
  ]);
});

test('nobody is emailed while one passenger has no address', async () => {
  const { api } = await openFamilySheet();
  await press('Each passenger');

  await press('Send 2 emails');

  expect(screen.getByText('Enter an email address.')).toBeOnTheScreen();
  expect(api.getRequests('POST /email')).toEqual([]);
});

test("one passenger's Retry sends only their email again", async () => {
  const { api } = await openFamilySheet();

  api.respond('GET /email/{email_id}', ({ path }) =>
    path === '/email/email-2'
      ? { ...FAILED_EMAIL, id: 'email-2' }
      : buildEmailLog(),
  );
  await sendToEachPassenger();

  await press('Retry for Kabir Rao');

  expect(listSentValues(api, 'recipient').flat()).toEqual([
    'asha@mail.example',
    'kabir@mail.example',
    'kabir@mail.example',
  ]);
});

test('a ticket that is voided while the sheet is open is not attached', async () => {
  const { api } = await openFamilySheet();
  api.respond(
    'GET /tickets/{ticket_id}',
    buildFamilyTicket({ status: 'void' }),
  );
  await sendLiveMessage('tickets');

  await press('Send');

  expect(listSentValues(api, 'ticket_numbers')).toEqual([['0981234567890']]);
});

test('Send is disabled offline', async () => {
  const { device } = await openFamilySheet();

  await setOnline(device, false);

  expect(getButton('Send')).toBeDisabled();
});

test('a message typed before going offline is sent after reconnecting', async () => {
  const { api, device } = await openFamilySheet();
  await fillField('Message (optional)', 'Bon voyage');
  await setOnline(device, false);
  await setOnline(device, true);
  await advanceTime(100);

  await press('Send');

  expect(listSentValues(api, 'message')).toEqual([['Bon voyage']]);
});

test('closing with a typed message asks first', async () => {
  await openFamilySheet();
  await fillField('Message (optional)', 'Bon voyage');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a fare that was hidden without a live update is not emailed', async () => {
  const { api } = await openFamilySheet();
  api.respond(
    'GET /tickets/{ticket_id}',
    buildFamilyTicket({ override: buildOverride({ hide_fare: true }) }),
  );

  await press('Send');

  await screen.findByText(/has just changed/);
  expect(api.getRequests('POST /email')).toEqual([]);
});

test("another passenger's email status does not stop an email", async () => {
  const { api } = await openFamilySheet();
  api.respond(
    'GET /tickets/{ticket_id}',
    buildFamilyTicket({ email_status: 'sent' }),
  );

  await press('Send');

  expect(await screen.findByText('Email sent')).toBeOnTheScreen();
});
