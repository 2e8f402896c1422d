import { buildSourceTicket, expect, test } from './support';
import { getButton } from './support/authSteps';
import {
  createImportKey,
  getDialogButton,
  getRow,
  openProfileRow,
  uploadFile,
} from './support/profileSteps';

const TICKET_FILE = JSON.stringify(buildSourceTicket());

test('a new key imports a file, and no longer does once it is revoked', async ({
  page,
  signIn,
  apiServer,
}) => {
  await signIn('admin');
  await openProfileRow(page, 'Ticket import');
  const key = await createImportKey(page, 'Back office');
  await getButton(page, 'Done').click();

  expect(await uploadFile(apiServer.url, key, 'ticket.json', TICKET_FILE)).toBe(
    200,
  );
  await expect(
    page.getByText('1 ticket imported', { exact: true }),
  ).toBeVisible();

  await getButton(page, 'Revoke Back office').click();
  await getDialogButton(page, 'Revoke').click();
  await expect(page.getByText('No keys yet')).toBeVisible();

  expect(await uploadFile(apiServer.url, key, 'ticket.json', TICKET_FILE)).toBe(
    401,
  );
});

test('a refused file is listed with its reason', async ({
  page,
  signIn,
  apiServer,
}) => {
  await signIn('admin');
  await openProfileRow(page, 'Ticket import');
  const key = await createImportKey(page, 'Back office');
  await getButton(page, 'Done').click();

  await uploadFile(
    apiServer.url,
    key,
    'ticket.json',
    JSON.stringify(buildSourceTicket({ pnr: 'AB12' })),
  );

  await getRow(page, "File couldn't be read").click();
  await expect(page.getByRole('dialog')).toContainText('pnr');
});

test('a PCC that arrived with an import can be added from its notice', async ({
  page,
  signIn,
}) => {
  await signIn('newAdmin');
  await openProfileRow(page, 'Ticket import');

  await getButton(page, 'Add DEL1A2B').click();
  await getDialogButton(page, 'Add PCC').click();

  await expect(page.getByText('DEL1A2B was added.')).toBeVisible();
  await expect(getButton(page, 'Add DEL1A2B')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getRow(page, 'DEL1A2B')).toBeVisible();
});
