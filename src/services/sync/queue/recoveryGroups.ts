import type { Change } from '@latvus/domain/api/sync.ts';
import { calculateBounds, doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import { MAX_NAME_LENGTH, MAX_PUSH_CHANGE_COUNT } from '@latvus/domain/limits.ts';
import { isProposalActive } from '@latvus/domain/proposals/proposalLines.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { EDITABLE_ENTITIES, type EntityRecord, type RecordEdit } from '@latvus/domain/records/entities.ts';
import { getPropertyId } from '@latvus/domain/records/entityAccess.ts';
import { hasEqualValues } from '@latvus/domain/sync/fieldGroups.ts';
import { isMergedAway } from '@latvus/domain/sync/recordHistory.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import type { ChangeGroup } from '../../storage/storageFormat.ts';

/** A cached version, and the different one that the restored database has, if any. */
export type LostVersion = RecordEdit & { restored: RecordEdit['record'] | undefined };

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
  const getChangeId = ({ record }: LostVersion): string => `${record.id}:${record.changeId}`.slice(0, MAX_NAME_LENGTH);
  const id = getChangeId(versions[0]);
  const changes = versions.map((version): Change => {
    const { entity, record, restored } = version;
    return {
      id: getChangeId(version),
      entity,
      recordId: record.id,
      op: record.deleted ? 'delete' : 'upsert',
      payload: record,
      baseChangeId: restored?.changeId,
      groupId: versions.length > 1 ? id : null,
      kind: 'recovery',
    };
  });
  return { id, sequence: getSequence(versions[0]), changes, derivedEdits: [], rejectionMessage: null };
}

/** One property's moved, merged and deleted compartments, the new ones beside them, and the actions that followed. */
function selectReshapedVersions(versions: readonly LostVersion[]): LostVersion[] {
  const differs = ({ record, restored }: LostVersion, ...fields: string[]): boolean =>
    restored !== undefined && !hasEqualValues(fields, record, restored);
  const compartments = versions.filter((version) => version.entity === 'compartment');
  const reshaped = compartments.filter(
    (version) =>
      differs(version, 'geometry', 'deleted') ||
      (version.restored && isMergedAway(version.restored) !== isMergedAway(version.record)),
  );
  if (reshaped.length === 0) return [];
  const formerBounds = reshaped.map(({ restored }) => calculateBounds((restored as Compartment).geometry));
  const parts = compartments.filter(
    ({ record, restored }) =>
      !restored && formerBounds.some((bounds) => doBoundsIntersect(bounds, calculateBounds(record.geometry))),
  );
  return [
    ...reshaped,
    ...parts,
    ...versions.filter((version) => version.entity === 'action' && differs(version, 'compartmentIds')),
  ];
}

/** The groups that resend `versions`. A property's boundary changes form one group, so that none returns in part. */
export function createRecoveryGroups(versions: readonly LostVersion[]): ChangeGroup[] {
  const reshapes = [...groupByKey(versions, getPropertyId).values()].map(selectReshapedVersions);
  const groupedVersions = new Set(reshapes.flat());
  return [
    ...reshapes.flatMap((reshape) => splitIntoBatches(reshape, MAX_PUSH_CHANGE_COUNT)),
    ...versions.filter((version) => !groupedVersions.has(version)).map((version) => [version]),
  ].map(createRecoveryGroup);
}
