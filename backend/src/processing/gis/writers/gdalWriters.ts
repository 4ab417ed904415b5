import { zipSync } from 'fflate';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { ExportTable } from '@latvus/domain/exports/exportTables.ts';
import type { TableFeature } from '@latvus/domain/imports/importPreview.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { type Conversion, convertVectorFiles } from '../gdal.ts';
import { splitLongText } from '../shapefileText.ts';

const LAYER_SUFFIXES: Record<string, string> = { Point: 'points', LineString: 'lines', Polygon: 'areas' };

function getBaseType({ geometry }: TableFeature): string {
  return geometry?.type.replace('Multi', '') ?? 'Polygon';
}

/** A Shapefile holds one geometry type, and GIS software expects the same of a GeoPackage layer. */
async function prepareLayers(table: ExportTable, directory: string): Promise<(Conversion & { layerName: string })[]> {
  const featuresByType = groupByKey(table.features, getBaseType);
  if (featuresByType.size === 0) featuresByType.set('Polygon', []);
  const layers = [];
  for (const [baseType, features] of featuresByType) {
    const layerName = featuresByType.size > 1 ? `${table.name}_${LAYER_SUFFIXES[baseType]}` : table.name;
    const isMultipart = features.some(({ geometry }) => geometry?.type.startsWith('Multi'));
    const sourcePath = join(directory, `${baseType}.geojson`);
    await writeFile(sourcePath, JSON.stringify({ type: 'FeatureCollection', features }));
    // Without -unsetFid, an integer `id` column would become the primary key, reordering the rows.
    const options = ['-nln', layerName, '-nlt', `${isMultipart ? 'Multi' : ''}${baseType}`, '-dim', 'XY', '-unsetFid'];
    layers.push({ layerName, sourcePath, openOptions: ['DATE_AS_STRING=YES'], options });
  }
  return layers;
}

export async function createGeoPackage(table: ExportTable, directory: string): Promise<Uint8Array> {
  const conversions = (await prepareLayers(table, directory)).map((layer, layerIndex) => ({
    ...layer,
    options: ['-f', 'GPKG', '-lco', 'FID=ogc_fid', ...(layerIndex > 0 ? ['-update'] : []), ...layer.options],
  }));
  return (await convertVectorFiles(conversions, 'export'))['export.gpkg'];
}

export async function createShapefileArchive(table: ExportTable, directory: string): Promise<Uint8Array> {
  const files = {};
  for (const layer of await prepareLayers({ ...table, features: splitLongText(table.features) }, directory)) {
    const options = ['-f', 'ESRI Shapefile', '-lco', 'ENCODING=UTF-8', ...layer.options];
    Object.assign(files, await convertVectorFiles([{ ...layer, options }], layer.layerName));
  }
  return zipSync(files);
}
