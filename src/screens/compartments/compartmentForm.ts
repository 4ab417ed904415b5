import { z } from 'zod';

import { getFieldDefinition, listCompartmentFields } from '@latvus/domain/compartments/compartmentFields.ts';
import type { EnteredAttributes } from '@latvus/domain/compartments/enteredAttributes.ts';
import { compartmentSchema } from '@latvus/domain/records/compartment.ts';
import type { Quantity, UnitSystem } from '@latvus/domain/units/units.ts';

import { t } from '../../i18n/i18n.ts';
import { createNumberInputSchema, formatNumberInput } from '../../utils/forms/numberInput.ts';

export type FormField = keyof EnteredAttributes;

type Photos = { photoKeys: string[] };

/** A numeric field holds its typed text. */
export type CompartmentFormValues = Record<FormField, string | number | boolean | null> & Photos;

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
): z.ZodType<EnteredAttributes & Photos, CompartmentFormValues> {
  const shape = mapFormFields((field) => {
    const valueSchema: z.ZodType = compartmentSchema.shape[field];
    return isNumericField(field)
      ? createNumberInputSchema(t(`compartmentRules:fields.${field}`), valueSchema, getInputUnit(field, unitSystem))
      : valueSchema;
  });
  return z.object({ ...shape, photoKeys: compartmentSchema.shape.photoKeys.unwrap() }) as z.ZodType<
    EnteredAttributes & Photos,
    CompartmentFormValues
  >;
}

export function createCompartmentFormValues(
  attributes: EnteredAttributes & Photos,
  unitSystem: UnitSystem,
): CompartmentFormValues {
  const values = mapFormFields((field) =>
    isNumericField(field)
      ? formatNumberInput(attributes[field] as number | null, getInputUnit(field, unitSystem))
      : attributes[field],
  );
  return { ...values, photoKeys: attributes.photoKeys };
}
