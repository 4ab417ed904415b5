import { expect, test } from 'vitest';

import { createTestRecord } from '@latvus/domain/geometry/test/records.ts';

import { createPlotFormSchema, createPlotFormValues } from './plotForm.ts';

function parseInput({ counts, ...texts }, strata = [], unitSystem = 'metric') {
  const plot = createTestRecord('samplePlot', { strata, observedAt: '2026-05-10T10:00:00Z' });
  const values = createPlotFormValues(plot, unitSystem);
  const { data, error } = createPlotFormSchema(plot, unitSystem).safeParse({
    ...values,
    ...texts,
    counts: { ...values.counts, ...counts },
  });
  return error
    ? Object.fromEntries(error.issues.reverse().map(({ path, message }) => [path[0], message]))
    : data.strata;
}

test('counts become basal areas, and only the fields on screen are checked', () => {
  const input = {
    counts: { spruce: 10 },
    relascopeFactor: '2',
    spruceDiameter: '24,5',
    spruceHeight: '20',
    pineHeight: 'x',
    radiusM: '',
  };
  expect(parseInput(input)).toEqual([
    { species: 'spruce', stemCount: 10, basalAreaM2Ha: 20, meanDiameterCm: 24.5, meanHeightM: 20 },
  ]);
});

test('a counted species needs a height, and a diameter unless it is a seedling on a circle', () => {
  expect(parseInput({ counts: { pine: 3 } })).toEqual({
    pineHeight: 'Height is required.',
    pineDiameter: 'Diameter is required.',
  });
  expect(parseInput({ counts: { pine: 3 }, pineDiameter: '240', pineHeight: '20' })).toEqual({
    pineDiameter: 'Diameter must be between 0 and 150 cm.',
  });
  expect(parseInput({ counts: { pine: 3 }, method: 'stemCount', pineHeight: '5' })).toEqual({
    pineDiameter: 'Diameter is required.',
  });
  expect(parseInput({ counts: { pine: 3 }, method: 'stemCount', pineHeight: '1' })).toMatchObject([
    { stemCount: 3, basalAreaM2Ha: 0 },
  ]);
});

test("another client's strata survive an edit in other units", () => {
  const strata = ['pine', 'pine', 'mixed'].map((species) => ({
    species,
    basalAreaM2Ha: 7.35,
    meanDiameterCm: 21.63,
    meanHeightM: 19.72,
    stemCount: null,
  }));
  expect(parseInput({ note: 'Checked' }, strata, 'imperial')).toEqual(strata);
  expect(parseInput({ pineDiameter: '10' }, strata, 'imperial')[0]).toEqual({ ...strata[0], meanDiameterCm: 25.4 });
});
