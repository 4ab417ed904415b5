import { calculateSalvageScope } from '@latvus/domain/damage/salvageScope.ts';
import type { Action } from '@latvus/domain/records/action.ts';

import type { RootState } from '../core/storeTypes.ts';
import { createPrefilledAction, selectDefaultPrices } from '../planning/actionThunks.ts';
import { selectPlanRecords } from '../planning/timberSelectors.ts';
import { selectDamageRecords, selectSalvageIndex } from './damageSelectors.ts';

/**
 * A new action with `id` for those of `damageIds` that no cutting takes yet. When there are none, it is the saved action
 * that takes them, or undefined if they have been deleted.
 */
export function resolveSalvageAction(
  state: RootState,
  { id, propertyId, damageIds }: Pick<Action, 'id' | 'propertyId' | 'damageIds'>,
): Action | undefined {
  const salvageIndex = selectSalvageIndex(state, propertyId);
  const records = selectDamageRecords(state, propertyId).filter(
    (record) => damageIds.includes(record.id) && !salvageIndex.has(record.id),
  );
  if (records.length === 0) return damageIds.flatMap((damageId) => salvageIndex.get(damageId) ?? []).at(0);
  const scope = calculateSalvageScope(records, selectPlanRecords(state, propertyId));
  const action = createPrefilledAction(state, { ...scope, id, propertyId, type: 'salvageCutting' });
  return { ...action, ...selectDefaultPrices(state, action.type, scope) };
}
