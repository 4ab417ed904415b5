/** Student's t at 97.5% for 1 to 4 degrees of freedom. */
const SMALL_SAMPLE_QUANTILES = [12.706, 4.303, 3.182, 2.776];

/** Fisher's expansion of that quantile in 1 / degrees of freedom. From 5 degrees it is right to 0.001. */
const EXPANSION_COEFFICIENTS = [1.95996, 2.37227, 2.8225, 2.55585, 1.58953];

/** Half the width of the 95% confidence interval of the mean of `samples`. Null for fewer than two. */
export function calculateMarginOfError(samples: readonly number[]): number | null {
  const degreesOfFreedom = samples.length - 1;
  if (degreesOfFreedom < 1) return null;
  const mean = samples.reduce((sum, sample) => sum + sample) / samples.length;
  const variance = samples.reduce((sum, sample) => sum + (sample - mean) ** 2, 0) / degreesOfFreedom;
  const quantile =
    SMALL_SAMPLE_QUANTILES[degreesOfFreedom - 1] ??
    EXPANSION_COEFFICIENTS.reduce((sum, coefficient, power) => sum + coefficient / degreesOfFreedom ** power, 0);
  return quantile * Math.sqrt(variance / samples.length);
}
