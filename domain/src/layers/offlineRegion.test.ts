import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateTileRange } from '../geometry/webMercator.ts';
import type { Bounds } from '../geometry/geometrySchemas.ts';
import type { MapLayer } from '../records/mapLayer.ts';
import { isRegionStored, iterateRegionTiles, planOfflineRegion } from './offlineRegion.ts';
import { iterateTiles, type TileAddress } from './tileAddress.ts';
import { createTileCoverage, padBounds } from './tileCoverage.ts';

const LAYER = { kind: 'basemap', url: '/tiles/a/1', bounds: [23, 59, 26, 62], minZoom: 5, maxZoom: 17 } as MapLayer;

const createParcel = (longitude: number, latitude: number, radiusM = 200): Bounds =>
  padBounds([longitude, latitude, longitude, latitude], radiusM);
const planRegion = (parcels: Bounds[], fields?: Partial<MapLayer>) =>
  planOfflineRegion({ ...LAYER, ...fields }, createTileCoverage(parcels))!;
const formatTile = ({ zoom, x, y }: TileAddress) => `${zoom}/${x}/${y}`;

test('lists each tile of every parcel once, at every zoom', () => {
  const offset = fc.double({ min: 0, max: 0.05, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.tuple(offset, offset), { minLength: 1, maxLength: 4 }), (offsets) => {
      const parcels = offsets.map(([east, north]) => createParcel(24 + east, 60 + north));
      const region = planRegion(parcels);
      const tiles = Array.from(iterateRegionTiles(region), formatTile);
      const parcelTiles = [5, 12, 15, 17].flatMap((zoom) =>
        parcels.flatMap((parcel) => Array.from(iterateTiles(calculateTileRange(parcel, zoom), zoom), formatTile)),
      );
      expect([tiles.length, new Set(tiles).size]).toEqual([region.tileCount, region.tileCount]);
      expect(parcelTiles.filter((tile) => !tiles.includes(tile))).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('omits the land between parcels that lie 200 km apart', () => {
  expect(planRegion([createParcel(24, 60), createParcel(25.5, 61.7)]).tileCount).toBeLessThan(200);
});

test('omits the top zooms of a very large area', () => {
  const { maxZoom, tileCount } = planRegion([createParcel(24, 60, 5000)], { maxZoom: 20 });
  expect(maxZoom).toBe(17);
  expect(tileCount).toBeLessThanOrEqual(20_000);
});

test('skips a distant sheet, but takes an orthophoto wherever it lies', () => {
  const bounds = createParcel(10, 50);
  expect(planRegion([createParcel(24, 60)], { bounds })).toBeNull();
  expect(planRegion([], { bounds, kind: 'orthophoto', maxZoom: 20 }).maxZoom).toBe(20);
});

test('needs a download for a new version or a larger area, but not for a smaller one', () => {
  const storedRegions = [planRegion([createParcel(24, 60, 1000)])];
  expect(isRegionStored(planRegion([createParcel(24, 60)]), storedRegions)).toBe(true);
  expect(isRegionStored(planRegion([createParcel(24, 60, 2000)]), storedRegions)).toBe(false);
  expect(isRegionStored(planRegion([createParcel(24, 60)], { url: '/tiles/a/2' }), storedRegions)).toBe(false);
});
