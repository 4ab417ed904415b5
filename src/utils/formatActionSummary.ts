import type { Action } from '@latvus/domain/records/action.ts';
import type { COST_KEYS } from '@latvus/domain/records/priceList.ts';
import { formatQuantity } from '@latvus/domain/units/format.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../i18n/i18n.ts';
import { joinDetails } from './joinDetails.ts';

/** The recommended method, such as "Soil preparation", while the action has the recommended type; otherwise the type. */
export function formatActionName({
  type,
  recommendation,
}: Pick<Action, 'type'> & { recommendation: Omit<NonNullable<Action['recommendation']>, 'originId'> | null }): string {
  const method = recommendation?.type === type && recommendation.method;
  return method ? t(`compartmentRules:methods.${method}`) : t(`records:actionTypes.${type}`);
}

export function formatCostKey(key: (typeof COST_KEYS)[number]): string {
  return key === 'soilPreparation' ? t(`compartmentRules:methods.${key}`) : t(`records:actionTypes.${key}`);
}

/** "Final felling · 2027 · 302 m³". */
export function formatActionSummary({ type, plannedYear, volumeM3 }: Action, unitSystem: UnitSystem): string {
  return joinDetails(
    t(`records:actionTypes.${type}`),
    String(plannedYear),
    volumeM3 > 0 && formatQuantity(volumeM3, 'volume', unitSystem),
  );
}
