import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { calculateBounds, doBoundsIntersect, WORLD_BOUNDS } from '@latvus/domain/geometry/bounds.ts';
import { compareLayerAge } from '@latvus/domain/layers/layerOrder.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import { listRecordsByIds } from '../../repositories/recordRepository.ts';
import type { ServerContext } from '../serverContext.ts';
import { updateServerFields } from '../serverWrites.ts';
import { runTeamTransaction } from '../teamTransaction.ts';
import { getVersionDirectory } from './layerFiles.ts';
import { calculateMeanHeight, type HeightSheet } from '../../processing/raster/heights/calculateMeanHeight.ts';
import { enqueueCanopyUpdate } from './canopyJob.ts';
import type { HeightRecalculation } from './heightJob.ts';
import { type BlockCache, type HeightRaster, openHeightRaster } from '../../processing/raster/heights/heightRaster.ts';

type UpdateById = Map<string, { compartment: Compartment; fields: Partial<Compartment> }>;

/** Bounds the memory, and the time for which the team's lock is held. */
const BATCH_SIZE = 250;

function createHeightSheets({ settings }: ServerContext, teamId: string, layers: MapLayer[]): HeightSheet[] {
  const cache: BlockCache = new Map();
  return layers
    .sort((first, second) => compareLayerAge(second, first))
    .map(({ id: layerId, isShared, bounds, dataVersion, acquiredAt }) => {
      const directory = getVersionDirectory(settings.dataDirectory, {
        teamId: isShared ? null : teamId,
        layerId,
        dataVersion,
      });
      let raster: HeightRaster | undefined;
      return { bounds, dataVersion, acquiredAt, getRaster: () => (raster ??= openHeightRaster(directory, cache)) };
    });
}

/** A job of release 1.0.0 may have no scope, and then covers all compartments. */
async function* readCompartments(
  { repositories: { records } }: ServerContext,
  { teamId, compartmentIds, changedBounds = [WORLD_BOUNDS] }: HeightRecalculation,
): AsyncGenerator<Compartment> {
  const ids = compartmentIds ?? (await records.listCompartmentBounds(teamId, changedBounds)).map(({ id }) => id);
  for (const batch of splitIntoBatches(ids, BATCH_SIZE))
    yield* await listRecordsByIds(records, teamId, 'compartment', batch);
}

async function saveUpdates(context: ServerContext, teamId: string, updateById: UpdateById): Promise<void> {
  if (updateById.size === 0) return;
  await runTeamTransaction(context, teamId, (transaction) =>
    updateServerFields(transaction, 'compartment', [...updateById.keys()], (current) => {
      const update = updateById.get(current.id);
      if (!update) return null;
      const { serverUpdatedAt, geometry } = update.compartment;
      // A boundary that changed during the calculation has queued a job of its own.
      const isCurrent = current.serverUpdatedAt === serverUpdatedAt || isDeepStrictEqual(current.geometry, geometry);
      return isCurrent ? update.fields : null;
    }),
  );
  updateById.clear();
}

/** Brings the raster fields of compartments up to date with the team's tree height layers. Writes only changed ones. */
export async function recalculateHeights(context: ServerContext, request: HeightRecalculation): Promise<void> {
  const { teamId } = request;
  const layers = await context.repositories.records.listByEntity(teamId, 'mapLayer');
  const [sheets, flightSheets] = ['treeHeight', 'flightHeight'].map((kind) =>
    createHeightSheets(
      context,
      teamId,
      layers.filter((layer) => layer.kind === kind),
    ),
  );
  const propertyIds = new Set<string>();
  const updateById: UpdateById = new Map();
  for await (const compartment of readCompartments(context, request)) {
    const { rasterHeightM: heightM, rasterAcquiredAt: flownAt } = calculateMeanHeight(
      compartment.geometry,
      flightSheets,
    );
    const flightHeight = heightM !== null && flownAt ? { heightM, flownAt } : null;
    const fields = { ...calculateMeanHeight(compartment.geometry, sheets), flightHeight };
    const isChanged = Object.entries(fields).some(
      ([name, value]) => !isDeepStrictEqual(compartment[name as keyof typeof fields] ?? null, value),
    );
    const bounds = calculateBounds(compartment.geometry);
    if (isChanged || sheets.some((sheet) => doBoundsIntersect(sheet.bounds, bounds)))
      propertyIds.add(compartment.propertyId);
    if (isChanged) updateById.set(compartment.id, { compartment, fields });
    if (updateById.size === BATCH_SIZE) await saveUpdates(context, request.teamId, updateById);
    // The calculation is synchronous, and the worker's heartbeat shares this thread.
    await setImmediate();
  }
  await saveUpdates(context, request.teamId, updateById);
  for (const propertyId of propertyIds) await enqueueCanopyUpdate(context.jobQueue, { teamId, propertyId });
}
