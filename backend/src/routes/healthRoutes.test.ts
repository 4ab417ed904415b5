import { statfs } from 'node:fs/promises';
import { afterAll, expect, it, vi } from 'vitest';

import { createTeamAdmin } from '../../../dev/test/apiClient.ts';
import { createPropertyPayload } from '../../../dev/test/recordPayloads.ts';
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

it('stays in service on a nearly full disk, which refuses only uploads', async () => {
  vi.mocked(statfs).mockResolvedValue({ bavail: 100, bsize: 4096 });
  expect(await admin.request('GET', '/health')).toMatchObject({
    status: 200,
    body: { status: 'degraded', code: 'diskFull' },
  });
  const upload = await admin.upload('/media', {}, { bytes: Buffer.from('a') });
  expect(upload).toMatchObject({ status: 503, body: { code: 'diskFull' } });
  const { id } = await admin.save('property', createPropertyPayload());
  expect(await admin.findRecord('property', id)).toMatchObject({ id });
});

it('stays in service without its data directory', async () => {
  vi.mocked(statfs).mockRejectedValue(new Error('ESTALE'));
  expect(await admin.request('GET', '/health')).toMatchObject({ status: 200, body: { code: 'diskUnavailable' } });
});
