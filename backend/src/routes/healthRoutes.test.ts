import { statfs } from 'node:fs/promises';
import { afterAll, expect, it, vi } from 'vitest';

import { createTeamAdmin } from '../../../dev/test/apiClient.ts';
import { startTestServer } from '../../../dev/test/testServer.ts';

vi.mock('node:fs/promises', { spy: true });

const server = await startTestServer({ storage: 'memory' });
const admin = await createTeamAdmin(server.url);
afterAll(() => server.stop());

it('reports a database that does not answer', async () => {
  vi.spyOn(server.context.repositories, 'getDatabaseEpoch').mockReturnValueOnce(new Promise(() => {}));
  expect(await admin.request('GET', '/health')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect((await admin.request('GET', '/health')).status).toBe(200);
});

it('reports a nearly full disk, and refuses uploads', async () => {
  vi.mocked(statfs).mockResolvedValue({ bavail: 100, bsize: 4096 });
  const replies = [
    await admin.request('GET', '/health'),
    await admin.upload('/media', {}, { bytes: Buffer.from('a') }),
  ];
  expect(replies).toMatchObject(Array(2).fill({ status: 503, body: { code: 'diskFull' } }));
});
