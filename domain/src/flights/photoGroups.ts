import type { Position } from 'geojson';
import { z } from 'zod';

import { calculateBounds, clampToBounds } from '../geometry/bounds.ts';
import { calculateDistanceM } from '../geometry/distance.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { groupByKey } from '../utils/groupByKey.ts';
import { createFlightPlane } from './flightPlane.ts';

// Photos in adjacent cells are of one site. Flight lines are at most 90 m apart.
const SITE_CELL_SIZE_M = 150;
const MAX_NEAR_DISTANCE_M = 150;
// Longer than a battery change.
const MAX_SESSION_GAP_MS = 30 * 60_000;

/** Parses EXIF's DateTimeOriginal to YYYY-MM-DDTHH:mm:ss, or to null. */
export const cameraTimeSchema = z
  .string()
  .transform((text) => text.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T').slice(0, 19))
  .pipe(z.iso.datetime({ local: true, precision: 0 }))
  .nullable()
  .catch(null);

export interface LocatedPhoto {
  position: Position;
  /** Camera clock, without a time zone. */
  takenAt: string | null;
}

/** The photos of one session at one site. */
export interface PhotoGroup<Photo extends LocatedPhoto = LocatedPhoto> {
  /** In capture order; not empty. */
  photos: Photo[];
  /** From the site to the planned area; null when it is near. */
  distanceM: number | null;
  /** Whether the site is near the plan or, when none is, the largest. Equal for all sessions of a site. */
  isSuggested: boolean;
}

function splitBySite<Photo extends LocatedPhoto>(photos: readonly Photo[], area: AreaGeometry): Photo[][] {
  const { project } = createFlightPlane(calculateBounds(area));
  const getCell = ({ position }: Photo): number[] =>
    project(position).map((offsetM) => Math.floor(offsetM / SITE_CELL_SIZE_M));
  const unvisitedCells = groupByKey(photos, (photo) => getCell(photo).join());
  const sites: Photo[][] = [];
  for (const [firstKey, firstCell] of unvisitedCells) {
    unvisitedCells.delete(firstKey);
    const siteCells = [firstCell];
    for (const [photo] of siteCells) {
      const [x, y] = getCell(photo);
      for (const key of [x - 1, x, x + 1].flatMap((column) => [y - 1, y, y + 1].map((row) => `${column},${row}`))) {
        const cell = unvisitedCells.get(key);
        if (cell) siteCells.push(cell);
        unvisitedCells.delete(key);
      }
    }
    sites.push(siteCells.flat());
  }
  return sites;
}

function splitBySession<Photo extends LocatedPhoto>(photos: Photo[]): Photo[][] {
  const sessions: Photo[][] = [];
  let previousTimeMs = -Infinity;
  const timedPhotos = photos.map((photo) => ({ photo, timeMs: photo.takenAt ? Date.parse(`${photo.takenAt}Z`) : 0 }));
  for (const { photo, timeMs } of timedPhotos.sort((first, second) => first.timeMs - second.timeMs)) {
    if (timeMs - previousTimeMs > MAX_SESSION_GAP_MS) sessions.push([]);
    sessions[sessions.length - 1].push(photo);
    previousTimeMs = timeMs;
  }
  return sessions;
}

/** Groups `photos` by site and then by time. The sites near `area` come first, and larger sites before smaller. */
export function groupPhotos<Photo extends LocatedPhoto>(
  photos: readonly Photo[],
  area: AreaGeometry,
): PhotoGroup<Photo>[] {
  const bounds = calculateBounds(area);
  return splitBySite(photos, area)
    .map((sitePhotos) => {
      const distanceM = sitePhotos.reduce(
        (leastM, { position }) => Math.min(leastM, calculateDistanceM(position, clampToBounds(position, bounds))),
        Infinity,
      );
      return { sitePhotos, distanceM, isNear: distanceM <= MAX_NEAR_DISTANCE_M };
    })
    .sort(
      (first, second) =>
        Number(second.isNear) - Number(first.isNear) || second.sitePhotos.length - first.sitePhotos.length,
    )
    .flatMap(({ sitePhotos, distanceM, isNear }, siteIndex) =>
      splitBySession(sitePhotos).map((sessionPhotos) => ({
        photos: sessionPhotos,
        distanceM: isNear ? null : distanceM,
        isSuggested: isNear || siteIndex === 0,
      })),
    );
}
