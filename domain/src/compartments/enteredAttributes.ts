import type { Compartment } from '../records/compartment.ts';
import { calculateCurrentAge } from './compartmentAttributes.ts';

/** The editor's fields. ageYears is the current age. */
export type EnteredAttributes = Pick<
  Compartment,
  'number' | 'species' | 'ageYears' | 'meanHeightM' | 'volumeM3Ha' | 'siteClass' | 'isProtected' | 'note'
>;

/** Only a changed age or volume is dated `enteredAt`: saving a note must not make old figures look new. */
export function applyEnteredAttributes(
  compartment: Compartment,
  figures: EnteredAttributes,
  enteredAt: Date,
): Compartment {
  const currentYear = enteredAt.getFullYear();
  const isAgeChanged = figures.ageYears !== calculateCurrentAge(compartment, currentYear);
  const isVolumeChanged = figures.volumeM3Ha !== compartment.volumeM3Ha;
  return {
    ...compartment,
    ...figures,
    ageYears: isAgeChanged ? figures.ageYears : compartment.ageYears,
    inventoryYear: isAgeChanged ? currentYear : compartment.inventoryYear,
    volumeEnteredAt: isVolumeChanged ? enteredAt.toISOString() : compartment.volumeEnteredAt,
  };
}
