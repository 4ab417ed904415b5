import { findLinkedCompartmentId } from '../compartments/compartmentLink.ts';
import { getPropertyId } from '../records/entityAccess.ts';
import type { FieldVersion } from '../records/fieldVersion.ts';
import { analyzeGroup } from './analyzeChange.ts';
import { applyChange, type ApplyResult, noteAuthorVersion, noteRecoveredCoauthors } from './applyChange.ts';
import { ConflictState } from './ConflictState.ts';
import type { AnalyzedChange, IncomingChange, Loss, Reshape } from './conflictTypes.ts';
import { createReshape, isBasedOnCurrentShapes, listShapeChanges } from './createReshape.ts';
import { DELETION_GROUP, hasEqualValues, selectFieldGroups, SHAPE_FIELDS } from './fieldGroups.ts';
import { attributeToChange, combineLosses, createLosses } from './losses.ts';
import { findSeparableChange, findStandingReshape, listShapeParts, planReshape } from './planReshape.ts';
import { getFieldVersion, getRecordVersion, hasReceivedChange, MISSING_RESHAPE_ID } from './recordHistory.ts';
import { findShapeBlockingRecovery } from './recoveredShapes.ts';
import { revertReshape } from './revertReshape.ts';
import { listDefeatedFields, revertDefeatedGroups, storeGroup } from './storedGroups.ts';

export interface GroupResolution {
  /** For each change, whether it lost any value. */
  isOverwritten: boolean[];
  losses: Loss[];
  /** Reshapes that had lost, and stand again because the group builds on them. */
  reinstatedIds: string[];
}

type Attempt = GroupResolution | { defeatedBy: FieldVersion };

function combineResults(results: readonly ApplyResult[]): Attempt {
  const defeatedBy = results.find((result) => result.defeatedBy)?.defeatedBy;
  if (defeatedBy) return { defeatedBy };
  const isOverwritten = results.map(({ hasLostValues }) => hasLostValues);
  return { isOverwritten, losses: results.flatMap(({ losses }) => losses), reinstatedIds: [] };
}

/** Stops at the first defeat, so that no rule is applied to half of a group. */
function applyInOrder<Item>(items: readonly Item[], applyItem: (item: Item) => ApplyResult): ApplyResult[] {
  const results: ApplyResult[] = [];
  for (const item of items) if (!results.at(-1)?.defeatedBy) results.push(applyItem(item));
  return results;
}

/** The compartment of `reshape` that takes over the land of the one that `change` deletes. */
function findMergedIntoId({ parts }: Reshape, change: AnalyzedChange): string | undefined {
  if (change.entity !== 'compartment' || !change.record.deleted || change.kind === 'recovery') return undefined;
  const remaining = parts.flatMap((part) =>
    part.change.entity === 'compartment' && !part.change.record.deleted ? part.change.record : [],
  );
  return findLinkedCompartmentId(change.record.geometry, remaining) ?? undefined;
}

/** Narrows each change to the fields that reinstating the reshape must write. */
function storeReshape(state: ConflictState, reshape: Reshape, areDetailsApplied = true): void {
  const separableChange = areDetailsApplied ? findSeparableChange(reshape) : undefined;
  const parts = reshape.parts.map((part) => {
    const { change, replaced } = part;
    // A created compartment keeps its details while it is reverted, and so does one whose boundary alone was moved.
    const keepsDetails = replaced === null || change === separableChange;
    if (!keepsDetails && change.winsWhole === undefined) return part;
    const fields = [...selectFields(change, 'shape').fields, ...Object.keys((!keepsDetails && replaced?.values) || {})];
    return { ...part, change: { ...change, fields, winsWhole: undefined } };
  });
  state.ownReshapes.set(reshape.id, { ...reshape, parts });
}

function applyReshape(state: ConflictState, reshape: Reshape): Attempt {
  const { parts } = reshape;
  const results = applyInOrder(parts, ({ change, parentId, isParentCertain }) => {
    if (parentId === undefined) return applyChange(state, change, {});
    const mergedIntoId = findMergedIntoId(reshape, change);
    const options = { isGrouped: true, hasSeenShape: isParentCertain, mergedIntoId };
    return applyChange(state, change, options, reshape.id);
  });
  storeReshape(state, {
    ...reshape,
    parts: parts.map((part, index) => ({ ...part, replaced: results.at(index)?.replaced })),
  });
  return combineResults(results);
}

