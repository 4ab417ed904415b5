import { useCallback } from 'react';

import { type CompartmentIdentity, selectDisplayNumber } from '../store/compartments/compartmentNumbers.ts';
import { useAppSelector } from '../store/core/hooks.ts';
import { selectRecordTable } from '../store/records/recordSelectors.ts';

export type DisplayNumberLookup = (compartment: CompartmentIdentity) => string;

/** Returns selectDisplayNumber as a function whose identity changes with the compartments. */
export function useDisplayNumber(): DisplayNumberLookup {
  const data = useAppSelector(
    (state) => state.data,
    (first, second) =>
      selectRecordTable({ data: first }, 'compartment') === selectRecordTable({ data: second }, 'compartment'),
  );
  return useCallback((compartment) => selectDisplayNumber({ data }, compartment), [data]);
}
