import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { DAY_MS } from '../../platform/durations.ts';
import { type BlockCache, openHeightRaster } from '../raster/heights/heightRaster.ts';
import { type HeightWindow, readHeightWindow } from './heightWindow.ts';

/** A dated height raster: a scan, a flight's canopy, or terrain. */
export interface HeightSource {
  directory: string;
  bounds: Bounds;
  acquiredAt: string;
}

export function createSourceReader(): (source: HeightSource, window: HeightWindow) => Float32Array {
  const cache: BlockCache = new Map();
  return ({ directory }, window) => readHeightWindow(openHeightRaster(directory, cache), window);
}

export function calculateElapsedYears(earlierAt: string, laterAt: string): number {
  return Math.abs(Date.parse(laterAt) - Date.parse(earlierAt)) / (365 * DAY_MS);
}