/** The stored boundary that a reshape gives way to, when no particular reshape defeats it. */
function findStoredShapeVersion(state: ConflictState, reshape: Reshape | undefined): FieldVersion | undefined {
  const stored =
    reshape &&
    listShapeParts(reshape)
      .map(({ change }) => state.getStored(change))
      .find(Boolean);
  if (stored) return { ...getFieldVersion(stored, stored.deleted ? 'deleted' : 'geometry'), mergedIntoId: stored.id };
  return reshape && findStoredShapeVersion(state, state.getReshape(listShapeParts(reshape)[0].parentId));
}

function attemptReshape(state: ConflictState, target: Reshape): Attempt {
  const steps = planReshape(state, target);
  if (!steps)
    return { defeatedBy: { ...(findStoredShapeVersion(state, target) ?? target.version), mergedIntoId: undefined } };
  const defeatedBy = findStandingReshape(state, target, steps);
  if (defeatedBy) return { defeatedBy };

  const resolution: GroupResolution = { isOverwritten: [], losses: [], reinstatedIds: [] };
  for (const { type, reshape } of steps) {
    for (const { change } of listShapeParts(reshape)) {
      const reshapedAt = (reshape === target ? change : target.parts[0].change).record.serverUpdatedAt ?? undefined;
      state.setHistory(change, { ...state.getHistory(change), reshapedAt });
    }
    if (type === 'revert') {
      resolution.losses.push(...revertReshape(state, state.getReshape(reshape.id) ?? reshape, target.version));
      continue;
    }
    const attempt = applyReshape(state, reshape);
    if ('defeatedBy' in attempt) return { defeatedBy: { ...attempt.defeatedBy, mergedIntoId: undefined } };
    resolution.losses.push(...attempt.losses);
    if (reshape === target) resolution.isOverwritten = attempt.isOverwritten;
    else resolution.reinstatedIds.push(reshape.id);
  }
  return resolution;
}

function attemptChanges(
  state: ConflictState,
  changes: readonly AnalyzedChange[],
  identity: Pick<Reshape, 'id' | 'groupId'>,
): Attempt {
  const results = applyInOrder(changes, (change) => {
    const isPartOfLostSplit = !state.getStored(change) && change.baseReshapeId && change.kind !== 'recovery';
    if (!isPartOfLostSplit) return applyChange(state, change, { isGrouped: changes.length > 1 });
    const defeatedBy =
      findStoredShapeVersion(state, state.getReshape(change.baseReshapeId)) ?? getRecordVersion(change.record);
    return { defeatedBy, losses: [], hasLostValues: true };
  });
  storeGroup(state, identity, changes, results);
  return combineResults(results);
}

function listDefeatLosses(state: ConflictState, change: AnalyzedChange, winner: FieldVersion): Loss[] {
  if (change.kind === 'link' || (change.kind === 'recovery' && change.fields.length === 0)) return [];
  const stored = state.getStored(change);
  const groups = selectFieldGroups(change.entity, change.fields);
  // A payload that loses whole does not say which of its values its author changed.
  const lostGroups = groups.filter(
    (group) => change.winsWhole === undefined || !stored || !hasEqualValues(group, change.record, stored),
  );
  const isExistenceLost = change.record.deleted || stored?.deleted !== false;
  if (isExistenceLost) lostGroups.push(DELETION_GROUP);
  const losses = createLosses(
    change,
    lostGroups.length > 0 ? lostGroups : groups,
    winner,
    isExistenceLost ? DELETION_GROUP : [],
  );
  return attributeToChange(losses, change).map((loss) => ({ ...loss, isSideEffect: change.kind === 'sideEffect' }));
}

function selectFields(change: AnalyzedChange, selection: 'shape' | 'details'): AnalyzedChange {
  const shapeFields = [...selectFieldGroups(change.entity, SHAPE_FIELDS), DELETION_GROUP].flat();
  return {
    ...change,
    fields: change.fields.filter((field) => shapeFields.includes(field) === (selection === 'shape')),
  };
}

/** The details that were saved with one boundary apply although the boundary loses. Undefined if there are none. */
function separateDetails(state: ConflictState, reshape: Reshape): AnalyzedChange | undefined {
  const change = findSeparableChange(reshape);
  if (!change || change.winsWhole !== undefined || state.getStored(change)?.deleted !== false) return undefined;
  const details = selectFields(change, 'details');
  return details.fields.length > 0 ? details : undefined;
}

