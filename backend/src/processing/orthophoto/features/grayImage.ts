import { allocateArray, copyToKernelMemory, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import type { GrayImage, RgbImage } from '../photos/decodePhoto.ts';

export function convertToGray({ widthPx, heightPx, pixels }: RgbImage): GrayImage {
  return runWithKernelMemory(() => {
    const grays = allocateArray(Uint8Array, widthPx * heightPx);
    getKernels().convertToLuminance(copyToKernelMemory(pixels), grays.byteOffset, grays.length);
    return { widthPx, heightPx, pixels: grays.slice() };
  });
}
