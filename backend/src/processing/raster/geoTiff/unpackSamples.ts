import { getRowByteCount, getSampleStride, SAMPLE_FORMAT, type TiffImage } from './tiffImage.ts';

export interface Samples extends ArrayLike<number> {
  [index: number]: number;
  subarray: (start: number) => Samples;
}

type SamplesConstructor = new (buffer: ArrayBufferLike, byteOffset: number, length: number) => Samples;

const HORIZONTAL_PREDICTOR = 2;
const FLOATING_POINT_PREDICTOR = 3;

const ARRAY_BY_FORMAT_AND_BITS: Record<number, Record<number, SamplesConstructor>> = {
  [SAMPLE_FORMAT.unsigned]: { 8: Uint8Array, 16: Uint16Array, 32: Uint32Array },
  [SAMPLE_FORMAT.signed]: { 8: Int8Array, 16: Int16Array, 32: Int32Array },
  [SAMPLE_FORMAT.float]: { 32: Float32Array, 64: Float64Array },
};

function isBitPacked({ sampleFormat, bitsPerSample }: TiffImage): boolean {
  return sampleFormat === SAMPLE_FORMAT.unsigned && bitsPerSample < 16 && bitsPerSample % 8 !== 0;
}

export function isSupportedSampleType(image: TiffImage): boolean {
  return isBitPacked(image) || ARRAY_BY_FORMAT_AND_BITS[image.sampleFormat]?.[image.bitsPerSample] !== undefined;
}

function viewSamples(bytes: Uint8Array, sampleFormat: number, bitsPerSample: number): Samples {
  const length = (bytes.length * 8) / bitsPerSample;
  return new ARRAY_BY_FORMAT_AND_BITS[sampleFormat][bitsPerSample](bytes.buffer, bytes.byteOffset, length);
}

/** Reads samples that are packed most significant bit first, with each row padded to a whole byte. */
function unpackBits(image: TiffImage, bytes: Uint8Array): Samples {
  const { bitsPerSample } = image;
  const rowByteCount = getRowByteCount(image);
  const rowLength = image.blockWidthPx * getSampleStride(image);
  const samples = new Uint16Array((bytes.length / rowByteCount) * rowLength);
  for (let rowStart = 0, sampleIndex = 0; rowStart < bytes.length; rowStart += rowByteCount) {
    for (let column = 0, byteIndex = rowStart, bitBuffer = 0, bitCount = 0; column < rowLength; column++) {
      for (; bitCount < bitsPerSample; bitCount += 8) bitBuffer = (bitBuffer << 8) | bytes[byteIndex++];
      bitCount -= bitsPerSample;
      samples[sampleIndex++] = (bitBuffer >>> bitCount) & ((1 << bitsPerSample) - 1);
    }
  }
  return samples;
}

function accumulateRows(values: Samples, rowLength: number, stride: number): void {
  for (let rowStart = 0; rowStart < values.length; rowStart += rowLength) {
    const rowEnd = rowStart + rowLength;
    for (let index = rowStart + stride; index < rowEnd; index++) values[index] += values[index - stride];
  }
}

/** Accumulates four 8-bit channels at a time; the masks stop carries from crossing channels. */
function accumulateRgbaRows(pixels: Samples, rowLength: number): void {
  for (let rowStart = 0; rowStart < pixels.length; rowStart += rowLength) {
    for (let index = rowStart, sum = 0; index < rowStart + rowLength; index++) {
      const difference = pixels[index];
      sum = ((sum & 0x7f7f7f7f) + (difference & 0x7f7f7f7f)) ^ ((sum ^ difference) & 0x80808080);
      pixels[index] = sum;
    }
  }
}

function undoHorizontalPredictor(image: TiffImage, bytes: Uint8Array): void {
  const { bitsPerSample, blockWidthPx } = image;
  const stride = getSampleStride(image);
  if (bitsPerSample === 8 && stride === 4) {
    accumulateRgbaRows(viewSamples(bytes, SAMPLE_FORMAT.signed, 32), blockWidthPx);
    return;
  }
  // The predictor subtracts bit patterns as integers, also in float samples. `+=` wraps bigints the same way.
  const values =
    bitsPerSample === 64
      ? (new BigUint64Array(bytes.buffer, bytes.byteOffset, bytes.length / 8) as unknown as Samples)
      : viewSamples(bytes, SAMPLE_FORMAT.unsigned, bitsPerSample);
  accumulateRows(values, blockWidthPx * stride, stride);
}

/** Each row holds byte differences, grouped by significance with the most significant bytes first. */
function undoFloatingPointPredictor(image: TiffImage, bytes: Uint8Array): Uint8Array {
  const rowByteCount = getRowByteCount(image);
  const sampleByteCount = image.bitsPerSample / 8;
  accumulateRows(bytes, rowByteCount, getSampleStride(image));
  const output = new Uint8Array(bytes.length);
  for (let rowStart = 0, inputIndex = 0; rowStart < bytes.length; rowStart += rowByteCount) {
    for (let byteIndex = sampleByteCount - 1; byteIndex >= 0; byteIndex--) {
      for (let index = rowStart + byteIndex; index < rowStart + rowByteCount; index += sampleByteCount) {
        output[index] = bytes[inputIndex++];
      }
    }
  }
  return output;
}

/**
 * Converts whole rows of decompressed `bytes`, which it may overwrite, to samples.
 * Not geotiff's readRasters: with predictor 2 it refuses Float64 and returns wrong big-endian values.
 */
export function unpackSamples(image: TiffImage, bytes: Uint8Array): Samples {
  const { sampleFormat, bitsPerSample, predictor } = image;
  if (isBitPacked(image)) return unpackBits(image, bytes);
  if (predictor === FLOATING_POINT_PREDICTOR) {
    return viewSamples(undoFloatingPointPredictor(image, bytes), sampleFormat, bitsPerSample);
  }
  if (!image.isLittleEndian && bitsPerSample > 8) {
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)[`swap${bitsPerSample as 16 | 32 | 64}`]();
  }
  if (predictor === HORIZONTAL_PREDICTOR) undoHorizontalPredictor(image, bytes);
  return viewSamples(bytes, sampleFormat, bitsPerSample);
}
