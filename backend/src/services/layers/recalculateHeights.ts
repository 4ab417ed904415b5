import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { calculateBounds, doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import { compareLayerAge } from '@latvus/domain/layers/layerOrder.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

import type { ServerContext } from '../serverContext.ts';
import { updateServerFields } from '../serverWrites.ts';
import { runTeamTransaction } from '../teamTransaction.ts';
import { getVersionDirectory } from './layerFiles.ts';
import { calculateMeanHeight, type HeightSheet } from '../../processing/raster/heights/calculateMeanHeight.ts';
import { enqueueCanopyUpdate } from './canopyJob.ts';
import type { HeightRecalculation } from './heightJob.ts';
import { type BlockCache, type HeightRaster, openHeightRaster } from '../../processing/raster/heights/heightRaster.ts';

type UpdateById = Map<string, { compartment: Compartment; fields: Partial<Compartment> }>;

/** A pull page never splits a transaction, so one holds at most this many compartments. */
const MAX_UPDATE_COUNT = 250;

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

async function listCompartments(
  { repositories: { records } }: ServerContext,
  { teamId, compartmentIds }: HeightRecalculation,
): Promise<Compartment[]> {
  if (!compartmentIds) return records.listByEntity(teamId, 'compartment');
  return (await records.findAcrossTeams(compartmentIds)).flatMap((stored) =>
    stored.teamId === teamId && stored.entity === 'compartment' ? [stored.record] : [],
  );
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
  for (const compartment of await listCompartments(context, request)) {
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
    if (updateById.size === MAX_UPDATE_COUNT) await saveUpdates(context, request.teamId, updateById);
    // The calculation is synchronous, and the worker's heartbeat shares this thread.
    await setImmediate();
  }
  await saveUpdates(context, request.teamId, updateById);
  for (const propertyId of propertyIds) await enqueueCanopyUpdate(context.jobQueue, { teamId, propertyId });
}
