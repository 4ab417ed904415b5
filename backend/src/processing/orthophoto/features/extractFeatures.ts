import { allocateArray, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import type { GrayImage, ImageSize } from '../photos/decodePhoto.ts';
import { detectKeypoints, type Keypoints, rankKeypoints } from './detectKeypoints.ts';
import { buildScaleSpace, calculateSigma, getLevelPointer, type Octave } from './scaleSpace.ts';
import { sortIndicesByKey } from './sortIndicesByKey.ts';

/** Photos are reduced to this longer side for alignment. "Feature pixels" are pixels at that size. */
export const FEATURE_IMAGE_SIDE_PX = 1600;
const DESCRIPTOR_LENGTH = 128;
const MAX_KEYPOINT_COUNT = 7000;
const MAX_ANGLES_PER_KEYPOINT = 2;
/** A sort key is the angle times this, plus DARK_BLOB_KEY for a dark blob. */
const ANGLE_KEY_SCALE = 2 ** 26;
const DARK_BLOB_KEY = 2 ** 29;

export interface FeatureGeometry extends ImageSize {
  /** (x, y) in feature pixels from the image centre. */
  points: Float32Array;
  /** Radians in [0, 2π]. */
  angles: Float32Array;
}

/** Bright blobs and then dark ones, each in ascending order of angle. */
export interface Features extends FeatureGeometry {
  brightCount: number;
  /** Selection order: the features below any rank are strong and cover the image. */
  ranks: Uint16Array;
  descriptors: Uint8Array;
  /** One bit for each descriptor value. */
  signatures: Uint8Array;
}

/** One entry for each dominant direction of a keypoint. */
interface Descriptions {
  keypointIndices: Uint32Array;
  angles: Float32Array;
  descriptors: Uint8Array;
}

function describeKeypoints({ extrema, octaveIndices }: Keypoints, ranks: Uint16Array, octaves: Octave[]): Descriptions {
  const { describeKeypoint, findOrientations } = getKernels();
  const keypointIndices = allocateArray(Uint32Array, MAX_ANGLES_PER_KEYPOINT * MAX_KEYPOINT_COUNT);
  const angles = allocateArray(Float32Array, keypointIndices.length);
  const descriptors = allocateArray(Uint8Array, keypointIndices.length * DESCRIPTOR_LENGTH);
  const [anglesPointer, descriptorsPointer] = [angles.byteOffset, descriptors.byteOffset];
  let count = 0;
  ranks.forEach((rank, index) => {
    if (rank >= MAX_KEYPOINT_COUNT) return;
    const octave = octaves[octaveIndices[index]];
    const { widthPx, heightPx } = octave;
    const x = extrema[4 * index];
    const y = extrema[4 * index + 1];
    const image = getLevelPointer(octave, Math.round(extrema[4 * index + 2]));
    const sigma = calculateSigma(extrema[4 * index + 2]);
    const endCount = count + findOrientations(image, widthPx, heightPx, x, y, sigma, anglesPointer + 4 * count);
    for (; count < endCount; count++) {
      const output = descriptorsPointer + count * DESCRIPTOR_LENGTH;
      describeKeypoint(image, widthPx, heightPx, x, y, sigma, angles[count], output);
      keypointIndices[count] = index;
    }
  });
  return { keypointIndices: keypointIndices.subarray(0, count), angles, descriptors };
}

/** Returns the `descriptors` at `indices`, with their signatures. */
function selectDescriptors(
  descriptors: Uint8Array,
  indices: Uint32Array,
): Pick<Features, 'descriptors' | 'signatures'> {
  const selected = allocateArray(Uint8Array, indices.length * DESCRIPTOR_LENGTH);
  const signatures = allocateArray(Uint8Array, selected.length / 8);
  const memory = new Uint8Array(selected.buffer);
  for (let index = 0; index < indices.length; index++) {
    const source = descriptors.byteOffset + indices[index] * DESCRIPTOR_LENGTH;
    memory.copyWithin(selected.byteOffset + index * DESCRIPTOR_LENGTH, source, source + DESCRIPTOR_LENGTH);
  }
  getKernels().calculateSignatures(selected.byteOffset, indices.length, signatures.byteOffset);
  return { descriptors: selected.slice(), signatures: signatures.slice() };
}

function extractPyramidFeatures(octaves: Octave[], { widthPx, heightPx }: ImageSize): Features {
  const keypoints = detectKeypoints(octaves);
  const { extrema, octaveIndices } = keypoints;
  const ranks = rankKeypoints(keypoints, octaves, MAX_KEYPOINT_COUNT);
  const { keypointIndices, angles, descriptors } = describeKeypoints(keypoints, ranks, octaves);
  const keys = keypointIndices.map(
    (keypointIndex, index) =>
      (extrema[4 * keypointIndex + 3] > 0 ? DARK_BLOB_KEY : 0) + angles[index] * ANGLE_KEY_SCALE,
  );
  const order = sortIndicesByKey(keys);
  const features: Features = {
    widthPx,
    heightPx,
    brightCount: 0,
    points: new Float32Array(2 * order.length),
    angles: new Float32Array(order.length),
    ranks: new Uint16Array(order.length),
    ...selectDescriptors(descriptors, order),
  };
  order.forEach((sourceIndex, index) => {
    const keypointIndex = keypointIndices[sourceIndex];
    const { stepPx } = octaves[octaveIndices[keypointIndex]];
    if (keys[sourceIndex] < DARK_BLOB_KEY) features.brightCount++;
    features.points[2 * index] = extrema[4 * keypointIndex] * stepPx + 0.5 - widthPx / 2;
    features.points[2 * index + 1] = extrema[4 * keypointIndex + 1] * stepPx + 0.5 - heightPx / 2;
    features.angles[index] = angles[sourceIndex];
    features.ranks[index] = ranks[keypointIndex];
  });
  return features;
}

/** Extracts RootSIFT features that are spread over the whole image. */
export function extractFeatures(image: GrayImage): Features {
  return runWithKernelMemory(() => extractPyramidFeatures(buildScaleSpace(image), image));
}
