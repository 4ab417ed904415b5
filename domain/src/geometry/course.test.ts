import { expect, test } from 'vitest';

import { calculateCourse } from './course.ts';
import { createPosition, parsePath, parsePolygon } from './test/shapes.ts';

const STAND = parsePolygon('0,0 100,0 100,100 0,100', '40,40 60,40 60,60 40,60');

test.each([
  ['a point', { type: 'Point', coordinates: createPosition(300, 400) }, '0,0', 500, 37, 'northEast'],
  [
    'the nearest point of a line',
    { type: 'LineString', coordinates: parsePath('0,0 100,0') },
    '70,30',
    30,
    180,
    'south',
  ],
  ["a stand's nearest edge", STAND, '180,20', 80, 270, 'west'],
  ['a stand from its hole', STAND, '55,50', 5, 90, 'east'],
  ["a stand's corner", STAND, '110,-100', 100, 354, 'north'],
])('leads to %s', (_name, geometry, originText, ...expected) => {
  const { distanceM, azimuthDeg, compassPoint } = calculateCourse(parsePath(originText)[0], geometry);
  expect([Math.round(distanceM), Math.round(azimuthDeg), compassPoint]).toEqual(expected);
});

test('the distance is 0 inside a stand', () => {
  expect(calculateCourse(createPosition(10, 10), STAND).distanceM).toBe(0);
});
