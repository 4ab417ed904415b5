import type { Balance } from '@latvus/domain/pricing/money.ts';
import type { Offer } from '@latvus/domain/records/proposal.ts';
import { formatNumber, formatQuantityValue } from '@latvus/domain/units/format.ts';
import { getUnitLabel, type UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../../i18n/i18n.ts';
import { listBalanceRows } from '../../utils/proposalTexts.ts';
import type { TableColumn } from './documentLayout.ts';
import { html, type Html } from './html.ts';

export function renderParties({ snapshot, ownerName, buyerName }: Offer): Html {
  const parties = [
    [t('documents:property'), snapshot.propertyName, snapshot.registerNumber],
    [t('documents:owner'), ownerName, snapshot.ownerContact],
    [t('documents:proposal.buyer'), buyerName, snapshot.companyDetails],
  ].map(
    ([caption, name, details]) =>
      html`<div>
        <p class="caption">${caption}</p>
        <strong>${name || '–'}</strong>
        <p class="muted note">${details}</p>
      </div>`,
  );
  return html`<div class="columns">${parties}</div>`;
}

export function renderBalance(balance: Balance, currency: string): Html | false {
  const rows = listBalanceRows(balance, currency).map(
    ([label, value]) =>
      html`<tr>
        <td>${label}</td>
        <td class="number">${value}</td>
      </tr>`,
  );
  return (
    rows.length > 0 &&
    html`<table class="balance short">
      ${rows}
    </table>`
  );
}

export function formatAmount(amount: number): string {
  return formatNumber(amount, 2, 2);
}

/** The unit price and value columns. A null price is left empty. */
export function createMoneyColumns(
  totalValue: number,
  currency: string,
  unitSystem: UnitSystem,
): TableColumn<{ pricePerM3: number | null; value: number }>[] {
  return [
    {
      heading: `${currency} ${getUnitLabel('pricePerVolume', unitSystem)}`,
      kind: 'number',
      formatCell: ({ pricePerM3 }) =>
        pricePerM3 === null ? '' : formatQuantityValue(pricePerM3, 'pricePerVolume', unitSystem),
    },
    {
      heading: t('documents:proposal.value', { currency }),
      kind: 'number',
      formatCell: ({ value }) => (value === 0 ? '–' : formatAmount(value)),
      total: formatAmount(totalValue),
    },
  ];
}
