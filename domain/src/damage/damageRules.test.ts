import { expect, test } from 'vitest';

import { createCompartment, createTestRecord } from '../geometry/test/records.ts';
import { createPosition, createRectangle, parsePath, parsePolygon } from '../geometry/test/shapes.ts';
import { findLinkedCompartmentId, relinkRecords } from '../compartments/compartmentLink.ts';
import { isSalvageSuggested } from './salvage.ts';

const west = createCompartment('1', parsePolygon('0,0 100,0 100,100 0,100', '10,70 30,70 30,90 10,90'), {
  volumeM3Ha: 200,
});
const east = createCompartment('2', createRectangle(100, 0, 200, 100), { volumeM3Ha: 100 });
const unmeasured = createCompartment('3', createRectangle(200, 0, 300, 100));
const compartments = [west, east, unmeasured];

test.each([
  ['a point', { type: 'Point', coordinates: createPosition(150, 50) }, east.id],
  ['a point in a hole', { type: 'Point', coordinates: createPosition(20, 80) }, null],
  [
    'a track by length, not by vertex count',
    { type: 'LineString', coordinates: parsePath('90,5 91,5 92,5 93,5 130,5') },
    east.id,
  ],
  ['an area', createRectangle(60, -50, 130, 50), west.id],
  ['an area that only touches', createRectangle(0, -50, 200, 0), null],
])('links %s', (_name, geometry, expectedId) => {
  expect(findLinkedCompartmentId(geometry, compartments)).toBe(expectedId);
});

test('relinks only the damage that a moved or a new boundary puts in another compartment', () => {
  const damageRecords = parsePath('10,10 90,10 50,95 50,150').map((coordinates) => {
    const geometry = { type: 'Point', coordinates };
    return createTestRecord('damageRecord', {
      geometry,
      compartmentId: findLinkedCompartmentId(geometry, compartments),
    });
  });
  const changes = [
    { id: west.id, geometry: createRectangle(0, 0, 80, 90) },
    { id: east.id, geometry: createRectangle(80, 0, 200, 100) },
    { id: 'new', geometry: createRectangle(0, 100, 100, 200) },
  ];
  const locatedRecords = damageRecords.map((record) => ({ entity: 'damageRecord', record }));
  expect(relinkRecords(locatedRecords, compartments, changes).map(({ record }) => record)).toEqual(
    [east.id, null, 'new'].map((compartmentId, index) => ({ ...damageRecords[index + 1], compartmentId })),
  );
});

test('suggests salvage for severe storm or fire damage only', () => {
  expect(['storm', 'insect', 'fire', 'other'].filter((type) => isSalvageSuggested({ type, severity: 3 }))).toEqual([
    'storm',
    'fire',
  ]);
  expect(isSalvageSuggested({ type: 'storm', severity: 2 })).toBe(false);
});
