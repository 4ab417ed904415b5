import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { checkRowCount, checkVertexCount } from '../importLimits.ts';
import { joinLongText } from '../shapefileText.ts';
import { MAX_VERTEX_BYTES, readWithGdal } from './geoPackageReader.ts';
import { createFileError, getLayerName, type LayerContent, type SourceFile, type SourceLayer } from './sourceLayer.ts';
import { readHead, readTextChunks } from './textDecoding.ts';

const FILE_CODE = 9994;
const HEADER_BYTES = 100;
const SHAPE_TYPE_OFFSET = 32;
const POLYGON_SHAPE_TYPES = [5, 15, 25];
const INDEX_RECORD_BYTES = 8;
const DBF_HEADER_LENGTH_OFFSET = 8;
const DBF_LANGUAGE_OFFSET = 29;

function getSidecarPath(shapePath: string, extension: string): string {
  return shapePath.replace(/shp$/, extension);
}

/** Returns undefined for a code page in the .cpg file or the dBASE header, which GDAL reads by itself. */
async function resolveEncoding(path: string, tableHeader: Buffer): Promise<string | undefined> {
  const codePagePath = getSidecarPath(path, 'cpg');
  const codePage = existsSync(codePagePath) ? (await readHead(codePagePath)).toString().trim() : '';
  const isUtf8 = codePage === '' ? tableHeader[DBF_LANGUAGE_OFFSET] === 0 : /utf-?8|65001/i.test(codePage);
  return isUtf8 ? 'utf-8' : undefined;
}

async function readShapefile(
  { path, fileName }: SourceFile,
  chosenEncoding: string | undefined,
): Promise<LayerContent> {
  const missingExtension = ['shx', 'dbf'].find((extension) => !existsSync(getSidecarPath(path, extension)));
  if (missingExtension) throw createFileError(`The archive lacks the .${missingExtension} file of ${fileName}.`);
  const rowCount = ((await stat(getSidecarPath(path, 'shx'))).size - HEADER_BYTES) / INDEX_RECORD_BYTES;
  checkRowCount(rowCount);
  checkVertexCount((await stat(path)).size / MAX_VERTEX_BYTES);

  const tablePath = getSidecarPath(path, 'dbf');
  const tableHeader = await readHead(tablePath);
  const encoding = chosenEncoding ?? (await resolveEncoding(path, tableHeader));
  if (encoding) {
    // GDAL drops bytes that are invalid in `encoding` without an error, so the records are decoded once to check them.
    const recordOffset = tableHeader.readUInt16LE(DBF_HEADER_LENGTH_OFFSET);
    await finished(Readable.from(readTextChunks(tablePath, encoding, recordOffset)).resume());
  }

  const openOptions = encoding ? [`ENCODING=${encoding.toUpperCase()}`] : [];
  const content = await readWithGdal({ sourcePath: path, openOptions, options: ['-nlt', 'GEOMETRY'] });
  for (const { properties } of content.features) joinLongText(properties);
  return content;
}

export async function openShapefile(file: SourceFile): Promise<SourceLayer> {
  const header = await readHead(file.path);
  if (header.length < HEADER_BYTES || header.readInt32BE(0) !== FILE_CODE) {
    throw createFileError(`${file.fileName} is not a Shapefile.`);
  }
  return {
    name: getLayerName(file),
    hasAreas: POLYGON_SHAPE_TYPES.includes(header.readInt32LE(SHAPE_TYPE_OFFSET)),
    readContent: (encoding) => readShapefile(file, encoding),
  };
}
