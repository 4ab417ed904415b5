import sharp from 'sharp';

import { EQUATOR_LENGTH_M } from '@latvus/domain/geometry/webMercator.ts';
import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';

/** Both members may hold the operator's key, so neither may reach a log, an error or a record. */
export interface RemoteEndpoint {
  urlTemplate: string;
  headers: Record<string, string>;
}

/** Its message never quotes the request or the reply, which can echo the key. */
export class RemoteTileError extends Error {}
export class RemoteTimeoutError extends RemoteTileError {}

const TIMEOUT_MS = 15_000;
const MAX_TILE_BYTES = 4 * 1024 ** 2;
const IMAGE_FORMATS = ['png', 'jpeg', 'webp'];
const EMPTY_STATUSES = [204, 404];

/** Fills the XYZ, TMS, WMTS and WMS placeholders of `urlTemplate`. */
export function formatTileUrl(urlTemplate: string, { zoom, x, y }: TileAddress): string {
  const tileCount = 2 ** zoom;
  const bbox = [x, tileCount - 1 - y, x + 1, tileCount - y].map(
    (index) => (index / tileCount - 0.5) * EQUATOR_LENGTH_M,
  );
  const valueByName = new Map<string, number | string>(
    Object.entries({
      z: zoom,
      x,
      y,
      '-y': tileCount - 1 - y,
      tilematrix: zoom,
      tilecol: x,
      tilerow: y,
      'bbox-epsg-3857': bbox.join(),
    }),
  );
  return urlTemplate.replace(/\{([^{}]+)\}/g, (placeholder, name: string) =>
    String(valueByName.get(name.toLowerCase()) ?? placeholder),
  );
}

async function readBody({ body }: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_TILE_BYTES) throw new RemoteTileError(`the reply exceeds ${MAX_TILE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function requestTile(
  { urlTemplate, headers }: RemoteEndpoint,
  tile: TileAddress,
  signal: AbortSignal,
): Promise<Buffer | null> {
  // Following a redirect would send the key to a host that the operator did not name.
  const response = await fetch(formatTileUrl(urlTemplate, tile), { headers, signal, redirect: 'manual' });
  const bytes = await readBody(response);
  // WMTS reports a tile outside a layer's limits as an exception.
  if (EMPTY_STATUSES.includes(response.status) || (response.status === 400 && bytes.includes('TileOutOfRange')))
    return null;
  if (response.status !== 200) throw new RemoteTileError(`HTTP status ${response.status}`);
  // WMS sends its exceptions with status 200.
  const format =
    bytes.length > 0 &&
    (
      await sharp(bytes)
        .metadata()
        .catch(() => null)
    )?.format;
  if (!format || !IMAGE_FORMATS.includes(format))
    throw new RemoteTileError('the reply is not a PNG, JPEG or WebP image');
  return bytes;
}

/** Resolves to null where the source has no tile. Time spent waiting in `runLimited` counts towards the timeout. */
export async function fetchRemoteTile(
  endpoint: RemoteEndpoint,
  tile: TileAddress,
  runLimited = (request: () => Promise<Buffer | null>): Promise<Buffer | null> => request(),
): Promise<Buffer | null> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  try {
    return await runLimited(() => requestTile(endpoint, tile, signal));
  } catch (error) {
    if (error instanceof RemoteTileError) throw error;
    if (signal.aborted) throw new RemoteTimeoutError(`no reply within ${TIMEOUT_MS} ms`);
    const { name, cause } = error as Error & { cause?: NodeJS.ErrnoException };
    throw new RemoteTileError(cause?.code ?? name);
  }
}
