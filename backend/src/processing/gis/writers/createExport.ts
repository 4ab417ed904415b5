import { createReadStream } from 'node:fs';
import { dirname } from 'node:path';
import { json } from 'node:stream/consumers';

import type { ServerExportFormat } from '@latvus/domain/exports/exportFormats.ts';
import type { ExportTable } from '@latvus/domain/exports/exportTables.ts';
import { serializeKml } from '@latvus/domain/exports/serializeKml.ts';
import type { TableFeature } from '@latvus/domain/imports/importPreview.ts';
import { isWgs84Position } from '@latvus/domain/geometry/geometrySchemas.ts';

import { HttpError } from '../../../platform/HttpError.ts';
import { isObject, listPositions, parseFeature } from '../featureParsing.ts';
import { createGeoPackage, createShapefileArchive } from './gdalWriters.ts';

const LAYER_NAME_PATTERN = /^(?!gpkg|sqlite|rtree)[a-z]\w{0,39}$/i;
const WRITERS = { gpkg: createGeoPackage, shp: createShapefileArchive, kml: serializeKml };

function parseExportFeature(value: unknown, featureIndex: number): TableFeature {
  if (isObject(value)) {
    const feature = parseFeature(value);
    const isValid = feature.geometry ? listPositions(feature.geometry).every(isWgs84Position) : !value.geometry;
    if (isValid) return feature;
  }
  throw new HttpError(400, 'invalidRequest', `Feature ${featureIndex + 1} is not a GeoJSON feature in WGS84.`);
}

function parseExportTable(document: unknown): ExportTable {
  if (!isObject(document) || document.type !== 'FeatureCollection' || !Array.isArray(document.features)) {
    throw new HttpError(400, 'invalidRequest', 'The request body must be a GeoJSON FeatureCollection.');
  }
  const name = typeof document.name === 'string' && LAYER_NAME_PATTERN.test(document.name) ? document.name : 'features';
  return { type: 'FeatureCollection', name, features: document.features.map(parseExportFeature) };
}

/** Converts the GeoJSON file at `sourcePath`, whose directory is private to the request. */
export async function createExport(sourcePath: string, format: ServerExportFormat): Promise<Uint8Array | string> {
  const table = parseExportTable(await json(createReadStream(sourcePath)).catch(() => null));
  return WRITERS[format](table, dirname(sourcePath));
}
