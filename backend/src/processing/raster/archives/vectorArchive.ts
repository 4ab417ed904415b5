import { constants, copyFile, link, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Compression, PMTiles, ResolvedValueCache } from 'pmtiles';

import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';

import { assertFreeSpace } from '../importLimits.ts';
import { createLayerFileError, parseLayerFile } from '../layerFileError.ts';
import { type TileSet, isValidExtent, TYPICAL_TILE_BYTES } from '../tiles/tileSet.ts';
import { convertAttributionToText } from './convertAttribution.ts';
import { createFileSource, inspectPmtiles } from './openPmtiles.ts';

export const VECTOR_ARCHIVE_NAME = 'tiles.pmtiles';

const MAX_ZOOM = 22;

async function describeVectorArchive(path: string): Promise<TileSet & { attribution: string }> {
  const { header, metadata } = await inspectPmtiles(path);
  const { minZoom, maxZoom, tileCompression, tileDataLength = 0, numTileContents } = header;
  // Only Protomaps has an `earth` layer, and its schemas before version 4 call this field `pmap:kind`.
  const hasKnownSchema = metadata.vector_layers?.some(({ id, fields }) => id === 'earth' && fields?.kind !== undefined);
  if (!hasKnownSchema || ![Compression.None, Compression.Gzip].includes(tileCompression)) {
    throw createLayerFileError('vectorTiles');
  }
  const bounds: Bounds = [header.minLon, header.minLat, header.maxLon, header.maxLat];
  if (!isValidExtent(bounds) || minZoom > maxZoom || maxZoom > MAX_ZOOM) throw createLayerFileError('damaged');
  return {
    tileFormat: 'vector',
    bounds,
    minZoom,
    maxZoom,
    meanTileBytes: numTileContents > 0 ? Math.round(tileDataLength / numTileContents) : TYPICAL_TILE_BYTES,
    attribution: convertAttributionToText(String(metadata.attribution ?? '')),
  };
}

/**
 * Puts the vector PMTiles file at `path` into `directory` without unpacking it. A temporary file is linked. Any other
 * is copied, since its owner may overwrite it.
 */
export async function storeVectorArchive(
  { path, isTemporary }: { path: string; isTemporary?: boolean },
  directory: string,
): Promise<TileSet & { attribution: string }> {
  const tileSet = await parseLayerFile(() => describeVectorArchive(path));
  const storedPath = join(directory, VECTOR_ARCHIVE_NAME);
  if (isTemporary) {
    await link(path, storedPath);
  } else {
    assertFreeSpace(directory, (await stat(path)).size);
    await copyFile(path, storedPath, constants.COPYFILE_FICLONE);
  }
  return tileSet;
}

/** Returns a function that reads a tile as it is stored, which is usually gzipped. */
export function openVectorArchive(directory: string): (tile: TileAddress) => Promise<Buffer | null> {
  const source = createFileSource(join(directory, VECTOR_ARCHIVE_NAME));
  // The cache decompresses directories with its own default, so only tiles pass through unchanged.
  const archive = new PMTiles(source, new ResolvedValueCache(), async (bytes) => bytes);
  return async ({ zoom, x, y }) => {
    if (zoom > MAX_ZOOM || Math.max(x, y) >= 2 ** zoom) return null;
    const tile = await archive.getZxy(zoom, x, y);
    return tile ? Buffer.from(tile.data) : null;
  };
}
