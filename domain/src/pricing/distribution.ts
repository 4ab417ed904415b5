/** Rounds each of `quotas` up or down, by largest remainder, so that they add up to `total`, their rounded sum. */
export function roundToSum(total: number, quotas: readonly number[]): number[] {
  const shares = quotas.map(Math.floor);
  const remainder = total - shares.reduce((sum, share) => sum + share, 0);
  const indices = [...quotas.keys()].sort(
    (first, second) => (quotas[second] % 1) - (quotas[first] % 1) || first - second,
  );
  for (const index of indices.slice(0, remainder)) shares[index]++;
  return shares;
}

/** Divides the integer `total` in proportion to `weights`. Weights that are all 0 count as equal. */
export function distributeInteger(total: number, weights: readonly number[]): number[] {
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  const quotas = weights.map((weight) => total * (weightSum > 0 ? weight / weightSum : 1 / weights.length));
  return roundToSum(total, quotas);
}

/** Divides `totalM3` into shares of whole 0.01 m³. Any finer rest goes to the largest, so that they add up. */
export function distributeVolumeM3(totalM3: number, weights: readonly number[]): number[] {
  const totalHundredths = Math.floor(Number((totalM3 * 100).toFixed(4)));
  const shares = distributeInteger(totalHundredths, weights);
  const largestIndex = weights.indexOf(Math.max(...weights));
  const restM3 = Math.max(0, totalM3 - totalHundredths / 100);
  return shares.map((share, index) => Number((share / 100 + (index === largestIndex ? restM3 : 0)).toFixed(6)));
}
