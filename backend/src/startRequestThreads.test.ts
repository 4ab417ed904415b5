import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, it } from 'vitest';

import { MAX_PUSH_BYTES } from '@latvus/domain/limits.ts';

import {
  createChange,
  createCompartmentPayload,
  createDamagePayload,
  createPropertyPayload,
  createZigzag,
} from '../../dev/test/recordPayloads.ts';
import { seedTeamClients } from '../../dev/test/seedTeamClients.ts';
import { startTestServer } from '../../dev/test/testServer.ts';
import { createServer } from './createServer.ts';
import { runTeamTransaction } from './services/teamTransaction.ts';
import { startRequestThreads } from './startRequestThreads.ts';

const MAX_BUSY_MS = 2_000;

const unlimitedServer = await startTestServer();
const { context } = unlimitedServer;
const threads = await startRequestThreads(context.settings, MAX_BUSY_MS);
const server = createServer(context, [], threads.runTask);
const url = await server.listen(0, '127.0.0.1');
afterAll(() => server.close().then(threads.stop).then(unlimitedServer.stop));

const createClient = async () => (await seedTeamClients({ url, context }, ['Anna']))[0];

it('serves another team during a push of heavy geometry, and rolls that push back at the time limit', async () => {
  const [anna, outsider] = await Promise.all([createClient(), createClient()]);
  const property = await anna.save('property', createPropertyPayload());
  const geometry = createZigzag();
  await anna.connectTo(unlimitedServer.url).save('compartment', createCompartmentPayload(property.id, { geometry }));
  const { nextSince } = await anna.pullAll();

  const changes = Array.from({ length: 15 }, () =>
    createChange('damageRecord', createDamagePayload(property.id, { geometry })),
  );
  let reply;
  void anna.request('POST', '/sync/push', { changes }).then((result) => (reply = result));
  await sleep(MAX_BUSY_MS / 4);
  const waitingSaves = Array.from({ length: 5 }, () => anna.save('property', createPropertyPayload()));
  await outsider.save('property', createPropertyPayload());
  expect(reply).toBeUndefined();

  await expect.poll(() => reply, { timeout: 60_000 }).toMatchObject({ status: 422, body: { code: 'tooComplex' } });
  await Promise.all(waitingSaves);
  expect((await anna.pullAll(nextSince)).records.map(({ entity }) => entity)).toEqual(Array(5).fill('property'));
  const clients = await Promise.all(Array.from({ length: 6 }, createClient));
  await Promise.all(clients.map((client) => client.save('property', createPropertyPayload())));
});

it('does not count the wait for the database toward the time limit', async () => {
  const anna = await createClient();
  let save;
  await runTeamTransaction(context, anna.user.teamId, async () => {
    save = anna.save('property', createPropertyPayload());
    await sleep(1.5 * MAX_BUSY_MS);
  });
  expect(await save).toMatchObject({ name: 'Kuusela' });
});

it('tells a team to repeat the large pushes that do not fit its queue', async () => {
  const [anna, outsider] = await Promise.all([createClient(), createClient()]);
  const body = '{"changes":[]}'.padEnd(MAX_PUSH_BYTES);
  const pushBody = ({ user }) =>
    threads.runTask('pushChanges', user, body).then(
      () => 200,
      ({ status }) => status,
    );
  expect(await Promise.all([...Array(9).fill(anna), outsider].map(pushBody))).toEqual([
    ...Array(8).fill(200),
    503,
    200,
  ]);
  expect(await pushBody(anna)).toBe(200);
});

it.each([
  ['POST /sync/push', '{"changes":', 400],
  ['POST /sync/push', { changes: 1 }, 400],
  ['POST /sync/push', { changes: [], databaseEpoch: 'previous' }, 409],
  ['POST /sync/notices', { readIds: [], restoredIds: [] }, 204],
  ['POST /sync/recovery-check', { latestServerUpdatedAt: '2020-01-01', photoKeys: ['å'] }, 200],
  ['GET /properties/unknown/canopy-loss', undefined, 404],
])('answers %s with %j as a server without threads does', async (route, body, status) => {
  const anna = await createClient();
  const expected = await anna.connectTo(unlimitedServer.url).request(...route.split(' '), body);
  expect(await anna.request(...route.split(' '), body)).toMatchObject({ status, body: expected.body });
});
