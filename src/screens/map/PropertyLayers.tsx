import { Fragment, type ReactElement } from 'react';

import type { Property } from '@latvus/domain/records/property.ts';

import { createLineLayers } from '../../components/map/layers/layerStyles.ts';
import { GeoJsonOverlay } from '../../components/map/layers/MapOverlay.tsx';
import { PositionLayer } from '../../components/map/layers/PositionLayer.tsx';
import { RasterLayers } from '../../components/map/layers/RasterLayers.tsx';
import { TrackLayer } from '../../components/map/layers/TrackLayer.tsx';
import { mapColors } from '../../theme/theme.ts';
import { getEntityView } from '../entities/entityViews.tsx';
import { useVisibleEntities } from '../entities/useVisibleEntities.ts';

const BOUNDARY_LAYERS = createLineLayers('property-boundary', mapColors.propertyBoundary, { isDashed: true });

export function PropertyLayers({ property: { id, boundary } }: { property: Property }): ReactElement {
  const entities = useVisibleEntities();
  return (
    <>
      <RasterLayers propertyId={id} />
      {entities.map((entity) => (
        <Fragment key={entity}>{getEntityView(entity).layer?.renderLayer(id)}</Fragment>
      ))}
      {boundary && <GeoJsonOverlay id="property-boundary" slot="highlight" data={boundary} layers={BOUNDARY_LAYERS} />}
      <TrackLayer />
      <PositionLayer />
    </>
  );
}
