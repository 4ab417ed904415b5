import { parseDecimal } from '@latvus/domain/input/parseDecimal.ts';
import { convertFromDisplay, type Quantity, type UnitSystem } from '@latvus/domain/units/units.ts';

import type { FormBase } from './formChanges.ts';
import { formatNumberInput } from './numberInput.ts';

export interface StoredFormDraft<Values> {
  values: Values;
  base: FormBase;
  /** The units of the number texts in `values` and `base`. */
  unitSystem: UnitSystem;
}

export type QuantityByField<Values> = Partial<Record<keyof Values, Quantity>>;

/** A draft from an earlier release lacks the fields that its form has gained. They count as untouched. */
export function addMissingFields<Values extends Record<string, unknown>>(
  draft: StoredFormDraft<Values>,
  recordValues: Values,
): StoredFormDraft<Values> {
  const base = { ...draft.base, values: { ...recordValues, ...draft.base.values } };
  return { ...draft, values: { ...recordValues, ...draft.values }, base };
}

/** Returns `draft` in `unitSystem`, which is that of `recordValues`. Text that is no number stays as it was typed. */
export function convertDraftUnits<Values extends Record<string, unknown>>(
  draft: StoredFormDraft<Values>,
  unitSystem: UnitSystem,
  quantityByField: QuantityByField<Values>,
  recordValues: Values,
): StoredFormDraft<Values> {
  if (draft.unitSystem === unitSystem) return draft;
  const values: Record<string, unknown> = { ...draft.values };
  const baseValues = { ...draft.base.values };
  for (const [field, quantity] of Object.entries(quantityByField) as [string, Quantity][]) {
    const parsed = parseDecimal(String(values[field]));
    // An untouched field takes the record's text, since converting rounded text would make it look changed.
    if (values[field] === baseValues[field]) {
      values[field] = baseValues[field] = recordValues[field];
    } else if ('value' in parsed && parsed.value !== null) {
      const metricValue = convertFromDisplay(parsed.value, quantity, draft.unitSystem);
      values[field] = formatNumberInput(metricValue, { quantity, unitSystem });
      // null equals no text, so the field stays changed and the edit keeps base.changeId.
      baseValues[field] = null;
    }
  }
  return { values: values as Values, base: { ...draft.base, values: baseValues }, unitSystem };
}
