import { readFileSync, statSync } from 'node:fs';
import { expect, test } from 'vitest';

import { POINT_CLASSES } from '../../../../dev/support/writeLas.ts';
import { getScanPosition, type LaserScene, writeLaserScan } from '../../../../dev/test/laserFixtures.ts';
import { getReferencePath, hasReferenceData } from '../../../../dev/test/referenceData.ts';
import { createSuiteDirectory } from '../../../../dev/test/scratchDirectories.ts';
import { getPixelFilePath, getTerrainDirectory } from '../raster/heights/heightRaster.ts';
import { readTilePixel } from '../raster/test/tilePixels.ts';
import { importScan } from './test/importScan.ts';

const directory = createSuiteDirectory();

const importScenes = (...scenes: LaserScene[]) =>
  importScan(
    directory,
    scenes.map((scene) => writeLaserScan(directory, scene)),
  );
const getHillM = (x: number, y: number) => 100 + 0.2 * x + 6 * Math.sin(y / 25) * Math.cos(x / 30);

/** The largest absolute value at the centres of the 1 m cells in every fifth row of a square. It is NaN if any is. */
function findMaxError(startM: number, endM: number, getError: (x: number, y: number) => number) {
  let maxError = 0;
  for (let y = startM + 0.5; y < endM; y += 5) {
    for (let x = startM + 0.5; x < endM; x++) maxError = Math.max(maxError, Math.abs(getError(x, y)));
  }
  return maxError;
}

test('four tiles on a hillside give the true surfaces, and the same ones as a single file', async () => {
  const scene: LaserScene = { extent: [0, 0, 300, 300], pointsPerM2: 2, getGroundM: getHillM };
  const paths = [0, 1, 2, 3].map((index) =>
    writeLaserScan(directory, { ...scene, isInTile: (x, y) => Number(x > 140.3) + 2 * Number(y > 170.6) === index }),
  );
  const fractions: number[] = [];
  const [tiled, whole] = await Promise.all([
    importScan(directory, paths, { onProgress: (fraction) => fractions.push(fraction) }),
    importScenes(scene),
  ]);

  expect(tiled.widthPx).toBe(301);
  for (const readValue of ['readTreeHeightM', 'readGroundM'] as const) {
    const getDifference = (x: number, y: number) =>
      tiled[readValue](getScanPosition(x, y)) - whole[readValue](getScanPosition(x, y));
    expect(findMaxError(0, 300, getDifference)).toBeLessThan(0.02);
  }
  expect(findMaxError(5, 295, (x, y) => tiled.readGroundM(getScanPosition(x, y)) - getHillM(x, y))).toBeLessThan(0.1);
  expect(findMaxError(5, 295, (x, y) => tiled.readTreeHeightM(getScanPosition(x, y)) - 20)).toBeLessThan(0.1);
  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect([fractions[0] < 0.2, fractions.at(-1)]).toEqual([true, 1]);
});

test.each([3, 4] as const)(
  'LAS 1.%i: drops noise, withheld points and a bird, and keeps a lone tree',
  async (minorVersion) => {
    const scan = await importScenes({
      minorVersion,
      extent: [0, 0, 80, 40],
      pointsPerM2: 4,
      getGroundM: () => 0,
      getTreeHeightM: (x, y) => (Math.hypot(x - 60.5, y - 20.5) < 1.2 ? 25 : 0),
      writeExtraPoints(writePoint) {
        writePoint(10.5, 20.5, 8, POINT_CLASSES.lowNoise);
        writePoint(20.5, 20.5, 8, POINT_CLASSES.highNoise);
        writePoint(30.5, 20.5, 8, POINT_CLASSES.ground, true);
        writePoint(40.5, 20.5, 45, POINT_CLASSES.unclassified);
      },
    });
    const heightsM = [10.5, 20.5, 30.5, 40.5, 60.5].map((x) =>
      Math.abs(scan.readTreeHeightM(getScanPosition(x, 20.5))),
    );
    expect(heightsM).toEqual([0, 0, 0, 0, 25]);
    expect(scan.readGroundM(getScanPosition(30.5, 20.5))).toBeCloseTo(0);
  },
);

test('a sparse scan gets larger cells, terrain across its lake, and a hillshade that shows ditches', async () => {
  // One ditch runs north and the other towards the light.
  const getDitchDepthM = (x: number, y: number) =>
    Math.max(0, 1 - Math.min(Math.abs(x + 150), Math.abs(x + y - 650) / Math.SQRT2) / 4);
  const scan = await importScenes({
    pointsPerM2: 0.6,
    getGroundM: (x, y) => (Math.hypot(x - 100, y - 100) < 200 ? NaN : 100 - getDitchDepthM(x, y)),
    getTreeHeightM: () => 0,
  });
  const readShade = async (x: number, y: number) =>
    (await readTilePixel(getTerrainDirectory(scan.directory), getScanPosition(x, y), scan.maxZoom))![0];

  expect(scan.widthPx).toBe(301);
  expect([scan.readGroundM(getScanPosition(100, 100)), scan.readTreeHeightM(getScanPosition(100, 100))]).toEqual([
    100,
    NaN,
  ]);
  const flatShade = await readShade(-130, 350);
  expect(await readShade(-152, 350)).toBeLessThan(flatShade - 30);
  expect(await readShade(323.5, 323.5)).toBeLessThan(flatShade - 15);
  expect(await readShade(399, 0)).toBeCloseTo(flatShade, -1);
});

test('the land between distant tiles has no data and takes no disk space', async () => {
  const scan = await importScenes(
    { extent: [0, 0, 50, 50], pointsPerM2: 3 },
    { extent: [20_000, 20_000, 20_050, 20_050], pointsPerM2: 3 },
  );
  const positions = [25, 100, 10_000, 20_025].map((offsetM) => getScanPosition(offsetM, offsetM));
  expect(positions.map(scan.readTreeHeightM)).toEqual([20, NaN, NaN, 20]);
  expect(positions.map(scan.readGroundM)).toEqual([100, NaN, NaN, 100]);
  const { blocks, size } = statSync(getPixelFilePath(scan.directory));
  expect(512 * blocks).toBeLessThan(size / 100);
});

test.skipIf(!hasReferenceData).each([['bcts_1.laz', 'bcts_2.laz'], ['MixedConifer.laz']])(
  "%s matches PDAL's mean heights",
  async (...names) => {
    const scan = await importScan(
      directory,
      names.map((name) => getReferencePath(`lidar/${name}`)),
    );
    const squares = JSON.parse(readFileSync(getReferencePath('lidar/expected.json'), 'utf8')).filter(
      ({ file, filledCellPct }) => names.includes(file) && filledCellPct >= 98,
    );
    expect(squares.length).toBeGreaterThan(0);
    for (const { geometry, expectedMeanM } of squares)
      expect(Math.abs(scan.calculateMeanHeightM(geometry) - expectedMeanM)).toBeLessThan(0.3);
  },
);

test.skipIf(!hasReferenceData)('a real sparse scan with lakes has terrain throughout', async () => {
  const {
    bounds: [west, south, east, north],
    readGroundM,
  } = await importScan(directory, [getReferencePath('lidar/Topography.laz')]);
  const fractions = [0.1, 0.3, 0.5, 0.7, 0.9];
  const elevationsM = fractions.flatMap((x) =>
    fractions.map((y) => readGroundM([west + x * (east - west), south + y * (north - south)])),
  );
  expect([Math.min(...elevationsM) > 788, Math.max(...elevationsM) < 820]).toEqual([true, true]);
});
