import type { Position } from 'geojson';

import { COORDINATE_SYSTEMS } from '@latvus/domain/geometry/coordinateSystems.ts';
import type { LayerAnswers } from '@latvus/domain/layers/layerQuestions.ts';

import { reprojectPositions, WGS84 } from '../../gis/reprojection.ts';
import { createLayerFileError } from '../layerFileError.ts';
import { type RasterPosition, readGdalInfo } from './gdalInfo.ts';
import { type Georeference, georeferenceRaster } from './georeferenceRaster.ts';
import { measureStretch } from './measureStretch.ts';
import { createHeightModel, createImageryModel, type PixelModel } from './pixelModel.ts';
import { readTiffImages, type TiffImages } from './readTiffImages.ts';

export interface GeoTiffSource {
  path: string;
  hasHeights: boolean;
  answers?: LayerAnswers;
  /** Used for what the file's own tags lack. */
  position?: RasterPosition;
}

interface GeoTiffDescription extends TiffImages, Georeference {
  model: PixelModel;
}

const FOOT_UNIT_PATTERN = /UNIT\["[^"]*(foot|feet)/i;
/** The zones of the candidate systems are at least 3° apart. */
const MAX_SUGGESTION_DISTANCE_DEG = 1.5;
/** A wrong zone shifts longitude only, so a difference in latitude counts for less. */
const LATITUDE_WEIGHT = 0.2;

export async function inspectGeoTiff({
  path,
  hasHeights,
  answers = {},
  position,
}: GeoTiffSource): Promise<GeoTiffDescription> {
  const { metadataTiff, ...images } = await readTiffImages(path);
  const { bands, coordinateSystem, geoTransform = position?.geoTransform } = await readGdalInfo(metadataTiff);
  const wkt = answers.crs || coordinateSystem?.wkt || position?.coordinateSystem?.wkt || '';
  const georeference = await georeferenceRaster({ coordinateSystem: { wkt }, geoTransform }, images.image);
  const model = hasHeights ? createHeightModel(bands, answers) : createImageryModel(bands);
  if (model.type === 'height' && !model.isUnitKnown && FOOT_UNIT_PATTERN.test(wkt)) {
    throw createLayerFileError('coordinatesInFeet', {}, { field: 'heightUnit', suggestion: 'ft' });
  }
  if (!images.image.hasSupportedColorSpace) throw createLayerFileError('colorSpace');
  if (model.type === 'color') model.stretch = await measureStretch(path, images.image, model);
  return { ...images, ...georeference, model };
}

/** The common coordinate system that puts `position` nearest to one of the WGS84 `referencePositions`. */
export async function suggestCrs({
  position,
  referencePositions,
}: {
  position: Position;
  referencePositions: Position[];
}): Promise<string | null> {
  let best = { crs: null as string | null, distanceDeg: MAX_SUGGESTION_DISTANCE_DEG };
  for (const [code] of COORDINATE_SYSTEMS) {
    const [crs, candidate] = [`EPSG:${code}`, [...position]];
    await reprojectPositions([candidate], crs, WGS84);
    for (const [longitude, latitude] of referencePositions) {
      const distanceDeg = Math.hypot(longitude - candidate[0], LATITUDE_WEIGHT * (latitude - candidate[1]));
      if (distanceDeg < best.distanceDeg) best = { crs, distanceDeg };
    }
  }
  return best.crs;
}
