import { sumAreaM2 } from '@latvus/domain/geometry/area.ts';
import { getCurrentCoverage, type PlanLookup } from '@latvus/domain/proposals/proposalLines.ts';
import { formatProposalReference } from '@latvus/domain/proposals/proposalText.ts';
import { findProposalWarnings } from '@latvus/domain/proposals/proposalWarnings.ts';
import { calculateActionValue, calculateTotals } from '@latvus/domain/proposals/totals.ts';
import { type Proposal, type ProposalLine, SIGNATURE_SIZE } from '@latvus/domain/records/proposal.ts';
import { formatMoney, formatNumber, formatQuantity, formatQuantityValue } from '@latvus/domain/units/format.ts';
import { getUnitLabel } from '@latvus/domain/units/units.ts';

import { t } from '../../i18n/i18n.ts';
import { colors } from '../../theme/theme.ts';
import { formatDateTime } from '../../utils/formatDate.ts';
import { type DocumentContext, renderDocumentPage, renderFacts, renderTable } from './documentLayout.ts';
import { renderDocumentMap } from './documentMap.ts';
import { html, type Html } from './html.ts';
import { createExtentColumns } from './extentColumns.ts';

/** Half of the 0.01 ha to which areas are printed. */
const AREA_TOLERANCE_M2 = 50;

interface ProposalDocument extends DocumentContext {
  proposal: Proposal;
  lines: readonly ProposalLine[];
  getAction: PlanLookup['getAction'];
  buyerName: string;
  ownerName: string;
  currency: string;
}

function renderMap({ lines, getAction, compartments, unitSystem }: ProposalDocument): Html | null {
  const numbersById = new Map(
    lines.flatMap((line) => line.compartmentIds.map((id, index) => [id, line.compartmentNumbers[index]])),
  );
  const compartmentsById = new Map(compartments.map((compartment) => [compartment.id, compartment]));
  const compartmentsByLine = getCurrentCoverage(lines, getAction).map(({ compartmentIds }) =>
    compartmentIds.flatMap((id) => compartmentsById.get(id) ?? []),
  );
  const hasChangedArea = lines.some((line, index) => {
    const currentAreaM2 = sumAreaM2(compartmentsByLine[index]);
    return Math.abs(currentAreaM2 - line.areaM2) > AREA_TOLERANCE_M2;
  });
  const features = [...new Set(compartmentsByLine.flat())].map(({ id, number, geometry }) => ({
    geometry,
    label: numbersById.get(id) ?? number,
  }));
  const caption = hasChangedArea ? t('documents:proposal.changedMapCaption') : t('documents:proposal.mapCaption');
  return renderDocumentMap({ features, featureColor: colors.amber, compartments, caption, unitSystem });
}

function renderLines({ lines, currency, unitSystem }: ProposalDocument): Html {
  return renderTable<ProposalLine>(
    t('documents:proposal.actions'),
    [
      {
        heading: t('documents:compartment'),
        kind: 'text',
        formatCell: (line) => line.compartmentNumbers.join(', ') || '–',
        total: t('documents:total'),
      },
      {
        heading: t('documents:proposal.action'),
        kind: 'unbroken',
        formatCell: (line) => t(`records:actionTypes.${line.type}`),
      },
      { heading: t('documents:proposal.year'), kind: 'unbroken', formatCell: (line) => line.plannedYear },
      ...createExtentColumns(lines, unitSystem),
      {
        heading: `${currency} ${getUnitLabel('pricePerVolume', unitSystem)}`,
        kind: 'number',
        formatCell: (line) => formatQuantityValue(line.pricePerM3, 'pricePerVolume', unitSystem),
      },
      {
        heading: t('documents:proposal.value', { currency }),
        kind: 'number',
        formatCell: (line) => formatNumber(calculateActionValue(line), 2, 2),
        total: formatNumber(calculateTotals(lines).totalValue, 2, 2),
      },
    ],
    lines,
  );
}

function renderSignatures({ proposal, buyerName, ownerName, teamName }: ProposalDocument): Html {
  const { signature, decidedAt } = proposal;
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
        ${signature && decidedAt ? t('documents:proposal.signedOnScreen', { time: formatDateTime(decidedAt) }) : t('documents:proposal.ownerSignature')}
      </p>
    </div>
    <div>
      <div class="signature-space"></div>
      <p>${buyerName}, ${teamName}</p>
      <p class="muted">${t('documents:proposal.buyerSignature')}</p>
    </div>
  </div>`;
}

export function renderProposalDocument(content: ProposalDocument): string {
  const { proposal, lines, compartments, currency, unitSystem } = content;
  const { totalVolumeM3, totalValue } = calculateTotals(lines);
  const totals = {
    [t('documents:proposal.actions')]: formatNumber(lines.length),
    [t('documents:proposal.totalVolume')]: formatQuantity(totalVolumeM3, 'volume', unitSystem),
    [t('documents:proposal.totalValue')]: formatMoney(totalValue, currency),
  };
  return renderDocumentPage({
    title: t('documents:proposal.title'),
    subtitle: `${t('documents:proposal.number', { reference: formatProposalReference(proposal) })} · ${t(`records:proposalStatuses.${proposal.status}`)}`,
    teamName: content.teamName,
    issuedAt: proposal.sentAt ?? content.printedAt,
    body: [
      renderFacts(
        {
          [t('documents:property')]: content.propertyName,
          [t('documents:owner')]: content.ownerName,
          [t('documents:proposal.buyer')]: content.buyerName,
        },
        'plain',
      ),
      renderFacts(totals, 'tiles'),
      renderMap(content),
      renderLines(content),
      findProposalWarnings(getCurrentCoverage(lines, content.getAction), compartments).map(
        (warning) => html`<p class="notice">${warning}</p>`,
      ),
      proposal.note &&
        html`<h2>${t('documents:proposal.terms')}</h2>
          <p class="note">${proposal.note}</p>`,
      renderSignatures(content),
    ],
  });
}
