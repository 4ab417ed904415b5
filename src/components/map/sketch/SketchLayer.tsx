import type { ReactElement } from 'react';

import { useMapPress } from '../../../hooks/map/useMap.ts';
import { EditableShape } from './EditableShape.tsx';
import type { Sketch } from './useSketch.ts';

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
