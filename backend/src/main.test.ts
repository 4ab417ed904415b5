import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { queryDatabase } from '../../dev/server/databases.ts';
import { spawnServer } from '../../dev/server/spawnServer.ts';
import { type ApiClient, createTeamAdmin } from '../../dev/test/apiClient.ts';
import { openLiveSocket } from '../../dev/test/liveSocket.ts';
import { createChange, createDamagePayload, createPropertyPayload } from '../../dev/test/recordPayloads.ts';
import { createSuiteDirectory } from '../../dev/test/scratchDirectories.ts';
import { startTestServer, type TestServer } from '../../dev/test/testServer.ts';

const POLL_OPTIONS = { timeout: 60_000, interval: 100 };

const workingDirectory = createSuiteDirectory();
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function spawnApiProcess() {
  const { databaseUrl, context } = server;
  const apiProcess = await spawnServer({ databaseUrl, dataDirectory: context.settings.dataDirectory, role: 'api' });
  onTestFinished(async () => void (await apiProcess.kill()));
  return apiProcess;
}

/** Starts a push of 20 changes, and holds it between writing its records and writing their outcomes. */
async function startBlockedPush(client: ApiClient) {
  const lockHolder = new pg.Client(server.databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('begin; lock table change_outcomes in exclusive mode');
  const property = createPropertyPayload();
  const damageChanges = Array.from({ length: 19 }, () =>
    createChange('damageRecord', createDamagePayload(property.id)),
  );
  const changes = [createChange('property', property), ...damageChanges];
  const outcome = client.push(changes).catch((error: Error) => error);
  const blockedSessionQuery = "select pid from pg_locks where not granted and relation = 'change_outcomes'::regclass";
  await expect.poll(() => queryDatabase(server.databaseUrl, blockedSessionQuery), POLL_OPTIONS).toHaveLength(1);
  const expectedReply = { results: changes.map(() => ({ status: 'applied' })), overwriteNotices: [] };
  return { changes, outcome, expectedReply, releaseLock: () => lockHolder.end() };
}

describe('the server process', () => {
  it('stores nothing of a push during which it is killed, and the retry applies once', async () => {
    const [client, apiProcess] = await Promise.all([createTeamAdmin(server.url), spawnApiProcess()]);
    const { changes, outcome, expectedReply, releaseLock } = await startBlockedPush(client.connectTo(apiProcess.url));
    await apiProcess.kill();
    await releaseLock();
    expect(await outcome).toBeInstanceOf(Error);
    expect((await client.pullAll()).records).toEqual([]);

    expect(await client.push(changes)).toMatchObject(expectedReply);
    expect((await client.pullAll()).records).toHaveLength(changes.length);
  });

  it('finishes a running push on SIGTERM, tells sockets to reconnect and exits with 0', async () => {
    const [client, apiProcess] = await Promise.all([createTeamAdmin(server.url), spawnApiProcess()]);
    const remoteClient = client.connectTo(apiProcess.url);
    const [localSocket, remoteSocket] = await Promise.all([client, remoteClient].map(openLiveSocket));
    const { outcome, expectedReply, releaseLock } = await startBlockedPush(remoteClient);
    const exitCode = apiProcess.stop();
    expect(await remoteSocket.closeCode).toBe(1012);
    await releaseLock();
    expect(await outcome).toMatchObject(expectedReply);
    expect(await exitCode).toBe(0);
    await localSocket.waitForMessage(({ type }) => type === 'change');
  });
});

function runAdminCommand(commandArguments: string[], dataDirectory = server.context.settings.dataDirectory) {
  const env = { DATABASE_URL: server.databaseUrl, JWT_SECRET: 'unused'.repeat(6), DATA_DIRECTORY: dataDirectory };
  const nodeArguments = ['--import', import.meta.resolve('tsx'), join(import.meta.dirname, 'cli/main.ts')];
  const options = { env: { ...process.env, ...env }, cwd: workingDirectory };
  return promisify(execFile)(process.execPath, [...nodeArguments, ...commandArguments], options);
}

describe('the admin command', () => {
  it('writes nothing when DATA_DIRECTORY is unset or wrong', async () => {
    const commandArguments = ['import-layer', '--kind=basemap', 'map.tif'];
    await expect(runAdminCommand(commandArguments, '')).rejects.toThrow('DATA_DIRECTORY is not set');
    await expect(runAdminCommand(commandArguments, 'other')).rejects.toThrow(
      `which was ${server.context.settings.dataDirectory}`,
    );
    expect(readdirSync(workingDirectory)).toEqual([]);
  });

  it('resets a password and signs the user out', async () => {
    const client = await createTeamAdmin(server.url);
    const { email } = client.user;
    const { stdout } = await runAdminCommand(['reset-password', email.toUpperCase()]);
    const password = stdout.trim().split(' ').at(-1);
    expect((await client.request('GET', '/team')).status).toBe(401);
    expect((await client.request('POST', '/auth/login', { email, password: client.password })).status).toBe(401);
    expect((await client.request('POST', '/auth/login', { email, password })).status).toBe(200);
  });
});
