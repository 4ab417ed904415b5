import { doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import { calculateWorldWidthM } from '@latvus/domain/geometry/webMercator.ts';
import { sortLayers } from '@latvus/domain/layers/layerOrder.ts';
import type { OfflineRegion } from '@latvus/domain/layers/offlineRegion.ts';
import { countTiles, iterateTiles, type TileAddress } from '@latvus/domain/layers/tileAddress.ts';
import { listCoveredRanges } from '@latvus/domain/layers/tileCoverage.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

import type { MapProjection } from '../../services/documents/mapProjection.ts';
import { renderVectorTileUri } from '../../services/documents/vectorTileImage.ts';
import { fitWorkOrderMap, type MapSheet } from '../../services/documents/workOrderMap.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { getVersionPath, selectOfflineMap, selectTileDirectory } from '../layers/offlineMapSelectors.ts';

/** A PDF stores a 256 px tile in at most 197 kB, so the maps of one document stay under 10 MB. */
const MAX_TILE_COUNT = 48;

/** For each map. A vector tile stays sharp when enlarged, and a higher zoom adds only detail too small to print. */
const MAX_VECTOR_TILE_COUNT = 16;

const IMAGE_TYPES_BY_BASE64_PREFIX: Record<string, string> = { iVBO: 'png', '/9j/': 'jpeg', UklG: 'webp' };

/** The downloaded basemaps that reach `bounds` or, without one, the satellite images; from the bottom. */
export function selectPrintableRegions(state: RootState, propertyId: string, bounds: Bounds): OfflineRegion[] {
  const downloaded = selectOfflineMap(state, propertyId).regions;
  const layers = sortLayers(downloaded.map(({ layer }) => layer));
  const regions = downloaded
    .filter(({ layer }) => doBoundsIntersect(layer.bounds, bounds))
    .sort((first, second) => layers.indexOf(first.layer) - layers.indexOf(second.layer));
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

/** Null for a file that is no known image. */
function createTileUri(
  base64: string,
  layer: MapLayer,
  zoom: number,
  { center, metresPerUnit }: MapProjection,
): string | null {
  if (layer.tileFormat === 'vector') {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    return renderVectorTileUri(bytes, calculateWorldWidthM(center[1]) / 2 ** zoom / metresPerUnit);
  }
  const imageType = IMAGE_TYPES_BY_BASE64_PREFIX[base64.slice(0, 4)];
  return imageType ? `data:image/${imageType};base64,${base64}` : null;
}

/** A map of each of `extents`, with the downloaded tiles under it. It needs no connection. */
export function loadMapSheets(propertyId: string, extents: readonly Bounds[]): AppThunk<Promise<MapSheet[]>> {
  return (_dispatch, getState, { services: { files } }) => {
    const directory = selectTileDirectory(getState(), propertyId);

    async function loadSheet(extent: Bounds): Promise<MapSheet> {
      const projection = fitWorkOrderMap(extent);
      const regions = selectPrintableRegions(getState(), propertyId, projection.visibleBounds);
      const rasterCount = regions.filter(({ layer }) => layer.tileFormat !== 'vector').length;
      const tiles = [];
      for (const region of regions) {
        const maxCount =
          region.layer.tileFormat === 'vector' ? MAX_VECTOR_TILE_COUNT : MAX_TILE_COUNT / extents.length / rasterCount;
        for (const tile of listTiles(region, projection.visibleBounds, maxCount)) {
          const path = `${getVersionPath(directory, region.layer)}/${tile.zoom}/${tile.x}/${tile.y}`;
          const base64 = (await files.hasFile(path)) ? await files.readBase64(path) : '';
          const uri = base64 && createTileUri(base64, region.layer, tile.zoom, projection);
          if (uri) tiles.push({ ...tile, uri });
        }
      }
      const attributions = new Set(regions.flatMap(({ layer }) => (layer.attribution ? `${layer.attribution}.` : [])));
      return { projection, tiles, attribution: [...attributions].join(' ') };
    }

    return Promise.all(extents.map(loadSheet));
  };
}
