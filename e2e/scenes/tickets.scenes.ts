import type { Me } from '../../src/services/api/types';
import {
  BOOKINGS,
  buildSourceTicket,
  expect,
  getToday,
  test,
} from '../support';
import { getButton } from '../support/authSteps';
import {
  getBookingRow,
  getRadio,
  getSearchField,
  searchFor,
} from '../support/ticketSteps';

const LIST_URL_PATTERN = '**/api/tickets?*';

test('ticket list', async ({ page, signIn, importTickets, capture }) => {
  await signIn('admin');
  await expect(getBookingRow(page, BOOKINGS.family.pnr)).toBeVisible();
  await capture('tickets-list', { isMain: true });

  await importTickets([buildSourceTicket()]);
  await expect(getBookingRow(page, 'ZZ11ZZ')).toContainText('New');
  await capture('tickets-list-new');
});

test('ticket list filters', async ({ page, signIn, capture }) => {
  await signIn('admin');
  await page.getByRole('button', { name: 'PCC:' }).click();
  await expect(page.getByRole('radio', { name: 'BOM3C4D' })).toBeVisible();
  await capture('tickets-pcc-sheet');

  await getButton(page, 'Close').click();
  await page.getByRole('button', { name: 'Ticketing date' }).click();
  await getButton(page, 'Yesterday').click();
  await page.getByRole('button', { name: 'Ticketing date' }).click();
  await expect(getButton(page, 'Previous month')).toBeVisible();
  await capture('tickets-calendar', { isMain: true });

  await getButton(page, 'Close').click();
  await page.getByRole('checkbox', { name: 'Not emailed' }).click();
  await expect(page.getByText(/bookings not emailed/)).toBeVisible();
  await capture('tickets-not-emailed');
});

test('empty day', async ({ page, signIn, capture }) => {
  await page.route(LIST_URL_PATTERN, route =>
    route.continue({
      url: route.request().url().replace(getToday(), getToday(-2)),
    }),
  );
  await signIn('agent');
  await expect(page.getByText('No tickets issued on this date')).toBeVisible();
  await capture('tickets-empty-day', { isMain: true });
});

test('no PCC', async ({ page, signIn, capture }) => {
  await signIn('newAdmin');
  await expect(page.getByText('Add your first PCC')).toBeVisible();
  await capture('tickets-no-pcc');
});

test('no PCC for an agent', async ({
  page,
  signIn,
  createApiClient,
  capture,
}) => {
  const api = await createApiClient('admin');
  for (const pcc of (await api.get<Me>('/me')).data.pccs) {
    await api.delete(`/pccs/${pcc.id}`);
  }
  await signIn('agent');
  await expect(page.getByText('Ask your administrator')).toBeVisible();
  await capture('tickets-no-pcc-agent');
});

test('no default PCC', async ({ page, signIn, capture }) => {
  await signIn('agentWithoutPcc');
  await expect(page.getByText('Choose a PCC')).toBeVisible();
  await capture('tickets-choose-pcc');
});

test('ticket list loading', async ({ page, signIn, capture }) => {
  await page.route(LIST_URL_PATTERN, () => {});
  await signIn('agent');
  await expect(getSearchField(page)).toBeVisible();
  await capture('tickets-loading');
});

test('ticket list failures', async ({ page, signIn, device, capture }) => {
  await page.route(LIST_URL_PATTERN, route => route.abort());
  await signIn('agent');
  await expect(page.getByText("The tickets didn't load")).toBeVisible();
  await capture('tickets-error');

  await device.setOnline(false);
  await expect(page.getByText('Tickets need a connection')).toBeVisible();
  await capture('tickets-offline');
});

test('search', async ({ page, signIn, capture }) => {
  await signIn('agent');
  await getSearchField(page).click();
  await expect(getRadio(page, 'PNR')).toBeChecked();
  await capture('search-start');

  await getSearchField(page).fill('AB12');
  await expect(page.getByText('A PNR has exactly 6')).toBeVisible();
  await capture('search-invalid', { isMain: true });

  await searchFor(page, 'PNR', 'SHARMA');
  await expect(page.getByText('No booking found')).toBeVisible();
  await capture('search-not-found');

  await searchFor(page, 'Name', 'rao');
  await expect(page.getByText(/bookings found/)).toBeVisible();
  await capture('search-matches', { isMain: true });
});

test('failed search', async ({ page, signIn, capture }) => {
  await page.route('**/api/tickets/search?*', route => route.abort());
  await signIn('agent');
  await searchFor(page, 'Name', 'rao');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('search-error');
});
