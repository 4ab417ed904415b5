import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { getVolumeDate } from './cuttingHistory.ts';
import { partitionGeometry } from './partitionGeometry.ts';

/** A part of a compartment that has one history. Tracking cells makes a total independent of where it is split. */
export interface TimberCell {
  /** Null for the whole compartment. */
  geometry: AreaGeometry | null;
  /** Share of the compartment's area. */
  areaRatio: number;
  volumeM3Ha: number;
  growthM3Ha: number;
  growthStart: string | null;
  /** The seasons since growthStart that volumeM3Ha includes. */
  seasonCount: number;
  lastFelling: Action | null;
}

/** The sum of `field` per hectare of the whole compartment. */
export function sumCells(cells: readonly TimberCell[], field: 'volumeM3Ha' | 'growthM3Ha'): number {
  return cells.reduce((sum, cell) => sum + cell[field] * cell.areaRatio, 0);
}

export function partitionCells(
  cells: readonly TimberCell[],
  mask: AreaGeometry,
  compartment: Compartment,
): Record<'inside' | 'outside', TimberCell[]> {
  const result: Record<'inside' | 'outside', TimberCell[]> = { inside: [], outside: [] };
  for (const cell of cells) {
    const { inside, outside, insideRatio } = partitionGeometry(cell.geometry ?? compartment.geometry, mask);
    if (inside) result.inside.push({ ...cell, geometry: inside, areaRatio: cell.areaRatio * insideRatio });
    if (outside) result.outside.push({ ...cell, geometry: outside, areaRatio: cell.areaRatio * (1 - insideRatio) });
  }
  return result;
}

/** The cells at the time of the measurement. Their volume sums to the compartment's, whatever its zones hold. */
export function createMeasuredCells(compartment: Compartment): TimberCell[] {
  const volumeM3Ha = compartment.volumeM3Ha ?? 0;
  const wholeCell: TimberCell = {
    geometry: null,
    areaRatio: 1,
    volumeM3Ha,
    growthM3Ha: compartment.growthM3Ha ?? 0,
    growthStart: getVolumeDate(compartment),
    seasonCount: 0,
    lastFelling: null,
  };
  const cells: TimberCell[] = [];
  let remainder = [wholeCell];
  for (const zone of compartment.volumeZones) {
    const { inside, outside } = partitionCells(remainder, zone.geometry, compartment);
    cells.push(...inside.map((cell) => ({ ...cell, volumeM3Ha: zone.volumeM3Ha })));
    remainder = outside;
  }
  if (cells.length === 0) return [wholeCell];
  const remainderM3Ha = Math.max(0, volumeM3Ha - sumCells(cells, 'volumeM3Ha'));
  cells.push(...remainder.map((cell) => ({ ...cell, volumeM3Ha: remainderM3Ha / cell.areaRatio })));
  const sumM3Ha = sumCells(cells, 'volumeM3Ha');
  if (sumM3Ha === 0) return [wholeCell];
  return cells.map((cell) => ({ ...cell, volumeM3Ha: (cell.volumeM3Ha * volumeM3Ha) / sumM3Ha }));
}
