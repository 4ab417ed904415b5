import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';

import { calculateTileRange } from '@latvus/domain/geometry/webMercator.ts';
import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from '../../platform/HttpError.ts';
import { type TileSet, TYPICAL_TILE_BYTES } from '../../processing/raster/tiles/tileSet.ts';
import type { ServerContext } from '../serverContext.ts';
import { fetchRemoteTile, type RemoteEndpoint, RemoteTileError, RemoteTimeoutError } from './fetchRemoteTile.ts';
import { openTileCache } from './tileCache.ts';

interface RemoteSource extends RemoteEndpoint, Pick<TileSet, 'bounds' | 'minZoom' | 'maxZoom'> {
  maxCacheBytes: number;
}

export const REMOTE_SOURCE_NAME = 'source.json';
export const REMOTE_CACHE_NAME = 'cache';

const CONCURRENT_REQUEST_COUNT = 8;
const TILE_LIFETIME_MS = 30 * 24 * 3_600_000;
/** Short, because a misconfigured server answers 404 too. */
const EMPTY_TILE_LIFETIME_MS = 10 * 60_000;

function createUnavailableError(): HttpError {
  return new HttpError(502, 'tileSourceUnavailable', createMessage('layerRules:sourceUnavailable'));
}

/** Checks that `source` sends a tile at the centre of its bounds, and stores its settings in the new `directory`. */
export async function storeRemoteSource(source: RemoteSource, directory: string): Promise<TileSet> {
  const { bounds, minZoom, maxZoom } = source;
  const { minX, minY, maxX, maxY } = calculateTileRange(bounds, minZoom);
  const tile = { zoom: minZoom, x: (minX + maxX) >> 1, y: (minY + maxY) >> 1 };
  const failure = await fetchRemoteTile(source, tile).then(
    (bytes) => (bytes ? null : 'it has no such tile'),
    (error: RemoteTileError) => error.message,
  );
  if (failure) {
    throw new Error(
      `The source did not send tile ${minZoom}/${tile.x}/${tile.y}: ${failure}. Check --url, the key, --bounds and --min-zoom.`,
    );
  }
  await mkdir(join(directory, REMOTE_CACHE_NAME), { recursive: true });
  await writeFile(join(directory, REMOTE_SOURCE_NAME), JSON.stringify(source), { mode: 0o600 });
  return { bounds, minZoom, maxZoom, meanTileBytes: TYPICAL_TILE_BYTES };
}

/** Returns a function that reads a tile from the cache or else from the source. An expired tile is served while it is renewed. */
export async function openRemoteSource(
  { logger, clock }: ServerContext,
  directory: string,
): Promise<(tile: TileAddress) => Promise<Buffer | null>> {
  const readSource = async (): Promise<RemoteSource> =>
    JSON.parse(await readFile(join(directory, REMOTE_SOURCE_NAME), 'utf8'));
  const { bounds, minZoom, maxZoom, maxCacheBytes } = await readSource();
  // A backup leaves the cache out.
  await mkdir(join(directory, REMOTE_CACHE_NAME), { recursive: true });
  const cache = openTileCache(join(directory, REMOTE_CACHE_NAME), maxCacheBytes);
  const runLimited = pLimit(CONCURRENT_REQUEST_COUNT);
  const requestByName = new Map<string, Promise<Buffer | null>>();
  let hasTimedOut = false;

  async function storeReply(name: string, request: Promise<Buffer | null>, hasCachedImage: boolean): Promise<void> {
    try {
      const bytes = await request;
      hasTimedOut = false;
      if (bytes || !hasCachedImage) await cache.writeEntry(name, bytes ?? Buffer.alloc(0));
    } catch (error) {
      hasTimedOut = error instanceof RemoteTimeoutError;
      logger.warn({ directory, tile: name, reason: (error as Error).message }, 'caching a remote tile failed');
    } finally {
      requestByName.delete(name);
    }
  }

  function requestTile(name: string, tile: TileAddress, hasCachedImage: boolean): Promise<Buffer | null> {
    let request = requestByName.get(name);
    if (!request) {
      // Reading the settings again ends the requests of a source that another process has removed.
      request = readSource().then((source) => fetchRemoteTile(source, tile, runLimited));
      requestByName.set(name, request);
      void storeReply(name, request, hasCachedImage);
    }
    return request;
  }

  return async (tile) => {
    const { zoom, x, y } = tile;
    const { minX, minY, maxX, maxY } = calculateTileRange(bounds, zoom);
    if (zoom < minZoom || zoom > maxZoom || x < minX || x > maxX || y < minY || y > maxY) return null;
    const name = `${zoom}-${x}-${y}`;
    const entry = await cache.readEntry(name);
    const ageMs = entry ? clock.now().getTime() - entry.writtenAtMs : Infinity;
    if (entry?.bytes.length) {
      if (ageMs > TILE_LIFETIME_MS) void requestTile(name, tile, true);
      return entry.bytes;
    }
    if (ageMs < EMPTY_TILE_LIFETIME_MS) return null;
    const request = requestTile(name, tile, false);
    // A phone has few connections, so waiting for a silent source would also hold up cached tiles and other layers.
    if (hasTimedOut) throw createUnavailableError();
    return request.catch((error: unknown) => {
      throw error instanceof RemoteTileError ? createUnavailableError() : error;
    });
  };
}
