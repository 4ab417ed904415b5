import { Router } from 'express';
import { readFile as readFileWithCallback } from 'node:fs';
import { stat } from 'node:fs/promises';
import { promisify } from 'node:util';

import { getMember } from '../middleware/authentication.ts';
import { getVersionDirectory } from '../raster/layerFiles.ts';
import { createLayerNotFoundError } from '../raster/teamLayers.ts';
import { getTilePath } from '../raster/tiles/tileFiles.ts';
import type { ServerContext } from '../serverContext.ts';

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

export function createTileRoutes({ settings }: ServerContext): Router {
  return Router().get('/tiles/:layerId/:dataVersion/:zoom/:x/:y', async (request, response) => {
    const { layerId, dataVersion, zoom, x, y } = request.params;
    const isWellFormed =
      [layerId, dataVersion].every((name) => NAME_PATTERN.test(name)) &&
      [zoom, x, y].every((index) => INDEX_PATTERN.test(index));
    if (!isWellFormed) throw createLayerNotFoundError();

    for (const teamId of [getMember(request).teamId, null]) {
      const directory = getVersionDirectory(settings.dataDirectory, { teamId, layerId, dataVersion });
      const tilePath = getTilePath(directory, { zoom: Number(zoom), x: Number(x), y: Number(y) });
      const bytes = await readFile(tilePath).catch(ignoreMissingFile);
      if (!bytes && !(await stat(directory).catch(ignoreMissingFile))) continue;
      response.setHeader('Cache-Control', 'private, max-age=31536000, immutable');
      if (bytes) response.setHeader('Content-Type', CONTENT_TYPE_BY_FIRST_BYTE[bytes[0]]).end(bytes);
      else response.status(204).end();
      return;
    }
    throw createLayerNotFoundError();
  });
}
