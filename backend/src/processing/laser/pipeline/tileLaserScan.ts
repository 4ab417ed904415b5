import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';

import { calculateTileRange } from '@latvus/domain/geometry/webMercator.ts';
import type { LayerAnswers } from '@latvus/domain/layers/layerQuestions.ts';
import { countTiles, iterateTiles } from '@latvus/domain/layers/tileAddress.ts';

import { createWorkerPool, type WorkerPool } from '../../../platform/threads/createWorkerPool.ts';
import type { Georeference } from '../../raster/geoTiff/georeferenceRaster.ts';
import { getPixelFilePath, getTerrainDirectory, saveHeightRaster } from '../../raster/heights/heightRaster.ts';
import { assertFreeSpace, assertTileCount } from '../../raster/importLimits.ts';
import { createLayerFileError } from '../../raster/layerFileError.ts';
import { runInParserThread } from '../../raster/parserThread.ts';
import { buildMissingZooms } from '../../raster/pipeline/buildTilePyramid.ts';
import { runTilingStage, TILE_TREE_DEPTH } from '../../raster/pipeline/tilingPool.ts';
import { BYTES_PER_PIXEL, createSparsePixelFile, type PixelFile } from '../../raster/pixelFile.ts';
import { copyToSharedMemory } from '../../raster/copyToSharedMemory.ts';
import { listStoredZooms } from '../../raster/tiles/tileFiles.ts';
import { createStageControl, type TileSet, type TilingControl } from '../../raster/tiles/tileSet.ts';
import { BUFFERED_POINT_COUNT } from '../surfaces/pointBuckets.ts';
import type * as LaserTasks from './laserWorker.ts';
import type * as CrsTasks from './scanCrsWorker.ts';
import { openScanFile, type OpenScanFile, type ScanFile } from './scanFiles.ts';
import { BLOCK_SIZE_PX, hasBlockInTile, planScanGrid, type ScanGrid } from './scanGrid.ts';
import { sortScanPoints } from './sortScanPoints.ts';

interface LaserScan {
  files: ScanFile[];
  answers?: LayerAnswers;
  /** The text of a .prj file. */
  projection?: string;
  /** An existing directory that the caller removes. */
  scratchDirectory: string;
}

interface ScanRasters extends Georeference {
  scanGrid: ScanGrid;
  canopyFile: PixelFile;
  terrainFile: PixelFile;
}

type LaserPool = WorkerPool<typeof LaserTasks>;

const SORTED_PROGRESS = 0.6;
const RASTERIZED_PROGRESS = 0.8;
/** Each thread takes about 130 MB, and an import stays under 2 GiB. */
const MAX_THREAD_COUNT = 8;

/** The first file with each distinct description of its coordinate system. */
function listCrsSamples(files: OpenScanFile[]): Omit<OpenScanFile, 'chunks'>[] {
  const keys = files.map(({ records: { laszip, ...records } }) =>
    Buffer.concat(Object.values(records)).toString('latin1'),
  );
  return files.filter((_, index) => keys.indexOf(keys[index]) === index).map(({ chunks, ...file }) => file);
}

