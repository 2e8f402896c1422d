import { requestToken } from '../dev/apiClient';
import { BOOKINGS, expect, LOGINS, test } from './support';
import {
  getButton,
  getField,
  getTab,
  readMailedCode,
  signOut,
  submitNewPassword,
  submitSignIn,
} from './support/authSteps';
import {
  chooseOption,
  fillInvitation,
  getDialogButton,
  getRow,
  openMember,
  openProfileRow,
} from './support/profileSteps';
import { getBookingRow, getRadio, searchFor } from './support/ticketSteps';

const INVITEE = { name: 'Meera Joshi', email: 'meera@sahyadri.example' };

test('an invited agent joins with the mailed code and has the chosen sub-agency and PCC', async ({
  page,
  signIn,
  mailbox,
}) => {
  await signIn('admin');
  await openProfileRow(page, 'Team');
  await fillInvitation(page, INVITEE);
  await chooseOption(page, 'Sub-agency', 'Lotus Trails');
  await chooseOption(page, 'Default PCC', 'BOM3C4D');
  await getButton(page, 'Send invitation').click();
  await expect(getRow(page, INVITEE.name)).toContainText('Not joined yet');
  await getButton(page, 'Back').click();
  await signOut(page);

  await getField(page, 'Email').fill(INVITEE.email);
  await getButton(page, 'I have an invitation code').click();
  await submitNewPassword(
    page,
    await readMailedCode(mailbox, INVITEE.email),
    'monsoon window seat',
  );

  await expect(getBookingRow(page, BOOKINGS.secondPcc.pnr)).toBeVisible();
  await getTab(page, 'Profile').click();
  await expect(page.getByText('Lotus Trails')).toBeVisible();
});

test('sending an invitation again mails a new code', async ({
  page,
  signIn,
  mailbox,
}) => {
  await signIn('admin');
  await openProfileRow(page, 'Team');
  await fillInvitation(page, INVITEE);
  await getButton(page, 'Send invitation').click();
  const firstCode = await readMailedCode(mailbox, INVITEE.email);

  await getRow(page, INVITEE.name).click();
  await getButton(page, 'Send invitation again').click();

  await expect
    .poll(() => readMailedCode(mailbox, INVITEE.email))
    .not.toBe(firstCode);
});

test('an address that only the server refuses is explained at its field', async ({
  page,
  signIn,
}) => {
  await signIn('admin');
  await openProfileRow(page, 'Team');
  await fillInvitation(page, {
    ...INVITEE,
    email: 'meera..joshi@sahyadri.example',
  });

  await getButton(page, 'Send invitation').click();

  await expect(page.getByText('Enter an address like')).toBeVisible();
});

test('an invitation that the mail server rejects is marked as not sent', async ({
  page,
  signIn,
  mailbox,
}) => {
  await mailbox.setRejecting(true);
  await signIn('admin');
  await openProfileRow(page, 'Team');
  await fillInvitation(page, INVITEE);

  await getButton(page, 'Send invitation').click();

  await expect(getRow(page, INVITEE.name)).toContainText('Email not sent');
});

test('an agent who is limited to one PCC finds no ticket of another', async ({
  page,
  signIn,
}) => {
  await signIn('admin');
  await openMember(page, LOGINS.agent.name);
  await page.getByRole('switch', { name: 'All PCCs' }).click();
  await page.getByRole('checkbox', { name: 'BOM3C4D' }).click();
  await chooseOption(page, 'Default PCC', 'BOM3C4D');
  await getButton(page, 'Save').click();
  await expect(getRow(page, LOGINS.agent.name)).toContainText('1 PCC');

  await signIn('agent');
  await expect(getBookingRow(page, BOOKINGS.secondPcc.pnr)).toBeVisible();
  await searchFor(page, 'PNR', BOOKINGS.family.pnr);

  await expect(page.getByText('No booking found')).toBeVisible();
});

test('a deactivated agent cannot sign in', async ({ page, signIn }) => {
  await signIn('admin');
  await openMember(page, LOGINS.agent.name);

  await getButton(page, 'Deactivate account').click();
  await getDialogButton(page, 'Deactivate').click();

  await expect(page.getByText('Arjun Mehta was deactivated.')).toBeVisible();
  await page.reload();
  await signOut(page);
  await submitSignIn(page, LOGINS.agent);
  await expect(
    page.getByText("That email and password don't match."),
  ).toBeVisible();
});

test('a reactivated agent can sign in again', async ({
  page,
  signIn,
  apiServer,
}) => {
  await signIn('admin');
  await openMember(page, LOGINS.agent.name);
  await getButton(page, 'Deactivate account').click();
  await getDialogButton(page, 'Deactivate').click();

  await getButton(page, 'Reactivate').click();

  await expect(page.getByText('Arjun Mehta was reactivated.')).toBeVisible();
  expect(await requestToken(apiServer.url, 'agent')).toBeTruthy();
});

test('the last administrator cannot become an agent', async ({
  page,
  signIn,
}) => {
  await signIn('admin');
  await openMember(page, LOGINS.admin.name);

  await getRadio(page, 'Agent').click();
  await getButton(page, 'Save').click();

  await expect(
    page.getByText('Your agency needs an administrator.'),
  ).toBeInViewport();
});

test('an administrator who hands over and becomes an agent leaves Team', async ({
  page,
  signIn,
}) => {
  await signIn('admin');
  await openMember(page, LOGINS.agent.name);
  await getRadio(page, 'Administrator').click();
  await getButton(page, 'Save').click();
  await getRow(page, LOGINS.admin.name).click();

  await getRadio(page, 'Agent').click();
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Change password')).toBeVisible();
  await expect(getRow(page, 'Team')).toBeHidden();
});
