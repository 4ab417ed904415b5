import type { z } from 'zod';

import type { EnteredAttributes } from '@latvus/domain/compartments/enteredAttributes.ts';
import { compartmentSchema } from '@latvus/domain/records/compartment.ts';
import type { UnitSystem } from '@latvus/domain/units/units.ts';

import { createNumberInputSchema, formatNumberInput } from '../../utils/forms/numberInput.ts';

const plainFieldsSchema = compartmentSchema.pick({
  number: true,
  species: true,
  siteClass: true,
  isProtected: true,
  note: true,
});

type CompartmentFormValues = z.input<typeof plainFieldsSchema> &
  Record<'ageYears' | 'meanHeightM' | 'volumeM3Ha', string>;

export function createCompartmentFormSchema(
  unitSystem: UnitSystem,
): z.ZodType<EnteredAttributes, CompartmentFormValues> {
  const { shape } = compartmentSchema;
  return plainFieldsSchema.extend({
    ageYears: createNumberInputSchema('Age', shape.ageYears),
    meanHeightM: createNumberInputSchema('Mean height', shape.meanHeightM, { quantity: 'length', unitSystem }),
    volumeM3Ha: createNumberInputSchema('Volume', shape.volumeM3Ha, { quantity: 'volumePerArea', unitSystem }),
  });
}

export function createCompartmentFormValues(figures: EnteredAttributes, unitSystem: UnitSystem): CompartmentFormValues {
  const { number, species, siteClass, isProtected, note } = figures;
  return {
    number,
    species,
    siteClass,
    isProtected,
    note,
    ageYears: formatNumberInput(figures.ageYears),
    meanHeightM: formatNumberInput(figures.meanHeightM, { quantity: 'length', unitSystem }),
    volumeM3Ha: formatNumberInput(figures.volumeM3Ha, { quantity: 'volumePerArea', unitSystem }),
  };
}
