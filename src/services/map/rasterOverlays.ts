import type { Position } from 'geojson';

import { clampToBounds } from '@latvus/domain/geometry/bounds.ts';
import type { OfflineRegion } from '@latvus/domain/layers/offlineRegion.ts';
import { clipCoverage } from '@latvus/domain/layers/tileCoverage.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

/** One tile source of a layer: the server's, or the downloaded copy. */
interface RasterOverlay {
  layer: MapLayer;
  isDownloaded: boolean;
  maxZoom: number;
}

interface OverlayConditions {
  region: OfflineRegion | undefined;
  opacity: number;
  isOnline: boolean;
  center: Position;
}

/** Whether `region` holds the point of its layer that is nearest to `center`. */
function isRegionNear({ layer, coverage }: OfflineRegion, center: Position): boolean {
  const [longitude, latitude] = clampToBounds(center, layer.bounds);
  return clipCoverage(coverage, [longitude, latitude, longitude, latitude]).cells.length > 0;
}

/**
 * The sources that draw `layer`, from the bottom. Downloaded tiles lie under the server's, so they show at once on a
 * weak connection. The server's source stays offline too, since the map keeps recently viewed tiles.
 */
export function listRasterOverlays(
  layer: MapLayer,
  { region, opacity, isOnline, center }: OverlayConditions,
): RasterOverlay[] {
  const remote = { layer, isDownloaded: false, maxZoom: layer.maxZoom };
  if (!region) return [remote];
  const downloaded = { layer: region.layer, isDownloaded: true, maxZoom: region.maxZoom };
  if (opacity === 1) return [downloaded, remote];
  // Two translucent sources would darken each other.
  const isCurrent = region.layer.dataVersion === layer.dataVersion;
  return !isOnline || (isCurrent && isRegionNear(region, center)) ? [downloaded] : [remote];
}
