import { BOOKINGS, expect, test } from '../support';
import { getButton, getField } from '../support/authSteps';
import {
  chooseFormat,
  getBookingRow,
  getRadio,
  openBooking,
  openEmailSheet,
  openPreview,
} from '../support/ticketSteps';

test('preview formats', async ({ page, signIn, capture }) => {
  await signIn('agent');
  await openPreview(page, BOOKINGS.family.pnr);
  await page.getByRole('checkbox', { name: 'Mira' }).click();
  await capture('preview-separate', { isMain: true });

  await page.getByRole('checkbox', { name: 'Asha' }).click();
  await page.getByRole('checkbox', { name: 'Kabir' }).click();
  await expect(page.getByText('Choose a passenger')).toBeVisible();
  await capture('preview-none-selected');

  await chooseFormat(page, 'All in one');
  await capture('preview-all-in-one');
  await chooseFormat(page, 'Itinerary');
  await capture('preview-itinerary');
  await chooseFormat(page, 'DGCA');
  await capture('preview-dgca', { isMain: true });
});

test('preview loading', async ({ page, signIn, capture }) => {
  await page.route('**/api/uploads/*', () => {});
  await signIn('agent');
  await openBooking(page, BOOKINGS.family.pnr);
  await getButton(page, 'Generate').click();
  await expect(getButton(page, 'Download PDF')).toBeDisabled();
  await capture('preview-loading');
});

test('preview failures', async ({ page, signIn, device, capture }) => {
  await page.route('**/api/uploads/*', route => route.abort());
  await signIn('agent');
  await openBooking(page, BOOKINGS.family.pnr);
  await getButton(page, 'Generate').click();
  await expect(page.getByText("The preview didn't load")).toBeVisible();
  await capture('preview-error');

  await device.setOnline(false);
  await expect(page.getByText("The preview didn't load")).toBeHidden();
  await capture('preview-offline');
});

test('PDF creation', async ({ page, signIn, device, capture }) => {
  await signIn('agent');
  await openPreview(page, BOOKINGS.international.pnr);
  await device.failPdfCreation();
  await getButton(page, 'Download PDF').click();
  await expect(page.getByText("The PDF couldn't be created")).toBeVisible();
  await capture('preview-pdf-failed');

  await device.suspendPdfCreation();
  await getButton(page, 'Download PDF').click();
  await expect(getButton(page, 'Preparing PDF')).toBeVisible();
  await capture('preview-preparing');
});

test('email', async ({ page, signIn, mailbox, capture }) => {
  await signIn('agent');
  await openEmailSheet(page, BOOKINGS.international.pnr);
  await capture('email-prefilled', { isMain: true });

  await getField(page, 'To').fill('vikram.menon@mail');
  await getButton(page, 'Send').click();
  await expect(page.getByText('Enter an address like')).toBeVisible();
  await capture('email-invalid');

  await getField(page, 'To').fill('vikram.menon@mail.example');
  await mailbox.setRejecting(true);
  await getButton(page, 'Send').click();
  await expect(page.getByText("The email wasn't sent")).toBeVisible();
  await capture('email-failed', { isMain: true });

  await mailbox.setRejecting(false);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Email sent')).toBeVisible();
  await capture('email-sent');

  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await page.getByText('The mail server refused').scrollIntoViewIfNeeded();
  await capture('detail-email-history');

  await getButton(page, 'Back').click();
  await getButton(page, 'Cancel').click();
  await expect(getBookingRow(page, BOOKINGS.international.pnr)).toContainText(
    'Sent',
  );
  await capture('tickets-list-sent');
});

test('hourly email limit', async ({ page, signIn, device, capture }) => {
  await page.route('**/api/email', route =>
    route.fulfill({
      status: 429,
      headers: { 'Retry-After': '1500' },
      json: { code: 'email_limit_reached', detail: '' },
    }),
  );
  await signIn('agent');
  await openEmailSheet(page, BOOKINGS.international.pnr);
  await getButton(page, 'Send').click();
  await expect(page.getByText('Hourly limit reached')).toBeVisible();
  await capture('email-limit');

  await device.suspendPdfCreation();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Sending')).toBeVisible();
  await capture('email-sending');
});

test('email to each passenger', async ({ page, signIn, mailbox, capture }) => {
  await signIn('agent');
  await openEmailSheet(page, BOOKINGS.family.pnr);
  await getRadio(page, 'Each passenger').click();
  await getField(page, 'Kabir Rao').fill('kabir.rao@mail.example');
  await getField(page, 'Mira Rao').fill('mira.rao@mail.example');
  await capture('email-each-passenger');

  await mailbox.setRejecting(true);
  await getButton(page, 'Send 3 emails').click();
  await expect(page.getByRole('button', { name: 'Retry for' })).toHaveCount(3, {
    timeout: 45_000,
  });
  await mailbox.setRejecting(false);
  await getButton(page, 'Retry for Asha Rao').click();
  await expect(page.getByRole('dialog').getByText('Sent')).toBeVisible();
  await capture('email-each-passenger-status', { isMain: true });
});

test('offline with the email sheet open', async ({
  page,
  signIn,
  device,
  capture,
}) => {
  await signIn('agent');
  await openEmailSheet(page, BOOKINGS.international.pnr);
  await getField(page, 'Message (optional)').fill(
    'Web check-in opens on Thursday.',
  );
  await device.setOnline(false);
  await expect(getButton(page, 'Send')).toBeDisabled();
  await capture('email-offline');
});
