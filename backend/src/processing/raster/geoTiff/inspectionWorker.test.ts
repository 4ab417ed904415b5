import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { projectToWorld } from '@latvus/domain/geometry/webMercator.ts';

import { writeRaster } from '../../../../../dev/test/layerFixtures.ts';
import { createSuiteDirectory } from '../../../../../dev/test/scratchDirectories.ts';
import { locatePixel } from '../pixelGrid.ts';
import { translateRaster } from '../test/translateRaster.ts';
import { decodeWindow } from './decodeWindow.ts';
import { readGdalInfo } from './gdalInfo.ts';
import { inspectGeoTiff, suggestCrs } from './inspectionWorker.ts';
import { createImageryModel } from './pixelModel.ts';
import { readTiffImages } from './readTiffImages.ts';

const directory = createSuiteDirectory();
const SIZE = { widthPx: 203, heightPx: 151 };
const WINDOW = { left: 30, top: 21, widthPx: 173, heightPx: 130 };

const getHeight = (column: number, row: number) =>
  (column + row) % 17 === 0 ? NaN : (column * column + row * 13) % 41;
const getColor = (column: number, row: number) => [column, row, 200 - (column >> 1), row < 100 ? 255 : 0];
const getOpaqueColor = (column: number, row: number) => getColor(column, row).with(3, 255);
const getMaskedColor = (column: number, row: number) => (row < 100 ? getColor(column, row) : [0, 0, 0, 0]);
const heightPath = await writeRaster(
  directory,
  (column, row) => (getHeight(column, row) >= 0 ? getHeight(column, row) : 99),
  { ...SIZE, noDataValue: 99 },
);
const colorPath = await writeRaster(directory, getColor, SIZE);

function mapWindow(getPixel: (column: number, row: number) => number | number[]) {
  return Array.from({ length: WINDOW.widthPx * WINDOW.heightPx }, (_, index) =>
    getPixel(WINDOW.left + (index % WINDOW.widthPx), WINDOW.top + Math.floor(index / WINDOW.widthPx)),
  ).flat();
}

async function decodeVariant(sourcePath: string, options: string, hasHeights: boolean, overrides = {}) {
  const path = await translateRaster(sourcePath, options.split(' '));
  const { buffer } = await decodeWindow({
    ...(await inspectGeoTiff({ path, hasHeights })),
    path,
    window: WINDOW,
    ...overrides,
  });
  return hasHeights ? new Float32Array(buffer) : new Uint8Array(buffer);
}

/** NaN when exactly one of a pair is NaN. */
function findMaxDifference(actual: ArrayLike<number>, expected: number[]) {
  return expected.reduce(
    (maximum, value, index) =>
      Object.is(value, actual[index]) ? maximum : Math.max(maximum, Math.abs(value - actual[index])),
    0,
  );
}

describe('decoding', () => {
  test.each([
    '-co COMPRESS=NONE -co BLOCKYSIZE=151',
    '-co COMPRESS=LZW -co BLOCKYSIZE=100',
    '-co COMPRESS=LZW -co PREDICTOR=3 -co TILED=YES -co BLOCKXSIZE=48 -co BLOCKYSIZE=32',
    '-co COMPRESS=DEFLATE -co PREDICTOR=2 -co BIGTIFF=YES',
    '-co COMPRESS=DEFLATE -co PREDICTOR=3 -ot Float64',
    '-co COMPRESS=DEFLATE -co PREDICTOR=2 -ot Float64',
    '-co COMPRESS=DEFLATE -co PREDICTOR=2 -ot Int16 -co ENDIANNESS=BIG -co BLOCKYSIZE=1',
    '-co COMPRESS=PACKBITS -ot Byte',
    '-co NBITS=11 -ot UInt16',
  ])('reads heights and nodata written with %s', async (options) => {
    expect(findMaxDifference(await decodeVariant(heightPath, options, true), mapWindow(getHeight))).toBe(0);
  });

  test('reads NaN as no data', async () => {
    const heights = await decodeVariant(await writeRaster(directory, getHeight, SIZE), '-a_nodata nan', true);
    expect(findMaxDifference(heights, mapWindow(getHeight))).toBe(0);
  });

  test('applies the declared scale of integer heights', async () => {
    const heights = await decodeVariant(heightPath, '-ot Int16 -scale 0 1 0 100 -a_scale 0.01 -a_nodata 9900', true);
    expect(findMaxDifference(heights, mapWindow(getHeight))).toBeLessThan(1e-5);
  });

  test.each([
    ['-co COMPRESS=DEFLATE -co PREDICTOR=2', getMaskedColor],
    ['-co COMPRESS=LZW -co INTERLEAVE=BAND', getMaskedColor],
    ['-b 1 -b 2 -b 3 -co COMPRESS=LZW -co PREDICTOR=2', getOpaqueColor],
    ['-colorinterp red,green,blue,undefined', getOpaqueColor],
    ['-b 1 -colorinterp gray', (column: number) => [column, column, column, 255]],
    ['-b 1 -b 2 -b 3 -mask 4 --config GDAL_TIFF_INTERNAL_MASK YES', getMaskedColor],
  ])('reads colours written with %s', async (options, getExpectedColor) => {
    const rgba = await decodeVariant(colorPath, options, false);
    expect(findMaxDifference(rgba, mapWindow(getExpectedColor))).toBe(0);
  });

  test.each([
    { compression: 'jpeg', quality: 85 },
    { compression: 'jpeg', quality: 95, tile: true, tileWidth: 64, tileHeight: 64 },
    { compression: 'webp', quality: 95 },
  ] as const)('reads colours that libvips wrote with %o', async (options) => {
    const path = join(directory, 'lossy.tif');
    await sharp(colorPath).removeAlpha().tiff(options).toFile(path);
    const { metadataTiff, ...images } = await readTiffImages(path);
    const model = createImageryModel((await readGdalInfo(metadataTiff)).bands);
    const { buffer } = await decodeWindow({ ...images, path, model, window: WINDOW });
    expect(images.image.hasSupportedColorSpace).toBe(true);
    expect(findMaxDifference(new Uint8Array(buffer), mapWindow(getOpaqueColor))).toBeLessThan(8);
  });

  test('makes a pixel transparent only when all three channels hold the nodata value', async () => {
    const path = await writeRaster(directory, (column) => [255, 255, column % 2 === 0 ? 255 : 0, 255], SIZE);
    const rgba = await decodeVariant(path, '-b 1 -b 2 -b 3 -a_nodata 255', false);
    expect([...rgba.subarray(0, 8)]).toEqual([0, 0, 0, 0, 255, 255, 0, 255]);
  });

  test('looks 2-bit samples up in the palette', async () => {
    const entries = [
      [9, 8, 7, 255],
      [0, 99, 0, 255],
      [1, 1, 1, 255],
    ];
    const model = createImageryModel([
      { type: 'Byte', colorInterpretation: 'Palette', colorTable: { entries }, noDataValue: 2 },
    ]);
    const path = await writeRaster(directory, (column) => column % 3, SIZE);
    const rgba = await decodeVariant(path, '-ot Byte -co NBITS=2', false, { model });
    expect(
      findMaxDifference(
        rgba,
        mapWindow((column) => entries.with(2, [0, 0, 0, 0])[column % 3]),
      ),
    ).toBe(0);
  });

  test('stretches 16-bit imagery over the displayable range', async () => {
    const rgba = await decodeVariant(colorPath, '-b 1 -ot UInt16 -scale 0 202 1000 3000', false);
    const stretchColumn = (column: number) => Math.min(255, (255 * (column - 2)) / 198);
    const expected = mapWindow((column) => [...Array(3).fill(stretchColumn(column)), 255]);
    expect(findMaxDifference(rgba, expected)).toBeLessThan(1);
  });
});

