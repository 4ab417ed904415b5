import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getReferencePath, hasReferenceData } from '../../../dev/test/referenceData.ts';
import { calculateAreaM2 } from '../geometry/area.ts';
import { containsPosition, locatePosition } from '../geometry/containment.ts';
import { calculateSignedArea } from '../geometry/polygons.ts';
import {
  createPolygon,
  createPosition,
  createGridPathArbitrary,
  parsePath,
  PROPERTY_OPTIONS,
  roundAreaM2,
} from '../geometry/test/shapes.ts';
import { findGeometryProblem } from '../geometry/validation.ts';
import { closeTrack } from './closeTrack.ts';
import { filterTrack } from './filterTrack.ts';

test.each([
  ['an open loop', '0,0 0,100 100,100 100,0', 'Polygon', 10_000],
  ['a loop that overshoots its start', '-5,0 100,0 100,100 0,100 0,-5', 'Polygon', 10_000],
  ['a retraced detour', '0,0 100,0 150,-30 100,0 100,100 0,100', 'Polygon', 10_000],
  ['a loop walked twice', '0,0 100,0 100,100 0,100 0,0 100,0 100,100 0,100', 'Polygon', 10_000],
  ['an inner loop', '0,0 50,0 70,50 30,50 50,0 100,0 100,100 0,100', 'Polygon', 10_000],
  ['a figure of eight', '0,0 100,100 100,0 0,100', 'MultiPolygon', 5000],
])('closes %s', (_name, pathText, expectedType, expectedAreaM2) => {
  const area = closeTrack(parsePath(pathText));
  expect([area.type, roundAreaM2(area)]).toEqual([expectedType, expectedAreaM2]);
});

test('refuses a track that encloses nothing', () => {
  for (const path of [[], parsePath('0,0'), parsePath('0,0 50,0 100,0'), parsePath('0,0 9,0 9,9')]) {
    expect(() => closeTrack(path)).toThrow('The track encloses less than 0.01 ha.');
  }
});

test('any tangled track closes into a valid area that covers what it winds around', () => {
  const probe = createPosition(263.7, 291.3);
  fc.assert(
    fc.property(createGridPathArbitrary(25), (path) => {
      const { coordinates: rings } = createPolygon(path);
      fc.pre(calculateSignedArea(rings[0]) !== 0);
      const area = closeTrack(path);
      expect(findGeometryProblem(area)).toBeNull();
      if (locatePosition(rings, probe) === 'inside') expect(containsPosition(area, probe)).toBe(true);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});

test('a tangled track with decimal coordinates, collinear only to within rounding, closes into a valid area', () => {
  const cellsArbitrary = fc.array(fc.noBias(fc.tuple(fc.nat(6), fc.nat(6))), { minLength: 30 });
  fc.assert(
    fc.property(cellsArbitrary, (cells) => {
      const path = cells.map(([column, row]) => [24.5 + column / 1000, 60 + row / 1000]);
      expect(findGeometryProblem(closeTrack(path))).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

function readLongestTrack(fileName) {
  const tracks = readFileSync(getReferencePath(`tracks/${fileName}`), 'utf8').split('<trk>');
  return tracks
    .map((track) => [...track.matchAll(/<trkpt lat="(.+?)" lon="(.+?)".*?<time>(.+?)</gs)])
    .sort((first, second) => second.length - first.length)[0]
    .map(([, latitude, longitude, time]) => ({
      position: [Number(longitude), Number(latitude)],
      accuracyM: null,
      timestampMs: Date.parse(time),
    }));
}

describe.skipIf(!hasReferenceData)('recorded tracks', () => {
  test.each([
    ['as recorded', (fix) => fix],
    ['replayed at 50 fixes a second', (fix, index) => ({ ...fix, timestampMs: index * 20 })],
    [
      'with GPS jumps',
      (fix, index) => (index % 30 === 0 ? { ...fix, position: [fix.position[0] + 0.02, fix.position[1]] } : fix),
    ],
  ])('a walked loop, %s, gives 15.09 ha within 2 per cent', (_name, mapFix) => {
    const fixes = readLongestTrack('loop.gpx').map(mapFix);
    expect(fixes).toHaveLength(173);
    expect(Math.abs(calculateAreaM2(closeTrack(filterTrack(fixes))) / 150_900 - 1)).toBeLessThan(0.02);
  });

  test('a self-intersecting walk gives a valid area', () => {
    const positions = filterTrack(readLongestTrack('self-intersecting.gpx'));
    expect(findGeometryProblem(createPolygon(positions)).code).toBe('selfIntersection');
    expect(findGeometryProblem(closeTrack(positions))).toBeNull();
  });
});
