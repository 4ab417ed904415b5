import { expect, it } from 'vitest';

import { preventUnitBreaks } from './preventUnitBreaks.ts';

it.each([
  'Spruce · 1.00_ha · 70 years · 320_m³/ha · 327_/ha · 75_%',
  '60.28661°_N, 24.58706°_E · GPS ±13_ft',
  '2 hakkuuta, 3 mäntyä, 8 more actions',
])('puts no-break spaces at the underscores of "%s"', (pattern) => {
  expect(preventUnitBreaks(pattern.replaceAll('_', ' '))).toBe(pattern.replaceAll('_', '\u00a0'));
});
