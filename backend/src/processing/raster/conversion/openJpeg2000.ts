import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';

import { type RasterPosition, readGdalInfo } from '../geoTiff/gdalInfo.ts';
import { createLayerFileError } from '../layerFileError.ts';
import type { BlockRaster } from './blockRaster.ts';
import { splitCodestream } from './jpeg2000Codestream.ts';
import { convertWorldTerms } from './parseSidecars.ts';

/** The used part of OpenJPEG's WebAssembly build, which has no typings. */
interface OpenJpeg {
  J2KDecoder: new () => {
    getEncodedBuffer(byteCount: number): Uint8Array;
    decode(): void;
    getDecodedBuffer(): Uint8ClampedArray;
    delete(): void;
  };
}

const GEOJP2_UUID = Buffer.from('b14bf8bd083d4b43a5ae8cd7d5a6ce03', 'hex');
const MAX_FILE_BYTES = 2 ** 31 - 1;
const MAX_BLOCK_PIXEL_COUNT = 64e6;

function* iterateBoxes(bytes: Buffer): Generator<{ type: string; content: Buffer }> {
  for (let offset = 0; offset + 8 <= bytes.length;) {
    // A length of 1 is followed by a 64-bit length, and 0 extends to the end of the file.
    const shortLength = bytes.readUInt32BE(offset) || bytes.length - offset;
    const [length, headerLength] =
      shortLength === 1 ? [Number(bytes.readBigUInt64BE(offset + 8)), 16] : [shortLength, 8];
    if (length < headerLength || offset + length > bytes.length) throw createLayerFileError('damaged');
    const type = bytes.toString('latin1', offset + 4, offset + 8);
    const content = bytes.subarray(offset + headerLength, offset + length);
    if (type === 'asoc') yield* iterateBoxes(content);
    else yield { type, content };
    offset += length;
  }
}

/** Reads the RectifiedGrid of a GMLJP2 document. */
function parseGmlPosition(gml: string): RasterPosition {
  const grid = gml.slice(gml.indexOf('<gml:origin'));
  const vectors = Array.from(grid.matchAll(/<gml:(?:pos|coordinates|offsetVector)\b[^<>]*>([^<]*)</g), ([, text]) =>
    text
      .trim()
      .split(/[\s,]+/, 2)
      .map(Number),
  );
  if (vectors.length < 3) return {};
  // Columns run east, so a first offset along the second axis means that the system lists northing first.
  const isNorthingFirst = Math.abs(vectors[1][1]) > Math.abs(vectors[1][0]);
  const [origin, columnOffset, rowOffset] = isNorthingFirst ? vectors.map((vector) => vector.toReversed()) : vectors;
  const epsgCode = /srsName="[^"]*EPSG[^"]*?(\d{4,6})"/.exec(grid)?.[1];
  return {
    geoTransform: convertWorldTerms([...columnOffset, ...rowOffset, ...origin]),
    coordinateSystem: epsgCode ? { wkt: `EPSG:${epsgCode}` } : undefined,
  };
}

export async function openJpeg2000(path: string): Promise<BlockRaster> {
  if (statSync(path).size > MAX_FILE_BYTES) throw createLayerFileError('jpeg2000Variant');
  const boxes = [...iterateBoxes(readFileSync(path))];
  const findBox = (boxType: string, text: string | Buffer = ''): Buffer | undefined =>
    boxes.find(({ type, content }) => type === boxType && content.includes(text))?.content;
  const codestream = findBox('jp2c');
  if (!codestream) throw createLayerFileError('damaged');
  const { getBlockCodestream, ...layout } = splitCodestream(codestream);
  const { widthPx, heightPx, blockWidthPx, blockHeightPx } = layout;
  if (blockWidthPx * blockHeightPx > MAX_BLOCK_PIXEL_COUNT) throw createLayerFileError('jpeg2000Variant');
  const pixelBytes = (layout.bandCount * layout.bitsPerSample) / 8;
  const metadataTiff = findBox('uuid', GEOJP2_UUID)?.subarray(GEOJP2_UUID.length);
  const loadOpenJpeg = createRequire(import.meta.url)('@cornerstonejs/codec-openjpeg/decodewasmjs');
  const { J2KDecoder }: OpenJpeg = await loadOpenJpeg({ print() {}, printErr() {} });

  return {
    ...layout,
    position: metadataTiff
      ? await readGdalInfo(metadataTiff)
      : parseGmlPosition(findBox('xml ', '<gml:origin')?.toString() ?? ''),
    async readBlock(column, row) {
      const bytes = getBlockCodestream(column, row);
      const decoder = new J2KDecoder();
      decoder.getEncodedBuffer(bytes.length).set(bytes);
      decoder.decode();
      const samples = decoder.getDecodedBuffer();
      const rowBytes = Math.min(blockWidthPx, widthPx - column * blockWidthPx) * pixelBytes;
      const rowCount = Math.min(blockHeightPx, heightPx - row * blockHeightPx);
      // A failure leaves the buffer empty.
      if (samples.length !== rowBytes * rowCount) throw createLayerFileError('damaged');
      const block = new Uint8Array(blockWidthPx * blockHeightPx * pixelBytes);
      for (let y = 0; y < rowCount; y++)
        block.set(samples.subarray(y * rowBytes, (y + 1) * rowBytes), y * blockWidthPx * pixelBytes);
      decoder.delete();
      return block;
    },
  };
}
