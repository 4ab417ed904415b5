import type {
  ExpressionSpecification,
  FilterSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { colors, LABEL_FONT, mapColors } from '../../../theme/theme.ts';
import type { OverlayLayer } from '../../../types/mapView.ts';

export const POINT_FILTER: FilterSpecification = ['==', ['geometry-type'], 'Point'];
const AREA_FILTER: FilterSpecification = ['match', ['geometry-type'], ['Polygon', 'MultiPolygon'], true, false];

interface LineOptions {
  widthDp?: number;
  casingColor?: string;
  isDashed?: boolean;
}

/** A line over a contrasting casing, legible on both a pale basemap and dark imagery. */
export function createLineLayers(
  id: string,
  color: string | ExpressionSpecification,
  { widthDp = 3, casingColor = mapColors.casing, isDashed }: LineOptions = {},
): OverlayLayer[] {
  const layout = { 'line-join': 'round' } as const;
  return [
    { id: `${id}-casing`, type: 'line', layout, paint: { 'line-color': casingColor, 'line-width': widthDp + 2 } },
    {
      id: `${id}-line`,
      type: 'line',
      layout,
      paint: { 'line-color': color, 'line-width': widthDp, ...(isDashed && { 'line-dasharray': [2, 1.5] }) },
    },
  ];
}

export function createFillLayer(id: string, color: string | ExpressionSpecification, opacity: number): OverlayLayer {
  return {
    id: `${id}-fill`,
    type: 'fill',
    filter: AREA_FILTER,
    paint: { 'fill-color': color, 'fill-opacity': opacity },
  };
}

export function createPointLayer(id: string, color: string | ExpressionSpecification, radiusDp = 8): OverlayLayer {
  return {
    id: `${id}-point`,
    type: 'circle',
    filter: POINT_FILTER,
    paint: {
      'circle-color': color,
      'circle-radius': radiusDp,
      'circle-stroke-color': mapColors.casing,
      'circle-stroke-width': 2.5,
    },
  };
}

/** The text on a point layer's circle. Its padding covers the circle, so that the labels of lower layers avoid it. */
export function createBadgeLabelLayer(id: string): OverlayLayer {
  return {
    id: `${id}-label`,
    type: 'symbol',
    layout: { 'text-field': ['get', 'label'], 'text-font': [LABEL_FONT], 'text-size': 13, 'text-padding': 4 },
    paint: { 'text-color': colors.textInverse },
  };
}

/** Shows each feature's `label`. Give it a source of its own: a glyph error hides every layer of a source. */
export function createLabelLayer(id: string, layout: SymbolLayerSpecification['layout'] = {}): OverlayLayer {
  return {
    id: `${id}-label`,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [LABEL_FONT],
      'text-size': 14,
      'text-padding': 4,
      ...layout,
    },
    paint: { 'text-color': colors.text, 'text-halo-color': mapColors.casing, 'text-halo-width': 2 },
  };
}
