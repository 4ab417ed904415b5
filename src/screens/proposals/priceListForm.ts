import { z } from 'zod';

import { ENERGY_WOOD_KEY } from '@latvus/domain/pricing/priceListLookup.ts';
import type { TimberKey } from '@latvus/domain/pricing/timberRows.ts';
import { priceSchema } from '@latvus/domain/records/assortment.ts';
import { SPECIES } from '@latvus/domain/records/compartment.ts';
import {
  COST_KEYS,
  PRICED_TYPES,
  priceListSchema,
  UNSORTED_KEY,
  vatSchema,
  type PricedType,
  type PriceList,
} from '@latvus/domain/records/priceList.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../../i18n/i18n.ts';
import { createAmountInputSchema } from '../../utils/forms/amountInput.ts';
import { formatNumberInput } from '../../utils/forms/numberInput.ts';

/** The priced assortments, as the rows of the form. */
export const PRICE_KEY_ROWS: readonly (readonly TimberKey[])[] = [
  ...SPECIES.map((species) => [`${species}-sawlog`, `${species}-pulpwood`] as const),
  [ENERGY_WOOD_KEY, UNSORTED_KEY],
];

export function getAmountFieldName(field: AmountsField, key: string): string {
  return `${field}_${key}`;
}

type AmountsField = `${PricedType}Prices` | 'costsPerHa';

/** The form is flat, with one field for each amount, so that drafts and changes are kept by amount. */
const AMOUNT_FIELDS = [
  ...PRICED_TYPES.flatMap((type) =>
    PRICE_KEY_ROWS.flat().map((key) => ({ field: `${type}Prices`, key, quantity: 'pricePerVolume' }) as const),
  ),
  ...COST_KEYS.map((key) => ({ field: 'costsPerHa', key, quantity: 'pricePerArea' }) as const),
].map((amount) => ({ ...amount, name: getAmountFieldName(amount.field, amount.key) }));

export const QUANTITY_BY_FIELD = Object.fromEntries(AMOUNT_FIELDS.map(({ name, quantity }) => [name, quantity]));

export function createPriceListFormSchema(
  unitSystem: UnitSystem,
): z.ZodType<Record<string, unknown>, Record<string, string>> {
  const { companyDetails, defaultTerms } = priceListSchema.shape;
  return z.object({
    ...Object.fromEntries(
      AMOUNT_FIELDS.map(({ name, quantity }) => [
        name,
        createAmountInputSchema(t('actions:price'), priceSchema, { quantity, unitSystem }),
      ]),
    ),
    vatPct: createAmountInputSchema(t('pricing:fields.vat'), vatSchema),
    companyDetails: companyDetails.unwrap(),
    defaultTerms: defaultTerms.unwrap(),
  });
}

export function createPriceListFormValues(priceList: PriceList, unitSystem: UnitSystem): Record<string, string> {
  return {
    ...Object.fromEntries(
      AMOUNT_FIELDS.map(({ name, field, key, quantity }) => [
        name,
        formatNumberInput(priceList[field][key], { quantity, unitSystem }),
      ]),
    ),
    vatPct: formatNumberInput(priceList.vatPct || null),
    companyDetails: priceList.companyDetails,
    defaultTerms: priceList.defaultTerms,
  };
}

/** Moves the flat amount fields of `edited` into their lists. An amount of 0 is removed. */
export function nestAmountFields(edited: PriceList & Record<string, unknown>): PriceList {
  const priceList = priceListSchema.parse(edited);
  for (const { name, field, key } of AMOUNT_FIELDS.filter((amount) => amount.name in edited)) {
    const entries = Object.entries({ ...priceList[field], [key]: Number(edited[name]) });
    priceList[field] = Object.fromEntries(entries.filter(([, amount]) => amount > 0));
  }
  return priceList;
}
