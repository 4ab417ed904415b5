import { allocateArray, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import { sortIndices } from '../math/statistics.ts';
import type { ImageSize, RgbImage } from '../photos/decodePhoto.ts';
import { detectKeypoints, type Keypoint, selectKeypoints } from './detectKeypoints.ts';
import { buildScaleSpace, calculateSigma, getLevelPointer } from './scaleSpace.ts';

/** Photos are reduced to this longer side for alignment. "Feature pixels" are pixels at that size. */
export const FEATURE_IMAGE_SIDE_PX = 1600;
export const DESCRIPTOR_LENGTH = 128;
const MAX_KEYPOINT_COUNT = 7000;

/** Features in ascending order of angle. */
export interface Features extends ImageSize {
  /** (x, y) in feature pixels from the image centre. */
  points: Float32Array;
  /** Radians in [0, 2π]. */
  angles: Float32Array;
  /** Selection order: the features below any rank are strong and cover the image. */
  ranks: Uint16Array;
  descriptors: Uint8Array;
}

function describeKeypoints(keypoints: Keypoint[], { widthPx, heightPx }: ImageSize): Features {
  const kernels = getKernels();
  const maxCount = 2 * keypoints.length;
  const angles = allocateArray(Float32Array, maxCount);
  const descriptors = allocateArray(Uint8Array, maxCount * DESCRIPTOR_LENGTH);
  const ranks = new Uint16Array(maxCount);
  const images = keypoints.map(({ octave, level }) => getLevelPointer(octave, Math.round(level)));
  // Visiting the keypoints in address order keeps the pyramid rows in the CPU cache.
  const addresses = keypoints.map(({ octave, y }, rank) => images[rank] + 4 * y * octave.widthPx);
  let count = 0;
  for (const rank of sortIndices(addresses)) {
    const { octave, x, y, level } = keypoints[rank];
    const patch = [images[rank], octave.widthPx, octave.heightPx, x, y, calculateSigma(level)];
    const endIndex = count + kernels.findOrientations(...patch, angles.byteOffset + 4 * count);
    for (; count < endIndex; count++) {
      kernels.describeKeypoint(...patch, angles[count], descriptors.byteOffset + count * DESCRIPTOR_LENGTH);
      ranks[count] = rank;
    }
  }

  const features: Features = {
    widthPx,
    heightPx,
    points: new Float32Array(2 * count),
    angles: new Float32Array(count),
    ranks: new Uint16Array(count),
    descriptors: new Uint8Array(count * DESCRIPTOR_LENGTH),
  };
  sortIndices(angles.subarray(0, count)).forEach((sourceIndex, index) => {
    const { octave, x, y } = keypoints[ranks[sourceIndex]];
    const offset = sourceIndex * DESCRIPTOR_LENGTH;
    features.points[2 * index] = x * octave.stepPx + 0.5 - widthPx / 2;
    features.points[2 * index + 1] = y * octave.stepPx + 0.5 - heightPx / 2;
    features.angles[index] = angles[sourceIndex];
    features.ranks[index] = ranks[sourceIndex];
    features.descriptors.set(descriptors.subarray(offset, offset + DESCRIPTOR_LENGTH), index * DESCRIPTOR_LENGTH);
  });
  return features;
}

/** Extracts RootSIFT features that are spread over the whole image. */
export function extractFeatures(image: RgbImage): Features {
  return runWithKernelMemory(() =>
    describeKeypoints(selectKeypoints(detectKeypoints(buildScaleSpace(image)), MAX_KEYPOINT_COUNT), image),
  );
}
