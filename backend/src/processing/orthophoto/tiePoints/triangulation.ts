import { RADIANS_PER_DEGREE } from '@latvus/domain/geometry/ellipsoid.ts';

import type { Point } from '../math/pointIndex.ts';
import { factorizeMatrix3, substituteBackward, substituteForward, type Vector3 } from '../math/vector3.ts';
import { calculateRay, type Camera, projectPoint } from '../cameras/camera.ts';
import { filterTracks, listObservations, type Tracks } from '../matching/tracks.ts';

/** Rays that are closer to parallel than 2° give no usable height. */
const MAX_RAY_COSINE = Math.cos(2 * RADIANS_PER_DEGREE);
const MAX_REMOVED_OBSERVATION_COUNT = 3;

export interface TiePoints {
  tracks: Tracks;
  /** (x, y, z) of each track in the local frame. */
  positions: Float64Array;
}

const normalMatrix = new Float64Array(6);
const position = new Float64Array(3);
const projection: Point = [NaN, NaN];

function hasParallax(rays: Vector3[]): boolean {
  const first = rays[0];
  return rays.some((ray) => ray[0] * first[0] + ray[1] * first[1] + ray[2] * first[2] < MAX_RAY_COSINE);
}

/** Sets `position` to the point with the least squared distance to the rays. */
function intersectRays(cameras: Camera[], rays: Vector3[]): void {
  normalMatrix.fill(0);
  position.fill(0);
  rays.forEach((ray, index) => {
    const { center } = cameras[index];
    const distance = ray[0] * center[0] + ray[1] * center[1] + ray[2] * center[2];
    for (let row = 0, offset = 0; row < 3; row++) {
      position[row] += center[row] - distance * ray[row];
      for (let column = 0; column <= row; column++) normalMatrix[offset++] -= ray[row] * ray[column];
      normalMatrix[offset - 1] += 1;
    }
  });
  factorizeMatrix3(normalMatrix);
  substituteForward(normalMatrix, position, 0);
  substituteBackward(normalMatrix, position, 0);
}

/** Sets `position` and returns the observations that agree with it, or none. */
function triangulateTrack(allCameras: Camera[], tracks: Tracks, trackIndex: number, maxErrorPx: number): number[] {
  const { cameraIndices, imagePoints } = tracks;
  const observations = listObservations(tracks, trackIndex);
  const cameras = observations.map((observation) => allCameras[cameraIndices[observation]]);
  const rays = observations.map((observation, index) =>
    calculateRay(cameras[index], imagePoints[2 * observation], imagePoints[2 * observation + 1]),
  );
  for (let removedCount = 0; removedCount <= MAX_REMOVED_OBSERVATION_COUNT && hasParallax(rays); removedCount++) {
    intersectRays(cameras, rays);
    let worstIndex = -1;
    let worstError = maxErrorPx ** 2;
    observations.forEach((observation, index) => {
      projectPoint(cameras[index], position[0], position[1], position[2], projection);
      const errorX = projection[0] - imagePoints[2 * observation];
      const errorY = projection[1] - imagePoints[2 * observation + 1];
      if (errorX * errorX + errorY * errorY <= worstError) return;
      worstIndex = index;
      worstError = errorX * errorX + errorY * errorY;
    });
    if (worstIndex < 0) return observations;
    for (const list of [observations, cameras, rays]) list.splice(worstIndex, 1);
  }
  return [];
}

/** Triangulates each track, dropping observations and tracks whose reprojection error exceeds `maxErrorPx`. */
export function triangulateTracks(cameras: Camera[], allTracks: Tracks, maxErrorPx: number): TiePoints {
  const positions = new Float64Array(3 * allTracks.offsets.length);
  let count = 0;
  const tracks = filterTracks(allTracks, (trackIndex) => {
    const observations = triangulateTrack(cameras, allTracks, trackIndex, maxErrorPx);
    if (observations.length > 0) positions.set(position, 3 * count++);
    return observations;
  });
  return { tracks, positions: positions.subarray(0, 3 * count) };
}
