import type { LineString, Position } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import { getRings } from '@latvus/domain/geometry/polygons.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { mapColors } from '../../../theme/theme.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { GeometryLayer } from '../layers/GeometryLayer.tsx';
import { Crosshair } from './Crosshair.tsx';
import { ProblemLayer } from './ProblemLayer.tsx';
import { SideLengthLayer } from './SideLengthLayer.tsx';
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
  const displayedPaths = usePaths(displayedGeometry);
  const shape = useMemo(() => {
    // The map omits a polygon whose lobes cancel to no area, so the rings are also drawn as lines.
    const lines = displayedPaths
      .filter((path) => path.length >= 2)
      .map((coordinates): LineString => ({ type: 'LineString', coordinates }));
    const geometries = displayedGeometry.type === 'LineString' ? lines : [displayedGeometry, ...lines];
    return createFeatureCollection(geometries.map((part) => ({ geometry: part })));
  }, [displayedGeometry, displayedPaths]);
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
      <SideLengthLayer paths={displayedPaths} />
      <Crosshair />
      <VertexHandles editor={editor} paths={usePaths(geometry)} />
    </>
  );
}