function recordDefeat(
  state: ConflictState,
  analyzed: readonly AnalyzedChange[],
  winner: FieldVersion,
  reshape?: Reshape,
): Loss[] {
  if (!reshape) {
    for (const change of analyzed)
      if (state.getStored(change) || change.baseReshapeId) noteAuthorVersion(state, change);
    return analyzed.flatMap((change) => listDefeatLosses(state, change, winner));
  }
  const { id, groupId, parts } = reshape;
  const details = separateDetails(state, reshape);
  storeReshape(state, reshape, details !== undefined);
  for (const { change, parentId, isParentCertain } of parts) {
    noteAuthorVersion(
      state,
      change,
      parentId !== undefined && (isParentCertain || change.fields.includes('geometry')) ? id : undefined,
    );
  }
  const changes = parts.map(({ change }) => change);
  const losses = (details ? [{ ...details, fields: ['geometry'] }] : changes)
    .flatMap((change) => listDefeatLosses(state, change, winner))
    .map((loss) => ({ ...loss, reshape: { id, groupId } }));
  return details ? [...losses, ...applyChange(state, details, {}).losses] : losses;
}

/** Applies the details of a recovered compartment whose boundary gives way to `winner`. */
function recoverDetails(state: ConflictState, change: AnalyzedChange, winner: FieldVersion): Loss[] {
  if (change.entity !== 'compartment' || !state.getStored(change)) return recordDefeat(state, [change], winner);
  // The values that a split or a merge computed are right only for its boundary.
  const getChangeId = (name: string): string => getFieldVersion(change.record, name).changeId;
  const detailFields = selectFieldGroups(change.entity, selectFields(change, 'details').fields)
    .filter(([name]) => !change.fields.includes('geometry') || getChangeId(name) !== getChangeId('geometry'))
    .flat();
  const shapeFields = change.fields.filter((field) => !detailFields.includes(field));
  const shapeLosses = listDefeatLosses(state, { ...change, fields: shapeFields }, winner);
  const { defeatedBy, losses } = applyChange(state, { ...change, fields: detailFields }, {});
  return defeatedBy ? recordDefeat(state, [change], defeatedBy) : [...shapeLosses, ...losses];
}

/** The property whose reshapes, with their records, and proposals must be in `state` before resolveChangeGroup. */
export function findContestedPropertyId(state: ConflictState, changes: readonly IncomingChange[]): string | undefined {
  const analyzed = analyzeGroup(changes, state);
  const defeatingChange = analyzed.find((change) => listDefeatedFields(state, change).length > 0);
  if (defeatingChange) return getPropertyId(defeatingChange) ?? undefined;
  const shapeChanges = listShapeChanges(state, analyzed);
  return isBasedOnCurrentShapes(state, shapeChanges) ? undefined : shapeChanges[0].record.propertyId;
}

/**
 * The conflict rule for one change group. Writes what applies to `state`, and returns what was lost on either side.
 * Only a conflict of geometries or a delete defeats the group as a whole. Throws RuleError, and has then written nothing.
 */
export function resolveChangeGroup(
  state: ConflictState,
  changes: readonly IncomingChange[],
  identity: Pick<Reshape, 'id' | 'groupId'>,
): GroupResolution {
  const analyzed = analyzeGroup(changes, state);
  // After a database restore, a colleague's phone may have resent the result of a change whose reply was lost.
  if (
    analyzed.some(
      (change) => change.kind !== 'recovery' && hasReceivedChange(state.getHistory(change), change.record.changeId),
    )
  ) {
    for (const change of analyzed) noteAuthorVersion(state, change);
    return { isOverwritten: changes.map(() => false), losses: [], reinstatedIds: [] };
  }

  for (const change of analyzed.filter(({ kind }) => kind === 'recovery')) noteRecoveredCoauthors(state, change);
  const blockingShape = findShapeBlockingRecovery(state, analyzed);
  if (blockingShape) {
    // A single boundary can be restored from its notice like any edit whose base is not known.
    const separable = analyzed.map((change) =>
      analyzed.length === 1 && !change.isPartial && change.baseReshapeId === MISSING_RESHAPE_ID
        ? { ...change, baseReshapeId: undefined }
        : change,
    );
    const losses = separable.map((change) => recoverDetails(state, change, blockingShape));
    return { isOverwritten: losses.map(({ length }) => length > 0), losses: losses.flat(), reinstatedIds: [] };
  }

  const reshape = createReshape(state, analyzed, identity);
  const draft = new ConflictState(state);
  const addGroupLosses = revertDefeatedGroups(draft, analyzed);
  const attempt = reshape ? attemptReshape(draft, reshape) : attemptChanges(draft, analyzed, identity);
  if ('defeatedBy' in attempt) {
    const losses = combineLosses(recordDefeat(state, analyzed, attempt.defeatedBy, reshape));
    return { isOverwritten: changes.map(() => true), losses, reinstatedIds: [] };
  }
  draft.commitToParent();
  return { ...attempt, losses: combineLosses(addGroupLosses(attempt.losses)) };
}
