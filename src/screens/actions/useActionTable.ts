import { useMemo } from 'react';

import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { isActionOverdue } from '@latvus/domain/records/actionStatus.ts';

import { useDisplayNumber } from '../../hooks/useDisplayNumber.ts';
import { type RecordTable, useRecordTable } from '../../hooks/useRecordTable.ts';
import { useUnits } from '../../hooks/useUnits.ts';
import { selectCurrentYear } from '../../store/core/clockSelectors.ts';
import { useAppSelector, useAppStore } from '../../store/core/hooks.ts';
import { selectActions, selectCompartmentsByIds } from '../../store/planning/planSelectors.ts';
import { selectRecord, selectRecords } from '../../store/records/recordSelectors.ts';
import { NUMBER_SEPARATOR } from '../../utils/table/tableQuery.ts';
import { type ActionRow, createActionColumns } from './actionRows.ts';

/** The actions of one property, or of all. Among equal values, the largest volume and then the lowest number come first. */
export function useActionTable(propertyId: string | undefined): RecordTable<ActionRow> {
  const units = useUnits();
  const store = useAppStore();
  const getDisplayNumber = useDisplayNumber();
  const actions = useAppSelector((state) => selectActions(state, propertyId));
  const properties = useAppSelector((state) => selectRecords(state, 'property'));
  const currentYear = useAppSelector(selectCurrentYear);
  const rows = useMemo(() => {
    const namesById = new Map(properties.map(({ id, name }) => [id, name]));
    const numberedActions = actions.map((action) => ({
      action,
      number: selectRecord(store.getState(), 'compartment', action.compartmentIds[0])?.number ?? '',
    }));
    return sortByNumber(numberedActions)
      .map(({ action }) => action)
      .sort((first, second) => second.volumeM3 - first.volumeM3)
      .map((action) => ({
        id: action.id,
        action,
        // Read on demand: a phone lists a team's thousands of actions without it.
        get compartmentNumbers() {
          return selectCompartmentsByIds(store.getState(), action.compartmentIds)
            .map(getDisplayNumber)
            .join(NUMBER_SEPARATOR);
        },
        propertyName: namesById.get(action.propertyId) ?? '',
        isOverdue: isActionOverdue(action, currentYear),
      }));
  }, [actions, properties, currentYear, store, getDisplayNumber]);
  const columns = useMemo(() => createActionColumns(units, actions, !propertyId), [units, actions, propertyId]);
  return useRecordTable(rows, columns, 'year');
}
