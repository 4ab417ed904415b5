// Compresses an RGBA tile for a TIFF with horizontal differencing, as a zlib stream (RFC 1950) of one dynamic Huffman
// block (RFC 1951). Differenced photographs contain few repeated strings, so the block has only literals.

import { ROW_BYTES, TILE_BYTES } from './tile';

const END_OF_BLOCK = 256;
const SYMBOL_COUNT = 257;
/** A pixel's four codes and 7 pending bits then fit in 64 bits. */
const MAX_CODE_LENGTH = 14;
/** Counting every 17th pixel keeps the total below 2^MAX_CODE_LENGTH, so that no symbol needs a longer code. */
const SAMPLE_STRIDE_BYTES = 4 * 17;
const ADLER_MODULUS: u64 = 65_521;

// Each table has an i32 for each symbol.
const COUNTS = memory.data(4 * SYMBOL_COUNT);
const LENGTHS = memory.data(4 * SYMBOL_COUNT);
const CODES = memory.data(4 * SYMBOL_COUNT);

function subtractLeftPixels(pixels: usize, differences: usize): void {
  for (let rowStart = 0; rowStart < TILE_BYTES; rowStart += ROW_BYTES) {
    for (let offset = rowStart; offset < rowStart + ROW_BYTES; offset += 16) {
      v128.store(differences + offset, i8x16.sub(v128.load(pixels + offset, 4), v128.load(pixels + offset)), 4);
    }
    store<u32>(differences + rowStart, load<u32>(pixels + rowStart));
  }
}

function sumLanes(vector: v128): u64 {
  const pairs = i64x2.add(i64x2.extend_low_i32x4_u(vector), i64x2.extend_high_i32x4_u(vector));
  return i64x2.extract_lane(pairs, 0) + i64x2.extract_lane(pairs, 1);
}

function calculateAdler32(bytes: usize): u32 {
  let byteSum: u64 = 1;
  let prefixSum: u64 = 0;
  for (let rowStart = bytes; rowStart < bytes + TILE_BYTES; rowStart += ROW_BYTES) {
    let sums = i16x8.splat(0);
    let prefixSums = i32x4.splat(0);
    for (let pointer = rowStart; pointer < rowStart + ROW_BYTES; pointer += 8) {
      prefixSums = i32x4.add(prefixSums, i32x4.extadd_pairwise_i16x8_s(sums));
      sums = i16x8.add(sums, v128.load8x8_u(pointer));
    }
    prefixSum += ROW_BYTES * byteSum + 8 * sumLanes(prefixSums);
    prefixSum += sumLanes(i32x4.dot_i16x8_s(sums, i16x8(8, 7, 6, 5, 4, 3, 2, 1)));
    byteSum += sumLanes(i32x4.extadd_pairwise_i16x8_s(sums));
  }
  return u32(((prefixSum % ADLER_MODULUS) << 16) | (byteSum % ADLER_MODULUS));
}

/** Returns the total. Every symbol is counted at least once, so that it has a code even if the sample lacks it. */
function countSymbols(bytes: usize): i32 {
  let totalCount = SYMBOL_COUNT;
  for (let symbol = 0; symbol < SYMBOL_COUNT; symbol++) store<i32>(COUNTS + 4 * symbol, 1);
  for (let pixel = bytes; pixel < bytes + TILE_BYTES; pixel += SAMPLE_STRIDE_BYTES) {
    for (let channel = 0; channel < 4; channel++, totalCount++) {
      const count = COUNTS + 4 * usize(load<u8>(pixel + channel));
      store<i32>(count, load<i32>(count) + 1);
    }
  }
  return totalCount;
}

function getLength(symbol: u32): i32 {
  return load<i32>(4 * symbol, LENGTHS);
}

function getCode(symbol: u32): u32 {
  return load<u32>(4 * symbol, CODES);
}

