import { useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { useMaxSheetHeight } from '../../components/Sheet.tsx';
import { useMap } from '../../hooks/map/useMap.ts';
import { useLatestCallback } from '../../hooks/useLatestCallback.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import type { MapCamera } from '../../types/mapView.ts';
import {
  calculateFitCamera,
  isAtCamera,
  isPositionInView,
  projectToScreen,
  unprojectFromScreen,
} from '../../utils/map/mapProjection.ts';
import { getSheetPadding, MAP_PADDING } from './mapPadding.ts';

interface CameraShift {
  shiftedCamera: MapCamera;
  /** The view to return to when the sheet closes. */
  restoredCamera: MapCamera;
}

/**
 * Moves the map so that `geometry` shows above its sheet; with `focusBounds` in the route, it fits those there. When
 * the sheet closes the map moves back, unless the user has moved it meanwhile.
 */
export function useRevealGeometry(geometry: DamageGeometry | undefined): void {
  const map = useMap();
  const { focusBounds } = useRoute<ScreenProps<'Map'>['route']>().params;
  const padding = getSheetPadding(useMaxSheetHeight());
  const shiftRef = useRef<CameraShift>(null);
  const position = geometry && findMarkerPosition(geometry);
  const [longitude, latitude] = position ?? [];
  const isSheetOpen = position !== undefined;

  function getRestoredCamera(): MapCamera | null {
    const shift = shiftRef.current;
    return shift && isAtCamera(map.getTargetViewport(), shift.shiftedCamera) ? shift.restoredCamera : null;
  }

  function calculateShift(): CameraShift | null {
    const viewport = map.getTargetViewport();
    if (!position) return null;
    if (focusBounds) {
      return {
        shiftedCamera: calculateFitCamera(focusBounds, viewport, padding),
        restoredCamera: calculateFitCamera(focusBounds, viewport, MAP_PADDING),
      };
    }
    if (isPositionInView(viewport, position, padding)) return null;
    const { x, y } = projectToScreen(viewport, position);
    const center = unprojectFromScreen(viewport, { x, y: y + (padding.bottom - padding.top) / 2 });
    return { shiftedCamera: { center, zoom: viewport.zoom }, restoredCamera: getRestoredCamera() ?? viewport };
  }

  const shiftCamera = useLatestCallback(() => {
    const shift = calculateShift();
    if (!shift) return;
    shiftRef.current = shift;
    map.moveCamera(shift.shiftedCamera);
  });
  const restoreCamera = useLatestCallback(() => {
    const camera = getRestoredCamera();
    shiftRef.current = null;
    if (camera) map.moveCamera(camera);
  });

  useEffect(shiftCamera, [shiftCamera, longitude, latitude, focusBounds]);
  useEffect(() => (isSheetOpen ? restoreCamera : undefined), [isSheetOpen, restoreCamera]);
}
