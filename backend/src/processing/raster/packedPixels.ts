// A pixel is RGBA in one little-endian int32: red in bits 0-7 and alpha in bits 24-31.

/** Selects two channels, each with 8 spare bits, so that one integer operation processes both. */
export const CHANNEL_PAIR_MASK = 0x00ff00ff;

export function packPixel(red: number, green: number, blue: number, alpha: number): number {
  return red | (green << 8) | (blue << 16) | (alpha << 24);
}

/** Bilinear interpolation in which each pixel's colour is weighted by its alpha. The result has the given `alpha`. */
export function blendTranslucentPixels(
  topLeft: number,
  topRight: number,
  bottomLeft: number,
  bottomRight: number,
  fractionX: number,
  fractionY: number,
  alpha: number,
): number {
  if (alpha === 0) return 0;
  const topLeftWeight = (topLeft >>> 24) * (1 - fractionX) * (1 - fractionY);
  const topRightWeight = (topRight >>> 24) * fractionX * (1 - fractionY);
  const bottomLeftWeight = (bottomLeft >>> 24) * (1 - fractionX) * fractionY;
  const bottomRightWeight = (bottomRight >>> 24) * fractionX * fractionY;
  const totalWeight = topLeftWeight + topRightWeight + bottomLeftWeight + bottomRightWeight;
  let pixel = alpha << 24;
  for (let shift = 0; shift < 24; shift += 8) {
    const weightedSum =
      ((topLeft >> shift) & 255) * topLeftWeight +
      ((topRight >> shift) & 255) * topRightWeight +
      ((bottomLeft >> shift) & 255) * bottomLeftWeight +
      ((bottomRight >> shift) & 255) * bottomRightWeight;
    pixel |= Math.round(weightedSum / totalWeight) << shift;
  }
  return pixel;
}
