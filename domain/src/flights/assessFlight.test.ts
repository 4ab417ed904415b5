import { expect, test } from 'vitest';

import { DEFAULT_FLIGHT_SETTINGS, flightSettingsSchema } from '../records/flightMission.ts';
import { assessFlight, estimateTreeHeightM } from './assessFlight.ts';
import { planFlight } from './planFlight.ts';
import {
  createPolygon,
  createRectangleRing,
  createSquare,
  DENSEST_SETTINGS,
  TYPICAL_SETTINGS,
} from './test/flightAreas.ts';
import { translateMessage } from '../i18n/messages.ts';

test('80 m at 75/65% is 64/49% over 25 m trees', () => {
  const assessment = assessFlight(planFlight(createSquare(10), TYPICAL_SETTINGS), 25);
  expect(assessment.clearanceM).toBe(55);
  expect(assessment.treetopFrontOverlapPct).toBeCloseTo(64, 0);
  expect(assessment.treetopSideOverlapPct).toBeCloseTo(49, 0);
});

test.each([
  [10, DEFAULT_FLIGHT_SETTINGS, []],
  [0.2, DEFAULT_FLIGHT_SETTINGS, ['tooFewPhotos']],
  [10, TYPICAL_SETTINGS, ['lowTreetopOverlap']],
  [200, DENSEST_SETTINGS, ['lowClearance', 'lowTreetopOverlap', 'tooManyPhotos', 'cameraTooSlow']],
])('%d ha with %o warns of %o', (areaHa, settings, expectedCodes) => {
  const { warnings } = assessFlight(planFlight(createSquare(areaHa), settings), 25);
  expect(warnings.map(({ code }) => code)).toEqual(expectedCodes);
});

test('reports no overlap when the trees are taller than the altitude', () => {
  const assessment = assessFlight(planFlight(createSquare(1), DENSEST_SETTINGS), 34);
  expect(assessment).toMatchObject({ clearanceM: -4, treetopFrontOverlapPct: 0, treetopSideOverlapPct: 0 });
  expect(translateMessage(assessment.warnings[0].message)).toContain('below the treetops');
});

test('tree height is that of the tallest compartment under the flight, and at least 25 m', () => {
  const area = createSquare(1);
  const distantCompartment = {
    geometry: createPolygon(createRectangleRing(100, 100, 0, 900)),
    meanHeightM: 40,
    rasterHeightM: null,
  };
  expect(estimateTreeHeightM(area, [distantCompartment, { geometry: area, meanHeightM: 4, rasterHeightM: null }])).toBe(
    25,
  );
  expect(estimateTreeHeightM(area, [distantCompartment, { geometry: area, meanHeightM: 31, rasterHeightM: 27 }])).toBe(
    31,
  );
});

test.each([
  [{ altitudeM: 150 }, 'Altitude must be between 30 and 120 m.'],
  [{ frontOverlapPct: 59 }, 'Front overlap must be between 60 and 90%.'],
  [{ sideOverlapPct: 86 }, 'Side overlap must be between 50 and 85%.'],
])('refuses %o', (fields, message) => {
  expect(flightSettingsSchema.safeParse({ ...TYPICAL_SETTINGS, ...fields }).error?.issues[0].message).toBe(message);
});
