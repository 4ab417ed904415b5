import type { Position } from 'geojson';

import { applyDisplayNumbers } from '@latvus/domain/compartments/numbering.ts';
import { searchFeatures } from '@latvus/domain/geometry/features.ts';
import type { Bounds, DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { findVisiblePosition } from '@latvus/domain/workOrders/visiblePosition.ts';
import { unprojectFromWorld } from '@latvus/domain/geometry/webMercator.ts';
import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';
import type { ActionType } from '@latvus/domain/records/action.ts';
import type { MarkerType } from '@latvus/domain/records/siteMarker.ts';
import type { WorkOrder } from '@latvus/domain/workOrders/workOrder.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { t } from '../../i18n/i18n.ts';
import { colors, mapColors, markerColors, workColors } from '../../theme/theme.ts';
import { formatActionName } from '../../utils/formatActionSummary.ts';
import { createMarkerSvg } from '../../utils/map/markerSymbols.ts';
import type { DocumentContext } from './documentLayout.ts';
import { listBackgroundLabels, MAP_WIDTH, renderMapFigure, renderShapes } from './documentMap.ts';
import { html, type Html, type HtmlValue } from './html.ts';
import type { MapLabel } from './mapLabels.ts';
import { createMapProjection, type MapProjection } from './mapProjection.ts';

const MAP_HEIGHT = 500;
const SYMBOL_SIZE = 18;

export interface MapSheet {
  projection: MapProjection;
  /** Data URIs, in drawing order. */
  tiles: (TileAddress & { uri: string })[];
  attribution: string;
}

export function fitWorkOrderMap(bounds: Bounds): MapProjection {
  return createMapProjection(bounds, MAP_WIDTH, MAP_HEIGHT);
}

export function renderMarkerSymbol(type: MarkerType): Html {
  return { markup: createMarkerSvg(type, SYMBOL_SIZE) };
}

function renderTiles({ tiles, projection }: MapSheet): Html[] {
  return tiles.map(({ zoom, x, y, uri }) => {
    const projectCorner = (offset: number): Position =>
      projection.projectPosition(unprojectFromWorld((x + offset) / 2 ** zoom, (y + offset) / 2 ** zoom));
    const [[left, top], [right]] = [0, 1].map(projectCorner);
    // The overlap hides the seams that antialiasing leaves between adjoining images.
    const size = (right - left + 0.4).toFixed(1);
    return html`<image href="${uri}" x="${left}" y="${top}" width="${size}" height="${size}" />`;
  });
}

function paintWorkArea(type: ActionType, shapes: HtmlValue): Html {
  // The outline tells a final felling from other work also in a print without colour.
  return html`<g
    fill="${workColors[type]}"
    fill-opacity="0.4"
    stroke="${colors.text}"
    stroke-width="2"
    stroke-dasharray="${type === 'finalFelling' ? 'none' : '6 3'}"
    >${shapes}</g
  >`;
}

function paintHatched(kind: 'excluded' | 'protected', shapes: HtmlValue): Html {
  const [color, path] =
    kind === 'excluded' ? [colors.error, 'M2.5 0v5'] : [mapColors.propertyBoundary, 'M2.5 0v5M0 2.5h5'];
  return html`<pattern id="${kind}" width="5" height="5" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
      <path d="${path}" stroke="${color}" stroke-width="${kind === 'excluded' ? 1.2 : 0.5}" />
    </pattern>
    <g fill="url(#${kind})" stroke="${color}" stroke-width="1.2">${shapes}</g>`;
}

function renderLegend({ sites, markers, protectedCompartments }: WorkOrder): Html {
  const swatch = html`<path d="M1 2h22v14H1Z" />`;
  const renderEntry = (symbol: Html, label: string): Html => html`<span>${symbol}${label}</span>`;
  const renderAreaEntry = (paint: Html, label: string): Html =>
    renderEntry(html`<svg width="24" height="${SYMBOL_SIZE}">${paint}</svg>`, label);
  const workEntries = [...groupByKey(sites, ({ action }) => action.type).values()].map((typeSites) => {
    const names = new Set(typeSites.map(({ action }) => formatActionName(action)));
    return renderAreaEntry(paintWorkArea(typeSites[0].action.type, swatch), [...names].join(' / '));
  });
  return html`<p class="legend">
    ${workEntries}
    ${sites.some(({ excludedParts }) => excludedParts.length > 0) && renderAreaEntry(paintHatched('excluded', swatch), t('field:exclusion.legend'))}
    ${protectedCompartments.length > 0 && renderAreaEntry(paintHatched('protected', swatch), t('field:order.protected'))}
    ${[...new Set(markers.map(({ type }) => type))].map((type) => renderEntry(renderMarkerSymbol(type), t(`fieldRules:markerTypes.${type}`)))}
  </p>`;
}

export function renderWorkOrderMap(
  order: WorkOrder,
  sheet: MapSheet,
  { compartments, unitSystem }: DocumentContext,
): Html {
  const { sites, markers, protectedCompartments } = order;
  const { projection } = sheet;
  const ground = sites.flatMap((site) => site.ground);
  const visibleCompartments = applyDisplayNumbers(searchFeatures(compartments, projection.visibleBounds), compartments);

  function locateVisible<Item extends { geometry: DamageGeometry }>(
    items: readonly Item[],
  ): { item: Item; anchor: [number, number] }[] {
    return items.flatMap((item) => {
      const position = findVisiblePosition(item.geometry, projection.visibleBounds);
      return position ? [{ item, anchor: projection.projectPosition(position) }] : [];
    });
  }

  const visibleMarkers = locateVisible(markers);
  const shapes = html`${renderTiles(sheet)}
    <g fill="${sheet.tiles.length > 0 ? 'none' : colors.tint}" stroke="${mapColors.compartment}" stroke-width="0.5"
      >${renderShapes(visibleCompartments, projection)}</g
    >
    ${sites.map((site) => paintWorkArea(site.action.type, renderShapes(site.ground, projection)))}
    ${paintHatched('protected', renderShapes(protectedCompartments, projection))}
    ${paintHatched(
      'excluded',
      renderShapes(
        sites.flatMap(({ excludedParts }) => excludedParts),
        projection,
      ),
    )}
    ${markers
      .filter(({ geometry }) => geometry.type !== 'Point')
      .map(
        (marker) =>
          html`<g
            color="${markerColors[marker.type]}"
            fill="currentColor"
            fill-opacity="0.3"
            stroke="currentColor"
            stroke-width="1.5"
            stroke-dasharray="${marker.type === 'haulRoad' ? '7 3' : 'none'}"
            >${renderShapes([marker], projection)}</g
          >`,
      )}
    ${visibleMarkers.map(({ item, anchor }) => html`<g transform="translate(${anchor.map((value) => value - SYMBOL_SIZE / 2).join(' ')})">${renderMarkerSymbol(item.type)}</g>`)}`;
  const labels: MapLabel[] = [
    ...locateVisible(ground).map(({ item, anchor }) => ({
      text: item.compartment.number,
      anchor,
      kind: 'shape' as const,
    })),
    ...visibleMarkers.map(({ item, anchor }) => ({ text: item.reference, anchor, kind: 'marker' as const })),
    ...listBackgroundLabels(
      visibleCompartments.filter(({ id }) => ground.every(({ compartment }) => compartment.id !== id)),
      projection,
    ),
  ];
  return html`<div class="map-sheet">
    ${renderMapFigure({ projection, shapes, labels, caption: sheet.attribution, unitSystem })}${renderLegend(order)}
  </div>`;
}
