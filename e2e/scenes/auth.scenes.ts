import { TOKEN_STORAGE_KEY } from '../../dev/preview/contract';
import { expect, LOGINS, test } from '../support';
import {
  getButton,
  readMailedCode,
  requestResetCode,
  submitNewPassword,
  submitSignIn,
} from '../support/authSteps';

const WRONG_LOGIN = { ...LOGINS.admin, password: 'not the password' };

test('sign in', async ({ page, device, capture }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await capture('sign-in', { isMain: true });

  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Enter your password.')).toBeVisible();
  await capture('sign-in-missing-input');

  await submitSignIn(page, WRONG_LOGIN);
  await expect(page.getByText("don't match")).toBeVisible();
  await capture('sign-in-wrong-password', { isMain: true });

  await device.setOnline(false);
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture('sign-in-offline');
});

test('sign in after too many attempts', async ({ page, capture }) => {
  await page.goto('/');
  await expect(async () => {
    await submitSignIn(page, WRONG_LOGIN);
    await expect(page.getByRole('alert')).toContainText('Too many attempts', {
      timeout: 100,
    });
  }).toPass({ intervals: [0] });
  await capture('sign-in-too-many-attempts');
});

test('sign in without an answer', async ({ page, capture }) => {
  await page.route('**/api/auth/sign-in', () => {});
  await page.goto('/');
  await submitSignIn(page, LOGINS.admin);
  await expect(getButton(page, 'Sign in')).toBeDisabled();
  await capture('sign-in-busy');

  await expect(page.getByText('took too long')).toBeVisible({
    timeout: 30_000,
  });
  await capture('sign-in-timeout');
});

test('sign in after expiry', async ({ page, capture }) => {
  await page.addInitScript(
    key => localStorage.setItem(key, 'expired'),
    TOKEN_STORAGE_KEY,
  );
  await page.goto('/');
  await expect(page.getByText('You were signed out')).toBeVisible();
  await capture('sign-in-signed-out', { isMain: true });
});

test('reset', async ({ page, capture }) => {
  await page.goto('/');
  await getButton(page, 'Forgot password?').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await capture('reset', { isMain: true });

  await getButton(page, 'Back').click();
  await requestResetCode(page, LOGINS.admin.email);
  await expect(page.getByText('Check your email')).toBeVisible();
  await capture('reset-confirmation', { isMain: true });
});

test('set password', async ({ page, mailbox, capture }) => {
  await page.goto('/');
  await requestResetCode(page, LOGINS.admin.email);
  await getButton(page, 'Enter the code').click();
  await expect(page.getByText('Choose a new password')).toBeVisible();
  await capture('set-password', { isMain: true });

  await submitNewPassword(page, '00000000', 'short');
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  await capture('set-password-weak');

  await submitNewPassword(page, '00000000', 'monsoon window seat');
  await expect(page.getByText('wrong or has expired')).toBeVisible();
  await capture('set-password-wrong-code');

  await submitNewPassword(
    page,
    await readMailedCode(mailbox, LOGINS.admin.email),
    'monsoon window seat',
  );
  await expect(page.getByText('Your password is set.')).toBeVisible();
  await capture('set-password-done');
});

test('invitation', async ({ page, capture }) => {
  await page.goto('/');
  await getButton(page, 'I have an invitation code').click();
  await expect(page.getByText('Welcome to Farefold')).toBeVisible();
  await capture('invitation');
});

test('start without the account', async ({ page, signIn, device, capture }) => {
  await page.route('**/api/me', () => {});
  await signIn('admin');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('start-loading');

  await page.route('**/api/me', route => route.abort());
  await page.reload();
  await expect(page.getByText("can't be reached")).toBeVisible();
  await capture('start-unreachable');

  await device.setOnline(false);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Still no connection.')).toBeVisible();
  await capture('start-offline', { isMain: true });
});

test('rendering error', async ({ page, signIn, capture }) => {
  // React logs the error that the boundary catches, which would fail the scene.
  await page.addInitScript(() => {
    console.error = () => {};
  });
  await page.route('**/api/me', route =>
    route.fulfill({ json: { seconds_until_tomorrow: 600 } }),
  );
  await signIn('admin');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('rendering-error');
});
