import {
  type ClientMessage,
  HEARTBEAT_INTERVAL_MS,
  type ServerMessage,
  SOCKET_CLOSE_CODES,
} from '@latvus/domain/api/sync.ts';

import { parseJson } from '../../utils/parseJson.ts';
import type { Runtime } from '../api/runtime.ts';
import type { TokenManager } from '../api/tokenManager.ts';
import { calculateBackoffMs } from '../api/retryPolicy.ts';

const CONNECT_TIMEOUT_MS = 15_000;
const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

interface LiveSocketOptions {
  apiUrl: string;
  teamId: string;
  runtime: Runtime;
  tokenManager: TokenManager;
  onMessage: (message: ServerMessage) => void;
  /** Called when an authenticated connection ends, for any reason. */
  onDisconnect: () => void;
}

interface LiveSocket {
  /** Connects at once unless a connection exists, and then keeps reconnecting with backoff. */
  openConnection(): void;
  closeConnection(): void;
  /** Drops `message` unless the connection is authenticated. */
  sendMessage(message: ClientMessage): void;
}

interface Connection {
  socket?: WebSocket;
  isAuthenticated: boolean;
}

export function createLiveSocket({
  apiUrl,
  teamId,
  runtime,
  tokenManager,
  onMessage,
  onDisconnect,
}: LiveSocketOptions): LiveSocket {
  let connection: Connection | null = null;
  let failureCount = 0;
  let rejectedToken: string | undefined;
  let cancelTimer: (() => void) | undefined;

  // The connect timeout, the idle timeout and the reconnect delay are mutually exclusive.
  function replaceTimer(delayMs: number, callback: () => void): void {
    cancelTimer?.();
    cancelTimer = runtime.startTimer(delayMs, callback);
  }

  function sendMessage(message: ClientMessage): void {
    if (connection?.isAuthenticated) connection.socket?.send(JSON.stringify(message));
  }

  function closeConnection(): void {
    const previous = connection;
    connection = null;
    cancelTimer?.();
    if (previous?.socket) {
      previous.socket.onopen = previous.socket.onmessage = previous.socket.onclose = null;
      previous.socket.close();
    }
    if (previous?.isAuthenticated) onDisconnect();
  }

  function scheduleReconnect(): void {
    closeConnection();
    replaceTimer(calculateBackoffMs(++failureCount), openConnection);
  }

  async function openSocket(attempt: Connection): Promise<void> {
    const token = await tokenManager.getAccessToken(rejectedToken);
    if (connection !== attempt) return;
    const socket = (attempt.socket = runtime.createSocket(`${apiUrl.replace(/^http/, 'ws')}/live`));
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token, teamId } satisfies ClientMessage));
    socket.onmessage = ({ data }) => {
      replaceTimer(IDLE_TIMEOUT_MS, scheduleReconnect);
      const message = parseJson(String(data)) as ServerMessage | undefined;
      if (message?.type === 'authenticated') attempt.isAuthenticated = true;
      if (message?.type === 'heartbeat') {
        // Only a connection that has lasted resets the backoff.
        failureCount = 0;
        sendMessage(message);
      }
      if (message) onMessage(message);
    };
    // A close event follows every error event.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      if (code === SOCKET_CLOSE_CODES.unauthenticated) rejectedToken = token;
      scheduleReconnect();
    };
  }

  function openConnection(): void {
    if (connection) return;
    const attempt = (connection = { isAuthenticated: false });
    replaceTimer(CONNECT_TIMEOUT_MS, scheduleReconnect);
    openSocket(attempt).catch(() => connection === attempt && scheduleReconnect());
  }

  return { openConnection, closeConnection, sendMessage };
}
