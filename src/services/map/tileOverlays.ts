import { clampToBounds } from '@latvus/domain/geometry/bounds.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import { calculateTileRange } from '@latvus/domain/geometry/webMercator.ts';
import type { OfflineRegion } from '@latvus/domain/layers/offlineRegion.ts';
import { countTiles } from '@latvus/domain/layers/tileAddress.ts';
import { listCoveredRanges } from '@latvus/domain/layers/tileCoverage.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

/** One tile source of a layer: the server's, or the downloaded copy. */
export interface TileOverlay {
  layer: MapLayer;
  isDownloaded: boolean;
  maxZoom: number;
  /** A hidden source loads nothing, and keeps its position among the others. */
  isVisible: boolean;
}

interface View {
  visibleBounds: Bounds;
  zoom: number;
}

interface OverlayConditions extends View {
  region: OfflineRegion | undefined;
  opacity: number;
  isOnline: boolean;
}

/** The map's zoom is defined for 512 dp tiles, so it draws 256 px images of the next zoom. */
export function calculateTileZoom({ tileFormat, maxZoom }: MapLayer, zoom: number): number {
  return Math.min(maxZoom, tileFormat === 'vector' ? Math.max(0, Math.floor(zoom)) : Math.round(zoom + 1));
}

/** Whether `region` holds every tile of its layer that the view needs. */
function isViewDownloaded({ layer, coverage, maxZoom }: OfflineRegion, { visibleBounds, zoom }: View): boolean {
  const tileZoom = calculateTileZoom(layer, zoom);
  const bounds = [0, 2].flatMap((index) =>
    clampToBounds(visibleBounds.slice(index, index + 2), layer.bounds),
  ) as Bounds;
  const storedCount = listCoveredRanges(coverage, bounds, tileZoom).reduce(
    (total, range) => total + countTiles(range),
    0,
  );
  return tileZoom <= maxZoom && storedCount === countTiles(calculateTileRange(bounds, tileZoom));
}

/**
 * The sources of `layer`, from the bottom. A source that lacks a tile enlarges a coarser one, which hides what lies
 * below, so the source that has the tiles goes on top. The server's stays offline too, for its recently viewed tiles.
 */
export function listTileOverlays(
  layer: MapLayer,
  { region, opacity, isOnline, ...view }: OverlayConditions,
): TileOverlay[] {
  const remote = { layer, isDownloaded: false, maxZoom: layer.maxZoom, isVisible: true };
  if (!region) return [remote];
  const downloaded = { layer: region.layer, isDownloaded: true, maxZoom: region.maxZoom, isVisible: true };
  // Two translucent sources would darken each other.
  const canStack = opacity === 1;
  const isComplete = isViewDownloaded(region, view);
  if (!isOnline) return [{ ...remote, isVisible: canStack && !isComplete }, downloaded];
  const needsRemote = !isComplete || region.layer.dataVersion !== layer.dataVersion;
  return [
    { ...downloaded, isVisible: canStack || !needsRemote },
    { ...remote, isVisible: needsRemote },
  ];
}
