import { agency } from '../src/i18n/en/agency';
import type { Agency, Me } from '../src/services/api/types';
import { BOOKINGS, expect, LOGINS, test } from './support';
import {
  getButton,
  getField,
  getTab,
  signOut,
  submitSignIn,
} from './support/authSteps';
import {
  chooseOption,
  getDialogButton,
  getRow,
  openProfileRow,
  submitPcc,
} from './support/profileSteps';
import { getBookingRow } from './support/ticketSteps';

test("acceptance check 2: today's list loads for a PCC that was added and set as the default", async ({
  page,
  signIn,
}) => {
  await signIn('newAdmin');
  await getTab(page, 'Profile').click();

  await submitPcc(page, 'DEL1A2B');
  await getRow(page, 'DEL1A2B').click();
  await getButton(page, 'Set as my default').click();
  await expect(page.getByText('DEL1A2B is now your default.')).toBeVisible();
  await getTab(page, 'Tickets').click();

  await expect(getBookingRow(page, BOOKINGS.otherAgency.pnr)).toBeVisible();
  await expect(getBookingRow(page, BOOKINGS.family.pnr)).toBeHidden();
});

test('a PCC that the agency has is refused in any letter case', async ({
  page,
  signIn,
}) => {
  await signIn('admin');
  await getTab(page, 'Profile').click();

  await submitPcc(page, ' del1a2b ');

  await expect(
    page.getByText('Your agency already has this PCC.'),
  ).toBeVisible();
});

test('removing the default PCC clears the default and hides its tickets', async ({
  page,
  signIn,
}) => {
  await signIn('admin');
  await expect(getBookingRow(page, BOOKINGS.family.pnr)).toBeVisible();
  await openProfileRow(page, 'DEL1A2B');

  await getButton(page, 'Remove PCC').click();
  await getDialogButton(page, 'Remove').click();

  await expect(page.getByText('DEL1A2B was removed.')).toBeVisible();
  await expect(page.getByText('Not set')).toBeVisible();
  await getTab(page, 'Tickets').click();
  await expect(getBookingRow(page, BOOKINGS.family.pnr)).toBeHidden();
});

test('agency details are saved without their separators', async ({
  page,
  signIn,
  createApiClient,
}) => {
  await signIn('newAdmin');
  await openProfileRow(page, 'Agency details');

  await getField(page, 'IATA code').fill('14-3 0000 0');
  await getField(page, 'GSTIN').fill('27 aapfu0939f 1zv');
  await chooseOption(page, 'Currency', 'Nepalese rupee');
  await chooseOption(page, 'Time zone', 'Nepal');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Agency details saved.')).toBeVisible();
  const api = await createApiClient('newAdmin');
  expect((await api.get<Me>('/me')).data.agency).toMatchObject({
    iata_code: '14300000',
    gst_number: '27AAPFU0939F1ZV',
    currency: 'NPR',
    time_zone: 'Asia/Kathmandu',
  });
});

test('the server accepts every time zone of the list', async ({
  createApiClient,
}) => {
  const api = await createApiClient('admin');
  const { data: me } = await api.get<Me>('/me');

  for (const timeZone of Object.keys(agency.timeZones)) {
    const { data } = await api.put<Agency>('/agency', {
      ...me.agency,
      time_zone: timeZone,
    });

    expect(data.time_zone).toBe(timeZone);
  }
});

test('a changed password replaces the old one', async ({ page, signIn }) => {
  const newPassword = 'monsoon window seat';
  await signIn('agent');
  await openProfileRow(page, 'Change password');

  await getField(page, 'Current password').fill(LOGINS.agent.password);
  await getField(page, 'New password').fill(newPassword);
  await getButton(page, 'Save password').click();

  await expect(page.getByText('Your password was changed.')).toBeVisible();
  await signOut(page);
  await submitSignIn(page, LOGINS.agent);
  await expect(
    page.getByText("That email and password don't match."),
  ).toBeVisible();
  await submitSignIn(page, { ...LOGINS.agent, password: newPassword });
  await expect(getTab(page, 'Profile')).toBeVisible();
});
