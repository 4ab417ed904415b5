import type { Position } from 'geojson';
import { LRUCache } from 'lru-cache';

import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { CRS_REQUIRED_CODE } from '@latvus/domain/imports/importErrorCodes.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { callGdal, type Gdal, loadGdal } from './gdal.ts';

export const WGS84 = 'EPSG:4326';

const OAMS_TRADITIONAL_GIS_ORDER = 0;

/** Creating a transformation searches PROJ's database, which takes longer than transforming thousands of positions. */
const transformationByKey = new LRUCache<string, { gdal: Gdal; pointer: number }>({
  max: 4,
  dispose: ({ gdal, pointer }): void => void callGdal(gdal, 'OCTDestroyCoordinateTransformation', pointer),
});

/** Returns 0 when PROJ does not know one of the systems or has no operation between them. */
function createTransformation(gdal: Gdal, sourceCrs: string, targetCrs: string): number {
  const references = [sourceCrs, targetCrs].map((definition) => {
    const pointer = callGdal(gdal, 'OSRNewSpatialReference', 0);
    const isValid = callGdal(gdal, 'OSRSetFromUserInput', pointer, definition) === 0;
    callGdal(gdal, 'OSRSetAxisMappingStrategy', pointer, OAMS_TRADITIONAL_GIS_ORDER);
    return { pointer, isValid };
  });
  const [source, target] = references;
  const transformation =
    source.isValid && target.isValid
      ? callGdal(gdal, 'OCTNewCoordinateTransformation', source.pointer, target.pointer)
      : 0;
  for (const { pointer } of references) callGdal(gdal, 'OSRDestroySpatialReference', pointer);
  return transformation;
}

/**
 * Overwrites `positions` with their coordinates in `targetCrs`; one that cannot be transformed becomes infinite.
 * gdaltransform() of gdal3.js is avoided: it passes a null `panSuccess` array, which corrupts memory on large inputs.
 */
export async function reprojectPositions(
  positions: readonly Position[],
  sourceCrs: string,
  targetCrs: string,
): Promise<void> {
  if (sourceCrs === targetCrs) return;
  const gdal = await loadGdal();
  const key = `${sourceCrs}\0${targetCrs}`;
  const transformation = transformationByKey.get(key) ?? {
    gdal,
    pointer: createTransformation(gdal, sourceCrs, targetCrs),
  };
  if (transformation.pointer === 0) {
    throw new RuleError(CRS_REQUIRED_CODE, createMessage('imports:crs.unknown'));
  }
  transformationByKey.set(key, transformation);

  const pointer = callGdal(gdal, 'malloc', 2 * positions.length * Float64Array.BYTES_PER_ELEMENT);
  const xOffset = pointer / Float64Array.BYTES_PER_ELEMENT;
  const yOffset = xOffset + positions.length;
  positions.forEach((position, index) => {
    gdal.Module.HEAPF64[xOffset + index] = position[0];
    gdal.Module.HEAPF64[yOffset + index] = position[1];
  });
  const yPointer = yOffset * Float64Array.BYTES_PER_ELEMENT;
  callGdal(gdal, 'OCTTransform', transformation.pointer, positions.length, pointer, yPointer, 0);
  positions.forEach((position, index) => {
    position[0] = gdal.Module.HEAPF64[xOffset + index];
    position[1] = gdal.Module.HEAPF64[yOffset + index];
  });
  callGdal(gdal, 'free', pointer);
}
