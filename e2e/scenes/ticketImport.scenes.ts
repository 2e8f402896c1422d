import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/paths';
import { expect, test } from '../support';
import { getButton } from '../support/authSteps';
import {
  createImportKey,
  getRow,
  openProfileRow,
  uploadFile,
} from '../support/profileSteps';

function readRecord(name: string): Promise<string> {
  return readFile(
    path.join(ROOT_DIRECTORY, 'server/tests/imports/parsers/records', name),
    'utf8',
  );
}

test('ticket import before connecting', async ({ page, signIn, capture }) => {
  await signIn('admin');
  await openProfileRow(page, 'Ticket import');
  await expect(page.getByText('No keys yet')).toBeVisible();
  await capture('import-first-use', { isMain: true });

  await getButton(page, 'New import key').click();
  await getButton(page, 'Create key').click();
  await expect(page.getByText('Name the key')).toBeVisible();
  await capture('import-new-key');
});

test('ticket import with a key', async ({
  page,
  signIn,
  apiServer,
  capture,
}) => {
  await signIn('admin');
  await openProfileRow(page, 'Ticket import');
  const key = await createImportKey(page, 'Back-office PC');
  await capture('import-key-created', { isMain: true });

  await getButton(page, 'Close').click();
  await expect(page.getByText('Have you saved the key?')).toBeVisible();
  await capture('import-key-unsaved');

  await getButton(page, 'Show the key').click();
  await getButton(page, 'Done').click();
  const oneWay = await readRecord('air/one_way.air');
  await uploadFile(apiServer.url, key, 'AIR_0412.txt', oneWay);
  await uploadFile(
    apiServer.url,
    key,
    'AIR_0413.txt',
    await readRecord('air/itinerary_only.air'),
  );
  await uploadFile(
    apiServer.url,
    key,
    'AIR_0414.txt',
    await readRecord('air/void.air'),
  );
  await uploadFile(
    apiServer.url,
    key,
    'AIR_0415.txt',
    oneWay.slice(0, oneWay.length / 2),
  );
  await expect(getRow(page, "File couldn't be read")).toBeVisible();
  await capture('import', { isMain: true });

  await getRow(page, "File couldn't be read").click();
  await expect(getButton(page, 'Share the reason')).toBeVisible();
  await capture('import-refused');

  await getButton(page, 'Close').click();
  await page
    .getByText('It appears in Tickets within seconds.')
    .scrollIntoViewIfNeeded();
  await capture('import-end');

  await getButton(page, 'Revoke Back-office PC').click();
  await expect(page.getByText('Revoke Back-office PC?')).toBeVisible();
  await capture('import-revoke');
});
