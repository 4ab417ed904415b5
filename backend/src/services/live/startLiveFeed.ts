import type { Server } from 'node:http';
import { type WebSocket, WebSocketServer } from 'ws';

import { HEARTBEAT_INTERVAL_MS } from '@latvus/domain/api/sync.ts';

import type { ServerContext } from '../serverContext.ts';
import { requestReconnect, sendMessage } from './liveConnection.ts';
import { serveSocket } from './serveSocket.ts';
import { TeamChannel } from './TeamChannel.ts';

const MAX_MESSAGE_BYTES = 16 * 1024;
const PONG_TIMEOUT_MS = 4 * HEARTBEAT_INTERVAL_MS;
const CLOSE_TIMEOUT_MS = 1_000;

/** Pings reveal a dead client to the server. Clients cannot observe pings, so they get a JSON heartbeat. */
function startHeartbeat(socket: WebSocket): void {
  const pongTimer = setTimeout(() => socket.terminate(), PONG_TIMEOUT_MS);
  const heartbeatTimer = setInterval(() => {
    socket.ping();
    sendMessage([{ socket }], { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => pongTimer.refresh());
  socket.once('close', () => {
    clearTimeout(pongTimer);
    clearInterval(heartbeatTimer);
  });
}

/** Serves /live on `httpServer`. Resolves with the function that closes all sockets. */
export async function startLiveFeed(context: ServerContext, httpServer: Server): Promise<() => Promise<void>> {
  const socketServer = new WebSocketServer({ noServer: true, path: '/live', maxPayload: MAX_MESSAGE_BYTES });
  const channelsByTeamId = new Map<string, TeamChannel>();

  function getChannel(teamId: string): TeamChannel {
    const channel = channelsByTeamId.get(teamId) ?? new TeamChannel(context, teamId);
    channelsByTeamId.set(teamId, channel);
    return channel;
  }

  const unsubscribe = await context.eventBus.subscribe({
    handleEvent: (event) => getChannel(event.teamId).handleEvent(event),
    handleReconnect: () => socketServer.clients.forEach(requestReconnect),
  });

  httpServer.on('upgrade', (request, stream, head) =>
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      startHeartbeat(socket);
      serveSocket(context, socket, getChannel);
    }),
  );

  return async () => {
    socketServer.close();
    for (const socket of socketServer.clients) {
      requestReconnect(socket);
      setTimeout(() => socket.terminate(), CLOSE_TIMEOUT_MS).unref();
    }
    await unsubscribe();
  };
}
