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

/** The area that all of `boundsList` share, in square degrees. */
function calculateSharedArea(...boundsList: Bounds[]): number {
  const [width, height] = [0, 1].map(
    (axis) =>
      Math.min(...boundsList.map((bounds) => bounds[axis + 2])) - Math.max(...boundsList.map((bounds) => bounds[axis])),
  );
  return Math.max(0, width) * Math.max(0, height);
}

/** What `next` would lose by replacing `current`, or null. With fewer photos, ground outside `plannedBounds` is no loss. */
export function findResultRegression(
  current: FlightResult,
  next: FlightResult,
  plannedBounds: Bounds,
): 'quality' | 'coverage' | null {
  const [currentRank, nextRank] = [current, next].map(({ report }) =>
    RESULT_QUALITIES.indexOf(getResultQuality(report)),
  );
  if (nextRank < currentRank) return 'quality';
  if (currentRank === 0) return null;
  const hasFewerPhotos = next.report.photoCount < current.report.photoCount;
  const requiredBounds = hasFewerPhotos ? [current.bounds, plannedBounds] : [current.bounds];
  const requiredArea = calculateSharedArea(...requiredBounds);
  const retainedFraction = Math.min(
    hasFewerPhotos ? 1 : next.report.usedPhotoCount / current.report.usedPhotoCount,
    requiredArea === 0 ? 1 : calculateSharedArea(...requiredBounds, next.bounds) / requiredArea,
  );
  return retainedFraction < MIN_RETAINED_FRACTION ? 'coverage' : null;
}