function rasterizeScan(
  pool: LaserPool,
  {
    files,
    answers,
    projection,
    scratchDirectory: bucketDirectory,
  }: Omit<LaserScan, 'files'> & { files: OpenScanFile[] },
  directory: string,
  control: TilingControl,
): Promise<ScanRasters> {
  return runInParserThread<typeof CrsTasks, ScanRasters>(
    new URL('./scanCrsWorker.ts', import.meta.url),
    async (runCrsTask) => {
      const [{ wkt, metresPerUnit, metresPerHeightUnit }, summary] = await Promise.all([
        runCrsTask('readScanCrs', { files: listCrsSamples(files), answers, projection }),
        sortScanPoints(pool, files, bucketDirectory, createStageControl(control, 0, SORTED_PROGRESS)),
      ]);
      const scanGrid = planScanGrid(summary, metresPerUnit);
      const { widthPx, heightPx, geoTransform, blockByKey } = scanGrid;
      assertFreeSpace(directory, 2 * blockByKey.size * BLOCK_SIZE_PX ** 2 * BYTES_PER_PIXEL);
      const size = { widthPx, heightPx };
      const rasterDirectories = [directory, getTerrainDirectory(directory)];
      await mkdir(getTerrainDirectory(directory));
      const [canopyFile, terrainFile] = rasterDirectories.map((path) =>
        createSparsePixelFile(getPixelFilePath(path), size),
      );
      const pixelFiles = { canopyFile, terrainFile };
      const blockControl = createStageControl(control, SORTED_PROGRESS, RASTERIZED_PROGRESS);
      const [georeference] = await Promise.all([
        runCrsTask('georeferenceScan', { wkt, geoTransform, ...size }),
        runTilingStage(pool, [...blockByKey.values()], blockControl, (block) =>
          pool.runTask('rasterizeBlock', { ...block, ...pixelFiles, bucketDirectory, metresPerHeightUnit }),
        ),
      ]);
      for (const path of rasterDirectories)
        await saveHeightRaster(path, { ...size, grid: georeference.grid, isSparse: true });
      return { ...georeference, ...pixelFiles, scanGrid };
    },
  );
}

async function renderScanTiles(
  pool: LaserPool,
  rasters: ScanRasters,
  directory: string,
  control: TilingControl,
): Promise<TileSet> {
  const { scanGrid, canopyFile, terrainFile, bounds, maxZoom } = rasters;
  assertTileCount(countTiles(calculateTileRange(bounds, maxZoom)));
  const grid = { ...rasters.grid, nodes: copyToSharedMemory(rasters.grid.nodes) };
  const terrainDirectory = getTerrainDirectory(directory);
  const rootZoom = Math.max(0, maxZoom - TILE_TREE_DEPTH);
  const renderTasks = [...iterateTiles(calculateTileRange(bounds, rootZoom), rootZoom)]
    .filter((root) => hasBlockInTile(scanGrid, grid, root))
    .map((root) => ({ root, leafZoom: maxZoom, grid, cellSizeM: scanGrid.cellSizeM }))
    .flatMap((tree): (() => Promise<void>)[] => [
      () => pool.runTask('renderTileTree', { ...tree, directory, pixelFile: canopyFile }),
      () => pool.runTask('renderHillshadeTree', { ...tree, directory: terrainDirectory, pixelFile: terrainFile }),
    ]);
  await runTilingStage(pool, renderTasks, control, (runTask) => runTask());
  if (listStoredZooms(directory).length === 0) throw createLayerFileError('noGroundPoints');
  const pyramid = { bounds, maxZoom, signal: control.signal };
  const [tileSet, { meanTileBytes }] = await Promise.all([
    buildMissingZooms(pool, directory, pyramid),
    buildMissingZooms(pool, terrainDirectory, pyramid),
  ]);
  return { ...tileSet, terrain: { meanTileBytes } };
}

/** Makes one tree height layer, with its terrain, from all files of `scan` in the existing `directory`. */
export async function tileLaserScan(scan: LaserScan, directory: string, control: TilingControl): Promise<TileSet> {
  const files = [];
  for (const file of scan.files) files.push(await openScanFile(scan.files.length > 1 ? file : { path: file.path }));
  const pointCount = files.reduce((total, { header }) => total + header.pointCount, 0);
  const threadCount = Math.min(availableParallelism(), MAX_THREAD_COUNT, Math.ceil(pointCount / BUFFERED_POINT_COUNT));
  const pool = createWorkerPool<typeof LaserTasks>(new URL('./laserWorker.ts', import.meta.url), threadCount);
  // Ends the pool's stage when the coordinate system, which is checked meanwhile, is refused.
  const completion = new AbortController();
  const signal = AbortSignal.any([completion.signal, ...(control.signal ? [control.signal] : [])]);
  try {
    const rasters = await rasterizeScan(pool, { ...scan, files }, directory, { ...control, signal });
    return await renderScanTiles(pool, rasters, directory, createStageControl(control, RASTERIZED_PROGRESS, 1));
  } finally {
    completion.abort();
    await pool.destroy();
  }
}
