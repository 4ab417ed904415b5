import type { Position } from 'geojson';

import type { MapController } from '../../../services/map/MapController.ts';
import { projectToScreen, unprojectFromScreen } from '../../../utils/map/mapProjection.ts';

/** The height that a mode's card and toolbar cover. */
export const TOOL_PANEL_HEIGHT_DP = 230;

/** Pans the first of `positions` to the middle of the uncovered map, unless one of them is already in view. */
export function revealPositions(map: MapController, positions: readonly Position[]): void {
  const viewport = map.viewport.getValue();
  const points = positions.map((position) => projectToScreen(viewport, position));
  const isAnyVisible = points.some(
    ({ x, y }) => x > 0 && x < viewport.width && y > 0 && y < viewport.height - TOOL_PANEL_HEIGHT_DP,
  );
  if (points.length === 0 || isAnyVisible) return;
  map.moveCamera({
    center: unprojectFromScreen(viewport, { x: points[0].x, y: points[0].y + TOOL_PANEL_HEIGHT_DP / 2 }),
  });
}
