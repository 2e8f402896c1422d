import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

import { createFakeApi, Refusal, TEST_TOKEN } from '../../../../dev/fake-api';
import { createFakeDevice } from '../../../../dev/testing/createFakeDevice';
import { createSession } from '../createSession';

async function restoreSession(device = createFakeDevice('stored-token')) {
  const api = createFakeApi();
  axios.defaults.adapter = api.adapter;
  const session = createSession('https://api.farefold.example', device);
  await session.restore();
  return { api, device, session };
}

afterEach(() => onlineManager.setOnline(true));

test('requests carry the stored token', async () => {
  const { api, session } = await restoreSession();

  await session.apiClient.get('/me');

  expect(api.getRequests('GET /me')[0]?.headers.Authorization).toBe(
    'Bearer stored-token',
  );
});

test('restoring deletes the files of an earlier process', async () => {
  const device = createFakeDevice();
  device.createFile('AB12CD.pdf');

  await restoreSession(device);

  expect(device.state.files.size).toBe(0);
});

test('sign-out clears the stored token', async () => {
  const { device, session } = await restoreSession();

  await session.signOut();

  expect(device.state.storedToken).toBeNull();
});

test('sign-out clears the query cache', async () => {
  const { session } = await restoreSession();
  const queryClient = session.getQueryClient();
  queryClient.setQueryData(['tickets'], ['AB12CD']);

  await session.signOut();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('sign-out deletes the temporary files', async () => {
  const { device, session } = await restoreSession();
  device.createFile('AB12CD.pdf');

  await session.signOut();

  expect(device.state.files.size).toBe(0);
});

test('sign-out revokes the token on the server', async () => {
  const { api, session } = await restoreSession();

  await session.signOut();

  expect(api.getRequests('POST /auth/sign-out')[0]?.headers.Authorization).toBe(
    'Bearer stored-token',
  );
});

test('sign-out while offline is local', async () => {
  const { api, device, session } = await restoreSession();
  onlineManager.setOnline(false);

  await session.signOut();

  expect(device.state.storedToken).toBeNull();
  expect(api.getRequests('POST /auth/sign-out')).toEqual([]);
});

test('a 401 for the sign-out request is not reported as an expiry', async () => {
  const { api, session } = await restoreSession();
  api.refuse('POST /auth/sign-out', 401, 'invalid_token');

  await session.signOut();

  expect(session.getStatus()).toBe('signedOut');
});

test('a late 401 for an earlier token does not end the current session', async () => {
  const { api, session } = await restoreSession();
  api.respond('GET /me', async () => {
    await session.start('next-token');
    throw new Refusal(401, 'invalid_token');
  });

  await expect(session.apiClient.get('/me')).rejects.toThrow('invalid_token');

  expect(session.getStatus()).toBe('signedIn');
});

test('a renewed token replaces the stored one', async () => {
  const { device, session } = await restoreSession();

  await session.renewToken();

  expect(device.state.storedToken).toBe('test-token');
});

test('a renewal that finishes after sign-out stores nothing', async () => {
  const { api, device, session } = await restoreSession();
  api.respond('POST /auth/refresh', async () => {
    await session.signOut();
    return TEST_TOKEN;
  });

  await session.renewToken();

  expect(device.state.storedToken).toBeNull();
});

test('a slow save of the token does not undo a sign-out', async () => {
  const { device, session } = await restoreSession();
  device.tokenStorage.saveToken.mockImplementation(async token => {
    await new Promise<void>(resolve => setTimeout(resolve));
    device.state.storedToken = token;
  });

  await Promise.all([session.start('next-token'), session.signOut()]);

  expect(device.state.storedToken).toBeNull();
});

test('sign-in works when the token cannot be stored', async () => {
  const { device, session } = await restoreSession(createFakeDevice());
  device.tokenStorage.saveToken.mockRejectedValue(
    new Error('keystore is locked'),
  );

  await session.start('next-token');

  expect(session.getStatus()).toBe('signedIn');
});

test("a write that finishes after sign-out stays out of the next user's cache", async () => {
  const { session } = await restoreSession();
  const earlierQueryClient = session.getQueryClient();
  await session.signOut();
  await session.start('next-token');

  earlierQueryClient.setQueryData(['settings'], { markup_value: '250.00' });

  expect(session.getQueryClient().getQueryData(['settings'])).toBeUndefined();
  // Cancels the garbage collection timer, which would keep Jest running.
  earlierQueryClient.clear();
});
