import type { RecordEdit } from '../records/entities.ts';
import type { FieldVersion } from '../records/fieldVersion.ts';
import { createNextVersion } from './applyChange.ts';
import { deriveDraftEdits } from './applyCrossRecordRules.ts';
import type { ConflictState } from './ConflictState.ts';
import type { Loss, Reshape, ReshapePart } from './conflictTypes.ts';
import { DELETION_GROUP, hasEqualValues, pickFields, selectFieldGroups, SHAPE_FIELDS } from './fieldGroups.ts';
import { attributeToChange, createLosses, listAuthoredGroups } from './losses.ts';
import { findSeparableChange, listShapeParts } from './planReshape.ts';
import { getFieldVersion, getFieldVersions } from './recordHistory.ts';

function didExistBefore({ replaced }: ReshapePart): boolean {
  return replaced !== null && replaced?.values.deleted !== true;
}

function revertPart(state: ConflictState, reshape: Reshape, part: ReshapePart, winner: FieldVersion): Loss[] {
  const { change, replaced, parentId } = part;
  const record = state.getStored(change);
  if (!record || replaced === undefined) return [];
  const stored = { entity: change.entity, record } as RecordEdit;
  const previousValues = replaced?.values ?? { deleted: true };
  const isOwnValue = (name: string): boolean =>
    getFieldVersion(record, name).changeId === getFieldVersion(change.record, name).changeId;
  // Details stay if somebody has changed them since, or if they were only saved together with a single boundary.
  const hasSeparateDetails = findSeparableChange(reshape) === change;
  const groups = [...selectFieldGroups(change.entity, Object.keys(previousValues)), DELETION_GROUP].filter(
    ([name]) =>
      name in previousValues &&
      ((isOwnValue(name) && !hasSeparateDetails) || (parentId !== undefined && SHAPE_FIELDS.includes(name))),
  );
  if (groups.length === 0) return [];

  const values = pickFields(previousValues, groups.flat());
  const versions = getFieldVersions(record);
  for (const [name] of groups) versions[name] = replaced?.versions[name] ?? versions['*'];
  // An edit that only brought a compartment back may have been made on another boundary, which Restore must not move.
  const isOwnBoundary = parentId !== undefined && hasEqualValues(['geometry'], change.record, record);
  const sharedFields = isOwnBoundary && !record.deleted ? ['geometry'] : [];
  const { id, groupId } = reshape;
  const initialGroups = values.deleted ? listAuthoredGroups(stored, (_version, name) => isOwnValue(name)) : [];
  const losses: Loss[] = attributeToChange(
    createLosses(stored, change.kind === 'link' ? [] : [...groups, ...initialGroups], winner, sharedFields),
    change,
  ).map((loss) => ({ ...loss, reshape: { id, groupId } }));

  if (values.deleted) {
    const shapeParts = listShapeParts(reshape);
    const mergedIntoId = (shapeParts.find(didExistBefore) ?? shapeParts.find((other) => other.replaced))?.change.record
      .id;
    const deletion = { ...winner, sequence: state.getHistory(change).sequence + 1, mergedIntoId };
    if (!replaced) versions.deleted = deletion;
    const isCreated = !replaced || isOwnValue('*');
    const existedFrom = isCreated ? -1 : getFieldVersion(record, 'deleted').sequence;
    const laterGroups = listAuthoredGroups(
      stored,
      ({ sequence }, name) => name !== 'geometry' && sequence > existedFrom && !isOwnValue(name),
    );
    if (!record.deleted) losses.push(...createLosses(stored, laterGroups, deletion, DELETION_GROUP));
  }
  state.records.setRecords([createNextVersion(state, stored, { values, versions }, winner)]);
  return losses;
}

/** Undoes every change of `reshape` in favour of `winner`. Its compartments must have the boundaries that it produced. */
export function revertReshape(state: ConflictState, reshape: Reshape, winner: FieldVersion): Loss[] {
  for (const { change, parentId = null } of listShapeParts(reshape)) {
    state.setHistory(change, { ...state.getHistory(change), reshapeId: parentId });
  }
  const losses = reshape.parts.flatMap((part) => revertPart(state, reshape, part, winner));
  const changes = reshape.parts.map(({ change }) => change);
  state.records.setRecords(deriveDraftEdits(state.records, changes));
  return losses;
}
