import { blurGrid, type Grid, mapGrid, sampleGrid, smoothGrid } from '../math/grid.ts';
import { getWindowColumn, getWindowRow, type GridWindow } from '../math/gridWindow.ts';
import { RIM_DEPTH_NODES } from '../mosaic/occlusion.ts';
import { MAX_COST } from './compareViews.ts';
import { type CostField, getCostIndex, getViewCost, listViewCosts } from './costField.ts';

export const MIN_GAP_DEPTH_M = 2;
/** More oblique photos seldom see through a gap. */
const VOTING_VIEW_COUNT = 4;
/** Photos agree this well on any height of a plain surface, so a lower cost is no evidence for the ground. */
const NOISE_COST = 30;
/** The ground must have this much less cost than the top surface where the photos agree on neither. */
const MIN_GROUND_ADVANTAGE = 5;
/** Where the photos agree on the crowns around a node, the node needs this share of that agreement to be one of them. */
const CROWN_AGREEMENT_SHARE = 0.5;
const CROWN_RADIUS_NODES = 8;

/** By how much the photos agree better on the ground that they would see through a node of the top surface than on the node. */
function measureGroundAdvantage(field: CostField, column: number, row: number, depthM: number): number {
  const { minX, minY, spacing, columnCount, values } = field.top;
  const x = minX + column * spacing;
  const y = minY + row * spacing;
  const z = values[row * columnCount + column] + RIM_DEPTH_NODES * spacing;
  const viewCosts = listViewCosts(field, column, row);
  let sum = 0;
  for (let index = 0; index < VOTING_VIEW_COUNT && index < viewCosts.length; index++) {
    const { view, topCosts } = viewCosts[index];
    const topCost = topCosts[getCostIndex(column, row)];
    const { center } = view.camera;
    const slopeX = (x - center[0]) / (z - center[2]);
    const slopeY = (y - center[1]) / (z - center[2]);
    const descentNodes = (sampleGrid(field.ground, x + slopeX * depthM, y + slopeY * depthM) - z) / spacing;
    const groundColumn = (column + slopeX * descentNodes + 0.5) | 0;
    const groundRow = (row + slopeY * descentNodes + 0.5) | 0;
    const groundCost = getViewCost(field, view, 'groundCosts', groundColumn, groundRow);
    // A view that no other overlaps has no vote.
    if (topCost < MAX_COST && groundCost < MAX_COST) sum += topCost - Math.max(groundCost, NOISE_COST);
  }
  return sum / VOTING_VIEW_COUNT;
}

/**
 * Two photos seldom see the same ground between crowns, so stereo matching spans such gaps. Comparing many photos finds
 * them. `depthsM` is the top surface's height above the ground in `window`, and NaN where no gaps are searched for.
 * A score is positive in a gap.
 */
export function calculateGapScores(field: CostField, window: GridWindow, depthsM: Grid): Grid {
  const advantages = mapGrid(depthsM, (depthM, node) =>
    depthM > MIN_GAP_DEPTH_M
      ? measureGroundAdvantage(field, getWindowColumn(window, node), getWindowRow(window, node), depthM)
      : 0,
  );
  smoothGrid(advantages);
  const crownAgreements = mapGrid(advantages, (advantage) => Math.max(0, -advantage));
  blurGrid(crownAgreements, CROWN_RADIUS_NODES);
  return mapGrid(
    advantages,
    (advantage, node) => advantage + CROWN_AGREEMENT_SHARE * crownAgreements.values[node] - MIN_GROUND_ADVANTAGE,
  );
}
