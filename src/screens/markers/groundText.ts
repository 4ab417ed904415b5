import { getDisplayNumber } from '@latvus/domain/compartments/numbering.ts';
import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';
import { calculateActionValue } from '@latvus/domain/proposals/totals.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import { getActionGround } from '@latvus/domain/timber/actionGround.ts';

import type { Units } from '../../hooks/useUnits.ts';
import { formatActionName } from '../../utils/formatActionSummary.ts';
import { joinDetails } from '../../utils/joinDetails.ts';

/** For example "Final felling · Compartment 16" and "1.62 ha · 486 m³ · €29,160". */
export function describeGround(
  action: Action,
  compartments: readonly Compartment[],
  { formatQuantity, formatMoney }: Units,
): { title: string; amounts: string } {
  const ground = getActionGround(action, compartments);
  const numbers = ground.map(({ compartment }) => getDisplayNumber(compartment, compartments));
  const value = calculateActionValue(action);
  return {
    title: joinDetails(formatActionName(action), formatCompartmentNumbers(numbers)),
    amounts: joinDetails(
      formatQuantity(roundAreaHa(sumAreaM2(ground)), 'area'),
      action.volumeM3 > 0 && formatQuantity(action.volumeM3, 'volume'),
      value > 0 && formatMoney(value),
    ),
  };
}
