import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';

import { writeEncodedTile, writeTile } from '../../raster/tiles/tileFiles.ts';
import { allocateArray, copyToKernelMemory, getKernels, runWithKernelMemory } from '../kernels/kernels.ts';
import { createJpegTemplate, type JpegTemplate } from './jpegTemplate.ts';

const END_OF_IMAGE = Uint8Array.of(0xff, 0xd9);

let jpegTemplate: JpegTemplate | undefined;

/** Returns null unless `rgba` is opaque. For an image this small, a call of sharp costs several times the encoding. */
function encodeJpegTile(rgba: Uint8Array, { header, tables, zigzag }: JpegTemplate): Uint8Array | null {
  return runWithKernelMemory(() => {
    const pixels = copyToKernelMemory(rgba);
    if (!getKernels().isTileOpaque(pixels)) return null;
    const scan = allocateArray(Uint8Array, 3 * rgba.length);
    const byteCount = getKernels().encodeJpegScan(
      pixels,
      copyToKernelMemory(tables),
      copyToKernelMemory(zigzag),
      scan.byteOffset,
    );
    return Buffer.concat([header, scan.subarray(0, byteCount), END_OF_IMAGE]);
  });
}

/** Like `writeTile`, but stores an opaque tile as JPEG, which encodes many times faster. */
export async function writePhotoTile(directory: string, tile: TileAddress, rgba: Uint8Array): Promise<void> {
  jpegTemplate ??= await createJpegTemplate();
  const jpeg = encodeJpegTile(rgba, jpegTemplate);
  return jpeg ? writeEncodedTile(directory, tile, jpeg) : writeTile(directory, tile, rgba);
}
