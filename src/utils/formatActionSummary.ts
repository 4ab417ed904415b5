import type { Action } from '@latvus/domain/records/action.ts';
import { formatQuantity } from '@latvus/domain/units/format.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../i18n/i18n.ts';
import { joinDetails } from './joinDetails.ts';

/** "Final felling · 2027 · 302 m³". */
export function formatActionSummary({ type, plannedYear, volumeM3 }: Action, unitSystem: UnitSystem): string {
  return joinDetails(
    t(`records:actionTypes.${type}`),
    String(plannedYear),
    volumeM3 > 0 && formatQuantity(volumeM3, 'volume', unitSystem),
  );
}
