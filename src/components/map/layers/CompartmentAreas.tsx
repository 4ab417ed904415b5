import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import { type ReactElement, useMemo, useState } from 'react';

import { mapColors } from '../../../theme/theme.ts';
import type { OverlayLayer } from '../../../types/mapView.ts';
import { createFeatureCollection } from '../../../utils/map/geoJson.ts';
import { type ColoredArea, diffAreas } from './diffAreas.ts';
import { GeoJsonOverlay } from './MapOverlay.tsx';

/** The share of changed areas above which the base source is replaced. */
const MAX_PATCH_FRACTION = 0.05;

function createAreaLayers(idPrefix: string, hiddenIds: string[]): OverlayLayer[] {
  const filter: ExpressionSpecification = [
    'all',
    ['has', 'id'],
    ...hiddenIds.map((id): ExpressionSpecification => ['!=', ['get', 'id'], id]),
  ];
  return [
    {
      id: `${idPrefix}-fill`,
      type: 'fill',
      filter,
      paint: { 'fill-color': ['to-color', ['get', 'color']], 'fill-opacity': ['get', 'opacity'] },
    },
    {
      id: `${idPrefix}-casing`,
      type: 'line',
      filter,
      minzoom: 10.5,
      paint: {
        'line-color': mapColors.casing,

        'line-width': ['interpolate', ['linear'], ['zoom'], 11, 1.5, 13, 3.5, 16, 5],
      },
    },
    {
      id: `${idPrefix}-line`,
      type: 'line',
      filter,
      paint: {
        'line-color': mapColors.compartment,
        'line-width': ['interpolate', ['linear'], ['zoom'], 11, 0.5, 13, 1.2, 16, 2],
      },
    },
  ];
}

const PATCH_LAYERS = createAreaLayers('edited-compartments', []);

function useAreaFeatures(areas: readonly ColoredArea[], opacity: number): FeatureCollection {
  return useMemo(() => createFeatureCollection(areas.map((area) => ({ ...area, opacity }))), [areas, opacity]);
}

/**
 * Replacing a source serialises and tiles all of its vertices, which is megabytes for a large property. Edited areas
 * are therefore filtered out of the base source and drawn from a second one. `areas` is compared by identity.
 */
export function CompartmentAreas({ areas, opacity }: { areas: readonly ColoredArea[]; opacity: number }): ReactElement {
  const [baseAreas, setBaseAreas] = useState(areas);
  const { staleIds, patchAreas } = useMemo(() => diffAreas(baseAreas, areas), [baseAreas, areas]);
  if (Math.max(staleIds.length, patchAreas.length) > areas.length * MAX_PATCH_FRACTION) setBaseAreas(areas);

  const staleIdsJson = JSON.stringify(staleIds);
  const baseLayers = useMemo(() => createAreaLayers('compartments', JSON.parse(staleIdsJson)), [staleIdsJson]);
  const baseFeatures = useAreaFeatures(baseAreas, opacity);
  const patchFeatures = useAreaFeatures(patchAreas, opacity);
  return (
    <>
      <GeoJsonOverlay id="compartments" slot="compartments" data={baseFeatures} layers={baseLayers} />
      <GeoJsonOverlay id="edited-compartments" slot="compartments" data={patchFeatures} layers={PATCH_LAYERS} />
    </>
  );
}
