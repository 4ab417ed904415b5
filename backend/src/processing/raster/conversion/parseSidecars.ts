import type { Sidecars } from '@latvus/domain/layers/sidecarFiles.ts';

import type { RasterPosition } from '../geoTiff/gdalInfo.ts';
import { createLayerFileError } from '../layerFileError.ts';

// GDAL would take other text for the name of a file to read.
const WKT_PATTERN = /^(PROJCR?S|GEOGCR?S|COMPD_CS|COMPOUNDCRS|BOUNDCRS)\s*\[/;

export function parseProjection(text: string): RasterPosition['coordinateSystem'] {
  return WKT_PATTERN.test(text.trim()) ? { wkt: text.trim() } : undefined;
}

/** Converts a world file's six terms, which locate the centre of the first pixel, to GDAL's, which locate its corner. */
export function convertWorldTerms([xPerColumn, yPerColumn, xPerRow, yPerRow, x, y]: number[]): number[] {
  return [x - (xPerColumn + xPerRow) / 2, xPerColumn, xPerRow, y - (yPerColumn + yPerRow) / 2, yPerColumn, yPerRow];
}

export function parseSidecars({ worldFile, projection = '' }: Sidecars): RasterPosition {
  const terms = worldFile?.trim().replaceAll(',', '.').split(/\s+/).map(Number);
  if (terms && !(terms.length === 6 && terms.every(Number.isFinite))) throw createLayerFileError('worldFile');
  return { geoTransform: terms && convertWorldTerms(terms), coordinateSystem: parseProjection(projection) };
}
