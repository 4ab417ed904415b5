import { useEffect } from 'react';

import type { DamageGeometry } from '@latvus/domain/records/geometrySchemas.ts';

import { useMap } from '../../hooks/useMap.ts';
import { findMarkerPosition } from '../../utils/featureHitTest.ts';
import { projectToScreen, unprojectFromScreen } from '../../utils/mapProjection.ts';

/** The share of the map's height, from the top, at which a feature is clear of an open sheet. */
const UNCOVERED_HEIGHT_FRACTION = 0.25;

/** Pans the map so that `geometry` shows above its sheet. */
export function useRevealGeometry(geometry: DamageGeometry | undefined): void {
  const map = useMap();
  const [longitude, latitude] = geometry ? findMarkerPosition(geometry) : [];
  useEffect(() => {
    if (longitude === undefined || latitude === undefined) return;
    const viewport = map.viewport.getValue();
    const { x, y } = projectToScreen(viewport, [longitude, latitude]);
    map.moveCamera({
      center: unprojectFromScreen(viewport, { x, y: y + viewport.height * (0.5 - UNCOVERED_HEIGHT_FRACTION) }),
    });
  }, [map, longitude, latitude]);
}
