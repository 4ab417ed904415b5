import { readdirSync } from 'node:fs';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { decodeHeightM, locateHeightCell } from '@latvus/domain/layers/heightTile.ts';
import { addTerrainLayers } from '@latvus/domain/layers/terrainLayer.ts';
import { fillTileTemplate } from '@latvus/domain/layers/tileAddress.ts';

import { POINT_CLASSES } from '../../../dev/support/writeLas.ts';
import { addTeamMember, type ApiClient, createTeamAdmin } from '../../../dev/test/apiClient.ts';
import { getScanPosition, type LaserScene, writeLaserScan } from '../../../dev/test/laserFixtures.ts';
import { importLayer, uploadLayer, waitForImport } from '../../../dev/test/layerFixtures.ts';
import { createCompartmentPayload, createPropertyPayload } from '../../../dev/test/recordPayloads.ts';
import { createSuiteDirectory } from '../../../dev/test/scratchDirectories.ts';
import { startTestServer } from '../../../dev/test/testServer.ts';
import { importLayerCommand } from '../cli/importLayerCommand.ts';
import { getTemporaryRoot } from '../platform/dataDirectories.ts';

const directory = createSuiteDirectory();
const server = await startTestServer({ hasWorker: true });
afterAll(() => server.stop());
const admin = await createTeamAdmin(server.url);

const writeTiles = (scene?: LaserScene) =>
  [-50, 50].map((minX) => writeLaserScan(directory, { ...scene, extent: [minX, -50, minX + 100, 150] }));
const uploadPart = (client: ApiClient, path: string) =>
  client.upload('/layers/parts', {}, { path, fileName: 'west.las' });

async function getTerrainUrl(layerId: string, tileName: string) {
  const [, terrain] = addTerrainLayers([(await admin.findRecord('mapLayer', layerId))!]);
  return fillTileTemplate(terrain.url, tileName);
}

async function readGroundM(layerId: string, x: number) {
  const { tileName, cellIndex } = locateHeightCell(getScanPosition(x, 50));
  return decodeHeightM((await admin.request('GET', await getTerrainUrl(layerId, tileName))).bytes, cellIndex);
}

test('two tiles without a coordinate system ask once, and their layer outlives a refused replacement', async () => {
  const property = await admin.save('property', createPropertyPayload());
  const compartment = await admin.save('compartment', createCompartmentPayload(property.id));
  const [westPath, eastPath] = writeTiles({ geoKeys: {} });
  const { layerId, question } = await importLayer(admin, eastPath, {
    partIds: (await uploadPart(admin, westPath)).body.partId,
  });
  expect(question).toEqual({ field: 'crs', suggestion: 'EPSG:3067' });
  await admin.requestBody('POST', `/layers/${layerId}/answers`, { crs: '3067' });
  expect((await waitForImport(admin, layerId)).state).toBe('ready');

  const [unclassifiedPath] = writeTiles({ groundClass: POINT_CLASSES.unclassified });
  const partIds = (await uploadPart(admin, unclassifiedPath)).body.partId;
  expect(await importLayer(admin, writeTiles()[1], { layerId, partIds })).toMatchObject({
    state: 'failed',
    errorMessage: expect.stringMatching(/^west\.las: No point/),
  });
  await server.waitForJobs();
  expect((await admin.findRecord('compartment', compartment.id))?.rasterHeightM).toBe(20);
  expect(await Promise.all([-20, 120, 200].map((x) => readGroundM(layerId, x)))).toEqual([100, 100, null]);
  expect(readdirSync(getTemporaryRoot(server.context.settings.dataDirectory))).toEqual([]);

  const { tileName } = locateHeightCell(getScanPosition(50, 50));
  const urls = await Promise.all(
    [tileName, tileName.replace('heights', '15')].map((name) => getTerrainUrl(layerId, name)),
  );
  const listStatuses = (client: ApiClient) =>
    Promise.all(urls.map(async (url) => (await client.request('GET', url)).status));
  expect(await listStatuses(admin)).toEqual([200, 200]);
  expect(await listStatuses(await createTeamAdmin(server.url))).toEqual([404, 404]);
  await admin.request('DELETE', `/layers/${layerId}`);
  expect(await listStatuses(admin)).toEqual([404, 404]);
});

test("a part is only for its team's admins, and survives a request that names a missing one", async () => {
  const [westPath, eastPath] = writeTiles();
  expect((await uploadPart(await addTeamMember(admin), westPath)).status).toBe(403);
  const { partId } = (await uploadPart(admin, westPath)).body;
  expect((await uploadLayer(await createTeamAdmin(server.url), eastPath, { partIds: partId })).status).toBe(410);
  expect((await uploadLayer(admin, eastPath, { partIds: 'west.las' })).status).toBe(400);
  expect((await uploadLayer(admin, eastPath, { partIds: `${partId},${'0'.repeat(12)}` })).status).toBe(410);
  expect((await importLayer(admin, eastPath, { partIds: partId })).state).toBe('ready');
});

test("the operator's command makes one shared layer of all tiles", async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  await importLayerCommand.run(server.context, [
    '--kind',
    'treeHeight',
    '--acquired-at',
    '2024-06-15',
    ...writeTiles(),
  ]);
  const layers = await server.context.repositories.layers.listShared();
  expect(layers).toHaveLength(1);
  expect(log).toHaveBeenCalledWith(expect.stringMatching(/: \d+%$/));
  expect(await Promise.all([-20, 120].map((x) => readGroundM(layers[0].id, x)))).toEqual([100, 100]);
});
