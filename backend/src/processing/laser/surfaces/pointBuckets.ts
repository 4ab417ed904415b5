import { appendFileSync, closeSync, existsSync, mkdirSync, openSync, readdirSync, readSync } from 'node:fs';
import { join } from 'node:path';
import { threadId } from 'node:worker_threads';

import type { Extent } from '../las/lasHeader.ts';
import type { PointVisitor } from '../las/readPoints.ts';

// The points of all files are sorted into square buckets on disk. Later stages read any area with its surroundings
// from there, so they see no file boundary, and their memory use does not depend on the number of points.

/** In the scan's coordinate unit. */
export const BUCKET_SIZE = 128;
/** A bucket is divided into this many patches along each side. */
export const PATCH_COUNT = 16;

/** Indices grow east and north. */
export interface BucketAddress {
  x: number;
  y: number;
}

export interface BucketSummary extends BucketAddress {
  /** 1 for each patch that holds a point. */
  occupancy: Uint8Array;
}

export interface PointSummary {
  pointCount: number;
  groundCount: number;
  extent: Extent;
  buckets: BucketSummary[];
}

const POINT_GROUPS = ['other', 'ground'] as const;
type PointGroup = (typeof POINT_GROUPS)[number];

// A stored point is two uint16 coordinates within its bucket and a float32 elevation.
export const POINT_BYTES = 8;
const STEPS_PER_UNIT = 2 ** 16 / BUCKET_SIZE;
const PATCH_SHIFT = Math.log2(2 ** 16 / PATCH_COUNT);
export const BUFFERED_POINT_COUNT = 2 ** 18;
const DECODED_POINT_COUNT = 2 ** 13;

const decodedPoints = new Float64Array(3 * DECODED_POINT_COUNT);
const words = new Int32Array(2 * BUFFERED_POINT_COUNT);
const floats = new Float32Array(words.buffer);
const sortedWords = new Int32Array(words.length);
/** For each buffered point: twice its bucket's index, plus its group's. */
const sortKeys = new Int32Array(BUFFERED_POINT_COUNT);

function getBucketDirectory(directory: string, { x, y }: BucketAddress): string {
  return join(directory, `${x}_${y}`);
}

/** Sorts the first `pointCount` buffered points by their keys, and appends each run to a file of this thread. */
function flushPoints(directory: string, buckets: BucketAddress[], pointCount: number): void {
  const starts = new Int32Array(2 * buckets.length + 1);
  for (let index = 0; index < pointCount; index++) starts[sortKeys[index] + 1]++;
  for (let key = 1; key < starts.length; key++) starts[key] += starts[key - 1];
  const ends = starts.slice();
  for (let index = 0; index < pointCount; index++) {
    const sortedIndex = ends[sortKeys[index]]++;
    sortedWords[2 * sortedIndex] = words[2 * index];
    sortedWords[2 * sortedIndex + 1] = words[2 * index + 1];
  }
  starts.forEach((start, key) => {
    if (start === ends[key]) return;
    const bucketDirectory = getBucketDirectory(directory, buckets[key >> 1]);
    mkdirSync(bucketDirectory, { recursive: true });
    const path = join(bucketDirectory, `${POINT_GROUPS[key & 1]}.${threadId}`);
    appendFileSync(path, new Uint8Array(sortedWords.buffer).subarray(POINT_BYTES * start, POINT_BYTES * ends[key]));
  });
}

