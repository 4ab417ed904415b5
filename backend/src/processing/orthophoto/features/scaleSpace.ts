import { allocateArray, copyToKernelMemory, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import type { ImageSize, RgbImage } from '../photos/decodePhoto.ts';

const LEVELS_PER_OCTAVE = 3;
export const LEVEL_COUNT = LEVELS_PER_OCTAVE + 3;
const BASE_SIGMA_PX = 1.6;
const CAMERA_SIGMA_PX = 0.5;
const MIN_OCTAVE_SIDE_PX = 48;

/** LEVEL_COUNT increasingly blurred f32 images in kernel memory, `levelBytes` apart. */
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

function blurLevel(octave: Octave, sourceLevel: number, sourceSigma: number, level: number): void {
  const variance = calculateSigma(level) ** 2 - sourceSigma ** 2;
  const radius = Math.ceil(3 * Math.sqrt(variance));
  const weights = Float32Array.from({ length: radius + 1 }, (_, tap) => Math.exp(-(tap * tap) / (2 * variance)));
  const weightSum = 2 * weights.reduce((sum, weight) => sum + weight) - 1;
  runWithKernelMemory(() =>
    getKernels().blurImage(
      getLevelPointer(octave, sourceLevel),
      getLevelPointer(octave, level),
      octave.widthPx,
      octave.heightPx,
      copyToKernelMemory(weights.map((weight) => weight / weightSum)),
      radius,
      allocateArray(Float32Array, octave.widthPx + 2 * radius).byteOffset,
    ),
  );
}

function allocateOctave(size: ImageSize, stepPx: number): Octave {
  const [widthPx, heightPx] = [Math.floor(size.widthPx / stepPx), Math.floor(size.heightPx / stepPx)];
  const levelBytes = (widthPx * heightPx + 16) * Float32Array.BYTES_PER_ELEMENT;
  const pointer = allocateArray(Uint8Array, LEVEL_COUNT * levelBytes).byteOffset;
  return { widthPx, heightPx, stepPx, levelBytes, pointer };
}

/** Builds the Gaussian pyramid of `image`. It is valid until the enclosing `runWithKernelMemory` returns. */
export function buildScaleSpace(image: RgbImage): Octave[] {
  const kernels = getKernels();
  const octaves: Octave[] = [];
  for (let stepPx = 1; Math.min(image.widthPx, image.heightPx) >= MIN_OCTAVE_SIDE_PX * stepPx; stepPx *= 2) {
    const octave = allocateOctave(image, stepPx);
    const previous = octaves.at(-1);
    if (previous) {
      const source = getLevelPointer(previous, LEVELS_PER_OCTAVE);
      kernels.downsampleImage(source, previous.widthPx, octave.pointer, octave.widthPx, octave.heightPx);
    } else {
      // Level 1 holds the unblurred image until level 0 has been computed.
      kernels.convertToLuminance(copyToKernelMemory(image.pixels), getLevelPointer(octave, 1), image.pixels.length / 3);
      blurLevel(octave, 1, CAMERA_SIGMA_PX, 0);
    }
    for (let level = 1; level < LEVEL_COUNT; level++) blurLevel(octave, level - 1, calculateSigma(level - 1), level);
    octaves.push(octave);
  }
  return octaves;
}
