import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { calculateTileRange } from '@latvus/domain/geometry/webMercator.ts';

import { addTeamMember, ApiClient, createTeamAdmin } from '../../../dev/test/apiClient.ts';
import { importLayer, uploadLayer, writeRaster } from '../../../dev/test/layerFixtures.ts';
import { openLiveSocket } from '../../../dev/test/liveSocket.ts';
import { createCompartmentPayload, createPropertyPayload, createRectangle } from '../../../dev/test/recordPayloads.ts';
import { getReferencePath, hasReferenceData } from '../../../dev/test/referenceData.ts';
import { createSuiteDirectory } from '../../../dev/test/scratchDirectories.ts';
import { startTestServer } from '../../../dev/test/testServer.ts';
import { importLayerCommand } from '../cli/importLayerCommand.ts';
import { removeLayerCommand } from '../cli/sharedLayerCommands.ts';
import { getTeamDirectory, getTemporaryRoot } from '../platform/dataDirectories.ts';

const directory = createSuiteDirectory();
const server = await startTestServer({ hasWorker: true });
const { dataDirectory } = server.context.settings;
afterAll(() => server.stop());

// Rectangle 0 lies west of column 330, and rectangle 2 east of it.
const firstScanPath = await writeRaster(directory, (column) => (column < 330 ? 15 : 8));
const secondScanPath = await writeRaster(directory, () => 23.5);

async function saveCompartment(admin: ApiClient, fields?: object) {
  const property = await admin.save('property', createPropertyPayload());
  return admin.save('compartment', createCompartmentPayload(property.id, fields));
}

async function findSettledCompartment(admin: ApiClient, id: string) {
  await server.waitForJobs();
  return (await admin.findRecord('compartment', id))!;
}

async function getTileUrl(admin: ApiClient, layerId: string, zoomOffset = 0) {
  const { url, maxZoom } = (await admin.findRecord('mapLayer', layerId))!;
  const zoom = maxZoom + zoomOffset;
  const { minX, minY } = calculateTileRange([24, 60, 24, 60], zoom);
  return url.replace('{z}/{x}/{y}', `${zoom}/${minX}/${minY}`);
}

