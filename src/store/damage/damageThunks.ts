import { findLinkedCompartmentId } from '@latvus/domain/compartments/compartmentLink.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import { type DamageRecord, damageRecordSchema } from '@latvus/domain/records/damageRecord.ts';

import { selectPropertyRecords } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import { reportFailure } from '../core/reportFailure.ts';
import { defineStoredValue, selectStoredValue, setStoredValue } from '../core/storedValues.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import type { Placement } from '../../types/placement.ts';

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

export function saveDamageRecord(record: DamageRecord, isNew: boolean): AppThunk {
  return async (dispatch) => {
    await dispatch(saveRecords([{ entity: 'damageRecord', record }]));
    if (isNew)
      await dispatch(
        reportFailure(setStoredValue(lastClassification, { type: record.type, severity: record.severity })),
      );
  };
}
