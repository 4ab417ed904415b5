import { parseISO } from 'date-fns/parseISO';

import { SQUARE_METRES_PER_HECTARE } from '@latvus/domain/geometry/area.ts';
import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';
import { sumTimberRows } from '@latvus/domain/pricing/timberRows.ts';
import { formatCompartmentNumbers } from '@latvus/domain/proposals/proposalText.ts';
import { formatQuantity } from '@latvus/domain/units/format.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';
import { MARKER_ROLES } from '@latvus/domain/workOrders/markerRoles.ts';
import type { OrderMarker, WorkOrder } from '@latvus/domain/workOrders/workOrder.ts';

import { t } from '../../i18n/i18n.ts';
import { formatActionName } from '../../utils/formatActionSummary.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { formatPosition } from '../../utils/formatPosition.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { sumOrderAreaHa } from '../../utils/printedTotals.ts';
import { type DocumentContext, renderDocumentPage, renderFacts, renderTable } from './documentLayout.ts';
import { createExtentColumns } from './extentColumns.ts';
import { html, type Html, type HtmlValue } from './html.ts';
import { type MapSheet, renderMarkerSymbol, renderWorkOrderMap } from './workOrderMap.ts';

export interface WorkOrderDetails {
  sheets: readonly MapSheet[];
  instructions: string;
  registerNumber: string;
  /** Lines of text; empty ones are left out. */
  buyerContact: readonly (string | undefined)[];
  ownerContact: readonly (string | undefined)[];
  /** YYYY-MM-DD. */
  fellingDeadline: string | null;
}

function renderMarker(marker: OrderMarker, unitSystem: UnitSystem): Html {
  const { type, reference, bufferM, isOnGround, note } = marker;
  const details = joinDetails(
    bufferM === 0 && t('field:exclusion.legend'),
    Boolean(bufferM) && t('field:order.buffer', { width: formatQuantity(bufferM ?? 0, 'length', unitSystem) }),
    isOnGround && MARKER_ROLES[type] !== 'access' && t('field:order.onGround'),
    formatPosition(findMarkerPosition(marker.geometry)),
  );
  return html`<div class="marker">
    ${renderMarkerSymbol(type)}
    <div>
      <p><b>${reference} ${t(`fieldRules:markerTypes.${type}`)}</b> · ${details}</p>
      <p class="note">${note}</p>
    </div>
  </div>`;
}

function renderMarkers({ markers }: WorkOrder, roles: readonly string[], unitSystem: UnitSystem): Html[] {
  return markers
    .filter(({ type }) => roles.includes(MARKER_ROLES[type]))
    .map((marker) => renderMarker(marker, unitSystem));
}

function renderHazards(order: WorkOrder, unitSystem: UnitSystem): Html {
  const worked = new Map(
    order.sites.flatMap(({ ground }) => ground.map(({ compartment }) => [compartment.id, compartment] as const)),
  );
  const nearbyNumbers = order.protectedCompartments.filter(({ id }) => !worked.has(id)).map(({ number }) => number);
  const restrictions = [...worked.values()]
    .filter(({ isProtected, cuttingRestriction }) => isProtected || cuttingRestriction)
    .map(({ number, isProtected, cuttingRestriction, protectionReason }) =>
      joinDetails(
        t('compartments:title', { number }),
        isProtected && t('field:order.protectedInside'),
        cuttingRestriction && t(`compartmentRules:cuttingRestrictions.${cuttingRestriction}`),
        protectionReason,
      ),
    );
  if (nearbyNumbers.length > 0)
    restrictions.push(t('field:order.protectedNearby', { compartments: formatCompartmentNumbers(nearbyNumbers) }));
  const entries = [
    ...renderMarkers(order, ['hazard', 'protected'], unitSystem),
    ...restrictions.map((text) => html`<p class="marker"><b>${text}</b></p>`),
  ];
  return html`<h2>${t('field:order.hazards')}</h2>
    <div class="notice">${entries.length > 0 ? entries : t('field:order.noHazards')}</div>`;
}

