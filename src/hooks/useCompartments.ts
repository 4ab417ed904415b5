import { shallowEqual } from 'react-redux';

import type { Compartment } from '@latvus/domain/records/compartment.ts';

import { useAppSelector } from '../store/core/hooks.ts';
import { selectCompartmentsByIds } from '../store/planning/planSelectors.ts';

/** The compartments of `compartmentIds` that still exist, with a stable array identity. */
export function useCompartments(compartmentIds: readonly string[]): Compartment[] {
  return useAppSelector((state) => selectCompartmentsByIds(state, compartmentIds), shallowEqual);
}
