import { projectToWorld } from '@latvus/domain/geometry/webMercator.ts';

import { createPointIndex, type Point } from '../math/pointIndex.ts';
import { calculateMedian } from '../math/statistics.ts';
import { convertWorldToLocal, createLocalFrame, type LocalFrame } from './localFrame.ts';
import type { Photo } from './photoMetadata.ts';

const MAX_MAP_LATITUDE = 85;
const MAX_RADIUS_M = 10_000;
const MAX_NEIGHBOUR_DISTANCE_M = 500;

/** The photos of one site in capture order, with their GPS positions in `frame`. */
export interface Survey {
  frame: LocalFrame;
  photos: Photo[];
  positions: Point[];
}

const { compare: compareText } = new Intl.Collator('en', { numeric: true });

function compareCaptureOrder(first: Photo, second: Photo): number {
  return compareText(first.takenAt ?? '', second.takenAt ?? '') || compareText(first.fileName, second.fileName);
}

/** Excludes photos that are off the map, or far from the median or all others. `allPhotos` must not be empty. */
export function createSurvey(allPhotos: Photo[]): Survey {
  const frame = createLocalFrame([
    calculateMedian(allPhotos.map((photo) => photo.longitude)),
    calculateMedian(allPhotos.map((photo) => photo.latitude)),
  ]);
  const locatePhoto = (photo: Photo): Point =>
    convertWorldToLocal(frame, projectToWorld([photo.longitude, photo.latitude]));
  const pointIndex = createPointIndex(allPhotos.map(locatePhoto));
  const photos = allPhotos.toSorted(compareCaptureOrder).filter((photo) => {
    if (Math.abs(photo.latitude) > MAX_MAP_LATITUDE) return false;
    const [x, y] = locatePhoto(photo);
    return Math.hypot(x, y) < MAX_RADIUS_M && pointIndex.neighbors(x, y, 2, MAX_NEIGHBOUR_DISTANCE_M).length === 2;
  });
  return { frame, photos, positions: photos.map(locatePhoto) };
}
