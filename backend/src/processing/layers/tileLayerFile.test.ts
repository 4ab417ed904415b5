import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { TileType } from 'pmtiles';
import proj4 from 'proj4';
import { describe, expect, test } from 'vitest';

import { HEIGHT_RAMP } from '@latvus/domain/layers/heightRamp.ts';
import type { ImportedLayerKind } from '@latvus/domain/layers/layerKinds.ts';

import { writeRaster } from '../../../../dev/test/layerFixtures.ts';
import { getReferencePath, hasReferenceData } from '../../../../dev/test/referenceData.ts';
import { createSuiteDirectory } from '../../../../dev/test/scratchDirectories.ts';
import { createSolidPng, writeMbtiles, writePmtiles } from '../raster/test/archiveFiles.ts';
import { matchColor, readTilePixel } from '../raster/test/tilePixels.ts';
import { tileLayerFile } from './tileLayerFile.ts';

const scratchDirectory = createSuiteDirectory();
const RED = [200, 30, 30, 255];
const BLUE = [30, 30, 200, 255];

async function tileFile(path: string, kind: ImportedLayerKind = 'basemap', control = {}) {
  const directory = join(scratchDirectory, randomUUID());
  return { directory, ...(await tileLayerFile({ path, kind }, directory, control)) };
}

function writeBytes(bytes: Uint8Array | string) {
  const path = join(scratchDirectory, randomUUID());
  writeFileSync(path, bytes);
  return path;
}

/** The WGS84 position of a pixel of writeRaster's default layout. */
function getPixelPosition(column: number, row: number) {
  return proj4('EPSG:32635', 'WGS84', [332_200 + 2 * column, 6_655_600 - 2 * row]);
}

describe('GeoTIFF', () => {
  test('puts each pixel at its position in every zoom, and reports progress', async () => {
    const path = await writeRaster(scratchDirectory, (column, row) => (column < 300 === row < 200 ? RED : BLUE));
    const fractions: number[] = [];
    const { directory, ...tileSet } = await tileFile(path, 'satellite', {
      onProgress: (fraction) => fractions.push(fraction),
    });
    const readPixel = (column: number, row: number, zoom = 15) =>
      readTilePixel(directory, getPixelPosition(column, row), zoom);

    expect(tileSet).toMatchObject({ minZoom: 10, maxZoom: 15 });
    expect(readdirSync(directory)).toEqual(['10', '11', '12', '13', '14', '15']);
    const cornerPixels = await Promise.all([
      readPixel(298, 198),
      readPixel(302, 198),
      readPixel(298, 202),
      readPixel(302, 202),
    ]);
    expect(cornerPixels.map(([red, , blue]) => red > blue)).toEqual([true, false, false, true]);
    for (const zoom of [11, 12, 13, 14, 15]) expect(await readPixel(450, 100, zoom)).toEqual(matchColor(BLUE));
    expect(await readPixel(598, 100)).not.toBeNull();
    expect(await readPixel(602, 100)).toBeNull();
    expect(fractions).toEqual(fractions.toSorted());
    expect(fractions.at(-1)).toBeGreaterThan(0.9);
  });

  test('colours heights with the ramp and leaves nodata transparent', async () => {
    const path = await writeRaster(scratchDirectory, (column) => [0, 20, 60, -1][Math.floor(column / 150)], {
      noDataValue: -1,
    });
    const { directory, maxZoom } = await tileFile(path, 'treeHeight');
    const colors = await Promise.all(
      [75, 225, 375, 525].map((column) => readTilePixel(directory, getPixelPosition(column, 200), maxZoom)),
    );
    expect(colors).toEqual([...[0, 4, 7].map((index) => matchColor([...HEIGHT_RAMP[index].rgb, 255])), null]);
  });

  test('refuses a raster without data', async () => {
    await expect(tileFile(await writeRaster(scratchDirectory, () => NaN), 'treeHeight')).rejects.toThrow('is empty');
  });
});

