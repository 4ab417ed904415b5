import { expect, test } from 'vitest';

import { findResultRegression } from './resultQuality.ts';

function createResult({ bounds = [0, 0, 1, 1], ...fields } = {}) {
  return { bounds, report: { quality: 'aligned', photoCount: 25, usedPhotoCount: 25, gpsResidualM: 1, ...fields } };
}

const APPROXIMATE = { quality: 'approximate', gpsResidualM: null };
const FEWER_PHOTOS = { photoCount: 20, usedPhotoCount: 19 };

test.each([
  ['more photos', {}, { photoCount: 30, usedPhotoCount: 30, bounds: [0, 0, 2, 1] }, null],
  ['a mosaic placed by GPS', {}, APPROXIMATE, 'quality'],
  ['an uncertain position', {}, { quality: 'approximate' }, 'quality'],
  ['a mosaic placed by GPS after a coherent one', { quality: 'approximate' }, APPROXIMATE, 'quality'],
  ['an aligned image of other ground', {}, { photoCount: 61, usedPhotoCount: 36, bounds: [2, 2, 4, 4] }, 'coverage'],
  ['half of the photos left out', {}, { photoCount: 26, usedPhotoCount: 13 }, 'coverage'],
  ['fewer photos without the ground beside the plan', { bounds: [0, 0, 3, 1] }, FEWER_PHOTOS, null],
  ['fewer photos of the plan after an image of other ground', { bounds: [2, 2, 4, 4] }, FEWER_PHOTOS, null],
  ['fewer photos without half of the plan', {}, { ...FEWER_PHOTOS, bounds: [0, 0, 0.5, 1] }, 'coverage'],
  ['a smaller aligned image after a mosaic placed by GPS', APPROXIMATE, { bounds: [0, 0, 0.5, 1] }, null],
])('%s', (_name, current, next, expected) => {
  expect(findResultRegression(createResult(current), createResult(next), [0, 0, 1, 1])).toBe(expected);
});
