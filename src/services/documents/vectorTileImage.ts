import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { createExpression, featureFilter } from '@maplibre/maplibre-gl-style-spec';
import { PbfReader } from 'pbf';

import { getLanguage } from '@latvus/domain/i18n/i18n.ts';

import type { OverlayLayer } from '../../types/mapView.ts';
import { createForestLabelLayers, FOREST_STYLE_LAYERS } from '../map/forestStyle.ts';
import { html, type HtmlValue } from './html.ts';

/** The zoom whose line widths suit paper, whatever the map's scale. */
const STYLE_CONTEXT = { zoom: 14 };

/** Their values are plain arrays, which would be parsed as expressions. */
const LIST_PROPERTIES = ['line-dasharray', 'text-font'];

/** Returns a reader of the paint and layout properties of `styleLayer`. */
function compileStyle({ id, paint, layout }: OverlayLayer): (name: string, feature: VectorTileFeature) => HtmlValue {
  const expressions = new Map(
    Object.entries({ ...paint, ...layout }).map(([name, value]) => {
      const parsed = createExpression(LIST_PROPERTIES.includes(name) ? ['literal', value] : value, name);
      if (parsed.result === 'error') throw new Error(`${name} of style layer ${id}: ${parsed.value[0].message}`);
      return [name, parsed.value];
    }),
  );
  return (name, feature) => expressions.get(name)?.evaluate(STYLE_CONTEXT, feature);
}

function renderStyleLayer(styleLayer: OverlayLayer, { layers }: VectorTile, size: number): HtmlValue {
  const sourceLayer = layers[styleLayer['source-layer'] ?? ''];
  if (!sourceLayer) return null;
  const { filter } = featureFilter(styleLayer.filter, styleLayer.id);
  const readStyle = compileStyle(styleLayer);
  const scaleCoordinate = (value: number): string => ((value * size) / sourceLayer.extent).toFixed(1);

  function renderFeature(feature: VectorTileFeature): HtmlValue {
    const getStyle = (name: string): HtmlValue => readStyle(name, feature);
    const paths = feature.loadGeometry().map((path) => path.map(({ x, y }) => [x, y].map(scaleCoordinate)));
    const pathData = paths.map((path) => `M${path.join(' ')}`);
    if (styleLayer.type === 'fill') return html`<path d="${pathData}" fill="${getStyle('fill-color')}" />`;
    if (styleLayer.type === 'line') {
      const width = Number(getStyle('line-width'));
      const dashes = (getStyle('line-dasharray') as number[] | undefined)?.map((ratio) => (ratio * width).toFixed(1));
      return html`<path
        d="${pathData}"
        stroke="${getStyle('line-color')}"
        stroke-width="${width.toFixed(1)}"
        stroke-dasharray="${dashes?.join(' ') ?? 'none'}"
      />`;
    }
    // Names along lines are left out: without collision detection they would cover each other.
    if (paths[0].length > 1) return null;
    const [[[x, y]]] = paths;
    return html`<text x="${x}" y="${y}" fill="${getStyle('text-color')}">${getStyle('text-field')}</text>`;
  }

  return Array.from({ length: sourceLayer.length }, (_, index) => sourceLayer.feature(index))
    .filter((feature) => filter(STYLE_CONTEXT, feature))
    .map(renderFeature);
}

/** Draws an uncompressed vector tile in the map's style, as the data URI of an SVG image that is `size` units wide. */
export function renderVectorTileUri(bytes: Uint8Array, size: number): string {
  const tile = new VectorTile(new PbfReader(bytes));
  const styleLayers = [...FOREST_STYLE_LAYERS, ...createForestLabelLayers(getLanguage())];
  const { markup } = html`<svg
    xmlns="http://www.w3.org/2000/svg"
    viewBox="0 0 ${size} ${size}"
    fill="none"
    stroke-linejoin="round"
    font-family="sans-serif"
    font-size="10"
    font-style="italic"
    text-anchor="middle"
  >
    ${styleLayers.map((styleLayer) => renderStyleLayer(styleLayer, tile, size))}
  </svg>`;
  return `data:image/svg+xml;charset=utf-8,${encodeURIComponent(markup.replace(/\s+/g, ' '))}`;
}
