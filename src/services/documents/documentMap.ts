import type { Position } from 'geojson';

import { calculateBounds, doBoundsIntersect, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import { getPolygons } from '@latvus/domain/geometry/polygons.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { DamageGeometry } from '@latvus/domain/records/geometrySchemas.ts';
import { formatCount } from '@latvus/domain/units/format.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { colors } from '../../theme/theme.ts';
import { findMarkerPosition } from '../../utils/featureHitTest.ts';
import { formatPosition } from '../../utils/formatPosition.ts';
import { calculateScaleBar } from '../../utils/scaleBar.ts';
import { html, type Html } from './html.ts';
import { renderMapLabels } from './mapLabels.ts';
import { createMapProjection, MAP_SIZE, type MapProjection } from './mapProjection.ts';

const MAX_SCALE_BAR_WIDTH = 120;

interface DocumentMap {
  /** The subject of the document: coloured, labelled and fitted into view. */
  features: readonly { geometry: DamageGeometry; label: string }[];
  featureColor: string;
  /** Drawn in the background. */
  compartments: readonly Compartment[];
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
  const rings = getPolygons(geometry).flat();
  return html`<path d="${rings.map((ring) => `${formatLine(ring)}Z`)}" />`;
}

function renderScaleBar(metresPerUnit: number, unitSystem: UnitSystem): Html {
  const { label, fraction } = calculateScaleBar(MAX_SCALE_BAR_WIDTH * metresPerUnit, unitSystem);
  return html`<g transform="translate(12 ${MAP_SIZE.height - 12})">
    <path d="M0 -4v4h${fraction * MAX_SCALE_BAR_WIDTH}v-4" fill="none" stroke="${colors.text}" stroke-width="1.2" />
    <text x="5" y="-5">${label}</text>
  </g>`;
}

/** Inline SVG, which needs no tiles and so works offline. Returns null without features. */
export function renderDocumentMap({
  features,
  featureColor,
  compartments,
  caption,
  unitSystem,
}: DocumentMap): Html | null {
  const bounds = mergeBounds(features.map(({ geometry }) => calculateBounds(geometry)));
  if (!bounds) return null;
  const projection = createMapProjection(bounds);
  const renderShapes = (items: readonly { geometry: DamageGeometry }[]): Html[] =>
    items
      .filter(({ geometry }) => doBoundsIntersect(calculateBounds(geometry), projection.visibleBounds))
      .map(({ geometry }) => renderGeometry(geometry, projection));
  const labels = renderMapLabels(
    features.map(({ geometry, label }) => ({
      text: label,
      anchor: projection.projectPosition(findMarkerPosition(geometry)),
      hasMarker: geometry.type === 'Point',
    })),
  );
  return html`<figure>
    <svg viewBox="0 0 ${MAP_SIZE.width} ${MAP_SIZE.height}" fill-rule="evenodd" stroke-linejoin="round">
      <g fill="${colors.tint}" stroke="${colors.outline}" stroke-width="0.4">${renderShapes(compartments)}</g>
      <g color="${featureColor}" fill="currentColor" fill-opacity="0.55" stroke="${colors.text}">
        ${renderShapes(features)}
      </g>
      <g font-size="10" fill="${colors.text}" stroke="${colors.card}" stroke-width="2.5" paint-order="stroke">
        ${labels.content} ${renderScaleBar(projection.metresPerUnit, unitSystem)}
        <g transform="translate(${MAP_SIZE.width - 18} 10)">
          <path d="M0 0l6 17l-6 -4l-6 4Z" />
          <text y="29" text-anchor="middle">N</text>
        </g>
      </g>
    </svg>
    <figcaption>
      ${caption} Map centre: ${formatPosition(projection.center)} (WGS84).
      ${labels.omittedCount > 0 && `There is no room for ${formatCount(labels.omittedCount, 'number')} at this scale.`}
    </figcaption>
  </figure>`;
}
