import { expect, test } from 'vitest';

import { createCamera, createExactSurvey } from '../test/simulatedFlight.ts';
import { createApproximateScene } from './approximateScene.ts';
import { planMosaic } from './planMosaic.ts';

function planPhotoPair(widthPx: number, distanceM: number) {
  const cameras = [0, distanceM].map((offsetM) => createCamera([offsetM, offsetM, -100]));
  const survey = createExactSurvey(cameras);
  for (const photo of survey.photos) Object.assign(photo, { widthPx, heightPx: 0.75 * widthPx });
  return planMosaic(createApproximateScene(survey, cameras, 100));
}

test.each([
  [1600, 20, 0.089],
  [4000, 21, 0.037],
  [8000, 22, 0.018],
])('renders %i px photos at zoom %i and %d m', (widthPx, zoom, resolutionM) => {
  expect(planPhotoPair(widthPx, 30)).toMatchObject({ zoom, resolutionM: expect.closeTo(resolutionM, 2) });
});

test('plans no blocks for the empty ground between distant photos', () => {
  expect(planPhotoPair(1600, 9000).blocks.length).toBeLessThanOrEqual(18);
});
