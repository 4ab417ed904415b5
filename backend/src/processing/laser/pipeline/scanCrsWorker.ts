import type { Position } from 'geojson';

import { calculateDistanceM } from '@latvus/domain/geometry/distance.ts';
import { METRES_PER_HEIGHT_UNIT } from '@latvus/domain/layers/heightUnits.ts';
import type { LayerAnswers } from '@latvus/domain/layers/layerQuestions.ts';
import { METRES_PER_FOOT } from '@latvus/domain/units/units.ts';

import { loadGdal } from '../../gis/gdal.ts';
import { parseProjection } from '../../raster/conversion/parseSidecars.ts';
import { readGdalInfo } from '../../raster/geoTiff/gdalInfo.ts';
import {
  convertPixelsToWgs84,
  createCrsError,
  type Georeference,
  georeferenceRaster,
} from '../../raster/geoTiff/georeferenceRaster.ts';
import { encodeEmptyTiff, type TiffField } from '../../raster/geoTiff/tiffDirectory.ts';
import { createLayerFileError } from '../../raster/layerFileError.ts';
import type { RasterSize } from '../../raster/pixelFile.ts';
import type { LasRecords } from '../las/lasHeader.ts';
import { addFileName, type OpenScanFile } from './scanFiles.ts';

type FileMetadata = Omit<OpenScanFile, 'chunks'>;

interface CrsSource {
  files: FileMetadata[];
  answers?: LayerAnswers;
  /** The text of a .prj file, for files that name no system. */
  projection?: string;
}

interface ScanCrs {
  wkt: string;
  metresPerUnit: number;
  metresPerHeightUnit: number;
}

const GEO_TAGS = { keys: 34735, doubles: 34736, text: 34737 };
const GEO_KEYS = { modelType: 1024, projectedCrs: 3072, verticalUnit: 4099 };
const PROJECTED_MODEL = 1;
const METRES_PER_UNIT_CODE: Record<number, number> = { 9001: 1, 9002: METRES_PER_FOOT, 9003: 1200 / 3937 };
const VERTICAL_UNIT_PATTERN = /VERT(?:_CS|CS|CRS)\s*\[.*?UNIT\s*\[\s*"[^"]*"\s*,\s*([\d.]+)/s;
/** A map projection's scale differs from its unit by less than this factor. */
const MAX_SCALE_ERROR = 0.05;
const MAX_METRES_PER_UNIT = 10;
/** Realisations of one datum, such as ETRS89 and WGS84, lie closer than this. */
const MAX_CRS_DIFFERENCE_M = 2;

/** Each key is its id, the tag that holds its value or 0, a count, and the value or its offset. */
function parseGeoKeys({ geoKeys = new Uint8Array() }: LasRecords): number[][] {
  const bytes = Buffer.from(geoKeys);
  const entries = Array.from({ length: bytes.length >> 3 }, (_, index) =>
    [0, 2, 4, 6].map((offset) => bytes.readUInt16LE(8 * index + offset)),
  );
  return entries.slice(1).filter(([id]) => id !== 0);
}

async function readGeoKeyWkt(records: LasRecords): Promise<string | undefined> {
  const keys = parseGeoKeys(records);
  if (keys.length === 0) return undefined;
  const hasKey = (keyId: number): boolean => keys.some(([id]) => id === keyId);
  // LAS writers often omit the model type, without which GDAL reads a local system.
  if (hasKey(GEO_KEYS.projectedCrs) && !hasKey(GEO_KEYS.modelType))
    keys.unshift([GEO_KEYS.modelType, 0, 1, PROJECTED_MODEL]);
  const fields: TiffField[] = [[GEO_TAGS.keys, 'uint16', [1, 1, 0, keys.length, ...keys.flat()]]];
  const { geoDoubles, geoText } = records;
  if (geoDoubles?.length)
    fields.push([
      GEO_TAGS.doubles,
      'float64',
      new Float64Array(Uint8Array.from(geoDoubles).buffer, 0, geoDoubles.length >> 3),
    ]);
  if (geoText?.length) fields.push([GEO_TAGS.text, 'ascii', geoText]);
  return (await readGdalInfo(encodeEmptyTiff(fields))).coordinateSystem?.wkt;
}

function createUnitTransform({ header }: FileMetadata): number[] {
  return [header.extent[0], 1, 0, header.extent[1], 0, 1];
}

/** The WGS84 positions, if `file` is in the system `wkt`, of its corner and of the point one unit east of that. */
function locateCorner(wkt: string, file: FileMetadata): Promise<Position[]> {
  return convertPixelsToWgs84({ wkt, geoTransform: createUnitTransform(file) }, [
    [0, 0],
    [1, 0],
  ]);
}

async function readFileCrs(file: FileMetadata, { answers = {}, projection = '' }: CrsSource): Promise<ScanCrs> {
  const declaredWkt = parseProjection(
    Buffer.from(file.records.wkt ?? [])
      .toString()
      .split('\0')[0],
  )?.wkt;
  const wkt = answers.crs || declaredWkt || (await readGeoKeyWkt(file.records)) || parseProjection(projection)?.wkt;
  if (!wkt) throw createCrsError('missingCoordinateSystem', createUnitTransform(file));
  const [corner, neighbour] = await locateCorner(wkt, file);
  const unitLengthM = calculateDistanceM(corner, neighbour);
  if (unitLengthM > MAX_METRES_PER_UNIT) throw createLayerFileError('scanInDegrees');
  const metresPerUnit =
    [1, METRES_PER_FOOT].find((lengthM) => Math.abs(unitLengthM / lengthM - 1) < MAX_SCALE_ERROR) ?? unitLengthM;

  const unitCode = parseGeoKeys(file.records).find(([id]) => id === GEO_KEYS.verticalUnit)?.[3] ?? 0;
  const metresPerHeightUnit = answers.heightUnit
    ? METRES_PER_HEIGHT_UNIT[answers.heightUnit]
    : Number(VERTICAL_UNIT_PATTERN.exec(declaredWkt ?? wkt)?.[1]) || METRES_PER_UNIT_CODE[unitCode];
  if (!metresPerHeightUnit && metresPerUnit === METRES_PER_FOOT)
    throw createLayerFileError('coordinatesInFeet', {}, { field: 'heightUnit', suggestion: 'ft' });
  return { wkt, metresPerUnit, metresPerHeightUnit: metresPerHeightUnit || 1 };
}

/** The coordinate system and units that all of the files share. */
export async function readScanCrs(source: CrsSource): Promise<ScanCrs> {
  await loadGdal(['GTiff']);
  const systems: ScanCrs[] = [];
  for (const file of source.files) {
    try {
      const crs = await readFileCrs(file, source);
      systems.push(crs);
      const [[corner], [expectedCorner]] = [
        await locateCorner(crs.wkt, file),
        await locateCorner(systems[0].wkt, file),
      ];
      const hasSameHeightUnit =
        Math.abs(crs.metresPerHeightUnit / systems[0].metresPerHeightUnit - 1) < MAX_SCALE_ERROR;
      if (!hasSameHeightUnit || calculateDistanceM(corner, expectedCorner) > MAX_CRS_DIFFERENCE_M)
        throw createLayerFileError('mixedSystems');
    } catch (error) {
      throw addFileName(file, error);
    }
  }
  return systems[0];
}

export function georeferenceScan({
  wkt,
  geoTransform,
  ...size
}: RasterSize & { wkt: string; geoTransform: number[] }): Promise<Georeference> {
  return georeferenceRaster({ coordinateSystem: { wkt }, geoTransform }, size);
}
