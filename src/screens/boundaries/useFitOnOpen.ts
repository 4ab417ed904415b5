import { useEffect, useState } from 'react';

import { calculateBounds, doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { TOOL_PANEL_HEIGHT_DP } from '../../components/map/sketch/revealPositions.ts';
import { useMap } from '../../hooks/map/useMap.ts';
import { sizes, spacing } from '../../theme/theme.ts';
import { calculateFitCamera, calculateVisibleBounds } from '../../utils/map/mapProjection.ts';

/** Leaves room to drag the outermost vertices outward, clear of the map's controls. */
const PADDING = {
  top: 120,
  right: sizes.mapControl + spacing.xl,
  bottom: TOOL_PANEL_HEIGHT_DP + spacing.lg,
  left: spacing.xxl,
};

/** Fits `geometry` on the map once, unless the user has already zoomed in on a part of it. */
export function useFitOnOpen(geometry: DamageGeometry | null): void {
  const map = useMap();
  const [bounds] = useState(geometry && calculateBounds(geometry));
  useEffect(() => {
    if (!bounds) return;
    const viewport = map.viewport.getValue();
    const camera = calculateFitCamera(bounds, viewport, PADDING);
    const isZoomedIn = viewport.zoom > camera.zoom + 1 && doBoundsIntersect(bounds, calculateVisibleBounds(viewport));
    if (!isZoomedIn) map.moveCamera(camera);
  }, [map, bounds]);
}
