import type { Page } from '@playwright/test';

import { BOOKINGS, expect, test } from '../support';
import { getButton, getField } from '../support/authSteps';
import {
  getBookingRow,
  openBooking,
  openPassengerOptions,
  searchFor,
} from '../support/ticketSteps';

const DETAIL_URL_PATTERN = /\/api\/tickets\/[0-9a-f-]{36}$/;

async function scrollToSection(page: Page, title: string): Promise<void> {
  await page
    .getByRole('heading', { name: title, exact: true })
    .evaluate(heading => {
      heading.style.scrollMarginTop = '16px';
      heading.scrollIntoView();
    });
}

test('family', async ({ page, signIn, capture }) => {
  await signIn('agent');
  await openBooking(page, BOOKINGS.family.pnr);
  await capture('detail-family', { isMain: true });

  await scrollToSection(page, 'Seats, meals and baggage');
  await capture('detail-services', { isMain: true });

  await scrollToSection(page, 'Email history');
  await expect(page.getByText('Not emailed yet')).toBeVisible();
  await capture('detail-conditions');
});

test('overnight connection', async ({ page, signIn, capture }) => {
  await signIn('agent');
  await openBooking(page, BOOKINGS.overnightConnection.pnr);
  await scrollToSection(page, 'Flights');
  await expect(page.getByText(/layover in/)).toBeVisible();
  await capture('detail-connection', { isMain: true });
});

for (const [sceneName, bookingName] of [
  ['detail-void', 'void'],
  ['detail-partly-void', 'partlyVoid'],
  ['detail-reissue', 'reissue'],
  ['detail-without-flights', 'plain'],
] as const) {
  test(sceneName, async ({ page, signIn, capture }) => {
    await signIn('agent');
    await searchFor(page, 'Ticket no.', BOOKINGS[bookingName].ticketNumber);
    await expect(getButton(page, 'Generate')).toBeVisible();
    await capture(sceneName);
  });
}

test('passenger options', async ({ page, signIn, capture }) => {
  await signIn('agent');
  await openBooking(page, BOOKINGS.sharedFare.pnr);
  await openPassengerOptions(page, 'Joel Fernandes');
  await page.getByRole('switch', { name: 'Hide fare' }).click();
  await getField(page, 'Service fee').fill('1,250');
  await getField(page, 'Note').fill('Wheelchair booked at both airports');
  await capture('detail-override-sheet', { isMain: true });

  await getButton(page, 'Close').click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await capture('detail-override-discard', { isMain: true });

  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Passenger options saved')).toBeVisible();
  await capture('detail-override-applied');

  await openPassengerOptions(page, 'Joel Fernandes');
  await getButton(page, 'Reset to agency settings').click();
  await expect(page.getByText('Reset these options?')).toBeVisible();
  await capture('detail-override-reset');
});

test('ticket detail loading', async ({ page, signIn, capture }) => {
  await page.route(DETAIL_URL_PATTERN, () => {});
  await signIn('agent');
  await getBookingRow(page, BOOKINGS.family.pnr).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('detail-loading');
});

test('ticket detail failures', async ({ page, signIn, capture }) => {
  await page.route(DETAIL_URL_PATTERN, route => route.abort());
  await signIn('agent');
  await getBookingRow(page, BOOKINGS.family.pnr).click();
  await expect(page.getByText("This booking didn't open")).toBeVisible();
  await capture('detail-error');

  await page.route(DETAIL_URL_PATTERN, route =>
    route.fulfill({ status: 404, json: { code: 'not_found', detail: '' } }),
  );
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Back to tickets')).toBeVisible();
  await capture('detail-not-found');
});

test('ticket detail offline', async ({ page, signIn, device, capture }) => {
  await signIn('agent');
  await openBooking(page, BOOKINGS.family.pnr);
  await device.setOnline(false);
  await expect(getButton(page, 'Generate')).toBeHidden();
  await capture('detail-offline');
});

test('nine passengers', async ({ page, signIn, capture }) => {
  const { pnr } = BOOKINGS.ninePassengers;
  await signIn('agent');
  await getBookingRow(page, BOOKINGS.family.pnr).hover();
  await page.mouse.wheel(0, 900);
  await expect(getBookingRow(page, pnr)).toBeInViewport();
  await capture('tickets-list-scrolled', { isMain: true });

  await getBookingRow(page, pnr).click();
  await expect(getButton(page, 'Generate')).toBeVisible();
  await capture('detail-nine-passengers');

  await scrollToSection(page, 'Flights');
  await capture('detail-nine-passengers-flights');
});
