import type { RasterSize } from '../pixelFile.ts';

export const COMPRESSION = {
  none: 1,
  lzw: 5,
  jpeg: 7,
  deflate: 8,
  packBits: 32773,
  legacyDeflate: 32946,
  zstd: 50000,
  webp: 50001,
};

export const SAMPLE_FORMAT = { unsigned: 1, signed: 2, float: 3 };

/** The storage layout of one image of a TIFF file. A block is a strip or a tile. */
export interface TiffImage extends RasterSize {
  blockWidthPx: number;
  blockHeightPx: number;
  bandCount: number;
  /** True when each band has blocks of its own. */
  isPlanar: boolean;
  isLittleEndian: boolean;
  /** True when decoded samples are grey, RGB or palette indices. */
  hasSupportedColorSpace: boolean;
  bitsPerSample: number;
  sampleFormat: number;
  compression: number;
  predictor: number;
  jpegTables: Uint8Array | undefined;
  /** Backed by shared memory, so that passing the image to a thread copies nothing. */
  blockOffsets: Float64Array;
  blockByteCounts: Float64Array;
}

type RowLayout = Pick<TiffImage, 'blockWidthPx' | 'bandCount' | 'isPlanar' | 'bitsPerSample'>;

/** Samples per pixel within one block. */
export function getSampleStride({ isPlanar, bandCount }: RowLayout): number {
  return isPlanar ? 1 : bandCount;
}

export function getRowByteCount(image: RowLayout): number {
  return Math.ceil((image.blockWidthPx * getSampleStride(image) * image.bitsPerSample) / 8);
}
