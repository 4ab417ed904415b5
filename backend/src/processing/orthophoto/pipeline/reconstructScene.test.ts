import { beforeAll, describe, expect, test } from 'vitest';

import { buildKernels } from '../kernels/buildKernels.ts';
import { createRandom } from '../math/createRandom.ts';
import type { Point } from '../math/pointIndex.ts';
import { sampleGrid } from '../math/grid.ts';
import { getTerrainZ, simulateFlight } from '../test/simulatedFlight.ts';
import { intersectGround, projectPoint } from '../cameras/camera.ts';
import { reconstructScene } from './reconstructScene.ts';

type Flight = ReturnType<typeof simulateFlight>;

beforeAll(buildKernels);

function reconstructFlight({ survey, featurePoints, pairs }: Flight) {
  return reconstructScene(survey, featurePoints, pairs, 60, false);
}

/** Largest ground distance between the pixel that would be drawn near each photo’s centre and the correct one. */
function measureMaxErrorM(flight: Flight, expectedViewCount = flight.cameras.length) {
  const { failure, scene } = reconstructFlight(flight);
  expect(failure).toBeNull();
  expect(scene.views).toHaveLength(expectedViewCount);
  const errorsM = scene.views.map(({ photo, camera }) => {
    const trueCamera = flight.cameras[Number(photo.id)];
    const [x, y] = intersectGround(trueCamera, 100, 0, 100);
    const [actual, expected]: Point[] = [
      [0, 0],
      [0, 0],
    ];
    projectPoint(camera, x, y, sampleGrid(scene.surface, x, y), actual);
    projectPoint(trueCamera, x, y, getTerrainZ(x, y), expected);
    return (Math.hypot(actual[0] - expected[0], actual[1] - expected[1]) * 100) / camera.focalPx;
  });
  return Math.max(...errorsM);
}

describe('aligns', () => {
  test('tilted cameras with an unknown lens', () => {
    expect(measureMaxErrorM(simulateFlight())).toBeLessThan(0.2);
  });

  test.each([0.17, 0.35, 0.5])('a camera that is pitched %d rad in the same direction throughout', (pitchRad) => {
    expect(measureMaxErrorM(simulateFlight({ pitchRad, hasFixedHeading: true }))).toBeLessThan(0.2);
  });

  test.each([12, 30, 100, -100])('a second battery whose altitude tags are %i m wrong', (errorM) => {
    const flight = simulateFlight();
    for (const photo of flight.survey.photos.slice(10)) photo.altitudeM = 100 + errorM;
    expect(measureMaxErrorM(flight)).toBeLessThan(0.3);
  });

  test('a flight that really climbs 8 m between lines', () => {
    expect(measureMaxErrorM(simulateFlight({ climbPerLineM: 8 }))).toBeLessThan(0.2);
  });

  test('a photo whose position is 25 m wrong', () => {
    const flight = simulateFlight();
    flight.survey.positions[7][0] += 25;
    expect(measureMaxErrorM(flight)).toBeLessThan(0.3);
  });

  test('photos without altitude tags, levelled by their mean direction', () => {
    const flight = simulateFlight();
    for (const photo of flight.survey.photos) photo.altitudeM = null;
    expect(measureMaxErrorM(flight)).toBeLessThan(3);
  });

  test('a single flight line, levelled by its mean direction', () => {
    expect(measureMaxErrorM(simulateFlight({ lineCount: 1, photosPerLine: 20 }))).toBeLessThan(3);
  });

  test('all photos but two that match only each other', () => {
    const flight = simulateFlight();
    flight.pairs = flight.pairs.filter(({ firstIndex, secondIndex }) => firstIndex >= 2 || secondIndex < 2);
    expect(measureMaxErrorM(flight, 18)).toBeLessThan(0.2);
  });
});

