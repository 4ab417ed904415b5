import { randomUUID } from 'node:crypto';
import { readdirSync, utimesSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { request } from 'node:http';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import type { ApiClient } from '../../../dev/test/apiClient.ts';
import { importLayer, uploadLayer, writeRaster } from '../../../dev/test/layerFixtures.ts';
import { createPropertyPayload } from '../../../dev/test/recordPayloads.ts';
import { createSuiteDirectory } from '../../../dev/test/scratchDirectories.ts';
import { seedTeamClients } from '../../../dev/test/seedTeamClients.ts';
import { startTestServer, type TestServer } from '../../../dev/test/testServer.ts';
import { getTemporaryRoot, removeDirectory } from '../platform/dataDirectories.ts';
import { createReservedDirectory } from '../platform/diskUsage.ts';
import { createMission } from '../processing/orthophoto/test/missionClient.ts';
import { createFlatPhoto, getGridPosition } from '../processing/orthophoto/test/testPhotos.ts';
import { recheckAuthentication } from './authentication.ts';

vi.mock('./authentication.ts', { spy: true });
vi.mock('node:fs/promises', { spy: true });

const PHOTO_BYTES = 100_000;
const QUOTA_BYTES = 3.5 * PHOTO_BYTES;

const directory = createSuiteDirectory();
const photo = Buffer.concat([await createFlatPhoto(getGridPosition(0))], PHOTO_BYTES);
const uploadPhoto = (client: ApiClient) => client.upload('/media', { recordId: randomUUID() }, { bytes: photo });
const writeHeights = (sizePx: number) => writeRaster(directory, () => 20, { widthPx: sizePx, heightPx: sizePx });

/** Sends no Content-Length. */
async function uploadChunks({ url, token }: ApiClient, path: string, bytes: Buffer) {
  const form = new FormData();
  form.append('recordId', randomUUID());
  form.append('file', new Blob([bytes]), 'upload');
  const { body, headers } = new Response(form);
  headers.set('Authorization', `Bearer ${token}`);
  const response = await fetch(url + path, { method: 'POST', body, headers, duplex: 'half' });
  return { status: response.status, code: (await response.json()).code };
}

async function countAcceptedUploads(upload: () => Promise<{ status: number }>) {
  let count = 0;
  while (count < 10 && (await upload()).status < 300) count++;
  return count;
}

describe.each(['postgres', 'memory'] as const)('uploads on %s storage', (storage) => {
  let server: TestServer;
  let anna: ApiClient;
  const listTemporaryFiles = () => readdirSync(getTemporaryRoot(server.context.settings.dataDirectory));
  beforeAll(async () => {
    const environment = { TEAM_QUOTA_GB: String(QUOTA_BYTES / 2 ** 30) };
    server = await startTestServer({ storage, hasWorker: true, environment: { ...environment, LOG_LEVEL: 'silent' } });
  });
  beforeEach(async () => {
    [anna] = await seedTeamClients(server, ['Anna']);
  });
  afterAll(() => server.stop());

  it('keeps concurrent photos within the quota, and goes on serving records, previews and other teams', async () => {
    const replies = await Promise.all(Array.from({ length: 20 }, () => uploadPhoto(anna)));
    const acceptedCount = replies.filter(({ status }) => status === 200).length;
    expect(acceptedCount + (await countAcceptedUploads(() => uploadPhoto(anna)))).toBe(3);
    expect(await uploadPhoto(anna)).toMatchObject({ status: 507, body: { code: 'quotaExceeded' } });
    expect(listTemporaryFiles()).toEqual([]);

    await anna.save('property', createPropertyPayload());
    const table = { bytes: `number,note\n1,${'a'.repeat(PHOTO_BYTES)}`, fileName: 'stands.csv' };
    expect((await anna.upload('/imports/preview', {}, table)).status).toBe(200);
    const [otherAdmin] = await seedTeamClients(server, ['Cecilia']);
    expect((await uploadPhoto(otherAdmin)).status).toBe(200);
  });

  it('counts an upload at its declared size until it is aborted', async () => {
    const headers = {
      Authorization: `Bearer ${anna.token}`,
      'Content-Type': 'multipart/form-data; boundary=part',
      'Content-Length': 3 * PHOTO_BYTES,
    };
    const upload = request(`${server.url}/media`, { method: 'POST', headers }).on('error', () => {});
    upload.flushHeaders();
    await expect.poll(listTemporaryFiles, { timeout: 30_000 }).toHaveLength(1);
    expect((await uploadPhoto(anna)).status).toBe(507);
    upload.destroy();
    await expect.poll(listTemporaryFiles, { timeout: 30_000 }).toEqual([]);
    expect((await uploadPhoto(anna)).status).toBe(200);
  });

  it('counts a chunked upload at its actual size', async () => {
    expect(await countAcceptedUploads(() => uploadChunks(anna, '/media', photo))).toBe(3);
    expect(await uploadChunks(anna, '/layers/parts', Buffer.alloc(9e6))).toEqual({
      status: 507,
      code: 'quotaExceeded',
    });
    expect(listTemporaryFiles()).toEqual([]);
  });

  it('stops a chunked upload during which the disk fills, and accepts one that fits', async () => {
    onTestFinished(() => void vi.mocked(statfs).mockReset());
    const smallDisk = { bavail: 300, bsize: 2 ** 20 };
    vi.mocked(statfs)
      .mockResolvedValueOnce(smallDisk)
      .mockResolvedValue({ ...smallDisk, bavail: 257 });
    expect(await uploadChunks(anna, '/imports/preview', Buffer.alloc(9e6))).toEqual({ status: 503, code: 'diskFull' });
    expect(listTemporaryFiles()).toEqual([]);
    expect((await uploadChunks(anna, '/media', photo)).status).toBe(200);
  });

  it('stops counting the reservation of a killed process after a few minutes', async () => {
    const path = await createReservedDirectory(server.context.settings.dataDirectory, anna.user.teamId, QUOTA_BYTES);
    onTestFinished(() => removeDirectory(path));
    expect((await uploadPhoto(anna)).status).toBe(507);
    utimesSync(path, new Date(), new Date(Date.now() - 180_000));
    expect((await uploadPhoto(anna)).status).toBe(200);
  });

  it("makes room when a flight's property is deleted, and keeps the flight's photos", async () => {
    const mission = await createMission(anna);
    expect(await countAcceptedUploads(() => mission.uploadPhoto(photo))).toBe(3);
    await anna.push([{ entity: 'property', recordId: (await mission.getRecord()).propertyId, op: 'delete' }]);
    expect(await countAcceptedUploads(() => uploadPhoto(anna))).toBe(3);
    expect((await anna.requestBody('GET', `${mission.path}/photos`)).photos).toHaveLength(3);
  });

  it('makes room when a flight is deleted, for at most twice the quota', async () => {
    const acceptedCounts = [];
    for (let index = 0; index < 3; index++) {
      const mission = await createMission(anna);
      acceptedCounts.push(await countAcceptedUploads(() => mission.uploadPhoto(photo)));
      await anna.save('flightMission', { ...(await mission.getRecord()), deleted: true });
    }
    expect(acceptedCounts).toEqual([3, 3, 0]);
  });

  it('counts a layer at its unpacked size, until it is removed', async () => {
    expect(await importLayer(anna, await writeHeights(600))).toMatchObject({
      state: 'failed',
      errorDetail: { key: 'layerRules:file.quotaExceeded' },
    });
    const { layerId, state } = await importLayer(anna, await writeHeights(256));
    expect([state, (await uploadPhoto(anna)).status]).toEqual(['ready', 507]);
    await anna.requestBody('DELETE', `/layers/${layerId}`);
    expect((await uploadPhoto(anna)).status).toBe(200);
  });

  it('counts the parts of a laser scan', async () => {
    expect(await countAcceptedUploads(() => anna.upload('/layers/parts', {}, { bytes: photo }))).toBe(3);
  });

  it.each([
    ['/media', () => uploadPhoto(anna)],
    ['/layers', async () => uploadLayer(anna, await writeHeights(16))],
    ['/layers/parts', () => anna.upload('/layers/parts', {}, { bytes: photo })],
    ['/imports/preview', () => anna.upload('/imports/preview', {}, { bytes: 'a,b\n1,2', fileName: 'stands.csv' })],
  ])('answers a stalled POST %s within 55 s, and adds no layer afterwards', async (_path, upload) => {
    const startTimer = vi.spyOn(globalThis, 'setTimeout');
    onTestFinished(() => startTimer.mockRestore());
    const stall = new Promise<() => void>((resolve) =>
      vi.mocked(recheckAuthentication).mockImplementationOnce(() => {
        const [handleTimeout, delayMs] = startTimer.mock.lastCall!;
        if (delayMs! <= 55_000) handleTimeout();
        return new Promise((resume) => resolve(resume));
      }),
    );
    expect(await upload()).toMatchObject({ status: 503, body: { code: 'unavailable' } });

    (await stall)();
    const listUploads = () => listTemporaryFiles().filter((name) => /^(reserved|work|layer)-/.test(name));
    await expect.poll(listUploads, { timeout: 30_000 }).toEqual([]);
    expect(await anna.requestBody('GET', '/layers')).toEqual({ imports: [] });
  });
});
