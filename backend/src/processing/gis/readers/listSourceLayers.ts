import { rename } from 'node:fs/promises';

import { createMessage, type Message } from '@latvus/domain/i18n/messages.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';

import { readCsv } from './csvReader.ts';
import { extractArchive } from './extractArchive.ts';
import { readFinnishXml } from './finnishXmlReader.ts';
import { readGeoJson } from './geoJsonReader.ts';
import { listGeoPackageLayers } from './geoPackageReader.ts';
import { readKml } from './kmlReader.ts';
import { openShapefile } from './shapefileReader.ts';
import { getLayerName, type SourceFile, type SourceLayer } from './sourceLayer.ts';
import { readHead } from './textDecoding.ts';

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
  if (/<(\w+:)?(ForestPropertyData|Stands)/.test(signature)) return readFinnishXml;
  return /\.txt$/i.test(fileName) ? readCsv : undefined;
}

async function listDatasetLayers(file: SourceFile): Promise<SourceLayer[]> {
  if (file.path.endsWith('.shp')) return [await openShapefile(file)];
  const signature = await readSignature(file.path);
  if (signature.startsWith('SQLite format 3')) {
    await rename(file.path, `${file.path}.gpkg`);
    return listGeoPackageLayers(`${file.path}.gpkg`);
  }
  const readText = selectTextReader(file.fileName, signature);
  if (!readText) return [];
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
  if (/\.(xlsx?|ods)$/i.test(file.fileName)) throw createFormatError(createMessage('imports:files.spreadsheet'));
  if (/\.(shp|shx|dbf|prj)$/i.test(file.fileName)) {
    throw createFormatError(createMessage('imports:shapefiles.notZipped'));
  }
  const head = await readHead(file.path);
  if (head.length === 0) throw new RuleError('emptyFile', createMessage('imports:files.empty'));
  const isArchive = head.toString('latin1').startsWith('PK\x03\x04');
  const layers = await (isArchive ? listArchiveLayers(file.path) : listDatasetLayers(file));
  if (layers.length === 0) throw createFormatError(createMessage('imports:files.unsupported'));
  return layers;
}
