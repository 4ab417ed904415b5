import { expect, test } from 'vitest';

import { checkPhotoLocation } from './photoLocation.ts';

test.each([
  [undefined, 'missing'],
  [{ latitude: 61 }, 'missing'],
  [{ latitude: NaN, longitude: NaN }, 'zeroed'],
  [{ latitude: 0, longitude: 0 }, 'zeroed'],
  [{ latitude: 91, longitude: 25 }, 'outOfRange'],
  [{ latitude: 61, longitude: Infinity }, 'outOfRange'],
])('rejects %o as %s', (tags, reason) => {
  expect(checkPhotoLocation(tags)).toMatchObject({ isValid: false, reason });
});

test.each([
  { latitude: 0, longitude: 25 },
  { latitude: 51.5, longitude: 0 },
  { latitude: -41, longitude: -72 },
])('accepts %o', (tags) => {
  expect(checkPhotoLocation(tags)).toEqual({ isValid: true, ...tags });
});
