import { describe, expect, it } from 'vitest';

import { resolveCompletion } from '../actions/completion.ts';
import { getDefaultCuttingType } from '../actions/defaultCutting.ts';
import { findHarvestCandidates, findThinningCandidates } from '../harvest/harvestCandidates.ts';
import { createAction, createCompartment } from '../proposals/test/planRecords.ts';
import type { Action } from '../records/action.ts';
import type { Compartment } from '../records/compartment.ts';
import { getStandingCompartment } from './composition.ts';
import { isScanNewer } from './meanHeight.ts';
import { recordMeasurement } from './recordMeasurement.ts';
import { createTimberLookup } from './standingTimber.ts';

const createDate = (day: string) => new Date(`${day}T12:00:00Z`);

function getTimber(compartment: Compartment, day: string, actions: Action[] = []) {
  return createTimberLookup(actions, createDate(day))(compartment);
}

function completeCutting(compartment: Compartment, day: string, fields: Partial<Action> = {}) {
  const action = createAction({
    compartmentIds: [compartment.id],
    status: 'done',
    completedAt: createDate(day).toISOString(),
    ...fields,
  });
  return resolveCompletion(action, { actions: [], compartments: [compartment] }, createDate(day));
}

const measured = recordMeasurement(
  createCompartment({ volumeM3Ha: null }),
  { volumeM3Ha: 300, growthM3Ha: 7, ageYears: 80, meanHeightM: 24, sawlogM3Ha: 200, basalAreaM2Ha: 30 },
  { source: 'file', now: createDate('2026-09-01'), measuredAt: '2026-07-31' },
);

describe('growth', () => {
  it.each([
    ['2027-07-30', false, 300],
    ['2027-07-31', false, 307],
    ['2027-01-30', true, 300],
    ['2027-01-31', true, 307],
    ['2060-08-01', false, 405],
  ])('gives on %s (southern hemisphere: %s) %d m³/ha', (day, isSouthernHemisphere, expected) => {
    expect(getTimber({ ...measured, isSouthernHemisphere }, day).volumeM3Ha).toBe(expected);
  });

  it('continues after a thinning and ends with a final felling', () => {
    const thinning = completeCutting(measured, '2027-02-01', { type: 'thinning', volumeM3: 91 });
    expect(getTimber(measured, '2027-01-31', [thinning]).volumeM3Ha).toBe(300);
    expect(getTimber(measured, '2027-08-01', [thinning]).volumeM3Ha).toBe(216);
    const felled = getTimber(measured, '2030-08-01', [completeCutting(measured, '2027-02-01')]);
    expect(felled).toMatchObject({ volumeM3Ha: 0, meanHeightM: 0, ageYears: 3 });
  });

  it('counts from a file date that lies ahead, while a cutting before that date is still subtracted', () => {
    const options = { source: 'file', now: createDate('2026-10-01'), measuredAt: '2027-07-31' } as const;
    const compartment = recordMeasurement(measured, { volumeM3Ha: 310 }, options);
    const thinning = completeCutting(compartment, '2026-11-01', { type: 'thinning', volumeM3: 100 });
    expect(getTimber(compartment, '2027-12-01', [thinning]).volumeM3Ha).toBe(210);
  });
});

