import { t } from '../../i18n/i18n.ts';
import { colors, tones } from '../../theme/theme.ts';
import type { Html } from './html.ts';

export function renderDocumentStyles(): Html {
  // The counters interrupt the CSS string that the text is placed in.
  const pageNumber = t('documents:pageNumber', { page: "' counter(page) '", pageCount: "' counter(pages) '" });
  return {
    markup: `<style>
@page {
  size: A4; margin: 15mm;
  @bottom-right { content: '${pageNumber}'; font: 8pt Arial, sans-serif; color: ${colors.textMuted}; }
}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 10pt/1.4 'Helvetica Neue', Roboto, Arial, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24pt; padding-bottom: 8pt; border-bottom: 2.5pt solid ${colors.green}; }
header > :first-child { flex: none; }
header > :last-child { text-align: right; }
h1 { font-size: 22pt; line-height: 1.2; color: ${colors.green}; }
h2 { margin: 16pt 0 6pt; font-size: 12pt; color: ${colors.green}; break-after: avoid; }
strong { font-size: 11pt; }
.muted, figcaption { font-size: 8.5pt; color: ${colors.textMuted}; }
.caption, thead th { font-size: 7.5pt; font-weight: 700; letter-spacing: 0.4pt; color: ${colors.textMuted}; }
.caption { text-transform: uppercase; }
.columns { display: flex; gap: 12pt; margin-top: 12pt; break-inside: avoid; }
.columns > * { flex: 1; min-width: 0; }
.tiles > * { padding: 7pt 10pt; border-left: 3pt solid ${colors.green}; border-radius: 4pt; background: ${colors.tint}; }
.tiles strong { font-size: 15pt; color: ${colors.green}; }
.notice { margin-top: 10pt; padding: 6pt 10pt; border-left: 3pt solid ${tones.amber.edge}; border-radius: 4pt; background: ${tones.amber.fill}; }
.footnote { margin-top: 4pt; }
.note { white-space: pre-wrap; }
figure { margin-top: 12pt; break-inside: avoid; }
figure > svg { display: block; width: 100%; margin-bottom: 3pt; border: 0.75pt solid ${colors.separator}; border-radius: 4pt; }
text.background { font-size: 9px; font-weight: 400; fill: ${colors.textMuted}; stroke: none; }
text.compartment { font-size: 10px; font-weight: 400; }
text.badge { font-size: 9px; fill: ${colors.textInverse}; stroke: none; }
table { width: 100%; border-collapse: collapse; }
tr, table.short { break-inside: avoid; }
th, td { padding: 3pt 6pt; border-bottom: 0.5pt solid ${colors.separator}; text-align: left; vertical-align: top; }
thead th { border-bottom: 1pt solid ${colors.green}; font-size: 8.5pt; letter-spacing: 0; white-space: nowrap; }
.number { text-align: right; }
.number, .unbroken { white-space: nowrap; }
.total { font-weight: 700; background: ${colors.tint}; break-before: avoid; }
.group { font-weight: 700; break-after: avoid; }
.group td { border-top: 0.5pt solid ${colors.outline}; }
.detail td { padding-top: 1pt; padding-bottom: 1pt; border: 0; font-size: 9pt; }
.balance { width: 50%; margin: 10pt 0 0 auto; }
.balance tr:last-child { font-size: 11pt; font-weight: 700; color: ${colors.green}; background: ${colors.tint}; }
.closing { break-inside: avoid; }
.marker { display: flex; gap: 6pt; padding: 2pt 0; break-inside: avoid; }
.marker svg { flex: none; }
.map-sheet { break-inside: avoid; }
.legend { display: flex; flex-wrap: wrap; gap: 2pt 12pt; margin-top: 4pt; font-size: 8.5pt; }
.legend span { display: flex; align-items: center; gap: 3pt; }
.signatures { gap: 32pt; }
.signature-space { height: 60pt; margin-bottom: 3pt; border-bottom: 0.75pt solid ${colors.text}; }
.signature-space svg { height: 100%; }
.record { padding: 7pt 0; border-bottom: 0.5pt solid ${colors.separator}; break-inside: avoid; }
.record img { max-width: 32%; max-height: 150pt; margin: 5pt 1% 0 0; border-radius: 3pt; vertical-align: top; }
.legend i { width: 9pt; height: 9pt; border: 0.5pt solid ${colors.outline}; border-radius: 2pt; }
.plan { font-size: 9pt; }
.plan .tiles { gap: 8pt; margin-top: 8pt; }
.plan .tiles strong { font-size: 13pt; }
.plan td { padding-top: 1.5pt; padding-bottom: 1.5pt; }
.plan figure { margin-top: 4pt; }
.page { break-before: page; }
.page > h2 { margin: 8pt 0 2pt; }
.page > h2:first-child { margin-top: 0; }
.charted { display: flex; align-items: flex-end; gap: 18pt; }
.charted > * { flex: 1; }
.chart .legend { justify-content: center; }
.plot { display: flex; font-size: 8pt; text-align: center; }
.plot > *, .grouped > * { flex: 1; }
.bars { display: flex; height: 120pt; padding: 0 3pt; border-bottom: 0.75pt solid ${colors.outline}; }
.stacked { flex-direction: column-reverse; height: 170pt; }
.grouped { align-items: flex-end; }
.entries th { white-space: pre; }
.entries tbody { break-inside: avoid; border-bottom: 0.5pt solid ${colors.separator}; }
.entries td { border: 0; }
.entries td:first-child { width: 1%; font-weight: 700; }
.entries .year, .entries .stand { background: ${colors.page}; }
.entries .year { font-weight: 700; }
.entries .description td { padding-top: 0; font-size: 8pt; color: ${colors.textMuted}; }
.description b { color: ${colors.green}; }
</style>`,
  };
}
