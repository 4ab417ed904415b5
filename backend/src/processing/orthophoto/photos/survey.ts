import { calculateWorldWidthM, projectToWorld } from '@latvus/domain/geometry/webMercator.ts';

import { createDisjointSets, mergeSets } from '../math/disjointSets.ts';
import { createPointIndex, type Point } from '../math/pointIndex.ts';
import { calculateMedian } from '../math/statistics.ts';
import { convertWorldToLocal, createLocalFrame, type LocalFrame } from './localFrame.ts';
import { MAX_TILT_DEG, type Photo } from './photoMetadata.ts';

const MAX_MAP_LATITUDE = 85;
const MAX_RADIUS_M = 10_000;
const MAX_SITE_GAP_M = 1000;
/** Fewer photos are test shots, which are left out. */
const MIN_SITE_PHOTO_COUNT = 6;
const MAX_NEIGHBOUR_DISTANCE_M = 500;
/** Half of the shortest photo interval that a plan can have. */
const MAX_HOVER_DISTANCE_M = 1.5;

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

/**
 * A timer also takes photos on the ground, in the climb and in transit. Excludes those that were taken standing still
 * or look forward, unless that leaves no more than `minCount`. `photos` are in capture order.
 */
function excludeTransitPhotos(photos: Photo[], locatePhoto: (photo: Photo) => Point, minCount: number): Photo[] {
  const points = photos.map(locatePhoto);
  const isHovering = (index: number): boolean =>
    points
      .slice(Math.max(0, index - 1), index + 2)
      .every(([x, y]) => Math.hypot(x - points[index][0], y - points[index][1]) < MAX_HOVER_DISTANCE_M);
  const surveyPhotos = photos.filter((photo, index) => !isHovering(index) && (photo.pitchDeg ?? 0) < MAX_TILT_DEG);
  return surveyPhotos.length > minCount ? surveyPhotos : photos;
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
  const sitePhotos = allPhotos.toSorted(compareCaptureOrder).filter((photo) => {
    if (Math.abs(photo.latitude) > MAX_MAP_LATITUDE) return false;
    const [x, y] = locatePhoto(photo);
    return Math.hypot(x, y) < MAX_RADIUS_M && pointIndex.neighbors(x, y, 2, MAX_NEIGHBOUR_DISTANCE_M).length === 2;
  });
  const photos = excludeTransitPhotos(sitePhotos, locatePhoto, allPhotos.length / 2);
  return { frame, photos, positions: photos.map(locatePhoto) };
}

/** The photo count of each group of at least MIN_SITE_PHOTO_COUNT photos that is far from the others, largest first. */
export function countPhotosBySite(photos: Photo[]): number[] {
  const parents = createDisjointSets(photos.length);
  const points = photos.map(({ longitude, latitude }) => projectToWorld([longitude, latitude]));
  points.forEach(([x, y], index) => {
    const maxGap = MAX_SITE_GAP_M / calculateWorldWidthM(photos[index].latitude);
    for (let other = 0; other < index; other++) {
      if ((points[other][0] - x) ** 2 + (points[other][1] - y) ** 2 < maxGap ** 2) mergeSets(parents, index, other);
    }
  });
  return Array.from(parents, (parent) => -parent)
    .filter((photoCount) => photoCount >= MIN_SITE_PHOTO_COUNT)
    .sort((first, second) => second - first);
}
