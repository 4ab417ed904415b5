import type { WebSocket } from 'ws';

import type { ServerMessage } from '@latvus/domain/api/sync.ts';
import { MAX_PUSH_BYTES } from '@latvus/domain/limits.ts';

const SERVICE_RESTART_CLOSE_CODE = 1012;
const MAX_BUFFERED_BYTES = 2 * MAX_PUSH_BYTES;

export interface LiveConnection {
  socket: WebSocket;
  sessionId: string;
  userId: string;
}

type Recipients = Iterable<Pick<LiveConnection, 'socket'>>;

/** `json` is a ServerMessage. A client that has stopped reading is disconnected, and catches up by pulling. */
export function sendJson(connections: Recipients, json: string): void {
  const data = Buffer.from(json);
  for (const { socket } of connections) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else if (socket.readyState === socket.OPEN) socket.send(data, { binary: false });
  }
}

export function sendMessage(connections: Recipients, message: ServerMessage): void {
  sendJson(connections, JSON.stringify(message));
}

/** Tells the client that it may have missed messages, and must reconnect and pull. */
export function requestReconnect(socket: WebSocket): void {
  socket.close(SERVICE_RESTART_CLOSE_CODE, 'Reconnect and pull.');
}
