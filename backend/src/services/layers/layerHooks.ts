import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';

import type { TeamTransaction } from '../teamTransaction.ts';
import { enqueueCanopyUpdate } from './canopyJob.ts';
import { enqueueHeightRecalculation } from './heightJob.ts';

/** Runs in the push transaction that created, restored or reshaped `compartments`. */
export async function handleCompartmentGeometryChanges(
  transaction: TeamTransaction,
  compartments: Compartment[],
): Promise<void> {
  const compartmentIds = compartments.map(({ id }) => id);
  if (compartmentIds.length === 0) return;
  const layers = await transaction.repositories.records.listByEntity(transaction.teamId, 'mapLayer');
  // A restored compartment may still hold the height of a layer that has been removed.
  const hasHeights = compartments.some(({ rasterHeightM }) => rasterHeightM !== null);
  if (hasHeights || layers.some(({ kind }) => LAYER_KINDS[kind].hasHeights)) {
    await enqueueHeightRecalculation(transaction, { compartmentIds });
  }
}

/** Runs in the push transaction that restored the properties or changed their boundaries. */
export async function handlePropertyBoundaryChanges(
  { repositories, jobQueue, teamId }: TeamTransaction,
  propertyIds: string[],
): Promise<void> {
  if (propertyIds.length === 0) return;
  const layers = await repositories.records.listByEntity(teamId, 'mapLayer');
  if (!layers.some(({ kind }) => LAYER_KINDS[kind].hasHeights)) return;
  for (const propertyId of propertyIds) await enqueueCanopyUpdate(jobQueue, { teamId, propertyId });
}

/** Runs in the transaction that creates the team. */
export async function handleTeamCreation({
  repositories,
  now,
  serverUpdatedAt,
  saveRecords,
}: TeamTransaction): Promise<void> {
  const layers = await repositories.layers.listShared();
  await saveRecords(
    layers.map((layer) => ({ entity: 'mapLayer', record: { ...layer, updatedAt: now, serverUpdatedAt } })),
  );
}
