import type { CompartmentField } from '@latvus/domain/compartments/compartmentFields.ts';
import { sortByNumber } from '@latvus/domain/compartments/sortByNumber.ts';
import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { calculatePlanTotals, type Outlook, type PlannedWork, sumWorkAreaM2 } from '@latvus/domain/outlook/outlook.ts';
import { type Action, type ActionMethod, type ActionType, getActionMethod } from '@latvus/domain/records/action.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { GroundPart } from '@latvus/domain/timber/actionGround.ts';
import { getStandingCompartment, sumStrata } from '@latvus/domain/timber/composition.ts';
import type { StandingTimber } from '@latvus/domain/timber/standingTimber.ts';
import { formatNumber, formatQuantity, formatQuantityValue } from '@latvus/domain/units/format.ts';
import { convertToDisplay, getUnitLabel, type Quantity, type UnitSystem } from '@latvus/domain/units/units.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { t } from '../../i18n/i18n.ts';
import { formatActionName } from '../../utils/formatActionSummary.ts';
import { formatCompartmentField } from '../../utils/formatCompartmentField.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { formatUnitHeading, listMoneyCells, listMoneyHeadings, type OutlookFormat } from '../../utils/outlookTexts.ts';
import { html, type Html, type HtmlValue } from './html.ts';

const EMPTY_CELL = '–';
/** The order of work within a year. A method that is not listed goes with its type. */
const WORK_ORDER: (ActionType | ActionMethod)[] = [
  'salvageCutting',
  'thinning',
  'finalFelling',
  'overstoreyRemoval',
  'siteClearing',
  'soilPreparation',
  'other',
  'planting',
  'cleaning',
];

interface StandWork {
  action: Action;
  part: GroundPart;
  year: number;
}

/** By compartment id, in the order in which the work is done. */
export type StandWorkIndex = Map<string, StandWork[]>;

function getWorkRank({ action }: PlannedWork): number {
  const method = getActionMethod(action);
  return WORK_ORDER.indexOf(method && WORK_ORDER.includes(method) ? method : action.type);
}

function sortWork(work: readonly PlannedWork[]): PlannedWork[] {
  return [...work].sort((first, second) => getWorkRank(first) - getWorkRank(second));
}

export function indexStandWork({ planYears }: Outlook): StandWorkIndex {
  const entries = planYears.flatMap(({ year, work }) =>
    sortWork(work).flatMap(({ action, ground }) => ground.map((part) => ({ action, part, year }))),
  );
  return groupByKey(entries, ({ part }) => part.compartment.id);
}

/** The first `textCount` cells are text, and the others figures. */
function renderRow(cells: readonly string[], textCount: number, rowClass?: string): Html {
  const content = cells.map(
    (text, index) => html`<td class="${index < textCount ? 'unbroken' : 'number'}">${text}</td>`,
  );
  return html`<tr class="${rowClass}">
    ${content}
  </tr>`;
}

/** A row of figures with lines of text below it, which stay on one page. */
function renderEntry(rows: HtmlValue, columnCount: number, details: HtmlValue): Html {
  return html`<tbody>
    ${rows}
    <tr class="description">
      <td></td>
      <td colspan="${columnCount - 1}">${details}</td>
    </tr>
  </tbody>`;
}

function renderEntryTable(
  title: string,
  headings: readonly string[],
  entries: HtmlValue,
  totals: readonly string[],
): Html {
  return html`<h2>${title}</h2>
    <table class="entries">
      <thead>
        <tr>
          ${headings.map((heading, index) => html`<th class="${index >= 2 && 'number'}">${heading.replace(', ', '\n')}</th>`)}
        </tr>
      </thead>
      ${entries}
      <tbody class="total">
        ${renderRow(totals, 2)}
      </tbody>
    </table>`;
}

/** One entry for each kind of work in each year, so that its length hardly depends on the number of stands. */
export function renderProgramme({ planYears, totals }: Outlook, format: OutlookFormat): Html {
  const { unitSystem } = format;
  const headings = [
    t('outlook:year'),
    t('outlook:document.work'),
    formatUnitHeading(t('common:area'), 'area', unitSystem),
    ...listMoneyHeadings(format),
  ];
  const entries = planYears.map((planYear) => {
    const { year, work } = planYear;
    if (work.length === 0)
      return html`<tbody>
        ${renderRow([String(year), t('outlook:document.noWork')], 2)}
      </tbody>`;
    const summary = t('actions:actionCount', { count: work.length });
    const yearRow = renderRow([String(year), summary, '', ...listMoneyCells(planYear, unitSystem, 'cents')], 2, 'year');
    return [...groupByKey(sortWork(work), ({ action }) => formatActionName(action))].map(([name, group], index) => {
      const ground = group.flatMap((entry) => entry.ground);
      const numbers = sortByNumber([...new Set(ground.map(({ compartment }) => compartment))]).map(
        ({ number }) => number,
      );
      const area = formatQuantityValue(roundAreaHa(sumWorkAreaM2(group)), 'area', unitSystem);
      return renderEntry(
        [
          index === 0 && yearRow,
          renderRow(['', name, area, ...listMoneyCells(calculatePlanTotals(group), unitSystem, 'cents')], 2),
        ],
        headings.length,
        numbers.length > 0 && t('planning:compartments', { numbers: numbers.join(', '), count: numbers.length }),
      );
    });
  });
  return renderEntryTable(t('outlook:document.programme'), headings, entries, [
    t('documents:total'),
    '',
    '',
    ...listMoneyCells(totals, unitSystem, 'cents'),
  ]);
}

