import { createReadStream, existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { checkRowCount, checkVertexCount } from '../importLimits.ts';
import { joinLongText } from '../shapefileText.ts';
import { MAX_VERTEX_BYTES, readWithGdal } from './geoPackageReader.ts';
import { createFileError, getLayerName, type LayerContent, type SourceFile, type SourceLayer } from './sourceLayer.ts';
import { decodeChunks, readHead } from './textDecoding.ts';

const FILE_CODE = 9994;
const HEADER_BYTES = 100;
const WORD_COUNT_OFFSET = 24;
const SHAPE_TYPE_OFFSET = 32;
const POLYGON_SHAPE_TYPES = [5, 15, 25];
const INDEX_RECORD_BYTES = 8;
const DBF_HEADER_LENGTH_OFFSET = 8;
const DBF_DESCRIPTOR_BYTES = 32;
const DBF_MAX_NAME_BYTES = 10;
const DBF_LANGUAGE_OFFSET = 29;
/** GDAL reads this code page as ISO-8859-1, which lacks the euro sign and the dashes of Windows. */
const DBF_ANSI_LANGUAGE_ID = 87;

function getSidecarPath(shapePath: string, extension: string): string {
  return shapePath.replace(/shp$/, extension);
}

/** Returns undefined for a code page that GDAL reads by itself. One that says nothing, such as "System", is UTF-8. */
async function resolveEncoding(path: string, tableHeader: Buffer): Promise<string | undefined> {
  const codePagePath = getSidecarPath(path, 'cpg');
  const codePage = existsSync(codePagePath) ? (await readHead(codePagePath)).toString().trim() : '';
  const languageId = tableHeader[DBF_LANGUAGE_OFFSET];
  if (codePage === '' && languageId !== 0) return languageId === DBF_ANSI_LANGUAGE_ID ? 'windows-1252' : undefined;
  const windowsCodePage = /^\D*(125\d)$/.exec(codePage)?.[1];
  if (windowsCodePage) return `windows-${windowsCodePage}`;
  return /^((CP)?\d{3}|(ISO-)?8859.*)$/i.test(codePage) ? undefined : 'utf-8';
}

/** GDAL drops or passes on bytes that are invalid in `encoding` without an error, so the text is decoded here first. */
async function checkTableEncoding(tablePath: string, tableHeader: Buffer, encoding: string): Promise<void> {
  const recordOffset = tableHeader.readUInt16LE(DBF_HEADER_LENGTH_OFFSET);
  const columnNames = [];
  for (
    let offset = DBF_DESCRIPTOR_BYTES;
    offset < recordOffset - DBF_DESCRIPTOR_BYTES;
    offset += DBF_DESCRIPTOR_BYTES
  ) {
    // A name without a NUL terminator yields no bytes, because it may be truncated in the middle of a character.
    const name = tableHeader.subarray(offset, offset + DBF_MAX_NAME_BYTES);
    columnNames.push(name.subarray(0, name.indexOf(0) + 1));
  }
  await finished(Readable.from(decodeChunks(columnNames, encoding)).resume());
  await finished(Readable.from(decodeChunks(createReadStream(tablePath, { start: recordOffset }), encoding)).resume());
}

async function readShapefile(
  { path, fileName }: SourceFile,
  chosenEncoding: string | undefined,
): Promise<LayerContent> {
  const missingExtension = ['shx', 'dbf'].find((extension) => !existsSync(getSidecarPath(path, extension)));
  if (missingExtension)
    throw createFileError(createMessage('imports:shapefiles.missingPart', { extension: missingExtension, fileName }));
  const rowCount = ((await stat(getSidecarPath(path, 'shx'))).size - HEADER_BYTES) / INDEX_RECORD_BYTES;
  checkRowCount(rowCount);
  checkVertexCount((await stat(path)).size / MAX_VERTEX_BYTES);

  const tablePath = getSidecarPath(path, 'dbf');
  const tableHeader = await readHead(tablePath);
  const encoding = chosenEncoding ?? (await resolveEncoding(path, tableHeader));
  if (encoding) await checkTableEncoding(tablePath, tableHeader, encoding);

  const openOptions = encoding ? [`ENCODING=${encoding.toUpperCase()}`] : [];
  const content = await readWithGdal({ sourcePath: path, openOptions, options: ['-nlt', 'GEOMETRY'] });
  for (const { properties } of content.features) joinLongText(properties);
  return content;
}

export async function openShapefile(file: SourceFile): Promise<SourceLayer> {
  const header = await readHead(file.path);
  if (header.length < HEADER_BYTES || header.readInt32BE(0) !== FILE_CODE) {
    throw createFileError(createMessage('imports:shapefiles.invalid', { fileName: file.fileName }));
  }
  if ((await stat(file.path)).size < 2 * header.readInt32BE(WORD_COUNT_OFFSET)) {
    throw createFileError(createMessage('imports:shapefiles.incomplete', { fileName: file.fileName }));
  }
  return {
    name: getLayerName(file),
    hasAreas: POLYGON_SHAPE_TYPES.includes(header.readInt32LE(SHAPE_TYPE_OFFSET)),
    readContent: (encoding) => readShapefile(file, encoding),
  };
}
