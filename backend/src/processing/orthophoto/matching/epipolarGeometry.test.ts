import { beforeAll, expect, test } from 'vitest';

import { buildKernels } from '../kernels/buildKernels.ts';
import { createRandom } from '../math/createRandom.ts';
import { simulateFlight } from '../test/simulatedFlight.ts';
import { findEpipolarInliers } from './epipolarGeometry.ts';

beforeAll(buildKernels);

test('separates matches over relief from one third of false matches', () => {
  const { pairs, featurePoints } = simulateFlight();
  const [{ matches }] = pairs;
  const getRandom = createRandom(3);
  const candidates = matches.map((match, index) =>
    index % 3 === 0 ? { ...match, secondIndex: matches[Math.floor(getRandom() * matches.length)].secondIndex } : match,
  );

  const inliers = findEpipolarInliers(candidates, featurePoints[0], featurePoints[1]);
  const expected = candidates.filter((match) => matches.includes(match));
  expect(inliers).toEqual(expect.arrayContaining(expected));
  expect(inliers.length).toBeLessThan(1.05 * expected.length);
});
