import { GeometryError } from '@latvus/domain/geometry/GeometryError.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { RecordOverlay } from '@latvus/domain/sync/RecordOverlay.ts';
import { getLayoutVersion, hasLayoutVersion } from '@latvus/domain/timber/layoutHistory.ts';
import { relinkActions } from '@latvus/domain/timber/relinkActions.ts';

import type { TeamTransaction } from '../teamTransaction.ts';
import type { PushSnapshot } from './loadPushSnapshot.ts';

/** Each compartment that `action` names, with the last split or merge of it that the author had seen. */
function listLayoutReferences({ compartmentIds, layoutVersions, removals }: Action): { id: string; version: string }[] {
  return [
    ...compartmentIds.map((id) => ({ id, version: layoutVersions[id] ?? '' })),
    ...(removals ?? []).map(({ compartmentId, layoutVersion }) => ({ id: compartmentId, version: layoutVersion })),
  ];
}

/** Adds to `records` the compartments of `compartmentIds`, and those that they have been split from or merged with. */
async function loadLayouts(
  { repositories, teamId }: TeamTransaction,
  records: RecordOverlay,
  compartmentIds: string[],
): Promise<void> {
  const requestedIds = new Set<string>();
  let ids = compartmentIds;
  while (ids.length > 0) {
    for (const id of ids) requestedIds.add(id);
    const missingIds = [...new Set(ids)].filter((id) => !records.getRecord('compartment', id));
    const found = missingIds.length > 0 ? await repositories.records.findAcrossTeams(missingIds) : [];
    records.setRecords(found.filter((stored) => stored.teamId === teamId));
    const changes = [...new Set(ids)].flatMap((id) => records.getRecord('compartment', id)?.layoutChanges ?? []);
    ids = changes.map(({ compartmentId }) => compartmentId).filter((id) => !requestedIds.has(id));
  }
}

/** The compartments as each of the property's stored reshapes left them, or would have left them. Latest first. */
async function listReshapedVersions(
  { repositories, teamId }: TeamTransaction,
  propertyId: string,
): Promise<Compartment[]> {
  return (await repositories.histories.listReshapes(teamId, propertyId))
    .toSorted((first, second) => second.version.updatedAt.localeCompare(first.version.updatedAt))
    .flatMap(({ parts }) => parts)
    .flatMap(({ change }) => (change.entity === 'compartment' ? change.record : []));
}

/**
 * Moves each action that was saved without knowledge of a split or merge, or on one that has lost a conflict, onto the
 * compartments that hold its ground.
 */
export async function relinkStoredActions(
  transaction: TeamTransaction,
  snapshot: PushSnapshot,
  overlay: RecordOverlay,
): Promise<void> {
  const writtenCompartments = overlay.listOwnRecords('compartment');
  const writtenActions = overlay.listOwnRecords('action');
  const revertedCompartments = writtenCompartments.flatMap((written) => {
    const previous = snapshot.records.getRecord('compartment', written.id);
    return previous && !hasLayoutVersion(written, getLayoutVersion(previous)) ? previous : [];
  });
  const actionsOnLostLayouts = writtenActions.filter((action) =>
    listLayoutReferences(action).some(
      ({ id, version }) => !hasLayoutVersion(overlay.getRecord('compartment', id), version),
    ),
  );
  const reshapedCompartments = writtenActions
    .flatMap(({ compartmentIds }) => compartmentIds.flatMap((id) => overlay.getRecord('compartment', id) ?? []))
    .concat(writtenCompartments, revertedCompartments)
    .filter(({ layoutChanges }) => layoutChanges.length > 0);

  for (const propertyId of new Set(
    [...reshapedCompartments, ...actionsOnLostLayouts].map((record) => record.propertyId),
  )) {
    const stored = await transaction.repositories.records.listByEntity(transaction.teamId, 'action', { propertyId });
    const versionsById = new Map([...stored, ...writtenActions].map((action) => [action.id, action]));
    const actions = [...versionsById.values()].filter((action) => !action.deleted && action.propertyId === propertyId);
    const previousCompartments = actionsOnLostLayouts.some((action) => action.propertyId === propertyId)
      ? [...revertedCompartments, ...(await listReshapedVersions(transaction, propertyId))]
      : revertedCompartments;
    const records = new RecordOverlay(overlay);
    const references = [...actions.flatMap(listLayoutReferences), ...writtenCompartments, ...previousCompartments];
    await loadLayouts(
      transaction,
      records,
      references.map(({ id }) => id),
    );
    const getCompartment = (id: string): Compartment | undefined => {
      const compartment = records.getRecord('compartment', id);
      return compartment?.propertyId === propertyId ? compartment : undefined;
    };
    const layout = { getCompartment, previousCompartments };
    try {
      overlay.setRecords(relinkActions(actions, layout).map((record) => ({ entity: 'action', record })));
    } catch (error) {
      // Boundaries that cannot be combined must not block the push; the actions then keep their compartments.
      if (!(error instanceof GeometryError)) throw error;
    }
  }
}
