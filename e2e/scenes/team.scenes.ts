import { expect, LOGINS, test } from '../support';
import { getButton } from '../support/authSteps';
import {
  chooseOption,
  fillInvitation,
  getDialogButton,
  getRow,
  openMember,
  openProfileRow,
} from '../support/profileSteps';

const INVITEE = {
  name: 'Meenakshi Venkataraghavan',
  email: 'meenakshi.venkataraghavan@lotustrails.example',
};

test('invitation', async ({ page, signIn, capture }) => {
  await signIn('admin');
  await openProfileRow(page, 'Team');
  await expect(getRow(page, LOGINS.agent.name)).toBeVisible();
  await capture('team', { isMain: true });

  await fillInvitation(page, INVITEE);
  await chooseOption(page, 'Sub-agency', 'Lotus Trails');
  await capture('team-invite', { isMain: true });

  await page.getByRole('switch', { name: 'All PCCs' }).click();
  await getButton(page, 'Send invitation').click();
  await expect(page.getByText('Choose at least one PCC.')).toBeVisible();
  await getRow(page, 'Default PCC:').scrollIntoViewIfNeeded();
  await capture('team-invite-no-pcc');

  await page.getByRole('checkbox', { name: 'DEL1A2B' }).click();
  await getButton(page, 'Send invitation').click();
  await expect(page.getByText('An invitation is on its way')).toBeVisible();
  await capture('team-invited', { isMain: true });

  await getRow(page, INVITEE.name).click();
  await expect(getButton(page, 'Send invitation again')).toBeVisible();
  await capture('team-member-invited', { isMain: true });
});

test('deactivation', async ({ page, signIn, capture }) => {
  await signIn('admin');
  await openMember(page, LOGINS.agent.name);
  await getButton(page, 'Deactivate account').scrollIntoViewIfNeeded();
  await capture('team-member');

  await getButton(page, 'Deactivate account').click();
  await expect(page.getByText('Deactivate Arjun Mehta?')).toBeVisible();
  await capture('team-deactivate');

  await getDialogButton(page, 'Deactivate').click();
  await getButton(page, 'Reactivate').scrollIntoViewIfNeeded();
  await capture('team-member-deactivated');
});

test('the only administrator', async ({ page, signIn, capture }) => {
  await signIn('newAdmin');
  await openProfileRow(page, 'Team');
  await expect(page.getByText("It's just you so far")).toBeVisible();
  await capture('team-alone');

  await getRow(page, LOGINS.newAdmin.name).click();
  await getButton(page, 'Deactivate account').click();
  await getDialogButton(page, 'Deactivate').click();
  await expect(
    page.getByText('Your agency needs an administrator.'),
  ).toBeVisible();
  await capture('team-last-administrator', { isMain: true });
});
