import type { LineString, Position } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import { getRings } from '@latvus/domain/geometry/polygons.ts';
import type { AreaGeometry } from '@latvus/domain/records/geometrySchemas.ts';

import { useMapPress } from '../../hooks/useMap.ts';
import { mapColors } from '../../theme/theme.ts';
import { createFeatureCollection } from '../../utils/geoJson.ts';
import { GeometryLayer } from '../map/GeometryLayer.tsx';
import { Crosshair } from './Crosshair.tsx';
import { ProblemLayer } from './ProblemLayer.tsx';
import { SideLengthLayer } from './SideLengthLayer.tsx';
import type { Sketch } from './useSketch.ts';
import type { VertexEditor } from './useVertexEditor.ts';
import { VertexHandles } from './VertexHandles.tsx';

function usePaths(geometry: LineString | AreaGeometry): Position[][] {
  return useMemo(() => (geometry.type === 'LineString' ? [geometry.coordinates] : getRings(geometry)), [geometry]);
}

interface EditableShapeProps<Value> {
  editor: VertexEditor<Value>;
  /** The geometries of the editor's `value` and `displayedValue`. */
  geometry: LineString | AreaGeometry;
  displayedGeometry: LineString | AreaGeometry;
  /** A dark colour, which gets a light casing. The default is the selection colour. */
  color?: string;
}

/** A shape with its side lengths, handles and problem marks, and the crosshair. */
export function EditableShape<Value>({
  editor,
  geometry,
  displayedGeometry,
  color,
}: EditableShapeProps<Value>): ReactElement {
  const shape = useMemo(() => {
    // The native map refuses a LineString with fewer than 2 positions.
    const isDrawable = displayedGeometry.type !== 'LineString' || displayedGeometry.coordinates.length >= 2;
    return createFeatureCollection(isDrawable ? [{ geometry: displayedGeometry }] : []);
  }, [displayedGeometry]);
  return (
    <>
      <GeometryLayer
        id="sketch"
        slot="sketch"
        data={shape}
        color={color ?? mapColors.selection}
        casingColor={color ? mapColors.casing : mapColors.darkCasing}
      />
      {editor.problem && <ProblemLayer problem={editor.problem} />}
      <SideLengthLayer paths={usePaths(displayedGeometry)} />
      <Crosshair />
      <VertexHandles editor={editor} paths={usePaths(geometry)} />
    </>
  );
}

/** Shows `sketch`, and adds a point to it for each tap on the map. */
export function SketchLayer({ sketch, color }: { sketch: Sketch; color?: string }): ReactElement {
  useMapPress(sketch.addPoint);
  return (
    <EditableShape
      editor={sketch}
      geometry={sketch.geometry}
      displayedGeometry={sketch.displayedGeometry}
      color={color}
    />
  );
}
