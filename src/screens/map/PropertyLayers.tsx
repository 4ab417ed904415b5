import type { ReactElement } from 'react';

import type { Property } from '@latvus/domain/records/property.ts';

import { ActionLayer } from '../../components/map/layers/ActionLayer.tsx';
import { CompartmentLayer } from '../../components/map/layers/CompartmentLayer.tsx';
import { DamageLayer } from '../../components/map/layers/DamageLayer.tsx';
import { createLineLayers } from '../../components/map/layers/layerStyles.ts';
import { GeoJsonOverlay } from '../../components/map/layers/MapOverlay.tsx';
import { OverlapLayer } from '../../components/map/layers/OverlapLayer.tsx';
import { PositionLayer } from '../../components/map/layers/PositionLayer.tsx';
import { RasterLayers } from '../../components/map/layers/RasterLayers.tsx';
import { TrackLayer } from '../../components/map/layers/TrackLayer.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { compartmentColoringPreference, featureVisibilityPreference } from '../../store/core/preferences.ts';
import { mapColors } from '../../theme/theme.ts';

const BOUNDARY_LAYERS = createLineLayers('property-boundary', mapColors.propertyBoundary, { isDashed: true });

export function PropertyLayers({ property: { id, boundary } }: { property: Property }): ReactElement {
  const [visibility] = useStoredValue(featureVisibilityPreference);
  const [coloring] = useStoredValue(compartmentColoringPreference);
  return (
    <>
      <RasterLayers propertyId={id} />
      {visibility.compartments && <CompartmentLayer propertyId={id} coloring={coloring} />}
      {visibility.compartments && <OverlapLayer propertyId={id} />}
      {boundary && <GeoJsonOverlay id="property-boundary" slot="highlight" data={boundary} layers={BOUNDARY_LAYERS} />}
      {visibility.actions && <ActionLayer propertyId={id} />}
      {visibility.damage && <DamageLayer propertyId={id} />}
      <TrackLayer />
      <PositionLayer />
    </>
  );
}
