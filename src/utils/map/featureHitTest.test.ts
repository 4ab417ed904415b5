import { expect, test } from 'vitest';

import { findFeatureAt } from './featureHitTest.ts';
import { unprojectFromScreen } from './mapProjection.ts';

const viewport = { center: [24, 60], zoom: 16, width: 400, height: 400 };

function getPosition(x, y) {
  return unprojectFromScreen(viewport, { x, y });
}

function createBox(left, top, right, bottom) {
  const corners = [
    getPosition(left, top),
    getPosition(left, bottom),
    getPosition(right, bottom),
    getPosition(right, top),
  ];
  return { type: 'Polygon', coordinates: [[...corners, corners[0]]] };
}

const features = {
  compartments: [{ id: 'stand', areaM2: 1, geometry: createBox(0, 0, 300, 300) }],
  markedRecords: [
    { id: 'area', geometry: createBox(40, 40, 180, 180) },
    { id: 'point', geometry: { type: 'Point', coordinates: getPosition(60, 60) } },
    { id: 'track', geometry: { type: 'LineString', coordinates: [getPosition(350, 0), getPosition(350, 300)] } },
  ].map((record) => ({ entity: 'damageRecord', record })),
  outlinedActions: [{ id: 'felling', compartmentIds: ['stand'] }],
};

test.each([
  [70, 65, 'point'],
  [60, 160, 'area'],
  [150, 150, 'stand'],
  [240, 240, 'stand'],
  [295, 200, 'felling'],
  [356, 100, 'track'],
  [325, 100, undefined],
])('a tap at %i, %i hits %s', (x, y, expectedId) => {
  expect(findFeatureAt(viewport, getPosition(x, y), features)?.record.id).toBe(expectedId);
});
