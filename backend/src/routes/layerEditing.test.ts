import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { addTeamMember, createTeamAdmin } from '../../../dev/test/apiClient.ts';
import { importLayer, waitForImport, writeRaster, uploadLayer } from '../../../dev/test/layerFixtures.ts';
import { createCompartmentPayload, createPropertyPayload } from '../../../dev/test/recordPayloads.ts';
import { createSuiteDirectory } from '../../../dev/test/scratchDirectories.ts';
import { startTestServer } from '../../../dev/test/testServer.ts';
import { importLayerCommand } from '../cli/importLayerCommand.ts';
import { editLayerCommand } from '../cli/sharedLayerCommands.ts';
import { getTemporaryRoot } from '../platform/dataDirectories.ts';
import { createSolidPng } from '../processing/raster/test/archiveFiles.ts';

const directory = createSuiteDirectory();
const server = await startTestServer({ hasWorker: true });
afterAll(() => server.stop());
const temporaryRoot = getTemporaryRoot(server.context.settings.dataDirectory);
const admin = await createTeamAdmin(server.url);
const property = await admin.save('property', createPropertyPayload());
const compartment = await admin.save('compartment', createCompartmentPayload(property.id));
const worldFileZipPath = resolve(import.meta.dirname, '../processing/raster/test/files/world-file.zip');

async function answerQuestion(layerId: string, answers: object) {
  await admin.requestBody('POST', `/layers/${layerId}/answers`, answers);
  return waitForImport(admin, layerId);
}

test('an import continues after each answer without a new upload, and its details can be corrected', async () => {
  const path = await writeRaster(
    directory,
    (column, row) => 200 * ((column + row) % 2) + 5 * (row < 40 ? column % 9 : 0),
    { noDataValue: 0 },
  );
  const { layerId, state, question } = await importLayer(admin, path);
  expect([state, question]).toEqual(['failed', { field: 'zeroMeaning', suggestion: 'ground' }]);
  expect((await admin.request('POST', `/layers/${layerId}/answers`, { heightUnit: 'yd' })).status).toBe(400);
  expect((await answerQuestion(layerId, { zeroMeaning: 'ground' })).question).toEqual({
    field: 'heightUnit',
    suggestion: 'dm',
  });
  expect(await answerQuestion(layerId, { heightUnit: 'dm' })).toMatchObject({ state: 'ready', question: null });
  const { dataVersion } = (await admin.findRecord('mapLayer', layerId))!;
  await answerQuestion(layerId, { heightUnit: 'ft' });

  const changes = { name: 'Scan 2012', acquiredAt: '1.7.2012' };
  expect((await (await addTeamMember(admin)).request('PATCH', `/layers/${layerId}`, changes)).status).toBe(403);
  expect((await admin.request('PATCH', `/layers/${layerId}`, { acquiredAt: null })).status).toBe(400);
  await admin.requestBody('PATCH', `/layers/${layerId}`, { ...changes, kind: 'basemap', dataVersion: 'other' });
  await uploadLayer(admin, worldFileZipPath, { layerId, crs: '3067' });
  expect((await admin.request('PATCH', `/layers/${layerId}`, { name: 'Overwritten' })).status).toBe(409);
  await server.waitForJobs();
  expect(await admin.findRecord('mapLayer', layerId)).toMatchObject({
    name: 'Scan 2012',
    kind: 'treeHeight',
    dataVersion,
  });
  expect(await admin.findRecord('compartment', compartment.id)).toMatchObject({
    rasterHeightM: expect.closeTo(10, 0),
    rasterAcquiredAt: '2012-07-01T00:00:00.000Z',
  });
  expect(readdirSync(temporaryRoot)).toEqual([]);
});

test("suggests the system that puts an image near the team's stands, and deletes the upload with the layer", async () => {
  const path = resolve(directory, 'map.png');
  writeFileSync(path, await createSolidPng([1, 2, 3]));
  const { layerId, question } = await importLayer(admin, path, {
    kind: 'basemap',
    worldFile: '1 0 0 -1 332200 6655600',
  });
  expect(question).toEqual({ field: 'crs', suggestion: 'EPSG:3067' });
  await admin.requestBody('DELETE', `/layers/${layerId}`);
  expect(readdirSync(temporaryRoot)).toEqual([]);
});

test('says so when the answer comes after the upload has expired', async () => {
  const { layerId, question } = await importLayer(admin, worldFileZipPath, { kind: 'satellite' });
  expect(question?.field).toBe('crs');
  rmSync(temporaryRoot, { recursive: true });
  expect(await admin.request('POST', `/layers/${layerId}/answers`, { crs: '3067' })).toMatchObject({
    status: 410,
    body: { code: 'uploadExpired' },
  });
});

test('an operator must allow an older replacement, and can correct its date', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  const { listShared } = server.context.repositories.layers;
  const path = await writeRaster(directory, () => 20, { widthPx: 50, heightPx: 50 });
  const importScan = (...options: string[]) =>
    importLayerCommand.run(server.context, ['--kind=treeHeight', '--name=Scan', path, ...options]);
  await importScan('--acquired-at=2025-06-01');
  const [{ id }] = await listShared();
  const olderOptions = ['--acquired-at=2012-06-01', `--layer-id=${id}`];
  await expect(importScan(...olderOptions)).rejects.toThrow('is from 2025-06-01');
  await importScan(...olderOptions, '--allow-older');
  await editLayerCommand.run(server.context, [id, '--acquired-at=2021-06-01']);
  expect(await listShared()).toMatchObject([{ name: 'Scan', acquiredAt: '2021-06-01T00:00:00.000Z' }]);
});

test('a faulty sheet does not keep the later ones from being imported', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  const faultyPath = resolve(directory, 'faulty.tif');
  writeFileSync(faultyPath, 'not a raster');
  const path = await writeRaster(directory, () => [40, 120, 40, 255], { widthPx: 50, heightPx: 50 });
  await expect(importLayerCommand.run(server.context, ['--kind=satellite', faultyPath, path])).rejects.toThrow(
    'faulty.tif: ',
  );
  const layers = await server.context.repositories.layers.listShared();
  expect(layers.filter(({ kind }) => kind === 'satellite')).toHaveLength(1);
});
