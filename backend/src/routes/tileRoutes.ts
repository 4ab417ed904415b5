import { type Request, Router } from 'express';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { getMember } from '../middleware/authentication.ts';
import { getTerrainDirectory } from '../processing/raster/heights/heightRaster.ts';
import { getVersionDirectory } from '../services/layers/layerFiles.ts';
import { createLayerNotFoundError } from '../services/layers/teamLayers.ts';
import type { ServerContext } from '../services/serverContext.ts';
import { createTileReader, readHeightTile } from '../services/tiles/tileReader.ts';

// The patterns keep the parameters, which become path segments, inside the team's directory.
const NAME_PATTERN = /^[\w-]{1,64}$/;
const INDEX_PATTERN = /^\d{1,9}$/;
/** Tile files have no extension, and these formats differ in their first byte. */
const CONTENT_TYPE_BY_FIRST_BYTE: Record<number, string> = {
  0x52: 'image/webp',
  0x89: 'image/png',
  0xff: 'image/jpeg',
};

const VECTOR_CONTENT_TYPE = 'application/vnd.mapbox-vector-tile';
const MAX_VECTOR_TILE_BYTES = 32 * 1024 ** 2;
const GZIP_FIRST_BYTE = 0x1f;
const IMMUTABLE_CACHE_CONTROL = 'private, max-age=31536000, immutable';
/** A remote source changes under one dataVersion, and may lack a tile only for a while. */
const REMOTE_CACHE_CONTROL = 'private, max-age=86400';

function parseIndex(text: string): number {
  if (!INDEX_PATTERN.test(text)) throw createLayerNotFoundError();
  return Number(text);
}

/** The directories that may hold the requested version: the team's and the shared one. */
function listDirectories(
  { settings }: ServerContext,
  request: Request<{ layerId: string; dataVersion: string; sublayer?: string }>,
): string[] {
  const { layerId, dataVersion, sublayer } = request.params;
  const isWellFormed = [layerId, dataVersion].every((name) => NAME_PATTERN.test(name));
  if (!isWellFormed || (sublayer && sublayer !== 'terrain')) throw createLayerNotFoundError();
  const directories = [getMember(request).teamId, null].map((teamId) =>
    getVersionDirectory(settings.dataDirectory, { teamId, layerId, dataVersion }),
  );
  return sublayer ? directories.map(getTerrainDirectory) : directories;
}

export function createTileRoutes(context: ServerContext): Router {
  const readTile = createTileReader(context);
  const router = Router();

  router.get('/tiles/:layerId/:dataVersion{/:sublayer}/heights/:x/:y', async (request, response) => {
    const { x, y } = request.params;
    const bytes = await readHeightTile(listDirectories(context, request), { x: parseIndex(x), y: parseIndex(y) });
    if (!bytes) throw createLayerNotFoundError();
    response.setHeader('Cache-Control', IMMUTABLE_CACHE_CONTROL).type('application/octet-stream').end(bytes);
  });

  return router.get('/tiles/:layerId/:dataVersion{/:sublayer}/:zoom/:x/:y', async (request, response) => {
    const [zoom, x, y] = [request.params.zoom, request.params.x, request.params.y].map(parseIndex);
    const tile = await readTile(listDirectories(context, request), { zoom, x, y });
    if (!tile) throw createLayerNotFoundError();

    const { type, bytes } = tile;
    const remoteCacheControl = bytes ? REMOTE_CACHE_CONTROL : 'no-store';
    response.setHeader('Cache-Control', type === 'remote' ? remoteCacheControl : IMMUTABLE_CACHE_CONTROL);
    if (!bytes) return response.status(204).end();
    if (type !== 'vector') return response.setHeader('Content-Type', CONTENT_TYPE_BY_FIRST_BYTE[bytes[0]]).end(bytes);
    response.vary('Accept-Encoding').setHeader('Content-Type', VECTOR_CONTENT_TYPE);
    if (bytes[0] !== GZIP_FIRST_BYTE) return response.end(bytes);
    if (request.acceptsEncodings('gzip')) return response.setHeader('Content-Encoding', 'gzip').end(bytes);
    return response.end(await promisify(gunzip)(bytes, { maxOutputLength: MAX_VECTOR_TILE_BYTES }));
  });
}
