import { assignUniqueNumbers, getDisplayNumber } from '@latvus/domain/compartments/numbering.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { selectIsScopeLoaded } from '../records/propertyLoading.ts';
import { selectPropertyRecords } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';

export type CompartmentIdentity = Pick<Compartment, 'id' | 'number' | 'propertyId'>;

interface NumberChange {
  id: string;
  previousNumber: string;
  previousDisplayNumber: string;
  number: string;
}

/** The compartment's number, with a suffix (1a, 1b) while its property repeats it. */
export function selectDisplayNumber(state: Pick<RootState, 'data'>, compartment: CompartmentIdentity): string {
  // A sync notice can name a compartment of a property that is not loaded.
  if (!selectIsScopeLoaded(state, [compartment.propertyId])) return compartment.number;
  return getDisplayNumber(compartment, selectPropertyRecords(state, 'compartment', compartment.propertyId));
}

/** Gives the compartments in `numberById` their numbers, as one change group. */
export function saveNumbers(
  propertyId: string,
  numberById: ReadonlyMap<string, string>,
): AppThunk<Promise<NumberChange[]>> {
  return async (dispatch, getState) => {
    const compartments = selectPropertyRecords(getState(), 'compartment', propertyId);
    const edits: RecordEdit[] = [];
    const changes: NumberChange[] = [];
    for (const compartment of compartments) {
      const number = numberById.get(compartment.id);
      if (number === undefined) continue;
      const previousDisplayNumber = getDisplayNumber(compartment, compartments);
      edits.push({ entity: 'compartment', record: { ...compartment, number } });
      changes.push({ id: compartment.id, previousNumber: compartment.number, previousDisplayNumber, number });
    }
    if (edits.length > 0) await dispatch(saveRecords(edits));
    return changes;
  };
}

export function renumberRepeats(propertyId: string): AppThunk<Promise<NumberChange[]>> {
  return (dispatch, getState) =>
    dispatch(
      saveNumbers(propertyId, assignUniqueNumbers(selectPropertyRecords(getState(), 'compartment', propertyId))),
    );
}
