import { type FileHandle, open } from 'node:fs/promises';

import { readFileChunks } from '../../../platform/readFileChunks.ts';

const MARKER_PREFIX = 0xff;
const MARKER_BYTES = 2;
const END_OF_IMAGE = 0xd9;
const BASELINE_FRAME = 0xc0;
const START_OF_SCAN = 0xda;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const MAX_SEGMENT_COUNT = 64;

/** Returns the position of the first scan's data, or null unless a baseline frame precedes it. */
async function findBaselineScan(file: FileHandle): Promise<number | null> {
  const header = Buffer.alloc(4);
  let isBaseline = false;
  for (let segmentCount = 0, position = MARKER_BYTES; segmentCount < MAX_SEGMENT_COUNT; segmentCount++) {
    const { bytesRead } = await file.read(header, 0, header.length, position);
    const [prefix, marker] = header;
    if (bytesRead < header.length || prefix !== MARKER_PREFIX || marker === MARKER_PREFIX) return null;
    isBaseline ||= marker === BASELINE_FRAME;
    position += MARKER_BYTES + header.readUInt16BE(MARKER_BYTES);
    if (marker === START_OF_SCAN) return isBaseline ? position : null;
  }
  return null;
}

/** Returns the marker that ends the scan data at `position`, or null if the file ends first. */
async function findScanEndMarker(filePath: string, position: number): Promise<number | null> {
  let isAfterPrefix = false;
  for await (const chunk of readFileChunks(filePath, position)) {
    for (let offset = 0; offset < chunk.length;) {
      const code = chunk[offset];
      if (isAfterPrefix && code !== 0 && (code < FIRST_RESTART || code > LAST_RESTART)) return code;
      offset = chunk.indexOf(MARKER_PREFIX, offset) + 1;
      isAfterPrefix = offset > 0;
      if (!isAfterPrefix) break;
    }
  }
  return null;
}

/**
 * Whether the JPEG at `filePath` is a baseline one whose only scan runs up to the end marker, as cameras write it. Data
 * after that marker, such as a preview image, is ignored. Any other layout gives false, although it may be valid.
 */
export async function isCompleteBaselineJpeg(filePath: string): Promise<boolean> {
  const file = await open(filePath);
  const position = await findBaselineScan(file).finally(() => file.close());
  return position !== null && (await findScanEndMarker(filePath, position)) === END_OF_IMAGE;
}
