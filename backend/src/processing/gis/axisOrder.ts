import type { Position } from 'geojson';

import { callGdal, loadGdal } from './gdal.ts';
import { reprojectPositions, WGS84 } from './reprojection.ts';

/** A grid is often used well outside its own zone. */
const AREA_MARGIN_DEG = 15;
const SAMPLE_COUNT = 20;

/** South, west, north and east limits in degrees, or undefined when `crs` states none. */
async function findAreaOfUse(crs: string): Promise<number[] | undefined> {
  const gdal = await loadGdal();
  const reference = callGdal(gdal, 'OSRNewSpatialReference', 0);
  const resultPointer = callGdal(gdal, 'malloc', 4);
  callGdal(gdal, 'OSRSetFromUserInput', reference, crs);
  // gdal3.js exports neither OSRGetAreaOfUse nor a WKT export that takes options.
  callGdal(gdal, 'CPLSetConfigOption', 'OSR_WKT_FORMAT', 'WKT2');
  callGdal(gdal, 'OSRExportToWkt', reference, resultPointer);
  callGdal(gdal, 'CPLSetConfigOption', 'OSR_WKT_FORMAT', 0);
  const textPointer = gdal.Module.getValue(resultPointer, 'i32');
  const definition = gdal.Module.UTF8ToString(textPointer);
  for (const pointer of [textPointer, resultPointer]) callGdal(gdal, 'free', pointer);
  callGdal(gdal, 'OSRDestroySpatialReference', reference);
  return /BBOX\[(.*?)\]/.exec(definition)?.[1].split(',').map(Number);
}

/** True when `positions` lie outside the area where `crs` is used, but inside it once their two axes are exchanged. */
export async function areAxesSwapped(positions: readonly Position[], crs: string): Promise<boolean> {
  const [south, west, north, east] = (crs !== WGS84 && (await findAreaOfUse(crs))) || [-90, -180, 90, 180];
  const isInRange = (value: number, minimum: number, maximum: number, limit: number): boolean =>
    Math.abs(value) <= limit && value >= minimum - AREA_MARGIN_DEG && value <= maximum + AREA_MARGIN_DEG;
  const isInArea = ([longitude, latitude]: Position): boolean =>
    isInRange(longitude, west, east, 180) && isInRange(latitude, south, north, 90);

  const stride = Math.ceil(positions.length / SAMPLE_COUNT);
  const samples = positions.filter((_, index) => index % stride === 0).map(([x, y]) => [x, y]);
  const swappedSamples = samples.map(([x, y]) => [y, x]);
  await reprojectPositions([...samples, ...swappedSamples], crs, WGS84);
  return !samples.some(isInArea) && swappedSamples.every(isInArea);
}
