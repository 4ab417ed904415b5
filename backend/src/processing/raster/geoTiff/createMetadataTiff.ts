import { globals, type ImageFileDirectory } from 'geotiff';

import { encodeEmptyTiff, type TiffField } from './tiffDirectory.ts';

type TagName = keyof typeof globals.tagDictionary;

const TYPE_BY_COPIED_TAG: Partial<Record<TagName, TiffField[1]>> = {
  BitsPerSample: 'uint16',
  PhotometricInterpretation: 'uint16',
  SamplesPerPixel: 'uint16',
  ColorMap: 'uint16',
  ExtraSamples: 'uint16',
  SampleFormat: 'uint16',
  ModelPixelScale: 'float64',
  ModelTiepoint: 'float64',
  ModelTransformation: 'float64',
  GeoKeyDirectory: 'uint16',
  GeoDoubleParams: 'float64',
  GeoAsciiParams: 'ascii',
  GDAL_METADATA: 'ascii',
  GDAL_NODATA: 'ascii',
};

/**
 * Returns a one-pixel TIFF with the band and georeferencing tags of `directory`. GDAL reads it instead of the upload,
 * because gdal3.js refuses to open a file whose codec it lacks, such as JPEG or ZSTD.
 */
export async function createMetadataTiff(directory: ImageFileDirectory): Promise<Uint8Array> {
  const getTag = (name: string): number => globals.tagDictionary[name as TagName].tag;
  const fields: TiffField[] = [];
  for (const [name, type] of Object.entries(TYPE_BY_COPIED_TAG)) {
    const value = (await directory.loadValue(name as TagName)) as string | number | ArrayLike<number> | undefined;
    if (typeof value === 'string') fields.push([getTag(name), type, Buffer.from(value)]);
    else if (value !== undefined) fields.push([getTag(name), type, typeof value === 'number' ? [value] : value]);
  }
  return encodeEmptyTiff(fields);
}
