import { vi } from 'vitest';

import { RuleError } from '@latvus/domain/RuleError.ts';

import { createMemoryStorage } from '../../../../dev/fakeServer/memoryStorage.ts';
import {
  createChange,
  createCompartmentPayload,
  createPropertyPayload,
  createRectangle,
} from '../../../../dev/test/recordPayloads.ts';
import { seedTeam } from '../../../../dev/test/seedTeam.ts';
import { signIn } from '../../session/sessionThunks.ts';
import { createStatistics } from '../simulation/runSimulation.ts';
import { Scheduler } from '../simulation/Scheduler.ts';
import { SimulatedDevice } from '../simulation/SimulatedDevice.ts';
import { SimulatedServer } from '../simulation/SimulatedServer.ts';
import { createSteps } from './timberSteps.ts';
import { assertValues, readTotals, readValues } from './timberTotals.ts';
import { systemRuntime } from '../../../services/api/runtime.ts';

const STEP_COUNT = 24;
const SYNC_TIME_MS = 30_000;
const YEAR_MS = 365 * 86_400_000;

async function createScenario(seed: number, deviceCount: number, stepCounts: Record<string, number>) {
  const scheduler = Object.assign(new Scheduler(seed), { hasFaults: false });
  // Selectors read the system clock.
  vi.spyOn(systemRuntime, 'getTimeMs').mockImplementation(() => scheduler.timeMs);
  const context = createMemoryStorage({ now: () => new Date(scheduler.timeMs) });
  const members = await seedTeam(context, ['Anna', 'Ben', 'Cecilia'].slice(0, deviceCount));
  const server = new SimulatedServer({ scheduler, context, members, statistics: createStatistics() });
  const property = createPropertyPayload({ id: scheduler.createId() });
  const compartments = [0, 1, 2, 100, 101, 102].map((index) =>
    createCompartmentPayload(property.id, {
      id: scheduler.createId(),
      number: String(index + 1),
      geometry: createRectangle(index),
      meanHeightM: 22,
      volumeM3Ha: index === 102 ? null : 100 + scheduler.drawInteger(300),
      growthM3Ha: scheduler.drawItem([null, 4, 9]),
      measuredAt: '2026-07-31T12:00:00Z',
    }),
  );
  await server.applyPush(members[0], {
    changes: [
      createChange('property', property),
      ...compartments.map((payload) => createChange('compartment', payload)),
    ],
  });
  const devices = members.map((member) => new SimulatedDevice(scheduler, server, member));
  for (const { store, member } of devices) store.dispatch(signIn({ email: member.email, password: '' }));
  await scheduler.runDueEvents();
  return { scheduler, devices, propertyId: property.id, stepCounts, stepLog: [] };
}

/** Runs one of `stepNames`, or any step. A step that the rules refuse is not counted. */
async function runStep(scenario, device, stepNames?: string[]) {
  const { scheduler, stepCounts, stepLog } = scenario;
  scheduler.timeMs += 1000;
  const steps = createSteps(scenario, device);
  const stepName = scheduler.drawItem(
    stepNames ?? [...Object.keys(steps), 'plan', 'plan', 'complete', 'merge', 'splitOff', 'accept'],
  );
  stepLog.push(stepName);
  try {
    const hasRun = (await steps[stepName]()) !== false;
    stepCounts[stepName] = (stepCounts[stepName] ?? 0) + Number(hasRun);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    stepCounts[stepName] ??= 0;
  }
}

async function synchronizeDevices({ scheduler }, devices) {
  for (const device of devices) {
    device.services.network.setConnected(true);
    await scheduler.runDueEvents();
    scheduler.timeMs += SYNC_TIME_MS;
    await scheduler.runDueEvents();
  }
}

/** Reconnecting changes the state, which makes the selectors read the clock again. */
async function advanceYear(scenario) {
  for (const device of scenario.devices) device.services.network.setConnected(false);
  scenario.scheduler.timeMs += YEAR_MS;
  await synchronizeDevices(scenario, scenario.devices);
}

function shuffleDevices({ scheduler, devices }) {
  const remaining = [...devices];
  return devices.map(() => remaining.splice(scheduler.drawInteger(remaining.length), 1)[0]);
}

/**
 * Offline, one user plans or completes a cutting, at times on a split or merge of their own that may lose. The others
 * split and merge, which must change no total.
 */
async function runConcurrentSteps(scenario) {
  const { scheduler, devices, propertyId, stepLog } = scenario;
  const planner = scheduler.drawItem(devices);
  for (const device of devices) device.services.network.setConnected(false);
  stepLog.push('offline:');
  for (const device of shuffleDevices(scenario)) {
    const reshapeCount = scheduler.drawInteger(2) + Number(device !== planner);
    for (let index = 0; index < reshapeCount; index++) await runStep(scenario, device, ['split', 'merge']);
    if (device === planner) await runStep(scenario, device, ['plan', 'recordThinning', 'recordFelling', 'complete']);
  }
  const expectedTotals = readTotals(planner, propertyId);
  await synchronizeDevices(scenario, shuffleDevices(scenario));
  assertValues(1, readTotals(planner, propertyId), expectedTotals);
}

/** Runs the steps that `seed` determines, adds them to `stepCounts`, and throws if an invariant is violated. */
export async function runTimberScenario(seed: number, deviceCount: number, stepCounts: Record<string, number>) {
  const scenario = await createScenario(seed, deviceCount, stepCounts);
  const { scheduler, devices, propertyId, stepLog } = scenario;
  try {
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      if (scheduler.drawInteger(10) === 0) await advanceYear(scenario);
      if (deviceCount > 1 && stepIndex % 4 === 3) await runConcurrentSteps(scenario);
      const device = scheduler.drawItem(devices);
      await runStep(scenario, device);
      const localValues = readValues(device, propertyId);
      await synchronizeDevices(scenario, [device]);
      for (const other of devices) assertValues(2, readValues(other, propertyId), localValues);
    }
  } catch (error) {
    throw new Error(`seed ${seed}, after ${stepLog.slice(-8).join(' ')}: ${error.message}`, { cause: error });
  }
}
