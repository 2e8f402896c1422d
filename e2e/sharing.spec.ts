import type { ParsedMail } from 'mailparser';

import type { EmailLog } from '../src/services/api/types';
import { BOOKINGS, expect, findTicket, getToday, test } from './support';
import { getButton, getField } from './support/authSteps';
import { readPdf } from './support/pdf';
import {
  getBookingRow,
  getRadio,
  openEmailSheet,
  openPreview,
} from './support/ticketSteps';

const FAMILY_PAYLOADS = [
  'K7QX2M|0982154867301|RAO/ASHA MS',
  'K7QX2M|0982154867302|RAO/KABIR MSTR',
  'K7QX2M|0982154867303|RAO/MIRA MISS',
].map(payload => `${payload}|${getToday()}`);
const VIKRAM_ADDRESS = 'vikram.menon@mail.example';

async function readBarcodes(pdfs: { content: Buffer }[]): Promise<string[][]> {
  return Promise.all(
    pdfs.map(async pdf => (await readPdf(pdf.content)).barcodes),
  );
}

function listPdfs(mail: ParsedMail): ParsedMail['attachments'] {
  return mail.attachments.filter(
    ({ contentType }) => contentType === 'application/pdf',
  );
}

test('acceptance check 5: three passengers in Separate format give three documents, each with a barcode', async ({
  page,
  signIn,
  device,
}) => {
  await signIn('agent');

  const frame = await openPreview(page, BOOKINGS.family.pnr, 'Separate');
  const files = await device.waitForSharedFiles(3, () =>
    getButton(page, 'Download PDF').click(),
  );

  await expect(
    frame.locator('article.sheet', {
      has: frame.getByRole('img', { name: 'Ticket barcode' }),
    }),
  ).toHaveCount(3);
  expect((await readBarcodes(files)).sort()).toEqual(
    FAMILY_PAYLOADS.map(payload => [payload]),
  );
});

test('no temporary file is left after Download PDF', async ({
  page,
  signIn,
  device,
}) => {
  await signIn('agent');
  await openPreview(page, BOOKINGS.international.pnr, 'Itinerary');

  await device.waitForSharedFiles(1, () =>
    getButton(page, 'Download PDF').click(),
  );

  await expect.poll(() => device.getTemporaryFileNames()).toEqual([]);
});

test('acceptance check 9: an emailed PDF is logged as sent and reaches the recipient', async ({
  page,
  signIn,
  mailbox,
  createApiClient,
}) => {
  await signIn('agent');
  await openEmailSheet(page, BOOKINGS.family.pnr, 'All in one');
  await getField(page, 'To').fill('traveller@mail.example');
  await getField(page, 'Message (optional)').fill('Enjoy Mumbai');

  await getButton(page, 'Send').click();

  await expect(page.getByText('Email sent')).toBeVisible();
  const api = await createApiClient('agent');
  const params = { ticket_id: (await findTicket(api, BOOKINGS.family.pnr)).id };
  expect((await api.get<EmailLog[]>('/email', { params })).data).toMatchObject([
    {
      recipient: 'traveller@mail.example',
      format: 'all_in_one',
      status: 'sent',
    },
  ]);
  const mail = await mailbox.waitForMail('traveller@mail.example');
  expect(mail.text).toContain('Enjoy Mumbai');
  expect(await readBarcodes(listPdfs(mail))).toEqual([FAMILY_PAYLOADS]);
});

test('from the loaded list, a ticket with a known address is emailed in four taps', async ({
  page,
  signIn,
  mailbox,
}) => {
  await signIn('agent');

  await getBookingRow(page, BOOKINGS.international.pnr).tap();
  await getButton(page, 'Generate').tap();
  await getButton(page, 'Email').tap();
  await getButton(page, 'Send').tap();

  const mail = await mailbox.waitForMail(VIKRAM_ADDRESS);
  expect(listPdfs(mail).map(pdf => pdf.filename)).toEqual([
    'P4WN8D-MENON-VIKRAM.pdf',
  ]);
});

test('each passenger receives only their own ticket', async ({
  page,
  signIn,
  mailbox,
}) => {
  await signIn('agent');
  await openPreview(page, BOOKINGS.family.pnr, 'Separate');
  await page.getByRole('checkbox', { name: 'Mira' }).click();
  await getButton(page, 'Email').click();
  await getRadio(page, 'Each passenger').click();
  await getField(page, 'Kabir Rao').fill('kabir.rao@mail.example');

  await getButton(page, 'Send 2 emails').click();

  for (const [index, address] of [
    'asha.rao@mail.example',
    'kabir.rao@mail.example',
  ].entries()) {
    const pdfs = listPdfs(await mailbox.waitForMail(address));
    expect(await readBarcodes(pdfs)).toEqual([[FAMILY_PAYLOADS[index]]]);
  }
});

test('Retry delivers an email that the mail server refused', async ({
  page,
  signIn,
  mailbox,
}) => {
  await mailbox.setRejecting(true);
  await signIn('agent');
  await openEmailSheet(page, BOOKINGS.international.pnr);
  await getButton(page, 'Send').click();
  await expect(page.getByText("The email wasn't sent")).toBeVisible();
  await mailbox.setRejecting(false);

  await getButton(page, 'Retry').click();

  expect(listPdfs(await mailbox.waitForMail(VIKRAM_ADDRESS))).toHaveLength(1);
});

test('Retry after a lost response sends no second email', async ({
  page,
  signIn,
  mailbox,
}) => {
  await page.route(
    '**/api/email',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await signIn('agent');
  await openEmailSheet(page, BOOKINGS.international.pnr);
  await getButton(page, 'Send').click();

  await getButton(page, 'Retry').click();

  await expect(page.getByText('Email sent')).toBeVisible();
  expect(await mailbox.readMails()).toHaveLength(1);
});

test('an address that only the server refuses is named as the cause', async ({
  page,
  signIn,
}) => {
  await signIn('agent');
  await openEmailSheet(page, BOOKINGS.international.pnr);
  await getField(page, 'To').fill('vikram..menon@mail.example');

  await getButton(page, 'Send').click();

  await expect(
    page.getByText("Email can't be sent to this address."),
  ).toBeVisible();
});
