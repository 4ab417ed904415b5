import type { ReactElement } from 'react';

import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import { GeometryLayer } from '../../../components/map/layers/GeometryLayer.tsx';
import { mapColors } from '../../../theme/theme.ts';

export function FlightAreaLayer({ area }: { area: AreaGeometry }): ReactElement {
  return (
    <GeometryLayer
      id="flight-area"
      slot="highlight"
      data={area}
      color={mapColors.selection}
      casingColor={mapColors.darkCasing}
    />
  );
}
