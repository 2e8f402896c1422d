import { screen } from '@testing-library/react-native';

import {
  fillField,
  press,
  renderApp,
  TEST_TOKEN,
} from '../../../../dev/testing';

function renderSignedOut() {
  return renderApp({
    signedIn: false,
    responders: {
      'POST /auth/reset': null,
      'POST /auth/set-password': TEST_TOKEN,
    },
  });
}

async function submitInvitation({
  code = '12345678',
  password = 'three new words',
} = {}) {
  await press('I have an invitation code');
  await fillField('Email', 'dev@sahyadri.example');
  await fillField('Code', code);
  await fillField('New password', password);
  await press('Join and sign in');
}

test('Reset starts with the address typed on Sign in', async () => {
  await renderSignedOut();
  await fillField('Email', 'priya@sahyadri.example');

  await press('Forgot password?');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'priya@sahyadri.example',
  );
});

test('the confirmation does not say whether the account exists', async () => {
  await renderSignedOut();
  await press('Forgot password?');

  await fillField('Email', 'nobody@sahyadri.example');
  await press('Send code');

  expect(
    await screen.findByText(/^If nobody@sahyadri.example has an account/),
  ).toBeVisible();
});

test('a failed request shows the error instead of the confirmation', async () => {
  const { api } = await renderSignedOut();
  api.fail('POST /auth/reset', 'unreachable');
  await press('Forgot password?');

  await fillField('Email', 'priya@sahyadri.example');
  await press('Send code');

  expect(await screen.findByText(/server can't be reached/)).toBeVisible();
  expect(screen.queryByText('Check your email')).toBeNull();
});

test('Set password starts with the address that the code was sent to', async () => {
  await renderSignedOut();
  await press('Forgot password?');
  await fillField('Email', 'priya@sahyadri.example');
  await press('Send code');

  await press('Enter the code');

  expect(await screen.findByText('Choose a new password')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'priya@sahyadri.example',
  );
});

test('accepting an invitation signs the user in', async () => {
  const { device } = await renderSignedOut();

  await submitInvitation();

  expect(
    await screen.findByText('Your password is set. Welcome to Farefold.'),
  ).toBeOnTheScreen();
  expect(device.state.storedToken).toBe('test-token');
});

test('a code pasted with spaces is sent as its digits', async () => {
  const { api } = await renderSignedOut();

  await submitInvitation({ code: ' 1234 5678 ' });

  expect(api.getRequests('POST /auth/set-password')[0]?.body).toMatchObject({
    code: '12345678',
  });
});

test('a code of seven digits is refused before it costs an attempt', async () => {
  const { api } = await renderSignedOut();

  await submitInvitation({ code: '1234567' });

  expect(
    await screen.findByText('Enter the 8 digits in the email.'),
  ).toBeVisible();
  expect(api.getRequests('POST /auth/set-password')).toHaveLength(0);
});

test('a short password is refused with the minimum length', async () => {
  await renderSignedOut();

  await submitInvitation({ password: 'short' });

  expect(await screen.findByText('Use at least 10 characters.')).toBeVisible();
});

test('an expired code is explained and the password is kept', async () => {
  const { api } = await renderSignedOut();
  api.refuse('POST /auth/set-password', 422, 'invalid_code');

  await submitInvitation();

  expect(await screen.findByText(/code is wrong or has expired/)).toBeVisible();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'three new words',
  );
});