/** Stores the points that `producePoints` passes to its argument. A thread runs one call at a time. */
export async function storePoints(
  directory: string,
  producePoints: (addPoint: PointVisitor) => Promise<void>,
): Promise<PointSummary> {
  const buckets: BucketSummary[] = [];
  const indexByAddress = new Map<string, number>();
  const extent = Float64Array.of(Infinity, Infinity, -Infinity, -Infinity);
  let [pointCount, groundCount, bucketIndex] = [0, 0, 0];
  await producePoints((x, y, z, isGround) => {
    const bucketX = Math.floor(x / BUCKET_SIZE);
    const bucketY = Math.floor(y / BUCKET_SIZE);
    if (pointCount === 0 || buckets[bucketIndex].x !== bucketX || buckets[bucketIndex].y !== bucketY) {
      const address = `${bucketX}_${bucketY}`;
      bucketIndex = indexByAddress.get(address) ?? buckets.length;
      if (bucketIndex === buckets.length) {
        indexByAddress.set(address, bucketIndex);
        buckets.push({ x: bucketX, y: bucketY, occupancy: new Uint8Array(PATCH_COUNT ** 2) });
      }
    }
    const stepX = ((x - bucketX * BUCKET_SIZE) * STEPS_PER_UNIT) & 0xffff;
    const stepY = ((y - bucketY * BUCKET_SIZE) * STEPS_PER_UNIT) & 0xffff;
    const index = pointCount++ % BUFFERED_POINT_COUNT;
    words[2 * index] = stepX | (stepY << 16);
    floats[2 * index + 1] = z;
    sortKeys[index] = 2 * bucketIndex + (isGround ? 1 : 0);
    buckets[bucketIndex].occupancy[(stepY >> PATCH_SHIFT) * PATCH_COUNT + (stepX >> PATCH_SHIFT)] = 1;
    if (isGround) groundCount++;
    if (x < extent[0]) extent[0] = x;
    if (y < extent[1]) extent[1] = y;
    if (x > extent[2]) extent[2] = x;
    if (y > extent[3]) extent[3] = y;
    if (index === BUFFERED_POINT_COUNT - 1) flushPoints(directory, buckets, BUFFERED_POINT_COUNT);
  });
  flushPoints(directory, buckets, pointCount % BUFFERED_POINT_COUNT);
  return { pointCount, groundCount, extent: [...extent] as Extent, buckets };
}

export function listBuckets(extent: Extent): BucketAddress[] {
  const [minX, minY, maxX, maxY] = extent.map((coordinate) => coordinate / BUCKET_SIZE);
  const buckets = [];
  for (let y = Math.floor(minY); y < maxY; y++) for (let x = Math.floor(minX); x < maxX; x++) buckets.push({ x, y });
  return buckets;
}

/** Decodes those of the first `pointCount` buffered points that lie in `extent`. */
function decodePoints(bucket: BucketAddress, pointCount: number, [minX, minY, maxX, maxY]: Extent): Float64Array {
  const [originX, originY] = [bucket.x, bucket.y].map((index) => index * BUCKET_SIZE + 0.5 / STEPS_PER_UNIT);
  let length = 0;
  for (let index = 0; index < pointCount; index++) {
    const x = originX + (words[2 * index] & 0xffff) / STEPS_PER_UNIT;
    const y = originY + (words[2 * index] >>> 16) / STEPS_PER_UNIT;
    if (x <= minX || x >= maxX || y <= minY || y >= maxY) continue;
    decodedPoints[length++] = x;
    decodedPoints[length++] = y;
    decodedPoints[length++] = floats[2 * index + 1];
  }
  return decodedPoints.subarray(0, length);
}

/** Yields the x, y and z of the points of `group` in `extent`, in batches. Each batch overwrites the previous one. */
export function* iterateStoredPoints(
  directory: string,
  extent: Extent,
  group: PointGroup | 'all',
): Generator<Float64Array> {
  for (const bucket of listBuckets(extent)) {
    const bucketDirectory = getBucketDirectory(directory, bucket);
    const names = existsSync(bucketDirectory) ? readdirSync(bucketDirectory) : [];
    for (const name of names.filter((fileName) => group === 'all' || fileName.startsWith(group))) {
      const descriptor = openSync(join(bucketDirectory, name), 'r');
      try {
        const readOptions = { length: DECODED_POINT_COUNT * POINT_BYTES };
        for (let byteCount; (byteCount = readSync(descriptor, words, readOptions)) > 0;)
          yield decodePoints(bucket, byteCount / POINT_BYTES, extent);
      } finally {
        closeSync(descriptor);
      }
    }
  }
}
