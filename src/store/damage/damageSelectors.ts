import { createSelector } from '@reduxjs/toolkit';

import { assignDamageNumbers } from '@latvus/domain/damage/damageNumbers.ts';
import { divideDamage, groupByCompartment } from '@latvus/domain/damage/damageTotals.ts';
import { getSalvageState, indexSalvageActions, omitFelledParts } from '@latvus/domain/damage/salvage.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import type { RootState } from '../core/storeTypes.ts';
import { selectPlanRecords, selectTimberLookup } from '../planning/timberSelectors.ts';
import { selectPropertyRecords } from '../records/recordSelectors.ts';

export function selectDamageRecords(state: RootState, propertyId: string): readonly DamageRecord[] {
  return selectPropertyRecords(state, 'damageRecord', propertyId);
}

export const selectDamageNumbers = createSelector([selectDamageRecords], assignDamageNumbers);

export const selectSalvageIndex = createSelector([selectDamageRecords, selectPlanRecords], indexSalvageActions);

export const selectUnsalvagedDamage = createSelector(
  [selectDamageRecords, selectSalvageIndex],
  (records, salvageIndex) => records.filter(({ id }) => getSalvageState(salvageIndex.get(id)) !== 'done'),
);

/** By compartment id, the damage that is still in the forest. */
export const selectDamageByCompartment = createSelector(
  [selectUnsalvagedDamage, selectPlanRecords, selectTimberLookup],
  (records, plan, getTimber) => groupByCompartment(omitFelledParts(divideDamage(records, plan), getTimber)),
);
