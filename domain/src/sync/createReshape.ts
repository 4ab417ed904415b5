import { calculateAreaM2, sumAreaM2 } from '../geometry/area.ts';
import { calculateBounds, mergeBounds } from '../geometry/bounds.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { getRings } from '../geometry/polygons.ts';
import type { Compartment } from '../records/compartment.ts';
import { getLayoutVersion, hasLayoutVersion } from '../timber/layoutHistory.ts';
import type { ConflictState } from './ConflictState.ts';
import type { AnalyzedChange, Reshape, ReshapePart } from './conflictTypes.ts';
import { hasEqualValues, selectFieldGroups, SHAPE_FIELDS } from './fieldGroups.ts';
import { getFieldVersion, getShapeKey, hasSeenWrite, isMergedAway, MISSING_RESHAPE_ID } from './recordHistory.ts';
import { isLaterVersion } from './resolveConflict.ts';

type CompartmentChange = AnalyzedChange & { entity: 'compartment' };

const AREA_TOLERANCE_M2 = 1;

function getCompartment(state: ConflictState, { record }: CompartmentChange): Compartment | undefined {
  return state.records.getRecord('compartment', record.id);
}

function altersShape(state: ConflictState, change: CompartmentChange): boolean {
  const stored = getCompartment(state, change);
  if (!stored || (change.kind === 'recovery' && change.fields.includes('deleted'))) return true;
  if (stored.deleted !== change.record.deleted)
    return change.fields.includes('deleted') || (stored.deleted && change.kind === null);
  // Two users' equal merges differ in layoutChanges, to which their relinked actions refer.
  const [geometryGroup] = selectFieldGroups('compartment', ['geometry']);
  return change.fields.includes('geometry') && !hasEqualValues(geometryGroup, change.record, stored);
}

/** An edit of the details of a compartment whose land now belongs to another one cannot bring it back. */
function editsMergedAwayDetails(state: ConflictState, change: CompartmentChange): boolean {
  const stored = getCompartment(state, change);
  const hasNoLand = stored ? isMergedAway(stored) : change.baseReshapeId;
  if (!hasNoLand || change.record.deleted) return false;
  const isWhole = stored && change.winsWhole !== undefined;
  return isWhole ? hasEqualValues(['geometry'], change.record, stored) : !change.fields.includes('geometry');
}

/** A delete conflicts with a merge of the same compartment that its author had not seen. */
function deletesMergedAway(state: ConflictState, change: CompartmentChange): boolean {
  const stored = getCompartment(state, change);
  if (!stored || !isMergedAway(stored) || !change.record.deleted || change.kind !== null) return false;
  return change.baseReshapeId !== undefined && change.baseReshapeId !== state.getHistory(change).reshapeId;
}

/** The changes that make `changes` a reshape. Empty if they only draw new compartments or edit details. */
export function listShapeChanges(state: ConflictState, changes: readonly AnalyzedChange[]): CompartmentChange[] {
  const shapeChanges = changes.filter(
    (change): change is CompartmentChange =>
      change.entity === 'compartment' &&
      (change.kind !== 'recovery' || change.fields.length > 0) &&
      (change.fields.some((field) => SHAPE_FIELDS.includes(field)) || altersShape(state, change)),
  );
  if (shapeChanges.every((change) => change.kind !== 'recovery' && editsMergedAwayDetails(state, change))) return [];
  if (shapeChanges.length === 1 && deletesMergedAway(state, shapeChanges[0])) return shapeChanges;
  const hasPredecessor = (change: CompartmentChange): boolean =>
    getCompartment(state, change) !== undefined || (change.kind !== 'recovery' && Boolean(change.baseReshapeId));
  return shapeChanges.some(hasPredecessor) && shapeChanges.some((change) => altersShape(state, change))
    ? shapeChanges
    : [];
}

/** Whether `change` only brings back a compartment that was deleted without its author's knowledge. */
function isRevival(state: ConflictState, change: AnalyzedChange, shapeChangeCount: number): boolean {
  const stored = state.getStored(change);
  if (!stored?.deleted || change.record.deleted || change.fields.includes('geometry') || shapeChangeCount > 1)
    return false;
  return !hasSeenWrite(change.seen, getFieldVersion(stored, 'deleted'));
}

/** Whether the group was drawn on boundaries that the server has rejected or lost, and so cannot bring back. */
function hasMissingBase(shapeChanges: readonly CompartmentChange[]): boolean {
  return shapeChanges.some(
    ({ namesBase, baseReshapeId }) =>
      namesBase && (baseReshapeId === MISSING_RESHAPE_ID || (baseReshapeId === undefined && shapeChanges.length > 1)),
  );
}

/** Whether the compartments have together the same area and extent after `shapeChanges` as they have now. */
function coversCurrentLand(state: ConflictState, shapeChanges: readonly CompartmentChange[]): boolean {
  const [before, after] = [
    shapeChanges.map((change) => getCompartment(state, change)),
    shapeChanges.map(({ record }) => record),
  ].map((versions) => versions.flatMap((version) => (version && !version.deleted ? version : [])));
  if (after.length === 0) return false;
  const getExtent = (compartments: Compartment[]): string =>
    String(mergeBounds(compartments.map(({ geometry }) => calculateBounds(geometry))));
  return Math.abs(sumAreaM2(before) - sumAreaM2(after)) < AREA_TOLERANCE_M2 && getExtent(before) === getExtent(after);
}

