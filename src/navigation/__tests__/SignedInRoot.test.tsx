import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import {
  advanceTime,
  buildMe,
  createFakeApi,
  createFakeDevice,
  FakeWebSocket,
  press,
  renderApp,
  sendLiveMessage,
  setOnline,
} from '../../../dev/testing';
import { renderControlPanel } from '../../../dev/testing/renderControlPanel';

const INVALID_TOKEN_CLOSE_CODE = 4401;

function findTabBar() {
  return screen.findByRole('button', { name: 'Help' });
}

async function renderTabs(api = createFakeApi()) {
  const app = await renderApp({ api });
  await findTabBar();
  return app;
}

async function changeAppState(state: AppStateStatus) {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () =>
    subscriptions.forEach(
      ([type, listener]) => type === 'change' && listener(state),
    ),
  );
}

function renderOffline() {
  const device = createFakeDevice('stored-token');
  device.setOnline(false);
  return renderApp({ device });
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('the tabs wait for /me and for no other request', async () => {
  const api = createFakeApi();
  api.suspend('POST /auth/refresh');
  api.suspend('GET /faq');

  await renderApp({ api });

  expect(await findTabBar()).toBeOnTheScreen();
});

test('a refused token returns to Sign in with an explanation', async () => {
  const api = createFakeApi();
  api.refuse('GET /me', 401, 'invalid_token');

  const { device } = await renderApp({ api });

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  expect(device.state.storedToken).toBeNull();
});

test('a socket that the server closes for its token signs out', async () => {
  const { api } = await renderTabs();
  api.refuse('GET /me', 401, 'invalid_token');

  await act(async () =>
    FakeWebSocket.getLatest().simulateClose(INVALID_TOKEN_CLOSE_CODE),
  );

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});

test('an unreachable server at start keeps the token for Retry', async () => {
  const api = createFakeApi();
  api.fail('GET /me', 'unreachable');
  await renderApp({ api });
  await screen.findByText(/server can't be reached/);
  api.respond('GET /me', buildMe());

  await press('Retry');

  expect(await findTabBar()).toBeOnTheScreen();
});

test('an offline start continues on reconnection', async () => {
  const { device } = await renderOffline();
  await screen.findByText('Farefold needs a connection');

  await setOnline(device, true);

  expect(await findTabBar()).toBeOnTheScreen();
});

test('Retry finds a connection that the device did not report', async () => {
  const { device } = await renderOffline();
  device.state.isOnline = true;

  await press('Retry');

  expect(await findTabBar()).toBeOnTheScreen();
});

test('Retry without a connection says so', async () => {
  await renderOffline();

  await press('Retry');

  expect(await screen.findByText('Still no connection.')).toBeOnTheScreen();
});

test('an offline start can sign out', async () => {
  const { device } = await renderOffline();

  await press('Sign out');

  expect(device.state.storedToken).toBeNull();
});

test('/me is fetched again on return to the foreground', async () => {
  const { api } = await renderTabs();

  await changeAppState('background');
  await changeAppState('active');

  await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(2));
});

test("/me is fetched again when the agency's day ends", async () => {
  const { api } = await renderTabs(
    createFakeApi({ 'GET /me': buildMe({ seconds_until_tomorrow: 120 }) }),
  );

  await advanceTime(121_000);

  expect(api.getRequests('GET /me')).toHaveLength(2);
});

test('a token renewed after ten minutes is sent over the open socket', async () => {
  const { api } = await renderTabs();
  FakeWebSocket.getLatest().simulateOpen();
  api.respond('POST /auth/refresh', {
    access_token: 'renewed',
    token_type: 'bearer',
    expires_in: 7200,
  });

  await advanceTime(601_000);

  expect(FakeWebSocket.getLatest().sentMessages.at(-1)).toEqual({
    token: 'renewed',
  });
});

test.each(['account', 'ready'] as const)(
  'the live message %s reloads the account',
  async topic => {
    const { api } = await renderTabs();
    await press('Help');
    api.respond('GET /me', buildMe({ support_email: 'desk@farefold.example' }));

    await sendLiveMessage(topic);

    expect(await screen.findByText('desk@farefold.example')).toBeOnTheScreen();
  },
);

test('the socket is closed while the device is offline', async () => {
  const { device } = await renderTabs();

  await setOnline(device, false);

  expect(FakeWebSocket.getLatest().readyState).toBe(FakeWebSocket.CLOSED);
});

test("a demoted administrator leaves the Control Panel's screens", async () => {
  const { api } = await renderControlPanel('Display');
  await press('Preview');
  await screen.findByText('Sample ticket');
  api.respond('GET /me', buildMe({ user: { role: 'agent' } }));

  await sendLiveMessage('account');

  await waitFor(() => expect(screen.queryByText('Sample ticket')).toBeNull());
});
