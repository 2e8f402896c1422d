import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildTicketSummary } from '../../../../dev/fixtures/builders';
import {
  advanceTime,
  buildMe,
  type FakeApi,
  press,
  renderApp,
  sendLiveMessage,
} from '../../../../dev/testing';
import type { TicketSummary } from '../../../services/api/types';
import { createTicketApi, getButton } from './steps';

const OTHER_BOOKING = buildTicketSummary({ id: 'ticket-2', pnr: 'ZZ11ZZ' });

async function renderList(summaries: TicketSummary[], me = buildMe()) {
  const api = createTicketApi(undefined, {
    'GET /tickets': summaries,
    'GET /me': me,
  });
  await renderApp({ api });
  await screen.findByRole('heading', { name: 'Tickets' });
  await advanceTime(10);
  return api;
}

function getLastListParams(api: FakeApi) {
  return api.getRequests('GET /tickets').at(-1)?.params;
}

test("the default PCC's list of today loads by itself", async () => {
  const api = await renderList([]);

  expect(getLastListParams(api)).toEqual({
    pcc: 'DEL1A2B',
    date: '2027-01-10',
  });
});

test('a row spells its PNR and airports out for a screen reader', async () => {
  await renderList([
    buildTicketSummary({
      route: 'DEL-BOM/PNQ-DEL',
      passenger_count: 3,
      ticket_count: 3,
    }),
  ]);

  expect(
    getButton(
      'A B 1 2 C D, Asha Rao, and 2 others, D E L to B O M, then P N Q to D E L, 3 tickets, Issued 9:32 am',
    ),
  ).toBeOnTheScreen();
});

test('the heading counts bookings and tickets', async () => {
  await renderList([buildTicketSummary({ ticket_count: 3 }), OTHER_BOOKING]);

  expect(
    screen.getByText('2 bookings · 4 tickets issued today'),
  ).toBeOnTheScreen();
});

test.each([
  ['Void', { inactive_status: 'void', issued_ticket_count: 0 }],
  ['Partly void', { inactive_status: 'void', issued_ticket_count: 1 }],
  ['Sent', { email_status: 'sent' }],
  ['Email failed', { email_status: 'failed' }],
] as const)(
  'the badge %j marks a booking with %j',
  async (label, overrides) => {
    await renderList([buildTicketSummary(overrides)]);

    expect(screen.getByText(label)).toBeOnTheScreen();
  },
);

test('only a booking that arrives while the list is open is New', async () => {
  const api = await renderList([buildTicketSummary()]);
  api.respond('GET /tickets', [OTHER_BOOKING, buildTicketSummary()]);

  await sendLiveMessage('tickets');

  expect(
    await screen.findByRole('button', { name: /, New,/ }),
  ).toHaveTextContent(/ZZ11ZZ/);
});

test("another PCC's bookings are not New", async () => {
  const api = await renderList([buildTicketSummary()]);
  api.respond('GET /tickets', [OTHER_BOOKING]);

  await press(/^PCC:/);
  await press(/BOM3C4D/);

  await screen.findByText('ZZ11ZZ');
  expect(screen.queryByText('New')).toBeNull();
});

test('Not emailed leaves out sent and void bookings', async () => {
  await renderList([
    buildTicketSummary({ id: '1', pnr: 'SENT01', email_status: 'sent' }),
    buildTicketSummary({
      id: '2',
      pnr: 'VOID01',
      inactive_status: 'void',
      issued_ticket_count: 0,
    }),
    buildTicketSummary({ id: '3', pnr: 'FAIL01', email_status: 'failed' }),
    buildTicketSummary({ id: '4', pnr: 'PART01', email_status: 'partly_sent' }),
    buildTicketSummary({ id: '5', pnr: 'NONE01' }),
  ]);

  await press('Not emailed');

  const pnrs = screen
    .getAllByText(/^[A-Z]{4}01$/)
    .map(text => text.props.children);
  expect(pnrs.sort()).toEqual(['FAIL01', 'NONE01', 'PART01']);
});

test('a day without tickets says so', async () => {
  await renderList([]);

  expect(
    screen.getByText('No tickets issued on this date for this PCC.'),
  ).toBeOnTheScreen();
});

test('no list loads for a user without a default PCC', async () => {
  const api = await renderList([], buildMe({ user: { default_pcc: null } }));

  expect(api.getRequests('GET /tickets')).toEqual([]);
});

test('choosing a PCC loads its list for a user without a default', async () => {
  const api = await renderList([], buildMe({ user: { default_pcc: null } }));

  await press(/BOM3C4D/);

  expect(getLastListParams(api)?.pcc).toBe('BOM3C4D');
});

test('a chosen PCC that is taken away gives way to the default', async () => {
  const api = await renderList([]);
  await press(/^PCC:/);
  await press(/BOM3C4D/);
  api.respond('GET /me', buildMe({ pccs: buildMe().pccs.slice(0, 1) }));

  await sendLiveMessage('account');

  expect(await screen.findByText('DEL1A2B')).toBeOnTheScreen();
});

test('an agent without any PCC is told to ask the administrator', async () => {
  await renderList(
    [],
    buildMe({ pccs: [], user: { role: 'agent', default_pcc: null } }),
  );

  expect(screen.getByText(/Ask your administrator/)).toBeOnTheScreen();
});

test('a calendar day loads its list', async () => {
  const api = await renderList([]);

  await press(/^Ticketing date/);
  await press('Tuesday 5 January 2027');

  expect(getLastListParams(api)?.date).toBe('2027-01-05');
});

test("the calendar stops at the agency's today", async () => {
  await renderList([], buildMe({ today: '2031-03-14' }));

  await press(/^Ticketing date/);

  expect(
    screen.getByRole('radio', { name: 'Friday 14 March 2031' }),
  ).toBeEnabled();
  expect(
    screen.getByRole('radio', { name: 'Saturday 15 March 2031' }),
  ).toBeDisabled();
  expect(getButton('Next month')).toBeDisabled();
});

test("today's list moves on at the agency's midnight", async () => {
  const api = await renderList([], buildMe({ seconds_until_tomorrow: 10 }));
  api.respond('GET /me', buildMe({ today: '2027-01-11' }));

  await advanceTime(12_000);

  expect(getLastListParams(api)?.date).toBe('2027-01-11');
});

test('pulling down reloads the list', async () => {
  const api = await renderList([]);
  api.respond('GET /tickets', [OTHER_BOOKING]);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('ZZ11ZZ')).toBeOnTheScreen();
});

test('a failed reload keeps the list and warns that it may be out of date', async () => {
  const api = await renderList([OTHER_BOOKING]);
  api.fail('GET /tickets', 'timeout');

  await sendLiveMessage('tickets');

  expect(await screen.findByText('This may be out of date')).toBeOnTheScreen();
  expect(screen.getByText('ZZ11ZZ')).toBeOnTheScreen();
});
