import { mergeBounds } from '@latvus/domain/geometry/bounds.ts';

import type { WorkerPool } from '../../../platform/threads/createWorkerPool.ts';
import { assertFreeSpace } from '../../raster/importLimits.ts';
import { createLayerFileError } from '../../raster/layerFileError.ts';
import { runTilingStage } from '../../raster/pipeline/tilingPool.ts';
import type { TilingControl } from '../../raster/tiles/tileSet.ts';
import type { Extent } from '../las/lasHeader.ts';
import type { PointChunk } from '../las/pointChunks.ts';
import { type BucketSummary, BUFFERED_POINT_COUNT, POINT_BYTES } from '../surfaces/pointBuckets.ts';
import type * as LaserTasks from './laserWorker.ts';
import { addFileName, type OpenScanFile } from './scanFiles.ts';
import type { ScanSummary } from './scanGrid.ts';

function groupChunks(chunks: PointChunk[]): PointChunk[][] {
  const groups: PointChunk[][] = [];
  let pointCount = Infinity;
  for (const chunk of chunks) {
    pointCount += chunk.pointCount;
    if (pointCount > BUFFERED_POINT_COUNT) {
      groups.push([]);
      pointCount = chunk.pointCount;
    }
    groups[groups.length - 1].push(chunk);
  }
  return groups;
}

/** Decodes `files` on all threads into the buckets of `bucketDirectory`. Refuses a file without ground points. */
export async function sortScanPoints(
  pool: WorkerPool<typeof LaserTasks>,
  files: OpenScanFile[],
  bucketDirectory: string,
  control: TilingControl,
): Promise<ScanSummary> {
  assertFreeSpace(
    bucketDirectory,
    files.reduce((total, { header }) => total + header.pointCount * POINT_BYTES, 0),
  );
  const tasks = files.flatMap((file) => {
    const groups = groupChunks(file.chunks);
    const totals = { remainingTaskCount: groups.length, groundCount: 0, extents: [] as Extent[] };
    return groups.map((chunks) => ({ file, chunks, totals }));
  });
  const bucketByAddress = new Map<string, BucketSummary>();
  const extents: Extent[] = [];
  let pointCount = 0;
  await runTilingStage(pool, tasks, control, async ({ file, chunks, totals }) => {
    const summary = await pool
      .runTask('sortPoints', { bucketDirectory, path: file.path, header: file.header, chunks })
      .catch((error) => Promise.reject(addFileName(file, error)));
    for (const bucket of summary.buckets) {
      const address = `${bucket.x}/${bucket.y}`;
      bucketByAddress.get(address)?.occupancy.forEach((bit, index) => (bucket.occupancy[index] |= bit));
      bucketByAddress.set(address, bucket);
    }
    pointCount += summary.pointCount;
    totals.groundCount += summary.groundCount;
    totals.extents.push(summary.extent);
    if (--totals.remainingTaskCount > 0) return;
    const extent = mergeBounds(totals.extents);
    if (!extent || totals.groundCount === 0) throw addFileName(file, createLayerFileError('noGroundPoints'));
    extents.push(extent);
  });
  return { pointCount, extents, buckets: [...bucketByAddress.values()] };
}
