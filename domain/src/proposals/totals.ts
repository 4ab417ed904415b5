import { sumVolumeM3 } from '../units/sumVolume.ts';
import { convertToCents, sumMoney } from '../pricing/money.ts';
import type { Action } from '../records/action.ts';
import type { Proposal } from '../records/proposal.ts';
import { groupByKey } from '../utils/groupByKey.ts';

/** volumeM3 × pricePerM3, rounded half up to the cent. */
export function calculateActionValue({ volumeM3, pricePerM3 }: Pick<Action, 'volumeM3' | 'pricePerM3'>): number {
  return convertToCents(volumeM3 * pricePerM3) / 100;
}

export function calculateTotals(
  lines: readonly Pick<Action, 'volumeM3' | 'pricePerM3' | 'cost'>[],
): Pick<Proposal, 'totalVolumeM3' | 'totalValue' | 'totalCost'> {
  return {
    totalVolumeM3: sumVolumeM3(lines),
    totalValue: sumMoney(lines.map(calculateActionValue)),
    totalCost: sumMoney(lines.map(({ cost }) => cost)),
  };
}

/** A proposal without a currency of its own is in `teamCurrency`. */
export function sumValuesByCurrency(
  proposals: readonly Proposal[],
  teamCurrency: string,
): { currency: string; value: number }[] {
  return Array.from(
    groupByKey(proposals, ({ currency }) => currency ?? teamCurrency),
    ([currency, group]) => ({ currency, value: sumMoney(group.map(({ totalValue }) => totalValue)) }),
  );
}
