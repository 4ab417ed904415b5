import { allocateArray, copyToKernelMemory, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import type { GrayImage, ImageSize } from '../photos/decodePhoto.ts';

const LEVELS_PER_OCTAVE = 3;
export const LEVEL_COUNT = LEVELS_PER_OCTAVE + 3;
const BASE_SIGMA_PX = 1.6;
const CAMERA_SIGMA_PX = 0.5;
/** 1, 4, 6, 4, 1, which remove the highest frequency completely. */
const BINOMIAL_TAPS: Taps = { spacingPx: 1, innerWeight: 8 / 16, outerWeight: 2 / 16 };
const BINOMIAL_VARIANCE = 1;
const MIN_OCTAVE_SIDE_PX = 48;

/** Five symmetric taps that sum to 1. Each weight is that of two taps together. */
interface Taps {
  spacingPx: number;
  innerWeight: number;
  outerWeight: number;
}

/** LEVEL_COUNT increasingly blurred i16 images in kernel memory, `levelBytes` apart. White is 255 × 128. */
export interface Octave extends ImageSize {
  pointer: number;
  levelBytes: number;
  /** Input pixels per octave pixel. */
  stepPx: number;
}

/** Blur of a (possibly fractional) level, in octave pixels. */
export function calculateSigma(level: number): number {
  return BASE_SIGMA_PX * 2 ** (level / LEVELS_PER_OCTAVE);
}

export function getLevelPointer(octave: Octave, level: number): number {
  return octave.pointer + level * octave.levelBytes;
}

/**
 * The taps also have a Gaussian's fourth moment: otherwise the blur is anisotropic, and rotation moves the keypoints.
 * They pass the frequency of their spacing, so they suit only an image that already has a larger variance.
 */
function calculateTaps(variance: number): Taps {
  const spacingPx = Math.ceil(Math.sqrt(variance));
  const moment = variance / spacingPx ** 2;
  const outerWeight = (moment * (3 * moment - 1)) / 12;
  return { spacingPx, innerWeight: moment - 4 * outerWeight, outerWeight };
}

function blurLevel(
  octave: Octave,
  sourceLevel: number,
  level: number,
  { spacingPx, innerWeight, outerWeight }: Taps,
): void {
  runWithKernelMemory(() =>
    getKernels().blurImage(
      getLevelPointer(octave, sourceLevel),
      getLevelPointer(octave, level),
      octave.widthPx,
      octave.heightPx,
      spacingPx,
      innerWeight,
      outerWeight,
      allocateArray(Int16Array, octave.widthPx + 4 * spacingPx).byteOffset,
    ),
  );
}

/** Blurs `pixels` into level 0 in two steps, with level 1 as the intermediate buffer. */
function fillBaseLevel(octave: Octave, pixels: Uint8Array): void {
  runWithKernelMemory(() =>
    getKernels().convertToFixedPoint(copyToKernelMemory(pixels), octave.pointer, pixels.length),
  );
  blurLevel(octave, 0, 1, BINOMIAL_TAPS);
  blurLevel(octave, 1, 0, calculateTaps(BASE_SIGMA_PX ** 2 - CAMERA_SIGMA_PX ** 2 - BINOMIAL_VARIANCE));
}

function allocateOctave(size: ImageSize, stepPx: number): Octave {
  const [widthPx, heightPx] = [Math.floor(size.widthPx / stepPx), Math.floor(size.heightPx / stepPx)];
  const levelBytes = (widthPx * heightPx + 8) * Int16Array.BYTES_PER_ELEMENT;
  const pointer = allocateArray(Uint8Array, LEVEL_COUNT * levelBytes).byteOffset;
  return { widthPx, heightPx, stepPx, levelBytes, pointer };
}

/** Builds the Gaussian pyramid of `image`. It is valid until the enclosing `runWithKernelMemory` returns. */
export function buildScaleSpace(image: GrayImage): Octave[] {
  const octaves: Octave[] = [];
  for (let stepPx = 1; Math.min(image.widthPx, image.heightPx) >= MIN_OCTAVE_SIDE_PX * stepPx; stepPx *= 2) {
    const octave = allocateOctave(image, stepPx);
    const previous = octaves.at(-1);
    if (previous) {
      const source = getLevelPointer(previous, LEVELS_PER_OCTAVE);
      getKernels().downsampleImage(source, previous.widthPx, octave.pointer, octave.widthPx, octave.heightPx);
    } else {
      fillBaseLevel(octave, image.pixels);
    }
    for (let level = 1; level < LEVEL_COUNT; level++) {
      blurLevel(octave, level - 1, level, calculateTaps(calculateSigma(level) ** 2 - calculateSigma(level - 1) ** 2));
    }
    octaves.push(octave);
  }
  return octaves;
}
