import { FakeWebSocket } from '../../../../dev/fake-api';
import { openLiveConnection } from '../liveUpdates';

function openConnection(getToken = () => 'token') {
  return openLiveConnection({
    serverUrl: 'https://api.farefold.example/',
    getToken,
    onMessage: jest.fn(),
    onTokenRefused: jest.fn(),
  });
}

/** Closes the socket as the server would, and returns the time until the next one opens. */
function measureReconnectDelayMs() {
  const startMs = Date.now();
  FakeWebSocket.getLatest().simulateClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the token is the first message and is not in the URL', () => {
  openConnection();
  const socket = FakeWebSocket.getLatest();

  socket.simulateOpen();

  expect(socket.url).toBe('wss://api.farefold.example/live');
  expect(socket.sentMessages).toEqual([{ token: 'token' }]);
});

test('a token renewed before the socket opens is sent once', () => {
  const connection = openConnection(() => 'renewed');

  connection.sendToken();
  FakeWebSocket.getLatest().simulateOpen();

  expect(FakeWebSocket.getLatest().sentMessages).toEqual([
    { token: 'renewed' },
  ]);
});

test('the reconnect delay doubles up to 30 seconds', () => {
  openConnection();

  const delays = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('an accepted connection resets the reconnect delay', () => {
  openConnection();
  measureReconnectDelayMs();
  measureReconnectDelayMs();

  FakeWebSocket.getLatest().simulateMessage({ topic: 'ready' });

  expect(measureReconnectDelayMs()).toBe(1000);
});

test('close cancels a pending reconnect', () => {
  const connection = openConnection();
  FakeWebSocket.getLatest().simulateClose();

  connection.close();
  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});
