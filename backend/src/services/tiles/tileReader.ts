import { LRUCache } from 'lru-cache';
import { readFile as readFileWithCallback } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { promisify } from 'node:util';

import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';

import { ignoreMissingFile } from '../../platform/dataDirectories.ts';
import { openVectorArchive, VECTOR_ARCHIVE_NAME } from '../../processing/raster/archives/vectorArchive.ts';
import { openHeightRaster } from '../../processing/raster/heights/heightRaster.ts';
import { renderHeightTile } from '../../processing/raster/heights/renderHeightTile.ts';
import { findStoredAncestor, overzoomTile } from '../../processing/raster/tiles/overzoomTile.ts';
import { getTilePath } from '../../processing/raster/tiles/tileFiles.ts';
import type { ServerContext } from '../serverContext.ts';
import { openRemoteSource, REMOTE_SOURCE_NAME } from './remoteSource.ts';

interface TileSource {
  type: 'files' | 'vector' | 'remote';
  /** Resolves to null where the layer is empty. Rejects with ENOENT when its files have been removed. */
  readTile: (tile: TileAddress) => Promise<Buffer | null>;
}

/** Reads from the first of `directories` that exists. Resolves to null when none does. */
type TileReader = (
  directories: string[],
  tile: TileAddress,
) => Promise<{ type: TileSource['type']; bytes: Buffer | null } | null>;

const MAX_OPEN_SOURCE_COUNT = 1000;

// For small files the callback form costs much less than fs/promises, which creates a FileHandle.
const readFile = promisify(readFileWithCallback);

async function readTileFile(directory: string, tile: TileAddress): Promise<Buffer | null> {
  const bytes = await readFile(getTilePath(directory, tile)).catch(ignoreMissingFile);
  if (bytes) return bytes;
  const ancestor = findStoredAncestor(tile, await readdir(directory));
  const ancestorBytes = ancestor && (await readFile(getTilePath(directory, ancestor)).catch(ignoreMissingFile));
  return ancestor && ancestorBytes && overzoomTile(tile, ancestor, ancestorBytes);
}

async function openTileSource(context: ServerContext, directory: string): Promise<TileSource> {
  const names = await readdir(directory);
  if (names.includes(VECTOR_ARCHIVE_NAME)) return { type: 'vector', readTile: openVectorArchive(directory) };
  if (names.includes(REMOTE_SOURCE_NAME))
    return { type: 'remote', readTile: await openRemoteSource(context, directory) };
  return { type: 'files', readTile: (tile) => readTileFile(directory, tile) };
}

/** Resolves to null when none of `directories` holds heights. */
export async function readHeightTile(
  directories: string[],
  tile: Omit<TileAddress, 'zoom'>,
): Promise<Uint8Array | null> {
  for (const directory of directories) {
    try {
      return await renderHeightTile(openHeightRaster(directory, new Map()), tile);
    } catch (error) {
      ignoreMissingFile(error as NodeJS.ErrnoException);
    }
  }
  return null;
}

export function createTileReader(context: ServerContext): TileReader {
  const sourceByDirectory = new LRUCache<string, TileSource>({
    max: MAX_OPEN_SOURCE_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: (directory): Promise<TileSource> => openTileSource(context, directory),
  });
  return async (directories, tile) => {
    const knownDirectory = directories.find((directory) => sourceByDirectory.has(directory));
    for (const directory of knownDirectory ? [knownDirectory] : directories) {
      try {
        const { type, readTile } = await sourceByDirectory.forceFetch(directory);
        return { type, bytes: await readTile(tile) };
      } catch (error) {
        ignoreMissingFile(error as NodeJS.ErrnoException);
        if (directory === knownDirectory) sourceByDirectory.delete(directory);
      }
    }
    return null;
  };
}
