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

/** The cells at the time of the measurement. Their volume and growth sum to the compartment's, whatever its zones hold. */
export function createMeasuredCells(compartment: Compartment): TimberCell[] {
  const wholeCell: TimberCell = {
    geometry: null,
    areaRatio: 1,
    volumeM3Ha: compartment.volumeM3Ha ?? 0,
    growthM3Ha: compartment.growthM3Ha ?? 0,
    growthStart: getVolumeDate(compartment),
    seasonCount: 0,
    lastFelling: null,
  };
  const cells: TimberCell[] = [];
  let remainder = [wholeCell];
  for (const zone of compartment.volumeZones) {
    const { inside, outside } = partitionCells(remainder, zone.geometry, compartment);
    cells.push(
      ...inside.map((cell) => ({
        ...cell,
        volumeM3Ha: zone.volumeM3Ha,
        growthM3Ha: cell.growthM3Ha * zone.growthRatio,
      })),
    );
    remainder = outside;
  }
  if (cells.length === 0) return [wholeCell];
  const allCells = [...cells, ...remainder];
  for (const field of ['volumeM3Ha', 'growthM3Ha'] as const) {
    const meanM3Ha = wholeCell[field];
    for (const cell of remainder) cell[field] = Math.max(0, meanM3Ha - sumCells(cells, field)) / cell.areaRatio;
    const sumM3Ha = sumCells(allCells, field);
    for (const cell of allCells) cell[field] = sumM3Ha > 0 ? (cell[field] * meanM3Ha) / sumM3Ha : meanM3Ha;
  }
  return allCells;
}
