import { parseISO } from 'date-fns/parseISO';

import type { Pricing } from '@latvus/domain/pricing/assortments.ts';
import type { Balance } from '@latvus/domain/pricing/money.ts';
import { listUnpricedKeys } from '@latvus/domain/pricing/timberRows.ts';
import type { ProposalTerms } from '@latvus/domain/records/proposal.ts';
import { formatMoney } from '@latvus/domain/units/format.ts';

import { t } from '../i18n/i18n.ts';
import { formatDate } from './formatDate.ts';

/** A label and its value. The screens and the documents show the same rows. */
export type TextRow = [label: string, value: string];

/** Empty when the net sum is the timber's value. */
export function listBalanceRows(
  { totalValue, totalCost, vatPct, vatAmount, netAmount }: Balance,
  currency: string,
): TextRow[] {
  const adjustments: [string, number][] = [
    [t('offers:balance.costs'), -totalCost],
    [t('offers:balance.vat', { vatPct }), vatAmount],
  ];
  const shownAdjustments = adjustments.filter(([, amount]) => amount !== 0);
  if (shownAdjustments.length === 0) return [];
  const rows: [string, number][] = [
    [t('offers:balance.timber'), totalValue],
    ...shownAdjustments,
    [t(netAmount < 0 ? 'offers:balance.ownerPays' : 'offers:balance.net'), Math.abs(netAmount)],
  ];
  return rows.map(([label, amount]) => [label, formatMoney(amount, currency, 2)]);
}

/** The terms that are set, other than the note and the VAT. */
export function listTermRows({ saleType, validUntil, fellingDeadline }: ProposalTerms): TextRow[] {
  const rows: [string, string | null][] = [
    [t('offers:terms.saleType'), saleType && t(`offers:saleTypes.${saleType}`)],
    [t('offers:terms.validUntil'), validUntil && formatDate(parseISO(validUntil).getTime())],
    [t('offers:terms.fellingDeadline'), fellingDeadline && formatDate(parseISO(fellingDeadline).getTime())],
  ];
  return rows.filter((row): row is TextRow => row[1] !== null);
}

/** Null when all the timber in `lines` has a price. */
export function formatPriceWarning(lines: readonly Pricing[]): string | null {
  const count = lines.filter(({ volumeM3, pricePerM3 }) => volumeM3 > 0 && pricePerM3 === 0).length;
  const names = listUnpricedKeys(lines).map((key) => t(`pricing:timber.${key}`).toLowerCase());
  const sentences = [
    count > 0 && t('proposals:status.unpricedCount', { count }),
    names.length > 0 && t('offers:unpricedAssortments', { names: names.join(', ') }),
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
