import { findLinkedCompartmentId } from '@latvus/domain/compartments/compartmentLink.ts';
import { relocateDamage } from '@latvus/domain/damage/damageEstimate.ts';
import { calculateStocking } from '@latvus/domain/damage/damageGround.ts';
import { findNextDamageNumber } from '@latvus/domain/damage/damageNumbers.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import { type DamageRecord, damageRecordSchema } from '@latvus/domain/records/damageRecord.ts';

import { selectPropertyRecords, selectPropertyVersions, selectRecord } from '../records/recordSelectors.ts';
import { selectPlanRecords } from '../planning/timberSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import { reportFailure } from '../core/reportFailure.ts';
import { defineStoredValue, selectStoredValue, setStoredValue } from '../core/storedValues.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import type { Placement, RecordLocation } from '../../types/placement.ts';

const lastClassification = defineStoredValue<Pick<DamageRecord, 'type' | 'severity'>>(
  'lastDamageClassification',
  {
    type: 'storm',
    severity: 2,
  },
  damageRecordSchema.pick({ type: true, severity: true }),
);

/** An unsaved record, linked to its compartment, with the type and severity of the previous one. */
export function createDamageRecord(
  state: RootState,
  id: string,
  propertyId: string,
  observation: Placement,
): DamageRecord {
  return createRecord('damageRecord', {
    ...observation,
    ...selectStoredValue(state, lastClassification),
    id,
    propertyId,
    compartmentId: findLinkedCompartmentId(
      observation.geometry,
      selectPropertyRecords(state, 'compartment', propertyId),
    ),
    updatedAt: observation.observedAt,
  });
}

export function selectNextDamageNumber(state: RootState, propertyId: string): number {
  return findNextDamageNumber(selectPropertyVersions(state, 'damageRecord', propertyId));
}

export function saveDamageRecord(record: DamageRecord, isNew: boolean): AppThunk {
  return async (dispatch, getState) => {
    const { propertyId } = record;
    const initialFields = isNew && {
      number: record.number ?? selectNextDamageNumber(getState(), propertyId),
      stocking: calculateStocking(record, selectPlanRecords(getState(), propertyId)),
    };
    await dispatch(saveRecords([{ entity: 'damageRecord', record: { ...record, ...initialFields } }]));
    if (isNew)
      await dispatch(
        reportFailure(setStoredValue(lastClassification, { type: record.type, severity: record.severity })),
      );
  };
}

/** Resolves to the thunk that restores the location and the volume. */
export function saveDamageLocation(record: DamageRecord, location: RecordLocation): AppThunk<Promise<AppThunk>> {
  return async (dispatch, getState) => {
    const { id, propertyId, geometry, accuracyM, stocking, compartmentId, damagedVolumeM3, damagedPct } = record;
    await dispatch(
      saveDamageRecord(relocateDamage(record, location, selectPlanRecords(getState(), propertyId)), false),
    );
    return async () => {
      const current = selectRecord(getState(), 'damageRecord', id);
      const previous = { geometry, accuracyM, stocking, compartmentId, damagedVolumeM3, damagedPct };
      if (current) await dispatch(saveDamageRecord({ ...current, ...previous }, false));
    };
  };
}
