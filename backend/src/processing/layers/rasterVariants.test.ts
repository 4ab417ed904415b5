import { zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import proj4 from 'proj4';
import { describe, expect, test } from 'vitest';

import { createSuiteDirectory } from '../../../../dev/test/scratchDirectories.ts';
import { openJpeg2000 } from '../raster/conversion/openJpeg2000.ts';
import { parseSidecars } from '../raster/conversion/parseSidecars.ts';
import { decodeWindow } from '../raster/geoTiff/decodeWindow.ts';
import { inspectGeoTiff } from '../raster/geoTiff/inspectionWorker.ts';
import { createSolidPng } from '../raster/test/archiveFiles.ts';
import { matchColor, readTilePixel } from '../raster/test/tilePixels.ts';
import { tileLayerFile } from './tileLayerFile.ts';

const scratchDirectory = createSuiteDirectory();
const getSamplePath = (name: string) => resolve(import.meta.dirname, '../raster/test/files', name);
const WORLD_FILE = '1\n0\n0\n-1\n400000.5\n6900255.5\n';
const ESRI_PROJECTION =
  'PROJCS["EUREF_FIN_TM35FIN",GEOGCS["GCS_ETRS_1989",DATUM["D_ETRS_1989",SPHEROID["GRS_1980",6378137,298.257222101]],' +
  'PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],' +
  'PARAMETER["False_Easting",500000],PARAMETER["False_Northing",0],PARAMETER["Central_Meridian",27],' +
  'PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0],UNIT["Meter",1]]';
const png = await createSolidPng([23, 108, 21]);

async function tileSample(name: string, options = {}) {
  const directory = join(scratchDirectory, randomUUID());
  return {
    directory,
    ...(await tileLayerFile({ path: getSamplePath(name), kind: 'satellite', ...options }, directory)),
  };
}

function writeSample(bytes: Uint8Array) {
  const path = join(scratchDirectory, randomUUID());
  writeFileSync(path, bytes);
  return path;
}

describe('imagery', () => {
  const zippedPng = writeSample(
    zipSync({
      'L41/Map.PNG': png,
      'L41/map.pgw': Buffer.from(WORLD_FILE),
      'L41/map.prj': Buffer.from(ESRI_PROJECTION),
      'legend.png': png,
      '__MACOSX/._map.tif': png,
    }),
  );

  test.each([
    ['JPEG 2000', 'aerial.jp2', {}],
    ['a GeoPackage', 'raster.gpkg', {}],
    ['a zipped TIFF with a world file', 'world-file.zip', { crs: 'EPSG:3067' }],
    ['a zipped PNG with world and projection files', zippedPng, {}],
  ])('puts the corner of %s at 400000 E, 6900256 N', async (_format, name, answers) => {
    const { directory, bounds, maxZoom } = await tileSample(name, { answers });
    const getPosition = (eastM: number, southM: number) =>
      proj4('EPSG:32635', 'WGS84', [400_000 + eastM, 6_900_256 - southM]);
    expect([bounds[0], bounds[3]]).toEqual(
      [getPosition(0, 0)[0], getPosition(256, 0)[1]].map((degrees) => expect.closeTo(degrees, 6)),
    );
    const [red, green] = (await readTilePixel(directory, getPosition(3, 3), maxZoom))!;
    expect(green).toBeGreaterThan(red + 40);
    expect(await readTilePixel(directory, getPosition(-3, 3), maxZoom)).toBeNull();
  });

  test('decodes a JPEG 2000 tile by tile, with a GML position that lists northing first', async () => {
    const { position, readBlock } = await openJpeg2000(getSamplePath('tiled-gml.jp2'));
    expect(position).toEqual({
      geoTransform: [674_000, 1, 0, 6_580_200, 0, -1],
      coordinateSystem: { wkt: 'EPSG:3006' },
    });
    for (const [x, y] of [
      [0, 0],
      [130, 70],
      [255, 191],
      [299, 199],
    ]) {
      const block = await readBlock(x >> 7, y >> 6);
      const offset = 3 * (128 * (y % 64) + (x % 128));
      expect([...block!.subarray(offset, offset + 3)]).toEqual([Math.floor((2 * x) / 3), y, 90]);
    }
  });

  test("leaves out the padding of a GeoPackage's JPEG tiles on a world grid", async () => {
    const { directory, maxZoom } = await tileSample('mercator-gpkg.zip');
    const readPixel = (x: number, y: number) =>
      readTilePixel(directory, proj4('EPSG:32633', 'WGS84', [674_000 + x, 6_580_200 - y]), maxZoom);
    expect(await readPixel(150, 60)).toEqual(matchColor([100, 60, 90, 255]));
    expect(await Promise.all([readPixel(-15, 100), readPixel(150, -20), readPixel(315, 100)])).toEqual([
      null,
      null,
      null,
    ]);
  });

  test('reads a world file that was saved on Windows with decimal commas', () => {
    const worldFile = `\uFEFF${WORLD_FILE.replaceAll('\n', ' \r\n').replaceAll('.', ',')}`;
    expect(parseSidecars({ worldFile }).geoTransform).toEqual([400_000, 1, 0, 6_900_256, 0, -1]);
    expect(() => parseSidecars({ worldFile: '1\n0\n0' })).toThrow('six numbers');
  });

  test.each(['aerial.jp2', 'raster.gpkg', 'world-file.zip'])('reports a truncated %s', async (name) => {
    await expect(tileSample(writeSample(readFileSync(getSamplePath(name)).subarray(0, -500)))).rejects.toThrow(
      'truncated',
    );
  });

  test('refuses a zip of several rasters instead of dropping some', async () => {
    await expect(tileSample(writeSample(zipSync({ 'a.tif': png, 'b.tif': png })))).rejects.toThrow('holds 2');
  });
});

describe('heights', () => {
  test('refuses lowland terrain', async () => {
    await expect(tileSample('lowland-terrain.tif', { kind: 'treeHeight' })).rejects.toThrow('terrain or surface model');
  });

  test.each([
    ['canopy-feet.tif', 'heightUnit', 'ft', 18.25],
    ['canopy-decimetres.tif', 'heightUnit', 'dm', 15.03],
    ['canopy-nodata-zero.tif', 'zeroMeaning', 'ground', 12],
  ])('%s asks for %s, and %s gives a mean of %d m', async (name, field, suggestion, expectedMeanM) => {
    await expect(tileSample(name, { kind: 'treeHeight' })).rejects.toMatchObject({
      cause: { question: { field, suggestion } },
    });
    const path = getSamplePath(name);
    const description = await inspectGeoTiff({ path, hasHeights: true, answers: { [field]: suggestion } });
    const { buffer } = await decodeWindow({
      ...description,
      path,
      window: { left: 0, top: 0, widthPx: 100, heightPx: 100 },
    });
    expect(new Float32Array(buffer, 0, 1e4).reduce((sum, heightM) => sum + heightM) / 1e4).toBeCloseTo(expectedMeanM);
  });
});
