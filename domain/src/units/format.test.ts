import { expect, it, vi } from 'vitest';

import { formatMoney, formatNumber, formatQuantity, formatUnitPrice } from './format.ts';
import { convertFromDisplay, convertToDisplay } from './units.ts';

it.each([
  [1, 'area', '1.00 ha', '2.47 ac'],
  [20, 'length', '20 m', '65.6 ft'],
  [300, 'volume', '300 m³', '10,594.4 ft³'],
  [150, 'volumePerArea', '150 m³/ha', '2,143.7 ft³/ac'],
  [50, 'pricePerVolume', '50.00 per m³', '1.4158 per ft³'],
] as const)('formats and converts %d as %s', (value, quantity, metricText, imperialText) => {
  expect(formatQuantity(value, quantity, 'metric')).toBe(metricText);
  expect(formatQuantity(value, quantity, 'imperial')).toBe(imperialText);
  expect(convertFromDisplay(convertToDisplay(value, quantity, 'imperial'), quantity, 'imperial')).toBeCloseTo(value, 9);
});

it('formats money', () => {
  expect([formatMoney(13_000, 'EUR'), formatMoney(12.5, 'USD')]).toEqual(['€13,000', '$12.50']);
});

it('formats a unit price like money, with the digits that a cubic foot needs', () => {
  expect([formatUnitPrice(50, 'EUR', 'metric'), formatUnitPrice(50, 'EUR', 'imperial')]).toEqual(['€50.00', '€1.4158']);
});

it('rounds a tie away from zero where Intl rounds it to even, as on iOS', () => {
  const { NumberFormat } = Intl;
  const spy = vi.spyOn(Intl, 'NumberFormat').mockImplementation(function (locale, options) {
    return new NumberFormat(locale, { ...options, roundingMode: 'halfEven' });
  });
  expect([2.5, -0.5, 2.4999].map((value) => formatNumber(value))).toEqual(['3', '-1', '2']);
  expect([formatNumber(1.0005, 3), spy.mock.calls.length]).toEqual(['1.001', 2]);
  spy.mockRestore();
});
