import type { Compartment } from '../records/compartment.ts';
import { calculateCurrentAge } from './compartmentAttributes.ts';
import type { FieldWithUsage } from './compartmentFields.ts';

/** The editor's fields. ageYears is the current age. */
export type EnteredAttributes = Pick<Compartment, FieldWithUsage<'form'>>;

/** Only a changed age or volume is dated `enteredAt`: saving a note must not make old attributes look new. */
export function applyEnteredAttributes(
  compartment: Compartment,
  attributes: EnteredAttributes,
  enteredAt: Date,
): Compartment {
  const currentYear = enteredAt.getFullYear();
  const isAgeChanged = attributes.ageYears !== calculateCurrentAge(compartment, currentYear);
  const isVolumeChanged = attributes.volumeM3Ha !== compartment.volumeM3Ha;
  return {
    ...compartment,
    ...attributes,
    ageYears: isAgeChanged ? attributes.ageYears : compartment.ageYears,
    inventoryYear: isAgeChanged ? currentYear : compartment.inventoryYear,
    volumeEnteredAt: isVolumeChanged ? enteredAt.toISOString() : compartment.volumeEnteredAt,
  };
}
