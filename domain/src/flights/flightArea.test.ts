import { readFileSync } from 'node:fs';

import type { FeatureCollection } from 'geojson';
import { expect, test } from 'vitest';

import { getReferencePath, hasReferenceData } from '../../../dev/test/referenceData.ts';
import { calculateAreaM2 } from '../geometry/area.ts';
import { DEFAULT_FLIGHT_SETTINGS } from '../records/flightMission.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { createFlightArea } from './flightArea.ts';
import { planFlight } from './planFlight.ts';
import { createPolygon, createRectangleRing, createSquare } from './test/flightAreas.ts';

test('joins adjoining geometries and keeps separate ones as parts', () => {
  const area = createFlightArea([0, 100, 400].map((eastM) => createPolygon(createRectangleRing(100, 100, 0, eastM))));
  expect(area.type).toBe('MultiPolygon');
  expect(area.coordinates).toHaveLength(2);
  expect(calculateAreaM2(area) / 10_000).toBeCloseTo(3, 2);
});

test('accepts 200 ha and no more', () => {
  expect(calculateAreaM2(createFlightArea([createSquare(200)]))).toBeCloseTo(2_000_000, 0);
  expect(() => createFlightArea([createSquare(200.01)])).toThrow('at most 200 ha');
});

test.skipIf(!hasReferenceData)('plans over the 120 stands of a real estate with little wasted flying', () => {
  const estate: FeatureCollection<AreaGeometry> = JSON.parse(
    readFileSync(getReferencePath('nuuksio/estate.geojson'), 'utf8'),
  );
  const area = createFlightArea(estate.features.map(({ geometry }) => geometry));
  const plan = planFlight(area, DEFAULT_FLIGHT_SETTINGS);
  expect(calculateAreaM2(area) / 10_000).toBeCloseTo(97.08, 1);
  expect(plan.lengthM).toBeLessThan((1.5 * calculateAreaM2(area)) / plan.lineSpacingM);
});
