import { beforeAll, expect, test } from 'vitest';

import { intersectGround } from '../cameras/camera.ts';
import { buildKernels } from '../kernels/buildKernels.ts';
import { createRandom } from '../math/createRandom.ts';
import { createGrid, sampleGrid, sampleNearestNode } from '../math/grid.ts';
import { createStereoImage } from '../stereo/stereoImage.ts';
import { createCamera } from '../test/simulatedFlight.ts';
import { findGaps } from './findGaps.ts';

beforeAll(buildKernels);

const CANOPY_Z = -20;
const getRandom = createRandom(1);
const texture = createGrid([-150, -150, 150, 150], 0.6);
texture.values = texture.values.map(() => 40 + 120 * getRandom());
const NADIRS = [0, -20, 20].flatMap((x) => [0, -20, 20].map((y) => [x, y]));

function createLevelGrid(value: number) {
  const grid = createGrid([-19.2, -19.2, 19.2, 19.2], 0.4);
  return { ...grid, values: grid.values.fill(value) };
}

/** Photographs a level canopy, which has a gap where `getCanopyLevel` is null, with a different exposure in each photo. */
function findCanopyGaps(getCanopyLevel: (x: number, y: number) => number | null, maskValue = 1, nadirs = NADIRS) {
  const views = nadirs.map(([x, y], photoIndex) => ({
    photoIndex,
    camera: createCamera([x, y, -100], { widthPx: 400, heightPx: 400, focalPx: 400, k1: 0, k2: 0 }),
  }));
  const images = views.map(({ camera, photoIndex }) => {
    const pixels = new Uint8Array(3 * 400 * 400);
    for (let index = 0; index < 400 * 400; index++) {
      const castRay = (heightM: number) =>
        intersectGround(camera, (index % 400) - 199.5, Math.floor(index / 400) - 199.5, heightM);
      const [x, y] = castRay(100 + CANOPY_Z);
      const level = getCanopyLevel(x, y) ?? sampleGrid(texture, ...castRay(100));
      pixels.fill(level * (0.8 + 0.05 * (photoIndex % 9)), 3 * index, 3 * index + 3);
    }
    return createStereoImage({ widthPx: 400, heightPx: 400, pixels });
  });
  const field = {
    views,
    readImage: (view) => images[view.photoIndex],
    top: createLevelGrid(CANOPY_Z),
    ground: createLevelGrid(0),
    squares: [],
  };
  return findGaps(field, { left: 32, top: 32, sizeNodes: 32 }, createLevelGrid(maskValue));
}

const getTexturedLevel = (x: number, y: number) => sampleGrid(texture, y + 70, x);
const getLevelWithGap = (x: number, y: number) => (Math.abs(x - 2) < 1.2 ? null : getTexturedLevel(x, y));

test.each([
  ['a grid of photos', NADIRS],
  ['photos taken twice', [...NADIRS, ...NADIRS]],
])('lowers a narrow gap to the ground, and names a photo that shows it, in %s', (_, nadirs) => {
  const { surface, photoIndices } = findCanopyGaps(getLevelWithGap, 1, nadirs);
  expect([-4, 0, 2, 4].map((x) => sampleNearestNode(surface, x, 0))).toEqual([CANOPY_Z, CANOPY_Z, 0, CANOPY_Z]);
  expect([-4, 2].map((x) => sampleNearestNode(photoIndices, x, 0))).toEqual([NaN, 0]);
});

test('names a further photo when the nearer ones show a crown in front of the ground', () => {
  // Only the photos at x = 20 see the ground at x = 2, through the gap at x = 5.6.
  const nadirs = [-10, 20].flatMap((x) => [0, -12, 12].map((y) => [x, y]));
  const getCanopyLevel = (x: number, y: number) => (Math.abs(x - 5.6) < 1.2 ? null : getLevelWithGap(x, y));
  expect(sampleNearestNode(findCanopyGaps(getCanopyLevel, 1, nadirs).photoIndices, 2, 0)).toBe(3);
});

test.each([
  ['a closed canopy', getTexturedLevel, 1],
  ['a plain roof, on which the photos agree at any height', () => 120, 1],
  ['an area outside the search mask', getLevelWithGap, 0],
])('finds no gap in %s', (_, getCanopyLevel, maskValue) => {
  const { surface, photoIndices } = findCanopyGaps(getCanopyLevel, maskValue);
  expect([new Set(surface.values), new Set(photoIndices.values)]).toEqual([new Set([CANOPY_Z]), new Set([NaN])]);
});
