import { calculateBalance, sumMoney } from '@latvus/domain/pricing/money.ts';
import { listTimberRows, sumTimberRows, type TimberKey } from '@latvus/domain/pricing/timberRows.ts';
import { formatCuttingWarning, formatProposalReference } from '@latvus/domain/proposals/proposalText.ts';
import { getProposalState } from '@latvus/domain/proposals/proposalTransitions.ts';
import { calculateActionValue } from '@latvus/domain/proposals/totals.ts';
import { SIGNATURE_SIZE, type Offer, type ProposalLine } from '@latvus/domain/records/proposal.ts';
import { formatMoney, formatNumber, formatQuantity, formatQuantityValue } from '@latvus/domain/units/format.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../../i18n/i18n.ts';
import { colors } from '../../theme/theme.ts';
import { formatLineName } from '../../utils/formatActionSummary.ts';
import { formatDateTime } from '../../utils/formatDate.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { sumPrintedAreaHa } from '../../utils/printedTotals.ts';
import { listTermRows } from '../../utils/proposalTexts.ts';
import {
  renderDocumentPage,
  renderFacts,
  renderTable,
  type DocumentContext,
  type TableColumn,
} from './documentLayout.ts';
import { createExtentColumns, type Extent } from './extentColumns.ts';
import { html, type Html } from './html.ts';
import { renderOfferMap } from './offerMap.ts';
import { createMoneyColumns, formatAmount, renderBalance, renderParties } from './offerParts.ts';

/** A line of the proposal, or with `assortmentKey` one of its assortments. */
interface LineRow extends Extent {
  line: ProposalLine;
  assortmentKey?: TimberKey;
  pricePerM3: number | null;
  value: number;
}

function listLineRows(line: ProposalLine): LineRow[] {
  const { areaM2, volumeM3, assortments } = line;
  const pricePerM3 = assortments.length > 0 || volumeM3 + line.pricePerM3 === 0 ? null : line.pricePerM3;
  const assortmentRows = assortments.length > 0 ? listTimberRows(line) : [];
  return [
    { line, areaM2, volumeM3, pricePerM3, value: calculateActionValue(line) },
    ...assortmentRows.map((row) => ({ ...row, line, areaM2, assortmentKey: row.key })),
  ];
}

function renderLines(offer: Offer, unitSystem: UnitSystem): Html {
  const { lines, currency, snapshot, totalVolumeM3, totalValue, totalCost } = offer;
  const rows = lines.flatMap(listLineRows);
  const totalExtent = { areaM2: snapshot.areaM2, volumeM3: totalVolumeM3 };
  const totalAreaHa = sumPrintedAreaHa(lines, snapshot.areaM2, unitSystem);
  const [areaColumn, volumeColumn] = createExtentColumns(rows, unitSystem, totalExtent);
  const omitForAssortments = (column: TableColumn<LineRow>): TableColumn<LineRow> => ({
    ...column,
    formatCell: (row) => (row.assortmentKey ? '' : column.formatCell(row)),
  });
  const columns: TableColumn<LineRow>[] = [
    omitForAssortments({
      heading: t('documents:compartment'),
      kind: 'text',
      formatCell: ({ line }) => line.compartmentNumbers.join(', ') || '–',
      total: t('documents:total'),
    }),
    {
      heading: t('documents:proposal.action'),
      kind: 'unbroken',
      formatCell: ({ line, assortmentKey }) =>
        assortmentKey ? t(`pricing:timber.${assortmentKey}`) : formatLineName(line),
    },
    omitForAssortments({
      heading: t('documents:proposal.year'),
      kind: 'unbroken',
      formatCell: ({ line }) => line.plannedYear,
    }),
    omitForAssortments({ ...areaColumn, total: formatQuantityValue(totalAreaHa, 'area', unitSystem) }),
    volumeColumn,
    ...createMoneyColumns(totalValue, currency, unitSystem),
  ];
  if (totalCost > 0) {
    columns.push(
      omitForAssortments({
        heading: t('documents:proposal.cost', { currency }),
        kind: 'number',
        formatCell: ({ line }) => (line.cost === 0 ? '–' : formatAmount(sumMoney([line.cost]))),
        total: formatAmount(totalCost),
      }),
    );
  }
  return renderTable(t('documents:proposal.actions'), columns, rows, ({ assortmentKey }) =>
    assortmentKey ? 'detail' : rows.length > lines.length && 'group',
  );
}

