import { beforeAll, describe, expect, test } from 'vitest';

import { RADIANS_PER_DEGREE } from '@latvus/domain/geometry/ellipsoid.ts';

import { createCameraPriors } from '../cameras/cameraPriors.ts';
import { buildKernels } from '../kernels/buildKernels.ts';
import { calculateMean } from '../math/statistics.ts';
import type { Photo } from '../photos/photoMetadata.ts';
import { measureBlockOffsetM, simulateNoisyFlight } from '../test/noisyFlight.ts';
import { getTerrainZ } from '../test/simulatedFlight.ts';
import { estimateBlockTilt, removeBlockTilt } from './altitudeHold.ts';

type FlightOptions = Parameters<typeof simulateNoisyFlight>[1];

const SEEDS = [1, 2, 3, 4, 5];
const BLOCK_TILT_RAD = 0.005;

beforeAll(buildKernels);

/** The share of a known tilt of the true cameras that is detected, averaged over the seeds. */
function measureDetectedFraction(options: FlightOptions, tags?: Partial<Photo>) {
  return calculateMean(
    SEEDS.map((seed) => {
      const { cameras, survey } = simulateNoisyFlight(seed, options);
      for (const photo of survey.photos) Object.assign(photo, tags);
      const tiltedCameras = removeBlockTilt(cameras, [-BLOCK_TILT_RAD, 0]);
      const [tiltX] = estimateBlockTilt(tiltedCameras, createCameraPriors(survey), { altitudeM: 2.5, tiltRad: 0.022 });
      return tiltX / BLOCK_TILT_RAD;
    }),
  );
}

describe('estimateBlockTilt', () => {
  test('detects most of the tilt of a level flight', () => {
    expect(measureDetectedFraction({})).toBeGreaterThan(0.65);
    expect(measureDetectedFraction({})).toBeLessThan(1.1);
  });

  test('does not count the barometer again when the altitude tags come from it', () => {
    expect(measureDetectedFraction({}, { altitudeM: 100 })).toBe(0);
  });

  test('ignores a difference in altitude between two sorties', () => {
    const [withoutStep, withStep] = [0, 1].map((stepM) =>
      measureDetectedFraction({ secondBatteryIndex: 10, getClimbM: (_x, _y, index) => (index < 10 ? 0 : stepM) }),
    );
    expect(withStep).toBeCloseTo(withoutStep);
  });

  test.each<[string, FlightOptions]>([
    ['a flight that follows hills', { getClimbM: (x, y) => -getTerrainZ(x, y) }],
    ['a flight that follows an even slope of 2°', { getClimbM: (x) => 0.035 * x }],
    ['too few photos', { lineCount: 2, photosPerLine: 4 }],
  ])('infers no tilt from %s', (_, options) => {
    expect(measureDetectedFraction(options)).toBeCloseTo(0);
  });
});

test.each<FlightOptions>([{}, { hasFixedHeading: true }, { attitudeSigmaDeg: 4 }])(
  'noisy altitude tags move the ground below a level flight by under 0.4 m, with %j',
  (options) => {
    const offsetsM = SEEDS.map((seed) => measureBlockOffsetM(simulateNoisyFlight(seed, options)));
    expect(calculateMean(offsetsM)).toBeLessThan(0.4);
  },
);

describe('a real slope of the flight is not taken for a tilt', () => {
  function simulateSlopedFlights(slopeDeg: number, options?: FlightOptions) {
    const getClimbM = (x: number) => slopeDeg * RADIANS_PER_DEGREE * x;
    return SEEDS.map((seed) => simulateNoisyFlight(seed, { ...options, getClimbM }));
  }

  test.each([0.1, 0.3])('when the altitude tags are precise to %d m', (altitudeTagSigmaM) => {
    expect(measureDetectedFraction({ altitudeTagSigmaM, holdSigmaM: altitudeTagSigmaM / 3 })).toBe(0);
  });

  test('when the relative altitude tags record it', () => {
    const flights = simulateSlopedFlights(0.6);
    for (const { cameras, survey } of flights) {
      survey.photos.forEach((photo, index) => (photo.relativeAltitudeM = -cameras[index].center[2]));
    }
    expect(calculateMean(flights.map((flight) => measureBlockOffsetM(flight)))).toBeLessThan(0.4);
  });

  test('when the mission follows the terrain', () => {
    const offsetsM = simulateSlopedFlights(0.6).map((flight) => measureBlockOffsetM(flight, true));
    expect(calculateMean(offsetsM)).toBeLessThan(0.45);
  });
});

test('a gimbal fixes the roll of a single line despite noisy altitude tags', () => {
  const flights = SEEDS.map((seed) => simulateNoisyFlight(seed, { lineCount: 1, photosPerLine: 15 }));
  expect(Math.max(...flights.map((flight) => measureBlockOffsetM(flight)))).toBeLessThan(2);
});
