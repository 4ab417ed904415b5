import { expect, test } from 'vitest';

import { calculateBoundaryDistance, calculateConvexHull, expandPoints } from './convexPolygon.ts';

test('measures the signed distance to the hull of expanded collinear points', () => {
  const hull = calculateConvexHull(
    expandPoints(
      [0, 50, 100].map((x) => [x, 0]),
      5,
    ),
  );
  expect(calculateBoundaryDistance(hull, 30, 1)).toBeCloseTo(4);
  expect(calculateBoundaryDistance(hull, 30, -8)).toBeCloseTo(-3);
});
