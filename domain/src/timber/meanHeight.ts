import { getCompletionTime } from './cuttingHistory.ts';
import type { StandingTimber } from './standingTimber.ts';

export interface MeanHeight {
  heightM: number;
  source: 'raster' | 'entered';
}

/** The harvest rule's height: the raster mean, unless its scan predates the last final felling; else the entered one. */
export function getMeanHeight({ compartment, lastFelling, meanHeightM }: StandingTimber): MeanHeight | null {
  const { rasterHeightM, rasterAcquiredAt } = compartment;
  const isScanCurrent = lastFelling === null || (rasterAcquiredAt ?? '') > getCompletionTime(lastFelling);
  if (rasterHeightM !== null && isScanCurrent) return { heightM: rasterHeightM, source: 'raster' };
  return meanHeightM === null ? null : { heightM: meanHeightM, source: 'entered' };
}

/** An entered height without a date counts as older than any scan. */
export function isScanNewer(timber: StandingTimber): boolean {
  const { heightEnteredAt, rasterAcquiredAt } = timber.compartment;
  const isEnteredLater = timber.meanHeightM !== null && (heightEnteredAt ?? '') > (rasterAcquiredAt ?? '');
  return getMeanHeight(timber)?.source === 'raster' && !isEnteredLater;
}
