import { TOKEN_STORAGE_KEY } from '../dev/preview/contract';
import { BOOKINGS, expect, LOGINS, test } from './support';
import { getButton, getTab, signOut, submitSignIn } from './support/authSteps';
import { openPreview } from './support/ticketSteps';

test('acceptance check 12: after sign-out the device holds no ticket, PDF or settings data', async ({
  page,
  signIn,
  device,
}) => {
  await signIn('admin');
  await getTab(page, 'Control Panel').click();
  await getTab(page, 'Tickets').click();
  await openPreview(page, BOOKINGS.family.pnr, 'Itinerary');
  await device.waitForSharedFiles(1, () =>
    page.getByRole('button', { name: 'Download PDF' }).click(),
  );
  expect(await device.readStorage()).toEqual([TOKEN_STORAGE_KEY]);
  await getButton(page, 'Back').click();
  await getButton(page, 'Generate').waitFor();
  await getButton(page, 'Back').click();

  await signOut(page);

  await expect.poll(() => device.readStorage()).toEqual([]);
  expect(await device.getTemporaryFileNames()).toEqual([]);
  await expect(page.getByText(BOOKINGS.family.pnr)).toHaveCount(0);
});

test("the next user never sees the previous user's list", async ({
  page,
  signIn,
}) => {
  await signIn('admin');
  await expect(page.getByText(BOOKINGS.family.pnr)).toBeVisible();
  await signOut(page);
  await page.route('**/api/tickets?*', () => {});

  await submitSignIn(page, LOGINS.agent);

  await getTab(page, 'Tickets').waitFor();
  await expect(page.getByText(BOOKINGS.family.pnr)).toHaveCount(0);
});

test('a stored token leads to the list with only /me and /tickets answered', async ({
  page,
  signIn,
}) => {
  await page.route(
    ({ pathname }) => /^\/api\/(?!(me|tickets)$)/.test(pathname),
    () => {},
  );

  await signIn('agent');

  await expect(page.getByText(BOOKINGS.family.pnr)).toBeVisible({
    timeout: 10_000,
  });
});
