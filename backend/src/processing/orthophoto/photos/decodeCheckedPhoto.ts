import { decodeFirstPixel, decodePhoto, type ImageSize, type RgbImage } from './decodePhoto.ts';
import { hasZeroedScanSector } from './jpegScan.ts';

const STRICT_OPTIONS = { failOn: 'warning' } as const;

/** Decodes the upright photo at `size`, and detects damage in its scan. An intact photo is decoded only once. */
export async function decodeCheckedPhoto(
  filePath: string,
  size: ImageSize,
): Promise<{ image: RgbImage; isDamaged: boolean }> {
  const image = await decodePhoto(filePath, size, STRICT_OPTIONS).catch(() => null);
  // A warning that precedes the first pixel concerns a non-standard header, which does not affect the image.
  const hasScanWarning = !image && (await decodeFirstPixel(filePath, STRICT_OPTIONS).catch(() => null)) !== null;
  return {
    image: image ?? (await decodePhoto(filePath, size)),
    isDamaged: hasScanWarning || (await hasZeroedScanSector(filePath)),
  };
}
