import { strFromU8 } from 'fflate';

/** The text files that give the position and the coordinate system of an image beside them. */
export interface Sidecars<Value = string> {
  worldFile?: Value;
  projection?: Value;
}

const MAX_SIDECAR_BYTES = 8192;

const WORLD_FILE_PATTERN = /\.(tfw|tiff?w|pgw|pngw|jgw|jpe?gw|j2w|wld)$/i;
const PROJECTION_PATTERN = /\.prj$/i;
const METADATA_PATTERN = /\.(xml|ovr|aux|tab|txt|pdf|md5|lax|lasx)$/i;

export function removeExtension(fileName: string): string {
  return fileName.replace(/\.\w+$/, '');
}

/** True for a file that is delivered with a raster and is no layer itself. */
function isSidecarName(fileName: string): boolean {
  return [WORLD_FILE_PATTERN, PROJECTION_PATTERN, METADATA_PATTERN].some((pattern) => pattern.test(fileName));
}

/** Reads those of `files` that belong to the raster `fileName`. `readHead` returns a file's first bytes. */
export async function readSidecars<File extends { name: string }>(
  fileName: string,
  files: readonly File[],
  readHead: (file: File, byteCount: number) => Promise<Uint8Array>,
): Promise<Sidecars> {
  const stem = removeExtension(fileName).toLowerCase();
  const sidecars: Sidecars = {};
  for (const [key, pattern] of [
    ['worldFile', WORLD_FILE_PATTERN],
    ['projection', PROJECTION_PATTERN],
  ] as const) {
    const file = files.find(({ name }) => pattern.test(name) && removeExtension(name).toLowerCase() === stem);
    if (file) sidecars[key] = strFromU8((await readHead(file, MAX_SIDECAR_BYTES)).subarray(0, MAX_SIDECAR_BYTES));
  }
  return sidecars;
}

export function isLaserFileName(fileName: string): boolean {
  return /\.la[sz]$/i.test(fileName);
}

/** The files of each layer that `files` make: all laser files together, and every raster alone. */
export function groupLayerFiles<File extends { name: string }>(files: readonly File[]): File[][] {
  const rasters = files.filter(({ name }) => !isSidecarName(name) && !isLaserFileName(name)).map((file) => [file]);
  const laserFiles = files.filter(({ name }) => isLaserFileName(name));
  return laserFiles.length > 0 ? [...rasters, laserFiles] : rasters;
}
