import { getLanguage } from '../i18n/i18n.ts';
import { convertToDisplay, getUnitLabel, type Quantity, type UnitSystem } from './units.ts';

const formatterCache = new Map<string, Intl.NumberFormat>();

// Constructing an Intl.NumberFormat is far slower than formatting, above all on Hermes.
function getFormatter(
  minimumFractionDigits: number,
  maximumFractionDigits: number,
  currency?: string,
): Intl.NumberFormat {
  const cacheKey = `${getLanguage()}:${minimumFractionDigits}:${maximumFractionDigits}:${currency}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    const currencyOptions: Intl.NumberFormatOptions = currency ? { style: 'currency', currency } : {};
    formatter = new Intl.NumberFormat(getLanguage(), {
      minimumFractionDigits,
      maximumFractionDigits,
      ...currencyOptions,
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

// Hermes on iOS formats a tie to the even digit. The epsilon keeps 1.005, whose product falls just below 100.5, a tie.
export function roundHalfAwayFromZero(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  // Adding 0 turns -0, which Intl prints with its sign, into 0.
  return (Math.sign(value) * Math.round(Math.abs(value) * scale * (1 + Number.EPSILON))) / scale + 0;
}

/** Minimum and maximum fraction digits. */
const FRACTION_DIGITS: Record<Quantity, [number, number]> = {
  area: [2, 2],
  length: [0, 1],
  volume: [0, 2],
  diameter: [0, 1],
  basalArea: [0, 1],
  stemDensity: [0, 0],
  volumePerArea: [0, 1],
  pricePerVolume: [2, 4],
  pricePerArea: [0, 2],
};

export function formatNumber(value: number, maxFractionDigits = 0, minFractionDigits = 0): string {
  return getFormatter(minFractionDigits, maxFractionDigits).format(roundHalfAwayFromZero(value, maxFractionDigits));
}

/** Formats the metric `value` in `unitSystem`, without the unit. */
export function formatQuantityValue(value: number, quantity: Quantity, unitSystem: UnitSystem): string {
  const [minFractionDigits, maxFractionDigits] = FRACTION_DIGITS[quantity];
  return formatNumber(convertToDisplay(value, quantity, unitSystem), maxFractionDigits, minFractionDigits);
}

/** Formats the metric `value` in `unitSystem`: "1.00 ha", "300 m³". */
export function formatQuantity(value: number, quantity: Quantity, unitSystem: UnitSystem): string {
  return `${formatQuantityValue(value, quantity, unitSystem)} ${getUnitLabel(quantity, unitSystem)}`;
}

/** Formats the price of `unitSystem`'s unit of volume, without that unit: "€50.00", "€1.4158". */
export function formatUnitPrice(pricePerM3: number, currency: string, unitSystem: UnitSystem): string {
  const [minFractionDigits, maxFractionDigits] = FRACTION_DIGITS.pricePerVolume;
  const price = roundHalfAwayFromZero(convertToDisplay(pricePerM3, 'pricePerVolume', unitSystem), maxFractionDigits);
  return getFormatter(minFractionDigits, maxFractionDigits, currency).format(price);
}

/** `currency` is an ISO 4217 code. By default whole amounts have no cents: "€13,000", "€12.50". */
export function formatMoney(
  value: number,
  currency: string,
  minFractionDigits: number = Number.isInteger(value) ? 0 : 2,
): string {
  return getFormatter(minFractionDigits, 2, currency).format(roundHalfAwayFromZero(value, 2));
}
