import { inflateSync } from 'node:zlib';
import sharp from 'sharp';

import { decompressLzw } from './decompressLzw.ts';
import { COMPRESSION, getRowByteCount, getSampleStride, type TiffImage } from './tiffImage.ts';

const JPEG_MARKER_BYTES = 2;

function decodeImage(image: TiffImage, bytes: Uint8Array): Promise<Uint8Array> {
  const decoder = sharp(bytes, { ignoreIcc: true, limitInputPixels: image.blockWidthPx * image.blockHeightPx });
  const channelCount = getSampleStride(image);
  if (channelCount === 1) decoder.toColourspace('b-w');
  if (channelCount === 4) decoder.ensureAlpha();
  return decoder.raw().toBuffer();
}

/** Joins the shared tables, without their end marker, and the block, without its start marker. */
function prependJpegTables({ jpegTables }: TiffImage, bytes: Uint8Array): Uint8Array {
  if (!jpegTables) return bytes;
  return Buffer.concat([jpegTables.subarray(0, -JPEG_MARKER_BYTES), bytes.subarray(JPEG_MARKER_BYTES)]);
}

async function decodeWithGeotiff(image: TiffImage, bytes: Uint8Array): Promise<Uint8Array> {
  // Loaded on demand, since the common compressions do not need it in any thread.
  const { getDecoder } = await import('geotiff');
  const parameters = {
    tileWidth: image.blockWidthPx,
    tileHeight: image.blockHeightPx,
    bitsPerSample: image.bitsPerSample,
    planarConfiguration: image.isPlanar ? 2 : 1,
    predictor: 1,
    JPEGTables: image.jpegTables,
  };
  const decoder = await getDecoder(image.compression, parameters);
  return new Uint8Array(await decoder.decode(bytes.buffer));
}

/** `bytes` must span its whole buffer. The result is still predictor-coded. */
export function decompressBlock(image: TiffImage, bytes: Uint8Array): Uint8Array | Promise<Uint8Array> {
  const blockByteCount = getRowByteCount(image) * image.blockHeightPx;
  switch (image.compression) {
    case COMPRESSION.none:
      return bytes;
    case COMPRESSION.lzw:
      return decompressLzw(bytes, blockByteCount);
    case COMPRESSION.deflate:
    case COMPRESSION.legacyDeflate:
      return inflateSync(bytes, { maxOutputLength: blockByteCount });
    case COMPRESSION.webp:
      return decodeImage(image, bytes);
    case COMPRESSION.jpeg:
      // sharp would convert four channels as CMYK.
      if (getSampleStride(image) % 2 === 0) return decodeWithGeotiff(image, bytes);
      return decodeImage(image, prependJpegTables(image, bytes));
    default:
      return decodeWithGeotiff(image, bytes);
  }
}
