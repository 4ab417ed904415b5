import { expect, test } from 'vitest';

import type { Point } from '../math/pointIndex.ts';
import { createCamera } from '../test/simulatedFlight.ts';
import { projectPoint } from '../cameras/camera.ts';
import { calculateMedianErrorPx, triangulateTracks } from './triangulation.ts';

function observePoint(cameraXs: number[]) {
  const cameras = cameraXs.map((x) => createCamera([x, 0, -100], { k1: -0.1 }));
  const points = cameras.flatMap((camera) => {
    const point: Point = [0, 0];
    projectPoint(camera, 30, 40, -12, point);
    return point;
  });
  const tracks = {
    offsets: Int32Array.of(0, cameras.length),
    cameraIndices: Uint16Array.from(cameras.keys()),
    imagePoints: new Float32Array(points),
  };
  return { cameras, tracks };
}

test('recovers a point through lens distortion and drops its false observation', () => {
  const { cameras, tracks } = observePoint([0, 20, 40, 60]);
  tracks.imagePoints[3] += 30;
  const result = triangulateTracks(cameras, tracks, 2);
  expect([...result.tracks.cameraIndices]).toEqual([0, 2, 3]);
  expect([...result.positions]).toEqual([30, 40, -12].map((value) => expect.closeTo(value)));
});

test('drops a track without parallax', () => {
  const { cameras, tracks } = observePoint([0, 0.5]);
  expect(triangulateTracks(cameras, tracks, 2).positions).toHaveLength(0);
});

test('the median reprojection error ignores a false observation', () => {
  const { cameras, tracks } = observePoint([0, 20, 40]);
  [0.2, 0.5, 30].forEach((errorPx, index) => (tracks.imagePoints[2 * index] += errorPx));
  expect(calculateMedianErrorPx(cameras, { tracks, positions: Float64Array.of(30, 40, -12) })).toBeCloseTo(0.5);
});
