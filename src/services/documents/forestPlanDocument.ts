import { roundAreaHa, sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import type { Outlook } from '@latvus/domain/outlook/outlook.ts';
import { formatQuantity } from '@latvus/domain/units/format.ts';

import { t } from '../../i18n/i18n.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import {
  createAgeSection,
  createMoneySection,
  createTimberSection,
  formatOutlookTotals,
  listOutlookWarnings,
  type OutlookChart,
  type OutlookSection,
} from '../../utils/outlookTexts.ts';
import {
  type DocumentContext,
  renderColorLegend,
  renderDocumentPage,
  renderFacts,
  renderTable,
  type TableColumn,
} from './documentLayout.ts';
import { divideIntoSheets, renderPlanMaps } from './forestPlanMaps.ts';
import { indexStandWork, renderProgramme, renderStandBook } from './forestPlanTables.ts';
import { html, type Html } from './html.ts';

type PlanDetails = Record<'ownerName' | 'registerNumber' | 'authorName' | 'currency', string>;

function renderChart({ series, columns, isStacked, maxValue }: OutlookChart): Html {
  const renderBar = (value: number, index: number): Html =>
    html`<div style="height: ${((100 * value) / maxValue).toFixed(1)}%; background: ${series[index].color}"></div>`;
  return html`<div class="chart">
    <div class="plot">
      ${columns.map(
        ({ label, values }) =>
          html`<div>
            <div class="bars ${isStacked ? 'stacked' : 'grouped'}">${values.map(renderBar)}</div>
            ${label}
          </div>`,
      )}
    </div>
    ${renderColorLegend(series)}
  </div>`;
}

function renderSection({ title, chart, headings, rows, totals, footnote }: OutlookSection): Html {
  const columns = headings.map((heading, index): TableColumn<string[]> => ({
    heading,
    kind: index === 0 ? 'unbroken' : 'number',
    formatCell: (cells) => cells[index],
    total: totals[index],
  }));
  return html`<div class="closing">
    <div class="charted">
      <div>${renderTable(title, columns, rows)}</div>
      ${chart && renderChart(chart)}
    </div>
    <p class="muted footnote">${footnote}</p>
  </div>`;
}

/** `outlook` is of the property's compartments in the order of their display numbers. Team notes are left out. */
export function renderForestPlanDocument(outlook: Outlook, details: PlanDetails, context: DocumentContext): string {
  const { unitSystem } = context;
  const { timbers, timberYears, firstYear, lastYear } = outlook;
  const format = { unitSystem, currency: details.currency };
  const formatVolume = (volumeM3: number): string => formatQuantity(volumeM3, 'volume', unitSystem);
  const workIndex = indexStandWork(outlook);
  const sheets = divideIntoSheets(timbers);
  const sheetNumbers = new Map(
    sheets.flatMap((sheet, index) => sheet.timbers.map(({ compartment }) => [compartment.id, index + 1])),
  );
  const warnings = listOutlookWarnings(outlook, unitSystem, ({ number }) => number);
  const parties = {
    [t('documents:property')]: joinDetails(context.propertyName, details.registerNumber),
    [t('documents:owner')]: details.ownerName,
    [t('documents:damage.preparedBy')]: details.authorName,
  };
  const forestFigures = {
    [t('common:compartmentCount', { count: timbers.length })]: formatQuantity(
      roundAreaHa(sumAreaM2(timbers)),
      'area',
      unitSystem,
    ),
    [t('outlook:document.volumeNow')]: formatVolume(outlook.startVolumeM3),
    [t('outlook:document.periodGrowth')]: formatVolume(
      timberYears.reduce((sumM3, { growthM3 }) => sumM3 + growthM3, 0),
    ),
    [t('outlook:document.volumeIn', { year: lastYear })]: formatVolume(timberYears[timberYears.length - 1].volumeM3),
  };
  return renderDocumentPage({
    title: t('navigation:titles.ForestPlan'),
    subtitle: `${firstYear}–${lastYear}`,
    teamName: context.teamName,
    issuedAt: context.printedAt,
    body: html`<main class="plan">
      ${renderFacts(parties, 'plain')} ${renderFacts(forestFigures, 'tiles')}
      ${renderFacts(formatOutlookTotals(outlook, format), 'tiles')}
      ${warnings.length > 0 && html`<p class="notice note">${warnings.join('\n')}</p>`}
      ${[createMoneySection(outlook, format, 'cents'), createTimberSection(outlook, format), createAgeSection(outlook, format)].map(renderSection)}
      ${renderProgramme(outlook, format)} ${renderPlanMaps(sheets, outlook, workIndex, context)}
      <section class="page">
        ${renderStandBook(outlook, workIndex, sheets.length > 1 ? sheetNumbers : null, unitSystem)}
      </section>
    </main>`,
  });
}
