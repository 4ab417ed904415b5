import type { TiffField } from './tiffDirectory.ts';

export const GEOTIFF_TILE_SIZE_PX = 256;

export interface GeoTiffLayout {
  widthPx: number;
  heightPx: number;
  pixelFormat: 'rgba' | 'float32';
  /** A projected CRS, or 4326. */
  epsgCode: number;
  /** CRS coordinates of the outer corner of the top left pixel. */
  originX: number;
  originY: number;
  /** Side of a pixel in CRS units. */
  pixelSize: number;
  noDataValue?: number;
}

export const TAGS = {
  imageWidth: 256,
  imageLength: 257,
  bitsPerSample: 258,
  compression: 259,
  photometricInterpretation: 262,
  samplesPerPixel: 277,
  planarConfiguration: 284,
  predictor: 317,
  tileWidth: 322,
  tileLength: 323,
  tileOffsets: 324,
  tileByteCounts: 325,
  extraSamples: 338,
  sampleFormat: 339,
  modelPixelScale: 33550,
  modelTiepoint: 33922,
  geoKeyDirectory: 34735,
  gdalNoData: 42113,
};
const GEO_KEYS = { modelType: 1024, rasterType: 1025, geodeticCrs: 2048, projectedCrs: 3072 };
const DEFLATE_COMPRESSION = 8;

const PIXEL_FORMAT_FIELDS: Record<GeoTiffLayout['pixelFormat'], TiffField[]> = {
  // RGB with unassociated alpha and horizontal differencing.
  rgba: [
    [TAGS.bitsPerSample, 'uint16', [8, 8, 8, 8]],
    [TAGS.photometricInterpretation, 'uint16', [2]],
    [TAGS.samplesPerPixel, 'uint16', [4]],
    [TAGS.predictor, 'uint16', [2]],
    [TAGS.extraSamples, 'uint16', [2]],
  ],
  float32: [
    [TAGS.bitsPerSample, 'uint16', [32]],
    [TAGS.photometricInterpretation, 'uint16', [1]],
    [TAGS.samplesPerPixel, 'uint16', [1]],
    [TAGS.sampleFormat, 'uint16', [3]],
  ],
};

function createGeoKeyDirectory(epsgCode: number): number[] {
  const isGeographic = epsgCode === 4326;
  const keys = [
    [GEO_KEYS.modelType, isGeographic ? 2 : 1],
    [GEO_KEYS.rasterType, 1],
    [isGeographic ? GEO_KEYS.geodeticCrs : GEO_KEYS.projectedCrs, epsgCode],
  ];
  return [1, 1, 0, keys.length, ...keys.flatMap(([key, value]) => [key, 0, 1, value])];
}

export function createGeoTiffFields(
  layout: GeoTiffLayout,
  tileOffsets: ArrayLike<number>,
  tileByteCounts: ArrayLike<number>,
  isBigTiff: boolean,
): TiffField[] {
  const fields: TiffField[] = [
    ...PIXEL_FORMAT_FIELDS[layout.pixelFormat],
    [TAGS.imageWidth, 'uint32', [layout.widthPx]],
    [TAGS.imageLength, 'uint32', [layout.heightPx]],
    [TAGS.compression, 'uint16', [DEFLATE_COMPRESSION]],
    [TAGS.planarConfiguration, 'uint16', [1]],
    [TAGS.tileWidth, 'uint16', [GEOTIFF_TILE_SIZE_PX]],
    [TAGS.tileLength, 'uint16', [GEOTIFF_TILE_SIZE_PX]],
    [TAGS.tileOffsets, isBigTiff ? 'uint64' : 'uint32', tileOffsets],
    [TAGS.tileByteCounts, 'uint32', tileByteCounts],
    [TAGS.modelPixelScale, 'float64', [layout.pixelSize, layout.pixelSize, 0]],
    [TAGS.modelTiepoint, 'float64', [0, 0, 0, layout.originX, layout.originY, 0]],
    [TAGS.geoKeyDirectory, 'uint16', createGeoKeyDirectory(layout.epsgCode)],
  ];
  if (layout.noDataValue !== undefined) fields.push([TAGS.gdalNoData, 'ascii', Buffer.from(`${layout.noDataValue}\0`)]);
  return fields;
}
