import {
  type BoundaryBase,
  type BoundaryChange,
  createBoundaryBase,
  resolveBaseChangeId,
} from '@latvus/domain/compartments/boundaryChanges.ts';
import { assertCompartmentCount } from '@latvus/domain/compartments/compartmentCount.ts';
import { findNextNumbers } from '@latvus/domain/compartments/numbering.ts';
import type { PropertyRecords } from '@latvus/domain/compartments/propertyRecords.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import type { AreaGeometry } from '@latvus/domain/records/geometrySchemas.ts';

import { selectPropertyRecords, selectRecord } from './recordSelectors.ts';
import { saveRecords } from './recordThunks.ts';
import type { AppThunk, RootState } from './storeTypes.ts';

export function selectRelinkableRecords(state: RootState, propertyId: string): PropertyRecords {
  return {
    compartments: selectPropertyRecords(state, 'compartment', propertyId),
    actions: selectPropertyRecords(state, 'action', propertyId),
    damageRecords: selectPropertyRecords(state, 'damageRecord', propertyId),
  };
}

export function selectBoundaryBase(state: RootState, compartmentId: string): BoundaryBase {
  const compartment = selectRecord(state, 'compartment', compartmentId);
  return createBoundaryBase(compartment?.changeId ?? null, compartment?.geometry ?? null);
}

/** Saves a compartment with the next free number and no stand data. Resolves to its id. */
export function saveNewCompartment(propertyId: string, geometry: AreaGeometry): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services }) => {
    const compartments = selectPropertyRecords(getState(), 'compartment', propertyId);
    assertCompartmentCount(compartments.length + 1);
    const [number] = findNextNumbers(compartments);
    const record = createRecord('compartment', {
      id: services.createId(),
      propertyId,
      number,
      geometry,
      updatedAt: new Date().toISOString(),
    });
    await dispatch(saveRecords([{ entity: 'compartment', record }]));
    return record.id;
  };
}

/** Saves `changes` as one group, onto the current versions of their compartments. */
export function saveBoundaryChanges(changes: readonly BoundaryChange[]): AppThunk {
  return async (dispatch, getState) => {
    const edits = changes.flatMap(({ id, geometry, base }): RecordEdit[] => {
      const compartment = selectRecord(getState(), 'compartment', id);
      const changeId = resolveBaseChangeId(base, selectBoundaryBase(getState(), id));
      return compartment ? [{ entity: 'compartment', record: { ...compartment, geometry, changeId } }] : [];
    });
    await dispatch(saveRecords(edits));
  };
}
