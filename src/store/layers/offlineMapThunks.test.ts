import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';

import { createLayerVersion, removeOtherVersions } from '@latvus/backend/services/layers/layerFiles.ts';
import { createLayerRecord } from '@latvus/backend/services/layers/publishLayer.ts';
import { writeEncodedTile } from '@latvus/backend/processing/raster/tiles/tileFiles.ts';
import { saveMapLayer } from '@latvus/backend/services/serverWrites.ts';
import { runTeamTransaction } from '@latvus/backend/services/teamTransaction.ts';
import { calculateTileRange } from '@latvus/domain/geometry/webMercator.ts';
import { iterateTiles } from '@latvus/domain/layers/tileAddress.ts';

import { defineMapDownload, selectOfflineMap, selectOfflineMapStatus } from './offlineMapSelectors.ts';
import { cancelMapDownload, deleteOfflineMap, downloadOfflineMap } from './offlineMapThunks.ts';
import { selectStoredValue } from '../core/storedValues.ts';
import { test as teamTest } from '../test/teamFixture.ts';
import { waitFor } from '../test/TestDevice.ts';

const CONTENT = {
  kind: 'basemap',
  name: 'Topo',
  bounds: [23.996, 59.998, 24.006, 60.003],
  minZoom: 16,
  maxZoom: 17,
  meanTileBytes: 1000,
};
const TILES = [16, 17].flatMap((zoom) => [...iterateTiles(calculateTileRange(CONTENT.bounds, zoom), zoom)]);

/** A published basemap that lies wholly within the property's download area. */
const test = teamTest.extend({
  map: async ({ server: { context }, anna, device, property }, provide) => {
    const layerId = randomUUID();
    const map = {
      async publishVersion(fields = {}) {
        const version = createLayerVersion(context.settings.dataDirectory, anna.user.teamId, layerId);
        for (const tile of TILES) writeEncodedTile(version.directory, tile, Buffer.from(`RIFF${version.dataVersion}`));
        const layer = { ...createLayerRecord(version, CONTENT), ...fields };
        await runTeamTransaction(context, anna.user.teamId, (transaction) => saveMapLayer(transaction, layer));
        await removeOtherVersions(version);
        await device.completeSync();
        return version.dataVersion;
      },
      download: () => device.dispatch(downloadOfflineMap(property.id)),
      getStatus: () => selectOfflineMapStatus(device.state, property.id),
      getErrorMessage: () => selectStoredValue(device.state, defineMapDownload(property.id)).errorMessage,
      listShownVersions: () =>
        selectOfflineMap(device.state, property.id).regions.map(({ layer }) => layer.dataVersion),
      countFiles: (dataVersion = '') =>
        [...device.deviceState.files.values()].filter((bytes) => bytes.includes(`RIFF${dataVersion}`)).length,
      /** Cancels the download when it starts its tenth request. */
      async downloadPartially() {
        const { downloadFile } = device.services.fileTransfer;
        const spy = vi.spyOn(device.services.fileTransfer, 'downloadFile').mockImplementation((request) => {
          if (spy.mock.calls.length === 10) void device.dispatch(cancelMapDownload(property.id));
          return downloadFile(request);
        });
        await map.download();
        spy.mockRestore();
      },
    };
    await provide({ ...map, firstVersion: await map.publishVersion() });
  },
});

test('resumes a cancelled download after a restart, without fetching a tile twice', async ({ map, device }) => {
  await map.downloadPartially();
  const keptCount = map.countFiles();
  expect([map.getStatus(), map.getErrorMessage(), map.listShownVersions()]).toEqual(['paused', null, []]);
  expect(keptCount).toBeGreaterThan(0);

  await device.restartApp();
  const downloadFile = vi.spyOn(device.services.fileTransfer, 'downloadFile');
  await Promise.all([map.download(), map.download()]);
  expect([map.getStatus(), map.countFiles()]).toEqual(['ready', TILES.length]);
  expect(downloadFile).toHaveBeenCalledTimes(TILES.length - keptCount);
});

test('replaces the old tiles only once the new version is complete', async ({ map }) => {
  await map.download();
  const secondVersion = await map.publishVersion();
  await map.downloadPartially();
  expect([map.getStatus(), map.listShownVersions()]).toEqual(['outdated', [map.firstVersion]]);
  expect(map.countFiles(map.firstVersion)).toBe(TILES.length);

  await map.download();
  expect([map.getStatus(), map.listShownVersions()]).toEqual(['ready', [secondVersion]]);
  expect([map.countFiles(map.firstVersion), map.countFiles(secondVersion)]).toEqual([0, TILES.length]);
});

test('retries a server error and a rate limit, and pauses with a message on a refusal', async ({
  map,
  device,
  server,
}) => {
  server.faults.add({ type: 'refuse', status: 404 }, { pathPrefix: '/tiles', count: 1 });
  await map.download();
  expect([map.getStatus(), map.getErrorMessage()]).toEqual(['paused', expect.stringContaining('layer changed')]);

  server.faults.add({ type: 'fail' }, { pathPrefix: '/tiles', count: 2 });
  server.faults.add({ type: 'refuse', status: 429 }, { pathPrefix: '/tiles', count: 3 });
  void map.download();
  await waitFor(() => {
    device.advanceTime(200);
    expect(map.getStatus()).toBe('ready');
  });
  expect(map.countFiles()).toBe(TILES.length);
});

test('does not start without enough free space', async ({ map, device }) => {
  device.services.files.getFreeSpaceBytes = async () => 50e6;
  await map.download();
  expect([map.getStatus(), map.countFiles()]).toEqual(['none', 0]);
  expect(map.getErrorMessage()).toContain('100 MB of free space');
});

test('frees the storage when the map is deleted or its layer is removed', async ({ map, device, property }) => {
  await map.download();
  await device.dispatch(deleteOfflineMap(property.id));
  expect([map.getStatus(), map.countFiles()]).toEqual(['none', 0]);

  await map.download();
  await map.publishVersion({ deleted: true });
  await map.download();
  expect([map.getStatus(), map.countFiles()]).toEqual(['none', 0]);
});

test('a remote source that is down does not keep the other layers from the phone', async ({ map, device }) => {
  await map.publishVersion({ id: randomUUID(), name: 'National map', url: '/tiles/remote/v1/{z}/{x}/{y}' });
  const dataVersion = await map.publishVersion();
  const { downloadFile } = device.services.fileTransfer;
  vi.spyOn(device.services.fileTransfer, 'downloadFile').mockImplementation(async (request) =>
    request.url.includes('/remote/') ? { status: 502 } : downloadFile(request),
  );
  void map.download();
  await waitFor(() => {
    device.advanceTime(1000);
    expect([map.getStatus(), map.listShownVersions()]).toEqual(['paused', [dataVersion]]);
  });
  expect(map.getErrorMessage()).toContain('National map could not be downloaded');
});

test('updates the map of a property that is not loaded', async ({ map, device }) => {
  await map.download();
  await device.restartOnPropertyList();
  const version = await map.publishVersion();
  await map.download();
  expect([map.getErrorMessage(), map.listShownVersions(), map.countFiles()]).toEqual([null, [version], TILES.length]);
});
