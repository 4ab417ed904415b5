import type { Compartment } from '../records/compartment.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import type { ConflictState } from './ConflictState.ts';

/**
 * Links the compartments that `writes` reshapes, through `reshapedWith`, into one cycle for each property. A cycle adds
 * one entry to each of them, however many they are, and is broken if any one is missing.
 */
export function linkReshapedCompartments(writes: ConflictState, stored: ConflictState, serverUpdatedAt: string): void {
  const reshaped = writes.records.listOwnRecords('compartment').filter((record) => {
    const [before, after] = [stored, writes].map((state) => state.getHistory({ entity: 'compartment', record }));
    return before.reshapedAt !== after.reshapedAt || before.reshapeId !== after.reshapeId;
  });
  for (const cycle of groupByKey(reshaped, ({ propertyId }) => propertyId).values()) {
    if (cycle.length === 1) continue;
    writes.records.setRecords(
      cycle.map((record, index) => {
        const reshapedWith = { ...record.reshapedWith, [cycle[(index + 1) % cycle.length].id]: serverUpdatedAt };
        return { entity: 'compartment', record: { ...record, reshapedWith } };
      }),
    );
  }
}

/**
 * The ids of those `cached` compartments that took part in a reshape of which `cached` lacks a part. Pull pages, push
 * replies and the socket can all deliver a reshape in parts. A reshape that is in `restored` needs no recovery.
 */
export function findPartlyReshapedIds(cached: readonly Compartment[], restored: readonly Compartment[]): Set<string> {
  const [cachedById, restoredById] = [cached, restored].map((list) => new Map(list.map((item) => [item.id, item])));
  const lostLinks = cached.flatMap(({ id, reshapedWith = {} }) =>
    Object.entries(reshapedWith)
      .filter(([targetId, linkedAt]) => restoredById.get(id)?.reshapedWith?.[targetId] !== linkedAt)
      .map(([targetId, linkedAt]) => ({ id, targetId, linkedAt })),
  );
  const partialIds = new Set(
    lostLinks
      .filter(({ targetId, linkedAt }) => (cachedById.get(targetId)?.serverUpdatedAt ?? '') < linkedAt)
      .map(({ id }) => id),
  );
  const linksByTargetId = groupByKey(lostLinks, ({ targetId }) => targetId);
  for (const targetId of partialIds) for (const { id } of linksByTargetId.get(targetId) ?? []) partialIds.add(id);
  return partialIds;
}
