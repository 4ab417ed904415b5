import { type Grid, resampleGrid } from '../math/grid.ts';
import { expandWindow, readGridWindow } from '../math/gridWindow.ts';
import type { View } from '../mosaic/scene.ts';
import { compareViews, type ImageReader, MAX_COST, type ViewCosts } from './compareViews.ts';

/** Photos are compared in squares of this many nodes a side, within which their gains are constant. */
export const SQUARE_NODES = 32;

/** How well the photos agree on the top surface and on the ground, at the nodes of `top`. */
export interface CostField {
  views: View[];
  readImage: ImageReader;
  top: Grid;
  ground: Grid;
  /** By row and column; each is computed when it is first read. */
  squares: ViewCosts[][][];
}

function compareSquare({ views, readImage, top, ground }: CostField, column: number, row: number): ViewCosts[] {
  const square = { left: column * SQUARE_NODES, top: row * SQUARE_NODES, sizeNodes: SQUARE_NODES };
  const squareTop = readGridWindow(top, expandWindow(square, 1));
  return compareViews(views, readImage, squareTop, resampleGrid(ground, squareTop));
}

/** The views of the square that contains the node in `column` and `row`, the most vertical first. */
export function listViewCosts(field: CostField, column: number, row: number): ViewCosts[] {
  if (!(column >= 0 && row >= 0 && column < field.top.columnCount && row < field.top.rowCount)) return [];
  const squareColumn = (column / SQUARE_NODES) | 0;
  const squareRow = (row / SQUARE_NODES) | 0;
  return ((field.squares[squareRow] ??= [])[squareColumn] ??= compareSquare(field, squareColumn, squareRow));
}

/** The index of the node in `column` and `row` in the cost arrays of its square. */
export function getCostIndex(column: number, row: number): number {
  return ((row % SQUARE_NODES) + 1) * (SQUARE_NODES + 2) + (column % SQUARE_NODES) + 1;
}

/** MAX_COST where `view` was not compared. */
export function getViewCost(
  field: CostField,
  view: View,
  surface: 'topCosts' | 'groundCosts',
  column: number,
  row: number,
): number {
  for (const costs of listViewCosts(field, column, row)) {
    if (costs.view === view)
      return (surface === 'topCosts' ? costs.topCosts : costs.groundCosts)[getCostIndex(column, row)];
  }
  return MAX_COST;
}
