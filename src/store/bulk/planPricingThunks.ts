import { createSelector } from '@reduxjs/toolkit';

import { sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { calculateListCost, fillMissingPrices } from '@latvus/domain/pricing/priceListLookup.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import { getActionGround } from '@latvus/domain/timber/actionGround.ts';

import { createActionEdit } from '../planning/actionThunks.ts';
import { selectPlanLookup, selectPriceList, selectUnreservedActions } from '../planning/planSelectors.ts';
import { type BulkThunk, saveBulkChange } from './bulkThunks.ts';

/** The open actions outside proposals to which the price list adds a missing price or cost, with those added. */
export const selectRepricedActions = createSelector(
  [selectUnreservedActions, selectPlanLookup, selectPriceList],
  (actions, { getCompartment }, priceList) =>
    actions.flatMap((action): Action[] => {
      const pricing = fillMissingPrices(action, action.type, priceList);
      const compartments = action.compartmentIds.flatMap((id) => getCompartment(id) ?? []);
      const cost =
        action.cost || calculateListCost(action, sumAreaM2(getActionGround(action, compartments)), priceList);
      return pricing.pricePerM3 === action.pricePerM3 && cost === action.cost ? [] : [{ ...action, ...pricing, cost }];
    }),
);

export function fillPlanPrices(propertyId: string | undefined): BulkThunk {
  return (dispatch, getState) => {
    const actionIds = selectRepricedActions(getState(), propertyId).map(({ id }) => id);
    return dispatch(
      saveBulkChange('action', actionIds, (_actions, context) =>
        selectRepricedActions(context.state, context.propertyId).map((action) => [createActionEdit(action)]),
      ),
    );
  };
}
