import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

import { TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';
import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';

const RAW_TILE = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4 } as const;
const WEBP_OPTIONS = { quality: 85, effort: 2 };

export function getTilePath(directory: string, { zoom, x, y }: TileAddress): string {
  return join(directory, `${zoom}/${x}/${y}`);
}

export function writeEncodedTile(directory: string, tile: TileAddress, imageBytes: Uint8Array): void {
  const path = getTilePath(directory, tile);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, imageBytes);
}

export function isTransparent(rgba: Uint8Array): boolean {
  for (let index = 3; index < rgba.length; index += 4) if (rgba[index] !== 0) return false;
  return true;
}

/** Stores `rgba`, which has straight alpha, as WebP. A fully transparent tile gets no file. */
export async function writeTile(directory: string, tile: TileAddress, rgba: Uint8Array): Promise<void> {
  if (isTransparent(rgba)) return;
  writeEncodedTile(directory, tile, await sharp(rgba, { raw: RAW_TILE }).webp(WEBP_OPTIONS).toBuffer());
}

/** Omits the entries that are not named by a zoom, column or row, such as the pixel file. */
export function parseIndices(directoryEntries: readonly string[]): number[] {
  return directoryEntries.map(Number).filter(Number.isInteger);
}

function listIndices(directory: string): number[] {
  return parseIndices(readdirSync(directory));
}

export function listStoredZooms(directory: string): number[] {
  return listIndices(directory);
}

export function* iterateStoredTiles(directory: string, zoom: number): Generator<TileAddress> {
  for (const x of listIndices(join(directory, `${zoom}`))) {
    for (const y of listIndices(join(directory, `${zoom}/${x}`))) yield { zoom, x, y };
  }
}
