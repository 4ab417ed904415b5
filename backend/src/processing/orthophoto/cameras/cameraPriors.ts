import { RADIANS_PER_DEGREE } from '@latvus/domain/geometry/ellipsoid.ts';

import { FEATURE_IMAGE_SIDE_PX } from '../features/extractFeatures.ts';
import { type ImageSize, limitSize } from '../photos/decodePhoto.ts';
import type { Survey } from '../photos/survey.ts';

/** A 25 mm equivalent lens. In vertical photos an error in this value scales heights, not positions. */
const DEFAULT_FOCAL_RATIO = 0.7;
const MAX_LENS_COUNT = 16;
/** Longer than a turn between flight lines, and shorter than a battery change. */
const MAX_SORTIE_GAP_MS = 60_000;

/** What the tags say about a camera. The size is in feature pixels. */
export interface CameraPrior extends ImageSize {
  x: number;
  y: number;
  z: number | null;
  /** Barometric height above the take-off point. */
  relativeAltitudeM: number | null;
  headingRad: number;
  /** From straight down towards the top edge. */
  pitchRad: number;
  focalPx: number;
  /** Cameras with the same index share their focal length correction and distortion. */
  lensIndex: number;
  /** Increases after each pause in which the drone may have landed, and so reset its barometer. */
  sortieIndex: number;
}

/** Direction of the straighter of the legs before and after the photo, so that line ends ignore the turn. */
function calculateFlightHeading({ positions }: Survey, index: number): number {
  const calculateLegHeading = (start: number): number => {
    const [from, to] = [positions[start], positions[start + 1]];
    return from && to ? Math.atan2(to[0] - from[0], from[1] - to[1]) : NaN;
  };
  const [earlier, before, after] = [-2, -1, 0].map((offset) => calculateLegHeading(index + offset));
  return Math.cos(earlier - before) > 0.9 || Number.isNaN(after) ? before : after;
}

export function createCameraPriors(survey: Survey): CameraPrior[] {
  const lensIndices = new Map<string, number>();
  const timesMs = survey.photos.map(({ takenAt }) => (takenAt ? Date.parse(`${takenAt}Z`) : NaN));
  let sortieIndex = 0;
  return survey.photos.map((photo, index) => {
    if (timesMs[index] - timesMs[index - 1] > MAX_SORTIE_GAP_MS) sortieIndex++;
    const size = limitSize(photo, FEATURE_IMAGE_SIDE_PX);
    const lensKey = `${photo.cameraModel} ${photo.focalRatio}`;
    const lensIndex = lensIndices.get(lensKey) ?? Math.min(lensIndices.size, MAX_LENS_COUNT - 1);
    lensIndices.set(lensKey, lensIndex);
    return {
      ...size,
      x: survey.positions[index][0],
      y: survey.positions[index][1],
      z: photo.altitudeM === null ? null : -photo.altitudeM,
      relativeAltitudeM: photo.relativeAltitudeM,
      headingRad:
        photo.headingDeg === null ? calculateFlightHeading(survey, index) : photo.headingDeg * RADIANS_PER_DEGREE,
      pitchRad: (photo.pitchDeg ?? 0) * RADIANS_PER_DEGREE,
      focalPx: (photo.focalRatio ?? DEFAULT_FOCAL_RATIO) * Math.max(size.widthPx, size.heightPx),
      lensIndex,
      sortieIndex,
    };
  });
}
