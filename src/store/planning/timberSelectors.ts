import { createSelector } from '@reduxjs/toolkit';

import {
  findHarvestCandidates,
  findThinningCandidates,
  type HarvestCandidate,
  isThinningDue,
} from '@latvus/domain/harvest/harvestCandidates.ts';
import { calculateOutlook } from '@latvus/domain/outlook/outlook.ts';
import { getPlanningDate, type PlanRecords } from '@latvus/domain/timber/projectPlan.ts';
import { createTimberLookup } from '@latvus/domain/timber/standingTimber.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { selectCurrentTime, selectCurrentYear } from '../core/clockSelectors.ts';
import type { RootState } from '../core/storeTypes.ts';
import { selectActions, selectCompartments } from './planSelectors.ts';

export function selectPlanningTimeMs(state: RootState): number {
  return getPlanningDate(selectCurrentTime(state)).getTime();
}

export const selectPlanRecords = createSelector(
  [selectActions, selectCompartments],
  (actions, compartments): PlanRecords => ({ actions, compartments }),
);

export const selectOutlook = createSelector([selectPlanRecords, selectPlanningTimeMs], (records, timeMs) =>
  calculateOutlook(records, new Date(timeMs)),
);

/** What stands today. */
export const selectTimberLookup = createSelector([selectActions, selectPlanningTimeMs], (actions, timeMs) =>
  createTimberLookup(actions, new Date(timeMs)),
);

export const selectHarvestCandidates = createSelector(
  [selectCompartments, selectActions, selectPlanningTimeMs],
  (compartments, actions, timeMs) => findHarvestCandidates(compartments, actions, new Date(timeMs)),
);

export const selectHasDueThinning = createSelector(
  [selectCompartments, selectTimberLookup, selectCurrentYear],
  (compartments, getTimber, currentYear) =>
    compartments.some((compartment) => isThinningDue(compartment, getTimber, currentYear)),
);

export const selectThinningCandidates = createSelector(
  [selectCompartments, selectActions, selectPlanningTimeMs],
  (compartments, actions, timeMs) => findThinningCandidates(compartments, actions, new Date(timeMs)),
);

/** Undefined when the compartment neither meets the harvest rule nor is due for thinning. */
export function selectHarvestCandidate(
  state: RootState,
  { id, propertyId }: Compartment,
): HarvestCandidate | undefined {
  const isMatch = ({ compartment }: HarvestCandidate): boolean => compartment.id === id;
  return (
    selectHarvestCandidates(state, propertyId).find(isMatch) ??
    selectThinningCandidates(state, propertyId).find(isMatch)
  );
}
