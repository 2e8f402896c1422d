import { screen } from '@testing-library/react-native';

import { fillField, press, renderApp } from '../../../../dev/testing';

const ROUTE = 'POST /auth/change-password';

async function fillPasswords(newPassword = 'monsoon window seat') {
  const app = await renderApp({ responders: { [ROUTE]: null } });
  await press('Profile');
  await press(/Change password/);
  await fillField('Current password', ' old password ');
  await fillField('New password', newPassword);
  return app;
}

test('both passwords are sent as typed', async () => {
  const { api } = await fillPasswords();

  await press('Save password');

  expect(api.getRequests(ROUTE)[0]?.body).toEqual({
    current_password: ' old password ',
    new_password: 'monsoon window seat',
  });
});

test('a short password is not sent', async () => {
  const { api } = await fillPasswords('too short');

  await press('Save password');

  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
  expect(api.getRequests(ROUTE)).toEqual([]);
});

test('a wrong current password is explained at its field', async () => {
  const { api } = await fillPasswords();
  api.refuse(ROUTE, 422, 'wrong_password');

  await press('Save password');

  expect(screen.getByLabelText('Current password')).toHaveProp(
    'accessibilityHint',
    "That isn't your current password.",
  );
});
