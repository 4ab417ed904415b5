import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { expect } from 'vitest';

import { projectToWorld } from '@latvus/domain/geometry/webMercator.ts';

import { getTilePath } from '../tiles/tileFiles.ts';

/** The RGBA of the stored tile at `position`, or null where it is transparent or absent. */
export async function readTilePixel(directory: string, position: number[], zoom: number) {
  const [column, row] = projectToWorld(position).map((coordinate) => Math.floor(coordinate * 256 * 2 ** zoom));
  const path = getTilePath(directory, { zoom, x: Math.floor(column / 256), y: Math.floor(row / 256) });
  if (!existsSync(path)) return null;
  const rgba = await sharp(path).ensureAlpha().raw().toBuffer();
  expect(rgba.length).toBe(256 * 256 * 4);
  const offset = 4 * ((row % 256) * 256 + (column % 256));
  return rgba[offset + 3] === 0 ? null : [...rgba.subarray(offset, offset + 4)];
}

/** Matches a colour within the error of lossy WebP: 5 levels a channel. */
export function matchColor(rgba: readonly number[]) {
  return rgba.map((value) => expect.closeTo(value, -1));
}
