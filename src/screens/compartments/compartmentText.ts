import { calculateCurrentAge } from '@latvus/domain/compartments/compartmentAttributes.ts';
import { type Compartment, SPECIES_LABELS } from '@latvus/domain/records/compartment.ts';
import { formatCount } from '@latvus/domain/units/format.ts';
import type { Quantity } from '@latvus/domain/units/units.ts';

import type { Units } from '../../hooks/useUnits.ts';
import { joinDetails } from '../../utils/joinDetails.ts';

type AttributeName = 'species' | 'age' | 'enteredHeight' | 'rasterHeight' | 'volumePerArea';

/** An unknown figure is null. */
export function formatCompartmentAttributes(
  compartment: Compartment,
  units: Units,
  currentYear: number,
): Record<AttributeName, string | null> {
  const formatKnown = (value: number | null, quantity: Quantity): string | null =>
    value === null ? null : units.formatQuantity(value, quantity);
  const ageYears = calculateCurrentAge(compartment, currentYear);
  return {
    species: compartment.species && SPECIES_LABELS[compartment.species],
    age: ageYears === null ? null : formatCount(ageYears, 'year'),
    enteredHeight: formatKnown(compartment.meanHeightM, 'length'),
    rasterHeight: formatKnown(compartment.rasterHeightM, 'length'),
    volumePerArea: formatKnown(compartment.volumeM3Ha, 'volumePerArea'),
  };
}

export function formatCompartmentSummary(compartment: Compartment, units: Units, currentYear: number): string {
  const { species, age, volumePerArea } = formatCompartmentAttributes(compartment, units, currentYear);
  return joinDetails(species, units.formatQuantity(compartment.areaHa, 'area'), age, volumePerArea);
}
