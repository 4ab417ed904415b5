import { SQUARE_METRES_PER_HECTARE, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { roundToSum } from '@latvus/domain/pricing/distribution.ts';
import type { ProposalLine } from '@latvus/domain/records/proposal.ts';
import { roundHalfAwayFromZero } from '@latvus/domain/units/format.ts';
import { convertFromDisplay, convertToDisplay, type UnitSystem } from '@latvus/domain/units/units.ts';
import type { WorkOrder } from '@latvus/domain/workOrders/workOrder.ts';

/** Both are printed with two decimals. */
type TotalQuantity = 'area' | 'volume';

function convertToHundredths(value: number, quantity: TotalQuantity, unitSystem: UnitSystem): number {
  return Math.round(roundHalfAwayFromZero(convertToDisplay(value, quantity, unitSystem), 2) * 100);
}

/** Adds the areas of `lines` as they are printed. `coveredAreaM2` is their unrounded total, in which ground counts once. */
export function sumPrintedAreaHa(
  lines: readonly Pick<ProposalLine, 'compartmentIds' | 'areaM2'>[],
  coveredAreaM2: number,
  unitSystem: UnitSystem,
): number {
  const roundArea = (areaM2: number): number =>
    convertToHundredths(areaM2 / SQUARE_METRES_PER_HECTARE, 'area', unitSystem);
  const distinctLines = [...new Map(lines.map((line) => [[line.compartmentIds, line.areaM2].join(), line])).values()];
  const repeatedArea = roundArea(sumAreaM2(distinctLines) - coveredAreaM2);
  const totalArea = distinctLines.reduce((sum, { areaM2 }) => sum + roundArea(areaM2), 0) - repeatedArea;
  return convertFromDisplay(totalArea / 100, 'area', unitSystem);
}

export function sumOrderAreaHa({ sites, areaM2 }: WorkOrder, unitSystem: UnitSystem): number {
  const lines = sites.map((site) => ({ compartmentIds: site.action.compartmentIds, areaM2: site.areaM2 }));
  return sumPrintedAreaHa(lines, areaM2, unitSystem);
}

/** Rounds the metric `values` so that, as printed, they add up to the printed `total`. */
export function roundToPrintedTotal(
  total: number,
  values: readonly number[],
  quantity: TotalQuantity,
  unitSystem: UnitSystem,
): number[] {
  const quotas = values.map((value) => convertToDisplay(value, quantity, unitSystem) * 100);
  return roundToSum(convertToHundredths(total, quantity, unitSystem), quotas).map((hundredths) =>
    convertFromDisplay(hundredths / 100, quantity, unitSystem),
  );
}
