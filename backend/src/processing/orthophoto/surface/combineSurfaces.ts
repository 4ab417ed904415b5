import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { fillGridGaps, type Grid, sampleGrid, shareGrid, smoothGrid } from '../math/grid.ts';
import { createPointIndex, type Point } from '../math/pointIndex.ts';

/** The share of measured nodes is taken over squares of this many nodes a side, and then smoothed. */
const COVERAGE_CELL_NODES = 8;
/** Below the first coverage the tie-point surface is drawn, and from the second the dense one. */
const COVERAGE_RANGE = [0.6, 0.85];
/** Seen more obliquely than this from the nearest camera, a small error at a crown's edge tears the crown. */
const VIEW_TANGENT_RANGE = [0.24, 0.32];
const TRANSITION_CELL_COUNT = 3;
/** Where less is measured, the gaps are too wide to interpolate. */
const MIN_EXPORT_COVERAGE = 0.4;

interface CombinedSurfaces {
  /** The dense surface with its narrow gaps filled; NaN elsewhere. */
  measuredSurface: Grid;
  /** Complete: a noisy surface makes a worse picture than a smooth one, so tie points replace the doubtful parts. */
  drawnSurface: Grid;
  /** The dense surface's share in `drawnSurface`. */
  denseWeights: Grid;
}

function measureCoverage({ minX, minY, spacing, columnCount, rowCount, values }: Grid): Grid {
  const size = COVERAGE_CELL_NODES;
  const [coarseColumnCount, coarseRowCount] = [Math.ceil(columnCount / size) + 1, Math.ceil(rowCount / size) + 1];
  const shares = new Float32Array(coarseColumnCount * coarseRowCount);
  for (let row = 0, node = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++, node++) {
      if (!Number.isNaN(values[node]))
        shares[((row / size) | 0) * coarseColumnCount + ((column / size) | 0)] += 1 / size ** 2;
    }
  }
  const offset = (spacing * (size - 1)) / 2;
  const coverage = {
    minX: minX + offset,
    minY: minY + offset,
    spacing: size * spacing,
    columnCount: coarseColumnCount,
    rowCount: coarseRowCount,
    values: shares,
  };
  smoothGrid(coverage);
  return coverage;
}

function calculateRamp(value: number, [start, end]: number[]): number {
  return clampValue((value - start) / (end - start), 0, 1);
}

function calculateDenseWeights(coverage: Grid, nadirs: Point[], flightHeightM: number): Grid {
  const { minX, minY, spacing, columnCount } = coverage;
  const pointIndex = createPointIndex(nadirs);
  const values = coverage.values.map((share, node) => {
    const [x, y] = [minX + (node % columnCount) * spacing, minY + Math.floor(node / columnCount) * spacing];
    const [nadirX, nadirY] = nadirs[pointIndex.neighbors(x, y, 1)[0]];
    const viewTangent = Math.hypot(x - nadirX, y - nadirY) / flightHeightM;
    return calculateRamp(share, COVERAGE_RANGE) * (1 - calculateRamp(viewTangent, VIEW_TANGENT_RANGE));
  });
  // The two surfaces differ by metres at a crown's edge, so the change between them is gradual and lies on well-measured ground.
  const weights = { ...coverage, values };
  for (let pass = 0; pass < TRANSITION_CELL_COUNT; pass++) {
    weights.values = weights.values.map((value, node, all) =>
      Math.min(
        value,
        all[node - 1] ?? 0,
        all[node + 1] ?? 0,
        all[node - columnCount] ?? 0,
        all[node + columnCount] ?? 0,
      ),
    );
  }
  for (let pass = 0; pass < TRANSITION_CELL_COUNT; pass++) smoothGrid(weights);
  return weights;
}

export function combineSurfaces(
  dense: Grid,
  tiePointSurface: Grid,
  nadirs: Point[],
  flightHeightM: number,
): CombinedSurfaces {
  const { minX, minY, spacing, columnCount, rowCount } = dense;
  const coverage = measureCoverage(dense);
  const weights = calculateDenseWeights(coverage, nadirs, flightHeightM);
  const measuredSurface = shareGrid(dense);
  fillGridGaps(measuredSurface);
  const drawnSurface = shareGrid(measuredSurface);
  for (let row = 0, node = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++, node++) {
      const x = minX + column * spacing;
      const y = minY + row * spacing;
      const share = sampleGrid(coverage, x, y);
      const weight = sampleGrid(weights, x, y);
      drawnSurface.values[node] = weight * drawnSurface.values[node] + (1 - weight) * sampleGrid(tiePointSurface, x, y);
      if (share < MIN_EXPORT_COVERAGE) measuredSurface.values[node] = NaN;
    }
  }
  return { measuredSurface, drawnSurface, denseWeights: shareGrid(weights) };
}
