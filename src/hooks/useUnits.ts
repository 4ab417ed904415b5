import { useMemo } from 'react';

import { DEFAULT_CURRENCY } from '@latvus/domain/api/accounts.ts';
import { formatMoney, formatQuantity } from '@latvus/domain/units/format.ts';
import { getUnitLabel, type Quantity, type UnitSystem } from '@latvus/domain/units/units.ts';

import { useAppSelector } from '../store/core/hooks.ts';
import { unitSystemPreference } from '../store/core/preferences.ts';
import { selectTeam } from '../store/core/sessionSelectors.ts';
import { useStoredValue } from './useStoredValue.ts';

export interface Units {
  unitSystem: UnitSystem;
  currency: string;
  /** Takes a metric `value`, with areas in hectares. */
  formatQuantity: (value: number, quantity: Quantity) => string;
  /** For example "±4 m". */
  formatAccuracy: (accuracyM: number) => string;
  formatMoney: (value: number) => string;
  getUnitLabel: (quantity: Quantity) => string;
}

/** Formatters bound to the user's unit system and the team's currency. */
export function useUnits(): Units {
  const [unitSystem] = useStoredValue(unitSystemPreference);
  const currency = useAppSelector((state) => selectTeam(state)?.currency ?? DEFAULT_CURRENCY);
  return useMemo(
    () => ({
      unitSystem,
      currency,
      formatQuantity: (value, quantity) => formatQuantity(value, quantity, unitSystem),
      formatAccuracy: (accuracyM) => `±${formatQuantity(Math.ceil(accuracyM), 'length', unitSystem)}`,
      formatMoney: (value) => formatMoney(value, currency),
      getUnitLabel: (quantity) => getUnitLabel(quantity, unitSystem),
    }),
    [unitSystem, currency],
  );
}
