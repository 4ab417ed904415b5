import { applyEnteredAttributes } from '@latvus/domain/compartments/enteredAttributes.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';

import type { AppThunk } from '../core/storeTypes.ts';
import { saveRecords } from '../records/recordThunks.ts';

/** Saves `entered`, the editor's version of `compartment`, and dates the attributes that changed. */
export function saveCompartmentAttributes(compartment: Compartment, entered: Compartment): AppThunk {
  return async (dispatch, _getState, { clock }) => {
    const record = applyEnteredAttributes(compartment, entered, clock.now());
    await dispatch(saveRecords([{ entity: 'compartment', record }]));
  };
}
