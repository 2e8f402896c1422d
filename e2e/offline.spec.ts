import { BOOKINGS, expect, test } from './support';
import { getButton, getTab, signOut } from './support/authSteps';
import { openPreview } from './support/ticketSteps';

const { pnr } = BOOKINGS.family;

test('acceptance check 11: going offline shows a banner and clears the list, and Retry works after reconnecting', async ({
  page,
  signIn,
  device,
}) => {
  await signIn('agent');
  await expect(page.getByText(pnr)).toBeVisible();

  await device.setOnline(false);

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByText(pnr)).toHaveCount(0);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Still no connection.')).toBeVisible();

  // The connection returns before the server does, so that the automatic reload fails.
  await page.route('**/api/tickets?*', route => route.abort());
  await device.setOnline(true);
  await expect(page.getByText("can't be reached")).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Retry').click();

  await expect(page.getByText(pnr)).toBeVisible();
  await expect(page.getByText("You're offline")).toBeHidden();
});

test('reconnecting reloads the list by itself', async ({
  page,
  signIn,
  device,
}) => {
  await signIn('agent');
  await expect(page.getByText(pnr)).toBeVisible();
  await device.setOnline(false);
  await expect(page.getByText(pnr)).toHaveCount(0);

  await device.setOnline(true);

  await expect(page.getByText(pnr)).toBeVisible();
});

test('going offline in Preview leaves no passenger data on any screen', async ({
  page,
  signIn,
  device,
}) => {
  await signIn('agent');
  await openPreview(page, pnr, 'Separate');

  await device.setOnline(false);

  await expect(page.locator('iframe')).toHaveCount(0);
  await expect(page.getByText('Asha')).toHaveCount(0);
});

test('Help has the questions offline without having been opened before', async ({
  page,
  signIn,
  device,
}) => {
  const faqResponse = page.waitForResponse('**/api/faq');
  await signIn('agent');
  await (await faqResponse).finished();
  await getTab(page, 'Help').waitFor();
  await device.setOnline(false);

  await getTab(page, 'Help').click();

  await expect(getButton(page, 'How do I find a ticket?')).toBeVisible();
});

test('signing out offline clears the token', async ({
  page,
  signIn,
  device,
}) => {
  await signIn('agent');
  await getTab(page, 'Help').waitFor();
  await device.setOnline(false);

  await signOut(page);

  await expect.poll(() => device.readStorage()).toEqual([]);
});
