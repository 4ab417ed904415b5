import fc from 'fast-check';
import { expect, test } from 'vitest';

import { roundAreaHa, sumAreaM2 } from '../geometry/area.ts';
import { createCompartment, createTestRecord } from '../geometry/test/records.ts';
import { createPosition, createRectangle, parsePath, PROPERTY_OPTIONS } from '../geometry/test/shapes.ts';
import { prepareRecord } from '../records/prepareRecord.ts';
import { getActionGround } from '../timber/actionGround.ts';
import { createTimberLookup } from '../timber/standingTimber.ts';
import { resolveCompletion } from './completion.ts';
import { addExclusion, changeActionGround, createExclusion, removeExclusion } from './exclusions.ts';

const NOW = new Date('2027-03-01T10:00:00Z');
const compartment = createCompartment('1', createRectangle(0, 0, 100, 100), { volumeM3Ha: 300 });
const records = { actions: [], compartments: [compartment] };
const createMarker = (geometry) =>
  createTestRecord('siteMarker', { type: 'stream', geometry, observedAt: NOW.toISOString() });
const stream = createMarker({ type: 'LineString', coordinates: parsePath('-50,50 150,50') });

function createFelling(fields = {}) {
  return createTestRecord('action', {
    type: 'finalFelling',
    plannedYear: 2027,
    compartmentIds: [compartment.id],
    volumeM3: 300,
    ...fields,
  });
}

const leaveOut = (action, marker, bufferM) => addExclusion(action, createExclusion(marker, bufferM), records, NOW);
const readExtent = (action) => [roundAreaHa(sumAreaM2(getActionGround(action, [compartment]))), action.volumeM3];

test('a buffer takes its ground and timber out once, and a new width replaces it', () => {
  const reduced = leaveOut(createFelling(), stream, 15);
  expect(readExtent(reduced)).toEqual([0.7, 210]);
  expect(leaveOut(reduced, stream, 15)).toEqual(reduced);
  expect(readExtent(leaveOut(reduced, stream, 5))).toEqual([0.9, 270]);
});

test('ground under two exclusions is taken out once', () => {
  const reduced = leaveOut(leaveOut(createFelling(), stream, 15), createMarker(createRectangle(0, 0, 50, 50)), 0);
  expect(readExtent(reduced)).toEqual([expect.closeTo(0.525, 1), 157]);
  expect(readExtent(removeExclusion(reduced, stream.id, records, NOW))).toEqual([0.75, 225]);
});

test('a typed volume and a cost keep their share, in a drawn area too', () => {
  const drawn = changeActionGround(
    createFelling({ volumeM3: 200, cost: 1000 }),
    { area: createRectangle(-40, -40, 50, 140) },
    records,
    NOW,
  );
  expect([...readExtent(drawn), drawn.cost]).toEqual([0.5, 100, 500]);
  expect(readExtent(leaveOut(drawn, stream, 15))).toEqual([0.35, 70]);
});

test('an area that leaves no ground is refused, and a distant marker changes nothing', () => {
  const felling = createFelling();
  expect(() => leaveOut(felling, stream, 60)).toThrow('would leave nothing');
  expect(() => changeActionGround(felling, { area: createRectangle(200, 0, 300, 100) }, records, NOW)).toThrow(
    'would leave nothing',
  );
  expect(leaveOut(felling, createMarker(createRectangle(200, 0, 300, 100)), 15)).toBe(felling);
});

test('the timber that was left out stands after the felling', () => {
  const done = resolveCompletion({ ...leaveOut(createFelling(), stream, 15), status: 'done' }, records, NOW);
  expect(createTimberLookup([done], NOW)(compartment).volumeM3).toBeCloseTo(90, 0);
});

test('an exclusion with an invalid zone is refused', () => {
  const exclusion = { ...createExclusion(stream, 15), geometry: { type: 'Polygon', coordinates: [[]] } };
  expect(() => prepareRecord('action', { ...createFelling(), exclusions: [exclusion] })).toThrow(
    expect.objectContaining({ code: 'tooFewVertices' }),
  );
});

test('any stream gives a storable exclusion, and including it again restores every value', () => {
  const position = fc.tuple(fc.nat(60), fc.nat(100)).map(([eastM, northM]) => createPosition(eastM, northM));
  fc.assert(
    fc.property(
      fc.array(position, { minLength: 1, maxLength: 6 }),
      fc.constantFrom(5, 15, 30),
      fc.nat(320),
      fc.nat(5000),
      (positions, bufferM, volumeM3, cost) => {
        const marker = createMarker({ type: 'LineString', coordinates: [createPosition(-20, 50), ...positions] });
        const felling = createFelling({ volumeM3, cost });
        const reduced = prepareRecord('action', leaveOut(felling, marker, bufferM));
        expect(reduced.volumeM3).toBeLessThanOrEqual(volumeM3);
        expect(removeExclusion(reduced, marker.id, records, NOW)).toEqual(felling);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 60 },
  );
});
