import type { Species } from '../records/compartment.ts';
import { getQualityFactor, getSpeciesParameters, type SpeciesParameters } from './speciesParameters.ts';
import { BREAST_HEIGHT_M, calculateAssortmentShares, type Tree } from './stemBucking.ts';

const TREE_COUNT = 10;
export const MIN_TREE_HEIGHT_M = 3;

interface StratumDimensions {
  species: Species;
  basalAreaM2Ha: number;
  /** Of the median tree by basal area. */
  meanDiameterCm: number;
  meanHeightM: number;
}

export interface TimberVolumes {
  volumeM3Ha: number;
  sawlogM3Ha: number;
  pulpwoodM3Ha: number;
}

function scaleToMean(values: readonly number[], mean: number): number[] {
  const factor = (mean * values.length) / values.reduce((sum, value) => sum + value);
  return values.map((value) => value * factor);
}

/** Each diameter stands for a tenth of the basal area. */
function listDiametersCm(meanDiameterCm: number, { weibullShape }: SpeciesParameters): number[] {
  const quantiles = Array.from(
    { length: TREE_COUNT },
    (_, index) => (-Math.log(1 - (index + 0.5) / TREE_COUNT)) ** (1 / weibullShape),
  );
  return scaleToMean(quantiles, meanDiameterCm);
}

function listTrees({ meanDiameterCm, meanHeightM }: StratumDimensions, parameters: SpeciesParameters): Tree[] {
  const { p, q, m } = parameters.heightCurve;
  const diametersCm = listDiametersCm(meanDiameterCm, parameters);
  const curveValues = diametersCm.map((diameterCm) => (diameterCm / (p + q * diameterCm)) ** m);
  return scaleToMean(curveValues, meanHeightM - BREAST_HEIGHT_M).map((lengthM, index) => ({
    diameterCm: diametersCm[index],
    heightM: Math.max(MIN_TREE_HEIGHT_M, BREAST_HEIGHT_M + lengthM),
  }));
}

function countRepresentedStems(basalAreaM2Ha: number, diameterCm: number): number {
  return basalAreaM2Ha / TREE_COUNT / (Math.PI * (diameterCm / 200) ** 2);
}

function calculateTreeVolumeM3({ diameterCm: d, heightM: h }: Tree, { volumeFunction }: SpeciesParameters): number {
  const { a, b, k, e, f } = volumeFunction;
  return (a * d ** b * k ** d * h ** e * (h - BREAST_HEIGHT_M) ** f) / 1000;
}

/** `meanDiameterCm` must be positive. */
export function calculateStemsPerHa({
  species,
  basalAreaM2Ha,
  meanDiameterCm,
}: Omit<StratumDimensions, 'meanHeightM'>): number {
  return listDiametersCm(meanDiameterCm, getSpeciesParameters(species)).reduce(
    (sum, diameterCm) => sum + countRepresentedStems(basalAreaM2Ha, diameterCm),
    0,
  );
}

/** Sawlog-sized wood that lacks the quality counts as pulpwood. Strata under 3 m have no volume. */
export function calculateStratumVolumes(stratum: StratumDimensions, fertilityClass: number | null): TimberVolumes {
  const volumes = { volumeM3Ha: 0, sawlogM3Ha: 0, pulpwoodM3Ha: 0 };
  if (stratum.meanHeightM < MIN_TREE_HEIGHT_M || stratum.meanDiameterCm === 0) return volumes;
  const parameters = getSpeciesParameters(stratum.species);
  const qualityFactor = getQualityFactor(stratum.species, fertilityClass);
  for (const tree of listTrees(stratum, parameters)) {
    const volumeM3Ha =
      countRepresentedStems(stratum.basalAreaM2Ha, tree.diameterCm) * calculateTreeVolumeM3(tree, parameters);
    const { sawlogShare, pulpwoodShare } = calculateAssortmentShares(tree, parameters);
    volumes.volumeM3Ha += volumeM3Ha;
    volumes.sawlogM3Ha += volumeM3Ha * sawlogShare * qualityFactor;
    volumes.pulpwoodM3Ha += volumeM3Ha * (pulpwoodShare + sawlogShare * (1 - qualityFactor));
  }
  return volumes;
}
