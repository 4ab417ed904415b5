import { createLayerFileError } from '../../raster/layerFileError.ts';
import { readFileRange } from './readFileRange.ts';

/** In the file's own coordinate system. */
export type Extent = [minX: number, minY: number, maxX: number, maxY: number];

export interface LasHeader {
  pointFormat: number;
  recordBytes: number;
  isCompressed: boolean;
  pointCount: number;
  pointDataOffset: number;
  scale: number[];
  offset: number[];
  extent: Extent;
}

const RECORD_NAME_BY_ID = new Map<string, keyof LasRecords>([
  ['laszip encoded/22204', 'laszip'],
  ['LASF_Projection/2112', 'wkt'],
  ['LASF_Projection/34735', 'geoKeys'],
  ['LASF_Projection/34736', 'geoDoubles'],
  ['LASF_Projection/34737', 'geoText'],
]);

/** The contents of the variable-length records that are used. */
export type LasRecords = Partial<Record<'laszip' | 'wkt' | 'geoKeys' | 'geoDoubles' | 'geoText', Uint8Array>>;

/** Indexed by point format. */
const MIN_RECORD_BYTES = [20, 28, 26, 34, 57, 63, 30, 36, 38, 59, 67];
const HEADER_BYTES = { legacy: 227, extended: 375 };
const RECORD_HEADER_BYTES = { legacy: 54, extended: 60 };
const MAX_RECORD_COUNT = 1000;
const MAX_RECORD_BYTES = 65_535;

function readRecords(
  path: string,
  firstOffset: number,
  recordCount: number,
  layout: 'legacy' | 'extended',
): LasRecords {
  if (recordCount > MAX_RECORD_COUNT) throw createLayerFileError('damaged');
  const records: LasRecords = {};
  for (let index = 0, offset = firstOffset; index < recordCount; index++) {
    const bytes = readFileRange(path, offset, RECORD_HEADER_BYTES[layout]);
    const byteCount = layout === 'legacy' ? bytes.readUInt16LE(20) : Number(bytes.readBigUInt64LE(20));
    const name = RECORD_NAME_BY_ID.get(`${bytes.toString('latin1', 2, 18).split('\0')[0]}/${bytes.readUInt16LE(18)}`);
    if (name) records[name] = readFileRange(path, offset + bytes.length, Math.min(byteCount, MAX_RECORD_BYTES));
    offset += bytes.length + byteCount;
  }
  return records;
}

/** Reads LAS 1.0 to 1.4. The `copc` package's parser is not used, because it refuses LAS 1.3. */
export function readLasHeader(path: string): { header: LasHeader; records: LasRecords } {
  const bytes = readFileRange(path, 0, HEADER_BYTES.legacy);
  const extension = bytes[25] >= 4 ? readFileRange(path, 0, HEADER_BYTES.extended) : null;
  const readDoubles = (...offsets: number[]): number[] => offsets.map((offset) => bytes.readDoubleLE(offset));
  const header = {
    pointFormat: bytes[104] & 0x3f,
    recordBytes: bytes.readUInt16LE(105),
    isCompressed: bytes[104] >= 0x80,
    pointCount: Number(extension?.readBigUInt64LE(247) ?? 0) || bytes.readUInt32LE(107),
    pointDataOffset: bytes.readUInt32LE(96),
    scale: readDoubles(131, 139, 147),
    offset: readDoubles(155, 163, 171),
    extent: readDoubles(187, 203, 179, 195) as Extent,
  };
  const hasValidNumbers = [...header.scale, ...header.offset].every(Number.isFinite) && !header.scale.includes(0);
  if (!hasValidNumbers || !(header.recordBytes >= MIN_RECORD_BYTES[header.pointFormat]))
    throw createLayerFileError('damaged');
  if (header.pointCount === 0) throw createLayerFileError('noPoints');
  const records = {
    ...readRecords(path, bytes.readUInt16LE(94), bytes.readUInt32LE(100), 'legacy'),
    ...(extension &&
      readRecords(path, Number(extension.readBigUInt64LE(235)), extension.readUInt32LE(243), 'extended')),
  };
  return { header, records };
}
