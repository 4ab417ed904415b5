import { z } from 'zod';

import { priceSchema, volumeSchema } from '@latvus/domain/records/assortment.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../../i18n/i18n.ts';
import { createNumberInputSchema, formatNumberInput } from './numberInput.ts';

/** A number field in which empty text is 0. */
export function createAmountInputSchema(
  label: string,
  valueSchema: z.ZodNumber,
  unit?: Parameters<typeof formatNumberInput>[1],
): z.ZodType<number, string> {
  return createNumberInputSchema(
    label,
    valueSchema.nullable().transform((value) => value ?? 0),
    unit,
  );
}

export function createPriceInputSchema(unitSystem: UnitSystem): z.ZodType<number, string> {
  return createAmountInputSchema(t('actions:price'), priceSchema, { quantity: 'pricePerVolume', unitSystem });
}

export function createVolumeInputSchema(unitSystem: UnitSystem): z.ZodType<number, string> {
  return createAmountInputSchema(t('common:volume'), volumeSchema, { quantity: 'volume', unitSystem });
}

export function formatPriceInput(pricePerM3: number | undefined, unitSystem: UnitSystem): string {
  return formatNumberInput(pricePerM3 || null, { quantity: 'pricePerVolume', unitSystem });
}

export function formatVolumeInput(volumeM3: number, unitSystem: UnitSystem): string {
  return formatNumberInput(volumeM3, { quantity: 'volume', unitSystem });
}
