import { randomUUID } from 'node:crypto';

import type { LayerFields } from '@latvus/domain/layers/layerImport.ts';

import type { LayerRecord } from '../../repositories/layerRepository.ts';
import type { ServerContext } from '../serverContext.ts';
import { runTeamTransaction, TeamNotFoundError } from '../teamTransaction.ts';
import { buildLayerVersion } from './buildLayerVersion.ts';
import { createLayerVersion, removeLayerFiles, removeOtherVersions } from './layerFiles.ts';
import { saveLayerRecord } from './publishLayer.ts';
import type { TilingControl } from '../../processing/raster/tiles/tileSet.ts';

async function getSharedLayer({ repositories }: ServerContext, layerId: string): Promise<LayerRecord> {
  const layer = (await repositories.layers.listShared()).find(({ id }) => id === layerId);
  if (!layer) throw new Error(`No shared layer has the id ${layerId}. Run list-layers to see their ids.`);
  return layer;
}

/** Stores `layer` for future teams, then writes it to each existing team. */
async function distributeLayer(context: ServerContext, layer: LayerRecord): Promise<void> {
  await context.runTransaction(({ repositories }) => repositories.layers.saveShared(layer));
  for (const teamId of await context.repositories.teams.listIds()) {
    await runTeamTransaction(context, teamId, (transaction) => saveLayerRecord(transaction, layer)).catch((error) => {
      if (!(error instanceof TeamNotFoundError)) throw error;
    });
  }
}

/** Imports the file at `path` for all teams, in this process. */
export async function importSharedLayer(
  context: ServerContext,
  { path, fields, replacedLayerId }: { path: string; fields: LayerFields; replacedLayerId?: string },
  control: TilingControl,
): Promise<LayerRecord> {
  const { id, kind } = replacedLayerId
    ? await getSharedLayer(context, replacedLayerId)
    : { ...fields, id: randomUUID() };
  if (kind !== fields.kind) throw new Error(`Layer ${id} has kind ${kind}, and cannot be replaced by ${fields.kind}.`);
  const version = createLayerVersion(context.settings.dataDirectory, null, id);
  const layer = await buildLayerVersion(version, { path, fields }, control);
  await distributeLayer(context, layer);
  await removeOtherVersions(version);
  return layer;
}

export async function removeSharedLayer(context: ServerContext, layerId: string): Promise<void> {
  await distributeLayer(context, { ...(await getSharedLayer(context, layerId)), deleted: true });
  await removeLayerFiles(context.settings.dataDirectory, { teamId: null, layerId });
}
