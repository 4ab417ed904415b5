const FIELD_TYPES = {
  ascii: { code: 2, createArray: (values: ArrayLike<number>) => Uint8Array.from(values) },
  uint16: { code: 3, createArray: (values: ArrayLike<number>) => Uint16Array.from(values) },
  uint32: { code: 4, createArray: (values: ArrayLike<number>) => Uint32Array.from(values) },
  float64: { code: 12, createArray: (values: ArrayLike<number>) => Float64Array.from(values) },
  uint64: { code: 16, createArray: (values: ArrayLike<number>) => BigUint64Array.from(values, BigInt) },
};

type FieldType = keyof typeof FIELD_TYPES;
export type TiffField = [tag: number, type: FieldType, values: ArrayLike<number>];

/** Size of the BigTIFF header. A classic header is padded to it. */
export const TIFF_HEADER_BYTES = 16;

/** ImageWidth, ImageLength, StripOffsets and StripByteCounts. */
const EMPTY_IMAGE_FIELDS: TiffField[] = [
  [256, 'uint32', [1]],
  [257, 'uint32', [1]],
  [273, 'uint32', [0]],
  [279, 'uint32', [0]],
];

function encodeValues(type: FieldType, values: ArrayLike<number>): Buffer {
  return Buffer.from(FIELD_TYPES[type].createArray(values).buffer);
}

export function encodeTiffHeader(directoryOffset: number, isBigTiff: boolean): Buffer {
  const parts = isBigTiff
    ? [encodeValues('uint16', [43, 8, 0]), encodeValues('uint64', [directoryOffset])]
    : [encodeValues('uint16', [42]), encodeValues('uint32', [directoryOffset])];
  return Buffer.concat([Buffer.from('II'), ...parts], TIFF_HEADER_BYTES);
}

/** Encodes a file's only image file directory, followed by the values that do not fit in their entries. */
export function encodeTiffDirectory(fields: TiffField[], directoryOffset: number, isBigTiff: boolean): Buffer {
  const [offsetType, offsetBytes] = isBigTiff ? (['uint64', 8] as const) : (['uint32', 4] as const);
  const parts = [encodeValues(isBigTiff ? 'uint64' : 'uint16', [fields.length])];
  const externalValues: Buffer[] = [];
  let externalOffset = directoryOffset + parts[0].length + fields.length * (4 + 2 * offsetBytes) + offsetBytes;

  for (const [tag, type, values] of fields.toSorted((first, second) => first[0] - second[0])) {
    const bytes = encodeValues(type, values);
    const paddedBytes = Buffer.concat([bytes], Math.ceil(bytes.length / offsetBytes) * offsetBytes);
    parts.push(encodeValues('uint16', [tag, FIELD_TYPES[type].code]), encodeValues(offsetType, [values.length]));
    if (paddedBytes.length === offsetBytes) {
      parts.push(paddedBytes);
    } else {
      parts.push(encodeValues(offsetType, [externalOffset]));
      externalValues.push(paddedBytes);
      externalOffset += paddedBytes.length;
    }
  }
  return Buffer.concat([...parts, encodeValues(offsetType, [0]), ...externalValues]);
}

/** A one-pixel TIFF without data, from which GDAL can read `fields`. */
export function encodeEmptyTiff(fields: TiffField[]): Buffer {
  return Buffer.concat([
    encodeTiffHeader(TIFF_HEADER_BYTES, false),
    encodeTiffDirectory([...EMPTY_IMAGE_FIELDS, ...fields], TIFF_HEADER_BYTES, false),
  ]);
}
