import type { ReactElement } from 'react';

import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { GeometryLayer } from '../../components/map/layers/GeometryLayer.tsx';
import { mapColors } from '../../theme/theme.ts';

export function SelectionLayer({ geometry }: { geometry: DamageGeometry }): ReactElement {
  return (
    <GeometryLayer
      id="selection"
      data={geometry}
      color={mapColors.selection}
      casingColor={mapColors.darkCasing}
      pointRadiusDp={19}
    />
  );
}
