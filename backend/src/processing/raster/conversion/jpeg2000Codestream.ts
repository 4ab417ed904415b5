import { createLayerFileError } from '../layerFileError.ts';
import type { BlockRaster } from './blockRaster.ts';

interface SplitCodestream extends Omit<BlockRaster, 'position' | 'readBlock'> {
  /** A complete codestream of one block. */
  getBlockCodestream: (column: number, row: number) => Buffer;
}

const MARKER = { startOfTile: 0xff90, tileLengths: 0xff55, packetLengths: 0xff57, packedHeaders: 0xff60, end: 0xffd9 };
const MARKER_BYTES = 2;
/** Byte offsets of the SIZ segment's fields in a codestream. Each size is a width followed by a height. */
const SIZ = { imageSize: 8, imageOrigin: 16, tileSize: 24, componentCount: 40, precision: 42 };
/** Byte offsets in a tile part's SOT segment. */
const SOT = { tileIndex: 4, length: 6, end: 12 };

function isPowerOfTwo(value: number): boolean {
  return Number.isInteger(Math.log2(value));
}

function groupTileParts(codestream: Buffer, startOffset: number): Buffer[][] {
  const partsByTile: Buffer[][] = [];
  for (let offset = startOffset; codestream.readUInt16BE(offset) !== MARKER.end;) {
    // A length of 0 marks the last part.
    const length = codestream.readUInt32BE(offset + SOT.length) || codestream.length - MARKER_BYTES - offset;
    if (codestream.readUInt16BE(offset) !== MARKER.startOfTile || length < SOT.end)
      throw createLayerFileError('damaged');
    (partsByTile[codestream.readUInt16BE(offset + SOT.tileIndex)] ??= []).push(
      codestream.subarray(offset, offset + length),
    );
    offset += length;
  }
  return partsByTile;
}

/**
 * The decoder reads only whole images, and a 144 MP map sheet exceeds its memory, so each tile becomes an image of its
 * own. Precincts and code blocks lie on power-of-two grids, so a tile of such a size decodes alike at the origin.
 */
export function splitCodestream(codestream: Buffer): SplitCodestream {
  const readPair = (offset: number): number[] => [codestream.readUInt32BE(offset), codestream.readUInt32BE(offset + 4)];
  const [widthPx, heightPx] = readPair(SIZ.imageSize);
  const [blockWidthPx, blockHeightPx] = readPair(SIZ.tileSize);
  const bandCount = codestream.readUInt16BE(SIZ.componentCount);
  // The top bit of this byte marks signed samples.
  const precision = codestream[SIZ.precision] + 1;
  if (![1, 3].includes(bandCount) || precision > 16 || readPair(SIZ.imageOrigin).some(Boolean)) {
    throw createLayerFileError('jpeg2000Variant');
  }
  const image = { widthPx, heightPx, bandCount, bitsPerSample: precision > 8 ? 16 : 8 };

  const segments = [codestream.subarray(0, MARKER_BYTES)];
  let isSplittable = [blockWidthPx, blockHeightPx].every((sidePx) => sidePx >= 64 && isPowerOfTwo(sidePx));
  let offset = MARKER_BYTES;
  for (let marker; (marker = codestream.readUInt16BE(offset)) !== MARKER.startOfTile;) {
    const endOffset = offset + MARKER_BYTES + codestream.readUInt16BE(offset + MARKER_BYTES);
    if (marker === MARKER.packedHeaders) isSplittable = false;
    if (marker !== MARKER.tileLengths && marker !== MARKER.packetLengths)
      segments.push(codestream.subarray(offset, endOffset));
    offset = endOffset;
  }
  const partsByTile = groupTileParts(codestream, offset);
  if (!isSplittable || partsByTile.length === 1) {
    return { ...image, blockWidthPx: widthPx, blockHeightPx: heightPx, getBlockCodestream: () => codestream };
  }

  function getBlockCodestream(column: number, row: number): Buffer {
    const header = Buffer.concat(segments);
    header.writeUInt32BE(Math.min(blockWidthPx, widthPx - column * blockWidthPx), SIZ.imageSize);
    header.writeUInt32BE(Math.min(blockHeightPx, heightPx - row * blockHeightPx), SIZ.imageSize + 4);
    const parts = partsByTile[row * Math.ceil(widthPx / blockWidthPx) + column];
    for (const part of parts) part.writeUInt16BE(0, SOT.tileIndex);
    return Buffer.concat([header, ...parts, Buffer.of(MARKER.end >> 8, MARKER.end & 0xff)]);
  }
  return { ...image, blockWidthPx, blockHeightPx, getBlockCodestream };
}
