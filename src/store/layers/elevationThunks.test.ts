import { expect, onTestFinished, vi } from 'vitest';

import { importLayerCommand } from '@latvus/backend/cli/importLayerCommand.ts';

import { getScanPosition, writeLaserScan } from '../../../dev/test/laserFixtures.ts';
import { writeRaster } from '../../../dev/test/layerFixtures.ts';
import { createSuiteDirectory } from '../../../dev/test/scratchDirectories.ts';
import { test } from '../test/teamFixture.ts';
import { readElevations } from './elevationThunks.ts';
import { downloadOfflineMap } from './offlineMapThunks.ts';

const directory = createSuiteDirectory();

test('reads the newest layers from the server, and offline from the download of this or an earlier version', async ({
  server,
  device,
  property,
}) => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  async function importHeights(date: string, ...commandArguments: string[]) {
    await importLayerCommand.run(server.context, ['--kind', 'treeHeight', '--acquired-at', date, ...commandArguments]);
    await device.completeSync();
  }
  await importHeights('2015-06-15', await writeRaster(directory, () => 12));
  await importHeights(
    '2024-06-15',
    writeLaserScan(directory, {
      extent: [0, 0, 200, 100],
      pointsPerM2: 3,
      getGroundM: (x) => (x < 100 ? -3 : 1450.5),
      getTreeHeightM: (x, y) => (Math.hypot(x - 150, y - 50) < 1 ? 31 : 0),
    }),
  );
  const positions = [50, 150, 300, 5000].map((x) => getScanPosition(x, 50));
  async function readProfile() {
    const { samples, isComplete } = await device.dispatch(readElevations(property.id, positions));
    return [
      samples.map(({ groundElevationM }) => groundElevationM),
      samples.map(({ treeHeightM }) => treeHeightM),
      isComplete,
    ];
  }
  const expectedProfile = [[-3, 1450.5, null, null], [0, 31, 12, null], true];

  expect(await readProfile()).toEqual(expectedProfile);
  device.setConnected(false);
  expect(await readProfile()).toEqual([positions.map(() => null), positions.map(() => null), false]);

  device.setConnected(true);
  await device.dispatch(downloadOfflineMap(property.id));
  device.setConnected(false);
  await device.restartApp();
  expect(await readProfile()).toEqual(expectedProfile);

  device.setConnected(true);
  const scan = (await server.context.repositories.layers.listShared()).find(({ terrain }) => terrain);
  await importHeights('2025-06-15', '--layer-id', scan.id, writeLaserScan(directory, { extent: [0, 0, 200, 100] }));
  expect(await readProfile()).toEqual([[100, 100, null, null], [20, 20, 12, null], true]);
  device.setConnected(false);
  expect(await readProfile()).toEqual(expectedProfile);
});
