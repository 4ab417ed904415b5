import fc from 'fast-check';
import { expect, test } from 'vitest';

import { offsetPosition } from '../../../dev/support/offsetPosition.ts';
import { createFeatureSearch, mergeChanges } from '../geometry/features.ts';
import { calculateIntersectionAreaM2 } from '../geometry/intersectionArea.ts';
import { getRings } from '../geometry/polygons.ts';
import { cleanBoundary, cleanEditedBoundary } from '../geometry/repairBoundary.ts';
import { findSlivers } from '../geometry/slivers.ts';
import { findSnapPosition } from '../geometry/snapping.ts';
import {
  createPolygon,
  createPosition,
  createRectangle,
  parsePath,
  parsePolygon,
  PROPERTY_OPTIONS,
  sumAreasM2,
} from '../geometry/test/shapes.ts';
import { findGeometryProblem, requireValidGeometry } from '../geometry/validation.ts';
import { createAreaOperations } from '../geometry/vertexOperations.ts';
import { findBoundaryProblem } from './boundaryProblem.ts';
import { trimToNeighbours } from './trimToNeighbours.ts';

/** The editor's 12 dp and 30 dp at the drawing zoom. */
const SNAP_TOLERANCE_M = 7;
const HANDLE_RADIUS_M = 18;

const SQUARE = { id: 'square', geometry: createRectangle(0, 0, 100, 100) };

function drawAndTrim(features, path) {
  const search = createFeatureSearch(features);
  const id = `drawn${features.length}`;
  const drawing = createPolygon(
    path.map((position) => findSnapPosition(position, search, SNAP_TOLERANCE_M) ?? position),
  );
  return { id, geometry: cleanBoundary(trimToNeighbours({ id, geometry: requireValidGeometry(drawing) }, search)) };
}

function dragVertex(features, [position, destination], radiusM = HANDLE_RADIUS_M) {
  return createAreaOperations(features[0], createFeatureSearch(features), (changes) => changes)
    .startMove({ position, index: 0, isMidpoint: false }, radiusM)
    .dropAt(destination, SNAP_TOLERANCE_M);
}

const listGeometries = (features) => features.map(({ geometry }) => geometry);

function expectCleanPartition(features) {
  const geometries = listGeometries(features);
  expect(geometries.map(findGeometryProblem).filter(Boolean)).toEqual([]);
  expect(geometries.flatMap((geometry) => findSlivers(getRings(geometry)))).toEqual([]);
  expect(findBoundaryProblem([], features)).toBeNull();
}

const TRIMMED = drawAndTrim([SQUARE], parsePath('70,2 200,-5 200,105 70,98'));
/** What release 1.0.0 stored for the same drawing. */
const SPIKED = { id: 'spiked', geometry: parsePolygon('70,0 200,-5 200,105 70,100 100,100 100,0') };

test('trimming leaves no wedge along the neighbour', () => {
  expect(new Set(TRIMMED.geometry.coordinates[0].slice(1))).toEqual(new Set(parsePath('100,0 200,-5 200,105 100,100')));
});

test.each(
  [TRIMMED, SPIKED].flatMap((east) => ['110,120', '80,115', '120,80', '85,85'].map((text) => [east.id, text, east])),
)('the square and its %s neighbour both follow their corner to %s', (_id, destinationText, east) => {
  const path = parsePath(`100,100 ${destinationText}`);
  for (const radiusM of [0, HANDLE_RADIUS_M]) {
    const changes = dragVertex([east, SQUARE], path, radiusM);
    expect(changes).toHaveLength(2);
    for (const { geometry } of changes) expect(geometry.coordinates[0]).toContainEqual(path[1]);
    expectCleanPartition(changes);
  }
});

test('a stored spike between two neighbours leaves no gap when it is removed', () => {
  const features = [SPIKED, SQUARE, { id: 'north', geometry: parsePolygon('0,100 70,100 200,105 200,200 0,200') }];
  const changes = dragVertex(features, parsePath('100,100 110,120'));
  expectCleanPartition(changes);
  const northArea = createRectangle(0, 50, 200, 200);
  const coveredAreasM2 = listGeometries(changes).map((geometry) => calculateIntersectionAreaM2(geometry, northArea));
  expect(coveredAreasM2.reduce((sumM2, areaM2) => sumM2 + areaM2)).toBeCloseTo(sumAreasM2([northArea]), 0);
});

test.each(['100,50', '100.2,50'])('dragging at %s an edge with a gap of 0.2 m moves both sides', (originText) => {
  const features = [SQUARE, { id: 'east', geometry: createRectangle(100.2, 0, 200, 100) }];
  const changes = dragVertex(features, parsePath(`${originText} 70,50`), 0);
  expectCleanPartition(changes);
  expect(sumAreasM2(listGeometries(changes))).toBeCloseTo(20_000, 0);
});

test.each([
  ['50,-2', null],
  ['50,-30', 'selfIntersection'],
])('dropping the corner of a 4 m neck at %s gives the problem %s', (destinationText, expectedCode) => {
  const features = [{ id: 'necked', geometry: parsePolygon('0,0 100,0 100,100 50,4 0,100') }];
  const [{ geometry }] = dragVertex(features, parsePath(`50,4 ${destinationText}`));
  expect(findGeometryProblem(geometry)?.code ?? null).toBe(expectedCode);
  expect(sumAreasM2([geometry])).toBeLessThan(sumAreasM2(listGeometries(features)) - 100);
});

test('random sequences of drawing, trimming and dragging give only valid boundaries without slivers', () => {
  const offsetArbitrary = fc.noBias(fc.integer({ min: -200, max: 200 })).map((decimetres) => decimetres / 10);
  const stepArbitrary = fc.record({
    offsetsM: fc.array(offsetArbitrary, { minLength: 8, maxLength: 8 }),
    vertexIndex: fc.nat(50),
    azimuthDeg: fc.noBias(fc.nat(359)),
  });
  const cells = [
    [1, 0],
    [0, 1],
    [1, 1],
    [2, 0],
    [2, 1],
  ];
  fc.assert(
    fc.property(fc.tuple(...cells.map(() => stepArbitrary)), (steps) => {
      let features = [SQUARE];
      steps.forEach(({ offsetsM, vertexIndex, azimuthDeg }, stepIndex) => {
        const [column, row] = cells[stepIndex];
        const path = [
          [-0.1, -0.1],
          [1, -0.1],
          [1, 1],
          [-0.1, 1],
        ].map(([x, y], index) =>
          createPosition((column + x) * 100 + offsetsM[index], (row + y) * 100 + offsetsM[index + 4]),
        );
        const drawn = drawAndTrim(features, path);
        expect(findBoundaryProblem(features, [drawn])).toBeNull();
        features = [...features, drawn];
        const [ring] = getRings(drawn.geometry);
        const vertex = ring[vertexIndex % ring.length];
        const changes = dragVertex(features, [vertex, offsetPosition(vertex, azimuthDeg, 5)], 0).map(
          ({ id, geometry }) => ({ id, geometry: cleanEditedBoundary(geometry) }),
        );
        expectCleanPartition([drawn]);
        for (const change of changes) expectCleanPartition([change]);
        features = mergeChanges(features, changes);
      });
    }),
    { ...PROPERTY_OPTIONS, numRuns: 60 },
  );
});
