import { expect, test } from 'vitest';

import { calculateDistanceM } from '@latvus/domain/geometry/distance.ts';

import { calculateFitCamera, calculateMetresPerDp, projectToScreen, unprojectFromScreen } from './mapProjection.ts';
import { calculateScaleBar } from './scaleBar.ts';

const size = { width: 360, height: 600 };
const padding = { top: 70, right: 60, bottom: 10, left: 20 };

test('fitted bounds touch the padding on the tighter axis', () => {
  const viewport = { ...calculateFitCamera([24, 60, 24.02, 60.005], size, padding), ...size };
  expect(projectToScreen(viewport, [24, 60]).x).toBeCloseTo(20);
  expect(projectToScreen(viewport, [24.02, 60]).x).toBeCloseTo(300);
});

test('a single point is fitted at a finite zoom', () => {
  expect(calculateFitCamera([24, 60, 24, 60], size, padding).zoom).toBe(18);
});

test('the scale agrees with the geodesic distance within 0.5%', () => {
  const viewport = { center: [24, 60], zoom: 15, ...size };
  const distanceM = calculateDistanceM(viewport.center, unprojectFromScreen(viewport, { x: 280, y: 300 }));
  expect((calculateMetresPerDp(viewport) * 100) / distanceM).toBeCloseTo(1, 2);
});

test.each([
  [80, 'metric', '50 m', 50],
  [2600, 'metric', '2 km', 2000],
  [80, 'imperial', '200 ft', 60.96],
  [2600, 'imperial', '1 mi', 1609.344],
])('a scale bar for %i m in %s units reads %s', (maxLengthM, unitSystem, label, lengthM) => {
  expect(calculateScaleBar(maxLengthM, unitSystem)).toEqual({ label, fraction: expect.closeTo(lengthM / maxLengthM) });
});
