import { formatNumber } from '@latvus/domain/units/format.ts';
import { convertToDisplay, getUnitLabel, type UnitSystem } from '@latvus/domain/units/units.ts';

const LONG_UNITS = { metric: { label: 'km', size: 1000 }, imperial: { label: 'mi', size: 5280 } };

/** The longest 1-2-5 distance up to `maxLengthM`, with its length as a fraction of `maxLengthM`. */
export function calculateScaleBar(maxLengthM: number, unitSystem: UnitSystem): { label: string; fraction: number } {
  const maxShortLength = convertToDisplay(maxLengthM, 'length', unitSystem);
  const unit =
    maxShortLength >= LONG_UNITS[unitSystem].size
      ? LONG_UNITS[unitSystem]
      : { label: getUnitLabel('length', unitSystem), size: 1 };
  const maxLength = maxShortLength / unit.size;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((step) => step * magnitude <= maxLength) ?? 1);
  return { label: `${formatNumber(length, 1)} ${unit.label}`, fraction: length / maxLength };
}
