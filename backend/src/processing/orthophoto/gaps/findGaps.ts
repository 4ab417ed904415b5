import { blurGrid, createGrid, type Grid, mapGrid, resampleGrid } from '../math/grid.ts';
import {
  expandWindow,
  getWindowBounds,
  getWindowColumn,
  getWindowRow,
  type GridWindow,
  readGridWindow,
} from '../math/gridWindow.ts';
import { findOccludingNode } from '../mosaic/occlusion.ts';
import type { View } from '../mosaic/scene.ts';
import { type CostField, getCostIndex, getViewCost, listViewCosts, SQUARE_NODES } from './costField.ts';
import { calculateGapScores, MIN_GAP_DEPTH_M } from './gapScores.ts';

/** Rays to the ground in a window pass through the top surface around it. */
const MARGIN_NODES = SQUARE_NODES;
/** The cost of a photo that is taken 45° from the vertical. */
const OBLIQUE_VIEW_COST = 20;
/** A greater gap score adds no certainty. A ray that meets no crown has this score. */
const CERTAIN_GAP_SCORE = 20;
/** Down to this gap score, a photo can still prove that a node lies in a gap. */
const MIN_DRAWN_GAP_SCORE = -5;
/** The cost that a view has by chance, on a surface that it does not show. */
const CHANCE_COST = 80;
/** A photo with a greater cost too often shows a crown, and a piece of crown in a gap looks worse than displaced ground. */
const MAX_GROUND_PHOTO_COST = 40;
/** A photo with less cost is not compared with more oblique ones. */
const SUFFICIENT_GROUND_PHOTO_COST = 20;
/** Open ground with less canopy cover around it keeps its nearest photo, so that a lone tree or a moving object stays whole. */
const MIN_CANOPY_COVER = 0.25;
const CANOPY_COVER_RADIUS_NODES = 24;
/** The top surface is open ground within this distance of the ground. */
const OPEN_GROUND_TOLERANCE_M = 1;
/** With a greater cost on open ground, the nearest photo shows a crown in front of it. */
const HIDDEN_GROUND_COST = 50;
const MAX_GROUND_PHOTO_TANGENT = 0.65;

interface Gaps {
  /** The top surface, lowered to the ground in the gaps. */
  surface: Grid;
  /** The `photoIndex` of a view that shows the ground in a gap or beside a crown; otherwise NaN. */
  photoIndices: Grid;
}

/** The grids cover `window` of the field. */
interface ScoredWindow {
  field: CostField;
  window: GridWindow;
  top: Grid;
  depthsM: Grid;
  scores: Grid;
  canopyCover: Grid;
}

/** How certainly the picture is wrong at `node` unless the ground is drawn there. */
function calculateDrawingScore({ field, window, depthsM, scores, canopyCover }: ScoredWindow, node: number): number {
  if (depthsM.values[node] > MIN_GAP_DEPTH_M) return scores.values[node];
  const isOpenGround = Math.abs(depthsM.values[node]) < OPEN_GROUND_TOLERANCE_M;
  if (!isOpenGround || canopyCover.values[node] < MIN_CANOPY_COVER) return -Infinity;
  const column = getWindowColumn(window, node);
  const row = getWindowRow(window, node);
  return (listViewCosts(field, column, row)[0]?.topCosts[getCostIndex(column, row)] ?? 0) - HIDDEN_GROUND_COST;
}

/** How certainly `view` sees through `node` of the top surface: a gap lies there, or only this photo has its colour. */
function calculateRayScore({ field, window, scores }: ScoredWindow, view: View, node: number): number {
  const column = getWindowColumn(window, node);
  const row = getWindowRow(window, node);
  return scores.values[node] + Math.max(0, getViewCost(field, view, 'topCosts', column, row) - CHANCE_COST);
}

/** The `photoIndex` of the view that most probably shows the ground under `node`, or NaN if none costs under `maxCost`. */
function selectGroundPhoto(scored: ScoredWindow, node: number, maxCost: number): number {
  const { field, window, top, depthsM } = scored;
  const column = getWindowColumn(window, node);
  const row = getWindowRow(window, node);
  const x = field.top.minX + column * top.spacing;
  const y = field.top.minY + row * top.spacing;
  const costIndex = getCostIndex(column, row);
  let photoIndex = NaN;
  for (const { view, tangent, groundCosts } of listViewCosts(field, column, row)) {
    if (tangent > MAX_GROUND_PHOTO_TANGENT || maxCost < SUFFICIENT_GROUND_PHOTO_COST) break;
    const occludingNode = findOccludingNode(top, x, y, top.values[node] + depthsM.values[node], view.camera.center);
    const rayScore = occludingNode < 0 ? CERTAIN_GAP_SCORE : calculateRayScore(scored, view, occludingNode);
    const cost = groundCosts[costIndex] + OBLIQUE_VIEW_COST * tangent - rayScore;
    if (rayScore <= 0 || cost >= maxCost) continue;
    photoIndex = view.photoIndex;
    maxCost = cost;
  }
  return photoIndex;
}

/** Finds the gaps between crowns in `window` of the field's top surface, where `searchMask` is over 0.5. */
export function findGaps(field: CostField, window: GridWindow, searchMask: Grid): Gaps {
  if (
    !resampleGrid(searchMask, createGrid(getWindowBounds(field.top, window), searchMask.spacing)).values.some(Boolean)
  ) {
    const surface = readGridWindow(field.top, window);
    return { surface, photoIndices: { ...surface, values: surface.values.slice().fill(NaN) } };
  }
  const outerWindow = expandWindow(window, MARGIN_NODES);
  const top = readGridWindow(field.top, outerWindow);
  const innerWindow = { left: MARGIN_NODES, top: MARGIN_NODES, sizeNodes: window.sizeNodes };
  const mask = resampleGrid(searchMask, top).values;
  const groundZ = resampleGrid(field.ground, top).values;
  const depthsM = mapGrid(top, (z, node) => (mask[node] > 0.5 ? groundZ[node] - z : NaN));
  const canopyCover = mapGrid(depthsM, (depthM) => (depthM > MIN_GAP_DEPTH_M ? 1 : 0));
  blurGrid(canopyCover, CANOPY_COVER_RADIUS_NODES);
  const scores = calculateGapScores(field, outerWindow, depthsM);
  const scored = { field, window: outerWindow, top, depthsM, scores, canopyCover };

  const innerTop = readGridWindow(top, innerWindow);
  const getOuterNode = (node: number): number =>
    getWindowRow(innerWindow, node) * top.columnCount + getWindowColumn(innerWindow, node);
  const surface = mapGrid(innerTop, (z, innerNode) => {
    const node = getOuterNode(innerNode);
    return depthsM.values[node] > MIN_GAP_DEPTH_M && scores.values[node] > 0 ? groundZ[node] : z;
  });
  const photoIndices = mapGrid(innerTop, (_, innerNode) => {
    const node = getOuterNode(innerNode);
    const score = Math.min(calculateDrawingScore(scored, node), CERTAIN_GAP_SCORE);
    return score >= MIN_DRAWN_GAP_SCORE ? selectGroundPhoto(scored, node, MAX_GROUND_PHOTO_COST + score) : NaN;
  });
  return { surface, photoIndices };
}
