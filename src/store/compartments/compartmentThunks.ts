import { applyEnteredAttributes } from '@latvus/domain/compartments/enteredAttributes.ts';
import { assertNumberAvailable } from '@latvus/domain/compartments/numbering.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { detachOpenActions } from '@latvus/domain/actions/actionCoverage.ts';
import type { Action } from '@latvus/domain/records/action.ts';

import type { AppThunk } from '../core/storeTypes.ts';
import { saveRecords } from '../records/recordThunks.ts';
import { selectPropertyRecords, selectRecord, selectRecordVersion } from '../records/recordSelectors.ts';
import { selectRelinkableRecords } from './boundaryThunks.ts';

/** Saves `entered`, the editor's version of `compartment`, and dates the attributes that changed. */
export function saveCompartmentAttributes(compartment: Compartment, entered: Compartment): AppThunk {
  return async (dispatch, getState, { clock }) => {
    assertNumberAvailable(
      compartment,
      entered.number,
      selectPropertyRecords(getState(), 'compartment', compartment.propertyId),
    );
    const actions = selectPropertyRecords(getState(), 'action', compartment.propertyId);
    const { changeId, deleted, photoKeys } = entered;
    const record = {
      ...applyEnteredAttributes(compartment, entered, clock.now(), actions),
      changeId,
      deleted,
      photoKeys,
    };
    await dispatch(saveRecords([{ entity: 'compartment', record }]));
  };
}

/** The fields that detachOpenActions changes, besides the assortments, which follow volumeM3. */
function pickDetachedFields({ status, compartmentIds, volumeM3, pricePerM3, cost }: Action): Partial<Action> {
  return { status, compartmentIds, volumeM3, pricePerM3, cost };
}

/** Deletes `compartment` and takes it out of its open actions. Resolves to the thunk that undoes both. */
export function deleteCompartment(compartment: Compartment): AppThunk<Promise<AppThunk>> {
  return async (dispatch, getState, { clock }) => {
    const records = selectRelinkableRecords(getState(), compartment.propertyId);
    const detachedActions = detachOpenActions(compartment.id, records, clock.now());
    const saveVersions = (record: Compartment, actions: Action[]): Promise<unknown> =>
      dispatch(
        saveRecords(
          [
            { entity: 'compartment', record },
            ...actions.map((action) => ({ entity: 'action' as const, record: action })),
          ],
          { changedFieldsById: { [record.id]: ['deleted'] } },
        ),
      );
    await saveVersions({ ...compartment, deleted: true }, detachedActions);

    return async () => {
      const restoredActions = detachedActions.flatMap((detached) => {
        const original = records.actions.find(({ id }) => id === detached.id) ?? detached;
        const current = selectRecord(getState(), 'action', detached.id);
        const isUnchanged =
          current && JSON.stringify(pickDetachedFields(current)) === JSON.stringify(pickDetachedFields(detached));
        return isUnchanged ? { ...current, ...pickDetachedFields(original), assortments: original.assortments } : [];
      });
      const deletedVersion = selectRecordVersion(getState(), 'compartment', compartment.id) ?? compartment;
      await saveVersions({ ...deletedVersion, deleted: false }, restoredActions);
    };
  };
}
