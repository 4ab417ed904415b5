const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const BASELINE_FRAME = 0xc0;
const START_OF_SCAN = 0xda;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
/** Real scans have one prefix in about 250 bytes. The limit bounds the time for which the search blocks its thread. */
const MAX_PREFIX_COUNT = 400_000;

/** Returns the offset of the first scan's data, or -1 unless a baseline frame precedes it. */
function findBaselineScan(bytes: Buffer): number {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== START_OF_IMAGE) return -1;
  let isBaseline = false;
  for (let offset = 2; offset + 4 <= bytes.length && bytes[offset] === MARKER_PREFIX;) {
    const marker = bytes[offset + 1];
    if (marker === MARKER_PREFIX) return -1;
    isBaseline ||= marker === BASELINE_FRAME;
    offset += 2 + bytes.readUInt16BE(offset + 2);
    if (marker === START_OF_SCAN) return isBaseline ? offset : -1;
  }
  return -1;
}

/**
 * Whether `bytes` hold a baseline JPEG whose only scan runs up to the end marker, as cameras write it. Data after that
 * marker, such as a preview image, is ignored. A JPEG of any other layout gives false, although it may be valid.
 */
export function isCompleteBaselineJpeg(bytes: Buffer): boolean {
  let offset = findBaselineScan(bytes);
  for (let prefixCount = 0; offset > 0 && prefixCount < MAX_PREFIX_COUNT; prefixCount++) {
    offset = bytes.indexOf(MARKER_PREFIX, offset) + 1;
    const marker = bytes[offset];
    const isScanData = marker === 0 || (marker >= FIRST_RESTART && marker <= LAST_RESTART);
    if (offset > 0 && !isScanData) return marker === END_OF_IMAGE;
  }
  return false;
}
