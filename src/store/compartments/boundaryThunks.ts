import {
  type BoundaryBase,
  type BoundaryChange,
  createBoundaryBase,
  isChangeOutdated,
  resolveBaseChangeId,
} from '@latvus/domain/compartments/boundaryChanges.ts';
import { describeOutdatedChange } from '@latvus/domain/compartments/boundaryProblem.ts';
import { assertCompartmentCount } from '@latvus/domain/compartments/compartmentCount.ts';
import { createMergeEdits, createMergedCompartment } from '@latvus/domain/compartments/mergeCompartments.ts';
import { findNextNumbers } from '@latvus/domain/compartments/numbering.ts';
import type { PropertyRecords } from '@latvus/domain/compartments/propertyRecords.ts';
import { relinkRecords } from '@latvus/domain/compartments/compartmentLink.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { LOCATED_ENTITIES } from '@latvus/domain/records/entityAccess.ts';
import { RuleError } from '@latvus/domain/RuleError.ts';
import type { UnknownVolumeRule } from '@latvus/domain/timber/mergeTimber.ts';

import {
  selectEntityRecords,
  selectPropertyRecords,
  selectRecord,
  selectRecordVersion,
} from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { selectDisplayNumber } from './compartmentNumbers.ts';

export function selectRelinkableRecords(state: RootState, propertyId: string): PropertyRecords {
  return {
    compartments: selectPropertyRecords(state, 'compartment', propertyId),
    actions: selectPropertyRecords(state, 'action', propertyId),
    locatedRecords: selectEntityRecords(state, LOCATED_ENTITIES, propertyId),
  };
}

function selectBoundaryBase(state: RootState, compartmentId: string): BoundaryBase {
  const compartment = selectRecord(state, 'compartment', compartmentId);
  return createBoundaryBase(compartment?.changeId ?? null, compartment?.geometry ?? null);
}

function saveWithLinks(propertyId: string, records: readonly Compartment[]): AppThunk {
  return async (dispatch, getState) => {
    const { compartments, locatedRecords } = selectRelinkableRecords(getState(), propertyId);
    const edits = records.map((record): RecordEdit => ({ entity: 'compartment', record }));
    await dispatch(saveRecords([...edits, ...relinkRecords(locatedRecords, compartments, records)]));
  };
}

/** Saves a compartment with the next free number and no stand data. Resolves to its id. */
export function saveNewCompartment(propertyId: string, geometry: AreaGeometry): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services, clock }) => {
    const compartments = selectPropertyRecords(getState(), 'compartment', propertyId);
    assertCompartmentCount(compartments.length + 1);
    const [number] = findNextNumbers(compartments);
    const record = createRecord('compartment', {
      id: services.createId(),
      propertyId,
      number,
      geometry,
      updatedAt: clock.now().toISOString(),
    });
    await dispatch(saveWithLinks(propertyId, [record]));
    return record.id;
  };
}

/** Saves `changes` as one group, onto the current versions of their compartments. A deleted one is restored. */
export function saveBoundaryChanges(propertyId: string, changes: readonly BoundaryChange[]): AppThunk {
  return async (dispatch, getState) => {
    const records = changes.flatMap((change) => {
      const { id, geometry, base } = change;
      const compartment = selectRecordVersion(getState(), 'compartment', id);
      if (compartment && isChangeOutdated(change, compartment)) {
        const compartments = selectPropertyRecords(getState(), 'compartment', propertyId);
        throw new RuleError('outdatedChange', describeOutdatedChange(compartment, compartments));
      }
      const changeId = resolveBaseChangeId(base, selectBoundaryBase(getState(), id));
      return compartment ? [{ ...compartment, geometry, changeId, deleted: false }] : [];
    });
    return dispatch(saveWithLinks(propertyId, records));
  };
}

/** Merges the current versions of `parts`, and moves their actions and located records. Resolves to the merged id. */
export function saveMergedCompartment(
  parts: readonly Compartment[],
  unknownVolumeRule?: UnknownVolumeRule,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { clock }) => {
    const records = selectRelinkableRecords(getState(), parts[0].propertyId);
    const currentParts = parts.map((part) => selectRecord(getState(), 'compartment', part.id) ?? part);
    const merged = createMergedCompartment(currentParts, records.actions, clock.now(), unknownVolumeRule);
    await dispatch(saveRecords(createMergeEdits(merged, currentParts, records, clock.now())));
    return merged.id;
  };
}

/** Saves the result of splitCompartment. Resolves to the numbers of the parts. */
export function saveSplitEdits(edits: readonly RecordEdit[]): AppThunk<Promise<string[]>> {
  return async (dispatch, getState) => {
    const savedEdits = await dispatch(saveRecords(edits));
    return savedEdits.flatMap((edit) =>
      edit.entity === 'compartment' ? [selectDisplayNumber(getState(), edit.record)] : [],
    );
  };
}
