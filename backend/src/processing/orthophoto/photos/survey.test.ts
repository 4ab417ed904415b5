import { expect, test } from 'vitest';

import { createPhoto } from '../test/testPhotos.ts';
import { createSurvey } from './survey.ts';

test('positions photos in metres east and south on the ellipsoid', () => {
  const { positions } = createSurvey(
    [-0.001, 0, 0.001].map((offset, index) => createPhoto(index, { longitude: 24 + offset, latitude: 60 + offset })),
  );
  // At 60°N a degree is 55,800 m of longitude and 111,412 m of latitude.
  expect(positions[2]).toEqual([expect.closeTo(55.8, 2), expect.closeTo(-111.412, 2)]);
});

test('sorts by file number, and excludes an isolated photo and a distant group', () => {
  const strayPhotos = [60.32, 10, 10].map((latitude, index) => createPhoto(100 + index, { latitude }));
  const { photos } = createSurvey([...strayPhotos, ...[10, 9, 8, 11].map((index) => createPhoto(index))]);
  expect(photos.map(({ id }) => id)).toEqual(['8', '9', '10', '11']);
});

test('excludes what a timer took on the ground and in transit, but keeps a flight that is oblique throughout', () => {
  const createLine = (fields: (index: number) => object) =>
    Array.from({ length: 20 }, (_, index) =>
      createPhoto(index, { longitude: 24, latitude: 60 + 0.0002 * Math.max(4, index), ...fields(index) }),
    );
  const timedPhotos = createLine((index) => ({ pitchDeg: index >= 4 && index < 8 ? 85 : null }));
  expect(createSurvey(timedPhotos).photos).toEqual(timedPhotos.slice(8));
  expect(createSurvey(createLine(() => ({ pitchDeg: 60 }))).photos).toHaveLength(20);
});
