import type { Action } from '../records/action.ts';
import type { Proposal } from '../records/proposal.ts';

type PricedVolume = Pick<Action, 'volumeM3' | 'pricePerM3'>;

// Rounding to 15 significant digits first removes the binary error that puts 1.005 × 100 below 100.5.
function calculateValueCents({ volumeM3, pricePerM3 }: PricedVolume): number {
  return Math.round(Number((volumeM3 * pricePerM3 * 100).toPrecision(15)));
}

/** volumeM3 × pricePerM3, rounded half up to the cent. */
export function calculateActionValue(action: PricedVolume): number {
  return calculateValueCents(action) / 100;
}

/** totalValue is the sum of the rounded line values, so a printed column adds up. */
export function calculateTotals(lines: readonly PricedVolume[]): Pick<Proposal, 'totalVolumeM3' | 'totalValue'> {
  let volumeM3 = 0;
  let valueCents = 0;
  for (const line of lines) {
    volumeM3 += line.volumeM3;
    valueCents += calculateValueCents(line);
  }
  return { totalVolumeM3: Number(volumeM3.toFixed(6)), totalValue: valueCents / 100 };
}
