import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { useMap } from '../../hooks/map/useMap.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { spacing } from '../../theme/theme.ts';
import { projectToScreen, unprojectFromScreen } from '../../utils/map/mapProjection.ts';

/** The share of the map's height, from the top, at which a feature is clear of an open sheet. */
const UNCOVERED_HEIGHT_FRACTION = 0.25;
/** The share of the map's height that the tallest sheet covers. */
const SHEET_HEIGHT_FRACTION = 0.66;

/** Pans the map so that `geometry` shows above its sheet. With `focusBounds` in the route, it fits those there. */
export function useRevealGeometry(geometry: DamageGeometry | undefined): void {
  const map = useMap();
  const { focusBounds } = useRoute<ScreenProps<'Map'>['route']>().params;
  const [longitude, latitude] = geometry ? findMarkerPosition(geometry) : [];
  useEffect(() => {
    if (longitude === undefined || latitude === undefined) return;
    const viewport = map.viewport.getValue();
    if (focusBounds) {
      map.fitBounds(focusBounds, { top: spacing.xxl, bottom: viewport.height * SHEET_HEIGHT_FRACTION });
      return;
    }
    const { x, y } = projectToScreen(viewport, [longitude, latitude]);
    map.moveCamera({
      center: unprojectFromScreen(viewport, { x, y: y + viewport.height * (0.5 - UNCOVERED_HEIGHT_FRACTION) }),
    });
  }, [map, longitude, latitude, focusBounds]);
}
