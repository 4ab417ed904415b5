import type { Species } from '../records/compartment.ts';

export interface SpeciesParameters {
  /** Shape of the Weibull distribution of basal area over diameter. */
  weibullShape: number;
  /** Näslund's height curve: h − 1.3 ∝ (d / (p + q·d))^m. */
  heightCurve: { p: number; q: number; m: number };
  /** Laasasenaho (1982): v in dm³ = a · d^b · k^d · h^e · (h − 1.3)^f. */
  volumeFunction: { a: number; b: number; k: number; e: number; f: number };
  /** Laasasenaho's taper curve: the coefficients of TAPER_EXPONENTS. */
  taperCoefficients: readonly number[];
  sawlogTopDiameterCm: number;
  /** The share of sawlog-sized wood that is of sawlog quality, in fertility classes 1–4, 5–6 and 7–8. */
  qualityFactors: readonly [number, number, number];
}

export const TAPER_EXPONENTS = [1, 2, 3, 5, 8, 13, 21, 34];

const PINE: SpeciesParameters = {
  weibullShape: 5,
  heightCurve: { p: 0.894, q: 0.185, m: 2 },
  volumeFunction: { a: 0.036089, b: 2.01395, k: 0.99676, e: 2.07025, f: -1.07209 },
  taperCoefficients: [2.1288, -0.63157, -1.6082, 2.4886, -2.4147, 2.3619, -1.7539, 1.0817],
  sawlogTopDiameterCm: 15,
  qualityFactors: [0.8, 0.63, 0.3],
};

const SPRUCE: SpeciesParameters = {
  weibullShape: 3.8,
  heightCurve: { p: 1.811, q: 0.308, m: 3 },
  volumeFunction: { a: 0.022927, b: 1.91505, k: 0.99146, e: 2.82541, f: -1.53547 },
  taperCoefficients: [2.3366, -3.2684, 3.6513, -2.2608, 0, 2.1501, -2.7412, 1.8876],
  sawlogTopDiameterCm: 16,
  qualityFactors: [0.98, 0.9, 0.9],
};

const BIRCH: SpeciesParameters = {
  weibullShape: 4.5,
  heightCurve: { p: 0.898, q: 0.242, m: 2 },
  volumeFunction: { a: 0.011197, b: 2.10253, k: 0.986, e: 3.98519, f: -2.659 },
  taperCoefficients: [0.93838, 4.106, -7.8517, 7.8993, -7.5018, 6.3863, -4.3918, 2.1604],
  sawlogTopDiameterCm: 18,
  qualityFactors: [0.68, 0.3, 0.3],
};

export function getSpeciesParameters(species: Species): SpeciesParameters {
  return species === 'pine' ? PINE : species === 'spruce' ? SPRUCE : BIRCH;
}

/** An unknown `fertilityClass` counts as 1–4. */
export function getQualityFactor(species: Species, fertilityClass: number | null): number {
  const index = fertilityClass === null || fertilityClass <= 4 ? 0 : fertilityClass <= 6 ? 1 : 2;
  return getSpeciesParameters(species).qualityFactors[index];
}
