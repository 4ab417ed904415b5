import { formatNumber } from '@latvus/domain/units/format.ts';
import { convertToDisplay, getUnitLabel, type UnitSystem } from '@latvus/domain/units/units.ts';

const LONG_UNITS = { metric: { label: 'km', size: 1000 }, imperial: { label: 'mi', size: 5280 } };

/** `lengthM` in metres or feet, and from 1 km or 1 mi on in those. */
function convertToLargestUnit(
  lengthM: number,
  unitSystem: UnitSystem,
): { length: number; unit: string; isLongUnit: boolean } {
  const length = convertToDisplay(lengthM, 'length', unitSystem);
  const { label, size } = LONG_UNITS[unitSystem];
  return length >= size
    ? { length: length / size, unit: label, isLongUnit: true }
    : { length, unit: getUnitLabel('length', unitSystem), isLongUnit: false };
}

export function formatDistance(distanceM: number, unitSystem: UnitSystem): string {
  const { length, unit, isLongUnit } = convertToLargestUnit(distanceM, unitSystem);
  return `${formatNumber(length, isLongUnit ? 1 : 0)} ${unit}`;
}

/** The longest 1-2-5 distance up to `maxLengthM`, with its length as a fraction of `maxLengthM`. */
export function calculateScaleBar(maxLengthM: number, unitSystem: UnitSystem): { label: string; fraction: number } {
  const { length: maxLength, unit } = convertToLargestUnit(maxLengthM, unitSystem);
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((step) => step * magnitude <= maxLength) ?? 1);
  return { label: `${formatNumber(length, 1)} ${unit}`, fraction: length / maxLength };
}
