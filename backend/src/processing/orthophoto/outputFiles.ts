/** The GeoTIFFs lie beside the tiles, in the directory of the layer version. */
export const GEOTIFF_FILE_NAME = 'orthophoto.tif';
export const SURFACE_FILE_NAME = 'surface.tif';
