import { sumAreaM2 } from '../geometry/area.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import {
  addCutting,
  compareCompletionTimes,
  type CuttingIndex,
  getCompletionTime,
  isCutting,
} from './cuttingHistory.ts';
import {
  type CompartmentLookup,
  getLayoutVersion,
  hasLayoutVersion,
  listRelatedCompartments,
  reconstructBoundary,
  traceSuccession,
  type Succession,
} from './layoutHistory.ts';
import { partitionGeometry, uniteGeometries } from './partitionGeometry.ts';
import { listGroundTimber, redivideRemoval } from './removals.ts';
import type { RecordEdit } from '../records/entities.ts';
import type { PlanRecords } from './projectPlan.ts';

interface Layout {
  getCompartment: CompartmentLookup;
  /** The versions before the change, and those that have lost a conflict. Other boundaries are reconstructed. */
  previousCompartments: readonly Compartment[];
}

function findPreviousVersion(id: string, version: string, { previousCompartments }: Layout): Compartment | undefined {
  return previousCompartments.find((previous) => previous.id === id && getLayoutVersion(previous) === version);
}

function findSuccession(id: string, version: string, layout: Layout): Succession | null {
  const { getCompartment, previousCompartments } = layout;
  return !hasLayoutVersion(getCompartment(id), version) && findPreviousVersion(id, version, layout)
    ? { successors: listRelatedCompartments(id, previousCompartments, getCompartment), isMerged: true }
    : traceSuccession(id, version, getCompartment);
}

/** The ground that the author of `action` chose, before any exclusions. */
function calculateOutline(action: Action, layout: Layout): AreaGeometry | null {
  const { getCompartment } = layout;
  const parts = action.compartmentIds.flatMap((id) => {
    const version = action.layoutVersions[id] ?? '';
    const compartment = findPreviousVersion(id, version, layout) ?? getCompartment(id);
    if (!compartment) return [];
    const boundary = reconstructBoundary(compartment, version, getCompartment);
    return (action.area ? partitionGeometry(boundary, action.area).inside : boundary) ?? [];
  });
  return parts.length > 0 ? uniteGeometries(parts) : action.area;
}

function relinkGround(action: Action, layout: Layout): Action {
  const { getCompartment } = layout;
  const successions = action.compartmentIds.map((id) => findSuccession(id, action.layoutVersions[id] ?? '', layout));
  if (successions.every((succession) => succession === null)) return action;

  const outline = successions.some((succession) => succession?.isMerged)
    ? calculateOutline(action, layout)
    : action.area;
  const getCoveredRatio = ({ geometry }: Compartment): number =>
    outline ? partitionGeometry(geometry, outline).insideRatio : 1;
  const candidates = action.compartmentIds.flatMap(
    (id, index) => successions[index]?.successors ?? getCompartment(id) ?? [],
  );
  const covered = [...new Set(candidates)].filter((compartment) => getCoveredRatio(compartment) > 0);
  return {
    ...action,
    compartmentIds: covered.map(({ id }) => id),
    layoutVersions: Object.fromEntries(covered.map((compartment) => [compartment.id, getLayoutVersion(compartment)])),
    area: covered.length > 0 && covered.every((compartment) => getCoveredRatio(compartment) === 1) ? null : outline,
  };
}

/** Divides each removal among its compartment's successors by what stood there, which in a uniform stand is a copy. */
function relinkRemovals(action: Action, cuttingIndex: CuttingIndex, layout: Layout): Action {
  const removals = (action.status === 'done' && action.removals) || [];
  const successions = removals.map(({ compartmentId, layoutVersion }) =>
    findSuccession(compartmentId, layoutVersion, layout),
  );
  if (successions.every((succession) => succession === null)) return action;

  const divided = removals.flatMap((removal, index) => {
    const successors = successions[index]?.successors ?? [];
    const { compartmentId, layoutVersion } = removal;
    const origin = { ...action, compartmentIds: [compartmentId], layoutVersions: { [compartmentId]: layoutVersion } };
    const area = successions[index]?.isMerged ? calculateOutline(origin, layout) : action.area;
    const parts = listGroundTimber({ ...action, area }, successors, cuttingIndex, new Date(getCompletionTime(action)));
    if (parts.length === 0) return [removal];
    return redivideRemoval(removal, action, parts);
  });
  const combined = [...groupByKey(divided, ({ compartmentId }) => compartmentId).values()].map((group) => {
    const areaM2 = sumAreaM2(group);
    const volumeM3Ha = group.reduce((sum, removal) => sum + (removal.volumeM3Ha * removal.areaM2) / areaM2, 0);
    const ratios = group.flatMap(({ standingRatio }) => standingRatio ?? []);
    const standingRatio = ratios.find((ratio) => ratios.every((other) => Math.abs(other - ratio) < 1e-6)) ?? null;
    return { ...group[0], areaM2, volumeM3Ha, standingRatio };
  });
  return { ...action, removals: combined };
}

/**
 * The new versions of those of a property's `actions` whose compartments have been split or merged since they were
 * chosen. Each keeps its ground and its volume. Throws GeometryError.
 */
export function relinkActions(actions: readonly Action[], layout: Layout): Action[] {
  const cuttingIndex: CuttingIndex = new Map();
  const relinkedById = new Map<string, Action>();
  for (const action of [...actions].sort(compareCompletionTimes)) {
    const relinked = relinkRemovals(relinkGround(action, layout), cuttingIndex, layout);
    if (relinked.status === 'done' && isCutting(relinked)) addCutting(cuttingIndex, relinked);
    if (relinked !== action) relinkedById.set(action.id, relinked);
  }
  return actions.flatMap(({ id }) => relinkedById.get(id) ?? []);
}

/** The edits that save `changedCompartments`, the result of a split or merge, and relink their actions. */
export function createLayoutEdits(
  changedCompartments: readonly Compartment[],
  { actions, compartments }: PlanRecords,
): RecordEdit[] {
  const compartmentsById = new Map([...compartments, ...changedCompartments].map((record) => [record.id, record]));
  const relinked = relinkActions(actions, {
    getCompartment: (id) => compartmentsById.get(id),
    previousCompartments: compartments,
  });
  return [
    ...changedCompartments.map((record): RecordEdit => ({ entity: 'compartment', record })),
    ...relinked.map((record): RecordEdit => ({ entity: 'action', record })),
  ];
}
