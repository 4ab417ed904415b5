// A tile is 256 × 256 RGBA pixels, row by row.
export const ROW_BYTES = 1024;
export const TILE_BYTES = 256 * ROW_BYTES;
