import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { createGrid, findNearestNode, type Grid, smoothGrid } from '../math/grid.ts';
import type { ImageSize, RgbImage } from '../photos/decodePhoto.ts';
import { type ColorSamples, sampleColors } from './colorSamples.ts';
import type { Scene, View } from './scene.ts';

const ITERATION_COUNT = 20;
/** Pulls each offset towards 0, so that view-dependent brightness cannot add up to a gradient across the mosaic. */
const OFFSET_RETENTION = 0.93;
const GAIN_CELL_COUNT = 12;
/** Local differences beyond this logarithm are different content, such as a tree in front of a road. */
const MAX_LOCAL_DIFFERENCE = 0.6;

/** Mean logarithmic colour of each ground node, over the photos that show it, with their `offsets` applied. */
function calculateConsensus(
  samples: ColorSamples[],
  nodeCount: number,
  channel: number,
  offsets: Float64Array,
): Float64Array {
  const sums = new Float64Array(nodeCount);
  const weightSums = new Float64Array(nodeCount);
  for (let viewIndex = 0; viewIndex < samples.length; viewIndex++) {
    const { nodeIndices, weights, channels } = samples[viewIndex];
    const values = channels[channel];
    const offset = offsets[viewIndex];
    for (let index = 0; index < nodeIndices.length; index++) {
      sums[nodeIndices[index]] += weights[index] * (values[index] + offset);
      weightSums[nodeIndices[index]] += weights[index];
    }
  }
  for (let node = 0; node < nodeCount; node++) sums[node] /= weightSums[node];
  return sums;
}

function calculateOffset(
  { nodeIndices, weights, channels }: ColorSamples,
  channel: number,
  consensus: Float64Array,
): number {
  const values = channels[channel];
  let sum = 0;
  let weightSum = Number.EPSILON;
  for (let index = 0; index < nodeIndices.length; index++) {
    sum += weights[index] * (consensus[nodeIndices[index]] - values[index]);
    weightSum += weights[index];
  }
  return (OFFSET_RETENTION * sum) / weightSum;
}

/** Adds to `offset` the low-pass filtered difference that remains between the photo and `consensus`. */
function createGainGrid(
  size: ImageSize,
  samples: ColorSamples,
  channel: number,
  consensus: Float64Array,
  offset: number,
): Grid {
  const [maxX, maxY] = [size.widthPx / 2, size.heightPx / 2];
  const sums = createGrid([-maxX, -maxY, maxX, maxY], (2 * Math.max(maxX, maxY)) / GAIN_CELL_COUNT);
  const counts = { ...sums, values: sums.values.map(() => 0.01) };
  samples.nodeIndices.forEach((nodeIndex, index) => {
    const node = findNearestNode(sums, samples.imagePoints[2 * index], samples.imagePoints[2 * index + 1]);
    const difference = consensus[nodeIndex] - samples.channels[channel][index] - offset;
    sums.values[node] += clampValue(difference, -MAX_LOCAL_DIFFERENCE, MAX_LOCAL_DIFFERENCE);
    counts.values[node]++;
  });
  [sums, counts].forEach(smoothGrid);
  return { ...sums, values: sums.values.map((sum, node) => Math.exp(offset + sum / counts.values[node])) };
}

/**
 * Returns the views with gains that make overlapping photos agree: one factor a channel for exposure and white balance,
 * by alternating least squares, and a smooth field for vignetting, cloud shadow and the sun's hot spot.
 */
export function compensateExposure(scene: Scene, thumbnails: RgbImage[]): View[] {
  const { samples, nodeCount } = sampleColors(scene, thumbnails);
  const gainsByChannel = [0, 1, 2].map((channel) => {
    let offsets = new Float64Array(samples.length);
    let consensus = calculateConsensus(samples, nodeCount, channel, offsets);
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
      offsets = Float64Array.from(samples, (viewSamples) => calculateOffset(viewSamples, channel, consensus));
      consensus = calculateConsensus(samples, nodeCount, channel, offsets);
    }
    return scene.views.map(({ camera }, index) =>
      createGainGrid(camera, samples[index], channel, consensus, offsets[index]),
    );
  });
  return scene.views.map((view, index) => ({ ...view, gains: gainsByChannel.map((gains) => gains[index]) }));
}
