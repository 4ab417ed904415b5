import { expect, test } from 'vitest';

import { sampleGrid } from '../math/grid.ts';
import { createCamera, createExactSurvey } from '../test/simulatedFlight.ts';
import { createApproximateScene } from './approximateScene.ts';
import { compensateExposure } from './exposure.ts';
import { WHITE_LEVEL } from './scene.ts';

test('removes steps of exposure, white balance and a brightness gradient at the seams', () => {
  const cameras = [0, 40, 80].map((x) => createCamera([x, 0, -100]));
  const exposures = [
    [0.7, 0.7, 0.7],
    [1, 1.1, 1.4],
    [1.3, 1.2, 1],
  ];
  const getBrightness = (viewIndex: number, channel: number, x: number) =>
    100 * exposures[viewIndex][channel] * (1 + x / 5000);
  const thumbnails = cameras.map((_, viewIndex) => ({
    widthPx: 32,
    heightPx: 24,
    pixels: Uint8Array.from({ length: 32 * 24 * 3 }, (_, offset) =>
      getBrightness(viewIndex, offset % 3, 50 * (Math.floor(offset / 3) % 32) - 775),
    ),
  }));

  const views = compensateExposure(createApproximateScene(createExactSurvey(cameras), cameras, 100), thumbnails);
  const getColor = (viewIndex: number, x: number) =>
    views[viewIndex].gains.map(
      (gain, channel) =>
        WHITE_LEVEL / (1 + (WHITE_LEVEL / getBrightness(viewIndex, channel, x) - 1) / sampleGrid(gain, x, 0)),
    );
  // A seam is 20 m, or 224 px, from each camera.
  for (const viewIndex of [0, 1]) {
    getColor(viewIndex, 224).forEach((value, channel) => {
      expect(Math.abs(value - getColor(viewIndex + 1, -224)[channel])).toBeLessThan(1.5);
      expect(Math.abs(value - 100)).toBeLessThan(12);
    });
  }
});
