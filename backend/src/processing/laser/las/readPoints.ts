import { createLazPerf, type LazPerf } from 'laz-perf';

import { createLayerFileError } from '../../raster/layerFileError.ts';
import type { LasHeader } from './lasHeader.ts';
import type { PointChunk } from './pointChunks.ts';
import { readFileRange } from './readFileRange.ts';

export type PointVisitor = (x: number, y: number, z: number, isGround: boolean) => void;

const CLASSES = { ground: 2, lowNoise: 7, groundKeyPoint: 8, water: 9, highNoise: 18 };
const FIRST_EXTENDED_POINT_FORMAT = 6;
/** LAS has no checksum, but damaged data decodes to points far outside the header's extent. */
const EXTENT_TOLERANCE = 100;
const DECODED_BATCH_BYTES = 2 ** 18;

let lazPerfPromise: Promise<LazPerf> | undefined;

function visitRecords(records: Uint8Array, header: LasHeader, visitPoint: PointVisitor): void {
  const view = new DataView(records.buffer, records.byteOffset, records.byteLength);
  const [[scaleX, scaleY, scaleZ], [offsetX, offsetY, offsetZ]] = [header.scale, header.offset];
  const [minX, minY, maxX, maxY] = header.extent;
  const [classOffset, classMask, withheldMask] =
    header.pointFormat >= FIRST_EXTENDED_POINT_FORMAT ? [16, 0xff, 0x04] : [15, 0x1f, 0x80];
  for (let offset = 0; offset < records.length; offset += header.recordBytes) {
    const pointClass = records[offset + classOffset] & classMask;
    if (records[offset + 15] & withheldMask || pointClass === CLASSES.lowNoise || pointClass === CLASSES.highNoise)
      continue;
    const x = view.getInt32(offset, true) * scaleX + offsetX;
    const y = view.getInt32(offset + 4, true) * scaleY + offsetY;
    if (!(Math.max(minX - x, x - maxX, minY - y, y - maxY) <= EXTENT_TOLERANCE)) throw createLayerFileError('damaged');
    const isGround =
      pointClass === CLASSES.ground || pointClass === CLASSES.groundKeyPoint || pointClass === CLASSES.water;
    visitPoint(x, y, view.getInt32(offset + 8, true) * scaleZ + offsetZ, isGround);
  }
}

/** Yields point records in WebAssembly memory, which the next step overwrites. */
function* decompressChunk(
  lazPerf: LazPerf,
  bytes: Uint8Array,
  pointCount: number,
  { pointFormat, recordBytes }: LasHeader,
): Generator<Uint8Array> {
  const [inputPointer, outputPointer] = [lazPerf._malloc(bytes.length), lazPerf._malloc(DECODED_BATCH_BYTES)];
  const batchSize = Math.floor(DECODED_BATCH_BYTES / recordBytes);
  const decoder = new lazPerf.ChunkDecoder();
  try {
    lazPerf.HEAPU8.set(bytes, inputPointer);
    decoder.open(pointFormat, recordBytes, inputPointer);
    for (let remainingCount = pointCount; remainingCount > 0; remainingCount -= batchSize) {
      const endPointer = outputPointer + Math.min(batchSize, remainingCount) * recordBytes;
      for (let pointer = outputPointer; pointer < endPointer; pointer += recordBytes) decoder.getPoint(pointer);
      yield lazPerf.HEAPU8.subarray(outputPointer, endPointer);
    }
  } catch {
    throw createLayerFileError('damaged');
  } finally {
    decoder.delete();
    lazPerf._free(inputPointer);
    lazPerf._free(outputPointer);
  }
}

/** Visits the points of `chunk` that are neither withheld nor classified as noise. Water counts as ground. */
export async function readPoints(
  path: string,
  header: LasHeader,
  chunk: PointChunk,
  visitPoint: PointVisitor,
): Promise<void> {
  const bytes = readFileRange(path, chunk.offset, chunk.byteCount);
  const batches = header.isCompressed
    ? decompressChunk(await (lazPerfPromise ??= createLazPerf()), bytes, chunk.pointCount, header)
    : [bytes];
  for (const records of batches) visitRecords(records, header, visitPoint);
}
