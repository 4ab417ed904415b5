import type { Position } from 'geojson';
import { type ReactElement, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useDebouncedViewport } from '../../../hooks/map/useMap.ts';
import { colors, mapColors } from '../../../theme/theme.ts';
import type { OverlayLayer, ScreenPoint } from '../../../types/mapView.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { projectToScreen } from '../../../utils/map/mapProjection.ts';
import { GeoJsonOverlay } from '../layers/MapOverlay.tsx';
import { DragRing } from './DragRing.tsx';
import { HandleTarget } from './HandleTarget.tsx';
import { rankHandles, selectHandles } from './selectHandles.ts';
import { useHandleDrag } from './useHandleDrag.ts';
import type { VertexEditor } from './useVertexEditor.ts';

const HANDLE_LAYERS: OverlayLayer[] = [
  {
    id: 'vertex-handles',
    type: 'circle',
    paint: {
      'circle-radius': ['match', ['get', 'kind'], 'midpoint', 4, 'selected', 11, 7],
      'circle-color': [
        'match',
        ['get', 'kind'],
        'midpoint',
        mapColors.darkCasing,
        'selected',
        colors.green,
        mapColors.casing,
      ],
      'circle-stroke-color': ['match', ['get', 'kind'], 'vertex', mapColors.darkCasing, mapColors.casing],
      'circle-stroke-width': ['match', ['get', 'kind'], 'midpoint', 1.5, 2.5],
    },
  },
];

interface VertexHandlesProps<Value> {
  editor: VertexEditor<Value>;
  /** The lines or closed rings of the committed value. Compared by identity. */
  paths: readonly (readonly Position[])[];
}

export function VertexHandles<Value>({ editor, paths }: VertexHandlesProps<Value>): ReactElement {
  const viewport = useDebouncedViewport();
  const translation = useSharedValue<ScreenPoint>({ x: 0, y: 0 });
  const rankedHandles = useMemo(() => rankHandles(paths), [paths]);
  const selectedPosition = editor.selectedHandle?.position;
  const handles = useMemo(
    () =>
      selectHandles(
        [...rankedHandles.filter(({ position }) => position === selectedPosition), ...rankedHandles],
        viewport,
      ),
    [rankedHandles, selectedPosition, viewport],
  );
  const { draggedHandle, ...callbacks } = useHandleDrag(editor, handles);
  const markers = useMemo(
    () =>
      createFeatureCollection(
        handles
          .filter((handle) => !draggedHandle || (!handle.isMidpoint && handle !== draggedHandle))
          .map(({ position, isMidpoint }) => ({
            geometry: { type: 'Point', coordinates: position },
            kind: isMidpoint ? 'midpoint' : position === selectedPosition ? 'selected' : 'vertex',
          })),
      ),
    [handles, draggedHandle, selectedPosition],
  );

  return (
    <>
      <GeoJsonOverlay id="vertex-handles" slot="markers" data={markers} layers={HANDLE_LAYERS} />
      {handles.map(({ position }, index) => (
        <HandleTarget key={index} {...projectToScreen(viewport, position)} {...callbacks} translation={translation} />
      ))}
      {draggedHandle && (
        <DragRing origin={projectToScreen(viewport, draggedHandle.position)} translation={translation} />
      )}
    </>
  );
}
