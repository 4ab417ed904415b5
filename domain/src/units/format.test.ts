import { expect, it } from 'vitest';

import { formatMoney, formatQuantity } from './format.ts';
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
