import { z } from 'zod';

import { getFieldDefinition, listCompartmentFields } from '@latvus/domain/compartments/compartmentFields.ts';
import type { EnteredAttributes } from '@latvus/domain/compartments/enteredAttributes.ts';
import { compartmentSchema } from '@latvus/domain/records/compartment.ts';
import type { Quantity, UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../../i18n/i18n.ts';
import { createNumberInputSchema, formatNumberInput } from '../../utils/forms/numberInput.ts';

export type FormField = keyof EnteredAttributes;

/** A numeric field holds its typed text. */
export type CompartmentFormValues = Record<FormField, string | number | boolean | null>;

export const FORM_FIELDS = listCompartmentFields('form');

export const QUANTITY_BY_FIELD: Partial<Record<FormField, Quantity>> = Object.fromEntries(
  FORM_FIELDS.flatMap((field) => {
    const definition = getFieldDefinition(field);
    return definition.kind === 'quantity' ? [[field, definition.quantity]] : [];
  }),
);

export function isNumericField(field: FormField): boolean {
  return ['age', 'year', 'quantity', 'metric'].includes(getFieldDefinition(field).kind);
}

function getInputUnit(field: FormField, unitSystem: UnitSystem): Parameters<typeof formatNumberInput>[1] {
  const quantity = QUANTITY_BY_FIELD[field];
  return quantity && { quantity, unitSystem };
}

function mapFormFields<Value>(getValue: (field: FormField) => Value): Record<FormField, Value> {
  return Object.fromEntries(FORM_FIELDS.map((field) => [field, getValue(field)])) as Record<FormField, Value>;
}

export function createCompartmentFormSchema(
  unitSystem: UnitSystem,
): z.ZodType<EnteredAttributes, CompartmentFormValues> {
  const shape = mapFormFields((field) => {
    const valueSchema: z.ZodType = compartmentSchema.shape[field];
    return isNumericField(field)
      ? createNumberInputSchema(t(`compartmentRules:fields.${field}`), valueSchema, getInputUnit(field, unitSystem))
      : valueSchema;
  });
  return z.object(shape) as z.ZodType<EnteredAttributes, CompartmentFormValues>;
}

export function createCompartmentFormValues(
  attributes: EnteredAttributes,
  unitSystem: UnitSystem,
): CompartmentFormValues {
  return mapFormFields((field) =>
    isNumericField(field)
      ? formatNumberInput(attributes[field] as number | null, getInputUnit(field, unitSystem))
      : attributes[field],
  );
}
