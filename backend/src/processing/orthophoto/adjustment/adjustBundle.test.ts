import { beforeAll, expect, test } from 'vitest';

import { buildKernels } from '../kernels/buildKernels.ts';
import { rotateMatrix } from '../math/vector3.ts';
import { createCameraPriors } from '../cameras/cameraPriors.ts';
import { buildTracks } from '../matching/tracks.ts';
import { triangulateTracks } from '../tiePoints/triangulation.ts';
import { createCamera, simulateFlight } from '../test/simulatedFlight.ts';
import { adjustBundle } from './adjustBundle.ts';
import { getInitialPriorSigmas } from './priorSigmas.ts';

beforeAll(buildKernels);

test('recovers perturbed poses and the distortion of two lenses despite 5% false observations', () => {
  const flight = simulateFlight();
  for (const photo of flight.survey.photos.slice(10)) photo.cameraModel = 'Second drone';
  const tiePoints = triangulateTracks(flight.cameras, buildTracks(flight.featurePoints, flight.pairs), 2);
  const { imagePoints } = tiePoints.tracks;
  for (let offset = 0; offset < imagePoints.length; offset += 41) imagePoints[offset] += 60 * Math.sin(offset);
  const cameras = flight.cameras.map(({ center: [x, y, z], rotation }, index) =>
    createCamera([x + Math.sin(index), y + 1, z], { rotation: rotateMatrix(rotation, [0, 0, 0.01]) }),
  );

  const bundle = adjustBundle(
    { ...tiePoints, cameras },
    createCameraPriors(flight.survey),
    getInitialPriorSigmas(cameras.length, false),
    2,
  );
  bundle.cameras.forEach(({ center, k1 }, index) => {
    expect(Math.hypot(...center.map((value, axis) => value - flight.cameras[index].center[axis]))).toBeLessThan(0.1);
    expect(k1).toBeCloseTo(-0.03, 2);
  });
});
