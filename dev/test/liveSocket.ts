import { once } from 'node:events';
import { WebSocket } from 'ws';

import type { ServerMessage } from '@latvus/domain/api/sync.ts';

const MESSAGE_TIMEOUT_MS = 60_000;

export type LiveSocket = Awaited<ReturnType<typeof connectLiveSocket>>;

/** Opens /live without authenticating. */
export async function connectLiveSocket(url: string) {
  const webSocket = new WebSocket(`${url.replace(/^http/, 'ws')}/live`);
  const messages: ServerMessage[] = [];
  webSocket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  // An error is followed by 'close', which callers observe through closeCode.
  webSocket.on('error', () => {});
  const closeCode = new Promise<number>((resolve) => webSocket.once('close', resolve));
  await once(webSocket, 'open');

  /** Resolves with the first matching message, including those already received. */
  async function waitForMessage(predicate: (message: ServerMessage) => boolean): Promise<ServerMessage> {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    for (;;) {
      const message = messages.find(predicate);
      if (message) return message;
      if (webSocket.readyState === WebSocket.CLOSED) throw new Error(`socket closed with code ${await closeCode}`);
      await Promise.race([once(webSocket, 'message', { signal }), closeCode]);
    }
  }

  return {
    webSocket,
    messages,
    closeCode,
    waitForMessage,
    send: (message: object) => webSocket.send(JSON.stringify(message)),
    close: () => webSocket.close(),
  };
}

export async function openLiveSocket({ url, token }: { url: string; token: string }): Promise<LiveSocket> {
  const socket = await connectLiveSocket(url);
  socket.send({ type: 'auth', token });
  await socket.waitForMessage(({ type }) => type === 'authenticated');
  return socket;
}
