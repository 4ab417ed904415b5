import { createSelector } from '@reduxjs/toolkit';

import { findLinkedCompartmentId } from '@latvus/domain/compartments/compartmentLink.ts';
import { calculateCoveredVolumeM3 } from '@latvus/domain/damage/damageEstimate.ts';
import { calculateStocking } from '@latvus/domain/damage/damageGround.ts';
import { filterOpenSuggestions, getConfirmedDamageId } from '@latvus/domain/damage/suggestionReview.ts';
import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { DamageRecord, DamageType } from '@latvus/domain/records/damageRecord.ts';
import type { DamageSuggestion } from '@latvus/domain/records/damageSuggestion.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import type { PlanRecords } from '@latvus/domain/timber/projectPlan.ts';

import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { selectPlanRecords } from '../planning/timberSelectors.ts';
import { selectPropertyRecords, selectRecord, selectRecordVersion } from '../records/recordSelectors.ts';
import { saveRecords, saveSeparately } from '../records/recordThunks.ts';
import { selectDamageRecords } from './damageSelectors.ts';
import { saveDamageLocation, selectNextDamageNumber } from './damageThunks.ts';

/** From north to south. */
export const selectOpenSuggestions = createSelector(
  [
    (state: RootState, propertyId: string) => selectPropertyRecords(state, 'damageSuggestion', propertyId),
    selectDamageRecords,
  ],
  (suggestions, records) =>
    filterOpenSuggestions(suggestions, records).sort(
      (first, second) => calculateBounds(second.geometry)[3] - calculateBounds(first.geometry)[3],
    ),
);

/** The record that confirming `suggestion` makes: all the timber that stood there, observed by the later source. */
export function createSuggestedDamage(suggestion: DamageSuggestion, plan: PlanRecords): DamageRecord {
  const { propertyId, geometry, earlierAt, laterAt, updatedAt } = suggestion;
  const record = createRecord('damageRecord', {
    id: getConfirmedDamageId(suggestion),
    propertyId,
    compartmentId: findLinkedCompartmentId(geometry, plan.compartments),
    type: 'storm',
    severity: 3,
    geometry,
    intactAt: earlierAt,
    observedAt: laterAt,
    updatedAt,
  });
  // Parsing copied the geometry, and overlaps are cached by its identity.
  const damagedVolumeM3 = calculateCoveredVolumeM3({ ...record, geometry }, plan);
  return { ...record, geometry, damagedVolumeM3, damagedPct: damagedVolumeM3 === null ? null : 100 };
}

function deleteConfirmedDamage(damageIds: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const records = damageIds.flatMap((id) => selectRecord(getState(), 'damageRecord', id) ?? []);
    return dispatch(
      saveSeparately(records.map((record) => ({ entity: 'damageRecord', record: { ...record, deleted: true } }))),
    );
  };
}

/** Saves a damage record for each of `suggestions` that has none. Resolves to the thunk that offers them again. */
export function confirmSuggestions(
  suggestions: readonly DamageSuggestion[],
  type: DamageType,
): AppThunk<Promise<AppThunk>> {
  return async (dispatch, getState) => {
    const state = getState();
    const [{ propertyId }] = suggestions;
    const plan = selectPlanRecords(state, propertyId);
    let nextNumber = selectNextDamageNumber(state, propertyId);
    const edits = suggestions.flatMap((suggestion): RecordEdit[] => {
      const previous = selectRecordVersion(state, 'damageRecord', getConfirmedDamageId(suggestion));
      if (previous?.deleted === false) return [];
      const record = createSuggestedDamage(suggestion, plan);
      const identity = { number: previous?.number ?? nextNumber++, changeId: previous?.changeId ?? null };
      return [
        { entity: 'damageRecord', record: { ...record, ...identity, type, stocking: calculateStocking(record, plan) } },
      ];
    });
    await dispatch(saveSeparately(edits, { kind: 'creation' }));
    return deleteConfirmedDamage(edits.map(({ record }) => record.id));
  };
}

/** The outline is a change of its own, so that it still applies when a colleague has confirmed `suggestion` first. */
export function confirmReshapedSuggestion(
  suggestion: DamageSuggestion,
  type: DamageType,
  geometry: DamageGeometry,
): AppThunk<Promise<AppThunk>> {
  return async (dispatch, getState) => {
    const getRecord = (): DamageRecord | undefined =>
      selectRecord(getState(), 'damageRecord', getConfirmedDamageId(suggestion));
    const wasConfirmed = getRecord() !== undefined;
    const undoConfirmation = await dispatch(confirmSuggestions([suggestion], type));
    const record = getRecord();
    const undoReshape = record && (await dispatch(saveDamageLocation(record, { geometry, accuracyM: null })));
    return wasConfirmed && undoReshape ? undoReshape : undoConfirmation;
  };
}

export function setSuggestionDismissed(id: string, isDismissed: boolean): AppThunk {
  return async (dispatch, getState) => {
    const suggestion = selectRecord(getState(), 'damageSuggestion', id);
    if (suggestion)
      await dispatch(saveRecords([{ entity: 'damageSuggestion', record: { ...suggestion, isDismissed } }]));
  };
}
