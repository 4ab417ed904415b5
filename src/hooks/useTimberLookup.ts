import type { TimberLookup } from '@latvus/domain/timber/standingTimber.ts';

import { useAppSelector } from '../store/core/hooks.ts';
import { selectTimberLookup } from '../store/planning/timberSelectors.ts';

/** Returns a function that gives what stands today in a compartment of the property. */
export function useTimberLookup(propertyId: string): TimberLookup {
  return useAppSelector((state) => selectTimberLookup(state, propertyId));
}
