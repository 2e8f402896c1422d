import { expect, LOGINS, test } from '../support';
import { getButton, getField, getTab } from '../support/authSteps';
import {
  chooseOption,
  getDialogButton,
  getRow,
  openProfileRow,
  submitPcc,
} from '../support/profileSteps';

test('profile of an administrator', async ({
  page,
  signIn,
  device,
  capture,
}) => {
  await signIn('admin');
  await getTab(page, 'Profile').click();
  await expect(page.getByText(LOGINS.admin.email)).toBeVisible();
  await capture('profile-administrator', { isMain: true });

  await getRow(page, 'Sign out').scrollIntoViewIfNeeded();
  await capture('profile-administrator-end', { isMain: true });

  await device.setOnline(false);
  await expect(getRow(page, 'Team')).toBeDisabled();
  await capture('profile-offline');

  await getRow(page, 'Sign out').click();
  await expect(page.getByText('Sign out of Farefold?')).toBeVisible();
  await capture('profile-sign-out');
});

for (const [loginName, sceneName] of [
  ['agentWithoutPcc', 'profile-agent'],
  ['subAgent', 'profile-sub-agent'],
  ['newAdmin', 'profile-no-pcc'],
] as const) {
  test(sceneName, async ({ page, signIn, capture }) => {
    await signIn(loginName);
    await getTab(page, 'Profile').click();
    await expect(page.getByText(LOGINS[loginName].email)).toBeVisible();
    await capture(sceneName);
  });
}

test('PCCs', async ({ page, signIn, capture }) => {
  await signIn('admin');
  await getTab(page, 'Profile').click();
  await submitPcc(page, 'BOM3C4D');
  await expect(page.getByText('already has this PCC')).toBeVisible();
  await capture('profile-add-pcc', { isMain: true });

  await getField(page, 'PCC').fill('BLR5E6F');
  await getField(page, 'Office name (optional)').fill(
    'Bengaluru corporate desk, Outer Ring Road',
  );
  await getDialogButton(page, 'Add PCC').click();
  await expect(page.getByText('BLR5E6F was added.')).toBeVisible();
  await capture('profile-pcc-added');

  await getRow(page, 'BOM3C4D').click();
  await expect(getButton(page, 'Set as my default')).toBeVisible();
  await capture('profile-pcc');

  await getButton(page, 'Remove PCC').click();
  await expect(page.getByText('Remove BOM3C4D?')).toBeVisible();
  await capture('profile-remove-pcc');
});

test('agency details', async ({ page, signIn, capture }) => {
  await signIn('admin');
  await openProfileRow(page, 'Agency details');
  await expect(getField(page, 'GSTIN')).toBeVisible();
  await capture('profile-agency', { isMain: true });

  await getRow(page, 'Time zone:').click();
  await expect(page.getByText('Asia/Kathmandu')).toBeVisible();
  await capture('profile-agency-time-zone');

  await getButton(page, 'Close').click();
  await chooseOption(page, 'Currency', 'Nepalese rupee');
  await getField(page, 'GSTIN').fill('07AAZCS0000A1ZO');
  await getButton(page, 'Save').click();
  await expect(
    page.getByText('One of these characters is wrong.'),
  ).toBeVisible();
  await capture('profile-agency-invalid');
});

test('change password', async ({ page, signIn, capture }) => {
  await signIn('agent');
  await openProfileRow(page, 'Change password');
  await getField(page, 'Current password').fill('not the password');
  await getField(page, 'New password').fill('monsoon window seat');
  await getButton(page, 'Save password').click();
  await expect(
    page.getByText("That isn't your current password."),
  ).toBeVisible();
  await capture('profile-password', { isMain: true });
});

for (const { title, path, sceneName } of [
  { title: 'Team', path: 'users', sceneName: 'team' },
  { title: 'Ticket import', path: 'imports', sceneName: 'import' },
]) {
  test(`${title} without data`, async ({ page, signIn, device, capture }) => {
    await page.route(`**/api/${path}`, () => {});
    await signIn('admin');
    await openProfileRow(page, title);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(`${sceneName}-loading`);

    await page.route(`**/api/${path}`, route => route.abort());
    await page.reload();
    await openProfileRow(page, title);
    await expect(page.getByText("didn't load")).toBeVisible();
    await capture(`${sceneName}-error`);

    await device.setOnline(false);
    await expect(
      page.getByRole('heading', { name: 'This needs a connection' }),
    ).toBeVisible();
    await capture(`${sceneName}-offline`);
  });
}
