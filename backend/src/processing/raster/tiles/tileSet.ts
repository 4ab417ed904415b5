import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

export type TileSet = Pick<MapLayer, 'bounds' | 'minZoom' | 'maxZoom' | 'meanTileBytes' | 'tileFormat' | 'terrain'>;

/** Stands for meanTileBytes where the tiles cannot be measured. */
export const TYPICAL_TILE_BYTES = 20_000;

export function isValidExtent([west, south, east, north]: readonly number[]): boolean {
  return west >= -180 && west < east && east <= 180 && south >= -90 && south < north && north <= 90;
}

export interface TilingControl {
  signal?: AbortSignal;
  /** Receives the finished share of the work, in [0, 1]. */
  onProgress?: (fraction: number) => void;
}

/** Maps the progress of one stage onto [startFraction, endFraction] of `control`. */
export function createStageControl(control: TilingControl, startFraction: number, endFraction: number): TilingControl {
  return {
    signal: control.signal,
    onProgress: (fraction) => control.onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}
