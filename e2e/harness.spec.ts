import type { Me, TicketSummary } from '../src/services/api/types';
import {
  BOOKINGS,
  buildSourceTicket,
  expect,
  findTicket,
  getToday,
  LOGINS,
  test,
} from './support';
import { PDF_PATH } from '../dev/preview/contract';
import { createAnonymousClient } from '../dev/apiClient';

const TODAY_QUERY = { params: { pcc: 'DEL1A2B', date: getToday() } };

test('every login of the seed signs in', async ({ createApiClient }) => {
  for (const loginName of Object.keys(LOGINS) as (keyof typeof LOGINS)[]) {
    const api = await createApiClient(loginName);

    const { data: me } = await api.get<Me>('/me');

    expect(me.user.display_name).toBe(LOGINS[loginName].name);
  }
});

test('the seed has the named bookings', async ({ createApiClient }) => {
  const api = await createApiClient('agent');

  const ticket = await findTicket(api, BOOKINGS.exactTotal.pnr);

  expect(ticket.fare.total).toBe('5000.00');
});

test('a reset removes an imported booking', async ({
  apiServer,
  createApiClient,
  importTickets,
}) => {
  const countBookings = async () => {
    const api = await createApiClient('agent');
    return (await api.get<TicketSummary[]>('/tickets', TODAY_QUERY)).data
      .length;
  };
  await importTickets([buildSourceTicket()]);
  expect(await countBookings()).toBe(15);

  await createAnonymousClient(apiServer.url).post('/dev/reset');

  expect(await countBookings()).toBe(14);
});

test('the sink receives the mail that the server sends', async ({
  request,
  mailbox,
}) => {
  await request.post('/api/auth/reset', {
    data: { email: LOGINS.agent.email },
  });

  const mail = await mailbox.waitForMail(LOGINS.agent.email);

  expect(mail.text).toMatch(/\d{4} ?\d{4}/);
});

test('the preview prints HTML as a PDF', async ({ request }) => {
  const response = await request.post(PDF_PATH, { data: '<p>Ticket</p>' });

  expect(await response.text()).toMatch(/^%PDF-/);
});

test('a stored token opens the app signed in', async ({ page, signIn }) => {
  await signIn('agent');

  await expect(page.getByText(BOOKINGS.family.pnr)).toBeVisible();
});
