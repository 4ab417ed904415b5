import { SQUARE_METRES_PER_HECTARE, sumAreaM2 } from '../geometry/area.ts';
import { estimateAssortments } from '../pricing/estimateAssortments.ts';
import { isCuttingBanned } from '../proposals/cuttingWarnings.ts';
import type { Action } from '../records/action.ts';
import { isActionOpen } from '../records/actionStatus.ts';
import type { Compartment } from '../records/compartment.ts';
import { createRecord } from '../records/createRecord.ts';
import { createWholeScope } from '../timber/actionGround.ts';
import { listOpenRecommendations } from '../timber/composition.ts';
import { isCutting, isMeasuredBefore } from '../timber/cuttingHistory.ts';
import { type CompartmentLookup, traceSuccession } from '../timber/layoutHistory.ts';
import { addPlannedCutting, getPlanningDate, type PlanRecords, projectPlan } from '../timber/projectPlan.ts';
import { listGroundTimber } from '../timber/removals.ts';
import { createTimberLookup, sumRoundedVolumeM3 } from '../timber/standingTimber.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import { estimateRemovalM3 } from './volumeEstimate.ts';

type Recommendation = Compartment['recommendations'][number];
type AdoptedRecommendation = NonNullable<Action['recommendation']>;

/** A newer file moves the same work by a few years, while a stand is rarely treated alike twice in this time. */
const MAX_YEAR_SHIFT = 5;

/** A recommendation that no action covers yet, with the amounts that its action would get. */
export interface RecommendedWork extends Pick<Action, 'type' | 'plannedYear' | 'volumeM3' | 'assortments'> {
  /** Equal on every phone, and before and after a split. The action's id is derived from it. */
  key: string;
  recommendation: Recommendation & { originId: string };
  /** The stand, or the parts that it has been split into. */
  compartments: Compartment[];
  /** The same work in the stands that were merged into these, which a phone without the merge would adopt apart. */
  absorbedRecommendations: AdoptedRecommendation[];
  areaM2: number;
  /** The stand is protected, or may not be cut as recommended. */
  isRestricted: boolean;
}

export function getRecommendationKey({ originId, type, method, year }: AdoptedRecommendation): string {
  return [originId, type, method, year].join('/');
}

/** The id of the stand that `compartment` was first a part of. */
function findOriginId({ id, layoutChanges }: Compartment, getCompartment: CompartmentLookup): string {
  const firstChange = layoutChanges.at(0);
  if (firstChange?.kind !== 'splitFrom') return id;
  const parent = getCompartment(firstChange.compartmentId);
  return parent ? findOriginId(parent, getCompartment) : firstChange.compartmentId;
}

function listAbsorbedRecommendations(
  { layoutChanges }: Compartment,
  getCompartment: CompartmentLookup,
): AdoptedRecommendation[] {
  return layoutChanges.flatMap(({ kind, compartmentId }) => {
    const absorbed = kind === 'absorbed' ? getCompartment(compartmentId) : undefined;
    if (!absorbed?.deleted) return [];
    const originId = findOriginId(absorbed, getCompartment);
    return [
      ...absorbed.recommendations.map((entry) => ({ ...entry, originId })),
      ...listAbsorbedRecommendations(absorbed, getCompartment),
    ];
  });
}

function isSameWork(
  first: Pick<Recommendation, 'type' | 'method'>,
  second: Pick<Recommendation, 'type' | 'method'>,
): boolean {
  return first.type === second.type && (first.type !== 'other' || first.method === second.method);
}

/** Adopted, open, or done since the recommendations were entered. listOpenRecommendations handles a done cutting. */
function canCoverRecommendation(action: Action, compartment: Compartment): boolean {
  if (action.recommendation || isActionOpen(action)) return true;
  return (
    action.status === 'done' && !isCutting(action) && isMeasuredBefore(compartment, 'recommendationsEnteredAt', action)
  );
}

/** By compartment id, the undeleted actions and the adopted ones. A deleted one was not relinked, so it is traced here. */
function indexActions(actions: readonly Action[], getCompartment: CompartmentLookup): Map<string, Action[]> {
  const index = new Map<string, Action[]>();
  for (const action of actions) {
    if (action.deleted && !action.recommendation) continue;
    const coveredIds = action.compartmentIds.flatMap((id) => {
      const succession = action.deleted && traceSuccession(id, action.layoutVersions[id] ?? '', getCompartment);
      return succession ? succession.successors.map((successor) => successor.id) : id;
    });
    for (const id of new Set(coveredIds)) index.set(id, [...(index.get(id) ?? []), action]);
  }
  return index;
}

/** Each action covers at most one recommendation of its kind, the nearest in time. */
function findCovered(recommendations: readonly Recommendation[], actions: readonly Action[]): Set<Recommendation> {
  const pairs = actions.flatMap((action) =>
    recommendations.flatMap((recommendation) => {
      const source = action.recommendation ?? { type: action.type, method: null, year: action.plannedYear };
      const shiftYears = source.year && recommendation.year ? Math.abs(source.year - recommendation.year) : 0;
      const isNear = shiftYears <= MAX_YEAR_SHIFT || (!action.deleted && isActionOpen(action));
      return isSameWork(source, recommendation) && isNear ? { action, recommendation, shiftYears } : [];
    }),
  );
  const covered = new Set<Recommendation>();
  const unusedActions = new Set(actions);
  for (const { action, recommendation } of pairs.sort((first, second) => first.shiftYears - second.shiftYears)) {
    if (!covered.has(recommendation) && unusedActions.delete(action)) covered.add(recommendation);
  }
  return covered;
}

