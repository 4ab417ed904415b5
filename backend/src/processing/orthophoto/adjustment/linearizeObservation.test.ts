import { expect, test } from 'vitest';

import type { Point } from '../math/pointIndex.ts';
import { rotateMatrix } from '../math/vector3.ts';
import { createNadirRotation, projectPoint } from '../cameras/camera.ts';
import { createCamera } from '../test/simulatedFlight.ts';
import { createJacobianRow, linearizeObservation } from './linearizeObservation.ts';
import { applyCameraStep } from './parameters.ts';

test('agrees with finite differences for the 9 camera and 3 point parameters', () => {
  const rotation = rotateMatrix(createNadirRotation(1), [0.1, -0.2, 0]);
  const camera = createCamera([3, 4, -100], { rotation, k1: -0.1, k2: 0.03 });
  const layout = { cameraParameters: [Int32Array.of(0, 1, 2, 3, 4, 5, 6, 7, 8)], firstColumns: new Int32Array(9) };
  const rows = [createJacobianRow(), createJacobianRow()];
  linearizeObservation(camera, Float64Array.of(30, -20, 5), 0, 0, Infinity, rows);

  for (let parameter = 0; parameter < 12; parameter++) {
    const step = new Float64Array(12).fill(1e-7, parameter, parameter + 1);
    const point: Point = [0, 0];
    projectPoint(applyCameraStep([camera], layout, step)[0], 30 + step[9], -20 + step[10], 5 + step[11], point);
    rows.forEach(({ byCamera, byPoint, residual }, axis) => {
      expect([...byCamera, ...byPoint][parameter]).toBeCloseTo((point[axis] - residual) / 1e-7, 2);
    });
  }
});
