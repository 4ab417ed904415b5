import { randomUUID } from 'node:crypto';

import { type LayerFields } from '@latvus/domain/layers/layerImport.ts';
import { isOlderReplacement } from '@latvus/domain/layers/layerOrder.ts';

import type { LayerRecord } from '../../repositories/layerRepository.ts';
import type { ServerContext } from '../serverContext.ts';
import { runTeamTransaction, TeamNotFoundError } from '../teamTransaction.ts';
import { createLayerVersion, removeLayerFiles, removeOtherVersions, type LayerVersion } from './layerFiles.ts';
import { saveLayerRecord } from './publishLayer.ts';
import { keepReplacedScan } from './replacedScans.ts';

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

export interface SharedLayerTarget {
  fields: LayerFields;
  replacedLayerId?: string;
  /** Lets `fields` have an earlier date than the layer that they replace. */
  isOlderAllowed?: boolean;
}

/** Publishes for all teams the version whose files and record `buildVersion` creates, in this process. */
export async function publishSharedLayer(
  context: ServerContext,
  { fields, replacedLayerId, isOlderAllowed }: SharedLayerTarget,
  buildVersion: (version: LayerVersion) => Promise<LayerRecord>,
): Promise<LayerRecord> {
  const current = replacedLayerId ? await getSharedLayer(context, replacedLayerId) : { ...fields, id: randomUUID() };
  const { id, kind, acquiredAt } = current;
  if (kind !== fields.kind) throw new Error(`Layer ${id} has kind ${kind}, and cannot be replaced by ${fields.kind}.`);
  if (isOlderReplacement(current, fields) && !isOlderAllowed) {
    throw new Error(
      `Layer ${id} is from ${acquiredAt?.slice(0, 10)}. Add --allow-older to replace it with older data.`,
    );
  }
  const version = createLayerVersion(context.settings.dataDirectory, null, id);
  const layer = await buildVersion(version);
  if ('dataVersion' in current) await keepReplacedScan(version, layer, current);
  await distributeLayer(context, layer);
  await removeOtherVersions(version);
  return layer;
}

export async function editSharedLayer(
  context: ServerContext,
  layerId: string,
  getFields: (layer: LayerRecord) => LayerFields,
): Promise<void> {
  const layer = await getSharedLayer(context, layerId);
  await distributeLayer(context, { ...layer, ...getFields(layer) });
}

export async function removeSharedLayer(context: ServerContext, layerId: string): Promise<void> {
  await distributeLayer(context, { ...(await getSharedLayer(context, layerId)), deleted: true });
  await removeLayerFiles(context.settings.dataDirectory, { teamId: null, layerId });
}
