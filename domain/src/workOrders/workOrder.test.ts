import { expect, test } from 'vitest';

import { createExclusion } from '../actions/exclusions.ts';
import { createCompartment, createTestRecord } from '../geometry/test/records.ts';
import { createRectangle, parsePath } from '../geometry/test/shapes.ts';
import { listMapExtents } from './mapExtents.ts';
import { createWorkOrder } from './workOrder.ts';
import { createWorkOrderTable } from './workOrderTable.ts';

const createSquare = (number, westM, fields = {}) =>
  createCompartment(number, createRectangle(westM, 0, westM + 100, 100), fields);
const createCutting = (compartments, fields = {}) =>
  createTestRecord('action', { compartmentIds: compartments.map(({ id }) => id), ...fields });

function createMarker(type, pathText) {
  const path = parsePath(pathText);
  const geometry =
    path.length > 1 ? { type: 'LineString', coordinates: path } : { type: 'Point', coordinates: path[0] };
  return createTestRecord('siteMarker', { type, geometry, note: pathText, observedAt: '2027-01-01T10:00:00Z' });
}

test('an order has its nearest landing, the roads to it, and first the hazards along them', () => {
  const compartments = [
    createSquare('1', 0),
    createSquare('2', 150, { isProtected: true }),
    createSquare('3', 5000, { isProtected: true }),
  ];
  const markers = [
    ['landing', '50,900'],
    ['landing', '2500,0'],
    ['haulRoad', '50,100 50,300'],
    ['haulRoad', '50,300 50,700'],
    ['powerLine', '-900,500 900,500'],
    ['softGround', '2500,50'],
  ].map(([type, pathText]) => createMarker(type, pathText));
  const order = createWorkOrder([createCutting([compartments[0]])], compartments, markers);
  expect(order.markers.map(({ reference, type, note }) => `${reference} ${type} ${note}`)).toEqual([
    'M1 powerLine -900,500 900,500',
    'M2 landing 50,900',
    'M3 haulRoad 50,100 50,300',
    'M4 haulRoad 50,300 50,700',
  ]);
  expect(order.protectedCompartments).toMatchObject([{ number: '2' }]);
});

test('nearness is the distance between the shapes, not between their bounds', () => {
  const compartment = createCompartment('1', createRectangle(0, 0, 400, 400));
  const markers = [
    ['powerLine', '-900,200 900,200'],
    ['powerLine', '-1000,0 1000,2000'],
    ['softGround', '200,200'],
    ['crossing', '500,500'],
    ['crossing', '520,520'],
    ['haulRoad', '400,0 1400,-1000'],
    ['natureSite', '1350,-50'],
  ].map(([type, pathText]) => createMarker(type, pathText));
  const order = createWorkOrder([createCutting([compartment])], [compartment], markers);
  expect(order.markers.map(({ note }) => note)).toEqual(['-900,200 900,200', '200,200', '500,500', '400,0 1400,-1000']);
});

test('ground under two actions counts once, and the strictest season holds', () => {
  const compartments = [
    createSquare('1', 0, { harvestSeason: 'winter' }),
    createSquare('2', 100, { harvestSeason: 'summer' }),
  ];
  const order = createWorkOrder(
    [createCutting(compartments), createCutting([compartments[1]], { type: 'cleaning' })],
    compartments,
    [],
  );
  expect(order.areaM2).toBeCloseTo(20_000, -1);
  expect(order.sites.map(({ harvestSeason }) => harvestSeason)).toEqual(['winter', 'summer']);
});

test('a stream is reported on the ground until every action leaves it out', () => {
  const compartments = [createSquare('1', 0), createSquare('2', 100)];
  const stream = createMarker('stream', '-50,50 250,50');
  const exclusions = [createExclusion(stream, 15)];
  const describeStream = (...fieldsList) =>
    createWorkOrder(
      fieldsList.map((fields, index) => createCutting([compartments[index]], fields)),
      compartments,
      [stream],
    ).markers[0];
  expect(describeStream({ exclusions }, {})).toMatchObject({ bufferM: 15, isOnGround: true });
  expect(describeStream({ exclusions }, { exclusions }).isOnGround).toBe(false);
});

test('sites that lie far apart get maps of their own, at most four', () => {
  const countMaps = (siteCount, spacingM) => {
    const compartments = Array.from({ length: siteCount }, (_, index) => createSquare(String(index), index * spacingM));
    return listMapExtents(createWorkOrder([createCutting(compartments)], compartments, [])).length;
  };
  expect([countMaps(5, 100), countMaps(2, 4000)]).toEqual([1, 2]);
  expect(countMaps(30, 4000)).toBeLessThanOrEqual(4);
});

test('the map file has the net cutting area, the exclusion and the volumes, and no money', () => {
  const compartment = createSquare('7', 0);
  const stream = createMarker('stream', '-50,50 150,50');
  const assortments = [{ species: 'spruce', grade: 'sawlog', volumeM3: 63, pricePerM3: 81 }];
  const action = createCutting([compartment], {
    volumeM3: 63,
    pricePerM3: 81,
    cost: 81,
    assortments,
    exclusions: [createExclusion(stream, 15)],
  });
  const { features } = createWorkOrderTable(createWorkOrder([action], [compartment], [stream]));
  expect(features).toMatchObject([
    {
      geometry: { type: 'MultiPolygon' },
      properties: { category: 'workArea', name: 'Thinning 7', areaHa: 0.7, spruce_saw: 63 },
    },
    { properties: { category: 'exclusion', name: 'Left out: Stream', areaHa: 0.3, bufferM: 15 } },
    { geometry: stream.geometry, properties: { category: 'marker', name: 'M1 Stream' } },
  ]);
  const cells = features.flatMap(({ properties }) => Object.entries(properties));
  expect(cells.filter(([column, value]) => column.length > 10 || value === 81 || value === 63 * 81)).toEqual([]);
});
