import { z } from 'zod';

import { getLanguage } from '@latvus/domain/i18n/i18n.ts';
import { translateMessage } from '@latvus/domain/i18n/messages.ts';
import { parseDecimal } from '@latvus/domain/input/parseDecimal.ts';
import { convertFromDisplay, convertToDisplay, type Quantity, type UnitSystem } from '@latvus/domain/units/units.ts';

interface InputUnit {
  quantity: Quantity;
  unitSystem: UnitSystem;
}

/** Parses typed text, converts it from `unit` to metric, then checks it with `valueSchema`. Empty text is null. */
export function createNumberInputSchema<Output>(
  label: string,
  valueSchema: z.ZodType<Output>,
  unit?: InputUnit,
): z.ZodType<Output, string> {
  return z
    .string()
    .transform((text, context): unknown => {
      const result = parseDecimal(text, label);
      if ('error' in result) {
        context.addIssue(translateMessage(result.error));
        return z.NEVER;
      }
      return unit && result.value !== null
        ? convertFromDisplay(result.value, unit.quantity, unit.unitSystem)
        : result.value;
    })
    .pipe(valueSchema);
}

/** The initial text of a number field, with at most two decimals; a price per ft³ needs four. */
export function formatNumberInput(value: number | null | undefined, unit?: InputUnit): string {
  if (value === null || value === undefined) return '';
  const displayValue = unit ? convertToDisplay(value, unit.quantity, unit.unitSystem) : value;
  const text = String(Number(displayValue.toFixed(unit?.quantity === 'pricePerVolume' ? 4 : 2)));
  const commaText = text.replace('.', ',');
  // "1,234" keeps its point, because parseDecimal refuses it as ambiguous.
  return getLanguage() === 'en' || 'error' in parseDecimal(commaText, '') ? text : commaText;
}
