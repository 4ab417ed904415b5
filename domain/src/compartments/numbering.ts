import type { Compartment } from '../records/compartment.ts';

// At most 15 digits, so that the successor is a safe integer.
const LEADING_INTEGER_PATTERN = /^\d{1,15}(?!\d)/;

/** The `count` numbers after the highest one in use. "12a" and "12.1" count as 12. Gaps are not refilled. */
export function findNextNumbers(compartments: readonly Pick<Compartment, 'number'>[], count = 1): string[] {
  const highestNumber = compartments.reduce(
    (highest, { number }) => Math.max(highest, Number(LEADING_INTEGER_PATTERN.exec(number)?.[0] ?? 0)),
    0,
  );
  return Array.from({ length: count }, (_, index) => String(highestNumber + index + 1));
}
