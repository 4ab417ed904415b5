import { createMemoryStorage } from '../../../../dev/fakeServer/memoryStorage.ts';
import { createChange, createCompartmentPayload, createPropertyPayload } from '../../../../dev/test/recordPayloads.ts';
import { seedTeam } from '../../../../dev/test/seedTeam.ts';
import { signIn } from '../../session/sessionThunks.ts';
import { discardRejectedGroups } from '../../records/syncThunks.ts';
import { assertAtomicGroups, assertConvergence, assertNoLostEdits } from './invariants.ts';
import { Scheduler } from './Scheduler.ts';
import { SimulatedDevice } from './SimulatedDevice.ts';
import { SimulatedServer } from './SimulatedServer.ts';
import { listGroupIds, runUserAction } from './userActions.ts';

const ACTION_COUNT = 36;
const MAX_EVENTS_PER_ACTION = 12;
// Longer than any simulated timer.
const SETTLING_TIME_MS = 30_000;

export function createStatistics() {
  return { savedEdits: 0, applied: 0, overwritten: 0, rejected: 0, lostPushReplies: 0, restarts: 0 };
}

async function createWorld(seed, { createContext = createMemoryStorage, statistics = createStatistics(), pullPage }) {
  const scheduler = new Scheduler(seed);
  const context = createContext({ now: () => new Date(scheduler.timeMs) });
  const members = await seedTeam(context, ['Anna', 'Ben']);
  const server = new SimulatedServer({ scheduler, context, members, statistics, pullPage });

  const createFields = () => ({ id: scheduler.createId(), updatedAt: context.clock.now().toISOString() });
  const property = createPropertyPayload(createFields());
  const compartments = [createFields(), createFields()].map((fields) => createCompartmentPayload(property.id, fields));
  const changes = [property, ...compartments].map((payload) =>
    createChange(payload === property ? 'property' : 'compartment', payload, { id: scheduler.createId() }),
  );
  await server.applyPush(members[0], { changes });

  // The third device shares an account with the first.
  const devices = [...members, members[0]].map((member) => new SimulatedDevice(scheduler, server, member));
  scheduler.hasFaults = false;
  for (const { store, member } of devices) store.dispatch(signIn({ email: member.email, password: '' }));
  await scheduler.runDueEvents();
  scheduler.hasFaults = true;
  return { scheduler, server, devices, statistics, propertyId: property.id, editLog: [] };
}

/** Ends all faults and lets time pass. Nobody presses anything: the engine must catch up by itself. */
async function runUntilQuiescent({ scheduler, devices }) {
  scheduler.hasFaults = false;
  for (const device of devices) {
    device.writesUntilRestart = Infinity;
    if (!device.deviceState.isConnected) device.services.network.setConnected(true);
  }
  await scheduler.runDueEvents();
  for (let roundIndex = 0; roundIndex < 2; roundIndex++) {
    scheduler.timeMs += SETTLING_TIME_MS;
    await scheduler.runDueEvents();
  }
}

/** Runs one scenario, which `seed` determines, and throws if an invariant is violated. */
export async function runSimulation(seed, options = {}) {
  const simulation = await createWorld(seed, options);
  const { scheduler, devices, statistics, editLog } = simulation;
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    // A step of 0 ms produces ties in updatedAt.
    scheduler.timeMs += scheduler.drawInteger(3) * 1000;
    const device = scheduler.drawItem(devices);
    if (device.isReady) runUserAction(simulation, device);
    let eventCount = 1 + scheduler.drawInteger(MAX_EVENTS_PER_ACTION);
    while (eventCount > 0 && (await scheduler.runNextEvent())) eventCount--;
  }

  try {
    await runUntilQuiescent(simulation);
    await assertNoLostEdits(simulation);
    assertAtomicGroups(simulation);
    for (const device of devices) await device.store.dispatch(discardRejectedGroups(listGroupIds(device)));
    await assertConvergence(simulation);
  } catch (error) {
    throw new Error(`seed ${seed}: ${error.message}`, { cause: error });
  }
  statistics.savedEdits += editLog.filter(({ isSaved }) => isSaved).length;
}
