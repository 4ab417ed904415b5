import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, queryDatabase } from '../../../../dev/server/databases.ts';
import { createTeamAdmin } from '../../../../dev/test/apiClient.ts';
import { createChange, createPropertyPayload } from '../../../../dev/test/recordPayloads.ts';
import { startTestServer } from '../../../../dev/test/testServer.ts';

const UNAVAILABLE_REPLY = { status: 503, body: { code: 'unavailable' } };

/** The server has one pooled connection, through a loopback proxy whose open connections can be made silent. */
async function startProxiedServer() {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const { hostname, port } = new URL(databaseUrl);
  const sockets: Socket[] = [];
  const startupMessages: string[] = [];
  const proxy = createServer((client) => {
    client.once('data', (bytes) => startupMessages.push(String(bytes)));
    const upstream = connect(Number(port || 5432), hostname);
    for (const socket of [client, upstream]) sockets.push(socket.on('error', () => {}));
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${(proxy.address() as AddressInfo).port}` });
  const server = await startTestServer({
    database: { databaseUrl: proxyUrl.href, drop },
    environment: { DATABASE_TIMEOUT_SECONDS: '2', DATABASE_POOL_SIZE: '1', LOG_LEVEL: 'silent' },
  });
  // The live feed's connection is open by now, and the pool's is not.
  const startupSockets = sockets.splice(0);
  onTestFinished(async () => {
    await server.stop();
    for (const socket of [...startupSockets, ...sockets]) socket.destroy();
    proxy.close();
  });
  const suspendConnections = () => sockets.forEach((socket) => socket.unpipe());
  return { ...server, databaseUrl, startupMessages, suspendConnections, anna: await createTeamAdmin(server.url) };
}

it('answers 503 when a connection stops answering, and never uses that connection again', async () => {
  const { anna, context, suspendConnections } = await startProxiedServer();
  suspendConnections();
  expect(await anna.request('GET', '/sync/pull')).toMatchObject(UNAVAILABLE_REPLY);
  expect((await anna.request('GET', '/sync/pull')).status).toBe(200);

  suspendConnections();
  await expect(context.runTransaction(async () => {})).rejects.toThrow('timeout');
  expect(await anna.save('property', createPropertyPayload())).toMatchObject({ name: 'Kuusela' });
});

it('cancels a statement that waits too long, and applies the repeated push', async () => {
  const { anna, databaseUrl } = await startProxiedServer();
  const lockHolder = new pg.Client(databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('begin; lock table change_outcomes in exclusive mode');
  const changes = [createChange('property', createPropertyPayload())];
  expect(await anna.request('POST', '/sync/push', { changes })).toMatchObject(UNAVAILABLE_REPLY);
  await lockHolder.end();
  expect(await queryDatabase(databaseUrl, 'select id from records')).toEqual([]);
  expect((await anna.push(changes)).results).toMatchObject([{ status: 'applied' }]);
});

it('sends no timeout as a startup parameter, which a connection pooler would refuse', async () => {
  const { startupMessages } = await startProxiedServer();
  expect(startupMessages.at(-1)).toContain('database');
  expect(startupMessages.join()).not.toContain('timeout');
});