/** Whether every one of `shapeChanges` was made on the boundary that its compartment has now. */
export function isBasedOnCurrentShapes(state: ConflictState, shapeChanges: readonly CompartmentChange[]): boolean {
  if (hasMissingBase(shapeChanges)) return coversCurrentLand(state, shapeChanges);
  return shapeChanges.every((change) => {
    const [record, { reshapeId }] = [getCompartment(state, change), state.getHistory(change)];
    if (change.kind === 'recovery') return true;
    if (isRevival(state, change, shapeChanges.length)) return false;
    if (!record) return !change.baseReshapeId;
    if (change.baseReshapeId === reshapeId) return true;
    // A split that was merged back has left the boundary as it was, but not the timber's values.
    if (!hasLayoutVersion(change.record, getLayoutVersion(record))) return false;
    return !record.deleted && change.baseShapeKey === getShapeKey({ entity: 'compartment', record });
  });
}

/** The reshapes that led to the compartment's boundary, latest first. */
function listLineage(state: ConflictState, change: CompartmentChange): ReshapePart[] {
  const lineage = [];
  for (let reshape = state.getReshape(state.getHistory(change).reshapeId); reshape;) {
    const part = reshape.parts.find((candidate) => candidate.change.record.id === change.record.id) as ReshapePart;
    lineage.push(part);
    reshape = state.getReshape(part.parentId);
  }
  return lineage;
}

/** The one of `candidates` that shares the most vertices with `edited`, and among equals is nearest in area. */
function findLikeliestBaseIndex(edited: Compartment, candidates: readonly AreaGeometry[]): number {
  const getVertexKeys = (geometry: AreaGeometry): Set<string> => new Set(getRings(geometry).flat().map(String));
  const editedKeys = getVertexKeys(edited.geometry);
  const [likeliest] = candidates
    .map((geometry, index) => ({
      index,
      sharedCount: [...getVertexKeys(geometry)].filter((key) => editedKeys.has(key)).length,
      differenceM2: Math.abs(calculateAreaM2(geometry) - edited.areaM2),
    }))
    .sort((first, second) => second.sharedCount - first.sharedCount || first.differenceM2 - second.differenceM2);
  return likeliest.index;
}

function findParentId(state: ConflictState, change: CompartmentChange, shapeChangeCount: number): string | null {
  const stored = getCompartment(state, change);
  const lineage = listLineage(state, change);
  const getIdBefore = (revertedCount: number): string | null =>
    revertedCount > 0 ? (lineage[revertedCount - 1].parentId ?? null) : state.getHistory(change).reshapeId;

  if (isRevival(state, change, shapeChangeCount)) return getIdBefore(lineage[0]?.change.record.deleted ? 1 : 0);
  if (change.baseReshapeId !== undefined || !stored) return change.baseReshapeId ?? null;

  const previousGeometries = lineage.flatMap(({ change: { record }, replaced }) =>
    replaced ? ({ ...record, ...replaced.values } as Compartment).geometry : [],
  );
  return getIdBefore(findLikeliestBaseIndex(change.record, [stored.geometry, ...previousGeometries]));
}

function findSurvivorId(state: ConflictState, shapeChanges: readonly CompartmentChange[]): string | null {
  // Restore only repeats the boundaries of the reshape that it brings back.
  if (shapeChanges.every((change) => change.baseShapeKey === getShapeKey(change))) return null;
  const appears = (change: CompartmentChange): boolean =>
    !getCompartment(state, change) || (change.winsWhole === undefined && change.fields.includes('deleted'));
  const remaining = shapeChanges.filter(({ record }) => !record.deleted);
  const isSplitOrMerge = shapeChanges.length > 1 && (remaining.length < shapeChanges.length || remaining.some(appears));
  return (isSplitOrMerge && (remaining.find((change) => !appears(change)) ?? remaining.at(0))?.record.id) || null;
}

/** Returns undefined if `changes` are not a reshape. */
export function createReshape(
  state: ConflictState,
  changes: readonly AnalyzedChange[],
  identity: Pick<Reshape, 'id' | 'groupId'>,
): Reshape | undefined {
  const shapeChanges = listShapeChanges(state, changes);
  if (shapeChanges.length === 0) return undefined;
  const isCurrent = isBasedOnCurrentShapes(state, shapeChanges);
  const parts = changes.map((change): ReshapePart => {
    if (change.entity !== 'compartment') {
      const isLink = change.kind === null && !change.record.deleted && !change.fields.includes('deleted');
      return { change: isLink ? { ...change, kind: 'link' } : change };
    }
    if (!shapeChanges.includes(change)) return { change };
    const currentId = state.getHistory(change).reshapeId;
    if (hasMissingBase(shapeChanges)) return { change, parentId: isCurrent ? currentId : MISSING_RESHAPE_ID };
    const parentId = isCurrent ? currentId : findParentId(state, change, shapeChanges.length);
    const isBaseKnown = change.baseReshapeId !== undefined || !state.getStored(change);
    return { change, parentId, isParentCertain: isBaseKnown && !isRevival(state, change, shapeChanges.length) };
  });
  const version = shapeChanges
    .flatMap(({ record }) => SHAPE_FIELDS.map((field) => getFieldVersion(record, field)))
    .reduce((latest, candidate) => (isLaterVersion(candidate, latest) ? candidate : latest));
  const { propertyId } = shapeChanges[0].record;
  return {
    ...identity,
    propertyId,
    version: { ...version, mergedIntoId: undefined },
    survivorId: findSurvivorId(state, shapeChanges),
    parts,
  };
}
