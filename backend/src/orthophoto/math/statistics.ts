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

export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Returns the equivalent angle in [-π, π]. */
export function wrapAngle(radians: number): number {
  return radians - 2 * Math.PI * Math.round(radians / (2 * Math.PI));
}

/** Park–Miller generator of values in (0, 1). A fixed seed makes the same photos give the same orthophoto. */
export function createRandom(seed = 1): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}
