import type { Position } from 'geojson';

import type { MapController } from '../../../services/map/MapController.ts';
import { isPositionInView, projectToScreen, unprojectFromScreen } from '../../../utils/map/mapProjection.ts';

/** The height that a mode's card and toolbar cover. */
export const TOOL_PANEL_HEIGHT_DP = 230;

/** Pans the first of `positions` to the middle of the uncovered map, unless one of them is already in view. */
export function revealPositions(map: MapController, positions: readonly Position[]): void {
  const viewport = map.viewport.getValue();
  const isAnyVisible = positions.some((position) =>
    isPositionInView(viewport, position, { bottom: TOOL_PANEL_HEIGHT_DP }),
  );
  if (positions.length === 0 || isAnyVisible) return;
  const { x, y } = projectToScreen(viewport, positions[0]);
  map.moveCamera({ center: unprojectFromScreen(viewport, { x, y: y + TOOL_PANEL_HEIGHT_DP / 2 }) });
}