/** The open recommendations that are not in the plan and were not deleted from it. `versions` includes deleted records. */
export function listRecommendedWork(versions: PlanRecords, now: Date): RecommendedWork[] {
  const compartmentsById = new Map(versions.compartments.map((compartment) => [compartment.id, compartment]));
  const getCompartment: CompartmentLookup = (id) => compartmentsById.get(id);
  const actions = versions.actions.filter(({ deleted }) => !deleted);
  const compartments = versions.compartments.filter(({ deleted }) => !deleted);
  const actionIndex = indexActions(versions.actions, getCompartment);
  // An action keeps its recommendation when it is deleted or moved to another stand, and loses it by Undo alone.
  const adoptedKeys = new Set(
    versions.actions.flatMap(({ recommendation }) => recommendation ?? []).map(getRecommendationKey),
  );
  const getTimber = createTimberLookup(actions, getPlanningDate(now));
  const entries = compartments.flatMap((compartment) => {
    if (compartment.recommendations.length === 0) return [];
    const open = listOpenRecommendations(getTimber(compartment));
    const coveringActions = actionIndex
      .get(compartment.id)
      ?.filter((action) => canCoverRecommendation(action, compartment));
    const covered = findCovered(compartment.recommendations, coveringActions ?? []);
    const originId = findOriginId(compartment, getCompartment);
    const isBanned = compartment.isProtected || open.some((next) => isCuttingBanned(compartment, next));
    return open
      .filter((recommendation) => !covered.has(recommendation))
      .flatMap((entry) => {
        const recommendation = { ...entry, originId };
        const key = getRecommendationKey(recommendation);
        const followsFelling = open.slice(0, open.indexOf(entry)).some(({ type }) => type === 'finalFelling');
        const precedesCutting = open.slice(open.indexOf(entry) + 1).some(isCutting);
        return adoptedKeys.has(key)
          ? []
          : { key, recommendation, compartment, isBanned, followsFelling, precedesCutting };
      });
  });
  if (entries.length === 0) return [];

  const remainingOriginIds = new Set(compartments.map((compartment) => findOriginId(compartment, getCompartment)));
  const { cuttingIndex } = projectPlan({ actions, compartments }, now);
  return [...groupByKey(entries, ({ key }) => key)].flatMap(([key, group]): RecommendedWork[] => {
    const allowed = group.filter(({ isBanned }) => !isBanned);
    const stands = [...new Set((allowed.length > 0 ? allowed : group).map(({ compartment }) => compartment))];
    const [{ recommendation, followsFelling, precedesCutting }] = group;
    const { type, year, volumeM3Ha } = recommendation;
    const plannedYear = year ?? now.getFullYear();
    const areaM2 = sumAreaM2(stands);
    const work = {
      key,
      recommendation,
      type,
      plannedYear,
      compartments: stands,
      absorbedRecommendations: stands
        .flatMap((stand) => listAbsorbedRecommendations(stand, getCompartment))
        .filter((other) => isSameWork(other, recommendation) && !remainingOriginIds.has(other.originId))
        .filter((other) => !adoptedKeys.has(getRecommendationKey(other))),
      areaM2,
      isRestricted: allowed.length === 0,
      volumeM3: 0,
      assortments: [],
    };
    if (!isCutting(recommendation)) return [work];

    const scope = createWholeScope(stands.map(({ id }) => id));
    const date = getPlanningDate(now, plannedYear);
    const parts = listGroundTimber(scope, stands, cuttingIndex, date);
    if (followsFelling || parts.every(({ timber }) => timber.lastFelling && timber.volumeM3 === 0)) {
      // Seed trees must still be removed, although a final felling leaves no volume for them.
      return recommendation.method === 'overstoreyRemoval' ? [work] : [];
    }
    const isKnown = parts.every(({ timber }) => timber.volumeM3Ha !== null);
    const volumeM3 = volumeM3Ha
      ? Math.min(
          Math.round((volumeM3Ha * areaM2) / SQUARE_METRES_PER_HECTARE),
          isKnown ? sumRoundedVolumeM3(parts) : Infinity,
        )
      : estimateRemovalM3(type, parts);
    if (precedesCutting) {
      // The next cutting takes what this one leaves, in whichever order the two are adopted.
      const { id, propertyId, updatedAt } = stands[0];
      const cutting = createRecord('action', { ...scope, id, propertyId, updatedAt, type, plannedYear });
      addPlannedCutting(cuttingIndex, { ...cutting, volumeM3 }, parts, date);
    }
    return [{ ...work, volumeM3, assortments: estimateAssortments(volumeM3, parts) }];
  });
}
