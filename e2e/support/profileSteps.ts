import type { Locator, Page } from '@playwright/test';

import { createAnonymousClient } from '../../dev/apiClient';
import { getButton, getField, getTab } from './authSteps';

/** A pressable row, whose accessible name starts with `title` and continues with its subtitle. */
export function getRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

export function getDialogButton(page: Page, name: string): Locator {
  return page
    .getByRole('dialog')
    .last()
    .getByRole('button', { name, exact: true });
}

export async function openProfileRow(page: Page, title: string): Promise<void> {
  await getTab(page, 'Profile').click();
  await getRow(page, title).click();
}

export async function openMember(page: Page, name: string): Promise<void> {
  await openProfileRow(page, 'Team');
  await getRow(page, name).click();
}

export async function chooseOption(
  page: Page,
  fieldLabel: string,
  optionLabel: string,
): Promise<void> {
  await getRow(page, `${fieldLabel}:`).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: optionLabel })
    .click();
}

export async function submitPcc(page: Page, code: string): Promise<void> {
  await getButton(page, 'Add a PCC').click();
  await getField(page, 'PCC').fill(code);
  await getDialogButton(page, 'Add PCC').click();
}

export async function fillInvitation(
  page: Page,
  { name, email }: { name: string; email: string },
): Promise<void> {
  await getButton(page, 'Invite someone').click();
  await getField(page, 'Name').fill(name);
  await getField(page, 'Email').fill(email);
}

/** Creates a key in Ticket import, and returns it from the sheet, which stays open. */
export async function createImportKey(
  page: Page,
  label: string,
): Promise<string> {
  await getButton(page, 'New import key').click();
  await getField(page, 'Key name').fill(label);
  await getButton(page, 'Create key').click();
  return page.getByText(/^ffk_/).innerText();
}

/** Sends a file as the upload script does, and returns the HTTP status. */
export async function uploadFile(
  apiUrl: string,
  key: string,
  fileName: string,
  content: string,
): Promise<number> {
  const response = await createAnonymousClient(apiUrl).post(
    '/imports',
    content,
    {
      params: { file_name: fileName },
      headers: {
        Authorization: `Bearer ${key}`,
        'Content-Type': 'application/octet-stream',
      },
      validateStatus: null,
    },
  );
  return response.status;
}