describe('a measurement', () => {
  const options = { source: 'typed', now: createDate('2028-01-10') } as const;

  it('of the height leaves the volume with its own date', () => {
    const actions = [completeCutting(measured, '2027-02-01')];
    const compartment = recordMeasurement(measured, { meanHeightM: 0.5 }, { ...options, actions });
    expect(getTimber(compartment, '2028-02-01', actions)).toMatchObject({
      meanHeightM: 0.5,
      volumeM3Ha: 0,
      ageYears: 1,
    });
    expect(getTimber(compartment, '2028-02-01')).toMatchObject({ meanHeightM: 0.5, volumeM3Ha: 307, ageYears: 82 });
  });

  it('of the volume includes the earlier cuttings, scales the sawlog and keeps the earlier measurement', () => {
    const actions = [completeCutting(measured, '2027-02-01', { type: 'thinning', volumeM3: 91 })];
    const compartment = recordMeasurement(measured, { volumeM3Ha: 240 }, { ...options, actions });
    expect(compartment).toMatchObject({
      sawlogM3Ha: expect.closeTo(160),
      earlierMeasurements: [{ volumeM3Ha: 300, measurementSource: 'file' }],
    });
    expect([actions, []].map((list) => getTimber(compartment, '2028-02-01', list).volumeM3Ha)).toEqual([240, 240]);
  });

  it.each([
    ['finalFelling', 0],
    ['thinning', 140],
  ] as const)('of the age does not bring back an undated volume that a %s took', (type, expected) => {
    const undated = createCompartment({ inventoryYear: 2026 });
    const actions = [completeCutting(undated, '2026-06-01', { type, volumeM3: 60 })];
    const compartment = recordMeasurement(
      undated,
      { ageYears: 12 },
      { source: 'typed', now: createDate('2038-06-01'), actions },
    );
    expect(getTimber(compartment, '2038-07-01', actions)).toMatchObject({ ageYears: 12, volumeM3Ha: expected });
  });

  it('decides by its date whether the scan or the entered height leads', () => {
    const isScanFirst = (rasterAcquiredAt: string) =>
      isScanNewer(getTimber({ ...measured, rasterHeightM: 22, rasterAcquiredAt }, '2028-01-01'));
    expect(['2020-06-01T00:00:00.000Z', '2027-06-01T00:00:00.000Z'].map(isScanFirst)).toEqual([false, true]);
  });
});

it.each([measured, createCompartment({ ageYears: 80, inventoryYear: 2026 })])(
  'a felling of 1946 leaves an 80-year-old stand ready (%#)',
  (compartment) => {
    const candidates = findHarvestCandidates(
      [compartment],
      [completeCutting(compartment, '1946-12-31')],
      createDate('2026-10-01'),
    );
    expect(candidates).toMatchObject([{ availability: 'ready', volumeM3Ha: compartment.volumeM3Ha }]);
  },
);

it('a recommended thinning is the default and is due until it is planned or done', () => {
  const recommendations = [
    { type: 'finalFelling', year: 2035 },
    { type: 'thinning', year: 2027 },
  ];
  const compartment = createCompartment({ recommendations });
  const assessPlan = (actions: Action[], day = '2026-10-01') => [
    getDefaultCuttingType(getTimber(compartment, day, actions), actions),
    findThinningCandidates([compartment], actions, createDate(day))[0]?.availability,
  ];
  expect(assessPlan([])).toEqual(['thinning', 'ready']);
  expect(assessPlan([], '2025-10-01')).toEqual(['thinning', undefined]);
  expect(assessPlan([createAction({ type: 'thinning', compartmentIds: [compartment.id] })])).toEqual([
    'finalFelling',
    'fellingOpen',
  ]);
  expect(assessPlan([completeCutting(compartment, '2026-09-01', { type: 'thinning' })])).toEqual([
    'finalFelling',
    undefined,
  ]);
  expect(getDefaultCuttingType(getTimber(measured, '2026-10-01'), [])).toBe('finalFelling');
});

it.each([
  [[], [160, 80], 120],
  [[{ species: 'birch', grade: 'pulpwood', volumeM3: 60 }], [200, 40], 132],
  [[{ species: 'pine', grade: 'pulpwood', volumeM3: 60 }], [160, 80], 120],
])('a thinning with the assortments %j leaves strata of %j m³/ha', (assortments, volumes, sawlogM3Ha) => {
  const strata = [
    { species: 'spruce', volumeM3Ha: 200, sawlogM3Ha: 120 },
    { species: 'birch', volumeM3Ha: 100, sawlogM3Ha: 30 },
  ];
  const compartment = createCompartment({ volumeM3Ha: 300, sawlogM3Ha: 150, strata });
  const thinning = completeCutting(compartment, '2026-09-01', { type: 'thinning', volumeM3: 60, assortments });
  expect(getStandingCompartment(getTimber(compartment, '2026-10-01', [thinning]))).toMatchObject({
    strata: volumes.map((volumeM3Ha) => ({ volumeM3Ha })),
    sawlogM3Ha,
  });
});
