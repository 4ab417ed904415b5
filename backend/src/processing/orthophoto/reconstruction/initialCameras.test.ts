import { expect, test } from 'vitest';

import { wrapAngle } from '../math/wrapAngle.ts';
import { simulateFlight } from '../test/simulatedFlight.ts';
import type { Camera } from '../cameras/camera.ts';
import { createCameraPriors } from '../cameras/cameraPriors.ts';
import { initializeCameras } from './initialCameras.ts';

const getHeading = ({ rotation }: Camera) => Math.atan2(rotation[1], rotation[0]);

test('derives headings from the matches and ignores an altitude that the image scale contradicts', () => {
  const { cameras, survey, pairs } = simulateFlight();
  survey.photos[7].altitudeM = 200;
  initializeCameras(createCameraPriors(survey), pairs, 100).forEach((camera, index) => {
    expect(Math.abs(wrapAngle(getHeading(camera) - getHeading(cameras[index])))).toBeLessThan(0.15);
    expect(Math.abs(camera.center[2] + 100)).toBeLessThan(15);
  });
});

test('without matches, uses the heading tag or else the direction of the flight line', () => {
  const { survey } = simulateFlight();
  survey.photos[1].headingDeg = 90;
  const headings = initializeCameras(createCameraPriors(survey), [], 100).map(getHeading);
  expect(headings.slice(0, 6)).toEqual([1, 0.5, 1, 1, 1, 1].map((halfTurns) => expect.closeTo(halfTurns * Math.PI)));
});
