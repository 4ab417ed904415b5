import { isDeepStrictEqual } from 'node:util';

import { GeometryError } from '@latvus/domain/geometry/GeometryError.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { RecordOverlay } from '@latvus/domain/sync/RecordOverlay.ts';
import { relinkActions } from '@latvus/domain/timber/relinkActions.ts';

import type { TeamTransaction } from '../teamTransaction.ts';
import type { PushSnapshot } from './loadPushSnapshot.ts';

/** Adds to `records` the compartments of `actions`, and those that they have been split from or merged with. */
async function loadLayouts(
  { repositories, teamId }: TeamTransaction,
  records: RecordOverlay,
  actions: Action[],
): Promise<void> {
  const requestedIds = new Set<string>();
  let ids = actions.flatMap(({ compartmentIds, removals }) => [
    ...compartmentIds,
    ...(removals ?? []).map(({ compartmentId }) => compartmentId),
  ]);
  while (ids.length > 0) {
    for (const id of ids) requestedIds.add(id);
    const missingIds = [...new Set(ids)].filter((id) => !records.getRecord('compartment', id));
    const found = missingIds.length > 0 ? await repositories.records.findAcrossTeams(missingIds) : [];
    records.setRecords(found.filter((stored) => stored.teamId === teamId));
    const changes = [...new Set(ids)].flatMap((id) => records.getRecord('compartment', id)?.layoutChanges ?? []);
    ids = changes.map(({ compartmentId }) => compartmentId).filter((id) => !requestedIds.has(id));
  }
}

/** Moves each action that was saved without knowledge of a split or merge onto the compartments that hold its ground. */
export async function relinkStoredActions(
  transaction: TeamTransaction,
  snapshot: PushSnapshot,
  overlay: RecordOverlay,
): Promise<void> {
  const writtenCompartments = overlay.listOwnRecords('compartment');
  const previousCompartments = writtenCompartments.flatMap(({ id, layoutChanges }) => {
    const previous = snapshot.records.getRecord('compartment', id);
    const lastChange = previous?.layoutChanges.at(-1);
    const isReverted = lastChange && !layoutChanges.some((change) => isDeepStrictEqual(change, lastChange));
    return previous && isReverted ? previous : [];
  });
  const touchedCompartments = overlay
    .listOwnRecords('action')
    .flatMap(({ compartmentIds }) => compartmentIds.flatMap((id) => overlay.getRecord('compartment', id) ?? []))
    .concat(writtenCompartments, previousCompartments);
  const propertyIds = new Set(
    touchedCompartments.flatMap(({ layoutChanges, propertyId }) => (layoutChanges.length > 0 ? propertyId : [])),
  );

  for (const propertyId of propertyIds) {
    const stored = await transaction.repositories.records.listByEntity(transaction.teamId, 'action', { propertyId });
    const versionsById = new Map([...stored, ...overlay.listOwnRecords('action')].map((action) => [action.id, action]));
    const actions = [...versionsById.values()].filter((action) => !action.deleted && action.propertyId === propertyId);
    const records = new RecordOverlay(overlay);
    await loadLayouts(transaction, records, actions);
    const getCompartment = (id: string): Compartment | undefined => {
      const compartment = records.getRecord('compartment', id);
      return compartment?.propertyId === propertyId ? compartment : undefined;
    };
    const restoredCompartments = writtenCompartments.filter(
      (written) => !written.deleted && written.propertyId === propertyId,
    );
    const layout = { getCompartment, previousCompartments, restoredCompartments };
    try {
      overlay.setRecords(relinkActions(actions, layout).map((record) => ({ entity: 'action', record })));
    } catch (error) {
      // Boundaries that cannot be combined must not block the push; the actions then keep their compartments.
      if (!(error instanceof GeometryError)) throw error;
    }
  }
}
