import type { Me } from '../src/services/api/types';
import { expect, test } from './support';
import { getButton, getField, getTab } from './support/authSteps';

test.beforeEach(async ({ page, signIn }) => {
  await signIn('agent');
  await getTab(page, 'Help').click();
});

test('a search typed key by key finds a question and its answer', async ({
  page,
}) => {
  await page
    .getByRole('searchbox', { name: 'Search questions' })
    .pressSequentially('boarding pass');

  await page.getByRole('button', { name: /^What is in the barcode/ }).click();

  await expect(page.getByRole('button', { expanded: true })).toBeVisible();
  await expect(getButton(page, 'How do I find a ticket?')).toBeHidden();
});

test("feedback reaches the operator's support address", async ({
  page,
  mailbox,
  createApiClient,
}) => {
  const { data: me } = await (await createApiClient('agent')).get<Me>('/me');
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await getField(page, 'Your message').fill('Please add Hindi.');

  await getButton(page, 'Send').click();

  await expect(page.getByText('Your feedback was sent.')).toBeVisible();
  expect((await mailbox.waitForMail(me.support_email)).text).toContain(
    'Please add Hindi.',
  );
});

test('Contact support opens the mail composer', async ({ page, device }) => {
  await page.getByRole('button', { name: 'Contact support' }).click();

  await expect
    .poll(() => device.getOpenedUrls())
    .toEqual([expect.stringMatching(/^mailto:.+\?subject=Farefold%20support/)]);
});

test('Ask us scrolls to the ways of contact', async ({ page }) => {
  await getButton(page, 'How do I find a ticket?').waitFor();

  await getButton(page, 'Ask us').click();

  await expect(
    page.getByRole('button', { name: 'Send feedback' }),
  ).toBeInViewport();
});
