import { convertToGray } from '../features/grayImage.ts';
import type { GrayImage, RgbImage } from '../photos/decodePhoto.ts';

/** Photos are reduced to this longer side for dense matching. */
export const STEREO_IMAGE_SIDE_PX = 800;
/** In this logarithmic scale a unit is 1%, and a gain is an offset. */
export const LOG_BY_LEVEL = Float32Array.from({ length: 256 }, (_, level) => 100 * Math.log(level + 10));

export interface StereoImage extends GrayImage {
  /** 128 plus the ratio of green to red and blue in the scale of LOG_BY_LEVEL. Exposure does not change it. */
  greenness: Uint8ClampedArray;
}

export function createStereoImage(image: RgbImage): StereoImage {
  const { pixels } = image;
  const greenness = new Uint8ClampedArray(image.widthPx * image.heightPx);
  for (let index = 0, offset = 0; index < greenness.length; index++, offset += 3) {
    greenness[index] =
      128 + LOG_BY_LEVEL[pixels[offset + 1]] - LOG_BY_LEVEL[(pixels[offset] + pixels[offset + 2]) >> 1];
  }
  return { ...convertToGray(image), greenness };
}
