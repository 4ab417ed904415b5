import { createRequire } from 'node:module';
import { basename, dirname, relative } from 'node:path';

/** The part of gdal3.js that is used here. The package's own typings omit `Module`. */
export interface Gdal {
  open(path: string, options?: string[]): Promise<{ datasets: object[] }>;
  close(dataset: object): Promise<void>;
  ogr2ogr(dataset: object, options: string[], outputName: string): Promise<unknown>;
  getOutputFiles(): Promise<{ path: string }[]>;
  getFileBytes(path: string): Promise<Uint8Array>;
  Module: {
    ccall(name: string, returnType: 'number', argumentTypes: string[], values: (string | number)[]): number;
    UTF8ToString(pointer: number): string;
    getValue(pointer: number, type: 'i32'): number;
    HEAPF64: Float64Array;
    FS: { unlink(path: string): void; writeFile(path: string, bytes: Uint8Array): void };
  };
}

export interface Conversion {
  sourcePath: string;
  openOptions?: string[];
  /** Command-line arguments of ogr2ogr, without the source and the destination. */
  options: string[];
}

// Other drivers, VRT above all, open further files that the uploaded one names.
const ALLOWED_DRIVERS = [
  'GPKG',
  'ESRI Shapefile',
  'GeoJSON',
  'GML',
  'MapInfo File',
  'OpenFileGDB',
  'FlatGeobuf',
  'XLSX',
  'ODS',
];

const require = createRequire(import.meta.url);
let gdalPromise: Promise<Gdal> | undefined;

/** Calls a function of GDAL's C API. Pointers are numbers. */
export function callGdal(gdal: Gdal, functionName: string, ...values: (string | number)[]): number {
  const argumentTypes = values.map((value) => typeof value);
  return gdal.Module.ccall(functionName, 'number', argumentTypes, values);
}

async function initializeGdal(allowedDrivers: string[]): Promise<Gdal> {
  const gdal: Gdal = await require('gdal3.js/node')({
    // gdal3.js accepts only a path that is relative to the working directory.
    path: relative(process.cwd(), dirname(require.resolve('gdal3.js'))),
    errorHandler: () => {},
  });
  const driverNames = Array.from({ length: callGdal(gdal, 'GDALGetDriverCount') }, (_, driverIndex) =>
    gdal.Module.UTF8ToString(callGdal(gdal, 'GDALGetDriverShortName', callGdal(gdal, 'GDALGetDriver', driverIndex))),
  );
  const skippedNames = driverNames.filter((name) => !allowedDrivers.includes(name));
  callGdal(gdal, 'CPLSetConfigOption', 'GDAL_SKIP', skippedNames.join(','));
  callGdal(gdal, 'GDALAllRegister');
  return gdal;
}

/** The first call in a thread decides `allowedDrivers`. */
export function loadGdal(allowedDrivers = ALLOWED_DRIVERS): Promise<Gdal> {
  return (gdalPromise ??= initializeGdal(allowedDrivers));
}

/** Runs ogr2ogr once for each conversion, all into `outputName`, and returns the created files by name. */
export async function convertVectorFiles(
  conversions: Conversion[],
  outputName: string,
): Promise<Record<string, Uint8Array>> {
  const gdal = await loadGdal();
  const files: Record<string, Uint8Array> = {};
  try {
    for (const { sourcePath, openOptions, options } of conversions) {
      const [dataset] = (await gdal.open(sourcePath, openOptions)).datasets;
      await gdal.ogr2ogr(dataset, options, outputName).finally(() => gdal.close(dataset));
    }
  } finally {
    // The output directory is in memory and outlives the call, so partial output must be removed too.
    for (const { path } of await gdal.getOutputFiles()) {
      files[basename(path)] = await gdal.getFileBytes(path);
      gdal.Module.FS.unlink(path);
    }
  }
  return files;
}
