import type { Action } from '../records/action.ts';
import type { Compartment, Species } from '../records/compartment.ts';
import {
  doAttributesPredateFelling,
  type FellingHistory,
  indexFellingHistory,
} from '../compartments/fellingHistory.ts';
import {
  calculateCurrentAge,
  calculateStandingVolumeM3,
  getMeanHeight,
  type MeanHeight,
} from '../compartments/compartmentAttributes.ts';

export const MIN_HARVEST_VOLUME_M3_HA = 150;
export const MIN_HARVEST_HEIGHT_M = 20;
export const MIN_HARVEST_AGE_YEARS: Record<Species, number> = { pine: 60, spruce: 60, mixed: 60, birch: 50, other: 50 };

export type HarvestAvailability = 'ready' | 'protected' | 'fellingOpen';
export type HarvestSortKey = 'totalVolumeM3' | 'volumeM3Ha';

/** A compartment that meets the harvest rule. At least one of qualifyingAge and qualifyingHeight is set. */
export interface HarvestCandidate {
  compartment: Compartment;
  availability: HarvestAvailability;
  openFelling: Action | null;
  volumeM3Ha: number;
  totalVolumeM3: number;
  qualifyingAge: { ageYears: number; minimumAgeYears: number } | null;
  qualifyingHeight: MeanHeight | null;
}

/** Returns null when `compartment` does not meet the harvest rule. An unknown species has the higher age threshold. */
export function assessHarvest(
  compartment: Compartment,
  getHistory: (compartmentId: string) => FellingHistory,
  currentYear: number,
): HarvestCandidate | null {
  const { volumeM3Ha, species, isProtected, deleted } = compartment;
  if (deleted || volumeM3Ha === null || volumeM3Ha < MIN_HARVEST_VOLUME_M3_HA) return null;
  const { openFelling, felledAt } = getHistory(compartment.id);
  if (doAttributesPredateFelling(compartment, felledAt)) return null;

  const ageYears = calculateCurrentAge(compartment, currentYear);
  const minimumAgeYears = MIN_HARVEST_AGE_YEARS[species ?? 'mixed'];
  const meanHeight = getMeanHeight(compartment, felledAt);
  const qualifyingAge = ageYears !== null && ageYears >= minimumAgeYears ? { ageYears, minimumAgeYears } : null;
  const qualifyingHeight = meanHeight && meanHeight.heightM >= MIN_HARVEST_HEIGHT_M ? meanHeight : null;
  if (!qualifyingAge && !qualifyingHeight) return null;

  const availability = isProtected ? 'protected' : openFelling ? 'fellingOpen' : 'ready';
  const totalVolumeM3 = calculateStandingVolumeM3([compartment]);
  return { compartment, availability, openFelling, volumeM3Ha, totalVolumeM3, qualifyingAge, qualifyingHeight };
}

/** Returns a copy in descending order of `sortKey`. */
export function sortHarvestCandidates(
  candidates: readonly HarvestCandidate[],
  sortKey: HarvestSortKey,
): HarvestCandidate[] {
  return [...candidates].sort((first, second) => second[sortKey] - first[sortKey]);
}

/** The compartments that meet the harvest rule, in their given order. */
export function findHarvestCandidates(
  compartments: readonly Compartment[],
  actions: readonly Action[],
  currentYear: number,
): HarvestCandidate[] {
  const getHistory = indexFellingHistory(actions);
  return compartments
    .map((compartment) => assessHarvest(compartment, getHistory, currentYear))
    .filter((candidate) => candidate !== null);
}

export function listReadyCompartments(candidates: readonly HarvestCandidate[]): Compartment[] {
  return candidates.filter(({ availability }) => availability === 'ready').map(({ compartment }) => compartment);
}
