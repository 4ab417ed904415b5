import { createLayerFileError } from '../layerFileError.ts';
import { readGdalInfo } from './gdalInfo.ts';
import { type Georeference, georeferenceRaster } from './georeferenceRaster.ts';
import { measureStretch } from './measureStretch.ts';
import { createHeightModel, createImageryModel, type PixelModel } from './pixelModel.ts';
import { readTiffImages, type TiffImages } from './readTiffImages.ts';

export interface GeoTiffSource {
  path: string;
  hasHeights: boolean;
}

export interface GeoTiffDescription extends TiffImages, Georeference {
  model: PixelModel;
}

export async function inspectGeoTiff({ path, hasHeights }: GeoTiffSource): Promise<GeoTiffDescription> {
  const { metadataTiff, ...images } = await readTiffImages(path);
  const info = await readGdalInfo(metadataTiff);
  const georeference = await georeferenceRaster(info, images.image);
  const model = hasHeights ? createHeightModel(info.bands) : createImageryModel(info.bands);
  if (!images.image.hasSupportedColorSpace) {
    throw createLayerFileError('colorSpace');
  }
  if (model.type === 'color') model.stretch = await measureStretch(path, images.image, model);
  return { ...images, ...georeference, model };
}
