/** Returns NaN for empty `values`. */
export function calculateQuantile(values: ArrayLike<number>, fraction: number): number {
  return new Float64Array(values).sort()[Math.round((values.length - 1) * fraction)] ?? NaN;
}

export function calculateMedian(values: ArrayLike<number>): number {
  return calculateQuantile(values, 0.5);
}

/** Returns the indices of `keys` in ascending key order. */
export function sortIndices(keys: ArrayLike<number>): number[] {
  return Array.from({ length: keys.length }, (_, index) => index).sort((first, second) => keys[first] - keys[second]);
}

export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
