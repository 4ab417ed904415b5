import { TIMBER_KEYS } from '@latvus/domain/pricing/timberRows.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import { getAssortmentKey } from '@latvus/domain/records/assortment.ts';
import { PRICED_TYPES, COST_KEYS, type PriceList } from '@latvus/domain/records/priceList.ts';
import type { Proposal } from '@latvus/domain/records/proposal.ts';

import type { Units } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import { formatWorkName } from '../../utils/formatActionSummary.ts';
import { formatDateInput } from '../../utils/forms/dateInput.ts';
import { formatNumberInput } from '../../utils/forms/numberInput.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { createField, type DisplayField } from './displayFields.ts';

export function listPricingFields({ assortments, cost }: Action, units: Units): DisplayField[] {
  const lines = assortments.map((line) =>
    joinDetails(
      t(`pricing:timber.${getAssortmentKey(line)}`),
      units.formatQuantity(line.volumeM3, 'volume'),
      units.formatQuantity(line.pricePerM3, 'pricePerVolume'),
    ),
  );
  return [
    createField(t('documents:assortment'), lines.join('\n')),
    createField(t('offers:cost'), cost, units.formatMoney),
  ];
}

export function listTermFields({ saleType, validUntil, fellingDeadline, vatPct }: Proposal): DisplayField[] {
  return [
    createField(t('offers:terms.saleType'), saleType, (value) => t(`offers:saleTypes.${value}`)),
    createField(t('offers:terms.validUntil'), validUntil, formatDateInput),
    createField(t('offers:terms.fellingDeadline'), fellingDeadline, formatDateInput),
    createField(t('pricing:fields.vat'), vatPct, formatNumberInput),
  ];
}

export function listPriceListFields(priceList: PriceList, { formatQuantity }: Units): DisplayField[] {
  return [
    ...PRICED_TYPES.flatMap((type) =>
      TIMBER_KEYS.map((key) =>
        createField(
          joinDetails(t(`records:actionTypes.${type}`), t(`pricing:timber.${key}`)),
          priceList[`${type}Prices`][key] ?? null,
          (price) => formatQuantity(price, 'pricePerVolume'),
        ),
      ),
    ),
    ...COST_KEYS.map((key) =>
      createField(formatWorkName(key), priceList.costsPerHa[key] ?? null, (cost) =>
        formatQuantity(cost, 'pricePerArea'),
      ),
    ),
    createField(t('pricing:fields.vat'), priceList.vatPct, formatNumberInput),
    createField(t('offers:priceList.companyDetails'), priceList.companyDetails),
    createField(t('offers:priceList.defaultTerms'), priceList.defaultTerms),
  ];
}
