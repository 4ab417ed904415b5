import { mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import { calculateTileRange, unprojectFromWorld } from '@latvus/domain/geometry/webMercator.ts';
import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { assertFreeSpace, assertTileCount } from '../importLimits.ts';
import { createLayerFileError } from '../layerFileError.ts';
import { runInParserThread } from '../parserThread.ts';
import { buildTilePyramid } from './buildTilePyramid.ts';
import { iterateStoredTiles, listStoredZooms } from '../tiles/tileFiles.ts';
import type { TileSet, TilingControl } from '../tiles/tileSet.ts';
import type * as Archive from '../archives/archiveWorker.ts';
import { convertAttributionToText } from '../archives/convertAttribution.ts';

/** Keeps rounding from assigning a tile's edge to its neighbour. In tile widths. */
const EDGE_INSET = 1e-6;

function calculateTileBounds({ zoom, x, y }: TileAddress): Bounds {
  const [west, north] = unprojectFromWorld((x + EDGE_INSET) / 2 ** zoom, (y + EDGE_INSET) / 2 ** zoom);
  const [east, south] = unprojectFromWorld((x + 1 - EDGE_INSET) / 2 ** zoom, (y + 1 - EDGE_INSET) / 2 ** zoom);
  return [west, south, east, north];
}

/** Bounds that touch every stored tile. An archive's declared bounds are often missing, or the whole world. */
function measureStoredBounds(directory: string, zooms: number[]): Bounds | null {
  let bounds: Bounds | null = null;
  for (const zoom of zooms.toSorted((first, second) => second - first)) {
    const range = bounds && calculateTileRange(bounds, zoom);
    for (const tile of iterateStoredTiles(directory, zoom)) {
      if (range && tile.x >= range.minX && tile.x <= range.maxX && tile.y >= range.minY && tile.y <= range.maxY)
        continue;
      const tileBounds = calculateTileBounds(tile);
      bounds = mergeBounds([bounds ?? tileBounds, tileBounds]);
    }
  }
  return bounds;
}

/** Copies the tiles of an MBTiles or PMTiles file into `directory`, and builds the lower zooms that it lacks. */
export async function extractArchive(
  source: Archive.ArchiveSource,
  directory: string,
  { signal, onProgress }: TilingControl,
): Promise<TileSet & { attribution: string }> {
  const workerUrl = new URL('../archives/archiveWorker.ts', import.meta.url);
  const attributionHtml = await runInParserThread<typeof Archive, string>(workerUrl, async (runTask) => {
    const { tileCount, attribution } = await runTask('openArchive', source);
    for (let extractedCount = 0; ;) {
      signal?.throwIfAborted();
      assertTileCount(Math.max(tileCount, extractedCount));
      assertFreeSpace(directory, 0);
      const batchCount = await runTask('extractTileBatch', directory);
      if (batchCount === 0) return attribution;
      extractedCount += batchCount;
      if (extractedCount <= tileCount) onProgress?.(extractedCount / tileCount);
    }
  });

  const zooms = listStoredZooms(directory);
  const bounds = measureStoredBounds(directory, zooms);
  if (!bounds) throw createLayerFileError('emptyArchive');
  const tileSet = await buildTilePyramid(directory, { bounds, maxZoom: Math.max(...zooms), signal });
  return { ...tileSet, attribution: convertAttributionToText(attributionHtml) };
}
