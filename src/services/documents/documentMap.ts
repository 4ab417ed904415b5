import type { Position } from 'geojson';

import { calculateBounds, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import { searchFeatures } from '@latvus/domain/geometry/features.ts';
import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';
import { getRings } from '@latvus/domain/geometry/polygons.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';
import { clampValue } from '@latvus/domain/utils/clampValue.ts';

import { t } from '../../i18n/i18n.ts';
import { colors } from '../../theme/theme.ts';
import { formatPosition } from '../../utils/formatPosition.ts';
import { calculateScaleBar } from '../../utils/map/scaleBar.ts';
import { html, type Html } from './html.ts';
import { type MapLabel, renderMapLabels } from './mapLabels.ts';
import { createMapProjection, type MapProjection } from './mapProjection.ts';

export const MAP_WIDTH = 680;
const MIN_MAP_HEIGHT = 320;
const MAX_MAP_HEIGHT = 620;
const HEIGHT_PER_FEATURE = 20;
const MAX_SCALE_BAR_WIDTH = 120;

/** In square SVG units. A smaller background compartment has no room for its number. */
const MIN_LABELED_AREA = 600;

interface DocumentMap {
  /** The subject of the document: coloured, labelled and fitted into view. */
  features: readonly { geometry: DamageGeometry; label: string }[];
  featureColor: string;
  /** Drawn in the background. */
  compartments: readonly Pick<Compartment, 'id' | 'number' | 'geometry' | 'areaM2'>[];
  hatchedAreas?: readonly { geometry: DamageGeometry }[];
  caption: string;
  unitSystem: UnitSystem;
}

function renderGeometry(geometry: DamageGeometry, { projectPosition }: MapProjection): Html {
  const formatLine = (positions: Position[]): string => `M${positions.map(projectPosition).join(' ')}`;
  if (geometry.type === 'Point') {
    const [x, y] = projectPosition(geometry.coordinates);
    return html`<circle cx="${x}" cy="${y}" r="4.5" fill-opacity="1" />`;
  }
  if (geometry.type === 'LineString') {
    return html`<path d="${formatLine(geometry.coordinates)}" fill="none" stroke="currentColor" stroke-width="2.5" />`;
  }
  const rings = getRings(geometry);
  return html`<path d="${rings.map((ring) => `${formatLine(ring)}Z`)}" />`;
}

function renderScaleBar({ metresPerUnit, height }: MapProjection, unitSystem: UnitSystem): Html {
  const { label, fraction } = calculateScaleBar(MAX_SCALE_BAR_WIDTH * metresPerUnit, unitSystem);
  return html`<g transform="translate(12 ${height - 12})">
    <path d="M0 -4v4h${fraction * MAX_SCALE_BAR_WIDTH}v-4" fill="none" stroke="${colors.text}" stroke-width="1.2" />
    <text x="5" y="-5">${label}</text>
  </g>`;
}

export function renderShapes(items: readonly { geometry: DamageGeometry }[], projection: MapProjection): Html[] {
  return items.map(({ geometry }) => renderGeometry(geometry, projection));
}

export function createLabel(
  text: string,
  geometry: DamageGeometry,
  kind: MapLabel['kind'],
  projection: MapProjection,
): MapLabel {
  return { text, kind, anchor: projection.projectPosition(findMarkerPosition(geometry)) };
}

export function listBackgroundLabels(compartments: DocumentMap['compartments'], projection: MapProjection): MapLabel[] {
  return compartments
    .filter(({ areaM2 }) => areaM2 / projection.metresPerUnit ** 2 >= MIN_LABELED_AREA)
    .map(({ number, geometry }) => createLabel(number, geometry, 'background', projection));
}

interface MapFigure extends Pick<DocumentMap, 'caption' | 'unitSystem'> {
  projection: MapProjection;
  shapes: Html;
  labels: readonly MapLabel[];
}

/** Draws `shapes` under their labels, a scale bar and a north arrow. */
export function renderMapFigure({ projection, shapes, caption, unitSystem, ...figure }: MapFigure): Html {
  const labels = renderMapLabels(figure.labels, projection);
  return html`<figure>
    <svg viewBox="0 0 ${MAP_WIDTH} ${projection.height}" fill-rule="evenodd" stroke-linejoin="round">
      ${shapes}
      <g font-size="10" fill="${colors.text}" stroke="${colors.card}" stroke-width="2.5" paint-order="stroke">
        ${labels.content} ${renderScaleBar(projection, unitSystem)}
        <g transform="translate(${MAP_WIDTH - 18} 10)">
          <path d="M0 0l6 17l-6 -4l-6 4Z" />
          <text y="29" text-anchor="middle">${t('documents:map.north')}</text>
        </g>
      </g>
    </svg>
    <figcaption>
      ${caption} ${t('documents:map.center', { position: formatPosition(projection.center) })}
      ${labels.omittedCount > 0 && t('documents:map.omittedLabels', { count: labels.omittedCount })}
    </figcaption>
  </figure>`;
}

/** The view that shows `features`; null without any. */
export function fitDocumentMap(features: readonly { geometry: DamageGeometry }[]): MapProjection | null {
  const bounds = mergeBounds(features.map(({ geometry }) => calculateBounds(geometry)));
  if (!bounds) return null;
  const height = clampValue(features.length * HEIGHT_PER_FEATURE, MIN_MAP_HEIGHT, MAX_MAP_HEIGHT);
  return createMapProjection(bounds, MAP_WIDTH, height);
}

/** Inline SVG, which needs no tiles and so works offline. Returns null without features. */
export function renderDocumentMap({
  features,
  featureColor,
  compartments,
  hatchedAreas = [],
  caption,
  unitSystem,
}: DocumentMap): Html | null {
  const projection = fitDocumentMap(features);
  if (!projection) return null;
  const featureGeometries = new Set(features.map(({ geometry }) => geometry));
  const background = searchFeatures(compartments, projection.visibleBounds).filter(
    ({ geometry }) => !featureGeometries.has(geometry),
  );
  const labels = [
    ...features.map(({ label, geometry }) =>
      createLabel(label, geometry, geometry.type === 'Point' ? 'marker' : 'shape', projection),
    ),
    ...listBackgroundLabels(background, projection),
  ];
  const shapes = html`<g fill="${colors.tint}" stroke="${colors.outline}" stroke-width="0.4"
      >${renderShapes(background, projection)}</g
    >
    <g color="${featureColor}" fill="currentColor" fill-opacity="0.55" stroke="${colors.text}">
      ${renderShapes(features, projection)}
    </g>
    <pattern id="hatch" width="6" height="6" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
      <path d="M3 0v6" stroke="${colors.error}" stroke-width="1" />
    </pattern>
    <g fill="url(#hatch)" fill-opacity="0.6" stroke="${colors.error}" stroke-width="0.8">
      ${renderShapes(hatchedAreas, projection)}
    </g>`;
  return renderMapFigure({ projection, shapes, labels, caption, unitSystem });
}
