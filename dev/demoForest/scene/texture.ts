import { createGrid, sampleGrid } from './grid.ts';
import { createRandomSource } from './random.ts';

const TEXTURE_SIZE = 1024;
const INDEX_MASK = TEXTURE_SIZE - 1;
const TEXELS_PER_METRE = 4;
// Keeps texel coordinates positive, so that truncation equals rounding down.
const TEXEL_OFFSET = 16 * TEXTURE_SIZE;

function createTexture(): Float32Array {
  const getRandom = createRandomSource(20);
  const paddedExtent = { west: -32, south: -32, east: TEXTURE_SIZE + 32, north: TEXTURE_SIZE + 32 };
  const [fine, medium, coarse] = [2, 4, 16].map((cellSize) =>
    createGrid(paddedExtent, cellSize, () => getRandom() - 0.5),
  );
  return createGrid(
    { west: 0, south: 0, east: TEXTURE_SIZE, north: TEXTURE_SIZE },
    1,
    (x, y) =>
      0.5 * (getRandom() - 0.5) +
      sampleGrid(fine, x, y) +
      0.8 * sampleGrid(medium, x, y) +
      0.4 * sampleGrid(coarse, x, y),
  ).values;
}

const texels = createTexture();

/** Foliage and undergrowth detail, roughly in [-1, 1]. Its period of 256 m exceeds a photo's footprint. */
export function sampleTexture(x: number, y: number): number {
  const column = x * TEXELS_PER_METRE + TEXEL_OFFSET;
  const row = y * TEXELS_PER_METRE + TEXEL_OFFSET;
  const left = column & INDEX_MASK;
  const right = (left + 1) & INDEX_MASK;
  const upperOffset = (row & INDEX_MASK) * TEXTURE_SIZE;
  const lowerOffset = ((row + 1) & INDEX_MASK) * TEXTURE_SIZE;
  const columnFraction = column - (column | 0);
  const upper =
    texels[upperOffset + left] + (texels[upperOffset + right] - texels[upperOffset + left]) * columnFraction;
  const lower =
    texels[lowerOffset + left] + (texels[lowerOffset + right] - texels[lowerOffset + left]) * columnFraction;
  return upper + (lower - upper) * (row - (row | 0));
}
