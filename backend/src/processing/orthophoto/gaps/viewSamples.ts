import { type Camera, projectPoint } from '../cameras/camera.ts';
import { allocateArray } from '../kernels/kernels.ts';
import type { Grid } from '../math/grid.ts';
import type { Point } from '../math/pointIndex.ts';
import { LOG_BY_LEVEL, type StereoImage } from '../stereo/stereoImage.ts';

/** Sample units in 1%. */
const BRIGHTNESS_SCALE = 10;
const GREENNESS_SCALE = 3;
const GAIN_ITERATION_COUNT = 3;
const GAIN_NODE_STRIDE = 5;
/** Of the brightness between photos that show the same point. */
const NOISE_VARIANCE = 20 * BRIGHTNESS_SCALE ** 2;

/**
 * The brightness of each node of `surface`, and then the greenness of each, in kernel memory. Outside the photo both
 * are the negative `missingValue`.
 */
export function sampleView(camera: Camera, image: StereoImage, surface: Grid, missingValue: number): Int16Array {
  const { widthPx, heightPx, pixels, greenness } = image;
  const { minX, minY, spacing, columnCount, rowCount, values } = surface;
  const samples = allocateArray(Int16Array, 2 * values.length).fill(missingValue);
  const [scaleX, scaleY] = [widthPx / camera.widthPx, heightPx / camera.heightPx];
  const point: Point = [NaN, NaN];
  for (let row = 0, node = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++, node++) {
      projectPoint(camera, minX + column * spacing, minY + row * spacing, values[node], point);
      const x = point[0] * scaleX + (widthPx - 1) / 2;
      const y = point[1] * scaleY + (heightPx - 1) / 2;
      if (!(x >= 0 && y >= 0 && x < widthPx - 1 && y < heightPx - 1)) continue;
      const index = (y | 0) * widthPx + (x | 0);
      const fraction = (256 * x) & 255;
      const upper = (pixels[index] << 8) + fraction * (pixels[index + 1] - pixels[index]);
      const lower = (pixels[index + widthPx] << 8) + fraction * (pixels[index + widthPx + 1] - pixels[index + widthPx]);
      const level = ((upper << 8) + ((256 * y) & 255) * (lower - upper) + 32_768) >> 16;
      samples[node] = BRIGHTNESS_SCALE * LOG_BY_LEVEL[level];
      samples[values.length + node] = GREENNESS_SCALE * greenness[((y + 0.5) | 0) * widthPx + ((x + 0.5) | 0)];
    }
  }
  return samples;
}

/** Each view's brightness above the mean of all, mostly from the nodes on which they agree. */
export function estimateGains(viewSamples: Int16Array[]): Float64Array {
  const gains = new Float64Array(viewSamples.length);
  for (let iteration = 0; iteration < GAIN_ITERATION_COUNT; iteration++) {
    const residualSums = new Float64Array(gains.length);
    const weightSums = new Float64Array(gains.length);
    for (let node = 0; 2 * node < viewSamples[0].length; node += GAIN_NODE_STRIDE) {
      let sum = 0;
      let squareSum = 0;
      let count = 0;
      for (let index = 0; index < gains.length; index++) {
        if (viewSamples[index][node] < 0) continue;
        const brightness = viewSamples[index][node] - gains[index];
        sum += brightness;
        squareSum += brightness * brightness;
        count++;
      }
      const variance = NOISE_VARIANCE + (squareSum - (sum * sum) / count) / count;
      const weight = iteration === 0 ? 1 : 1 / (variance * variance);
      for (let index = 0; index < gains.length && count > 1; index++) {
        if (viewSamples[index][node] < 0) continue;
        residualSums[index] += weight * (viewSamples[index][node] - gains[index] - sum / count);
        weightSums[index] += weight;
      }
    }
    gains.forEach((_, index) => (gains[index] += residualSums[index] / weightSums[index] || 0));
  }
  return gains;
}

export function removeGain(samples: Int16Array, gain: number): void {
  const offset = Math.round(gain) | 0;
  for (let node = 0; 2 * node < samples.length; node++) samples[node] -= offset;
}
