// Encodes an opaque 256 × 256 RGBA tile as the scan of a baseline JPEG (ITU-T T.81) in YCbCr with 4:2:0 subsampling.

import { ROW_BYTES, TILE_BYTES } from './tile';

/** A block is 8 × 8 i16, row by row. Samples and coefficients have 4 fraction bits. */
const BLOCK_BYTES = 128;
const END_OF_BLOCK = 0x00;
const SIXTEEN_ZEROS = 0xf0;

// A component's tables are a block of 2^11 / quantisation step, and the DC and the AC Huffman table. A Huffman table
// has an i16 code and an i16 length for each of 256 symbols.
const DC_TABLE = BLOCK_BYTES;
const AC_TABLE = DC_TABLE + 1024;
const COMPONENT_TABLES_BYTES = AC_TABLE + 1024;

/** The four Y blocks, the Cb block and the Cr block of 16 × 16 pixels. */
const BLOCKS = memory.data(6 * BLOCK_BYTES, 16);
const PRODUCT = memory.data(BLOCK_BYTES, 16);
const DCT_MATRIX = memory.data(BLOCK_BYTES, 16);
const TRANSPOSED_DCT_MATRIX = memory.data(BLOCK_BYTES, 16);

let pendingBits: u64 = 0;
let pendingBitCount = 0;
let outputEnd: usize = 0;

function fillDctMatrices(): void {
  for (let frequency = 0; frequency < 8; frequency++) {
    for (let position = 0; position < 8; position++) {
      const cosine = frequency === 0 ? Math.SQRT1_2 : Math.cos((f64((2 * position + 1) * frequency) * Math.PI) / 16);
      store<i16>(DCT_MATRIX + 16 * frequency + 2 * position, i16(Math.round(16_384 * cosine)));
      store<i16>(TRANSPOSED_DCT_MATRIX + 16 * position + 2 * frequency, i16(Math.round(16_384 * cosine)));
    }
  }
}

function getRedBlue(pixels: v128): v128 {
  return i16x8.shr_u(i16x8.shl(pixels, 8), 8);
}

function getGreenAlpha(pixels: v128): v128 {
  return i16x8.shr_u(pixels, 8);
}

/** The factors, which are JFIF's, have 15 fraction bits. The sum is rounded and shifted right by `shift`. */
function mixChannels(redBlue: v128, greenAlpha: v128, red: i32, green: i32, blue: i32, shift: i32): v128 {
  const sums = i32x4.add(
    i32x4.dot_i16x8_s(redBlue, i32x4.splat((red & 0xffff) | (blue << 16))),
    i32x4.dot_i16x8_s(greenAlpha, i32x4.splat(green & 0xffff)),
  );
  return i32x4.shr_s(i32x4.add(sums, i32x4.splat(1 << (shift - 1))), shift);
}

function calculateLumas(left: v128, right: v128): v128 {
  const lumas = i16x8.narrow_i32x4_s(
    mixChannels(getRedBlue(left), getGreenAlpha(left), 9798, 19_235, 3735, 11),
    mixChannels(getRedBlue(right), getGreenAlpha(right), 9798, 19_235, 3735, 11),
  );
  return i16x8.sub(lumas, i16x8.splat(128 << 4));
}

function sumNeighbors(left: v128, right: v128): v128 {
  return i16x8.add(v128.shuffle<i32>(left, right, 0, 2, 4, 6), v128.shuffle<i32>(left, right, 1, 3, 5, 7));
}

/** Converts 8 × 8 `pixels` to the block `luma`, and to the quarters of the chroma blocks that start at `chroma`. */
function convertColors(pixels: usize, luma: usize, chroma: usize): void {
  for (let row = 0; row < 8; row += 2, pixels += 2 * ROW_BYTES, luma += 32, chroma += 16) {
    const topLeft = v128.load(pixels);
    const topRight = v128.load(pixels, 16);
    const bottomLeft = v128.load(pixels, ROW_BYTES);
    const bottomRight = v128.load(pixels, ROW_BYTES + 16);
    v128.store(luma, calculateLumas(topLeft, topRight));
    v128.store(luma, calculateLumas(bottomLeft, bottomRight), 16);

    const redBlue = sumNeighbors(
      i16x8.add(getRedBlue(topLeft), getRedBlue(bottomLeft)),
      i16x8.add(getRedBlue(topRight), getRedBlue(bottomRight)),
    );
    const greenAlpha = sumNeighbors(
      i16x8.add(getGreenAlpha(topLeft), getGreenAlpha(bottomLeft)),
      i16x8.add(getGreenAlpha(topRight), getGreenAlpha(bottomRight)),
    );
    const chromas = i16x8.narrow_i32x4_s(
      mixChannels(redBlue, greenAlpha, -5529, -10_855, 16_384, 13),
      mixChannels(redBlue, greenAlpha, 16_384, -13_720, -2664, 13),
    );
    v128.store64_lane(chroma, chromas, 0);
    v128.store64_lane(chroma + BLOCK_BYTES, chromas, 1);
  }
}

function scaleRows(factors: usize, firstRow: v128, secondRow: v128): v128 {
  return i16x8.add(
    i16x8.q15mulr_sat_s(v128.load16_splat(factors), firstRow),
    i16x8.q15mulr_sat_s(v128.load16_splat(factors, 2), secondRow),
  );
}

