import { expect, it, onTestFinished } from 'vitest';

import { SOCKET_CLOSE_CODES } from '@latvus/domain/api/sync.ts';

import { connectLiveSocket, openLiveSocket } from '../../../../dev/test/liveSocket.ts';
import { createDamagePayload } from '../../../../dev/test/recordPayloads.ts';
import { createServer } from '../../createServer.ts';
import type { ContractFixture } from './contractFixture.ts';

export function defineLiveContract(fixture: ContractFixture) {
  /** The second server shares only storage and the event bus with the first. */
  async function startSecondServer() {
    const server = createServer(fixture.server.context);
    onTestFinished(server.close);
    return server.listen(0, '127.0.0.1');
  }

  it("sends a change of any size, with its editor's name, to a colleague on another server", async () => {
    const { anna, ben, property } = fixture;
    const socket = await openLiveSocket(ben.connectTo(await startSecondServer()));
    const record = await anna.save('damageRecord', createDamagePayload(property.id, { note: 'ä'.repeat(10_000) }));
    const message = await socket.waitForMessage(({ type }) => type === 'change');
    expect(message).toEqual({ type: 'change', entity: 'damageRecord', record, editorName: 'Anna' });
  });

  it('shows a lock hint to colleagues, also to one who connects later, until the editor disconnects', async () => {
    const remoteBen = fixture.ben.connectTo(await startSecondServer());
    const [annaSocket, benSocket] = [await openLiveSocket(fixture.anna), await openLiveSocket(remoteBen)];
    const hint = {
      type: 'editing',
      entity: 'property',
      recordId: fixture.property.id,
      isEditing: true,
      editorName: 'Anna',
    };
    annaSocket.send({ ...hint, editorName: 'Forged' });
    expect(await benSocket.waitForMessage(({ type }) => type === 'editing')).toEqual(hint);
    const laterSocket = await openLiveSocket(remoteBen);
    expect(await laterSocket.waitForMessage(({ type }) => type === 'editing')).toEqual(hint);
    expect(annaSocket.messages).toEqual([{ type: 'authenticated' }]);

    annaSocket.close();
    const withdrawal = await benSocket.waitForMessage((message) => message.type === 'editing' && !message.isEditing);
    expect(withdrawal).toEqual({ ...hint, isEditing: false });
  });

  it.each(['not JSON', '{"type":"heartbeat"}', '{"type":"auth","token":"wrong"}', 'null'])(
    'closes a socket whose first message is %s',
    async (text) => {
      const socket = await connectLiveSocket(fixture.server.url);
      socket.webSocket.send(text);
      expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthenticated);
      expect(socket.messages).toEqual([]);
    },
  );

  it('ignores malformed messages after authentication, and closes on an oversized one', async () => {
    const socket = await openLiveSocket(fixture.ben);
    for (const data of ['{', '{"type":"editing"}', Buffer.from([0, 255])]) socket.webSocket.send(data);
    await fixture.anna.requestBody('PATCH', '/team', { name: 'Renamed' });
    await socket.waitForMessage(({ type }) => type === 'teamChanged');
    socket.webSocket.send('x'.repeat(20_000));
    expect(await socket.closeCode).toBe(1009);
  });

  it('closes the socket of a session that logs out', async () => {
    const socket = await openLiveSocket(fixture.ben);
    await fixture.ben.requestBody('POST', '/auth/logout', { refreshToken: fixture.ben.refreshToken });
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthenticated);
  });
}
