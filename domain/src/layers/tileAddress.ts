import type { TileRange } from '../geometry/webMercator.ts';

/** XYZ indices: y grows south. */
export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

export function countTiles({ minX, minY, maxX, maxY }: TileRange): number {
  return (maxX - minX + 1) * (maxY - minY + 1);
}

export function* iterateTiles({ minX, minY, maxX, maxY }: TileRange, zoom: number): Generator<TileAddress> {
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) yield { zoom, x, y };
  }
}

export function fillTileTemplate(template: string, tileName: string): string {
  return template.replace('{z}/{x}/{y}', tileName);
}
