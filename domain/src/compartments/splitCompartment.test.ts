import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createCompartment, createTestRecord } from '../geometry/test/records.ts';
import { createRectangle, parsePath } from '../geometry/test/shapes.ts';
import { findNextNumbers } from './numbering.ts';
import { splitCompartment } from './splitCompartment.ts';

const ATTRIBUTES = { species: 'spruce', ageYears: 70, volumeM3Ha: 200, isProtected: true };
const compartment = createCompartment('4', createRectangle(0, 0, 100, 100), {
  ...ATTRIBUTES,
  changeId: 'base',
  sourceId: '77',
});
const neighbour = createCompartment('12a', createRectangle(100, 0, 200, 100));
const EMPTY_RECORDS = { compartments: [compartment, neighbour], actions: [], locatedRecords: [] };

test('the larger part keeps the identity, actions cover both parts and damage follows its location', () => {
  const actions = [compartment, neighbour].map(({ id }) => createTestRecord('action', { compartmentIds: [id] }));
  const damageRecords = parsePath('10,50 80,50').map((coordinates) =>
    createTestRecord('damageRecord', { compartmentId: compartment.id, geometry: { type: 'Point', coordinates } }),
  );
  const newId = randomUUID();
  const edits = splitCompartment(
    compartment,
    parsePath('30,-5 30,105'),
    { ...EMPTY_RECORDS, actions, locatedRecords: damageRecords.map((record) => ({ entity: 'damageRecord', record })) },
    () => newId,
    new Date(),
  );
  expect(edits.map(({ record }) => record)).toMatchObject([
    { ...ATTRIBUTES, id: compartment.id, number: '4', areaHa: 0.7, changeId: 'base', sourceId: '77' },
    { ...ATTRIBUTES, id: newId, number: '13', areaHa: 0.3, changeId: null, sourceId: null },
    { id: actions[0].id, compartmentIds: [compartment.id, newId] },
    { id: damageRecords[0].id, compartmentId: newId, geometry: damageRecords[0].geometry },
  ]);
});

test('refuses a part under 0.01 ha, and a 5,001st compartment', () => {
  expect(() => splitCompartment(compartment, parsePath('10,0 0,10'), EMPTY_RECORDS, randomUUID, new Date())).toThrow(
    'Each part must be at least 0.01 ha.',
  );
  const fullRecords = { ...EMPTY_RECORDS, compartments: Array(5000).fill(compartment) };
  expect(() => splitCompartment(compartment, parsePath('50,0 50,100'), fullRecords, randomUUID, new Date())).toThrow(
    'at most 5,000 compartments',
  );
});

test('numbers continue from the highest leading integer', () => {
  expect(findNextNumbers([])).toEqual(['1']);
  expect(
    findNextNumbers(
      ['9', '010.2', 'North', '9'.repeat(30)].map((number) => ({ number })),
      2,
    ),
  ).toEqual(['11', '12']);
});
