import type { LiveMessage } from '../../src/services/api/types';

const NORMAL_CLOSURE = 1000;
const ABNORMAL_CLOSURE = 1006;

/** Replaces the global WebSocket in Jest. A test plays the server through the `simulate` methods. */
export class FakeWebSocket {
  static readonly CONNECTING = 0;
  static readonly OPEN = 1;
  static readonly CLOSED = 3;
  static instances: FakeWebSocket[] = [];

  readyState = FakeWebSocket.CONNECTING;
  readonly sentMessages: unknown[] = [];
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) {
      throw new Error('no WebSocket has been opened');
    }
    return socket;
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.simulateClose(NORMAL_CLOSURE);
  }

  simulateClose(code = ABNORMAL_CLOSURE): void {
    this.readyState = FakeWebSocket.CLOSED;
    this.onclose?.({ code });
  }

  simulateOpen(): void {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen?.();
  }

  simulateMessage(message: LiveMessage): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}
