import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  press,
  renderApp,
  setOnline,
  TEST_LOGIN,
} from '../../../../dev/testing';

async function submitSignIn({ email, password } = TEST_LOGIN) {
  await fillField('Email', email);
  await fillField('Password', password);
  await press('Sign in');
}

test('signing in stores the token and opens the tabs', async () => {
  const { device } = await renderApp({ signedIn: false });

  await submitSignIn();

  expect(await screen.findByRole('button', { name: 'Help' })).toBeVisible();
  expect(device.state.storedToken).toBe('test-token');
});

test('spaces around the email address are not sent', async () => {
  const { api } = await renderApp({ signedIn: false });

  await submitSignIn({ ...TEST_LOGIN, email: ' priya@sahyadri.example ' });

  expect(api.getRequests('POST /auth/sign-in')[0]?.body).toMatchObject({
    email: 'priya@sahyadri.example',
  });
});

test('an empty form shows an error for each field and sends nothing', async () => {
  const { api } = await renderApp({ signedIn: false });

  await press('Sign in');

  expect(await screen.findByText('Enter an email address.')).toBeVisible();
  expect(screen.getByText('Enter your password.')).toBeVisible();
  expect(api.getRequests('POST /auth/sign-in')).toHaveLength(0);
});

test('a wrong password is not reported as an expired sign-in', async () => {
  await renderApp({ signedIn: false });

  await submitSignIn({ ...TEST_LOGIN, password: 'wrong' });

  expect(
    await screen.findByText("That email and password don't match."),
  ).toBeVisible();
  expect(screen.queryByText('You were signed out')).toBeNull();
});

test('too many attempts shows the time to wait', async () => {
  const { api } = await renderApp({ signedIn: false });
  api.refuse('POST /auth/sign-in', 429, 'too_many_attempts', {
    'retry-after': '541',
  });

  await submitSignIn();

  expect(
    await screen.findByText('Too many attempts. Try again in 10 minutes.'),
  ).toBeVisible();
});

test('a timeout keeps the form filled', async () => {
  const { api } = await renderApp({ signedIn: false });
  api.fail('POST /auth/sign-in', 'timeout');

  await submitSignIn();

  expect(await screen.findByText(/took too long/)).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(
    TEST_LOGIN.password,
  );
});

test('a second press while the request is in flight sends nothing', async () => {
  const { api } = await renderApp({ signedIn: false });
  api.suspend('POST /auth/sign-in');

  await submitSignIn();
  await press('Sign in');

  expect(api.getRequests('POST /auth/sign-in')).toHaveLength(1);
});

test('going offline disables Sign in and keeps the input', async () => {
  const { device } = await renderApp({ signedIn: false });
  await fillField('Email', TEST_LOGIN.email);

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_LOGIN.email);
});

test('the eye button reveals the password', async () => {
  await renderApp({ signedIn: false });

  await press('Show characters');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('the return key pressed twice sends one request', async () => {
  const { api } = await renderApp({ signedIn: false });
  api.suspend('POST /auth/sign-in');
  await fillField('Email', TEST_LOGIN.email);
  await fillField('Password', TEST_LOGIN.password);

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(100);

  expect(api.getRequests('POST /auth/sign-in')).toHaveLength(1);
});