describe.each([5, 10, 20, -10])('altitude tags that drift by %i m', (driftM) => {
  function simulateDrift(options) {
    const flight = simulateFlight(options);
    flight.survey.photos.forEach((photo, index) => (photo.altitudeM += (driftM * index) / (flight.cameras.length - 1)));
    return flight;
  }

  test.each([{}, { hasFixedHeading: true }, { hasFixedHeading: true, headingRad: 1.6 }, { pitchRad: 0.17 }])(
    'are overruled by a gimbal, with %j',
    (options) => expect(measureMaxErrorM(simulateDrift({ ...options, tiltRangeRad: 0.02 }))).toBeLessThan(1),
  );

  test('leave a camera without a gimbal adjusted, but not aligned', () => {
    expect(reconstructFlight(simulateDrift({}))).toMatchObject({
      failure: 'unreliableAltitudes',
      gpsResidualM: expect.any(Number),
      scene: { views: { length: 20 } },
    });
  });
});

test('keeps the adjusted cameras level when altitudes drift by 114 m and positions are up to 20 m wrong', () => {
  const flight = simulateFlight();
  const getRandom = createRandom(5);
  flight.survey.positions = flight.survey.positions.map(([x, y]) => [x + 40 * getRandom(), y + 40 * getRandom()]);
  flight.survey.photos.forEach((photo, index) => (photo.altitudeM += 6 * index));
  const { failure, gpsResidualM, scene } = reconstructFlight(flight);
  expect([failure, gpsResidualM, scene.views.length]).toEqual(['inconsistentGps', expect.any(Number), 20]);
  for (const { camera, photoIndex } of scene.views) {
    const { rotation } = flight.cameras[photoIndex];
    expect(Math.hypot(camera.rotation[6] - rotation[6], camera.rotation[7] - rotation[7])).toBeLessThan(0.05);
  }
});

describe('the quality gate refuses', () => {
  test('a survey in which half of the photos have no matches', () => {
    const flight = simulateFlight();
    flight.pairs = flight.pairs.filter(({ secondIndex }) => secondIndex < 10);
    expect(reconstructFlight(flight)).toMatchObject({
      failure: 'tooFewMatches',
      scene: { flightHeightM: 60, views: { length: 20 } },
    });
  });

  test('photos that a shaking rolling shutter has warped', () => {
    const flight = simulateFlight();
    flight.featurePoints = flight.featurePoints.map((points, photoIndex) =>
      points.map((value, offset) => value + 15 * Math.sin(points[offset | 1] / 100 + 2 * photoIndex + (offset % 2))),
    );
    expect(reconstructFlight(flight).failure).toBe('inconsistentGeometry');
  });

  test('identical positions', () => {
    const flight = simulateFlight();
    flight.survey.positions.fill([0, 0]);
    expect(reconstructFlight(flight).failure).toBe('inconsistentGps');
  });

  test('positions that are up to 20 m wrong', () => {
    const flight = simulateFlight();
    const getRandom = createRandom(5);
    flight.survey.positions = flight.survey.positions.map(([x, y]) => [x + 40 * getRandom(), y + 40 * getRandom()]);
    expect(reconstructFlight(flight).failure).toBe('inconsistentGps');
  });

  test('a camera that is pitched 45°', () => {
    expect(reconstructFlight(simulateFlight({ pitchRad: 0.8 })).failure).toBe('obliquePhotos');
    expect(reconstructFlight(simulateFlight({ pitchRad: 0.8, hasFixedHeading: true })).failure).toBe('obliquePhotos');
  });

  test('photos without matches whose tags say that they are oblique', () => {
    const flight = { ...simulateFlight(), pairs: [] };
    for (const photo of flight.survey.photos) photo.pitchDeg = 60;
    expect(reconstructFlight(flight).failure).toBe('obliquePhotos');
  });
});

test('the surface keeps the median datum of altitude tags that drift', () => {
  const flight = simulateFlight({ tiltRangeRad: 0.02 });
  flight.survey.photos.forEach((photo, index) => (photo.altitudeM = 290 + index));
  const { scene } = reconstructFlight(flight);
  expect(getTerrainZ(60, 60) - sampleGrid(scene.surface, 60, 60)).toBeCloseTo(200, -1);
});
