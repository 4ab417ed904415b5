import type { Bounds } from '../geometry/geometrySchemas.ts';
import type { ProcessingReport } from '../records/processingReport.ts';

/** From the worst. `uncertainPosition` is a coherent mosaic that may be displaced as a whole. */
const RESULT_QUALITIES = ['approximate', 'uncertainPosition', 'aligned'] as const;
const MIN_RETAINED_FRACTION = 0.8;

interface FlightResult {
  report: ProcessingReport;
  bounds: Bounds;
}

export function getResultQuality({ quality, gpsResidualM }: ProcessingReport): (typeof RESULT_QUALITIES)[number] {
  return quality === 'approximate' && gpsResidualM !== null ? 'uncertainPosition' : quality;
}

function calculateCoveredFraction([west, south, east, north]: Bounds, cover: Bounds): number {
  const width = Math.max(0, Math.min(east, cover[2]) - Math.max(west, cover[0]));
  const height = Math.max(0, Math.min(north, cover[3]) - Math.max(south, cover[1]));
  return (width * height) / ((east - west) * (north - south));
}

/** What `next` would lose by replacing `current`, or null. Less ground is no loss after photos were removed. */
export function findResultRegression(current: FlightResult, next: FlightResult): 'quality' | 'coverage' | null {
  const [currentRank, nextRank] = [current, next].map(({ report }) =>
    RESULT_QUALITIES.indexOf(getResultQuality(report)),
  );
  if (nextRank < currentRank) return 'quality';
  if (currentRank === 0 || next.report.photoCount < current.report.photoCount) return null;
  const retainedFraction = Math.min(
    next.report.usedPhotoCount / current.report.usedPhotoCount,
    calculateCoveredFraction(current.bounds, next.bounds),
  );
  return retainedFraction < MIN_RETAINED_FRACTION ? 'coverage' : null;
}
