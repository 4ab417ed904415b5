import { NIL as NIL_UUID, v5 as deriveUuid } from 'uuid';

import type { Change } from '@latvus/domain/api/sync.ts';
import { calculateBounds, doBoundsIntersect, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import { MAX_PUSH_CHANGE_COUNT } from '@latvus/domain/limits.ts';
import { isProposalActive } from '@latvus/domain/proposals/proposalLines.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { EDITABLE_ENTITIES, type EntityRecord, type RecordEdit } from '@latvus/domain/records/entities.ts';
import { getPropertyId } from '@latvus/domain/records/entityAccess.ts';
import { hasEqualValues } from '@latvus/domain/sync/fieldGroups.ts';
import { isMergedAway } from '@latvus/domain/sync/recordHistory.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import type { ChangeGroup } from '../../storage/storageFormat.ts';

/** A cached version, and the different one that the restored database has, if any. */
export type LostVersion = RecordEdit & { restored: RecordEdit['record'] | undefined } & Pick<Change, 'isPartial'>;

export function isNewerOnServer(first: EntityRecord, second: EntityRecord): boolean {
  return (first.record.serverUpdatedAt ?? '') > (second.record.serverUpdatedAt ?? '');
}

/**
 * Negative, to precede all unsent work. A record follows those that it refers to. A proposal that releases actions
 * precedes them and the proposal that now holds them.
 */
function getSequence({ entity, record, restored }: LostVersion): number {
  const getEntitySequence = (name: typeof entity): number => EDITABLE_ENTITIES.indexOf(name) - EDITABLE_ENTITIES.length;
  if (!EDITABLE_ENTITIES.includes(entity)) return -0.5;
  if (entity !== 'proposal' || !restored) return getEntitySequence(entity);
  return getEntitySequence(isProposalActive(record) ? 'proposal' : 'action') - 0.5;
}

/** The ids depend only on the versions, so that a repeated recovery, or a colleague's, sends nothing twice. */
function createRecoveryGroup(versions: readonly LostVersion[]): ChangeGroup {
  const getVersionKey = ({ record, isPartial = false }: LostVersion): string =>
    `${record.id} ${record.serverUpdatedAt} ${isPartial}`;
  const id = deriveUuid(versions.map(getVersionKey).sort().join(), NIL_UUID);
  const changes = versions.map((version): Change => {
    const { entity, record, restored, isPartial } = version;
    return {
      id: `${id} ${record.id}`,
      entity,
      recordId: record.id,
      op: record.deleted ? 'delete' : 'upsert',
      payload: record,
      baseChangeId: restored?.changeId,
      groupId: versions.length > 1 ? id : null,
      kind: 'recovery',
      isPartial,
    };
  });
  return { id, sequence: getSequence(versions[0]), changes, derivedEdits: [], rejectionMessage: null };
}

function differsInFields({ record, restored }: LostVersion, ...fields: string[]): boolean {
  return restored !== undefined && !hasEqualValues(fields, record, restored);
}

/** Also true for a boundary that was moved and moved back, since another phone may resend the one in between. */
function isReshaped(version: LostVersion): boolean {
  const { record, restored } = version;
  return (
    differsInFields(version, 'geometry', 'deleted', 'reshapedWith') ||
    (restored !== undefined && isMergedAway(restored) !== isMergedAway(record))
  );
}

/** Each set of one property's adjoining reshaped compartments, with the new ones beside them and their relinked actions. */
function findReshapes(versions: readonly LostVersion[]): LostVersion[][] {
  const unassigned = new Map<LostVersion, Bounds>();
  for (const version of versions.filter(
    (item) => item.entity === 'compartment' && (!item.restored || isReshaped(item)),
  )) {
    const compartments = [version.record, version.restored ?? version.record] as Compartment[];
    unassigned.set(version, mergeBounds(compartments.map(({ geometry }) => calculateBounds(geometry))) as Bounds);
  }
  const actions = new Set(
    versions.filter((version) => version.entity === 'action' && differsInFields(version, 'compartmentIds')),
  );

  return [...unassigned].flatMap((seed) => {
    if (!seed[0].restored || !unassigned.delete(seed[0])) return [];
    const members = [seed];
    for (const [, bounds] of members) {
      for (const other of unassigned)
        if (doBoundsIntersect(bounds, other[1]) && unassigned.delete(other[0])) members.push(other);
    }
    const ids = new Set(members.map(([{ record }]) => record.id));
    const relinked = [...actions].filter(
      (action) => (action.record as Action).compartmentIds.some((id) => ids.has(id)) && actions.delete(action),
    );
    return [[...members.map(([version]) => version), ...relinked]];
  });
}

/** The groups that resend `versions`. Adjoining boundary changes form one group, so that none returns in part. */
export function createRecoveryGroups(versions: readonly LostVersion[]): ChangeGroup[] {
  const reshapes = [
    ...groupByKey(versions, (version) => `${getPropertyId(version)} ${version.isPartial}`).values(),
  ].flatMap(findReshapes);
  const groupedVersions = new Set(reshapes.flat());
  return [
    ...reshapes.flatMap((reshape) => splitIntoBatches(reshape, MAX_PUSH_CHANGE_COUNT)),
    ...versions.filter((version) => !groupedVersions.has(version)).map((version) => [version]),
  ].map(createRecoveryGroup);
}
