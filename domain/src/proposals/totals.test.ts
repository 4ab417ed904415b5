import fc from 'fast-check';
import { expect, it } from 'vitest';

import { calculateActionValue, calculateTotals } from './totals.ts';

it('rounds half a cent up', () => {
  expect(calculateActionValue({ volumeM3: 1.005, pricePerM3: 1 })).toBe(1.01);
  expect(calculateActionValue({ volumeM3: 0.5, pricePerM3: 16.33 })).toBe(8.17);
});

it('matches integer arithmetic', () => {
  const lineArbitrary = fc.tuple(fc.nat(1_000_000), fc.nat(1_000_000));
  fc.assert(
    fc.property(fc.array(lineArbitrary), (lines) => {
      const totals = calculateTotals(
        lines.map(([tenths, cents]) => ({ volumeM3: tenths / 10, pricePerM3: cents / 100 })),
      );
      const expectedCents = lines.reduce(
        (sum, [tenths, cents]) => sum + (BigInt(tenths) * BigInt(cents) + 5n) / 10n,
        0n,
      );
      expect(totals.totalValue).toBe(Number(expectedCents) / 100);
      expect(totals.totalVolumeM3).toBe(lines.reduce((sum, [tenths]) => sum + tenths, 0) / 10);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
