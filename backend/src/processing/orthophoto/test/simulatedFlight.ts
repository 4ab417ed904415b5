import { selectPairs } from '../matching/selectPairs.ts';
import { fitSimilarity } from '../matching/similarity.ts';
import { createRandom } from '../math/createRandom.ts';
import type { Point } from '../math/pointIndex.ts';
import { rotateMatrix, type Vector3 } from '../math/vector3.ts';
import { createLocalFrame } from '../photos/localFrame.ts';
import { calculateEdgeDistance, type Camera, createNadirRotation, projectPoint } from '../cameras/camera.ts';
import { createPhoto } from './testPhotos.ts';

const POINT_SPACING_M = 7;
const VIEW_RADIUS_CELLS = 16;

export function createCamera(center: Vector3, fields?: Partial<Camera>): Camera {
  return {
    widthPx: 1600,
    heightPx: 1200,
    center,
    rotation: createNadirRotation(0),
    focalPx: 1120,
    k1: 0,
    k2: 0,
    ...fields,
  };
}

/** The survey that exact GPS tags would give. */
export function createExactSurvey(cameras: Camera[]) {
  return {
    frame: createLocalFrame([24.5, 60.3]),
    photos: cameras.map(({ center }, index) => createPhoto(index, { altitudeM: -center[2] })),
    positions: cameras.map(({ center }): Point => [center[0], center[1]]),
  };
}

export function getTerrainZ(x: number, y: number) {
  return 8 * Math.sin(x / 30) * Math.cos(y / 40);
}

/** Projects a lattice of terrain points, with up to 0.3 px of noise. */
function observeTerrain(camera: Camera, getRandom: () => number) {
  const featureIndices = new Map<string, number>();
  const points: number[] = [];
  const [centerColumn, centerRow] = camera.center.map((coordinate) => Math.round(coordinate / POINT_SPACING_M));
  for (let row = centerRow - VIEW_RADIUS_CELLS; row <= centerRow + VIEW_RADIUS_CELLS; row++) {
    for (let column = centerColumn - VIEW_RADIUS_CELLS; column <= centerColumn + VIEW_RADIUS_CELLS; column++) {
      const [x, y] = [column * POINT_SPACING_M, row * POINT_SPACING_M];
      const point: Point = [0, 0];
      projectPoint(camera, x, y, getTerrainZ(x, y), point);
      if (calculateEdgeDistance(camera, point) < 1) continue;
      featureIndices.set(`${column} ${row}`, featureIndices.size);
      points.push(...point.map((coordinate) => coordinate + 0.6 * (getRandom() - 0.5)));
    }
  }
  return { featureIndices, points: new Float32Array(points) };
}

/** The exact tags, features and matches that `cameras` give. */
export function observeFlight(cameras: Camera[], getRandom: () => number) {
  const survey = createExactSurvey(cameras);
  const features = cameras.map((camera) => observeTerrain(camera, getRandom));
  const pairs = selectPairs(survey.positions).flatMap(([firstIndex, secondIndex]) => {
    const [first, second] = [features[firstIndex], features[secondIndex]];
    const matches = [...first.featureIndices]
      .map(([key, index]) => ({
        firstIndex: index,
        secondIndex: second.featureIndices.get(key) ?? -1,
        distanceRatio: 0,
      }))
      .filter((match) => match.secondIndex >= 0);
    if (matches.length < 20) return [];
    const featureIndices = new Uint16Array(matches.flatMap((match) => [match.firstIndex, match.secondIndex]));
    return {
      firstIndex,
      secondIndex,
      matches,
      featureIndices,
      similarity: fitSimilarity(matches, first.points, second.points),
    };
  });
  return { cameras, survey, pairs, featurePoints: features.map(({ points }) => points) };
}

/** The true cameras, features and matches of a lawnmower flight at 100 m, without any images. */
export function simulateFlight({
  lineCount = 4,
  photosPerLine = 5,
  pitchRad = 0,
  hasFixedHeading = false,
  headingRad = 0.3,
  tiltRangeRad = 0.2,
  climbPerLineM = 0,
} = {}) {
  const getRandom = createRandom(7);
  const cameras = Array.from({ length: lineCount * photosPerLine }, (_, index) => {
    const line = Math.floor(index / photosPerLine);
    const nadirRotation = createNadirRotation(headingRad + (hasFixedHeading ? 0 : line * Math.PI));
    const rotation = rotateMatrix(nadirRotation, [
      pitchRad + tiltRangeRad * (getRandom() - 0.5),
      tiltRangeRad * (getRandom() - 0.5),
      0,
    ]);
    return createCamera([45 * line, 30 * (index % photosPerLine), -100 - climbPerLineM * line], {
      rotation,
      k1: -0.03,
    });
  });
  return observeFlight(cameras, getRandom);
}
