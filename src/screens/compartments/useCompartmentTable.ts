import { useMemo, useState } from 'react';

import { getDisplayNumber } from '@latvus/domain/compartments/numbering.ts';

import { type RecordTable, useRecordTable } from '../../hooks/useRecordTable.ts';
import { useTimberLookup } from '../../hooks/useTimberLookup.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectSortedCompartments } from '../../store/planning/planSelectors.ts';
import { type CompartmentRow, createCompartmentColumns, hasExactNumber, isSearchMatch } from './compartmentRows.ts';

/** Its `rows` are those that match `searchText`. */
export interface SearchableTable extends RecordTable<CompartmentRow> {
  hasCompartments: boolean;
  searchText: string;
  setSearchText: (text: string) => void;
}

export function useCompartmentTable(propertyId: string): SearchableTable {
  const { unitSystem } = useUnits();
  const getTimber = useTimberLookup(propertyId);
  const compartments = useAppSelector((state) => selectSortedCompartments(state, propertyId));
  const [searchText, setSearchText] = useState('');
  const allRows = useMemo(
    () =>
      compartments.map((compartment) => ({
        id: compartment.id,
        compartment,
        displayNumber: getDisplayNumber(compartment, compartments),
        timber: getTimber(compartment),
      })),
    [compartments, getTimber],
  );
  const rows = useMemo(
    () => (searchText ? allRows.filter((row) => isSearchMatch(row, searchText)) : allRows),
    [allRows, searchText],
  );
  const columns = useMemo(() => createCompartmentColumns(unitSystem), [unitSystem]);
  const table = useRecordTable(rows, columns, 'number');
  const matches = useMemo(() => {
    if (!searchText) return table.matches;
    return [...new Set([...table.matches.filter((row) => hasExactNumber(row, searchText)), ...table.matches])];
  }, [table, searchText]);
  return { ...table, matches, hasCompartments: compartments.length > 0, searchText, setSearchText };
}
