import {
  act,
  configure,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import axios from 'axios';

import App from '../../App';
import type { LiveMessage } from '../../src/services/api/types';
import {
  createFakeApi,
  type FakeApi,
  FakeWebSocket,
  type Responders,
  TEST_TOKEN,
} from '../fake-api';
import { createFakeDevice, type FakeDevice } from './createFakeDevice';

const SERVER_URL = 'https://api.farefold.example';
const SETTLE_TIME_MS = 10;

// Simulated time, which has to cover a query's retry and a few polls.
configure({ asyncUtilTimeout: 5000 });

interface RenderOptions {
  responders?: Responders;
  /** Replaces `responders`, for a route that has to fail from the first request. */
  api?: FakeApi;
  signedIn?: boolean;
  /** Replaces `signedIn`, for a device that has to be prepared before the start. */
  device?: FakeDevice;
}

/** Moves the fake clock on, and renders the updates that become due. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then renders the responses that the fake API gives at once. */
async function perform(action: () => void): Promise<void> {
  await act(async () => {
    action();
  });
  await advanceTime(SETTLE_TIME_MS);
}

/** Renders the whole app on the fake API, a fake device and Jest's fake timers. */
export async function renderApp({
  responders,
  api = createFakeApi(responders),
  signedIn = true,
  device = createFakeDevice(signedIn ? TEST_TOKEN.access_token : null),
}: RenderOptions = {}): Promise<{ api: FakeApi; device: FakeDevice }> {
  jest.useFakeTimers();
  axios.defaults.adapter = api.adapter;
  await renderAsync(<App deviceServices={device} serverUrl={SERVER_URL} />);
  return { api, device };
}

/** Waits for the control with this accessible name, then presses it. */
export async function press(
  name: string | RegExp,
  role: string | RegExp = /^(button|radio|checkbox|switch|tab)$/,
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await perform(() => fireEvent.press(control));
}

/** Waits for the field with this label, then replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await perform(() => fireEvent.changeText(field, text));
}

export async function setOnline(
  device: FakeDevice,
  isOnline: boolean,
): Promise<void> {
  await perform(() => device.setOnline(isOnline));
}

export async function sendLiveMessage(
  topic: LiveMessage['topic'],
): Promise<void> {
  await perform(() => FakeWebSocket.getLatest().simulateMessage({ topic }));
}
