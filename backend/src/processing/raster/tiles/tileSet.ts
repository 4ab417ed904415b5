import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

export type TileSet = Pick<MapLayer, 'bounds' | 'minZoom' | 'maxZoom' | 'meanTileBytes'>;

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
