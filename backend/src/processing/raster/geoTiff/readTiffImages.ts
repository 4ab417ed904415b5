import { fromFile, type GeoTIFF, type GeoTIFFImage, globals } from 'geotiff';
import { stat } from 'node:fs/promises';

import { copyToSharedMemory } from '../copyToSharedMemory.ts';
import { createLayerFileError, parseLayerFile } from '../layerFileError.ts';
import { createMetadataTiff } from './createMetadataTiff.ts';
import { COMPRESSION, getRowByteCount, type TiffImage } from './tiffImage.ts';
import { isSupportedSampleType } from './unpackSamples.ts';
import { assertRasterSize } from '../importLimits.ts';

export interface TiffImages {
  image: TiffImage;
  /** The internal transparency mask, in which 0 marks a pixel without data. */
  mask: TiffImage | null;
}

type BlockTag = 'TileOffsets' | 'TileByteCounts' | 'StripOffsets' | 'StripByteCounts';

const COLOR_SPACE = globals.photometricInterpretations;

const MAX_BLOCK_BYTES = 256 * 1024 ** 2;
const MASK_SUBFILE_TYPE = 4;
/** A mask follows the image, directly or after its overviews. The bound also ends a cyclic directory chain. */
const MAX_IMAGE_COUNT = 32;

async function readBlockTag(source: GeoTIFFImage, tag: BlockTag, blockCount: number): Promise<Float64Array> {
  const storedValues = (await source.getFileDirectory().loadValue(tag)) ?? [];
  if (storedValues.length < blockCount) throw createLayerFileError('damaged');
  return copyToSharedMemory(storedValues.slice(0, blockCount));
}

/** Describes each row of uncompressed strips as a block, so that a file with one huge strip is read by window too. */
function splitStripsIntoRows(image: TiffImage): TiffImage {
  const { heightPx, blockHeightPx } = image;
  const rowByteCount = getRowByteCount(image);
  const blockOffsets = new Float64Array(heightPx * (image.isPlanar ? image.bandCount : 1));
  const blockByteCounts = new Float64Array(blockOffsets.length);
  for (let index = 0; index < blockOffsets.length; index++) {
    const row = index % heightPx;
    const strip = Math.floor(index / heightPx) * Math.ceil(heightPx / blockHeightPx) + Math.floor(row / blockHeightPx);
    if (image.blockByteCounts[strip] === 0) continue;
    blockOffsets[index] = image.blockOffsets[strip] + (row % blockHeightPx) * rowByteCount;
    blockByteCounts[index] = rowByteCount;
  }
  return {
    ...image,
    blockHeightPx: 1,
    blockOffsets: copyToSharedMemory(blockOffsets),
    blockByteCounts: copyToSharedMemory(blockByteCounts),
  };
}

function assertDecodable(image: TiffImage, fileByteCount: number): void {
  if (image.blockOffsets.some((offset, index) => offset + image.blockByteCounts[index] > fileByteCount)) {
    throw createLayerFileError('damaged');
  }
  if (!Object.values(COMPRESSION).includes(image.compression)) {
    throw createLayerFileError('compression', { compression: image.compression });
  }
  if (!isSupportedSampleType(image)) {
    throw createLayerFileError('dataType');
  }
  if (getRowByteCount(image) * image.blockHeightPx > MAX_BLOCK_BYTES) {
    throw createLayerFileError('blockTooLarge');
  }
}

async function describeImage(source: GeoTIFFImage, fileByteCount: number): Promise<TiffImage> {
  const directory = source.getFileDirectory();
  const [widthPx, heightPx] = [source.getWidth(), source.getHeight()];
  assertRasterSize({ widthPx, heightPx });
  const [blockWidthPx, blockHeightPx] = [source.getTileWidth(), source.getTileHeight()];
  const bandCount = source.getSamplesPerPixel();
  const isPlanar = source.planarConfiguration === 2;
  const blockCount =
    Math.ceil(widthPx / blockWidthPx) * Math.ceil(heightPx / blockHeightPx) * (isPlanar ? bandCount : 1);
  if (!(blockCount >= 1)) throw createLayerFileError('damaged');
  const compression = directory.getValue('Compression') ?? COMPRESSION.none;
  const colorSpace = directory.getValue('PhotometricInterpretation') ?? COLOR_SPACE.BlackIsZero;
  const jpegTables = await directory.loadValue('JPEGTables');
  const storedImage = {
    widthPx,
    heightPx,
    blockWidthPx,
    blockHeightPx,
    bandCount,
    isPlanar,
    isLittleEndian: source.littleEndian,
    bitsPerSample: source.getBitsPerSample(),
    sampleFormat: source.getSampleFormat(),
    compression,
    // The JPEG decoder converts YCbCr to RGB.
    hasSupportedColorSpace:
      colorSpace < COLOR_SPACE.CMYK || (colorSpace === COLOR_SPACE.YCbCr && compression === COMPRESSION.jpeg),
    predictor: (await directory.loadValue('Predictor')) ?? 1,
    jpegTables: jpegTables && Uint8Array.from(jpegTables),
    blockOffsets: await readBlockTag(source, source.isTiled ? 'TileOffsets' : 'StripOffsets', blockCount),
    blockByteCounts: await readBlockTag(source, source.isTiled ? 'TileByteCounts' : 'StripByteCounts', blockCount),
  };
  const hasRawStrips = !source.isTiled && storedImage.compression === COMPRESSION.none;
  const image = hasRawStrips ? splitStripsIntoRows(storedImage) : storedImage;
  assertDecodable(image, fileByteCount);
  return image;
}

async function findMask(tiff: GeoTIFF, { widthPx, heightPx }: TiffImage): Promise<GeoTIFFImage | null> {
  for (let index = 1; index < MAX_IMAGE_COUNT; index++) {
    const candidate = await tiff.getImage(index).catch(() => null);
    if (!candidate) break;
    const isMask = candidate.getFileDirectory().getValue('NewSubfileType') === MASK_SUBFILE_TYPE;
    if (isMask && candidate.getWidth() === widthPx && candidate.getHeight() === heightPx) return candidate;
  }
  return null;
}

/** Reads the directories of the TIFF at `path`, and checks that all of its blocks lie within the file. */
export async function readTiffImages(path: string): Promise<TiffImages & { metadataTiff: Uint8Array }> {
  const { size: fileByteCount } = await stat(path);
  return parseLayerFile(async () => {
    const tiff = await fromFile(path);
    // geotiff 3.0 reads lazily loaded arrays as little-endian, also in a big-endian file.
    tiff.parser.eager = true;
    try {
      const source = await tiff.getImage();
      const image = await describeImage(source, fileByteCount);
      const metadataTiff = await createMetadataTiff(source.getFileDirectory());
      const mask = await findMask(tiff, image);
      return { image, mask: mask && (await describeImage(mask, fileByteCount)), metadataTiff };
    } finally {
      await tiff.close();
    }
  });
}
