import { sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { calculateBounds, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import { searchFeatures } from '@latvus/domain/geometry/features.ts';
import type { AreaGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { Outlook } from '@latvus/domain/outlook/outlook.ts';
import { ACTION_TYPES } from '@latvus/domain/records/action.ts';
import type { StandingTimber } from '@latvus/domain/timber/standingTimber.ts';

import { t } from '../../i18n/i18n.ts';
import { classColors, colors, workColors } from '../../theme/theme.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { createLegend, getCompartmentColor, type Legend } from '../../utils/map/compartmentColors.ts';
import { type DocumentContext, renderColorLegend } from './documentLayout.ts';
import { createLabel, MAP_WIDTH, renderMapFigure, renderShapes } from './documentMap.ts';
import type { StandWorkIndex } from './forestPlanTables.ts';
import { html, type Html, type HtmlValue } from './html.ts';
import type { MapLabel } from './mapLabels.ts';
import { createMapProjection, type MapProjection, projectCenter, simplifyForPrint } from './mapProjection.ts';

/** Two maps fill a page. */
const SHEET_HEIGHT = 400;
const INDEX_HEIGHT = 820;
/** In square SVG units: the mean compartment has room for its number or a year. */
const MIN_MEAN_AREA = 1300;
/** About 1:7,500, which is not enlarged for the sake of very small compartments. */
const FINEST_METRES_PER_UNIT = 2;
const FILL_OPACITY = 0.6;
const SHEET_COLORS = [
  ...classColors.species,
  classColors.volume[4],
  classColors.age[1],
  colors.information,
  colors.error,
];

export interface PlanSheet {
  timbers: readonly StandingTimber[];
  projection: MapProjection;
}

function fitTimbers(timbers: readonly StandingTimber[], height: number): MapProjection | null {
  const bounds = mergeBounds(timbers.map(({ compartment }) => calculateBounds(compartment.geometry)));
  return bounds && createMapProjection(bounds, MAP_WIDTH, height);
}

/** Halves the extent until the compartments are legible, so that parcels far apart also get sheets of their own. */
export function divideIntoSheets(timbers: readonly StandingTimber[]): PlanSheet[] {
  const projection = fitTimbers(timbers, SHEET_HEIGHT);
  if (!projection) return [];
  const legibleMetresPerUnit = Math.sqrt(sumAreaM2(timbers) / timbers.length / MIN_MEAN_AREA);
  if (projection.metresPerUnit <= Math.max(legibleMetresPerUnit, FINEST_METRES_PER_UNIT))
    return [{ timbers, projection }];

  const centers = timbers.map(({ compartment }) => projectCenter(compartment.geometry, projection));
  const [{ values, middle }] = [MAP_WIDTH, SHEET_HEIGHT]
    .map((size, axis) => {
      const axisValues = centers.map((center) => center[axis]);
      const [minimum, maximum] = [Math.min(...axisValues), Math.max(...axisValues)];
      return { values: axisValues, middle: (minimum + maximum) / 2, spread: (maximum - minimum) / size };
    })
    .sort((first, second) => second.spread - first.spread);
  const halves = [true, false].map((isFirst) => timbers.filter((_timber, index) => values[index] < middle === isFirst));
  return halves[0].length > 0 ? halves.flatMap(divideIntoSheets) : [{ timbers, projection }];
}

function renderAreas(items: readonly { geometry: AreaGeometry }[], projection: MapProjection): Html[] {
  return renderShapes(
    items.map(({ geometry }) => ({ geometry: simplifyForPrint(geometry, projection) })),
    projection,
  );
}

function renderSheetIndex(
  sheets: readonly PlanSheet[],
  { timbers }: Outlook,
  { unitSystem }: DocumentContext,
): HtmlValue {
  const projection = fitTimbers(timbers, INDEX_HEIGHT);
  if (!projection || sheets.length < 2) return null;
  const shapes = html`<g fill-opacity="${FILL_OPACITY}" stroke="${colors.outline}" stroke-width="0.3">
    ${sheets.map(
      (sheet, index) =>
        html`<g fill="${SHEET_COLORS[index % SHEET_COLORS.length]}"
          >${renderAreas(
            sheet.timbers.map(({ compartment }) => compartment),
            projection,
          )}</g
        >`,
    )}
  </g>`;
  const labels = sheets.map((sheet, index): MapLabel => ({
    text: t('outlook:document.sheet', { number: index + 1 }),
    anchor: projection.projectPosition(sheet.projection.center),
    kind: 'shape',
  }));
  return html`<section class="page">
    <h2>${t('outlook:document.sheetIndex')}</h2>
    ${renderMapFigure({ projection, shapes, labels, caption: t('outlook:document.indexCaption'), unitSystem })}
  </section>`;
}

/** The compartments by age, and below them the next work of each. */
function renderSheet(
  { timbers, projection }: PlanSheet,
  sheetName: string | false,
  workIndex: StandWorkIndex,
  context: DocumentContext,
): Html {
  const { unitSystem } = context;
  const ownIds = new Set(timbers.map(({ compartment }) => compartment.id));
  const neighbours = searchFeatures(context.compartments, projection.visibleBounds).filter(({ id }) => !ownIds.has(id));
  const backgroundId = `neighbours-${timbers[0].compartment.id}`;
  const background = html`<g id="${backgroundId}" fill="${colors.page}" stroke="${colors.separator}" stroke-width="0.6"
    >${renderAreas(neighbours, projection)}</g
  >`;
  const stands = timbers.map((timber) => ({
    timber,
    shape: renderAreas([timber.compartment], projection),
    label: createLabel(timber.compartment.number, timber.compartment.geometry, 'compartment', projection),
    nextWork: workIndex.get(timber.compartment.id)?.[0],
  }));
  const protectedShapes = stands.filter(({ timber }) => timber.compartment.isProtected).map(({ shape }) => shape);
  const worked = stands.flatMap(({ nextWork, ...stand }) => (nextWork ? { ...stand, ...nextWork } : []));

  function renderMap(
    kind: 'standMap' | 'workMap',
    fills: Html[],
    labels: MapLabel[],
    entries: Legend['entries'],
  ): Html {
    // Both maps show the same neighbours, which take most of a sheet's length.
    const shapes = html`${kind === 'standMap' ? background : html`<use href="#${backgroundId}" />`}
      <g fill-opacity="${FILL_OPACITY}" stroke="${colors.text}" stroke-width="0.6">${fills}</g>
      <pattern id="hatch" width="6" height="6" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
        <path d="M3 0v6" stroke="${colors.error}" stroke-width="0.7" />
      </pattern>
      <g fill="url(#hatch)">${protectedShapes}</g>`;
    const captions = [
      t(`outlook:document.${kind}Caption`),
      protectedShapes.length > 0 && t('documents:proposal.protectedCaption'),
    ];
    return html`<h2>${joinDetails(sheetName, t(`outlook:document.${kind}`))}</h2>
      ${renderColorLegend(entries, FILL_OPACITY)}
      ${renderMapFigure({ projection, shapes, labels, caption: captions.filter(Boolean).join(' '), unitSystem })}`;
  }

  const standMap = renderMap(
    'standMap',
    stands.map(({ timber, shape }) => html`<g fill="${getCompartmentColor(timber, 'age')}">${shape}</g>`),
    stands.map(({ label }) => label),
    createLegend('age', unitSystem).entries,
  );
  const workMap =
    worked.length > 0 &&
    renderMap(
      'workMap',
      [
        html`<g fill="none">${stands.map(({ nextWork, shape }) => !nextWork?.part.isWhole && shape)}</g>`,
        ...worked.map(
          ({ action, part, shape }) =>
            html`<g fill="${workColors[action.type]}">${part.isWhole ? shape : renderAreas([part], projection)}</g>`,
        ),
      ],
      worked.map(({ label, year }) => ({ ...label, text: String(year) })),
      ACTION_TYPES.filter((type) => worked.some(({ action }) => action.type === type)).map((type) => ({
        label: t(`records:actionTypes.${type}`),
        color: workColors[type],
      })),
    );
  return html`<section class="page">${standMap}${workMap}</section>`;
}

export function renderPlanMaps(
  sheets: readonly PlanSheet[],
  outlook: Outlook,
  workIndex: StandWorkIndex,
  context: DocumentContext,
): HtmlValue {
  return [
    renderSheetIndex(sheets, outlook, context),
    sheets.map((sheet, index) =>
      renderSheet(sheet, sheets.length > 1 && t('outlook:document.sheet', { number: index + 1 }), workIndex, context),
    ),
  ];
}