/** Starts from Shannon's lengths, and shortens those that gain most until the code is complete, as zlib requires. */
function chooseCodeLengths(totalCount: i32): void {
  const capacity = 1 << MAX_CODE_LENGTH;
  let unusedCapacity = capacity;
  for (let symbol = 0; symbol < SYMBOL_COUNT; symbol++) {
    let length = 1;
    while (load<i32>(COUNTS + 4 * symbol) << length < totalCount) length++;
    store<i32>(LENGTHS + 4 * symbol, length);
    unusedCapacity -= capacity >> length;
  }
  for (let minGain = 2 * totalCount; unusedCapacity > 0; minGain = (15 * minGain) / 16) {
    for (let symbol = 0; symbol < SYMBOL_COUNT; symbol++) {
      const length = getLength(symbol);
      if (load<i32>(COUNTS + 4 * symbol) << length < minGain || capacity >> length > unusedCapacity) continue;
      unusedCapacity -= capacity >> length;
      store<i32>(LENGTHS + 4 * symbol, length - 1);
    }
  }
}

/** Assigns the canonical codes, with their bits reversed for a stream that starts from the low bit. */
function assignCodes(): void {
  for (let length = 1, code = 0; length <= MAX_CODE_LENGTH; length++, code <<= 1) {
    for (let symbol = 0; symbol < SYMBOL_COUNT; symbol++) {
      if (getLength(symbol) !== length) continue;
      let reversed = 0;
      for (let bit = 0; bit < length; bit++) reversed = (reversed << 1) | ((code >> bit) & 1);
      store<i32>(CODES + 4 * symbol, reversed);
      code++;
    }
  }
}

/** Appends `bitCount` bits to the `position` bits in `output`, and returns the new position. */
function appendBits(output: usize, position: i32, bits: u32, bitCount: i32): i32 {
  const pointer = output + (position >> 3);
  const pendingBits = u32(load<u8>(pointer)) & ((1 << (position & 7)) - 1);
  store<u64>(pointer, (u64(bits) << (position & 7)) | pendingBits);
  return position + bitCount;
}

/** Returns the header's length in bits. */
function writeHeader(output: usize): i32 {
  let position = appendBits(output, 0, 0x0178, 16);
  // BFINAL = 1, BTYPE = 2, HLIT = 0, HDIST = 0 and HCLEN = 15.
  position = appendBits(output, position, 0b1111_00000_00000_10_1, 17);
  // The three repeat symbols are unused, and each length is its own 4-bit code.
  for (let index = 0; index < 19; index++) position = appendBits(output, position, index < 3 ? 0 : 4, 3);
  for (let symbol = 0; symbol < SYMBOL_COUNT; symbol++) {
    for (let bit = 3; bit >= 0; bit--) position = appendBits(output, position, (getLength(symbol) >> bit) & 1, 1);
  }
  // The only distance code has no bits.
  return appendBits(output, position, 0, 4);
}

/** Like `appendBits` for the code of each byte, with the pending bits in a register. */
function appendLiterals(output: usize, position: i32, bytes: usize): i32 {
  let pendingBits = u64(load<u8>(output + (position >> 3)));
  for (let pixel = bytes; pixel < bytes + TILE_BYTES; pixel += 4) {
    const red: u32 = load<u8>(pixel);
    const green: u32 = load<u8>(pixel, 1);
    const blue: u32 = load<u8>(pixel, 2);
    const alpha: u32 = load<u8>(pixel, 3);
    const firstBits = getCode(red) | (getCode(green) << getLength(red));
    const firstLength = getLength(red) + getLength(green);
    const secondBits = getCode(blue) | (getCode(alpha) << getLength(blue));
    const length = firstLength + getLength(blue) + getLength(alpha);
    pendingBits |= ((u64(secondBits) << firstLength) | firstBits) << (position & 7);
    store<u64>(output + (position >> 3), pendingBits);
    pendingBits >>= ((position & 7) + length) & ~7;
    position += length;
  }
  return position;
}

/**
 * Compresses the 256 × 256 RGBA `pixels` and returns the byte count. `differences` is scratch memory of the same size,
 * and `output` has twice that size.
 */
export function deflateColorTile(pixels: usize, differences: usize, output: usize): i32 {
  subtractLeftPixels(pixels, differences);
  chooseCodeLengths(countSymbols(differences));
  assignCodes();
  let position = appendLiterals(output, writeHeader(output), differences);
  position = appendBits(output, position, getCode(END_OF_BLOCK), getLength(END_OF_BLOCK));
  return appendBits(output, (position + 7) & ~7, bswap(calculateAdler32(differences)), 32) >> 3;
}
