import { type SpeciesParameters, TAPER_EXPONENTS } from './speciesParameters.ts';

export const BREAST_HEIGHT_M = 1.3;

const MIN_SAWLOG_LENGTH_M = 3.7;
const MAX_SAWLOG_LENGTH_M = 5.5;
const SAWLOG_LENGTH_STEP_M = 0.3;
const MIN_PULPWOOD_LENGTH_M = 2.7;
const PULPWOOD_TOP_DIAMETER_CM = 6;
const BISECTION_STEP_COUNT = 16;

export interface Tree {
  diameterCm: number;
  heightM: number;
}

/** The greatest total length of whole sawlogs within `availableLengthM`. */
function fitSawlogs(availableLengthM: number): number {
  let bestLengthM = 0;
  for (let logCount = 1; logCount * MIN_SAWLOG_LENGTH_M <= availableLengthM; logCount++) {
    const minLengthM = logCount * MIN_SAWLOG_LENGTH_M;
    const stepCount = Math.floor((availableLengthM - minLengthM) / SAWLOG_LENGTH_STEP_M);
    bestLengthM = Math.max(
      bestLengthM,
      Math.min(logCount * MAX_SAWLOG_LENGTH_M, minLengthM + stepCount * SAWLOG_LENGTH_STEP_M),
    );
  }
  return bestLengthM;
}

/** The shares of the taper curve's volume that have sawlog and pulpwood dimensions. */
export function calculateAssortmentShares(
  { diameterCm, heightM }: Tree,
  { taperCoefficients, sawlogTopDiameterCm }: SpeciesParameters,
): { sawlogShare: number; pulpwoodShare: number } {
  const listTerms = (levelM: number): number[] =>
    taperCoefficients.map((coefficient, index) => coefficient * (1 - levelM / heightM) ** TAPER_EXPONENTS[index]);
  const evaluateTaper = (levelM: number): number => listTerms(levelM).reduce((sum, term) => sum + term);

  function findLevelM(topDiameterCm: number): number {
    const topTaper = (evaluateTaper(BREAST_HEIGHT_M) * topDiameterCm) / diameterCm;
    let levelM = 0;
    for (let step = 1; step <= BISECTION_STEP_COUNT; step++) {
      const candidateM = levelM + heightM / 2 ** step;
      if (evaluateTaper(candidateM) >= topTaper) levelM = candidateM;
    }
    return levelM;
  }

  /** The integral of the squared polynomial from `levelM` to the tip. */
  function integrateAbove(levelM: number): number {
    const terms = listTerms(levelM);
    let sum = 0;
    terms.forEach((first, row) =>
      terms.forEach(
        (second, column) => (sum += (first * second) / (TAPER_EXPONENTS[row] + TAPER_EXPONENTS[column] + 1)),
      ),
    );
    return sum * (1 - levelM / heightM);
  }

  const sawlogTopM = fitSawlogs(findLevelM(sawlogTopDiameterCm));
  const usableTopM = findLevelM(PULPWOOD_TOP_DIAMETER_CM);
  const pulpwoodTopM = usableTopM - sawlogTopM >= MIN_PULPWOOD_LENGTH_M ? usableTopM : sawlogTopM;
  const [total, aboveSawlogs, abovePulpwood] = [0, sawlogTopM, pulpwoodTopM].map(integrateAbove);
  return { sawlogShare: 1 - aboveSawlogs / total, pulpwoodShare: (aboveSawlogs - abovePulpwood) / total };
}