describe('archives', () => {
  test('copies MBTiles unchanged with rows flipped, and builds the lower zooms', async () => {
    const png = await createSolidPng(RED);
    const metadata = { attribution: '&copy; <a href="https://example.com">Land Survey</a>' };
    const { directory, ...tileSet } = await tileFile(writeMbtiles(scratchDirectory, metadata, [[3, 4, 5, png]]));

    expect(tileSet).toMatchObject({ minZoom: 0, maxZoom: 3, attribution: '© Land Survey', meanTileBytes: png.length });
    expect(tileSet.bounds).toEqual([0, 40.98, 45, 66.51].map((value) => expect.closeTo(value, 2)));
    expect(readFileSync(join(directory, '3/4/2'))).toEqual(png);
    expect(await readTilePixel(directory, [24, 55], 1)).toEqual(matchColor(RED));
  });

  test('splits 512 px tiles into the next zoom', async () => {
    const { directory, maxZoom } = await tileFile(
      writeMbtiles(scratchDirectory, {}, [[0, 0, 0, await createSolidPng(BLUE, 512)]]),
    );
    expect(maxZoom).toBe(1);
    expect(await readTilePixel(directory, [90, -45], 1)).toEqual(matchColor(BLUE));
  });

  test('expands the runs and leaf directories of PMTiles', async () => {
    const { directory } = await tileFile(writePmtiles(scratchDirectory, TileType.Png, await createSolidPng(BLUE)));
    expect(readdirSync(join(directory, '1'), { recursive: true })).toEqual(['0', '0/0', '0/1']);
  });

  test.skipIf(!hasReferenceData).each(['raster.mbtiles', 'raster.pmtiles'])('reads the published %s', async (name) => {
    const { directory, maxZoom } = await tileFile(getReferencePath(`tiles/${name}`));
    expect(await readTilePixel(directory, [24, 61], maxZoom)).toHaveLength(4);
  });

  test.skipIf(!hasReferenceData)('accepts Protomaps schema 4 and refuses schema 3', async () => {
    expect(await tileFile(getReferencePath('tiles/vector-v4.pmtiles'))).toMatchObject({
      tileFormat: 'vector',
      maxZoom: 15,
      attribution: '© OpenStreetMap',
    });
    await expect(tileFile(getReferencePath('tiles/vector.pmtiles'))).rejects.toThrow('vector tiles');
  });
});

describe('bad input', async () => {
  const png = await createSolidPng(RED);
  const mbtilesPath = writeMbtiles(scratchDirectory, {}, [[0, 0, 0, png]]);
  const truncateFile = (path: string) => writeBytes(readFileSync(path).subarray(0, -200));

  test.each([
    ['an empty file', () => writeBytes(''), 'not a GeoTIFF'],
    ['a PNG picture', () => writeBytes(png), 'no coordinate system'],
    ['vector PMTiles of another schema', () => writePmtiles(scratchDirectory, TileType.Mvt, png), 'vector tiles'],
    ['vector MBTiles', () => writeMbtiles(scratchDirectory, { format: 'pbf' }, []), 'vector tiles'],
    [
      'undeclared vector MBTiles',
      () => writeMbtiles(scratchDirectory, {}, [[0, 0, 0, gzipSync('layer')]]),
      'vector tiles',
    ],
    ['MBTiles without tiles', () => writeMbtiles(scratchDirectory, {}, []), 'no tiles'],
    ['truncated MBTiles', () => truncateFile(mbtilesPath), 'truncated'],
    ['truncated PMTiles', () => truncateFile(writePmtiles(scratchDirectory, TileType.Png, png)), 'truncated'],
  ])('names the fault of %s', async (_name, createFile, message) => {
    await expect(tileFile(createFile())).rejects.toThrow(message);
  });

  test('refuses a tile archive as heights', async () => {
    await expect(tileFile(mbtilesPath, 'treeHeight')).rejects.toThrow('not heights');
  });
});
