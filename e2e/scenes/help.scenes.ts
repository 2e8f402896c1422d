import { expect, test } from '../support';
import { getButton, getField, getTab } from '../support/authSteps';

const FIRST_QUESTION = 'How do I find a ticket?';

test('help', async ({ page, signIn, device, capture }) => {
  await signIn('admin');
  await getTab(page, 'Help').click();
  await getButton(page, FIRST_QUESTION).click();
  await capture('help', { isMain: true });

  await page.getByRole('radio', { name: 'DGCA' }).click();
  await expect(getButton(page, FIRST_QUESTION)).toBeHidden();
  await capture('help-topic');

  await device.setOnline(false);
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture('help-offline');

  await device.setOnline(true);
  await page.getByRole('searchbox', { name: 'Search questions' }).fill('visa');
  await expect(page.getByText('No matching questions')).toBeVisible();
  await capture('help-no-match', { isMain: true });
});

test('help without the questions', async ({
  page,
  signIn,
  device,
  capture,
}) => {
  await page.route('**/api/faq', () => {});
  await signIn('admin');
  await getTab(page, 'Help').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('help-loading');

  await page.route('**/api/faq', route => route.abort());
  await page.reload();
  await getTab(page, 'Help').click();
  await expect(page.getByText("The questions didn't load")).toBeVisible();
  await capture('help-error');

  await device.setOnline(false);
  await expect(page.getByText('The questions need a connection')).toBeVisible();
  await capture('help-offline-without-questions');
});

test('no mail app', async ({ page, signIn, capture }) => {
  await signIn('admin');
  await getTab(page, 'Help').click();
  await page.evaluate(() => {
    window.open = () => {
      throw new Error('no handler for mailto:');
    };
  });
  await page.getByRole('button', { name: 'Contact support' }).click();
  await expect(page.getByText('No mail app on this phone')).toBeVisible();
  await capture('help-no-mail-app', { isMain: true });
});

test('feedback', async ({ page, signIn, capture }) => {
  await signIn('admin');
  await getTab(page, 'Help').click();
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await getButton(page, 'Send').click();
  await expect(page.getByText('Write a message first.')).toBeVisible();
  await capture('feedback-empty');

  await page.getByRole('radio', { name: 'Idea' }).click();
  await getField(page, 'Your message').fill(
    'Could Preview remember the format that I used last?',
  );
  await capture('feedback', { isMain: true });

  await getButton(page, 'Back').click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await capture('feedback-discard', { isMain: true });

  await getButton(page, 'Keep editing').click();
  await page.route('**/api/feedback', route => route.abort(), { times: 1 });
  await getButton(page, 'Send').click();
  await expect(page.getByText("can't be reached")).toBeVisible();
  await capture('feedback-failed');

  await getButton(page, 'Send').click();
  await expect(page.getByText('Your feedback was sent.')).toBeVisible();
  await capture('feedback-sent');
});
