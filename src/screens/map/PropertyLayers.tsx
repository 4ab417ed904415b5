import type { ReactElement } from 'react';

import type { Property } from '@latvus/domain/records/property.ts';

import { ActionLayer } from '../../components/map/ActionLayer.tsx';
import { CompartmentLayer } from '../../components/map/CompartmentLayer.tsx';
import { DamageLayer } from '../../components/map/DamageLayer.tsx';
import { createLineLayers } from '../../components/map/layerStyles.ts';
import { GeoJsonOverlay } from '../../components/map/MapOverlay.tsx';
import { OverlapLayer } from '../../components/map/OverlapLayer.tsx';
import { PositionLayer } from '../../components/map/PositionLayer.tsx';
import { RasterLayers } from '../../components/map/RasterLayers.tsx';
import { TrackLayer } from '../../components/map/TrackLayer.tsx';
import { useStoredValue } from '../../hooks/useStoredValue.ts';
import { compartmentColoringPreference, featureVisibilityPreference } from '../../store/preferences.ts';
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
