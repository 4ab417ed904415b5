import { calculateCompletionUpdates } from '@latvus/domain/actions/completion.ts';
import { estimateActionVolumeM3 } from '@latvus/domain/actions/volumeEstimate.ts';
import type { Action, ActionType } from '@latvus/domain/records/action.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';

import { selectCurrentTime, selectCurrentYear } from '../core/clockSelectors.ts';
import { selectCompartmentsByIds } from './planSelectors.ts';
import { selectRecord } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import { defineStoredValue, selectStoredValue, setStoredValue } from '../core/storedValues.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';

/** The last pricePerM3 typed for each action type, which new actions start with. */
export const rememberedPrices = defineStoredValue<Partial<Record<ActionType, number>>>('rememberedPrices', {});

/** An unsaved action for this year, with the estimated volume and the remembered price unless `fields` gives them. */
export function createPrefilledAction(
  state: RootState,
  fields: Pick<Action, 'id' | 'propertyId' | 'compartmentIds' | 'type'> & Partial<Action>,
): Action {
  const now = selectCurrentTime(state);
  return createRecord('action', {
    plannedYear: now.getFullYear(),
    volumeM3: estimateActionVolumeM3(fields.type, selectCompartmentsByIds(state, fields.compartmentIds)),
    pricePerM3: selectStoredValue(state, rememberedPrices)[fields.type],
    updatedAt: now.toISOString(),
    ...fields,
  });
}

export function createActionEdit(record: Action): RecordEdit {
  return { entity: 'action', record };
}

/** Saves `actions` and `otherEdits` as one group, and remembers the prices that changed. */
export function saveActions(actions: readonly Action[], otherEdits: readonly RecordEdit[] = []): AppThunk {
  return async (dispatch, getState) => {
    const changedPrices = actions
      .filter(
        ({ id, pricePerM3 }) => pricePerM3 > 0 && pricePerM3 !== selectRecord(getState(), 'action', id)?.pricePerM3,
      )
      .map(({ type, pricePerM3 }) => [type, pricePerM3] as const);
    await dispatch(saveRecords([...actions.map(createActionEdit), ...otherEdits]));
    if (changedPrices.length === 0) return;
    await dispatch(setStoredValue(rememberedPrices, (prices) => ({ ...prices, ...Object.fromEntries(changedPrices) })));
  };
}

/** Saves the done `action` together with the new attributes of its compartments. */
export function completeAction(action: Action): AppThunk {
  return (dispatch, getState) => {
    const compartments = selectCompartmentsByIds(getState(), action.compartmentIds);
    const updates = calculateCompletionUpdates(action, compartments, selectCurrentYear(getState()));
    return dispatch(
      saveActions(
        [action],
        updates.map(({ after }) => ({ entity: 'compartment', record: after })),
      ),
    );
  };
}
