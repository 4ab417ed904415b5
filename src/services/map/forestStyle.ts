import type {
  ExpressionSpecification,
  FilterSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { Language } from '@latvus/domain/i18n/i18n.ts';

import { basemapColors as palette, colors, LABEL_FONT, mapColors } from '../../theme/theme.ts';
import type { OverlayLayer } from '../../types/mapView.ts';

/** A source layer of Protomaps schema 4, and the conditions that its features must meet. */
type Selection = [sourceLayer: string, ...conditions: ExpressionSpecification[]];

function matchValues(input: ExpressionSpecification, values: string[]): ExpressionSpecification {
  return ['match', input, values, true, false];
}

function matchKinds(...kinds: string[]): ExpressionSpecification {
  return matchValues(['get', 'kind'], kinds);
}

const IS_AREA = matchValues(['geometry-type'], ['Polygon', 'MultiPolygon']);
const IS_LINE = matchValues(['geometry-type'], ['LineString', 'MultiLineString']);
const IS_POINT = matchValues(['geometry-type'], ['Point']);
const IS_TRACK = matchValues(['get', 'kind_detail'], ['track']);
const IS_TRAIL = matchValues(['get', 'kind_detail'], ['path', 'footway', 'cycleway', 'bridleway']);
const MINOR_ROADS: Selection = ['roads', matchKinds('minor_road')];
const MAJOR_ROADS: Selection = ['roads', matchKinds('major_road', 'highway')];

const LAND_COLOR: ExpressionSpecification = [
  'match',
  ['get', 'kind'],
  ['forest', 'wood'],
  palette.forest,
  ['scrub', 'grassland', 'grass', 'meadow', 'park', 'golf_course'],
  palette.openLand,
  ['farmland', 'orchard', 'allotments'],
  palette.field,
  ['bare_rock', 'barren', 'sand', 'beach'],
  palette.rock,
  ['urban_area', 'residential', 'commercial', 'industrial', 'farmyard'],
  palette.builtUp,
  'rgba(0, 0, 0, 0)',
];

function selectFeatures(
  id: string,
  [sourceLayer, ...conditions]: Selection,
): { id: string; 'source-layer': string; filter: FilterSpecification } {
  return { id, 'source-layer': sourceLayer, filter: ['all', ...conditions] };
}

function createFill(id: string, selection: Selection, color: string | ExpressionSpecification): OverlayLayer {
  return { ...selectFeatures(id, [...selection, IS_AREA]), type: 'fill', paint: { 'fill-color': color } };
}

/** `width` applies at zoom 15, where a compartment fills about half of a phone's screen. */
function createLine(id: string, selection: Selection, color: string, width: number, dashes?: number[]): OverlayLayer {
  const paint: LineLayerSpecification['paint'] = {
    'line-color': color,
    'line-width': ['interpolate', ['exponential', 1.4], ['zoom'], 8, width / 5, 15, width, 19, 3 * width],
    ...(dashes && { 'line-dasharray': dashes }),
  };
  return { ...selectFeatures(id, selection), type: 'line', layout: { 'line-join': 'round' }, paint };
}

/** Tracks, paths and ditches are stronger than on a street map: they decide where a forest machine can go. */
export const FOREST_STYLE_LAYERS: readonly OverlayLayer[] = [
  createFill('land', ['earth'], palette.land),
  createFill('landcover', ['landcover'], LAND_COLOR),
  createFill('landuse', ['landuse'], LAND_COLOR),
  createFill('wetland', ['landuse', matchKinds('wetland')], palette.wetland),
  createLine('streams', ['water', IS_LINE, ['!', matchKinds('river', 'canal')]], palette.stream, 1.5),
  createLine('rivers', ['water', IS_LINE, matchKinds('river', 'canal')], palette.stream, 3),
  createFill('water', ['water'], palette.water),
  createFill('buildings', ['buildings'], palette.building),
  createLine('cliffs', ['earth', matchKinds('cliff')], palette.path, 4, [0.3, 0.7]),
  createLine(
    'reserves',
    ['landuse', matchKinds('national_park', 'nature_reserve', 'protected_area')],
    palette.reserve,
    2.5,
    [3, 1],
  ),
  createLine('boundaries', ['boundaries', IS_LINE], palette.boundary, 3, [4, 1, 1, 1]),
  createLine('railways', ['roads', matchKinds('rail'), ['!', ['has', 'is_tunnel']]], palette.building, 2.5),
  createLine('paths', ['roads', IS_TRAIL], palette.path, 1.2, [2.5, 2]),
  createLine('tracks', ['roads', IS_TRACK], palette.track, 2.5, [5, 1]),
  createLine('minor-road-casing', MINOR_ROADS, palette.roadCasing, 5),
  createLine('major-road-casing', MAJOR_ROADS, palette.roadCasing, 8),
  createLine('minor-roads', MINOR_ROADS, palette.minorRoad, 3.2),
  createLine('major-roads', MAJOR_ROADS, palette.majorRoad, 6),
];

export function createForestLabelLayers(language: Language): OverlayLayer[] {
  // `script` marks a name that is not in Latin letters, which are the only bundled ones.
  const localName: ExpressionSpecification = ['case', ['has', 'script'], ['get', 'name:en'], ['get', 'name']];
  const createLabel = (
    id: string,
    selection: Selection,
    color: string,
    layout?: SymbolLayerSpecification['layout'],
  ): OverlayLayer => ({
    ...selectFeatures(id, selection),
    type: 'symbol',
    layout: {
      'text-field': ['coalesce', ['get', `name:${language}`], localName],
      'text-font': [LABEL_FONT],
      'text-size': 12,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': mapColors.casing, 'text-halo-width': 1.5 },
  });
  const alongLine = { 'symbol-placement': 'line' } as const;
  return [
    {
      ...createLabel('road-names', ['roads', ['!', matchKinds('rail', 'ferry')]], palette.path, alongLine),
      minzoom: 13,
    },
    { ...createLabel('stream-names', ['water', IS_LINE], palette.waterLabel, alongLine), minzoom: 12 },
    createLabel('landmark-names', ['pois', matchKinds('peak', 'nature_reserve', 'national_park')], palette.track),
    createLabel('island-names', ['earth', IS_POINT], palette.path),
    createLabel('water-names', ['water', IS_POINT], palette.waterLabel, { 'text-size': 13 }),
    createLabel('place-names', ['places', IS_POINT], colors.text, {
      'text-size': 14,
      'symbol-sort-key': ['to-number', ['get', 'min_zoom']],
    }),
  ];
}
