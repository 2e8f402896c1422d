import type { Locator, Page } from '@playwright/test';

import type { Mailbox } from './mailbox';

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name, exact: true });
}

export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function requestResetCode(
  page: Page,
  email: string,
): Promise<void> {
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').waitFor();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
}

export async function submitNewPassword(
  page: Page,
  code: string,
  password: string,
): Promise<void> {
  await getField(page, 'Code').fill(code);
  await getField(page, 'New password').fill(password);
  await getField(page, 'New password').press('Enter');
}

/** Returns the code as the email prints it. */
export async function readMailedCode(
  mailbox: Mailbox,
  recipient: string,
): Promise<string> {
  const { text = '' } = await mailbox.waitForMail(recipient);
  const [code] = text.match(/\b\d{4} ?\d{4}\b/) ?? [];
  if (!code) {
    throw new Error(`the email to ${recipient} has no 8-digit code: ${text}`);
  }
  return code;
}

export async function signOut(page: Page): Promise<void> {
  await getTab(page, 'Profile').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await getButton(page, 'Sign in').waitFor();
}
