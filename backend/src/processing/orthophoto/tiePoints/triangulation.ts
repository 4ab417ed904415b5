import { RADIANS_PER_DEGREE } from '@latvus/domain/geometry/ellipsoid.ts';

import type { Point } from '../math/pointIndex.ts';
import { calculateMedian } from '../math/statistics.ts';
import { factorizeMatrix3, substituteBackward, substituteForward, type Vector3 } from '../math/vector3.ts';
import { calculateRay, type Camera, projectPoint } from '../cameras/camera.ts';
import { filterTracks, type Tracks } from '../matching/tracks.ts';

/** Rays that are closer to parallel than 2° give no usable height. */
const MAX_RAY_COSINE = Math.cos(2 * RADIANS_PER_DEGREE);
const MAX_REMOVED_OBSERVATION_COUNT = 3;

export interface TiePoints {
  tracks: Tracks;
  /** (x, y, z) of each track in the local frame. */
  positions: Float64Array;
}

interface Ray {
  observation: number;
  camera: Camera;
  direction: Vector3;
}

const normalMatrix = new Float64Array(6);
const position = new Float64Array(3);
const projection: Point = [NaN, NaN];

function hasParallax(rays: Ray[]): boolean {
  const first = rays[0].direction;
  return rays.some(
    ({ direction }) => direction[0] * first[0] + direction[1] * first[1] + direction[2] * first[2] < MAX_RAY_COSINE,
  );
}

/** Sets `position` to the point with the least squared distance to the rays. */
function intersectRays(rays: Ray[]): void {
  normalMatrix.fill(0);
  position.fill(0);
  for (const { camera, direction } of rays) {
    const { center } = camera;
    const distance = direction[0] * center[0] + direction[1] * center[1] + direction[2] * center[2];
    for (let row = 0, offset = 0; row < 3; row++) {
      position[row] += center[row] - distance * direction[row];
      for (let column = 0; column <= row; column++) normalMatrix[offset++] -= direction[row] * direction[column];
      normalMatrix[offset - 1] += 1;
    }
  }
  factorizeMatrix3(normalMatrix);
  substituteForward(normalMatrix, position, 0);
  substituteBackward(normalMatrix, position, 0);
}

/** Squared distance in pixels from the projection of `position` to `observation`. */
function calculateSquaredError(camera: Camera, imagePoints: Float32Array, observation: number): number {
  projectPoint(camera, position[0], position[1], position[2], projection);
  const errorX = projection[0] - imagePoints[2 * observation];
  const errorY = projection[1] - imagePoints[2 * observation + 1];
  return errorX * errorX + errorY * errorY;
}

/** Index of the ray with the largest reprojection error at `position`, or -1 when none exceeds `maxErrorPx`. */
function findOutlier(rays: Ray[], imagePoints: Float32Array, maxErrorPx: number): number {
  let worstIndex = -1;
  let worstError = maxErrorPx * maxErrorPx;
  for (let index = 0; index < rays.length; index++) {
    const squaredError = calculateSquaredError(rays[index].camera, imagePoints, rays[index].observation);
    if (squaredError <= worstError) continue;
    worstIndex = index;
    worstError = squaredError;
  }
  return worstIndex;
}

/** Sets `position` and returns the rays that agree with it, or none. */
function triangulateTrack(cameras: Camera[], tracks: Tracks, trackIndex: number, maxErrorPx: number): Ray[] {
  const { offsets, cameraIndices, imagePoints } = tracks;
  const rays: Ray[] = [];
  for (let observation = offsets[trackIndex]; observation < offsets[trackIndex + 1]; observation++) {
    const camera = cameras[cameraIndices[observation]];
    const direction = calculateRay(camera, imagePoints[2 * observation], imagePoints[2 * observation + 1]);
    rays.push({ observation, camera, direction });
  }
  for (let removedCount = 0; removedCount <= MAX_REMOVED_OBSERVATION_COUNT && hasParallax(rays); removedCount++) {
    intersectRays(rays);
    const outlierIndex = findOutlier(rays, imagePoints, maxErrorPx);
    if (outlierIndex < 0) return rays;
    rays.splice(outlierIndex, 1);
  }
  return [];
}

/** Triangulates each track, dropping observations and tracks whose reprojection error exceeds `maxErrorPx`. */
export function triangulateTracks(cameras: Camera[], tracks: Tracks, maxErrorPx: number): TiePoints {
  const positions = new Float64Array(3 * tracks.offsets.length);
  const isInlier = new Uint8Array(tracks.cameraIndices.length);
  let length = 0;
  for (let trackIndex = 0; trackIndex < tracks.offsets.length - 1; trackIndex++) {
    const rays = triangulateTrack(cameras, tracks, trackIndex, maxErrorPx);
    if (rays.length === 0) continue;
    for (const { observation } of rays) isInlier[observation] = 1;
    for (let axis = 0; axis < 3; axis++) positions[length++] = position[axis];
  }
  return { tracks: filterTracks(tracks, isInlier), positions: positions.subarray(0, length) };
}

/** Median reprojection error; NaN without observations. */
export function calculateMedianErrorPx(cameras: Camera[], { tracks, positions }: TiePoints): number {
  const { offsets, cameraIndices, imagePoints } = tracks;
  const squaredErrors = new Float64Array(cameraIndices.length);
  for (let trackIndex = 0; trackIndex < offsets.length - 1; trackIndex++) {
    for (let axis = 0; axis < 3; axis++) position[axis] = positions[3 * trackIndex + axis];
    for (let observation = offsets[trackIndex]; observation < offsets[trackIndex + 1]; observation++) {
      squaredErrors[observation] = calculateSquaredError(cameras[cameraIndices[observation]], imagePoints, observation);
    }
  }
  return Math.sqrt(calculateMedian(squaredErrors));
}
