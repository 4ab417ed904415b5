import type { Position } from 'geojson';
import { useEffect, useRef, useState } from 'react';

import type { VertexHandle } from '@latvus/domain/geometry/vertexOperations.ts';

import { useLatestCallback } from '../../../hooks/useLatestCallback.ts';
import { useMap } from '../../../hooks/map/useMap.ts';
import type { ScreenPoint } from '../../../types/mapView.ts';
import { projectToScreen, unprojectFromScreen } from '../../../utils/map/mapProjection.ts';
import type { HandleCallbacks } from './HandleTarget.tsx';
import { findNearestHandle } from './selectHandles.ts';
import type { VertexEditor } from './useVertexEditor.ts';

interface ActiveTouch<Value> {
  handle: VertexHandle;
  moveTo?: (position: Position, isDropped: boolean) => Value;
  frameRequest?: number;
}

/** Turns touches on the targets of `handles` into presses, previews and commits of `editor`. */
export function useHandleDrag<Value>(
  editor: VertexEditor<Value>,
  handles: readonly VertexHandle[],
): HandleCallbacks & { draggedHandle: VertexHandle | null } {
  const map = useMap();
  const touchRef = useRef<ActiveTouch<Value> | null>(null);
  const [draggedHandle, setDraggedHandle] = useState<VertexHandle | null>(null);
  useEffect(() => () => map.isPanEnabled.setValue(true), [map]);

  function calculateValue(touch: ActiveTouch<Value>, translation: ScreenPoint, isDropped = false): Value {
    const viewport = map.viewport.getValue();
    const { x, y } = projectToScreen(viewport, touch.handle.position);
    touch.moveTo ??= editor.startDrag(touch.handle);
    return touch.moveTo(unprojectFromScreen(viewport, { x: x + translation.x, y: y + translation.y }), isDropped);
  }

  const onTouchStart = useLatestCallback((point: ScreenPoint) => {
    // Touch targets overlap, so the one that was hit may not be the nearest.
    const handle = findNearestHandle(handles, unprojectFromScreen(map.viewport.getValue(), point));
    // A second finger cancels the touch.
    touchRef.current = handle && !touchRef.current ? { handle } : null;
    map.isPanEnabled.setValue(false);
  });

  const onDrag = useLatestCallback((translation: ScreenPoint) => {
    const touch = touchRef.current;
    if (!touch) return;
    // One preview a frame, so that events which queued up behind a slow render are skipped.
    if (touch.frameRequest !== undefined) cancelAnimationFrame(touch.frameRequest);
    touch.frameRequest = requestAnimationFrame(() => {
      if (touchRef.current !== touch) return;
      setDraggedHandle(touch.handle);
      editor.previewValue(calculateValue(touch, translation));
    });
  });

  const onTouchEnd = useLatestCallback((translation: ScreenPoint, isCompleted: boolean) => {
    const touch = touchRef.current;
    touchRef.current = null;
    map.isPanEnabled.setValue(true);
    setDraggedHandle(null);
    editor.previewValue(undefined);
    if (touch && isCompleted) editor.commitValue(calculateValue(touch, translation, true));
    else if (touch && touch.frameRequest === undefined) editor.pressHandle(touch.handle);
  });

  return { draggedHandle, onTouchStart, onDrag, onTouchEnd };
}
