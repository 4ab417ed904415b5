import { randomNormal } from 'd3-random';

import { calculateLineSpacingM, calculatePhotoIntervalM } from '@latvus/domain/flights/photoSpacing.ts';

import type { Extent, ScenePoint } from '../scene/coordinates.ts';
import { sampleGrid } from '../scene/grid.ts';
import { createRandomSource } from '../scene/random.ts';
import { getTerrain } from '../scene/terrain.ts';
import { type Camera, createRotation } from './cameraModel.ts';

export const SURVEY_SETTINGS = { altitudeM: 110, frontOverlapPct: 80, sideOverlapPct: 75 };

const ATTITUDE_SIGMA = Math.PI / 180;
// A real lens differs slightly from the nominal 24 mm equivalent in its EXIF.
const FOCAL_LENGTH_RATIO = (24 / 36) * 1.005;

/** Prefers a nearly square block whose last line is complete. */
function chooseLineCount(photoCount: number, intervalToSpacingRatio: number): number {
  const squareLineCount = Math.ceil(Math.sqrt(photoCount * intervalToSpacingRatio));
  const candidates = [0, 1, -1, 2, -2].map((offset) => squareLineCount + offset);
  return candidates.find((lineCount) => lineCount > 2 && photoCount % lineCount === 0) ?? squareLineCount;
}

/** True poses along north–south lines around `center`, in flight order, and the extent that the lines span. */
export function createSurveyCameras(
  center: ScenePoint,
  photoCount: number,
  widthPx = 1600,
): { cameras: Camera[]; extent: Extent } {
  const { altitudeM, frontOverlapPct, sideOverlapPct } = SURVEY_SETTINGS;
  const spacingM = calculateLineSpacingM(altitudeM, sideOverlapPct);
  const intervalM = calculatePhotoIntervalM(altitudeM, frontOverlapPct);
  const lineCount = chooseLineCount(photoCount, intervalM / spacingM);
  const photosPerLine = Math.ceil(photoCount / lineCount);
  const west = center[0] - (lineCount * spacingM) / 2;
  const south = center[1] - (photosPerLine * intervalM) / 2;
  const elevationM = sampleGrid(getTerrain().elevationM, ...center) + altitudeM;
  const drawNormal = randomNormal.source(createRandomSource(30))();

  const cameras = Array.from({ length: photoCount }, (_, photoIndex) => {
    const lineIndex = Math.floor(photoIndex / photosPerLine);
    const isNorthbound = lineIndex % 2 === 0;
    const stepIndex = isNorthbound ? photoIndex % photosPerLine : photosPerLine - 1 - (photoIndex % photosPerLine);
    const yaw = (isNorthbound ? 0 : Math.PI) + 2 * ATTITUDE_SIGMA * drawNormal();
    return {
      x: west + (lineIndex + 0.5) * spacingM + 0.6 * drawNormal(),
      y: south + (stepIndex + 0.5) * intervalM + 0.6 * drawNormal(),
      elevationM: elevationM + 0.4 * drawNormal(),
      rotation: createRotation(yaw, ATTITUDE_SIGMA * drawNormal(), ATTITUDE_SIGMA * drawNormal()),
      widthPx,
      heightPx: Math.round(widthPx / 1.5),
      focalLengthPx: widthPx * FOCAL_LENGTH_RATIO,
    };
  });
  return {
    cameras,
    extent: { west, south, east: west + lineCount * spacingM, north: south + photosPerLine * intervalM },
  };
}
