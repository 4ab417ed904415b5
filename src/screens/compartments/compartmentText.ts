import { calculateCurrentAge } from '@latvus/domain/compartments/compartmentAttributes.ts';
import { type Compartment } from '@latvus/domain/records/compartment.ts';
import type { CompartmentField } from '@latvus/domain/compartments/compartmentFields.ts';

import type { Units } from '../../hooks/useUnits.ts';
import { joinDetails } from '../../utils/joinDetails.ts';
import { formatCompartmentField } from '../../utils/formatCompartmentField.ts';

type AttributeName = 'species' | 'age' | 'enteredHeight' | 'rasterHeight' | 'volumePerArea';

/** An unknown attribute is null. */
export function formatCompartmentAttributes(
  compartment: Compartment,
  units: Units,
  currentYear: number,
): Record<AttributeName, string | null> {
  const agedCompartment = { ...compartment, ageYears: calculateCurrentAge(compartment, currentYear) };
  const formatField = (field: CompartmentField): string | null =>
    formatCompartmentField(agedCompartment, field, units.unitSystem);
  return {
    species: formatField('species'),
    age: formatField('ageYears'),
    enteredHeight: formatField('meanHeightM'),
    rasterHeight: formatField('rasterHeightM'),
    volumePerArea: formatField('volumeM3Ha'),
  };
}

export function formatCompartmentSummary(compartment: Compartment, units: Units, currentYear: number): string {
  const { species, age, volumePerArea } = formatCompartmentAttributes(compartment, units, currentYear);
  return joinDetails(species, units.formatQuantity(compartment.areaHa, 'area'), age, volumePerArea);
}
