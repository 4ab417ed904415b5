import { type FileHandle, open } from 'node:fs/promises';

import { readFileChunks } from '../../../platform/readFileChunks.ts';

const MARKER_PREFIX = 0xff;
const MARKER_BYTES = 2;
const END_OF_IMAGE = 0xd9;
const BASELINE_FRAME = 0xc0;
const HUFFMAN_TABLES = 0xc4;
const START_OF_SCAN = 0xda;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const MAX_SEGMENT_COUNT = 64;
/** The table's class and id, and its number of codes of each length. */
const TABLE_HEADER_BYTES = 17;
const LUMINANCE_AC_TABLE = 0x10;
const END_OF_BLOCK = 0;
const SECTOR_BYTES = 512;
const ZEROED_SECTOR = Buffer.alloc(SECTOR_BYTES);

interface Scan {
  /** File position of the entropy-coded data. */
  position: number;
  encodesFlatBlocksAsZeros: boolean;
}

/** The first symbol of a Huffman table has the code that consists of zero bits. */
function hasZeroEndOfBlockCode(tables: Buffer): boolean {
  for (let offset = 0; offset < tables.length;) {
    const symbolsOffset = offset + TABLE_HEADER_BYTES;
    if (tables[offset] === LUMINANCE_AC_TABLE) return tables[symbolsOffset] === END_OF_BLOCK;
    offset = tables.subarray(offset + 1, symbolsOffset).reduce((sum, codeCount) => sum + codeCount, symbolsOffset);
  }
  return false;
}

async function readHeaders(file: FileHandle): Promise<Scan | null> {
  const header = Buffer.alloc(4);
  let isBaseline = false;
  let encodesFlatBlocksAsZeros = false;
  for (let segmentCount = 0, position = MARKER_BYTES; segmentCount < MAX_SEGMENT_COUNT; segmentCount++) {
    const { bytesRead } = await file.read(header, 0, header.length, position);
    const [prefix, marker] = header;
    if (bytesRead < header.length || prefix !== MARKER_PREFIX || marker === MARKER_PREFIX) return null;
    const segmentBytes = MARKER_BYTES + header.readUInt16BE(MARKER_BYTES);
    if (marker === HUFFMAN_TABLES) {
      const { buffer } = await file.read(Buffer.alloc(segmentBytes), 0, segmentBytes, position);
      encodesFlatBlocksAsZeros ||= hasZeroEndOfBlockCode(buffer.subarray(header.length));
    }
    isBaseline ||= marker === BASELINE_FRAME;
    position += segmentBytes;
    if (marker === START_OF_SCAN) return isBaseline ? { position, encodesFlatBlocksAsZeros } : null;
  }
  return null;
}

/** Returns the first scan, or null unless a baseline frame precedes it. */
async function findBaselineScan(filePath: string): Promise<Scan | null> {
  const file = await open(filePath);
  return readHeaders(file).finally(() => file.close());
}

/** Returns the marker that ends the scan data at `position`, or null if the file ends first. */
async function findScanEnd(filePath: string, position: number): Promise<{ marker: number; position: number } | null> {
  let isAfterPrefix = false;
  for await (const chunk of readFileChunks(filePath, position)) {
    for (let offset = 0; offset < chunk.length;) {
      const code = chunk[offset];
      if (isAfterPrefix && code !== 0 && (code < FIRST_RESTART || code > LAST_RESTART)) {
        return { marker: code, position: position + offset - 1 };
      }
      offset = chunk.indexOf(MARKER_PREFIX, offset) + 1;
      isAfterPrefix = offset > 0;
      if (!isAfterPrefix) break;
    }
    position += chunk.length;
  }
  return null;
}

/** Returns the end position of the first run of zeroed sectors after `startPosition`, or null if there is none. */
async function findZeroedSectorsEnd(filePath: string, startPosition: number): Promise<number | null> {
  let position = Math.ceil(startPosition / SECTOR_BYTES) * SECTOR_BYTES;
  let endPosition: number | null = null;
  for await (const chunk of readFileChunks(filePath, position)) {
    for (let offset = 0; offset < chunk.length; offset += SECTOR_BYTES) {
      const isZeroed = chunk[offset] === 0 && ZEROED_SECTOR.equals(chunk.subarray(offset, offset + SECTOR_BYTES));
      if (isZeroed) endPosition = position + offset + SECTOR_BYTES;
      else if (endPosition !== null) return endPosition;
    }
    position += chunk.length;
  }
  return endPosition;
}

/**
 * Whether the JPEG at `filePath` is a baseline one whose only scan runs up to the end marker, as cameras write it. Data
 * after that marker, such as a preview image, is ignored. Any other layout gives false, although it may be valid.
 */
export async function isCompleteBaselineJpeg(filePath: string): Promise<boolean> {
  const scan = await findBaselineScan(filePath);
  return scan !== null && (await findScanEnd(filePath, scan.position))?.marker === END_OF_IMAGE;
}

/** Whether a baseline scan contains a sector of zero bytes. libjpeg often decodes one without a warning. */
export async function hasZeroedScanSector(filePath: string): Promise<boolean> {
  const scan = await findBaselineScan(filePath);
  if (!scan || scan.encodesFlatBlocksAsZeros) return false;
  const zerosEndPosition = await findZeroedSectorsEnd(filePath, scan.position);
  if (zerosEndPosition === null) return false;
  const scanEnd = await findScanEnd(filePath, scan.position);
  if (!scanEnd) return true;
  // Zeros that reach the end marker's sector are padding.
  return scanEnd.position - zerosEndPosition >= (scanEnd.marker === END_OF_IMAGE ? SECTOR_BYTES : 0);
}
