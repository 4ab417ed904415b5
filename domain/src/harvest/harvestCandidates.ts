import type { Action } from '../records/action.ts';
import type { Compartment, Species } from '../records/compartment.ts';
import { listOpenRecommendations } from '../timber/composition.ts';
import { getMeanHeight, type MeanHeight } from '../timber/meanHeight.ts';
import { createTimberLookup, type StandingTimber, type TimberLookup } from '../timber/standingTimber.ts';
import { isActionOpen } from '../records/actionStatus.ts';

export const MIN_HARVEST_VOLUME_M3_HA = 150;
export const MIN_HARVEST_HEIGHT_M = 20;
export const MIN_HARVEST_AGE_YEARS: Record<Species, number> = { pine: 60, spruce: 60, mixed: 60, birch: 50, other: 50 };

export type HarvestAvailability = 'ready' | 'protected' | 'fellingOpen';
export type HarvestSortKey = 'totalVolumeM3' | 'volumeM3Ha';

/** A compartment that meets the harvest rule, by qualifyingAge or qualifyingHeight, or whose thinning is due. */
export interface HarvestCandidate {
  compartment: Compartment;
  timber: StandingTimber;
  availability: HarvestAvailability;
  /** A proposed or planned final felling or, without one, thinning. */
  openCutting: Action | null;
  volumeM3Ha: number;
  totalVolumeM3: number;
  qualifyingAge: { ageYears: number; minimumAgeYears: number } | null;
  qualifyingHeight: MeanHeight | null;
}

function indexOpenCuttings(actions: readonly Action[]): Map<string, Action> {
  const cuttingsById = new Map<string, Action>();
  for (const action of actions) {
    if (action.deleted || !isActionOpen(action)) continue;
    for (const id of action.compartmentIds) {
      if (action.type === 'finalFelling' || (action.type === 'thinning' && !cuttingsById.has(id)))
        cuttingsById.set(id, action);
    }
  }
  return cuttingsById;
}

function createCandidate(timber: StandingTimber, openCutting: Action | undefined, isTaken: boolean): HarvestCandidate {
  const { compartment, volumeM3Ha, volumeM3 } = timber;
  return {
    compartment,
    timber,
    availability: compartment.isProtected ? 'protected' : isTaken ? 'fellingOpen' : 'ready',
    openCutting: openCutting ?? null,
    volumeM3Ha: volumeM3Ha ?? 0,
    totalVolumeM3: volumeM3,
    qualifyingAge: null,
    qualifyingHeight: null,
  };
}

/** Returns null when `timber` does not meet the harvest rule. An unknown species has the higher age threshold. */
function assessHarvest(timber: StandingTimber, openCuttings: Map<string, Action>): HarvestCandidate | null {
  const { compartment, volumeM3Ha, ageYears, isOutdated } = timber;
  if (compartment.deleted || isOutdated || volumeM3Ha === null || volumeM3Ha < MIN_HARVEST_VOLUME_M3_HA) return null;

  const minimumAgeYears = MIN_HARVEST_AGE_YEARS[compartment.species ?? 'mixed'];
  const meanHeight = getMeanHeight(timber);
  const qualifyingAge = ageYears !== null && ageYears >= minimumAgeYears ? { ageYears, minimumAgeYears } : null;
  const qualifyingHeight = meanHeight && meanHeight.heightM >= MIN_HARVEST_HEIGHT_M ? meanHeight : null;
  if (!qualifyingAge && !qualifyingHeight) return null;

  const openCutting = openCuttings.get(compartment.id);
  const candidate = createCandidate(timber, openCutting, openCutting?.type === 'finalFelling');
  candidate.qualifyingAge = qualifyingAge;
  candidate.qualifyingHeight = qualifyingHeight;
  return candidate;
}

/** Returns a copy in descending order of `sortKey`. Values that are equal to 0.001 keep their given order. */
export function sortHarvestCandidates(
  candidates: readonly HarvestCandidate[],
  sortKey: HarvestSortKey,
): HarvestCandidate[] {
  // Numbers sort several times faster without a comparison function, so each rank has its index as a binary fraction.
  const scale = 2 ** Math.ceil(Math.log2(candidates.length));
  const maxValue = 2 ** 52 / scale;
  const ranks = new Float64Array(candidates.length);
  candidates.forEach((candidate, index) => {
    ranks[index] = index / scale - Math.min(Math.round(candidate[sortKey] * 1000), maxValue);
  });
  ranks.sort();
  return candidates.map((_candidate, index) => candidates[(ranks[index] - Math.floor(ranks[index])) * scale]);
}

/** The compartments that meet the harvest rule, in their given order. */
export function findHarvestCandidates(
  compartments: readonly Compartment[],
  actions: readonly Action[],
  date: Date,
): HarvestCandidate[] {
  const getTimber = createTimberLookup(actions, date);
  const openCuttings = indexOpenCuttings(actions);
  const candidates = [];
  for (const compartment of compartments) {
    const candidate = assessHarvest(getTimber(compartment), openCuttings);
    if (candidate) candidates.push(candidate);
  }
  return candidates;
}

function listsDueThinning(recommendations: Compartment['recommendations'], currentYear: number): boolean {
  return recommendations.some(({ type, year }) => type === 'thinning' && (year ?? 0) <= currentYear + 1);
}

/** Whether the source recommends a thinning by next year that has not been done. */
export function isThinningDue(compartment: Compartment, getTimber: TimberLookup, currentYear: number): boolean {
  return (
    listsDueThinning(compartment.recommendations, currentYear) &&
    listsDueThinning(listOpenRecommendations(getTimber(compartment)), currentYear)
  );
}

/** The compartments whose thinning is due, in their given order. */
export function findThinningCandidates(
  compartments: readonly Compartment[],
  actions: readonly Action[],
  date: Date,
): HarvestCandidate[] {
  const getTimber = createTimberLookup(actions, date);
  const openCuttings = indexOpenCuttings(actions);
  const currentYear = date.getFullYear();
  return compartments
    .filter((compartment) => isThinningDue(compartment, getTimber, currentYear))
    .map((compartment) =>
      createCandidate(getTimber(compartment), openCuttings.get(compartment.id), openCuttings.has(compartment.id)),
    );
}

export function listReadyTimber(candidates: readonly HarvestCandidate[]): StandingTimber[] {
  return candidates.filter(({ availability }) => availability === 'ready').map(({ timber }) => timber);
}
