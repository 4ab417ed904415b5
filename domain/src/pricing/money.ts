/** Rounds half away from zero. */
export function convertToCents(amount: number): number {
  // Rounding to 15 significant digits first removes the binary error that puts 1.005 × 100 below 100.5.
  const cents = Math.round(Number((Math.abs(amount) * 100).toPrecision(15)));
  return amount < 0 && cents > 0 ? -cents : cents;
}

/** The sum of `amounts`, each rounded to the cent, so that a printed column adds up. */
export function sumMoney(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + convertToCents(amount), 0) / 100;
}

export interface Balance {
  totalValue: number;
  totalCost: number;
  vatPct: number;
  /** On the value less the costs. */
  vatAmount: number;
  /** What the owner receives. Negative when the owner pays. */
  netAmount: number;
}

export function calculateBalance({ totalValue, totalCost, vatPct }: Omit<Balance, 'vatAmount' | 'netAmount'>): Balance {
  const taxableAmount = sumMoney([totalValue, -totalCost]);
  const vatAmount = convertToCents((taxableAmount * vatPct) / 100) / 100;
  return { totalValue, totalCost, vatPct, vatAmount, netAmount: sumMoney([taxableAmount, vatAmount]) };
}
