import type { TeamMember } from '../src/services/api/types';
import { expect, LOGINS, test } from './support';
import {
  getButton,
  getField,
  getTab,
  readMailedCode,
  requestResetCode,
  signOut,
  submitNewPassword,
  submitSignIn,
} from './support/authSteps';

const NEW_PASSWORD = 'monsoon window seat';

test('an address typed with capitals and spaces signs in', async ({ page }) => {
  await page.goto('/');

  await submitSignIn(page, {
    ...LOGINS.agent,
    email: ` ${LOGINS.agent.email.toUpperCase()} `,
  });

  await expect(getTab(page, 'Help')).toBeVisible();
});

test('a sign-in survives a restart of the app', async ({ page }) => {
  await page.goto('/');
  await submitSignIn(page, LOGINS.agent);
  await expect(getTab(page, 'Help')).toBeVisible();

  await page.reload();

  await expect(getTab(page, 'Help')).toBeVisible();
});

test('a wrong password is explained below the field', async ({ page }) => {
  await page.goto('/');

  await submitSignIn(page, { ...LOGINS.agent, password: 'not the password' });

  await expect(page.getByRole('alert')).toContainText(
    "That email and password don't match.",
  );
});

test('a request without an answer times out and keeps the form', async ({
  page,
}) => {
  await page.route('**/api/auth/sign-in', () => {});
  await page.goto('/');

  await submitSignIn(page, LOGINS.agent);

  await expect(page.getByText('took too long to answer')).toBeVisible({
    timeout: 30_000,
  });
  await expect(getField(page, 'Password')).toHaveValue(LOGINS.agent.password);
});

test('acceptance check 10: any email on Reset gets the neutral confirmation', async ({
  page,
}) => {
  for (const email of ['nobody@nowhere.example', LOGINS.agent.email]) {
    await page.goto('/');

    await requestResetCode(page, email);

    await expect(
      page.getByText(`If ${email} has an account, we've sent it a code.`),
    ).toBeVisible();
  }
});

test('the mailed code sets a password that signs in afterwards', async ({
  page,
  mailbox,
}) => {
  const { email } = LOGINS.agent;
  await page.goto('/');
  await requestResetCode(page, email);
  await getButton(page, 'Enter the code').click();

  await submitNewPassword(
    page,
    await readMailedCode(mailbox, email),
    NEW_PASSWORD,
  );

  await expect(page.getByText('Your password is set.')).toBeVisible();
  await signOut(page);
  await submitSignIn(page, { email, password: NEW_PASSWORD });
  await expect(getTab(page, 'Help')).toBeVisible();
});

test('an invitation code joins the agency', async ({
  page,
  mailbox,
  createApiClient,
}) => {
  const email = 'meera@sahyadri.example';
  const api = await createApiClient('admin');
  await api.post('/users', {
    email,
    display_name: 'Meera Joshi',
    role: 'agent',
    sub_agency_id: null,
    default_pcc: 'DEL1A2B',
    pcc_codes: null,
  });
  await page.goto('/');
  await getField(page, 'Email').fill(email);
  await getButton(page, 'I have an invitation code').click();

  await submitNewPassword(
    page,
    await readMailedCode(mailbox, email),
    NEW_PASSWORD,
  );

  await expect(getTab(page, 'Help')).toBeVisible();
});

test('deactivation returns an open app to Sign in', async ({
  page,
  signIn,
  device,
  createApiClient,
}) => {
  await signIn('agent');
  await expect(getTab(page, 'Help')).toBeVisible();
  const api = await createApiClient('admin');
  const { data: members } = await api.get<TeamMember[]>('/users');
  const agent = members.find(member => member.email === LOGINS.agent.email);

  await api.put(`/users/${agent?.id}`, { ...agent, active: false });

  await expect(page.getByText('You were signed out')).toBeVisible();
  await expect.poll(() => device.readStorage()).toEqual([]);
});

test('an address that only the server refuses is marked at its field', async ({
  page,
}) => {
  await page.goto('/');

  await submitSignIn(page, {
    ...LOGINS.agent,
    email: 'arjun..mehta@sahyadri.example',
  });

  await expect(page.getByRole('alert')).toContainText('Enter an address like');
});
