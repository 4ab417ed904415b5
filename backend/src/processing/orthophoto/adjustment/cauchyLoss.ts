/** About `squaredError` below `scale`², and logarithmic above it. */
export function calculateCauchyCost(squaredError: number, scale: number): number {
  return scale * scale * Math.log1p(squaredError / (scale * scale));
}

/** Derivative of the cost by `squaredError`: the weight in iteratively reweighted least squares. */
export function calculateCauchyWeight(squaredError: number, scale: number): number {
  return 1 / (1 + squaredError / (scale * scale));
}