describe('a tree height layer from import to removal', async () => {
  const admin = await createTeamAdmin(server.url);
  const compartment = await saveCompartment(admin);
  const { layerId, ...status } = await importLayer(admin, firstScanPath, { attribution: 'Land Survey' });
  const firstTileUrl = await getTileUrl(admin, layerId);
  const listLayerFiles = (path = '') =>
    readdirSync(join(getTeamDirectory(dataDirectory, admin.user.teamId), 'layers', path));

  test('publishes the layer and sets the mean height without editing the compartment', async () => {
    const layer = await admin.findRecord('mapLayer', layerId);
    expect(status).toMatchObject({ state: 'ready', progressPct: 100, errorMessage: null });
    expect(layer).toMatchObject({
      kind: 'treeHeight',
      name: 'Laser scan',
      attribution: 'Land Survey',
      isShared: false,
    });
    expect(await findSettledCompartment(admin, compartment.id)).toMatchObject({
      rasterHeightM: 15,
      rasterDataVersion: layer!.dataVersion,
      rasterAcquiredAt: '2020-06-15T00:00:00.000Z',
      changeId: compartment.changeId,
      updatedAt: compartment.updatedAt,
    });
  });

  test('serves immutable tiles to the team only, and 204 where there is none', async () => {
    const { status, headers } = await admin.request('GET', firstTileUrl);
    expect([status, headers.get('content-type')]).toEqual([200, 'image/webp']);
    expect(headers.get('cache-control')).toBe('private, max-age=31536000, immutable');
    expect((await admin.request('GET', firstTileUrl.replace(/\d+$/, '0'))).status).toBe(204);
    expect((await new ApiClient(server.url).request('GET', firstTileUrl)).status).toBe(401);

    const nonMember = await createTeamAdmin(server.url);
    const relativeId = encodeURIComponent(`../../${admin.user.teamId}/layers/${layerId}`);
    const replies = await Promise.all([
      nonMember.request('GET', firstTileUrl),
      nonMember.request('GET', firstTileUrl.replace(layerId, relativeId)),
      nonMember.request('GET', `/layers/${layerId}`),
      nonMember.request('DELETE', `/layers/${layerId}`),
      nonMember.request('DELETE', `/layers/${relativeId}`),
      uploadLayer(nonMember, secondScanPath, { layerId }),
    ]);
    expect(replies.map((reply) => reply.status)).toEqual(Array(6).fill(404));
  });

  test.each([2, 10])('serves a tile %i zooms past the stored ones', async (zoomOffset) => {
    const url = await getTileUrl(admin, layerId, zoomOffset);
    expect((await admin.request('GET', url)).status).toBe(200);
    expect((await admin.request('GET', url.replace(/\d+$/, '0'))).status).toBe(204);
  });

  test('lets a member read but not change it', async () => {
    const member = await addTeamMember(admin);
    expect((await member.request('GET', firstTileUrl)).status).toBe(200);
    expect((await member.requestBody('GET', '/layers')).imports).toEqual([{ layerId, ...status }]);
    expect((await uploadLayer(member, secondScanPath)).status).toBe(403);
    expect((await member.request('DELETE', `/layers/${layerId}`)).status).toBe(403);
  });

  test.each([
    [{ acquiredAt: undefined }, 400, 'date of its scan'],
    [{ kind: 'orthophoto' }, 400, 'kind must be'],
    [{ kind: 'basemap', layerId }, 422, 'same kind'],
  ])('refuses the fields %o', async (fields, expectedStatus, message) => {
    const { status, body } = await uploadLayer(admin, secondScanPath, fields);
    expect([status, body.message]).toEqual([expectedStatus, expect.stringContaining(message)]);
  });

  test('recalculates after a boundary edit that is based on the version without a height', async () => {
    await admin.save('compartment', { ...compartment, geometry: createRectangle(2) });
    expect((await findSettledCompartment(admin, compartment.id)).rasterHeightM).toBe(8);
    expect((await admin.pullAll()).overwriteNotices).toEqual([]);
  });

  test('keeps the current version when the replacement has a damaged block', async () => {
    const damagedPath = join(directory, 'damaged.tif');
    writeFileSync(damagedPath, readFileSync(secondScanPath).fill(255, 3000, 3200));
    expect(await importLayer(admin, damagedPath, { layerId })).toMatchObject({
      state: 'failed',
      errorMessage: expect.stringContaining('truncated or damaged'),
    });
    expect((await findSettledCompartment(admin, compartment.id)).rasterHeightM).toBe(8);
    expect((await admin.request('GET', firstTileUrl)).status).toBe(200);
    expect(listLayerFiles(layerId)).toHaveLength(1);
  });

  test('sends the height from a new version live, and deletes the old tiles', async () => {
    const socket = await openLiveSocket(admin);
    onTestFinished(() => socket.close());
    await importLayer(admin, secondScanPath, { layerId, acquiredAt: '2024-07-01' });
    await socket.waitForMessage((message) => message.type === 'change' && message.record.rasterHeightM === 23.5);
    const { rasterDataVersion } = await findSettledCompartment(admin, compartment.id);
    expect(listLayerFiles(layerId)).toEqual([rasterDataVersion]);
    expect((await admin.request('GET', firstTileUrl)).status).toBe(404);
    expect((await admin.request('GET', await getTileUrl(admin, layerId))).status).toBe(200);
  });

  test('clears heights and files on removal, and cancels a running import', async () => {
    await uploadLayer(admin, firstScanPath, { layerId });
    await vi.waitFor(() => expect(listLayerFiles(layerId)).toHaveLength(2), { timeout: 30_000, interval: 10 });
    expect((await admin.request('DELETE', `/layers/${layerId}`)).status).toBe(204);
    expect(await findSettledCompartment(admin, compartment.id)).toMatchObject({
      rasterHeightM: null,
      rasterDataVersion: null,
    });
    expect((await admin.findRecord('mapLayer', layerId))!.deleted).toBe(true);
    expect((await admin.request('GET', `/layers/${layerId}`)).status).toBe(404);
    expect(listLayerFiles()).toEqual([]);
    expect(readdirSync(getTemporaryRoot(dataDirectory))).toEqual([]);
  });
});

