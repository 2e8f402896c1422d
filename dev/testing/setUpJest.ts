import { FakeWebSocket } from '../fake-api/FakeWebSocket';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: object }>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(() => {
  FakeWebSocket.instances = [];
});
