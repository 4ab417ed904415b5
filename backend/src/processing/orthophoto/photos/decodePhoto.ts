import sharp, { type Region, type Sharp, type SharpOptions } from 'sharp';

/** Without `unlimited`, libvips fails at libjpeg's hundredth warning, which a damaged scan can reach in any row. */
const TOLERANT_OPTIONS: SharpOptions = { failOn: 'error', unlimited: true };

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface RgbImage extends ImageSize {
  pixels: Uint8Array;
}

export interface GrayImage extends ImageSize {
  pixels: Uint8Array;
}

/** Returns `size` reduced, never enlarged, to a longer side of `maxSidePx`. */
export function limitSize({ widthPx, heightPx }: ImageSize, maxSidePx: number): ImageSize {
  const scale = Math.min(1, maxSidePx / Math.max(widthPx, heightPx));
  return { widthPx: Math.max(1, Math.round(widthPx * scale)), heightPx: Math.max(1, Math.round(heightPx * scale)) };
}

function openPhoto(filePath: string, { widthPx, heightPx }: ImageSize, options = TOLERANT_OPTIONS): Sharp {
  return sharp(filePath, { autoOrient: true, ...options }).resize(widthPx, heightPx, { fit: 'fill' });
}

/** Decodes the upright photo at `size`. The default `options` suit only a file that `inspectPhoto` has accepted. */
export async function decodePhoto(filePath: string, size: ImageSize, options?: SharpOptions): Promise<RgbImage> {
  const { data, info } = await openPhoto(filePath, size, options).raw().toBuffer({ resolveWithObject: true });
  return { widthPx: info.width, heightPx: info.height, pixels: data };
}

/** Reads only the headers and the first rows of a baseline JPEG. */
export function decodeFirstPixel(filePath: string, options: SharpOptions): Promise<Uint8Array> {
  return sharp(filePath, options).extract({ left: 0, top: 0, width: 1, height: 1 }).raw().toBuffer();
}

/**
 * Streams `region` of the upright photo at `size` to a file named after `basePath`, which leaves no large buffer
 * to the garbage collector. In libvips' own format, the RGB rows follow a header of 64 bytes.
 */
export async function decodePhotoToFile(
  filePath: string,
  size: ImageSize,
  region: Region,
  basePath: string,
): Promise<{ decodedPath: string; pixelOffset: number }> {
  const decodedPath = `${basePath}.v`;
  await openPhoto(filePath, size).extract(region).toFile(decodedPath);
  return { decodedPath, pixelOffset: 64 };
}

export async function resizeImage(image: RgbImage, size: ImageSize): Promise<RgbImage> {
  const raw = { width: image.widthPx, height: image.heightPx, channels: 3 } as const;
  const resized = sharp(image.pixels, { raw }).resize(size.widthPx, size.heightPx, { fit: 'fill', kernel: 'linear' });
  return { ...size, pixels: await resized.raw().toBuffer() };
}
