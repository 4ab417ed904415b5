import { getLanguage } from '@latvus/domain/i18n/i18n.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { formatDate } from '../../utils/formatDate.ts';
import { renderDocumentStyles } from './documentStyles.ts';
import { html, type Html, type HtmlValue } from './html.ts';

export interface DocumentContext {
  propertyName: string;
  teamName: string;
  /** All of the property's compartments. */
  compartments: readonly Compartment[];
  unitSystem: UnitSystem;
  printedAt: string;
}

interface DocumentPage {
  title: string;
  subtitle: string;
  teamName: string;
  issuedAt: string;
  body: HtmlValue;
}

/** Returns a self-contained A4 page. */
export function renderDocumentPage({ title, subtitle, teamName, issuedAt, body }: DocumentPage): string {
  return html`<!doctype html>
    <html lang="${getLanguage()}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${renderDocumentStyles()}
      </head>
      <body>
        <header>
          <div>
            <h1>${title}</h1>
            <p class="muted">${subtitle}</p>
          </div>
          <div>
            <strong>${teamName}</strong>
            <p class="muted">${formatDate(issuedAt)}</p>
          </div>
        </header>
        ${body}
      </body>
    </html>`.markup;
}

/** A row of captioned values. */
export function renderFacts(valuesByCaption: Record<string, string>, variant: 'plain' | 'tiles'): Html {
  const facts = Object.entries(valuesByCaption).map(
    ([caption, value]) =>
      html`<div>
        <p class="caption">${caption}</p>
        <strong>${value || '–'}</strong>
      </div>`,
  );
  return html`<div class="columns ${variant}">${facts}</div>`;
}

export function renderColorLegend(entries: readonly { label: string; color: string }[], opacity = 1): Html {
  return html`<p class="legend">
    ${entries.map(({ label, color }) => html`<span><i style="background: ${color}; opacity: ${opacity}"></i>${label}</span>`)}
  </p>`;
}

/** A table of up to this many rows is kept on one page. */
const MAX_UNBROKEN_ROW_COUNT = 5;

export interface TableColumn<Row> {
  heading: string;
  /** `text` wraps, `unbroken` does not, and `number` is also right-aligned. */
  kind: 'text' | 'unbroken' | 'number';
  formatCell: (row: Row) => string | number;
  total?: string;
}

// The total is a body row, because a tfoot would repeat on every page.
export function renderTable<Row>(
  heading: string,
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
  getRowClass?: (row: Row) => 'group' | 'detail' | false,
): Html {
  const renderCells = (getText: (column: TableColumn<Row>) => HtmlValue): Html[] =>
    columns.map((column) => html`<td class="${column.kind}">${getText(column)}</td>`);
  return html`<h2>${heading}</h2>
    <table class="${rows.length <= MAX_UNBROKEN_ROW_COUNT && 'short'}">
      <thead>
        <tr>
          ${columns.map((column) => html`<th class="${column.kind}">${column.heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (row) =>
            html`<tr class="${getRowClass?.(row)}">
              ${renderCells(({ formatCell }) => formatCell(row))}
            </tr>`,
        )}
        <tr class="total">
          ${renderCells(({ total }) => total)}
        </tr>
      </tbody>
    </table>`;
}
