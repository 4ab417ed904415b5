import type { Position } from 'geojson';

import { projectToWorld } from '../geometry/webMercator.ts';

// A height tile covers one XYZ tile. Each of its cells, in row order, holds the highest value in that cell as a
// little-endian int16.
export const HEIGHT_TILE_ZOOM = 15;
/** Cells along each side. A cell is 4.8 m wide at 60°N. */
export const HEIGHT_TILE_SIZE = 128;
export const HEIGHT_TILE_BYTES = Int16Array.BYTES_PER_ELEMENT * HEIGHT_TILE_SIZE ** 2;

const STEPS_PER_METRE = 4;
const NO_DATA = -32768;

/** Replaces `{z}/{x}/{y}` in a layer's URL or path template. */
export function getHeightTileName({ x, y }: { x: number; y: number }): string {
  return `heights/${x}/${y}`;
}

export function locateHeightCell(position: Position): { tileName: string; cellIndex: number } {
  const [column, row] = projectToWorld(position).map((coordinate) =>
    Math.floor(coordinate * 2 ** HEIGHT_TILE_ZOOM * HEIGHT_TILE_SIZE),
  );
  return {
    tileName: getHeightTileName({ x: Math.floor(column / HEIGHT_TILE_SIZE), y: Math.floor(row / HEIGHT_TILE_SIZE) }),
    cellIndex: (row % HEIGHT_TILE_SIZE) * HEIGHT_TILE_SIZE + (column % HEIGHT_TILE_SIZE),
  };
}

/** A value that is not finite means no data. */
export function encodeHeightTile(heightsM: Float32Array): Uint8Array {
  const steps = Int16Array.from(heightsM, (heightM) =>
    Number.isFinite(heightM) ? Math.round(heightM * STEPS_PER_METRE) : NO_DATA,
  );
  return new Uint8Array(steps.buffer);
}

export function decodeHeightM({ buffer, byteOffset, byteLength }: Uint8Array, cellIndex: number): number | null {
  const steps = new DataView(buffer, byteOffset, byteLength).getInt16(Int16Array.BYTES_PER_ELEMENT * cellIndex, true);
  return steps === NO_DATA ? null : steps / STEPS_PER_METRE;
}
