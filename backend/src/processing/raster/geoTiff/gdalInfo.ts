import { loadGdal } from '../../gis/gdal.ts';
import { parseLayerFile } from '../layerFileError.ts';

export interface GdalBand {
  type: string;
  colorInterpretation: string;
  noDataValue?: number | string;
  scale?: number;
  offset?: number;
  unit?: string;
  colorTable?: { entries: number[][] };
}

export interface RasterPosition {
  coordinateSystem?: { wkt: string };
  geoTransform?: number[];
}

/** The used part of the output of `gdalinfo -json`. */
interface GdalInfo extends RasterPosition {
  bands: GdalBand[];
}

const MEMORY_FILE_PATH = '/output/metadata.tif';

/** GDAL interprets the tags because PROJ's database has the datum shifts of old national grids. */
export async function readGdalInfo(metadataTiff: Uint8Array): Promise<GdalInfo> {
  const gdal = await loadGdal(['GTiff']);
  gdal.Module.FS.writeFile(MEMORY_FILE_PATH, metadataTiff);
  return parseLayerFile(async () => {
    const [dataset] = (await gdal.open(MEMORY_FILE_PATH)).datasets as { info: GdalInfo }[];
    await gdal.close(dataset);
    const { coordinateSystem, geoTransform, bands } = dataset.info;
    return { coordinateSystem, geoTransform, bands };
  });
}
