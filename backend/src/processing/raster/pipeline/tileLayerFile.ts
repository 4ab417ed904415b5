import { mkdir, open } from 'node:fs/promises';

import { type ImportedLayerKind, LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';

import { extractArchive } from './extractArchive.ts';
import { tileGeoTiff } from './tileGeoTiff.ts';
import { createLayerFileError } from '../layerFileError.ts';
import type { TileSet, TilingControl } from '../tiles/tileSet.ts';

const SIGNATURES_BY_FORMAT = {
  geoTiff: ['II*\0', 'MM\0*', 'II+\0', 'MM\0+'],
  mbtiles: ['SQLite format 3\0'],
  pmtiles: ['PMTiles'],
  image: ['\x89PNG', '\xff\xd8\xff'],
};
const SIGNATURE_BYTES = 16;

type FileFormat = keyof typeof SIGNATURES_BY_FORMAT;

async function detectFormat(path: string): Promise<FileFormat | undefined> {
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(SIGNATURE_BYTES), 0, SIGNATURE_BYTES).finally(() => file.close());
  return (Object.keys(SIGNATURES_BY_FORMAT) as FileFormat[]).find((format) =>
    SIGNATURES_BY_FORMAT[format].some((signature) => buffer.toString('latin1').startsWith(signature)),
  );
}

/** Converts the file at `path` to tiles in the new `directory`. `attribution` is the one that the file declares. */
export async function tileLayerFile(
  { path, kind }: { path: string; kind: ImportedLayerKind },
  directory: string,
  control: TilingControl = {},
): Promise<TileSet & { attribution: string }> {
  const format = await detectFormat(path);
  const { hasHeights } = LAYER_KINDS[kind];
  if (!format) throw createLayerFileError('unknownFormat');
  if (hasHeights && format !== 'geoTiff') {
    throw createLayerFileError('notHeights');
  }
  if (format === 'image') {
    throw createLayerFileError('bareImage');
  }
  await mkdir(directory, { recursive: true });
  if (format !== 'geoTiff') return extractArchive({ path, format }, directory, control);
  return { ...(await tileGeoTiff({ path, hasHeights }, directory, control)), attribution: '' };
}
