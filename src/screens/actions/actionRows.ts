import { calculateActionValue, calculateTotals } from '@latvus/domain/proposals/totals.ts';
import { type Action, ACTION_STATUSES, ACTION_TYPES, getActionMethod } from '@latvus/domain/records/action.ts';
import { convertToDisplay } from '@latvus/domain/units/units.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import type { RecordTable } from '../../hooks/useRecordTable.ts';
import type { Units } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { formatActionName } from '../../utils/formatActionSummary.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { type Column, filterRows, isFilterActive, sortRows } from '../../utils/table/tableQuery.ts';

export interface ActionRow {
  id: string;
  action: Action;
  compartmentNumbers: string;
  propertyName: string;
  isOverdue: boolean;
}

export interface ActionSection {
  /** Null for a list without headings. */
  name: string | null;
  rows: readonly ActionRow[];
}

export function createActionColumns(
  { unitSystem, currency, getUnitLabel }: Units,
  actions: readonly Action[],
  hasProperty: boolean,
): Column<ActionRow>[] {
  const adoptedByType = groupByKey(actions.filter(getActionMethod), ({ type }) => type);
  // Each type is followed by its methods, as a thinning by a first thinning.
  const names = ACTION_TYPES.flatMap((type) => [
    t(`records:actionTypes.${type}`),
    ...[...new Set(adoptedByType.get(type)?.map(formatActionName))].sort(),
  ]);
  const moneyColumn = { kind: 'amount', fractionDigits: 0, unit: currency, minWidthDp: 72 } as const;
  const columns: Column<ActionRow>[] = [
    {
      key: 'property',
      kind: 'text',
      label: t('bulk:columns.property'),
      minWidthDp: 130,
      getValue: (row) => row.propertyName,
    },
    {
      key: 'compartments',
      kind: 'compartmentNumbers',
      label: t('bulk:columns.compartment'),
      minWidthDp: 108,
      getValue: (row) => row.compartmentNumbers || null,
    },
    {
      key: 'type',
      kind: 'choice',
      label: t('common:type'),
      minWidthDp: 130,
      options: names.map((name) => ({ value: name, label: name })),
      getValue: ({ action }) => formatActionName(action),
    },
    {
      key: 'year',
      kind: 'year',
      label: t('bulk:columns.year'),
      minWidthDp: 88,
      getValue: ({ action }) => action.plannedYear,
    },
    {
      key: 'status',
      kind: 'choice',
      label: t('actions:editor.status'),
      minWidthDp: 92,
      options: ACTION_STATUSES.map((value) => ({ value, label: t(`records:actionStatuses.${value}`) })),
      getValue: ({ action }) => action.status,
    },
    {
      key: 'volume',
      kind: 'amount',
      fractionDigits: 0,
      label: t('common:volume'),
      unit: getUnitLabel('volume'),
      minWidthDp: 72,
      getValue: ({ action }) => convertToDisplay(action.volumeM3, 'volume', unitSystem),
    },
    { ...moneyColumn, key: 'value', label: t('actions:value'), getValue: ({ action }) => calculateActionValue(action) },
    { ...moneyColumn, key: 'cost', label: t('bulk:columns.cost'), getValue: ({ action }) => action.cost },
  ];
  return columns.filter(({ key }) => hasProperty || key !== 'property');
}

/** When the list is sorted or filtered by year, overdue actions come first, also those outside the chosen years. */
export function createActionSections({
  rows,
  columns,
  query,
  matches,
}: Omit<RecordTable<ActionRow>, 'setQuery'>): ActionSection[] {
  const { year: yearFilter, ...otherFilters } = query.filters;
  const isSortedByYear = query.sortKey === 'year';
  if (!isSortedByYear && !isFilterActive(yearFilter)) return [{ name: null, rows: matches }];
  const overdueRows = filterRows(
    rows.filter(({ isOverdue }) => isOverdue),
    columns,
    otherFilters,
  );
  const rowsByName = groupByKey(matches, ({ action, isOverdue }) => {
    if (isOverdue) return null;
    return isSortedByYear ? String(action.plannedYear) : t('actions:list.chosenYears');
  });
  return [
    { name: t('actions:overdue'), rows: sortRows(overdueRows, columns, query) },
    ...Array.from(rowsByName, ([name, sectionRows]) => ({ name, rows: sectionRows })),
  ].filter((section) => section.rows.length > 0);
}

/** "2027 · 3 actions · 500 m³ · 1 cancelled". Cancelled actions are in neither the first count nor the volume. */
export function formatSectionHeading({ name, rows }: ActionSection, { formatQuantity }: Units): string {
  const actions = rows.map(({ action }) => action).filter(({ status }) => status !== 'cancelled');
  const cancelledCount = rows.length - actions.length;
  return joinDetails(
    name,
    t('actions:actionCount', { count: actions.length }),
    formatQuantity(calculateTotals(actions).totalVolumeM3, 'volume'),
    cancelledCount > 0 && t('actions:list.cancelledCount', { count: cancelledCount }),
  );
}
