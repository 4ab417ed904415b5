import { doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { OfflineRegion } from '@latvus/domain/layers/offlineRegion.ts';
import { countTiles, iterateTiles, type TileAddress } from '@latvus/domain/layers/tileAddress.ts';
import { listCoveredRanges } from '@latvus/domain/layers/tileCoverage.ts';

import { fitWorkOrderMap, type MapSheet } from '../../services/documents/workOrderMap.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { getVersionPath, selectOfflineMap, selectTileDirectory } from '../layers/offlineMapSelectors.ts';

/** A PDF stores a 256 px tile in at most 197 kB, so the maps of one document stay under 10 MB. */
const MAX_TILE_COUNT = 48;

const IMAGE_TYPES_BY_BASE64_PREFIX: Record<string, string> = { iVBO: 'png', '/9j/': 'jpeg', UklG: 'webp' };

/** The downloaded raster basemaps that reach `bounds` or, without one, the satellite images. */
export function selectPrintableRegions(state: RootState, propertyId: string, bounds: Bounds): OfflineRegion[] {
  const regions = selectOfflineMap(state, propertyId).regions.filter(
    ({ layer }) => layer.tileFormat !== 'vector' && doBoundsIntersect(layer.bounds, bounds),
  );
  const [basemaps, images] = ['basemap', 'satellite'].map((kind) => regions.filter(({ layer }) => layer.kind === kind));
  return basemaps.length > 0 ? basemaps : images;
}

/** The tiles of the highest zoom at which `bounds` take at most `maxCount`. */
function listTiles({ layer, coverage, maxZoom }: OfflineRegion, bounds: Bounds, maxCount: number): TileAddress[] {
  for (let zoom = maxZoom; zoom >= layer.minZoom; zoom--) {
    const ranges = listCoveredRanges(coverage, bounds, zoom);
    if (ranges.reduce((count, range) => count + countTiles(range), 0) <= maxCount)
      return ranges.flatMap((range) => [...iterateTiles(range, zoom)]);
  }
  return [];
}

/** A map of each of `extents`, with the downloaded tiles under it. It needs no connection. */
export function loadMapSheets(propertyId: string, extents: readonly Bounds[]): AppThunk<Promise<MapSheet[]>> {
  return (_dispatch, getState, { services: { files } }) => {
    const directory = selectTileDirectory(getState(), propertyId);

    async function loadSheet(extent: Bounds): Promise<MapSheet> {
      const projection = fitWorkOrderMap(extent);
      const regions = selectPrintableRegions(getState(), propertyId, projection.visibleBounds);
      const tiles = [];
      for (const region of regions) {
        for (const tile of listTiles(
          region,
          projection.visibleBounds,
          MAX_TILE_COUNT / extents.length / regions.length,
        )) {
          const path = `${getVersionPath(directory, region.layer)}/${tile.zoom}/${tile.x}/${tile.y}`;
          const base64 = (await files.hasFile(path)) ? await files.readBase64(path) : '';
          const imageType = IMAGE_TYPES_BY_BASE64_PREFIX[base64.slice(0, 4)];
          if (imageType) tiles.push({ ...tile, uri: `data:image/${imageType};base64,${base64}` });
        }
      }
      const attributions = new Set(regions.flatMap(({ layer }) => (layer.attribution ? `${layer.attribution}.` : [])));
      return { projection, tiles, attribution: [...attributions].join(' ') };
    }

    return Promise.all(extents.map(loadSheet));
  };
}
