import { SQUARE_METRES_PER_HECTARE } from '../geometry/area.ts';
import type { Compartment } from '../records/compartment.ts';

export interface MeanHeight {
  heightM: number;
  source: 'raster' | 'entered';
}

export function calculateCurrentAge(
  { ageYears, inventoryYear }: Pick<Compartment, 'ageYears' | 'inventoryYear'>,
  currentYear: number,
): number | null {
  return ageYears === null ? null : ageYears + Math.max(0, currentYear - (inventoryYear ?? currentYear));
}

/** The raster mean, unless its scan predates the last final felling at `felledAt`; otherwise the entered height. */
export function getMeanHeight(compartment: Compartment, felledAt: string | null): MeanHeight | null {
  const { rasterHeightM, rasterAcquiredAt, meanHeightM } = compartment;
  const isScanCurrent = felledAt === null || (rasterAcquiredAt !== null && rasterAcquiredAt > felledAt);
  if (rasterHeightM !== null && isScanCurrent) return { heightM: rasterHeightM, source: 'raster' };
  return meanHeightM === null ? null : { heightM: meanHeightM, source: 'entered' };
}

/** An unknown volumeM3Ha counts as 0. */
export function calculateStandingVolumeM3(compartments: readonly Compartment[]): number {
  const total = compartments.reduce((sum, { areaM2, volumeM3Ha }) => sum + areaM2 * (volumeM3Ha ?? 0), 0);
  return total / SQUARE_METRES_PER_HECTARE;
}
