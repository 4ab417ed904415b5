import { resolveCompletion } from '@latvus/domain/actions/completion.ts';
import { findUnplantedCompartmentIds } from '@latvus/domain/actions/followUps.ts';
import { estimateActionVolumeM3 } from '@latvus/domain/actions/volumeEstimate.ts';
import { sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { changePricing, hasSinglePrice, type Pricing } from '@latvus/domain/pricing/assortments.ts';
import { estimateAssortments } from '@latvus/domain/pricing/estimateAssortments.ts';
import { calculateListCost, fillMissingPrices } from '@latvus/domain/pricing/priceListLookup.ts';
import type { Action, ActionType } from '@latvus/domain/records/action.ts';
import { createRecord } from '@latvus/domain/records/createRecord.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { getDefaultCuttingType } from '@latvus/domain/actions/defaultCutting.ts';
import { isPricedType, isSilviculture } from '@latvus/domain/records/priceList.ts';
import { pickActionScope } from '@latvus/domain/timber/actionGround.ts';
import { listAvailableTimber, type PlanRecords } from '@latvus/domain/timber/projectPlan.ts';

import { selectCurrentTime } from '../core/clockSelectors.ts';
import { selectActions, selectCompartmentsByIds, selectPriceList } from './planSelectors.ts';
import { selectPropertyRecords, selectRecord } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import { defineStoredValue, selectStoredValue, setStoredValue } from '../core/storedValues.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';
import { selectPlanRecords, selectTimberLookup } from './timberSelectors.ts';

/** The last pricePerM3 typed for each action type, which new actions start with. */
const rememberedPrices = defineStoredValue<Partial<Record<ActionType, number>>>('rememberedPrices', {});

function selectVolumeEstimateM3(state: RootState, action: Action): number {
  return estimateActionVolumeM3(action, selectPlanRecords(state, action.propertyId), selectCurrentTime(state));
}

/** Prices the timber from the price list, or else at the remembered price. */
export function selectDefaultPrices(
  state: RootState,
  type: ActionType,
  { assortments, volumeM3 }: Omit<Pricing, 'pricePerM3'>,
): Pricing {
  const rememberedPrice = isSilviculture(type) ? 0 : selectStoredValue(state, rememberedPrices)[type];
  return fillMissingPrices({ assortments, volumeM3, pricePerM3: 0 }, type, selectPriceList(state), rememberedPrice);
}

/** The assortments, prices and cost that a new action with the type, ground and volume of `action` starts with. */
export function selectPrefilledPricing(
  state: RootState,
  action: Action,
  records: PlanRecords = selectPlanRecords(state, action.propertyId),
): Pricing & Pick<Action, 'cost'> {
  const { type, volumeM3 } = action;
  const priceList = selectPriceList(state);
  const parts = listAvailableTimber(action, records, selectCurrentTime(state));
  const assortments = isPricedType(type) ? estimateAssortments(volumeM3, parts) : [];
  return {
    ...selectDefaultPrices(state, type, { assortments, volumeM3 }),
    cost: calculateListCost(action, sumAreaM2(parts), priceList),
  };
}

/** Thinning only when it is the default of every compartment. */
function selectDefaultType(state: RootState, propertyId: string, compartmentIds: readonly string[]): ActionType {
  const types = selectCompartmentsByIds(state, compartmentIds)
    .map(selectTimberLookup(state, propertyId))
    .map((timber) => getDefaultCuttingType(timber, selectActions(state, propertyId)));
  return types.length > 0 && !types.includes('finalFelling') ? 'thinning' : 'finalFelling';
}

/** An unsaved action for this year. Its type, volume and price have defaults, unless `fields` gives them. */
export function createPrefilledAction(
  state: RootState,
  fields: Pick<Action, 'id' | 'propertyId' | 'compartmentIds'> & Partial<Action>,
  records: PlanRecords = selectPlanRecords(state, fields.propertyId),
): Action {
  const now = selectCurrentTime(state);
  const type = fields.type ?? selectDefaultType(state, fields.propertyId, fields.compartmentIds);
  const action = createRecord('action', {
    plannedYear: now.getFullYear(),
    updatedAt: now.toISOString(),
    ...fields,
    type,
  });
  const volumeM3 = fields.volumeM3 ?? estimateActionVolumeM3(action, records, now);
  const { cost, ...pricing } = selectPrefilledPricing(state, { ...action, volumeM3 }, records);
  return { ...action, ...changePricing(pricing, { pricePerM3: fields.pricePerM3 }), cost: fields.cost ?? cost };
}

/** Applies `changes` of type, year or ground to `action`, and estimates its volume again. A salvage keeps its volume. */
export function changeActionScope(state: RootState, action: Action, changes: Partial<Action>): Action {
  const changed = { ...action, ...changes };
  return changed.type === 'salvageCutting'
    ? changed
    : { ...changed, ...changePricing(changed, { volumeM3: selectVolumeEstimateM3(state, changed) }) };
}

/** An unsaved planting for the year after the done `felling`, unless that year is past or one is already planned. */
export function createFollowingPlanting(
  state: RootState,
  felling: Action,
  id: string,
  records: PlanRecords = selectPlanRecords(state, felling.propertyId),
): Action | undefined {
  const now = selectCurrentTime(state);
  const plannedYear = new Date(felling.completedAt ?? now).getFullYear() + 1;
  const compartmentIds = findUnplantedCompartmentIds(felling, records.actions);
  if (compartmentIds.length === 0 || plannedYear < now.getFullYear()) return undefined;
  const { id: precedingActionId, propertyId } = felling;
  const fields = { ...pickActionScope(felling), id, propertyId, compartmentIds, plannedYear, precedingActionId };
  return createPrefilledAction(state, { ...fields, type: 'planting' }, records);
}

/** `action` with its date and removals, if it is done. */
export function selectCompletedAction(
  state: RootState,
  action: Action,
  now: Date,
  records: PlanRecords = selectPlanRecords(state, action.propertyId),
): Action {
  return resolveCompletion(action, records, now, selectPropertyRecords(state, 'damageRecord', action.propertyId));
}

export function createActionEdit(record: Action): RecordEdit {
  return { entity: 'action', record };
}

/** Saves `actions`, the done ones with their removals, and `otherEdits` as one group, and remembers the prices that changed. */
export function saveActions(actions: readonly Action[], otherEdits: readonly RecordEdit[] = []): AppThunk {
  return async (dispatch, getState, { clock }) => {
    const changedPrices = actions
      .filter(hasSinglePrice)
      .filter(
        ({ id, pricePerM3 }) => pricePerM3 > 0 && pricePerM3 !== selectRecord(getState(), 'action', id)?.pricePerM3,
      )
      .map(({ type, pricePerM3 }) => [type, pricePerM3] as const);
    const resolvedActions = actions.map((action) => selectCompletedAction(getState(), action, clock.now()));
    await dispatch(saveRecords([...resolvedActions.map(createActionEdit), ...otherEdits]));
    if (changedPrices.length === 0) return;
    await dispatch(setStoredValue(rememberedPrices, (prices) => ({ ...prices, ...Object.fromEntries(changedPrices) })));
  };
}