function formatStandDetails(standing: Compartment, unitSystem: UnitSystem): string {
  const formatField = (field: CompartmentField): string | null => formatCompartmentField(standing, field, unitSystem);
  const formatShare = (label: string, volumeM3Ha: number | null): string | false =>
    Math.round(volumeM3Ha ?? 0) > 0 &&
    `${label} ${formatQuantity(Math.round(volumeM3Ha ?? 0), 'volumePerArea', unitSystem)}`;
  const siteField = standing.fertilityClass === null ? 'siteClass' : 'fertilityClass';
  const lines = [
    joinDetails(
      formatField('developmentClass'),
      standing[siteField] !== null && `${t(`compartmentRules:fields.${siteField}`)} ${formatField(siteField)}`,
      formatField('soilType'),
    ),
    joinDetails(
      ...[...groupByKey(standing.strata, ({ species }) => species).values()].map((strata) =>
        formatShare(t(`records:species.${strata[0].species}`), sumStrata(strata, 'volumeM3Ha')),
      ),
      formatShare(t('compartmentRules:fields.sawlogM3Ha'), standing.sawlogM3Ha),
    ),
  ];
  return lines.filter(Boolean).join('\n');
}

function formatStandWork({ action, part, year }: StandWork, unitSystem: UnitSystem): string {
  const volume = action.volumeM3 > 0 && formatQuantity(action.volumeM3, 'volume', unitSystem);
  const amounts = [
    !part.isWhole && formatQuantity(roundAreaHa(part.areaM2), 'area', unitSystem),
    volume && action.compartmentIds.length > 1
      ? t('outlook:document.sharedVolume', { volume, standCount: action.compartmentIds.length })
      : volume,
  ];
  return [`${formatActionName(action)} ${year}`, ...amounts].filter(Boolean).join(', ');
}

/** `sheetNumbers` is by compartment id, and null when one sheet shows all. */
export function renderStandBook(
  outlook: Outlook,
  workIndex: StandWorkIndex,
  sheetNumbers: Map<string, number> | null,
  unitSystem: UnitSystem,
): Html {
  const formatValue = (value: number | null, quantity: Quantity): string =>
    value === null ? EMPTY_CELL : formatQuantityValue(value, quantity, unitSystem);
  // A fixed fraction keeps the digits of a column aligned.
  const formatTenths = (value: number | null, quantity: Quantity): string =>
    value === null ? EMPTY_CELL : formatNumber(convertToDisplay(value, quantity, unitSystem), 1, 1);
  const headings = [
    t('documents:compartment'),
    t('compartmentRules:fields.species'),
    formatUnitHeading(t('common:area'), 'area', unitSystem),
    t('outlook:ages.heading'),
    formatUnitHeading(t('outlook:document.height'), 'length', unitSystem),
    formatUnitHeading(t('outlook:timber.growth'), 'volumePerArea', unitSystem),
    formatUnitHeading(t('common:volume'), 'volumePerArea', unitSystem),
    `${t('documents:total')}, ${getUnitLabel('volume', unitSystem)}`,
    ...(sheetNumbers ? [t('outlook:document.sheetHeading')] : []),
  ];

  function renderStand(timber: StandingTimber): Html {
    const standing = getStandingCompartment(timber);
    const cells = [
      standing.number,
      formatCompartmentField(standing, 'species', unitSystem) ?? EMPTY_CELL,
      formatValue(standing.areaHa, 'area'),
      String(standing.ageYears ?? EMPTY_CELL),
      formatTenths(standing.meanHeightM, 'length'),
      formatTenths(standing.growthM3Ha, 'volumePerArea'),
      formatTenths(standing.volumeM3Ha, 'volumePerArea'),
      formatValue(standing.volumeM3Ha && Math.round(timber.volumeM3), 'volume'),
      ...(sheetNumbers ? [String(sheetNumbers.get(standing.id))] : []),
    ];
    const plan = joinDetails(
      standing.isProtected && t('compartmentRules:fields.isProtected'),
      formatCompartmentField(standing, 'cuttingRestriction', unitSystem),
      standing.protectionReason,
      ...(workIndex.get(standing.id) ?? []).map((work) => formatStandWork(work, unitSystem)),
    );
    const details = html`<p class="note">${formatStandDetails(standing, unitSystem)}</p>
      <b>${plan}</b>`;
    return renderEntry(renderRow(cells, 2, 'stand'), headings.length, details);
  }

  const totals = headings.map(() => '');
  Object.assign(totals, {
    0: t('documents:total'),
    2: formatValue(roundAreaHa(sumAreaM2(outlook.timbers)), 'area'),
    7: formatValue(outlook.startVolumeM3, 'volume'),
  });
  return html`${renderEntryTable(t('outlook:document.standBook'), headings, outlook.timbers.map(renderStand), totals)}
    <p class="muted footnote">${t('outlook:document.standBookFootnote')}</p>`;
}
