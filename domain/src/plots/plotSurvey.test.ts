import { expect, test } from 'vitest';

import { createCompartment, createTestRecord } from '../geometry/test/records.ts';
import { createRectangle } from '../geometry/test/shapes.ts';
import { calculateMarginOfError } from './confidenceInterval.ts';
import { applySurvey, isSurveyApplied, partitionPlots, summarizePlots } from './plotSurvey.ts';
import { computePlotVolumes, createPlotStratum } from './plotValues.ts';
import { calculateStemsPerHa } from './stratumVolume.ts';

const SPRUCE = { species: 'spruce', basalAreaM2Ha: 20, meanDiameterCm: 24, meanHeightM: 20 };
const PINE = { species: 'pine', basalAreaM2Ha: 14, meanDiameterCm: 26, meanHeightM: 21 };
const CIRCLE = { method: 'stemCount', radiusM: 3.99, relascopeFactor: 1 };
const compartment = createCompartment('16', createRectangle(0, 0, 100, 100), { volumeM3Ha: 300, species: 'birch' });

function createPlot(strata, day = '2026-05-10', fields = {}) {
  return createTestRecord('samplePlot', {
    compartmentId: compartment.id,
    strata,
    observedAt: `${day}T10:00:00.000Z`,
    ...fields,
  });
}

// The expected values are from a table of the two-sided 95% quantiles of Student’s t.
test.each([
  [2, 12.706],
  [3, 4.303],
  [5, 2.776],
  [6, 2.571],
  [11, 2.228],
  [31, 2.042],
])('the interval of %i samples uses t = %f', (count, quantile) => {
  // One sample of `count` among zeros has a standard error of 1.
  expect(calculateMarginOfError([count, ...Array(count - 1).fill(0)])).toBeCloseTo(quantile, 2);
});

test('the mean counts a missing species and a treeless plot as zero', () => {
  const survey = summarizePlots([createPlot([SPRUCE, PINE]), createPlot([SPRUCE]), createPlot([])]);
  expect(survey.mean).toMatchObject({
    volumeM3Ha: expect.closeTo((329.1 + 190.9) / 3, 0),
    basalAreaM2Ha: 18,
    meanHeightM: 20.3,
  });
  expect(survey.strata).toMatchObject([
    { species: 'spruce', basalAreaM2Ha: 13.3, meanDiameterCm: 24 },
    { species: 'pine', volumeM3Ha: 46.1 },
  ]);
  expect(survey.volumeMarginM3Ha).toBeCloseTo(410.5, 0);
  expect(summarizePlots([createPlot([])])).toMatchObject({
    mean: { volumeM3Ha: 0, meanHeightM: 0 },
    volumeMarginM3Ha: null,
  });
});

test('a relascope count is multiplied by its factor, and a circle count by its area', () => {
  const counted = { species: 'spruce', stemCount: 10, meanDiameterCm: 9, meanHeightM: 8 };
  expect(createPlotStratum(counted, { ...CIRCLE, method: 'relascope', relascopeFactor: 2 }).basalAreaM2Ha).toBe(20);
  expect(calculateStemsPerHa(createPlotStratum(counted, CIRCLE))).toBeCloseTo(1999.4, 1);

  const seedlings = [
    ['pine', 9, 1],
    ['birch', 3, 2],
  ].map(([species, stemCount, meanHeightM]) =>
    createPlotStratum({ species, stemCount, meanHeightM, meanDiameterCm: 0 }, CIRCLE),
  );
  const { mean, strata } = summarizePlots([createPlot(seedlings, '2026-05-10', CIRCLE)]);
  expect([mean.stemsPerHa, mean.meanHeightM, mean.volumeM3Ha, strata[0].species]).toEqual([2399, 1.3, 0, 'pine']);
});

test("a plot's sawlog volume follows its compartment's site", () => {
  const plot = createPlot([PINE]);
  expect(computePlotVolumes(plot, undefined)).toMatchObject({ volumeM3Ha: 138.2, sawlogM3Ha: expect.closeTo(86.6, 0) });
  expect(computePlotVolumes(plot, { ...compartment, siteClass: 6, fertilityClass: 7 }).sawlogM3Ha).toBe(32.5);
});

test('plots from another season, or from before a cutting, stay out of the mean', () => {
  const [old, beforeCutting, newest] = ['2025-09-01', '2026-05-01', '2026-05-20'].map((day) =>
    createPlot([SPRUCE], day),
  );
  const createThinning = (day) => ({
    status: 'done',
    compartmentIds: [compartment.id],
    completedAt: `${day}T12:00:00.000Z`,
  });
  const plots = [beforeCutting, old, newest];
  expect(partitionPlots(plots, [createThinning('2026-06-01')])).toEqual({
    latest: [newest, beforeCutting],
    earlier: [old],
  });
  expect(partitionPlots(plots, [createThinning('2026-05-10')]).latest).toEqual([newest]);
});

test('a used survey is dated by its plots, and keeps the earlier measurement', () => {
  const survey = summarizePlots([createPlot([SPRUCE])]);
  const measured = applySurvey(compartment, survey, [], new Date('2026-09-01'));
  expect(measured).toMatchObject({
    volumeM3Ha: 190.9,
    species: 'spruce',
    measuredAt: '2026-05-10T10:00:00.000Z',
    measurementSource: 'plots',
    earlierMeasurements: [{ volumeM3Ha: 300 }],
  });
  expect([compartment, measured].map((version) => isSurveyApplied(version, survey))).toEqual([false, true]);
});