function renderSites(order: WorkOrder, unitSystem: UnitSystem): HtmlValue {
  const rows = order.sites.map((site) => ({
    ...site,
    volumeM3: site.action.volumeM3,
    numbers: site.ground.map(({ compartment }) => compartment.number).join(', ') || '–',
  }));
  const total = { areaM2: sumOrderAreaHa(order, unitSystem) * SQUARE_METRES_PER_HECTARE, volumeM3: order.volumeM3 };
  return [
    renderTable<(typeof rows)[number]>(
      t('field:order.work'),
      [
        {
          heading: t('field:order.compartments'),
          kind: 'text',
          formatCell: ({ numbers }) => numbers,
          total: t('field:order.total'),
        },
        {
          heading: t('common:type'),
          kind: 'unbroken',
          formatCell: ({ action }) => `${formatActionName(action)} ${action.plannedYear}`,
        },
        {
          heading: t('compartmentRules:fields.harvestSeason'),
          kind: 'text',
          formatCell: ({ harvestSeason }) =>
            harvestSeason ? t(`compartmentRules:harvestSeasons.${harvestSeason}`) : '–',
        },
        ...createExtentColumns(rows, unitSystem, total),
      ],
      rows,
    ),
    rows.map(
      ({ numbers, action }) => action.note && html`<p class="note footnote"><b>${numbers}:</b> ${action.note}</p>`,
    ),
  ];
}

function renderAssortments({ sites }: WorkOrder, unitSystem: UnitSystem): HtmlValue {
  if (sites.every(({ action }) => action.assortments.length === 0)) return null;
  const rows = sumTimberRows(sites.map(({ action }) => action)).map(({ key, volumeM3 }) => ({
    key,
    volumeM3,
    areaM2: 0,
  }));
  const [, volumeColumn] = createExtentColumns(rows, unitSystem);
  return renderTable<(typeof rows)[number]>(
    t('field:order.assortments'),
    [
      {
        heading: t('field:order.assortment'),
        kind: 'text',
        formatCell: ({ key }) => t(`pricing:timber.${key}`),
        total: t('field:order.total'),
      },
      volumeColumn,
    ],
    rows,
  );
}

function renderContact(caption: string, lines: readonly (string | undefined)[]): Html {
  return html`<div>
    <p class="caption">${caption}</p>
    <p class="note">${lines.filter(Boolean).join('\n') || '–'}</p>
  </div>`;
}

/** The document has no prices, since it goes to the contractor. */
export function renderWorkOrderDocument(order: WorkOrder, details: WorkOrderDetails, context: DocumentContext): string {
  const { unitSystem } = context;
  const { sheets, instructions, fellingDeadline } = details;
  const otherMarkers = renderMarkers(order, ['other'], unitSystem);
  const tiles = {
    [t('common:area')]: formatQuantity(sumOrderAreaHa(order, unitSystem), 'area', unitSystem),
    [t('common:volume')]: formatQuantity(order.volumeM3, 'volume', unitSystem),
    ...(fellingDeadline && { [t('field:order.deadline')]: formatDate(parseISO(fellingDeadline).getTime()) }),
  };
  return renderDocumentPage({
    title: t('field:order.title'),
    subtitle: joinDetails(context.propertyName, details.registerNumber),
    teamName: context.teamName,
    issuedAt: context.printedAt,
    body: [
      renderHazards(order, unitSystem),
      renderFacts(tiles, 'tiles'),
      sheets.map((sheet) => renderWorkOrderMap(order, sheet, context)),
      html`<h2>${t('field:order.access')}</h2>`,
      order.markers.every(({ type }) => type !== 'landing') && html`<p>${t('field:order.noLanding')}</p>`,
      renderMarkers(order, ['access'], unitSystem),
      (instructions || otherMarkers.length > 0) &&
        html`<h2>${t('field:order.instructions')}</h2>
          <p class="note">${instructions}</p>
          ${otherMarkers}`,
      renderSites(order, unitSystem),
      renderAssortments(order, unitSystem),
      html`<h2>${t('field:order.contacts')}</h2>
        <div class="columns">
          ${renderContact(t('field:order.orderedBy'), details.buyerContact)}${renderContact(t('field:order.owner'), details.ownerContact)}
        </div>`,
    ],
  });
}
