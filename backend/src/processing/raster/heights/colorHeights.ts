import { HEIGHT_RAMP } from '@latvus/domain/layers/heightRamp.ts';

import { viewHeights } from '../pixelBuffers.ts';
import { packPixel } from '../packedPixels.ts';

const STEPS_PER_METRE = 10;
const MAX_STEP = HEIGHT_RAMP[HEIGHT_RAMP.length - 1].heightM * STEPS_PER_METRE;

function interpolateRamp(heightM: number): number {
  const upperIndex = HEIGHT_RAMP.findIndex((stop, index) => index > 0 && stop.heightM >= heightM);
  const [lower, upper] = [HEIGHT_RAMP[upperIndex - 1], HEIGHT_RAMP[upperIndex]];
  const fraction = (heightM - lower.heightM) / (upper.heightM - lower.heightM);
  const [red, green, blue] = lower.rgb.map((value, index) => Math.round(value + (upper.rgb[index] - value) * fraction));
  return packPixel(red, green, blue, 255);
}

const COLOR_BY_STEP = Int32Array.from({ length: MAX_STEP + 1 }, (_, step) => interpolateRamp(step / STEPS_PER_METRE));

/** Replaces the float32 heights in `pixels` with ramp colours, and NaN with transparency. Returns `pixels`. */
export function colorHeights(pixels: Int32Array): Int32Array {
  const heightsM = viewHeights(pixels);
  for (let index = 0; index < pixels.length; index++) {
    const step = Math.max(0, Math.min(MAX_STEP, heightsM[index] * STEPS_PER_METRE + 0.5));
    pixels[index] = Number.isNaN(step) ? 0 : COLOR_BY_STEP[step | 0];
  }
  return pixels;
}
