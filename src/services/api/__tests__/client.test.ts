import { AxiosError, type AxiosResponse } from 'axios';

import { createFakeApi } from '../../../../dev/fake-api';
import { createApiClient } from '../client';
import { describeError } from '../describeError';
import { convertAxiosError } from '../errors';

function setUpClient({ isOnline = true } = {}) {
  const api = createFakeApi();
  const client = createApiClient({
    serverUrl: 'https://api.farefold.example',
    getToken: () => 'token',
    isOnline: () => isOnline,
    onTokenRefused: jest.fn(),
  });
  client.defaults.adapter = api.adapter;
  return { api, client };
}

function convertResponse(status: number, data: unknown) {
  const response = { status, data, headers: {} } as AxiosResponse;
  return convertAxiosError(
    new AxiosError('failed', undefined, undefined, undefined, response),
  );
}

test('requests time out after 15 seconds', () => {
  expect(setUpClient().client.defaults.timeout).toBe(15_000);
});

test('an absolute URL stays on the configured server', () => {
  const { client } = setUpClient();

  expect(client.getUri({ url: 'https://other.example/logo' })).toMatch(
    /^https:\/\/api\.farefold\.example\//,
  );
});

test('an offline device sends no request', async () => {
  const { api, client } = setUpClient({ isOnline: false });

  await expect(client.get('/me')).rejects.toMatchObject({ code: 'offline' });

  expect(api.getRequests('GET /me')).toEqual([]);
});

test.each(['timeout', 'unreachable'] as const)(
  'a network failure has the code %s',
  async code => {
    const { api, client } = setUpClient();
    api.fail('GET /me', code);

    await expect(client.get('/me')).rejects.toMatchObject({ code });
  },
);

test('a refusal keeps its code and Retry-After', async () => {
  const { api, client } = setUpClient();
  api.refuse('POST /email', 429, 'email_limit_reached', {
    'retry-after': '90',
  });

  await expect(client.post('/email')).rejects.toMatchObject({
    code: 'email_limit_reached',
    retryAfterSeconds: 90,
  });
});

test("a proxy's 502 page counts as an unreachable server", () => {
  expect(convertResponse(502, '<html>Bad Gateway</html>').code).toBe(
    'unreachable',
  );
});

test('an unknown code is described without its technical detail', () => {
  const error = convertResponse(409, { code: 'added_later', detail: 'row 7' });

  expect(describeError(error)).toBe('Something went wrong. Try again.');
});

test("Android's call timeout counts as a timeout", () => {
  const request = { responseText: 'timeout' };
  const error = new AxiosError<null>(
    'failed',
    'ERR_NETWORK',
    undefined,
    request,
  );

  expect(convertAxiosError(error).code).toBe('timeout');
});
