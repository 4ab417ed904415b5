import { useMemo } from 'react';

import { type HarvestCandidate, listReadyCompartments } from '@latvus/domain/harvest/harvestCandidates.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { useAppSelector } from '../../store/core/hooks.ts';
import { selectHarvestCandidates } from '../../store/planning/planSelectors.ts';

interface HarvestCandidates {
  candidates: HarvestCandidate[];
  readyCompartments: Compartment[];
  /** Those of `selectedIds` that are still ready: a colleague may have proposed one since it was selected. */
  selectedCompartments: Compartment[];
}

export function useHarvestCandidates(
  propertyId: string | undefined,
  selectedIds: readonly string[] | null,
): HarvestCandidates {
  const candidates = useAppSelector((state) => selectHarvestCandidates(state, propertyId));
  const readyCompartments = useMemo(() => listReadyCompartments(candidates), [candidates]);
  const selectedCompartments = useMemo(
    () => readyCompartments.filter(({ id }) => selectedIds?.includes(id)),
    [readyCompartments, selectedIds],
  );
  return { candidates, readyCompartments, selectedCompartments };
}
