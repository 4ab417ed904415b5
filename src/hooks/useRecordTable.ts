import { useMemo, useState } from 'react';

import type { Selection } from '../utils/table/selection.ts';
import { type Column, filterRows, sortRows, type TableQuery } from '../utils/table/tableQuery.ts';
import { useHardwareBack } from './useHardwareBack.ts';

export interface RecordTable<Row> {
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  query: TableQuery;
  setQuery: (query: TableQuery) => void;
  /** The rows that pass the filters, sorted. */
  matches: readonly Row[];
}

/** `rows` and `columns` are compared by identity. */
export function useRecordTable<Row>(
  rows: readonly Row[],
  columns: readonly Column<Row>[],
  sortKey: string,
): RecordTable<Row> {
  const [query, setQuery] = useState<TableQuery>({ sortKey, isDescending: false, filters: {} });
  return useMemo(() => {
    const matches = sortRows(filterRows(rows, columns, query.filters), columns, query);
    return { columns, rows, query, setQuery, matches };
  }, [rows, columns, query]);
}

/** A list's selection, which Android's Back ends. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<Selection['selectedIds']>(null);
  useHardwareBack(selectedIds && (() => setSelectedIds(null)));
  return useMemo(() => ({ selectedIds, setSelectedIds }), [selectedIds]);
}
