import { randomLcg } from 'd3-random';
import { createNoise2D } from 'simplex-noise';

const SCENE_SEED = 61;

/** A uniform value in [0, 1) that depends only on its integer arguments, so any window of the scene can be made alone. */
export function hashCell(column: number, row: number, channel: number): number {
  let hash = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1) ^ Math.imul(channel + SCENE_SEED, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export function createRandomSource(channel: number): () => number {
  return randomLcg(hashCell(0, 0, channel));
}

/** Smooth noise in [-1, 1] with features about one unit wide. */
export const sampleNoise = createNoise2D(createRandomSource(0));
