import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { useDebouncedViewport, useMap } from '../../hooks/map/useMap.ts';
import { usePosition } from '../../hooks/usePosition.ts';
import { useAppDispatch } from '../../store/core/hooks.ts';
import { lastCameraPreference } from '../../store/core/preferences.ts';
import { setStoredValue } from '../../store/core/storedValues.ts';
import { calculateVisibleBounds } from '../../utils/map/mapProjection.ts';

interface CameraTrackerProps {
  /** Null while the property has nothing to show. */
  contentBounds: Bounds | null;
  focusBounds: Bounds | undefined;
}

/** Stores the last view, and moves the camera when the route or an empty property calls for it. */
export function CameraTracker({ contentBounds, focusBounds }: CameraTrackerProps): null {
  const map = useMap();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { fix } = usePosition();
  const { center, zoom } = useDebouncedViewport();
  const isAwaitingFixRef = useRef(contentBounds === null && !focusBounds);
  const isAwaitingContentRef = useRef(contentBounds === null);
  const isContentImportedRef = useRef(false);

  useEffect(() => {
    void dispatch(setStoredValue(lastCameraPreference, () => ({ center, zoom })));
  }, [dispatch, center, zoom]);

  useEffect(() => {
    if (!fix || !isAwaitingFixRef.current) return;
    isAwaitingFixRef.current = false;
    if (isAwaitingContentRef.current && !map.hasInteraction()) map.moveCamera({ center: fix.position }, 0);
  }, [map, fix]);

  useEffect(() => {
    if (!contentBounds || !isAwaitingContentRef.current) return;
    isContentImportedRef.current ||= !isFocused;
    if (!isFocused) return;
    isAwaitingContentRef.current = false;
    // A compartment that the user has just drawn is in view, and leaves the camera where it is.
    const isInView = doBoundsIntersect(contentBounds, calculateVisibleBounds(map.viewport.getValue()));
    if (isContentImportedRef.current || !isInView) map.fitBounds(contentBounds);
  }, [map, contentBounds, isFocused]);

  useEffect(() => {
    if (focusBounds) map.fitBounds(focusBounds);
  }, [map, focusBounds]);

  return null;
}
