import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { createGrid, createSharedGrid, fillGridGaps, getGridBounds, type Grid, shareGrid } from '../math/grid.ts';
import { copySharedNodes, expandWindow, type GridWindow, readGridWindow } from '../math/gridWindow.ts';
import type { Scene } from '../mosaic/scene.ts';
import { fusePatches } from '../stereo/fusePatches.ts';
import { findLowestLevelZ } from '../stereo/lowestLevel.ts';

/** As a share of the flight height. */
const NODE_SPACING = 0.004;
const MAX_NODE_COUNT = 16e6;
/** A node of the coarse grids summarises a square of this many nodes a side. */
const CELL_NODES = 8;
/** A cell's lowest level is one that this many of its nodes share. */
const MIN_LEVEL_NODE_COUNT = 4;
/** A level that lies less than this below the cell's top surface, but is not that surface, is the rim of a crown. */
const MIN_HIDDEN_LEVEL_DEPTH_M = 3.5;
/** A level is the cell's top surface when this share of its nodes lie within OPEN_LEVEL_TOLERANCE_M. */
const MIN_OPEN_LEVEL_SHARE = 0.85;
const OPEN_LEVEL_TOLERANCE_M = 1;

/** What stereo matching measured. The grids are in shared memory. */
export interface DenseSurface {
  /** The z of the top surface, interpolated where it was not measured. It spans the gaps between crowns. */
  top: Grid;
  /** Coarse: the share of the nodes of `top` that were measured. */
  coverage: Grid;
  /** Coarse: the z of the lowest level that was measured where that may be the ground, or NaN. */
  groundLevels: Grid;
}

export function createDenseSurface({ extent, flightHeightM }: Scene): DenseSurface {
  const areaM2 = (extent[2] - extent[0]) * (extent[3] - extent[1]);
  const spacingM = Math.max(NODE_SPACING * flightHeightM, Math.sqrt(areaM2 / MAX_NODE_COUNT));
  const top = createGrid(extent.map((value) => spacingM * Math.round(value / spacingM)) as Bounds, spacingM);
  const cellBounds = getGridBounds(top).map((value) => value + (spacingM * (CELL_NODES - 1)) / 2);
  const cells = createGrid(cellBounds as Bounds, CELL_NODES * spacingM);
  return {
    top: createSharedGrid(top),
    coverage: createSharedGrid(cells),
    groundLevels: shareGrid({ ...cells, values: cells.values.fill(NaN) }),
  };
}

function selectMeasuredZ({ columnCount, values }: Grid, left: number, top: number): Float32Array {
  const cellZ = new Float32Array(CELL_NODES ** 2);
  let count = 0;
  for (let row = top; row < top + CELL_NODES; row++) {
    for (let node = row * columnCount + left, endNode = node + CELL_NODES; node < endNode; node++) {
      if (!Number.isNaN(values[node])) cellZ[count++] = values[node];
    }
  }
  return cellZ.subarray(0, count);
}

/** The lowest level of a cell if it may be the ground, and otherwise NaN. */
function findGroundLevelZ(topZ: Float32Array, bottomZ: Float32Array, spacingM: number): number {
  const levelZ = findLowestLevelZ(bottomZ.sort(), 0, bottomZ.length, MIN_LEVEL_NODE_COUNT, spacingM);
  let [depthSumM, levelNodeCount] = [0, 0];
  for (const z of topZ) {
    depthSumM += levelZ - z;
    if (Math.abs(levelZ - z) < OPEN_LEVEL_TOLERANCE_M) levelNodeCount++;
  }
  const isOpen = levelNodeCount >= MIN_OPEN_LEVEL_SHARE * CELL_NODES ** 2;
  return isOpen || depthSumM >= MIN_HIDDEN_LEVEL_DEPTH_M * topZ.length ? levelZ : NaN;
}

/** With the margin, a hole on the border of `window` is interpolated from both of its sides. */
export function getFusedWindow(window: GridWindow): GridWindow {
  return expandWindow(window, CELL_NODES);
}

/** Fills `window` of `dense` from the stereo pairs' `patches`. The window must consist of whole cells. */
export function fillDenseSurface(dense: DenseSurface, window: GridWindow, patches: Iterable<Grid>): void {
  const { coverage, groundLevels } = dense;
  const { sizeNodes } = window;
  const top = readGridWindow(dense.top, getFusedWindow(window));
  const bottom = fusePatches(patches, top);
  for (let row = 0; row < Math.min(sizeNodes, dense.top.rowCount - window.top); row += CELL_NODES) {
    for (let column = 0; column < Math.min(sizeNodes, dense.top.columnCount - window.left); column += CELL_NODES) {
      const topZ = selectMeasuredZ(top, column + CELL_NODES, row + CELL_NODES);
      if (topZ.length === 0) continue;
      const cell = ((window.top + row) * coverage.columnCount + window.left + column) / CELL_NODES;
      coverage.values[cell] = topZ.length / CELL_NODES ** 2;
      groundLevels.values[cell] = findGroundLevelZ(
        topZ,
        selectMeasuredZ(bottom, column + CELL_NODES, row + CELL_NODES),
        top.spacing,
      );
    }
  }
  fillGridGaps(top);
  copySharedNodes(readGridWindow(top, { left: CELL_NODES, top: CELL_NODES, sizeNodes }), dense.top);
}
