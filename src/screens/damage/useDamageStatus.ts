import { getSalvageState, type SalvageState } from '@latvus/domain/damage/salvage.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import type { DamageRecord } from '@latvus/domain/records/damageRecord.ts';

import { useAppSelector } from '../../store/core/hooks.ts';
import { selectDamageNumbers, selectSalvageIndex } from '../../store/damage/damageSelectors.ts';
import { getDamageTitle } from './damageLabels.ts';

interface DamageStatus {
  /** With the number that the map and the report show. */
  title: string;
  salvageActions: readonly Action[];
  salvageState: SalvageState;
}

export function useDamageStatus({ id, propertyId, type }: DamageRecord): DamageStatus {
  const number = useAppSelector((state) => selectDamageNumbers(state, propertyId).get(id) ?? '');
  const salvageActions = useAppSelector((state) => selectSalvageIndex(state, propertyId).get(id)) ?? [];
  return { title: `${getDamageTitle(type)} ${number}`, salvageActions, salvageState: getSalvageState(salvageActions) };
}
