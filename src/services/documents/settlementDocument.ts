import { formatProposalReference } from '@latvus/domain/proposals/proposalText.ts';
import type { Settlement, SettlementRow } from '@latvus/domain/proposals/settlement.ts';
import type { Offer } from '@latvus/domain/records/proposal.ts';
import { formatMoney, formatNumber, formatQuantity } from '@latvus/domain/units/format.ts';
import { convertToDisplay, getUnitLabel } from '@latvus/domain/units/units.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';

import { t } from '../../i18n/i18n.ts';
import { formatLineName } from '../../utils/formatActionSummary.ts';
import {
  renderDocumentPage,
  renderFacts,
  renderTable,
  type DocumentContext,
  type TableColumn,
} from './documentLayout.ts';
import { html } from './html.ts';
import { createMoneyColumns, renderBalance, renderParties } from './offerParts.ts';

export function renderSettlementDocument(
  offer: Offer,
  settlement: Settlement,
  { unitSystem, printedAt }: Pick<DocumentContext, 'unitSystem' | 'printedAt'>,
): string {
  const { currency } = offer;
  const { rows, lines, estimate, totalVolumeM3, totalValue } = settlement;
  const unit = getUnitLabel('volume', unitSystem);
  const formatVolume = (volumeM3: number): string =>
    formatNumber(convertToDisplay(volumeM3, 'volume', unitSystem), 2, 2);
  const totals = {
    [t('offers:settlement.measuredVolume')]: formatQuantity(totalVolumeM3, 'volume', unitSystem),
    [t('offers:settlement.value')]: formatMoney(totalValue, currency),
    [t('documents:settlement.estimatedValue')]: formatMoney(estimate.totalValue, currency),
  };
  const columns: TableColumn<SettlementRow>[] = [
    {
      heading: t('documents:proposal.action'),
      kind: 'unbroken',
      formatCell: ({ type }) => t(`records:actionTypes.${type}`),
      total: t('documents:total'),
    },
    { heading: t('documents:assortment'), kind: 'unbroken', formatCell: ({ key }) => t(`pricing:timber.${key}`) },
    {
      heading: t('documents:settlement.estimated', { unit }),
      kind: 'number',
      formatCell: ({ estimatedM3 }) => formatVolume(estimatedM3),
      total: formatVolume(estimate.totalVolumeM3),
    },
    {
      heading: t('documents:settlement.measured', { unit }),
      kind: 'number',
      formatCell: ({ volumeM3 }) => formatVolume(volumeM3),
      total: formatVolume(totalVolumeM3),
    },
    ...createMoneyColumns(totalValue, currency, unitSystem),
  ];
  const workDone = [...groupByKey(lines, formatLineName)].map(([name, workLines]) => {
    const numbers = new Set(workLines.flatMap(({ compartmentNumbers }) => compartmentNumbers));
    return html`<p>${name}: ${[...numbers].join(', ') || '–'}</p>`;
  });
  const omittedCount = offer.lines.length - lines.length;
  return renderDocumentPage({
    title: t('documents:settlement.title'),
    subtitle: t('documents:settlement.subtitle', { reference: formatProposalReference(offer) }),
    teamName: offer.snapshot.teamName,
    issuedAt: printedAt,
    body: [
      renderParties(offer),
      renderFacts(totals, 'tiles'),
      renderTable(t('documents:settlement.timber'), columns, rows),
      renderBalance(settlement, currency),
      html`<h2>${t('documents:settlement.workDone')}</h2>`,
      workDone,
      omittedCount > 0 && html`<p class="notice">${t('offers:settlement.omitted', { count: omittedCount })}</p>`,
    ],
  });
}
