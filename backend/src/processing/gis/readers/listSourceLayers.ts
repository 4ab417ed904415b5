import { rename } from 'node:fs/promises';

import { createMessage, type Message } from '@latvus/domain/i18n/messages.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { readCsv } from './csvReader.ts';
import { extractArchive } from './extractArchive.ts';
import { readFinnishXml } from './finnishXmlReader.ts';
import { readGeoJson } from './geoJsonReader.ts';
import { listGdalLayers, listGeoPackageLayers } from './geoPackageReader.ts';
import { readGpx } from './gpxReader.ts';
import { readKml } from './kmlReader.ts';
import { openShapefile } from './shapefileReader.ts';
import { getLayerName, type SourceFile, type SourceLayer } from './sourceLayer.ts';
import { listSheets } from './spreadsheetReader.ts';
import { readHead } from './textDecoding.ts';

const SPREADSHEET_PATTERN = /\.(xlsx|xlsm|ods)$/i;

function createFormatError(message: Message): RuleError {
  return new RuleError('unsupportedFormat', message);
}

/** The file's first printable ASCII characters, which are the same in every supported encoding. */
async function readSignature(path: string): Promise<string> {
  return (await readHead(path))
    .toString('latin1')
    .replace(/[^ -~]/g, '')
    .trimStart();
}

function selectTextReader(fileName: string, signature: string): typeof readCsv | undefined {
  if (/\.[ct]sv$/i.test(fileName)) return readCsv;
  if (signature.startsWith('{') || /\.(geo)?json$/i.test(fileName)) return readGeoJson;
  if (/<(\w+:)?kml/.test(signature) || /\.kml$/i.test(fileName)) return readKml;
  if (/<gpx/.test(signature)) return readGpx;
  if (/<(\w+:)?(ForestPropertyData|StandBasicData)/.test(signature)) return readFinnishXml;
  return /\.txt$/i.test(fileName) ? readCsv : undefined;
}

/** GDAL identifies most formats by their extension. Returns the new path. */
async function addExtension({ path }: SourceFile, extension: string): Promise<string> {
  await rename(path, `${path}${extension}`);
  return `${path}${extension}`;
}

async function listDatasetLayers(file: SourceFile): Promise<SourceLayer[]> {
  if (file.path.endsWith('.shp')) return [await openShapefile(file)];
  if (/\.(tab|mif|gdb)$/.test(file.path)) return listGdalLayers(file.path);
  const spreadsheetExtension = SPREADSHEET_PATTERN.exec(file.fileName)?.[0];
  if (spreadsheetExtension) return listSheets(await addExtension(file, spreadsheetExtension));
  const signature = await readSignature(file.path);
  if (signature.startsWith('SQLite format 3')) return listGeoPackageLayers(await addExtension(file, '.gpkg'));
  if (signature.startsWith('fgbfgb')) return listGdalLayers(await addExtension(file, '.fgb'));
  const readText = selectTextReader(file.fileName, signature);
  if (!readText) return signature.includes('opengis.net/gml') ? listGdalLayers(await addExtension(file, '.gml')) : [];
  const readContent: SourceLayer['readContent'] = (encoding) => readText(file.path, encoding);
  return [{ name: getLayerName(file), hasAreas: readText !== readCsv, readContent }];
}

async function listArchiveLayers(archivePath: string): Promise<SourceLayer[]> {
  const layers: SourceLayer[] = [];
  for (const file of await extractArchive(archivePath)) {
    for (const layer of await listDatasetLayers(file)) {
      const isNameTaken = layers.some(({ name }) => name === layer.name);
      layers.push(isNameTaken ? { ...layer, name: `${layer.name} (${file.fileName})` } : layer);
    }
  }
  return layers;
}

export async function listSourceLayers(file: SourceFile): Promise<SourceLayer[]> {
  if (/\.(xls|numbers)$/i.test(file.fileName)) throw createFormatError(createMessage('standFiles:oldSpreadsheet'));
  if (/\.(tab|map|mif|mid|gdbtable)$/i.test(file.fileName))
    throw createFormatError(createMessage('standFiles:notZipped'));
  if (/\.(shp|shx|dbf|prj)$/i.test(file.fileName)) {
    throw createFormatError(createMessage('imports:shapefiles.notZipped'));
  }
  const head = await readHead(file.path);
  if (head.length === 0) throw new RuleError('emptyFile', createMessage('imports:files.empty'));
  const isArchive = head.toString('latin1').startsWith('PK\x03\x04') && !SPREADSHEET_PATTERN.test(file.fileName);
  const layers = await (isArchive ? listArchiveLayers(file.path) : listDatasetLayers(file));
  if (layers.length === 0) throw createFormatError(createMessage('imports:files.unsupported'));
  return layers;
}
