import { useCallback, useMemo, useState } from 'react';

import { type HarvestCandidate, listReadyTimber } from '@latvus/domain/harvest/harvestCandidates.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { StandingTimber } from '@latvus/domain/timber/standingTimber.ts';

import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPlannedCuttings } from '../../store/planning/planSelectors.ts';
import {
  selectHarvestCandidates,
  selectThinningCandidates,
  selectHasDueThinning,
} from '../../store/planning/timberSelectors.ts';

export type HarvestFilter = 'ready' | 'thinningDue';

export interface HarvestFilterControls {
  filter: HarvestFilter;
  /** Undefined when no thinning is due, so that there is nothing to choose. */
  setFilter: ((filter: HarvestFilter) => void) | undefined;
}

interface HarvestCandidates extends HarvestFilterControls {
  candidates: HarvestCandidate[];
  readyTimber: StandingTimber[];
  isOfferable: (candidate: HarvestCandidate) => boolean;
  /** Those of `selectedIds` that can still be offered under either filter: a colleague may have proposed one since. */
  selectedTimber: StandingTimber[];
  selectedCompartments: Compartment[];
}

const NO_CANDIDATES: HarvestCandidate[] = [];

export function useHarvestCandidates(
  propertyId: string | undefined,
  selectedIds: readonly string[] | null,
  initialFilter: HarvestFilter = 'ready',
): HarvestCandidates {
  const [chosenFilter, setFilter] = useState(initialFilter);
  const harvestCandidates = useAppSelector((state) => selectHarvestCandidates(state, propertyId));
  const hasThinnings = useAppSelector((state) => selectHasDueThinning(state, propertyId));
  const needsThinnings = chosenFilter === 'thinningDue' || selectedIds !== null;
  const thinningCandidates = useAppSelector((state) =>
    needsThinnings ? selectThinningCandidates(state, propertyId) : NO_CANDIDATES,
  );
  const filter = hasThinnings ? chosenFilter : 'ready';
  const candidates = filter === 'ready' ? harvestCandidates : thinningCandidates;
  const readyTimber = useMemo(() => listReadyTimber(candidates), [candidates]);
  const plannedCuttings = useAppSelector((state) => selectPlannedCuttings(state, propertyId));
  const isOfferable = useCallback(
    ({ availability, compartment }: HarvestCandidate) =>
      availability === 'ready' || plannedCuttings.has(compartment.id),
    [plannedCuttings],
  );
  const selection = useMemo(() => {
    const remainingIds = new Set(selectedIds);
    const selectable = remainingIds.size > 0 ? [...harvestCandidates, ...thinningCandidates].filter(isOfferable) : [];
    const selectedTimber = selectable
      .filter(({ compartment }) => remainingIds.delete(compartment.id))
      .map(({ timber }) => timber);
    return { selectedTimber, selectedCompartments: selectedTimber.map(({ compartment }) => compartment) };
  }, [harvestCandidates, thinningCandidates, isOfferable, selectedIds]);
  return {
    filter,
    setFilter: hasThinnings ? setFilter : undefined,
    candidates,
    readyTimber,
    isOfferable,
    ...selection,
  };
}
