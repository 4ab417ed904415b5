import { booleanPointInPolygon } from '@turf/turf';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { writeRaster } from '../../../../../dev/test/layerFixtures.ts';
import { getReferencePath, hasReferenceData } from '../../../../../dev/test/referenceData.ts';
import { createSuiteDirectory } from '../../../../../dev/test/scratchDirectories.ts';
import { createHeightSheet } from '../test/createHeightSheet.ts';
import { calculateMeanHeight } from './calculateMeanHeight.ts';

const directory = createSuiteDirectory();
const DEGREES_PER_UNIT = 1e-5;
const NO_DATA = -9999;
const EMPTY_FIELDS = { rasterHeightM: null, rasterDataVersion: null, rasterAcquiredAt: null };

/** A sheet of 300 × 100 pixels in a test plane whose y axis points south. */
async function createSheet(
  getHeight: (column: number, row: number) => number,
  { left = 0, pixelUnits = 1, year = 2020 } = {},
) {
  const layout = { widthPx: 300, heightPx: 100, epsgCode: 4326, originY: 0, noDataValue: NO_DATA };
  const georeference = { originX: left * DEGREES_PER_UNIT, pixelSize: pixelUnits * DEGREES_PER_UNIT };
  return createHeightSheet(directory, await writeRaster(directory, getHeight, { ...layout, ...georeference }), year);
}

const getPosition = ([x, y]: number[]) => [x * DEGREES_PER_UNIT, -y * DEGREES_PER_UNIT];
const createRing = (points: number[][]) => [...points, points[0]].map(getPosition);
const createBox = (left: number, right: number, top = 10, bottom = 90) =>
  createRing([
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ]);
const createPolygon = (...coordinates: number[][][]) => ({ type: 'Polygon' as const, coordinates });

test('equals the mean of the pixels whose centres a point-in-polygon test finds', async () => {
  const getHeight = (column: number, row: number) => (column * 7 + row * row) % 101;
  const sheet = await createSheet(getHeight);
  const pixels = Array.from({ length: 40 * 40 }, (_, index) => [236 + (index % 40), 44 + Math.floor(index / 40)]);
  const radii = fc.array(fc.double({ min: 3, max: 19, noNaN: true }), { minLength: 4, maxLength: 12 });
  fc.assert(
    fc.property(radii, (radiusList) => {
      // A star around the corner where four blocks of the raster meet.
      const points = radiusList.map((radius, index) => {
        const angle = 0.1 + (2 * Math.PI * index) / radiusList.length;
        return [256 + radius * Math.cos(angle), 64 + radius * Math.sin(angle)];
      });
      const polygon = createPolygon(createRing(points));
      const heights = pixels
        .filter(([column, row]) => booleanPointInPolygon(getPosition([column + 0.5, row + 0.5]), polygon))
        .map(([column, row]) => getHeight(column, row));
      const expectedM = heights.reduce((sum, height) => sum + height) / heights.length;
      expect(Math.abs(calculateMeanHeight(polygon, [sheet]).rasterHeightM! - expectedM)).toBeLessThan(0.0051);
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('excludes holes and includes every part', async () => {
  const sheet = await createSheet((column) => (column < 100 ? 10 : 30));
  const coordinates = [[createBox(10, 90), createBox(30, 70, 30, 70)], [createBox(200, 220)]];
  expect(calculateMeanHeight({ type: 'MultiPolygon', coordinates }, [sheet]).rasterHeightM).toBe(15);
});

test('is empty when nodata or the edge of the sheet leaves under 50% coverage', async () => {
  const sheets = [await createSheet((column) => (column < 100 ? NO_DATA : 20))];
  expect(calculateMeanHeight(createPolygon(createBox(50, 150)), sheets).rasterHeightM).toBe(20);
  expect(calculateMeanHeight(createPolygon(createBox(49, 149)), sheets)).toEqual(EMPTY_FIELDS);
  expect(calculateMeanHeight(createPolygon(createBox(249, 349)), sheets).rasterHeightM).toBe(20);
  expect(calculateMeanHeight(createPolygon(createBox(251, 351)), sheets)).toEqual(EMPTY_FIELDS);
  expect(calculateMeanHeight(createPolygon(createBox(400, 500)), sheets)).toEqual(EMPTY_FIELDS);
});

test('weights adjoining sheets by area, whatever their pixel sizes', async () => {
  const sheets = [
    await createSheet(() => 10, { year: 2024 }),
    await createSheet(() => 30, { left: 300, pixelUnits: 5 }),
  ];
  expect(calculateMeanHeight(createPolygon(createBox(275, 375)), sheets)).toEqual({
    rasterHeightM: 25,
    rasterDataVersion: 'v2020',
    rasterAcquiredAt: '2020',
  });
});

test('uses an older overlapping sheet only where the newer has no data', async () => {
  const newer = await createSheet((column) => (column < 25 ? NO_DATA : 2), { left: 100, year: 2024 });
  const sheets = [newer, await createSheet(() => 22, { pixelUnits: 2.5 })];
  expect(calculateMeanHeight(createPolygon(createBox(150, 250)), sheets).rasterHeightM).toBe(2);
  expect(calculateMeanHeight(createPolygon(createBox(75, 275)), sheets)).toMatchObject({
    rasterHeightM: 7,
    rasterDataVersion: 'v2024',
  });
});

describe.skipIf(!hasReferenceData)('reference data', () => {
  test("matches GDAL's means for the 1,840 Nuuksio stands", async () => {
    const sheets = [await createHeightSheet(directory, getReferencePath('nuuksio/canopy-height-2020.tif'))];
    const { features } = JSON.parse(readFileSync(getReferencePath('nuuksio/sheet.geojson'), 'utf8'));
    const rows = readFileSync(getReferencePath('nuuksio/expected.csv'), 'utf8').trim().split('\n').slice(1);
    const expected = rows.map((row) => {
      const [coveragePct, meanM] = row.split(',').slice(3).map(Number);
      return coveragePct < 50 ? null : expect.closeTo(meanM, 1);
    });
    expect(expected).toHaveLength(1840);
    expect(features.map(({ geometry }) => calculateMeanHeight(geometry, sheets).rasterHeightM)).toEqual(expected);
  });
});

test('gives no height to a boundary that crosses millions of pixel rows', async () => {
  const layout = { widthPx: 100, heightPx: 300, epsgCode: 4326, originX: 0, originY: 0, pixelSize: DEGREES_PER_UNIT };
  const sheet = await createHeightSheet(directory, await writeRaster(directory, () => 20, layout), 2020);
  const measureZigzag = (length: number) => {
    const teeth = Array.from({ length }, (_, index) => [5 + (90 * index) / length, index % 2 ? 280 : 5]);
    return calculateMeanHeight(createPolygon(createRing([...teeth, [95, 290], [5, 290]])), [sheet]).rasterHeightM;
  };
  expect([2_000, 19_000].map(measureZigzag)).toEqual([20, null]);
});