/** Matrix product of two blocks, one of which has 15 fraction bits. */
function multiplyBlocks(left: usize, right: usize, product: usize): void {
  for (let row = 0; row < BLOCK_BYTES; row += 16) {
    let sums = scaleRows(left + row, v128.load(right), v128.load(right, 16));
    sums = i16x8.add(sums, scaleRows(left + row + 4, v128.load(right, 32), v128.load(right, 48)));
    sums = i16x8.add(sums, scaleRows(left + row + 8, v128.load(right, 64), v128.load(right, 80)));
    sums = i16x8.add(sums, scaleRows(left + row + 12, v128.load(right, 96), v128.load(right, 112)));
    v128.store(product + row, sums);
  }
}

/** Returns a bit for each coefficient that remains nonzero. */
function quantizeBlock(block: usize, tables: usize): u64 {
  let zeroMask: u64 = 0;
  for (let row = 0; row < 8; row++) {
    const values = i16x8.q15mulr_sat_s(v128.load(block + 16 * row), v128.load(tables + 16 * row));
    v128.store(block + 16 * row, values);
    zeroMask |= u64(i16x8.bitmask(i16x8.eq(values, i16x8.splat(0)))) << (8 * row);
  }
  return ~zeroMask;
}

function flushBytes(byteCount: i32): void {
  for (let index = 0; index < byteCount; index++) {
    pendingBitCount -= 8;
    const byte = u8(pendingBits >> pendingBitCount);
    // A zero byte follows 0xff, which otherwise starts a marker.
    store<u16>(outputEnd, byte);
    outputEnd += byte === 0xff ? 2 : 1;
  }
}

function appendBits(bits: u32, bitCount: i32): void {
  pendingBits = (pendingBits << bitCount) | bits;
  pendingBitCount += bitCount;
  if (pendingBitCount >= 32) flushBytes(4);
}

/** Appends the code of `symbol` plus the bit count of `value`, and then those bits. */
function appendValue(huffmanTable: usize, symbol: i32, value: i32): void {
  const bitCount = 32 - clz(abs(value));
  const entry = huffmanTable + 4 * (symbol + bitCount);
  const bits = (value + (value >> 31)) & ((1 << bitCount) - 1);
  appendBits((u32(load<u16>(entry)) << bitCount) | bits, load<u16>(entry, 2) + bitCount);
}

/** Transforms and appends the samples in `block`, and returns its DC coefficient. */
function appendBlock(block: usize, tables: usize, zigzag: usize, previousDc: i32): i32 {
  multiplyBlocks(DCT_MATRIX, block, PRODUCT);
  multiplyBlocks(PRODUCT, TRANSPOSED_DCT_MATRIX, block);
  let zigzagMask: u64 = 0;
  for (let mask = quantizeBlock(block, tables) & ~1; mask; mask &= mask - 1) {
    zigzagMask |= u64(1) << load<u8>(zigzag + usize(ctz(mask)), 64);
  }

  appendValue(tables + DC_TABLE, 0, load<i16>(block) - previousDc);
  let nextRank = 1;
  for (; zigzagMask; zigzagMask &= zigzagMask - 1) {
    const rank = i32(ctz(zigzagMask));
    for (; rank - nextRank >= 16; nextRank += 16) appendValue(tables + AC_TABLE, SIXTEEN_ZEROS, 0);
    appendValue(tables + AC_TABLE, (rank - nextRank) << 4, load<i16>(block + 2 * usize(load<u8>(zigzag + rank))));
    nextRank = rank + 1;
  }
  if (nextRank < 64) appendValue(tables + AC_TABLE, END_OF_BLOCK, 0);
  return load<i16>(block);
}

/**
 * Writes the scan of `pixels` to `output`, which has three times their size, and returns its byte count. `tables` has
 * those of luma and then of chroma. `zigzag` has a byte for the block index of each rank, and then for the inverse.
 */
export function encodeJpegScan(pixels: usize, tables: usize, zigzag: usize, output: usize): i32 {
  fillDctMatrices();
  outputEnd = output;
  pendingBitCount = 0;
  for (let unit = 0, lumaDc = 0, blueDc = 0, redDc = 0; unit < 256; unit++) {
    for (let quadrant = 0; quadrant < 4; quadrant++) {
      const x = 16 * (unit & 15) + 8 * (quadrant & 1);
      const y = 16 * (unit >> 4) + 8 * (quadrant >> 1);
      const luma = BLOCKS + quadrant * BLOCK_BYTES;
      convertColors(pixels + y * ROW_BYTES + 4 * x, luma, BLOCKS + 4 * BLOCK_BYTES + 8 * (y & 8) + (x & 8));
      lumaDc = appendBlock(luma, tables, zigzag, lumaDc);
    }
    blueDc = appendBlock(BLOCKS + 4 * BLOCK_BYTES, tables + COMPONENT_TABLES_BYTES, zigzag, blueDc);
    redDc = appendBlock(BLOCKS + 5 * BLOCK_BYTES, tables + COMPONENT_TABLES_BYTES, zigzag, redDc);
  }
  appendBits(0x7f, 7);
  flushBytes(pendingBitCount >> 3);
  return i32(outputEnd - output);
}

export function isTileOpaque(pixels: usize): bool {
  let commonBits = i32x4.splat(-1);
  for (let offset = 0; offset < TILE_BYTES; offset += 16) commonBits = v128.and(commonBits, v128.load(pixels + offset));
  return i32x4.all_true(i32x4.ge_u(commonBits, i32x4.splat(0xff << 24)));
}
