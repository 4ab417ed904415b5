import { normalizeNumber } from '@latvus/domain/compartments/numbering.ts';
import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { parseDecimal } from '@latvus/domain/input/parseDecimal.ts';
import { formatNumber, roundHalfAwayFromZero } from '@latvus/domain/units/format.ts';

import { compareNames } from '../compareNames.ts';

type CellValue = string | number;

type ColumnType =
  | { kind: 'text' | 'compartmentNumbers' | 'year' }
  | { kind: 'amount'; fractionDigits: number }
  | { kind: 'choice'; options: readonly { value: string; label: string }[] };

export type Column<Row> = ColumnType & {
  key: string;
  label: string;
  unit?: string;
  minWidthDp: number;
  /** Null when unknown. An amount is in its display unit, and compartment numbers are joined with NUMBER_SEPARATOR. */
  getValue: (row: Row) => CellValue | null;
};

/** Holds the texts as they were typed. */
export interface ColumnFilter {
  text?: string;
  minimum?: string;
  maximum?: string;
  values?: readonly string[];
}

export type ColumnFilters = Partial<Record<string, ColumnFilter>>;

export interface TableQuery {
  sortKey: string;
  isDescending: boolean;
  /** By column key. */
  filters: ColumnFilters;
}

export const NUMBER_SEPARATOR = ', ';

export function isNumericColumn({ kind }: ColumnType): boolean {
  return kind === 'amount' || kind === 'year';
}

export function isFilterActive({ text, minimum, maximum, values }: ColumnFilter = {}): boolean {
  return [text, minimum, maximum, ...(values ?? [])].some((value) => value?.trim());
}

export function formatCell<Row>(column: Column<Row>, row: Row): string {
  const value = column.getValue(row);
  if (value === null) return '–';
  if (column.kind === 'amount') return formatNumber(Number(value), column.fractionDigits, column.fractionDigits);
  return (column.kind === 'choice' && column.options.find((option) => option.value === value)?.label) || String(value);
}

/** `text` lists numbers and ranges: "4, 7 10-15". An integer also matches its parts, as 12 does 12a and 12.1. */
function createNumberMatcher(text: string): (number: string) => boolean {
  const words = text.replace(/\s*[-–]\s*/g, '-').split(/[\s;]+/);
  // A comma may be a part of the number, as in "1,5".
  const terms = new Set([text, ...words, ...words.flatMap((word) => word.split(','))].map(normalizeNumber));
  const ranges = [...terms].flatMap((term) => {
    const match = /^(\d+)(?:-(\d+))?$/.exec(term);
    return match ? { first: Number(match[1]), last: Number(match[2] ?? match[1]) } : [];
  });
  return (number) => {
    const integer = Number.parseInt(number, 10);
    return terms.has(normalizeNumber(number)) || ranges.some(({ first, last }) => integer >= first && integer <= last);
  };
}

function parseBound(text = ''): number | null {
  const result = parseDecimal(text);
  return 'value' in result ? result.value : null;
}

function createValueMatcher(column: ColumnType, filter: ColumnFilter): (value: CellValue) => boolean {
  const { text = '', values = [] } = filter;
  switch (column.kind) {
    case 'choice':
      return (value) => values.includes(String(value));
    case 'text':
      return (value) => String(value).toLowerCase().includes(text.trim().toLowerCase());
    case 'compartmentNumbers': {
      const isNumberMatch = createNumberMatcher(text);
      return (value) => String(value).split(NUMBER_SEPARATOR).some(isNumberMatch);
    }
    default: {
      const minimum = parseBound(filter.minimum) ?? -Infinity;
      const maximum = parseBound(filter.maximum) ?? Infinity;
      return (value) => {
        const shownValue = roundHalfAwayFromZero(Number(value), column.kind === 'amount' ? column.fractionDigits : 0);
        return shownValue >= minimum && shownValue <= maximum;
      };
    }
  }
}

/** An unknown value matches no filter. */
export function filterRows<Row>(rows: readonly Row[], columns: readonly Column<Row>[], filters: ColumnFilters): Row[] {
  const matchers = columns.flatMap((column) => {
    const filter = filters[column.key];
    if (!filter || !isFilterActive(filter)) return [];
    const isMatch = createValueMatcher(column, filter);
    return (row: Row): boolean => {
      const value = column.getValue(row);
      return value !== null && isMatch(value);
    };
  });
  return rows.filter((row) => matchers.every((isMatch) => isMatch(row)));
}

function sortValues(column: ColumnType, values: CellValue[]): CellValue[] {
  switch (column.kind) {
    case 'choice': {
      const order: CellValue[] = column.options.map(({ value }) => value);
      return values.sort((first, second) => order.indexOf(first) - order.indexOf(second));
    }
    case 'text':
      return values.sort((first, second) => compareNames({ name: String(first) }, { name: String(second) }));
    case 'compartmentNumbers':
      return sortByNumber(values.map((value) => ({ number: String(value) }))).map(({ number }) => number);
    default:
      return values.sort((first, second) => Number(first) - Number(second));
  }
}

/** In either direction, rows with equal values keep their order, and unknown values come last. */
export function sortRows<Row>(
  rows: readonly Row[],
  columns: readonly Column<Row>[],
  { sortKey, isDescending }: Omit<TableQuery, 'filters'>,
): Row[] {
  const column = columns.find(({ key }) => key === sortKey);
  if (!column) throw new Error(`sortKey must be the key of a column, got ${sortKey}`);
  const rowsByValue = new Map<CellValue | null, Row[]>();
  for (const row of rows) {
    const value = column.getValue(row);
    const equalRows = rowsByValue.get(value);
    if (equalRows) equalRows.push(row);
    else rowsByValue.set(value, [row]);
  }
  const values = sortValues(
    column,
    [...rowsByValue.keys()].filter((value) => value !== null),
  );
  return [...(isDescending ? values.reverse() : values), null].flatMap((value) => rowsByValue.get(value) ?? []);
}
