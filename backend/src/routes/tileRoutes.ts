import { Router } from 'express';
import { readFile as readFileWithCallback } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { promisify } from 'node:util';

import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';

import { getMember } from '../middleware/authentication.ts';
import { getVersionDirectory } from '../services/layers/layerFiles.ts';
import { createLayerNotFoundError } from '../services/layers/teamLayers.ts';
import { findStoredAncestor, overzoomTile } from '../processing/raster/tiles/overzoomTile.ts';
import { getTilePath } from '../processing/raster/tiles/tileFiles.ts';
import type { ServerContext } from '../services/serverContext.ts';

// The patterns keep the parameters, which become path segments, inside the team's directory.
const NAME_PATTERN = /^[\w-]{1,64}$/;
const INDEX_PATTERN = /^\d{1,9}$/;
/** Tile files have no extension, and these formats differ in their first byte. */
const CONTENT_TYPE_BY_FIRST_BYTE: Record<number, string> = {
  0x52: 'image/webp',
  0x89: 'image/png',
  0xff: 'image/jpeg',
};

// For small files the callback form costs much less than fs/promises, which creates a FileHandle.
const readFile = promisify(readFileWithCallback);

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** Resolves to null where the layer is empty, and to undefined when `directory` does not exist. */
async function readTile(directory: string, tile: TileAddress): Promise<Buffer | null | undefined> {
  const bytes = await readFile(getTilePath(directory, tile)).catch(ignoreMissingFile);
  if (bytes) return bytes;
  const entries = await readdir(directory).catch(ignoreMissingFile);
  if (!entries) return undefined;
  const ancestor = findStoredAncestor(tile, entries);
  const ancestorBytes = ancestor && (await readFile(getTilePath(directory, ancestor)).catch(ignoreMissingFile));
  return ancestor && ancestorBytes && overzoomTile(tile, ancestor, ancestorBytes);
}

export function createTileRoutes({ settings }: ServerContext): Router {
  return Router().get('/tiles/:layerId/:dataVersion/:zoom/:x/:y', async (request, response) => {
    const { layerId, dataVersion, zoom, x, y } = request.params;
    const isWellFormed =
      [layerId, dataVersion].every((name) => NAME_PATTERN.test(name)) &&
      [zoom, x, y].every((index) => INDEX_PATTERN.test(index));
    if (!isWellFormed) throw createLayerNotFoundError();

    for (const teamId of [getMember(request).teamId, null]) {
      const directory = getVersionDirectory(settings.dataDirectory, { teamId, layerId, dataVersion });
      const bytes = await readTile(directory, { zoom: Number(zoom), x: Number(x), y: Number(y) });
      if (bytes === undefined) continue;
      response.setHeader('Cache-Control', 'private, max-age=31536000, immutable');
      if (bytes) response.setHeader('Content-Type', CONTENT_TYPE_BY_FIRST_BYTE[bytes[0]]).end(bytes);
      else response.status(204).end();
      return;
    }
    throw createLayerNotFoundError();
  });
}
