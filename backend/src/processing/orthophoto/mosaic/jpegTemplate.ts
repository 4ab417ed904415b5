import sharp from 'sharp';

import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';

/** What all JPEG tiles have in common. backend/assembly/jpeg.ts documents the layouts. */
export interface JpegTemplate {
  /** The bytes before the scan. */
  header: Uint8Array;
  tables: Uint16Array;
  zigzag: Uint8Array;
}

// Without optimised coding, the Huffman tables are the standard ones, which have a code for every symbol.
const JPEG_OPTIONS = { quality: 85, chromaSubsampling: '4:2:0', optimiseCoding: false };
const MARKERS = { huffmanTables: 0xffc4, startOfScan: 0xffda, quantizationTables: 0xffdb };
const BLOCK_LENGTH = 64;
const HUFFMAN_TABLE_LENGTH = 512;
const COMPONENT_TABLES_LENGTH = BLOCK_LENGTH + 2 * HUFFMAN_TABLE_LENGTH;

/** Lists a block's indices diagonal by diagonal, in alternating directions. */
function listZigzagIndices(): number[] {
  const getDiagonal = (index: number): number => (index >> 3) + (index & 7);
  return Array.from({ length: BLOCK_LENGTH }, (_, index) => index).sort(
    (first, second) =>
      getDiagonal(first) - getDiagonal(second) || (getDiagonal(first) % 2 ? first - second : second - first),
  );
}

function readQuantizationTables(segment: Uint8Array, zigzag: Uint8Array, tables: Uint16Array): void {
  for (let offset = 0; offset < segment.length;) {
    const table = tables.subarray(segment[offset++] * COMPONENT_TABLES_LENGTH);
    for (let rank = 0; rank < BLOCK_LENGTH; rank++) table[zigzag[rank]] = Math.round(2 ** 11 / segment[offset++]);
  }
}

function readHuffmanTables(segment: Uint8Array, tables: Uint16Array): void {
  for (let offset = 0; offset < segment.length;) {
    const [identifier, ...codeCounts] = segment.subarray(offset, (offset += 17));
    const table = tables.subarray(
      (identifier & 15) * COMPONENT_TABLES_LENGTH + BLOCK_LENGTH + (identifier >> 4) * HUFFMAN_TABLE_LENGTH,
    );
    for (let length = 1, code = 0; length <= codeCounts.length; length++, code *= 2) {
      for (let count = 0; count < codeCounts[length - 1]; count++) table.set([code++, length], 2 * segment[offset++]);
    }
  }
}

/** Takes the header and the tables from a tile that sharp encodes. */
export async function createJpegTemplate(): Promise<JpegTemplate> {
  const create = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3, background: 'black' } as const;
  const bytes = await sharp({ create }).jpeg(JPEG_OPTIONS).toBuffer();
  const indices = listZigzagIndices();
  const zigzag = Uint8Array.from([...indices, ...indices.map((_, index) => indices.indexOf(index))]);
  const tables = new Uint16Array(2 * COMPONENT_TABLES_LENGTH);
  for (let offset = 2; ;) {
    const marker = bytes.readUInt16BE(offset);
    const segment = bytes.subarray(offset + 4, (offset += 2 + bytes.readUInt16BE(offset + 2)));
    if (marker === MARKERS.quantizationTables) readQuantizationTables(segment, zigzag, tables);
    if (marker === MARKERS.huffmanTables) readHuffmanTables(segment, tables);
    if (marker === MARKERS.startOfScan) return { header: bytes.subarray(0, offset), tables, zigzag };
  }
}
