import { statSync } from 'node:fs';

import { createLayerFileError } from '../../raster/layerFileError.ts';
import { createIntegerDecoder } from './integerDecoder.ts';
import type { LasHeader, LasRecords } from './lasHeader.ts';
import { readFileRange } from './readFileRange.ts';

/** A run of points that can be decoded without the rest of the file. */
export interface PointChunk {
  offset: number;
  byteCount: number;
  pointCount: number;
}

const UNCOMPRESSED_CHUNK_BYTES = 2 ** 20;
const MAX_CHUNK_BYTES = 2 ** 28;
const MAX_CHUNK_COUNT = 500_000;
const MAX_TABLE_BYTES_PER_CHUNK = 16;
const VARIABLE_CHUNK_SIZE = 0xffffffff;
const TABLE_OFFSET_BYTES = 8;
const TABLE_HEADER_BYTES = 8;
/** The compressor, and the version of its items, that laz-perf implements for each point format. */
const LASZIP_VERSION_BY_POINT_FORMAT: Record<number, number> = { 0: 2, 1: 2, 2: 2, 3: 2, 6: 3, 7: 3, 8: 3 };

function listUncompressedChunks(path: string, { pointDataOffset, pointCount, recordBytes }: LasHeader): PointChunk[] {
  const lastRecord = readFileRange(path, pointDataOffset + (pointCount - 1) * recordBytes, recordBytes);
  // An interrupted download may have its full size, and end in zeros.
  if (lastRecord.every((byte) => byte === 0)) throw createLayerFileError('damaged');
  const chunkSize = Math.floor(UNCOMPRESSED_CHUNK_BYTES / recordBytes);
  return Array.from({ length: Math.ceil(pointCount / chunkSize) }, (_, index) => {
    const count = Math.min(chunkSize, pointCount - index * chunkSize);
    return {
      offset: pointDataOffset + index * chunkSize * recordBytes,
      byteCount: count * recordBytes,
      pointCount: count,
    };
  });
}

function readChunkTable(path: string, header: LasHeader, chunkSize: number): PointChunk[] {
  const fileBytes = statSync(path).size;
  const readOffset = (offset: number): number =>
    Number(readFileRange(path, offset, TABLE_OFFSET_BYTES).readBigInt64LE());
  const declaredOffset = readOffset(header.pointDataOffset);
  // A writer that cannot seek puts the table's offset at the end of the file.
  const tableOffset = declaredOffset === -1 ? readOffset(fileBytes - TABLE_OFFSET_BYTES) : declaredOffset;
  const chunkCount = readFileRange(path, tableOffset, TABLE_HEADER_BYTES).readUInt32LE(4);
  if (chunkCount > MAX_CHUNK_COUNT) throw createLayerFileError('damaged');
  const tableBytes = Math.min(fileBytes - tableOffset, MAX_TABLE_BYTES_PER_CHUNK * (chunkCount + 1));
  const decodeDifference = createIntegerDecoder(
    readFileRange(path, tableOffset, tableBytes).subarray(TABLE_HEADER_BYTES),
  );

  const chunks = [];
  let offset = header.pointDataOffset + TABLE_OFFSET_BYTES;
  let remainingCount = header.pointCount;
  for (let index = 0, pointCount = 0, byteCount = 0; index < chunkCount; index++) {
    pointCount =
      chunkSize === VARIABLE_CHUNK_SIZE ? pointCount + decodeDifference(0) : Math.min(chunkSize, remainingCount);
    byteCount += decodeDifference(1);
    if (pointCount < 0 || byteCount < 0 || byteCount > MAX_CHUNK_BYTES) throw createLayerFileError('damaged');
    if (pointCount > 0) chunks.push({ offset, byteCount, pointCount });
    offset += byteCount;
    remainingCount -= pointCount;
  }
  if (remainingCount !== 0 || offset > tableOffset) throw createLayerFileError('damaged');
  return chunks;
}

/** Also finds a truncated file, without decoding a point. */
export function listPointChunks(path: string, header: LasHeader, { laszip }: LasRecords): PointChunk[] {
  if (!header.isCompressed) return listUncompressedChunks(path, header);
  if (!laszip) throw createLayerFileError('damaged');
  const settings = Buffer.from(laszip);
  const [compressor, itemVersion] = [settings.readUInt16LE(0), settings.readUInt16LE(38)];
  const expectedVersion = LASZIP_VERSION_BY_POINT_FORMAT[header.pointFormat];
  if (compressor !== expectedVersion || itemVersion !== expectedVersion) throw createLayerFileError('lazVariant');
  return readChunkTable(path, header, settings.readUInt32LE(12));
}