describe('georeferencing', () => {
  // The positions come from PROJ. KKJ and the British grid need a datum shift of about 100 to 200 m.
  test.each([
    ['EPSG:3067', 388_000, 6_680_000, [24.97706806, 60.24128725]],
    ['EPSG:2393', 3_390_000, 6_711_000, [24.99542714, 60.49469812]],
    ['EPSG:3006', 674_000, 6_580_000, [18.05796534, 59.32287322]],
    ['EPSG:27700', 350_000, 600_000, [-2.78888541, 55.29156416]],
    ['EPSG:2927', 1_100_000, 600_000, [-122.66450691, 46.95832817]],
    ['+proj=aea +lat_1=50 +lat_2=59 +lat_0=44 +lon_0=-125 +ellps=GRS80', 10_000, 900_000, [-124.85369224, 52.12122146]],
    ['EPSG:4326', 24, 60, [24, 60]],
  ])('locates the corner of a raster in %s', async (crs, x, y, position) => {
    const pixelSize = crs === 'EPSG:4326' ? 1e-5 : 1;
    const corners = [x, y, x + SIZE.widthPx * pixelSize, y - SIZE.heightPx * pixelSize].map(String);
    const path = await translateRaster(heightPath, [
      '-a_srs',
      crs,
      '-a_ullr',
      ...corners,
      '-mo',
      'AREA_OR_POINT=Point',
    ]);
    const pixel = new Float64Array(2);
    locatePixel(
      (await inspectGeoTiff({ path, hasHeights: true, answers: { heightUnit: 'm' } })).grid,
      ...projectToWorld(position),
      pixel,
      0,
    );
    expect(Math.hypot(...pixel)).toBeLessThan(0.05);
  });
});

test.each([
  [[24, 60], 'EPSG:3067'],
  [[13.1, 62.2], 'EPSG:3006'],
  [[-120, 45], null],
])('suggests the coordinate system that puts a raster near %o', async (reference, expectedCrs) => {
  expect(await suggestCrs({ position: [400_000, 6_900_256], referencePositions: [reference] })).toBe(expectedCrs);
});

describe('bad input', () => {
  test('names a missing coordinate system', async () => {
    const path = join(directory, 'plain.tif');
    await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } }).toFile(path);
    await expect(inspectGeoTiff({ path, hasHeights: false })).rejects.toThrow('no coordinate system');
  });

  test.each([
    [['-a_srs', 'EPSG:4326'], 'do not fit its coordinate system'],
    [['-a_srs', 'LOCAL_CS["site",UNIT["metre",1]]'], 'local or unknown'],
    ['-a_srs EPSG:32660 -a_ullr 600000 6700000 700000 6600000'.split(' '), '180th meridian'],
    ['-a_ullr 24 60.1 24.1 60'.split(' '), 'under 1 cm wide'],
    [['-ot', 'CFloat32'], 'data type'],
  ])('refuses a raster written with %s', async (options, message) => {
    const path = await translateRaster(heightPath, options);
    await expect(inspectGeoTiff({ path, hasHeights: true })).rejects.toThrow(message);
  });

  test('refuses a colour picture as heights', async () => {
    await expect(inspectGeoTiff({ path: colorPath, hasHeights: true })).rejects.toThrow('colour picture');
  });

  test.each([6, 100, 400, -1])('reports a file cut at byte %i as truncated', async (endOffset) => {
    const path = await translateRaster(heightPath, ['-co', 'COMPRESS=LZW']);
    writeFileSync(path, readFileSync(path).subarray(0, endOffset));
    await expect(inspectGeoTiff({ path, hasHeights: true })).rejects.toThrow('truncated');
  });
});
