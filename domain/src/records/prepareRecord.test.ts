import { expect, test } from 'vitest';

import { createTestRecord } from '../geometry/test/records.ts';
import { createRectangle, parsePath, parsePolygon } from '../geometry/test/shapes.ts';
import { prepareRecord } from './prepareRecord.ts';

const SQUARE = createRectangle(0, 0, 100, 100);

test("computes areas in place of the client's values", () => {
  expect(createTestRecord('compartment', { geometry: SQUARE, areaHa: 99 })).toMatchObject({
    areaHa: 1,
    areaM2: expect.closeTo(10_000, 0),
  });
  expect(createTestRecord('property', { boundary: SQUARE, areaHa: 99 }).areaHa).toBe(1);
  expect(createTestRecord('damageRecord', { geometry: SQUARE }).areaM2).toBeCloseTo(10_000, 0);
});

test('keeps the identity of an unchanged geometry, and drops foreign members', () => {
  const compartment = createTestRecord('compartment', { geometry: SQUARE });
  expect(prepareRecord('compartment', { ...compartment, note: 'Edited' }).geometry).toBe(SQUARE);
  expect(createTestRecord('compartment', { geometry: { ...SQUARE, bbox: [0, 0, 1, 1] } }).geometry).toStrictEqual(
    SQUARE,
  );
});

test.each([
  ['property', 'boundary'],
  ['compartment', 'geometry'],
  ['damageRecord', 'geometry'],
  ['flightMission', 'area'],
])('refuses a %s whose %s crosses itself', (entity, field) => {
  expect(() => createTestRecord(entity, { [field]: parsePolygon('0,0 100,100 100,0 0,100') })).toThrow(
    expect.objectContaining({ name: 'RuleError', code: 'selfIntersection', field }),
  );
});

test('normalises damage points and tracks, and applies the vertex limits to a track', () => {
  const prepareGeometry = (type, coordinates) =>
    createTestRecord('damageRecord', { geometry: { type, coordinates } }).geometry;
  expect(prepareGeometry('Point', [24, 60, 35]).coordinates).toEqual([24, 60]);
  expect(prepareGeometry('LineString', parsePath('0,0 0,0 5,5')).coordinates).toEqual(parsePath('0,0 5,5'));
  expect(() => prepareGeometry('LineString', parsePath('0,0 0,0'))).toThrow('A track needs at least 2 points.');
  expect(() =>
    prepareGeometry(
      'LineString',
      Array.from({ length: 20_001 }, (_, index) => [24 + index / 1e6, 60]),
    ),
  ).toThrow('at most 20,000 points');
});

test('limits a flight area to 200 ha', () => {
  const createMission = (widthM) => createTestRecord('flightMission', { area: createRectangle(0, -500, widthM, 500) });
  expect(createMission(2000).state).toBe('planned');
  expect(() => createMission(2001)).toThrow('The flight area can be at most 200 ha.');
});