test("an operator's layer reaches existing and later teams, and only the operator removes it", async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  const earlierAdmin = await createTeamAdmin(server.url);
  const earlierCompartment = await saveCompartment(earlierAdmin);
  await importLayerCommand.run(server.context, ['--kind', 'treeHeight', '--acquired-at', '1.6.2023', secondScanPath]);
  const [{ id: layerId }] = await server.context.repositories.layers.listShared();
  const laterAdmin = await createTeamAdmin(server.url);
  const laterCompartment = await saveCompartment(laterAdmin);

  expect(log).toHaveBeenLastCalledWith(expect.stringContaining(layerId));
  expect((await findSettledCompartment(earlierAdmin, earlierCompartment.id)).rasterHeightM).toBe(23.5);
  expect((await findSettledCompartment(laterAdmin, laterCompartment.id)).rasterHeightM).toBe(23.5);
  expect((await laterAdmin.request('GET', await getTileUrl(laterAdmin, layerId))).status).toBe(200);
  expect((await laterAdmin.request('DELETE', `/layers/${layerId}`)).status).toBe(403);

  await removeLayerCommand.run(server.context, [layerId]);
  expect((await findSettledCompartment(laterAdmin, laterCompartment.id)).rasterHeightM).toBeNull();
  expect((await (await createTeamAdmin(server.url)).pullAll()).records).toEqual([]);
});

test.skipIf(!hasReferenceData)("matches GDAL's means for the Kootenay blocks, on memory storage", async () => {
  const memoryServer = await startTestServer({ storage: 'memory', hasWorker: true });
  onTestFinished(() => memoryServer.stop());
  const admin = await createTeamAdmin(memoryServer.url);
  const preview = await admin.upload('/imports/preview', {}, { path: getReferencePath('kootenay/blocks.zip') });
  const compartments = await Promise.all(
    preview.body.features.map(({ geometry }) => saveCompartment(admin, { geometry })),
  );
  await importLayer(admin, getReferencePath('kootenay/canopy-height.tif'));
  await memoryServer.waitForJobs();

  const expectedHeightsM = readFileSync(getReferencePath('expected-areas.csv'), 'utf8')
    .split('\n')
    .filter((row) => row.startsWith('kootenay/'))
    .map((row) => expect.closeTo(Number(row.split(',')[3]), 1));
  const records = await Promise.all(compartments.map(({ id }) => admin.findRecord('compartment', id)));
  expect(records.map((record) => record!.rasterHeightM)).toEqual(expectedHeightsM);
});

test('a height layer reads only the compartments under its current and previous version', async () => {
  const admin = await createTeamAdmin(server.url);
  const [covered, distant] = await Promise.all(
    [0, 5_000].map((index) => saveCompartment(admin, { geometry: createRectangle(index) })),
  );
  const spies = ['findAcrossTeams', 'listByEntity'].map((name) => vi.spyOn(server.context.repositories.records, name));
  onTestFinished(() => void vi.restoreAllMocks());
  const { layerId } = await importLayer(admin, firstScanPath);
  expect((await findSettledCompartment(admin, covered.id)).rasterHeightM).toBe(15);
  await importLayer(admin, await writeRaster(directory, () => 20, { originX: 400_000, widthPx: 32, heightPx: 32 }), {
    layerId,
  });
  expect((await findSettledCompartment(admin, covered.id)).rasterHeightM).toBeNull();
  const loadedJson = JSON.stringify(spies.map(({ mock }) => mock.settledResults));
  expect([covered, distant].map(({ id }) => loadedJson.includes(id))).toEqual([true, false]);
});
