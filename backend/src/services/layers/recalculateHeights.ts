import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { compareLayerAge } from '@latvus/domain/layers/layerOrder.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';

import type { ServerContext } from '../serverContext.ts';
import { updateServerFields } from '../serverWrites.ts';
import { runTeamTransaction } from '../teamTransaction.ts';
import { getVersionDirectory } from './layerFiles.ts';
import {
  calculateMeanHeight,
  type HeightSheet,
  type RasterFields,
} from '../../processing/raster/heights/calculateMeanHeight.ts';
import type { HeightRecalculation } from './heightJob.ts';
import { type BlockCache, type HeightRaster, openHeightRaster } from '../../processing/raster/heights/heightRaster.ts';

type UpdateById = Map<string, { compartment: Compartment; fields: RasterFields }>;

/** A pull page never splits a transaction, so one holds at most this many compartments. */
const MAX_UPDATE_COUNT = 250;

async function listHeightSheets({ repositories, settings }: ServerContext, teamId: string): Promise<HeightSheet[]> {
  const layers = await repositories.records.listByEntity(teamId, 'mapLayer');
  const cache: BlockCache = new Map();
  return layers
    .filter(({ kind }) => LAYER_KINDS[kind].hasHeights)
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
  const sheets = await listHeightSheets(context, request.teamId);
  const updateById: UpdateById = new Map();
  for (const compartment of await listCompartments(context, request)) {
    const fields = calculateMeanHeight(compartment.geometry, sheets);
    const isChanged = Object.entries(fields).some(([name, value]) => compartment[name as keyof RasterFields] !== value);
    if (isChanged) updateById.set(compartment.id, { compartment, fields });
    if (updateById.size === MAX_UPDATE_COUNT) await saveUpdates(context, request.teamId, updateById);
    // The calculation is synchronous, and the worker's heartbeat shares this thread.
    await setImmediate();
  }
  await saveUpdates(context, request.teamId, updateById);
}
