import { closeSync, openSync, writeSync } from 'node:fs';

export interface LasLayout {
  /** Stored coordinates are hundredths of a unit from this point. */
  origin: [x: number, y: number];
  /** Version 1.4 uses point format 6, and the others format 0. */
  minorVersion?: 2 | 3 | 4;
  /** The value of each GeoTIFF key by its id; 3072 is the EPSG code. */
  geoKeys?: Record<number, number>;
  wkt?: string;
}

/** `x` and `y` are relative to the layout's origin. */
export type PointWriter = (x: number, y: number, z: number, pointClass: number, isWithheld?: boolean) => void;

export const POINT_CLASSES = { unclassified: 1, ground: 2, vegetation: 5, lowNoise: 7, water: 9, highNoise: 18 };

const SCALE = 0.01;
const BUFFERED_POINT_COUNT = 2 ** 16;

function encodeRecord(recordId: number, content: Uint8Array): Buffer {
  const header = Buffer.alloc(54);
  header.write('LASF_Projection', 2);
  header.writeUInt16LE(recordId, 18);
  header.writeUInt16LE(content.length, 20);
  return Buffer.concat([header, content]);
}

function encodeCrsRecords({ geoKeys = {}, wkt }: LasLayout): Buffer[] {
  if (wkt) return [encodeRecord(2112, Buffer.from(`${wkt}\0`))];
  const keys = Object.entries(geoKeys).map(([id, value]) => [Number(id), 0, 1, value]);
  const directory = Uint16Array.of(1, 1, 0, keys.length, ...keys.flat());
  return keys.length > 0 ? [encodeRecord(34735, new Uint8Array(directory.buffer))] : [];
}

/** Streams the points that `writePoints` gives to an uncompressed LAS file. */
export function writeLas(path: string, layout: LasLayout, writePoints: (writePoint: PointWriter) => void): void {
  const { origin, minorVersion = 2 } = layout;
  const isExtended = minorVersion === 4;
  const header = Buffer.alloc({ 2: 227, 3: 235, 4: 375 }[minorVersion]);
  const records = encodeCrsRecords(layout);
  const recordBytes = isExtended ? 30 : 20;
  const points = new DataView(new ArrayBuffer(BUFFERED_POINT_COUNT * recordBytes));
  const [minimums, maximums] = [Infinity, -Infinity].map((value) => new Float64Array(3).fill(value));
  let pointCount = 0;

  function writeCoordinate(offset: number, axis: number, value: number): void {
    const steps = Math.round(value / SCALE);
    points.setInt32(offset + 4 * axis, steps, true);
    minimums[axis] = Math.min(minimums[axis], steps * SCALE);
    maximums[axis] = Math.max(maximums[axis], steps * SCALE);
  }

  const descriptor = openSync(path, 'w');
  const pointDataOffset = writeSync(descriptor, Buffer.concat([header, ...records]));
  writePoints((x, y, z, pointClass, isWithheld) => {
    const offset = (pointCount % BUFFERED_POINT_COUNT) * recordBytes;
    writeCoordinate(offset, 0, x);
    writeCoordinate(offset, 1, y);
    writeCoordinate(offset, 2, z);
    // Return 1 of 1.
    points.setUint8(offset + 14, isExtended ? 0x11 : 0x09);
    if (isExtended) points.setUint16(offset + 15, (pointClass << 8) | (isWithheld ? 0x04 : 0), true);
    else points.setUint8(offset + 15, pointClass | (isWithheld ? 0x80 : 0));
    if (++pointCount % BUFFERED_POINT_COUNT === 0) writeSync(descriptor, points);
  });
  writeSync(descriptor, points, 0, (pointCount % BUFFERED_POINT_COUNT) * recordBytes);

  header.write('LASF');
  header[6] = layout.wkt ? 0x10 : 0;
  header.set([1, minorVersion], 24);
  header.writeUInt16LE(header.length, 94);
  header.writeUInt32LE(pointDataOffset, 96);
  header.writeUInt32LE(records.length, 100);
  header[104] = isExtended ? 6 : 0;
  header.writeUInt16LE(recordBytes, 105);
  header.writeUInt32LE(pointCount, isExtended ? 247 : 107);
  [...origin, 0].forEach((offset, axis) => {
    header.writeDoubleLE(SCALE, 131 + 8 * axis);
    header.writeDoubleLE(offset, 155 + 8 * axis);
    header.writeDoubleLE(offset + maximums[axis], 179 + 16 * axis);
    header.writeDoubleLE(offset + minimums[axis], 187 + 16 * axis);
  });
  writeSync(descriptor, header, 0, header.length, 0);
  closeSync(descriptor);
}
