import { expect, test } from 'vitest';

import { createRectangle } from '../../../dev/test/recordPayloads.ts';
import { groupPhotos, type LocatedPhoto } from './photoGroups.ts';

/** A grid with the widest spacing that a plan can have: 90 m between lines. */
function createSession(photoCount: number, longitude: number, hour: string | null = '10') {
  return Array.from({ length: photoCount }, (_, index) => ({
    position: [longitude + 0.0016 * Math.floor(index / 5), 60 + 0.0004 * (index % 5)],
    takenAt: hour && `2026-06-01T${hour}:00:${String(index).padStart(2, '0')}`,
  }));
}

function summarizeGroups(...sessions: LocatedPhoto[][]) {
  return groupPhotos(sessions.flat().reverse(), createRectangle()).map((group) => [
    group.photos.length,
    group.isSuggested,
  ]);
}

test.each([
  [36, 25],
  [25, 25],
  [36, 24.016],
])('suggests the plan’s 25 photos, and not the %d at longitude %d', (otherCount, longitude) => {
  expect(summarizeGroups(createSession(otherCount, longitude), createSession(25, 24))).toEqual([
    [25, true],
    [otherCount, false],
  ]);
});

test('time divides a site, and deselects none of it', () => {
  expect(summarizeGroups(createSession(25, 24), createSession(6, 24, '15'), createSession(2, 24, null))).toEqual([
    [2, true],
    [25, true],
    [6, true],
  ]);
});

test('suggests every session of the largest site when none is near the plan', () => {
  expect(summarizeGroups(createSession(25, 26), createSession(20, 25), createSession(16, 25, '15'))).toEqual([
    [20, true],
    [16, true],
    [25, false],
  ]);
});
