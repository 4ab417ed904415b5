import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PROPERTY_OPTIONS } from '../geometry/test/shapes.ts';
import { calculateStemsPerHa, calculateStratumVolumes } from './stratumVolume.ts';

test.each([
  ['pine', 14, 26, 21, 138.2, 312, 108.3, [0.8, 0.8, 0.63, 0.3]],
  ['spruce', 20, 24, 20, 190.9, 592, 132.5, [0.98, 0.98, 0.9, 0.9]],
  ['birch', 6, 20, 19, 52.3, 235, 18.4, [0.68, 0.68, 0.3, 0.3]],
])(
  'the worked example for %s',
  (species, basalAreaM2Ha, meanDiameterCm, meanHeightM, volumeM3Ha, stemsPerHa, sawlogSizedM3Ha, qualityFactors) => {
    const stratum = { species, basalAreaM2Ha, meanDiameterCm, meanHeightM };
    expect(calculateStemsPerHa(stratum)).toBeCloseTo(stemsPerHa, 0);
    [null, 4, 5, 7].forEach((fertilityClass, index) => {
      const volumes = calculateStratumVolumes(stratum, fertilityClass);
      expect(volumes.volumeM3Ha).toBeCloseTo(volumeM3Ha, 1);
      expect(volumes.sawlogM3Ha / qualityFactors[index]).toBeCloseTo(sawlogSizedM3Ha, 1);
    });
  },
);

test('a stratum under 3 m has no volume', () => {
  const stratum = { species: 'pine', basalAreaM2Ha: 2, meanDiameterCm: 3, meanHeightM: 2.9 };
  expect(calculateStratumVolumes(stratum, null)).toEqual({ volumeM3Ha: 0, sawlogM3Ha: 0, pulpwoodM3Ha: 0 });
});

test('for any dimensions the assortments are finite, not negative and within the volume', () => {
  const createTenths = (maximum) => fc.nat(maximum * 10).map((value) => value / 10);
  const strata = fc.record({
    species: fc.constantFrom('pine', 'spruce', 'birch', 'other'),
    basalAreaM2Ha: createTenths(200),
    meanDiameterCm: createTenths(150),
    meanHeightM: createTenths(60),
  });
  fc.assert(
    fc.property(strata, (stratum) => {
      const { volumeM3Ha, sawlogM3Ha, pulpwoodM3Ha } = calculateStratumVolumes(stratum, null);
      expect(Number.isFinite(volumeM3Ha)).toBe(true);
      expect(Math.min(sawlogM3Ha, pulpwoodM3Ha)).toBeGreaterThanOrEqual(0);
      expect(sawlogM3Ha + pulpwoodM3Ha).toBeLessThanOrEqual(volumeM3Ha);
    }),
    PROPERTY_OPTIONS,
  );
});
