import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { POINT_CLASSES } from '../../../../dev/support/writeLas.ts';
import { getScanPosition, type LaserScene, writeLaserScan } from '../../../../dev/test/laserFixtures.ts';
import { getReferencePath, hasReferenceData } from '../../../../dev/test/referenceData.ts';
import { createSuiteDirectory } from '../../../../dev/test/scratchDirectories.ts';
import { importScan } from './test/importScan.ts';
import { tileLayerFile } from './tileLayerFile.ts';

const directory = createSuiteDirectory();
/** Washington South, in US survey feet. */
const IN_FEET: LaserScene = { origin: [1_100_000, 600_000], geoKeys: { 3072: 2927 } };

const writeScan = (scene?: LaserScene) => writeLaserScan(directory, { extent: [0, 0, 60, 60], ...scene });
/** Written by PDAL: a canopy that rises northwards from 10 m, by 5 m every 60 m. The LAZ files have three chunks. */
const getCompressedPath = (name: string) => join(import.meta.dirname, 'test/files', name);

function writeBytes(name: string, bytes: Uint8Array | string) {
  writeFileSync(join(directory, name), bytes);
  return join(directory, name);
}

function writeTruncated(path: string, endOffset: number) {
  return writeBytes('cut.laz', readFileSync(path).subarray(0, endOffset));
}

test.each(['steps-1.2.laz', 'steps-1.4.laz', 'steps.copc.laz'])('reads every chunk of %s', async (name) => {
  const scan = await importScan(directory, [getCompressedPath(name)]);
  const offsetsM = Array.from({ length: 240 }, (_, index) => index + 0.5);
  expect(offsetsM.map((offsetM) => scan.readTreeHeightM(getScanPosition(1.5, offsetM)))).toEqual(
    offsetsM.map((offsetM) => 10 + 5 * Math.floor(offsetM / 60)),
  );
});

test('makes one layer of the tiles in a zip archive', async () => {
  const entries = {
    'scan/west.LAS': readFileSync(writeScan({ extent: [-60, 0, 0, 60] })),
    'scan/east.laz': readFileSync(getCompressedPath('steps-1.4.laz')),
    'scan/preview.png': new Uint8Array(10),
    '__MACOSX/scan/._east.laz': new Uint8Array(10),
  };
  const scan = await importScan(directory, [writeBytes('scan.zip', zipSync(entries))]);
  expect([-30, 30].map((x) => scan.readTreeHeightM(getScanPosition(x, 30)))).toEqual([20, 10]);
});

test('converts feet, and asks for the height unit when only the coordinates have one', async () => {
  await expect(importScan(directory, [writeScan(IN_FEET)])).rejects.toMatchObject({
    cause: { question: { field: 'heightUnit', suggestion: 'ft' } },
  });
  const scan = await importScan(directory, [writeScan({ ...IN_FEET, geoKeys: { 3072: 2927, 4099: 9003 } })]);
  const [west, south, east, north] = scan.bounds;
  const centre = [(west + east) / 2, (south + north) / 2];
  expect([scan.widthPx, scan.readTreeHeightM(centre), scan.readGroundM(centre)]).toEqual([
    19,
    expect.closeTo(6.096),
    expect.closeTo(30.48),
  ]);
});

test.each<[string, () => string[], string]>([
  ['a truncated LAS', () => [writeTruncated(writeScan(), -1)], 'truncated'],
  ['a LAS that ends in zeros', () => [writeBytes('zeros.las', readFileSync(writeScan()).fill(0, 9000))], 'truncated'],
  ['a truncated header', () => [writeTruncated(writeScan(), 100)], 'truncated'],
  ['a truncated COPC', () => [writeTruncated(getCompressedPath('steps.copc.laz'), -1000)], 'truncated'],
  [
    'a truncated LAZ among others',
    () => [writeScan(), writeTruncated(getCompressedPath('steps-1.2.laz'), -100)],
    'cut.laz: The file is truncated',
  ],
  [
    'an overwritten chunk',
    () => [writeBytes('bad.laz', readFileSync(getCompressedPath('steps-1.2.laz')).fill(0xa7, 1000, 1100))],
    'damaged',
  ],
  ['an error page among tiles', () => [writeScan(), writeBytes('page.laz', '<html>')], 'page.laz: This is not a LAS'],
  [
    'an unclassified tile',
    () => [writeScan(), writeScan({ groundClass: POINT_CLASSES.unclassified })],
    '.las: No point of the file is classified',
  ],
  ['an empty file', () => [writeScan({ pointsPerM2: 0 })], 'no points'],
  ['two coordinate systems', () => [writeScan(), writeScan({ geoKeys: { 3072: 3006 } })], 'differs from the other'],
  [
    'a malformed coordinate system',
    () => [writeScan({ minorVersion: 4, wkt: 'PROJCS["UTM"]]' })],
    'Which standard system',
  ],
  ['degrees', () => [writeScan({ origin: [0, 0], geoKeys: { 1024: 2, 2048: 4326 } })], 'in degrees'],
  ['tiles 300 km apart', () => [writeScan(), writeScan({ origin: [600_000, 6_900_000] })], 'too far apart'],
])('refuses %s', async (_name, writeFiles, reason) => {
  await expect(importScan(directory, writeFiles())).rejects.toThrow(reason);
});

test('refuses a scan as imagery', async () => {
  await expect(tileLayerFile({ path: writeScan(), kind: 'basemap' }, join(directory, 'basemap'))).rejects.toThrow(
    'Add it as a tree height layer',
  );
});

test.skipIf(!hasReferenceData)('refuses a real LAS 1.4 file that is unclassified', async () => {
  const paths = [getReferencePath('lidar/las14_pdrf6.laz')];
  await expect(importScan(directory, paths, { answers: { crs: 'EPSG:32610' } })).rejects.toThrow(
    'classified as ground',
  );
});
