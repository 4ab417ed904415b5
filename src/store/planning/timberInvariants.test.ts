import { afterEach, expect, test, vi } from 'vitest';

import { mergeTimber } from '@latvus/domain/timber/mergeTimber.ts';
import { findOverCuts } from '@latvus/domain/timber/projectPlan.ts';
import { relinkActions } from '@latvus/domain/timber/relinkActions.ts';
import { calculateRemovals } from '@latvus/domain/timber/removals.ts';
import { resolveTimberFields } from '@latvus/domain/timber/resolveTimberFields.ts';

import { runTimberScenario } from '../test/timber/runTimberScenario.ts';

vi.mock('@latvus/domain/timber/mergeTimber.ts', { spy: true });
vi.mock('@latvus/domain/timber/projectPlan.ts', { spy: true });
vi.mock('@latvus/domain/timber/relinkActions.ts', { spy: true });
vi.mock('@latvus/domain/timber/removals.ts', { spy: true });
vi.mock('@latvus/domain/timber/resolveTimberFields.ts', { spy: true });
afterEach(() => vi.resetAllMocks());

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 24);

async function runSeeds(deviceCount: number) {
  const stepCounts = {};
  for (let seed = FIRST_SEED; seed < FIRST_SEED + RUN_COUNT / deviceCount; seed++)
    await runTimberScenario(seed, deviceCount, stepCounts);
  return stepCounts;
}

test.for([1, 3])('the timber invariants hold on %d devices', { timeout: 0 }, async (deviceCount) => {
  const stepCounts = await runSeeds(deviceCount);
  // Every kind of step has run, or the runs would prove nothing.
  expect(Object.keys(stepCounts).filter((stepName) => stepCounts[stepName] === 0)).toEqual([]);
});

test.for([
  ['the timber left on its ground is a rounding error', 56],
  ['a part of its compartment is split off and merged', 88],
  ['a merge with an already merged compartment is reverted', 93],
] as const)('a removal keeps its volume when %s', { timeout: 0 }, ([, seed]) => runTimberScenario(seed, 3, {}));

const PLANTED_BUGS = [
  ['a merge keeps the volume of its largest part', 1, 1, mergeTimber, () => ({})],
  ['the server relinks no action', 1, 3, relinkActions, () => []],
  [
    'an undone cutting counts as subtracted',
    2,
    1,
    resolveTimberFields,
    (_action, previous) => ({ isRemovalRecorded: previous?.status === 'done' }),
  ],
  ['a cutting leaves its timber standing', 3, 1, calculateRemovals, () => []],
  ['no over-cut is found', 4, 1, findOverCuts, () => []],
] as const;

test.for(PLANTED_BUGS)('when %s, invariant %d fails', async ([, invariant, deviceCount, target, implementation]) => {
  vi.mocked(target).mockImplementation(implementation);
  await expect(runSeeds(deviceCount)).rejects.toThrow(`Invariant ${invariant}:`);
});