function renderAssortmentTotals({ lines, currency, totalValue }: Offer, unitSystem: UnitSystem): Html | false {
  if (
    lines.filter(({ volumeM3 }) => volumeM3 > 0).length < 2 ||
    lines.every(({ assortments }) => assortments.length === 0)
  )
    return false;
  // Rounding to a cent per m³ would change the fourth decimal of a price per ft³.
  const rows = sumTimberRows(lines).map((row) => ({
    ...row,
    areaM2: 0,
    pricePerM3: unitSystem === 'metric' ? sumMoney([row.pricePerM3]) : row.pricePerM3,
  }));
  const [priceColumn, valueColumn] = createMoneyColumns(totalValue, currency, unitSystem);
  return renderTable<(typeof rows)[number]>(
    t('documents:proposal.assortmentTotals'),
    [
      {
        heading: t('documents:assortment'),
        kind: 'text',
        formatCell: ({ key }) => t(`pricing:timber.${key}`),
        total: t('documents:total'),
      },
      createExtentColumns(rows, unitSystem)[1],
      { ...priceColumn, heading: t('documents:proposal.meanPrice', { unit: priceColumn.heading }) },
      valueColumn,
    ],
    rows,
    () => 'detail',
  );
}

function renderSignatures({ signature, decidedAt, buyerName, ownerName, snapshot }: Offer): Html {
  const signedAt = signature && (signature.signedAt ?? decidedAt);
  return html`<div class="columns signatures">
    <div>
      <div class="signature-space">
        ${
          signature &&
          html`<svg viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}">
            <path
              d="${signature.path}"
              fill="none"
              stroke="${colors.text}"
              stroke-width="5"
              stroke-linecap="round"
              stroke-linejoin="round"
            />
          </svg>`
        }
      </div>
      <p>${signature?.signerName || ownerName}</p>
      <p class="muted">
        ${signedAt ? t('documents:proposal.signedOnScreen', { time: formatDateTime(signedAt) }) : t('documents:proposal.ownerSignature')}
      </p>
    </div>
    <div>
      <div class="signature-space"></div>
      <p>${buyerName}, ${snapshot.teamName}</p>
      <p class="muted">${t('documents:proposal.buyerSignature')}</p>
    </div>
  </div>`;
}

/** Reads nothing but `offer`, so a sent document cannot change. `printedAt` dates a draft. */
export function renderProposalDocument(
  offer: Offer,
  { unitSystem, printedAt }: Pick<DocumentContext, 'unitSystem' | 'printedAt'>,
): string {
  const { snapshot, currency, note } = offer;
  const state = getProposalState(offer);
  const termRows = listTermRows(offer);
  const totals = {
    [t('documents:proposal.actions')]: formatNumber(offer.lines.length),
    [t('documents:proposal.totalVolume')]: formatQuantity(offer.totalVolumeM3, 'volume', unitSystem),
    [t('documents:proposal.totalValue')]: formatMoney(offer.totalValue, currency),
  };
  return renderDocumentPage({
    title: t('documents:proposal.title'),
    // An open offer names no status: the page that is shared from a draft is the one that the owner signs.
    subtitle: joinDetails(
      t('documents:proposal.number', { reference: formatProposalReference(offer) }),
      state !== 'draft' && state !== 'sent' && t(`records:proposalStatuses.${state}`),
    ),
    teamName: snapshot.teamName,
    issuedAt: offer.sentAt ?? printedAt,
    body: [
      renderParties(offer),
      renderFacts(totals, 'tiles'),
      renderOfferMap(offer, unitSystem),
      renderLines(offer, unitSystem),
      renderAssortmentTotals(offer, unitSystem),
      snapshot.warnings.map((warning) => html`<p class="notice">${formatCuttingWarning(warning, unitSystem)}</p>`),
      html`<section class="closing">
        ${renderBalance(calculateBalance(offer), currency)}
        ${(note || termRows.length > 0) && html`<h2>${t('documents:proposal.terms')}</h2>`}
        ${termRows.map(([label, value]) => html`<p>${label}: <b>${value}</b></p>`)}
        <p class="note footnote">${note}</p>
        ${renderSignatures(offer)}
      </section>`,
    ],
  });
}
