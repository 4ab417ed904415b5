import { calculateSettlement, settleActions } from '@latvus/domain/proposals/settlement.ts';
import type { Action, ActionType } from '@latvus/domain/records/action.ts';
import type { PriceList } from '@latvus/domain/records/priceList.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';

import type { AppThunk } from '../core/storeTypes.ts';
import { selectRecordVersion } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import { changeActionScope, saveActions, selectPrefilledPricing } from './actionThunks.ts';
import { updateOpenActions } from './completionThunks.ts';
import { selectPlanLookup } from './planSelectors.ts';

/** Makes `action` another kind of cutting, with that kind's estimated volume and prices. */
export function switchCuttingType(action: Action, type: ActionType): AppThunk {
  return (dispatch, getState) => {
    const switched = changeActionScope(getState(), action, { type });
    return dispatch(saveActions([{ ...switched, ...selectPrefilledPricing(getState(), switched), cost: action.cost }]));
  };
}

/** Returns the action to the kind of cutting and the pricing of `previous`. */
export function restoreCuttingType({ id, type, assortments, volumeM3, pricePerM3 }: Action): AppThunk {
  return updateOpenActions([{ id, type, assortments, volumeM3, pricePerM3 }]);
}

/** Reopens the cancelled and deleted actions of the sent `proposal`. */
export function reopenOfferedActions(proposal: Proposal): AppThunk {
  return async (dispatch, getState) => {
    const actions = proposal.actionIds
      .flatMap((id) => selectRecordVersion(getState(), 'action', id) ?? [])
      .filter(({ deleted, status }) => deleted || status === 'cancelled')
      .map((action): Action => ({
        ...action,
        deleted: false,
        status: action.status === 'cancelled' ? 'proposed' : action.status,
      }));
    if (actions.length > 0) await dispatch(saveActions(actions));
  };
}

export function saveSettlement(proposal: Proposal, volumesByRowId: Partial<Record<string, number>>): AppThunk {
  return async (dispatch, getState, { clock }) => {
    const { getAction } = selectPlanLookup(getState(), proposal.propertyId);
    if (Object.keys(volumesByRowId).length === 0 && calculateSettlement(proposal, getAction).isMeasured) return;
    await dispatch(saveActions(settleActions(proposal, getAction, volumesByRowId, clock.now().toISOString())));
  };
}

export function savePriceList(record: PriceList): AppThunk {
  return async (dispatch) => {
    await dispatch(saveRecords([{ entity: 'priceList', record }]));
  };
}
