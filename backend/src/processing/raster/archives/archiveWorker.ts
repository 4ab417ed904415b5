import sharp from 'sharp';

import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';

import { parseLayerFile, createLayerFileError } from '../layerFileError.ts';
import { writeEncodedTile, writeTile } from '../tiles/tileFiles.ts';
import { openMbtiles } from './openMbtiles.ts';
import { openPmtiles } from './openPmtiles.ts';
import { type ArchiveTile, type TileArchive } from './tileArchive.ts';

export interface ArchiveSource {
  path: string;
  format: 'mbtiles' | 'pmtiles';
  scratchDirectory: string;
}

const BATCH_TILE_COUNT = 200;
const MAX_ZOOM = 23;
const SERVED_FORMATS = ['png', 'jpeg', 'webp'];
const DECODER_OPTIONS = { limitInputPixels: 4096 ** 2 };

let archive: TileArchive;

/** A tile of 512 px or more becomes the four tiles of the next zoom, so that no detail is lost. */
async function writeResizedTile(directory: string, { tile, bytes }: ArchiveTile, widthPx: number): Promise<void> {
  const scale = widthPx >= 2 * TILE_SIZE_PX ? 2 : 1;
  for (let part = 0; part < scale ** 2; part++) {
    const [partX, partY] = [part % scale, Math.floor(part / scale)];
    const rgba = await parseLayerFile(() =>
      sharp(bytes, DECODER_OPTIONS)
        .resize(scale * TILE_SIZE_PX, scale * TILE_SIZE_PX, { fit: 'fill' })
        .extract({ left: partX * TILE_SIZE_PX, top: partY * TILE_SIZE_PX, width: TILE_SIZE_PX, height: TILE_SIZE_PX })
        .ensureAlpha()
        .raw()
        .toBuffer(),
    );
    await writeTile(
      directory,
      { zoom: tile.zoom + scale - 1, x: tile.x * scale + partX, y: tile.y * scale + partY },
      rgba,
    );
  }
}

async function storeTile(directory: string, { tile, bytes }: ArchiveTile): Promise<void> {
  if (!Number.isInteger(tile.zoom) || tile.zoom < 0 || tile.zoom > MAX_ZOOM) throw createLayerFileError('damaged');
  // Some writers store empty tiles, or tiles beyond the edge of the world.
  const isInsideWorld = [tile.x, tile.y].every(
    (index) => Number.isInteger(index) && index >= 0 && index < 2 ** tile.zoom,
  );
  if (!isInsideWorld || !bytes?.length) return;
  // Only vector tiles are stored gzipped.
  if (bytes[0] === 0x1f && bytes[1] === 0x8b) throw createLayerFileError('vectorTiles');
  const { format, width, height } = await parseLayerFile(() => sharp(bytes, DECODER_OPTIONS).metadata());
  const isServable = SERVED_FORMATS.includes(format) && width === TILE_SIZE_PX && height === TILE_SIZE_PX;
  if (isServable) writeEncodedTile(directory, tile, bytes);
  else await writeResizedTile(directory, { tile, bytes }, width);
}

/** Opens the archive that this thread's later extractTileBatch calls read. */
export async function openArchive({
  path,
  format,
  scratchDirectory,
}: ArchiveSource): Promise<Omit<TileArchive, 'tiles'>> {
  archive = await parseLayerFile(() =>
    format === 'mbtiles' ? openMbtiles(path, scratchDirectory) : openPmtiles(path),
  );
  return { tileCount: archive.tileCount, attribution: archive.attribution };
}

/** Writes the next tiles into `directory`, and returns their number: 0 at the end of the archive. */
export async function extractTileBatch(directory: string): Promise<number> {
  let tileCount = 0;
  for (; tileCount < BATCH_TILE_COUNT; tileCount++) {
    const next = await parseLayerFile(() => archive.tiles.next());
    if (next.done) break;
    await storeTile(directory, next.value);
  }
  return tileCount;
}
