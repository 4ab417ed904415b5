import { estimateActionVolumeM3 } from '@latvus/domain/actions/volumeEstimate.ts';
import type { Pricing } from '@latvus/domain/pricing/assortments.ts';
import { applySavedPrices } from '@latvus/domain/pricing/priceListLookup.ts';
import type { Action } from '@latvus/domain/records/action.ts';

import { selectCurrentTime } from '../../store/core/clockSelectors.ts';
import type { RootState } from '../../store/core/storeTypes.ts';
import { selectPrefilledPricing } from '../../store/planning/actionThunks.ts';
import { selectPriceList } from '../../store/planning/planSelectors.ts';
import { selectPlanRecords } from '../../store/planning/timberSelectors.ts';
import { selectRecord } from '../../store/records/recordSelectors.ts';
import { type ActionFormValues, applyFormScope } from './actionForm.ts';

/** The amounts that the editor of `action` offers for the type, compartments and year in `values`. */
export function selectFormPrefill(
  state: RootState,
  action: Action,
  values: ActionFormValues,
): Pricing & Pick<Action, 'cost'> {
  const records = selectPlanRecords(state, action.propertyId);
  const scopedAction = applyFormScope(action, values, records.compartments);
  const damagedVolumeM3 = action.damageIds.length > 0 ? action.volumeM3 : 0;
  const volumeM3 =
    values.type === 'salvageCutting'
      ? damagedVolumeM3
      : estimateActionVolumeM3(scopedAction, records, selectCurrentTime(state));
  const prefill = selectPrefilledPricing(state, { ...scopedAction, volumeM3 });
  const savedAction = selectRecord(state, 'action', action.id);
  return {
    ...prefill,
    ...(savedAction && applySavedPrices(prefill, values.type, savedAction, selectPriceList(state))),
  };
}
