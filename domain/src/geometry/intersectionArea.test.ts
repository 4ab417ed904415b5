import { feature, featureCollection, intersect } from '@turf/turf';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateAreaM2 } from './area.ts';
import { calculateIntersectionAreaM2 } from './intersectionArea.ts';
import { createPolygon, createGridPathArbitrary, polygonArbitrary, PROPERTY_OPTIONS } from './test/shapes.ts';
import { findGeometryProblem } from './validation.ts';

const gridPolygonArbitrary = createGridPathArbitrary(5)
  .map((path) => createPolygon(path))
  .filter((polygon) => !findGeometryProblem(polygon));

test.each([
  ['concave polygons with holes', polygonArbitrary],
  ['polygons of either winding with common edges and vertices', gridPolygonArbitrary],
])("equals the area of Turf's intersection for %s", (_name, arbitrary) => {
  fc.assert(
    fc.property(arbitrary, arbitrary, (first, second) => {
      const intersection = intersect(featureCollection([feature(first), feature(second)]));
      const expectedM2 = intersection ? calculateAreaM2(intersection.geometry) : 0;
      // The area takes edges as geodesics and the intersection as straight in degrees: 3 m² apart on a 500 m edge.
      expect(Math.abs(calculateIntersectionAreaM2(first, second) - expectedM2)).toBeLessThan(expectedM2 * 1e-3 + 0.01);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 80 },
  );
});
