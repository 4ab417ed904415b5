import { expect, it } from 'vitest';

import { createCompartment } from '../proposals/test/planRecords.ts';
import { applyEnteredAttributes } from './enteredAttributes.ts';

it.each([
  [76, { ageYears: 70, inventoryYear: 2020 }],
  [70, { ageYears: 70, inventoryYear: 2026 }],
])('stores the entered age %d as %o', (ageYears, expected) => {
  const compartment = createCompartment({ ageYears: 70, inventoryYear: 2020 });
  expect(applyEnteredAttributes(compartment, { ...compartment, ageYears }, new Date('2026-06-01'))).toMatchObject(
    expected,
  );
});
