import type { LiveMessage } from './types';

const INVALID_TOKEN_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveConnectionOptions {
  serverUrl: string;
  getToken: () => string | null;
  onMessage: (message: LiveMessage) => void;
  onTokenRefused: () => void;
}

export interface LiveConnection {
  /** Sends the current token, which keeps the socket open after a renewal. */
  sendToken(): void;
  close(): void;
}

/** The jitter spreads out the clients that one server restart disconnects. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket to `/live` open until `close` is called. */
export function openLiveConnection({
  serverUrl,
  getToken,
  onMessage,
  onTokenRefused,
}: LiveConnectionOptions): LiveConnection {
  const url = `${serverUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  let socket: WebSocket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function sendToken() {
    const token = getToken();
    if (token && socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify({ token }));
    }
  }

  function connect() {
    socket = new WebSocket(url);
    socket.onopen = sendToken;
    socket.onmessage = event => {
      failureCount = 0;
      onMessage(JSON.parse(event.data));
    };
    socket.onclose = event => {
      reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount));
      failureCount += 1;
      if (event.code === INVALID_TOKEN_CLOSE_CODE) {
        onTokenRefused();
      }
    };
  }

  function close() {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  connect();
  return { sendToken, close };
}
