import { memo, type ReactElement, useMemo } from 'react';

import type { SourceArea } from '@latvus/domain/imports/rows/standSelection.ts';
import type { Property } from '@latvus/domain/records/property.ts';

import { CompartmentLayer } from '../../components/map/layers/CompartmentLayer.tsx';
import { GeometryLayer } from '../../components/map/layers/GeometryLayer.tsx';
import { GeoJsonOverlay } from '../../components/map/layers/MapOverlay.tsx';
import { RasterLayers } from '../../components/map/layers/RasterLayers.tsx';
import { colors, mapColors, tones } from '../../theme/theme.ts';
import type { OverlayLayer } from '../../types/mapView.ts';
import { createFeatureCollection } from '../../utils/map/geoJson.ts';

/** Thin lines keep a few thousand stands apart in a small map. */
function createLineLayer(id: string, color: string, maxWidthDp: number): OverlayLayer {
  return {
    id,
    type: 'line',
    paint: { 'line-color': color, 'line-width': ['interpolate', ['linear'], ['zoom'], 10, 0.3, 16, maxWidthDp] },
  };
}

const LAYERS: Record<'source' | 'selected', OverlayLayer[]> = {
  source: [createLineLayer('source-line', colors.textMuted, 1)],
  selected: [
    { id: 'selected-fill', type: 'fill', paint: { 'fill-color': mapColors.selection, 'fill-opacity': 0.5 } },
    createLineLayer('selected-line', tones.amber.text, 2),
  ],
};

function AreaOverlay({ id, areas }: { id: keyof typeof LAYERS; areas: readonly SourceArea[] }): ReactElement {
  const data = useMemo(() => createFeatureCollection(areas.map(({ geometry }) => ({ geometry }))), [areas]);
  return <GeoJsonOverlay id={id} slot="selection" data={data} layers={LAYERS[id]} />;
}

interface SourceLayersProps {
  property: Property;
  areas: readonly SourceArea[];
  selectedAreas: readonly SourceArea[];
}

/** The file's boundaries above the property's own. */
export const SourceLayers = memo(function SourceLayers({
  property,
  areas,
  selectedAreas,
}: SourceLayersProps): ReactElement {
  return (
    <>
      <RasterLayers propertyId={property.id} />
      <CompartmentLayer propertyId={property.id} />
      {selectedAreas.length < areas.length && <AreaOverlay id="source" areas={areas} />}
      <AreaOverlay id="selected" areas={selectedAreas} />
      {property.boundary && (
        <GeometryLayer id="property" data={property.boundary} color={colors.green} fillOpacity={0} isDashed />
      )}
    </>
  );
});
