import { RADIANS_PER_DEGREE } from '@latvus/domain/geometry/ellipsoid.ts';

import { type Camera, createNadirRotation } from '../cameras/camera.ts';
import { createRandom } from '../math/createRandom.ts';
import { calculateMean } from '../math/statistics.ts';
import { rotateMatrix } from '../math/vector3.ts';
import { reconstructScene } from '../pipeline/reconstructScene.ts';
import { createCamera, observeFlight } from './simulatedFlight.ts';

const PHOTO_PERIOD_MS = 3000;
const BATTERY_CHANGE_MS = 300_000;

/** A lawnmower flight at 100 m with the errors of a real drone. `getClimbM` adds to the true altitude. */
export function simulateNoisyFlight(
  seed: number,
  {
    lineCount = 4,
    photosPerLine = 5,
    hasFixedHeading = false,
    attitudeSigmaDeg = 1,
    mountingSigmaDeg = 0.4,
    holdSigmaM = 0.3,
    altitudeTagSigmaM = 1.5,
    secondBatteryIndex = Infinity,
    getClimbM = (_x: number, _y: number, _photoIndex: number): number => 0,
  } = {},
) {
  const getRandom = createRandom(1_000_003 + 7919 * seed);
  const drawNormal = (sigma: number) =>
    sigma * Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());
  const mountingErrorsDeg = [drawNormal(mountingSigmaDeg), drawNormal(mountingSigmaDeg)];
  const cameras = Array.from({ length: lineCount * photosPerLine }, (_, index) => {
    const line = Math.floor(index / photosPerLine);
    const step = line % 2 === 0 ? index % photosPerLine : photosPerLine - 1 - (index % photosPerLine);
    const [x, y] = [45 * line + drawNormal(0.6), 30 * step + drawNormal(0.6)];
    const [pitchRad, rollRad] = mountingErrorsDeg.map(
      (errorDeg) => (errorDeg + drawNormal(attitudeSigmaDeg)) * RADIANS_PER_DEGREE,
    );
    return createCamera([x, y, -100 - getClimbM(x, y, index) + drawNormal(holdSigmaM)], {
      rotation: rotateMatrix(createNadirRotation(hasFixedHeading ? 0 : line * Math.PI), [pitchRad, rollRad, 0]),
      k1: -0.03,
    });
  });
  const flight = observeFlight(cameras, getRandom);
  flight.survey.positions = flight.survey.positions.map(([x, y]) => [x + drawNormal(0.7), y + drawNormal(0.7)]);
  flight.survey.photos.forEach((photo, index) => {
    const timeMs = index * PHOTO_PERIOD_MS + (index < secondBatteryIndex ? 0 : BATTERY_CHANGE_MS);
    photo.takenAt = new Date(timeMs).toISOString().slice(0, 19);
    photo.altitudeM = drawNormal(altitudeTagSigmaM) - cameras[index].center[2];
  });
  return flight;
}

/** Mean horizontal displacement, in the reconstruction of `flight`, of the points 100 m in front of the cameras. */
export function measureBlockOffsetM(
  { cameras, survey, featurePoints, pairs }: ReturnType<typeof observeFlight>,
  followsTerrain = false,
) {
  const { views } = reconstructScene(survey, featurePoints, pairs, 100, followsTerrain).scene;
  const offsetsM = [0, 1].map((axis) => {
    const getCoordinate = ({ center, rotation }: Camera) => center[axis] + 100 * rotation[6 + axis];
    return calculateMean(
      views.map(({ photo, camera }) => getCoordinate(camera) - getCoordinate(cameras[Number(photo.id)])),
    );
  });
  return Math.hypot(...offsetsM);
}
