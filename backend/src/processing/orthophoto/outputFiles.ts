/** The GeoTIFF lies beside the tiles, in the directory of the layer version. */
export const GEOTIFF_FILE_NAME = 'orthophoto.tif';
