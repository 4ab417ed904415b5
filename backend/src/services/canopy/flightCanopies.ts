import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

import type { WorkerPool } from '../../platform/threads/createWorkerPool.ts';
import type * as CanopyTasks from '../../processing/canopy/canopyWorker.ts';
import { SURFACE_FILE_NAME } from '../../processing/orthophoto/outputFiles.ts';
import { getTerrainDirectory } from '../../processing/raster/heights/heightRaster.ts';
import { tileGeoTiff } from '../../processing/raster/pipeline/tileGeoTiff.ts';
import type { LayerRecord } from '../../repositories/layerRepository.ts';
import { createLayerVersion, removeLayerFiles } from '../layers/layerFiles.ts';
import { createLayerRecord, saveLayerRecord } from '../layers/publishLayer.ts';
import type { ServerContext } from '../serverContext.ts';
import { runTeamTransaction } from '../teamTransaction.ts';
import { type CanopyInputs, createHeightSource } from './canopyInputs.ts';

export interface CanopyRun {
  context: ServerContext;
  teamId: string;
  runTask: WorkerPool<typeof CanopyTasks>['runTask'];
}

/** Returns null when the flight's surface does not fit `scans`. */
async function publishFlightCanopy(
  { context, teamId, runTask }: CanopyRun,
  orthophoto: MapLayer,
  scans: MapLayer[],
): Promise<LayerRecord | null> {
  const [flight, ...sources] = [orthophoto, ...scans].map((layer) => createHeightSource(context, teamId, layer));
  const terrains = sources
    .filter((_, index) => scans[index].terrain)
    .map((source) => ({ ...source, directory: getTerrainDirectory(source.directory) }));
  const version = createLayerVersion(context.settings.dataDirectory, teamId, randomUUID());
  const path = join(version.directory, 'canopy.tif');
  let publishedLayer: LayerRecord | null = null;
  try {
    await mkdir(version.directory, { recursive: true });
    const surfacePath = join(flight.directory, SURFACE_FILE_NAME);
    if (
      !(await runTask('writeFlightCanopy', {
        surfacePath,
        flownAt: flight.acquiredAt,
        terrains,
        scans: sources,
        outputPath: path,
      }))
    )
      return null;
    const tileSet = await tileGeoTiff(
      { path, hasHeights: true, answers: { heightUnit: 'm', surface: 'canopy' }, position: {} },
      version.directory,
      {},
    );
    await rm(path);
    const { id, dataVersion, name, acquiredAt, propertyId } = orthophoto;
    const content = { ...tileSet, kind: 'flightHeight', name, attribution: '', acquiredAt, propertyId } as const;
    const layer = { ...createLayerRecord(version, content), orthophoto: { id, dataVersion } };
    await runTeamTransaction(context, teamId, (transaction) => saveLayerRecord(transaction, layer));
    return (publishedLayer = layer);
  } finally {
    if (!publishedLayer) await removeLayerFiles(context.settings.dataDirectory, version);
  }
}

/** Gives each flight over terrain a canopy layer, and removes the outdated ones. Null stands for a flight that does not fit. */
export async function updateFlightCanopies(
  run: CanopyRun,
  { scans, orthophotos, canopies }: CanopyInputs,
): Promise<(LayerRecord | null)[]> {
  const { context, teamId } = run;
  const layers: (LayerRecord | null)[] = [];
  for (const orthophoto of orthophotos) {
    const canopy = canopies.find((layer) => layer.orthophoto?.dataVersion === orthophoto.dataVersion);
    const nearbyScans = scans.filter(({ bounds }) => doBoundsIntersect(bounds, orthophoto.bounds));
    if (canopy || nearbyScans.some(({ terrain }) => terrain))
      layers.push(canopy ?? (await publishFlightCanopy(run, orthophoto, nearbyScans)));
  }
  for (const canopy of canopies.filter((layer) => !layers.includes(layer))) {
    await runTeamTransaction(context, teamId, (transaction) =>
      saveLayerRecord(transaction, { ...canopy, deleted: true }),
    );
    await removeLayerFiles(context.settings.dataDirectory, { teamId, layerId: canopy.id });
  }
  return layers;
}
