const CLEAR_CODE = 256;
const END_CODE = 257;
const FIRST_TABLE_CODE = 258;
const MIN_CODE_BITS = 9;
const MAX_CODE_BITS = 12;
const TABLE_SIZE = 1 << MAX_CODE_BITS;

// Every table entry is a substring of the output, so the table holds only its offset and length.
const entryOffsets = new Int32Array(TABLE_SIZE);
const entryLengths = new Int32Array(TABLE_SIZE);

/** Not geotiff's LZW decoder: it is over 10 times slower than GDAL, and one corrupt byte can exhaust the heap. */
export function decompressLzw(input: Uint8Array, maxByteCount: number): Uint8Array {
  const output = new Uint8Array(maxByteCount);
  let [inputIndex, outputIndex, bitBuffer, bufferedBitCount] = [0, 0, 0, 0];
  let [codeBits, nextCode, previousLength] = [MIN_CODE_BITS, FIRST_TABLE_CODE, 0];
  while (outputIndex < maxByteCount) {
    for (; bufferedBitCount < codeBits && inputIndex < input.length; bufferedBitCount += 8) {
      bitBuffer = (bitBuffer << 8) | input[inputIndex++];
    }
    if (bufferedBitCount < codeBits) break;
    bufferedBitCount -= codeBits;
    const code = (bitBuffer >>> bufferedBitCount) & ((1 << codeBits) - 1);
    if (code === END_CODE) break;
    if (code === CLEAR_CODE) {
      codeBits = MIN_CODE_BITS;
      nextCode = FIRST_TABLE_CODE;
      previousLength = 0;
      continue;
    }
    if (previousLength > 0 && nextCode < TABLE_SIZE) {
      entryOffsets[nextCode] = outputIndex - previousLength;
      entryLengths[nextCode++] = previousLength + 1;
      // TIFF widens codes one entry before the table needs it.
      if (nextCode + 1 === 1 << codeBits && codeBits < MAX_CODE_BITS) codeBits++;
    }
    if (code >= nextCode) throw new Error(`LZW code must be below ${nextCode}, got ${code}`);
    if (code < CLEAR_CODE) {
      output[outputIndex++] = code;
      previousLength = 1;
    } else {
      previousLength = Math.min(entryLengths[code], maxByteCount - outputIndex);
      const endOffset = entryOffsets[code] + previousLength;
      for (let offset = entryOffsets[code]; offset < endOffset; offset++) output[outputIndex++] = output[offset];
    }
  }
  return output.subarray(0, outputIndex);
}
