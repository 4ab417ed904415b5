import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { allocateArray, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import { createGrid, type Grid } from '../math/grid.ts';
import { calculateFootprint, type View } from '../mosaic/scene.ts';
import type { GrayImage } from '../photos/decodePhoto.ts';
import { type RectifiedPair, rectifyCameras, rectifyImage } from './rectification.ts';

/** Least lead of a pixel's best label over any distant one, in the sum of its four path costs. */
const MIN_COST_MARGIN = 10;
/** A real surface is continuous: a pixel needs this many of its four neighbours, two pixels away, at a similar label. */
const MIN_SIMILAR_NEIGHBOUR_COUNT = 3;
const MAX_LABEL_DIFFERENCE = 2;
/** Points of one node that differ by less lie on the same crown. */
const CROWN_SLOPE_RISE_M = 3;

function isSupported(labels: Float32Array, index: number, widthPx: number): boolean {
  const label = labels[index];
  const similarCount =
    Number(Math.abs(labels[index - 2] - label) < MAX_LABEL_DIFFERENCE) +
    Number(Math.abs(labels[index + 2] - label) < MAX_LABEL_DIFFERENCE) +
    Number(Math.abs(labels[index - 2 * widthPx] - label) < MAX_LABEL_DIFFERENCE) +
    Number(Math.abs(labels[index + 2 * widthPx] - label) < MAX_LABEL_DIFFERENCE);
  return similarCount >= MIN_SIMILAR_NEIGHBOUR_COUNT;
}

/** Keeps the highest crown at each node of `patch`, but its lowest point there, because matching widens crowns. */
function projectLabels(
  pair: RectifiedPair,
  center: number[],
  images: Uint8Array[],
  labels: Float32Array,
  patch: Grid,
): void {
  const {
    axes: [along, across, down],
    widthPx,
    heightPx,
    focalPx,
    origin,
    baselineM,
    maxDisparityPx,
  } = pair;
  const { minX, minY, spacing, columnCount, rowCount, values } = patch;
  const [firstImage, secondImage] = images;
  const stride = widthPx + pair.labelCount;
  for (let row = 2; row < heightPx - 2; row++) {
    for (let column = 2, index = row * widthPx + 2; column < widthPx - 2; column++, index++) {
      if (!isSupported(labels, index, widthPx)) continue;
      if (firstImage[row * stride + column] === 0 || secondImage[row * stride + column + (labels[index] | 0)] === 0)
        continue;
      const scale = baselineM / (maxDisparityPx - labels[index]);
      const u = origin[0] + column;
      const v = origin[1] + row;
      const x = (center[0] + scale * (u * along[0] + v * across[0] + focalPx * down[0]) - minX) / spacing + 0.5;
      const y = (center[1] + scale * (u * along[1] + v * across[1] + focalPx * down[1]) - minY) / spacing + 0.5;
      if (!(scale > 0 && x >= 0 && x < columnCount && y >= 0 && y < rowCount)) continue;
      const z = center[2] + scale * (u * along[2] + focalPx * down[2]);
      const node = (y | 0) * columnCount + (x | 0);
      const riseM = values[node] - z;
      if (!(riseM < CROWN_SLOPE_RISE_M) || (riseM < 0 && riseM > -CROWN_SLOPE_RISE_M)) values[node] = z;
    }
  }
}

/**
 * The z of what both `views` show, at multiples of `spacingM`, with NaN where no match is certain.
 * Returns null when they do not overlap.
 */
export function matchStereoPair(views: View[], photos: GrayImage[], spacingM: number): Grid | null {
  const [first, second] = views;
  const zRange = [Math.max(first.zRange[0], second.zRange[0]), Math.min(first.zRange[1], second.zRange[1])];
  const pair = rectifyCameras(first.camera, second.camera, zRange, photos[0].widthPx / first.camera.widthPx);
  if (!pair) return null;
  const { widthPx, heightPx, labelCount } = pair;
  const stride = widthPx + labelCount;
  const footprints = views.map(({ camera }) =>
    calculateFootprint(
      camera,
      zRange.map((z) => z - camera.center[2]),
    ),
  );
  const bounds = footprints[0].map(
    (value, index) => spacingM * Math.round((index < 2 ? Math.max : Math.min)(value, footprints[1][index]) / spacingM),
  );
  const patch = createGrid(bounds as Bounds, spacingM);
  patch.values.fill(NaN);

  runWithKernelMemory(() => {
    const images = views.map(({ camera }, index) => {
      const image = allocateArray(Uint8Array, stride * (heightPx + 6))
        .fill(0)
        .subarray(3 * stride, -3 * stride);
      rectifyImage(pair, camera, photos[index], pair.origin[0] - index * pair.maxDisparityPx, image);
      return image;
    });
    const censusPointers = images.map((image) => {
      const { byteOffset } = allocateArray(Uint8Array, 3 * (image.length + 16));
      getKernels().transformCensus(image.byteOffset, stride, image.length, byteOffset);
      return byteOffset;
    });
    const workspace = allocateArray(
      Uint8Array,
      2 * widthPx * heightPx * labelCount + (widthPx + 1) * (labelCount + 32),
    );
    const labels = allocateArray(Float32Array, widthPx * heightPx);
    getKernels().matchSemiGlobally(
      ...censusPointers,
      widthPx,
      heightPx,
      stride,
      labelCount,
      MIN_COST_MARGIN,
      workspace.byteOffset,
      labels.byteOffset,
    );
    projectLabels(pair, first.camera.center, images, labels, patch);
  });
  return patch;
}
