import { SQUARE_METRES_PER_HECTARE } from '../geometry/area.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { getGroundPart, isWholeScope } from './actionGround.ts';
import { getCompletionTime, isMeasuredBefore } from './cuttingHistory.ts';
import { countGrowthSeasons } from './growthSeasons.ts';
import { createMeasuredCells, partitionCells, sumCells, type TimberCell } from './timberCells.ts';

/** A cutting after the volume's measurement. Both volumes are per hectare of the whole compartment. */
export interface AppliedCutting {
  action: Action;
  standingM3Ha: number;
  removedM3Ha: number;
}

interface Simulation {
  cells: TimberCell[];
  grownM3Ha: number;
  appliedCuttings: AppliedCutting[];
}

/** Removals are scaled to the action's volume, so a correction needs no write and cannot conflict with a completion. */
function getRemovalM3Ha({ removals, volumeM3 }: Action, compartmentId: string): number {
  const removal = removals?.find((candidate) => candidate.compartmentId === compartmentId);
  if (!removals || !removal?.volumeM3Ha) return 0;
  const weightedSum = removals.reduce((sum, { volumeM3Ha, areaM2 }) => sum + volumeM3Ha * areaM2, 0);
  return (removal.volumeM3Ha * volumeM3 * SQUARE_METRES_PER_HECTARE) / weightedSum;
}

/** Applies growth and `cuttings`, which are in order of completion, to the measured volume, up to `timestamp`. */
export function simulateCuttings(compartment: Compartment, cuttings: readonly Action[], timestamp: string): Simulation {
  let cells = createMeasuredCells(compartment);
  let grownM3Ha = 0;
  const appliedCuttings: AppliedCutting[] = [];

  function applyGrowth(end: string): void {
    for (const cell of cells) {
      if (cell.growthM3Ha === 0) continue;
      const seasonCount = countGrowthSeasons(cell.growthStart, end, compartment.isSouthernHemisphere);
      const incrementM3Ha = cell.growthM3Ha * (seasonCount - cell.seasonCount);
      cell.volumeM3Ha += incrementM3Ha;
      cell.seasonCount = seasonCount;
      grownM3Ha += incrementM3Ha * cell.areaRatio;
    }
  }

  for (const action of cuttings) {
    if (!action.removals) continue;
    const part = isWholeScope(action) ? undefined : getGroundPart(action, compartment);
    if (part === null) continue;
    applyGrowth(getCompletionTime(action));
    const { inside, outside } =
      part && !part.isWhole ? partitionCells(cells, part.geometry, compartment) : { inside: cells, outside: [] };
    cells = [...inside, ...outside];
    const standingM3Ha = sumCells(cells, 'volumeM3Ha');
    const isSubtracted = isMeasuredBefore(compartment, 'volumeEnteredAt', action);
    if (action.type === 'finalFelling') {
      for (const cell of inside) {
        cell.lastFelling = action;
        if (isMeasuredBefore(compartment, 'structureEnteredAt', action)) cell.growthM3Ha = 0;
        if (isSubtracted)
          Object.assign(cell, { volumeM3Ha: 0, growthStart: getCompletionTime(action), seasonCount: 0 });
      }
    } else if (isSubtracted) {
      const removalM3Ha = getRemovalM3Ha(action, compartment.id) * ((part ?? compartment).areaM2 / compartment.areaM2);
      const availableM3Ha = sumCells(inside, 'volumeM3Ha');
      const remainingRatio = removalM3Ha < availableM3Ha ? 1 - removalM3Ha / availableM3Ha : 0;
      let uncutCells = inside;
      for (const { geometry } of compartment.includedAreas.filter(({ actionId }) => actionId === action.id)) {
        const partition = partitionCells(uncutCells, geometry, compartment);
        outside.push(...partition.inside);
        uncutCells = partition.outside;
        cells = [...uncutCells, ...outside];
      }
      for (const cell of uncutCells) cell.volumeM3Ha *= remainingRatio;
    }
    if (isSubtracted)
      appliedCuttings.push({ action, standingM3Ha, removedM3Ha: standingM3Ha - sumCells(cells, 'volumeM3Ha') });
  }
  applyGrowth(timestamp);
  return { cells, grownM3Ha, appliedCuttings };
}
