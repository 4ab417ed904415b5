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

/** Minimum and maximum fraction digits. */
const FRACTION_DIGITS: Record<Quantity, [number, number]> = {
  area: [2, 2],
  length: [0, 1],
  volume: [0, 2],
  volumePerArea: [0, 1],
  pricePerVolume: [2, 4],
};

export function formatNumber(value: number, maxFractionDigits = 0, minFractionDigits = 0): string {
  return getFormatter(minFractionDigits, maxFractionDigits).format(value);
}

/** Formats the metric `value` in `unitSystem`, without the unit. */
export function formatQuantityValue(value: number, quantity: Quantity, unitSystem: UnitSystem): string {
  return getFormatter(...FRACTION_DIGITS[quantity]).format(convertToDisplay(value, quantity, unitSystem));
}

/** Formats the metric `value` in `unitSystem`: "1.00 ha", "300 m³". */
export function formatQuantity(value: number, quantity: Quantity, unitSystem: UnitSystem): string {
  return `${formatQuantityValue(value, quantity, unitSystem)} ${getUnitLabel(quantity, unitSystem)}`;
}

/** `currency` is an ISO 4217 code. Whole amounts have no cents: "€13,000", "€12.50". */
export function formatMoney(value: number, currency: string): string {
  return getFormatter(Number.isInteger(value) ? 0 : 2, 2, currency).format(value);
}
