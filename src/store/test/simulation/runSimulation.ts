import { createMemoryStorage } from '../../../../dev/fakeServer/memoryStorage.ts';
import { createChange, createCompartmentPayload, createPropertyPayload } from '../../../../dev/test/recordPayloads.ts';
import { seedTeam } from '../../../../dev/test/seedTeam.ts';
import { signIn } from '../../session/sessionThunks.ts';
import { discardRejectedGroups } from '../../records/syncThunks.ts';
import { assertConvergence, assertLandIsIntact, assertNoLostValues } from './invariants.ts';
import { createStripPolygon, getLongitude, STEP_COUNT } from './landStrip.ts';
import { Scheduler } from './Scheduler.ts';
import { SimulatedDevice } from './SimulatedDevice.ts';
import { SimulatedServer } from './SimulatedServer.ts';
import { listGroupIds, restoreNotice, runUserAction } from './userActions.ts';

const COMPARTMENT_COUNT = 4;
const ACTION_COUNT = 36;
const MAX_EVENTS_PER_ACTION = 12;
// Longer than any simulated timer.
const SETTLING_TIME_MS = 30_000;

export function createStatistics() {
  const actionNames = ['detailEdits', 'splits', 'merges', 'sharedEdges', 'deletes', 'restores'];
  const eventNames = ['applied', 'overwritten', 'rejected', 'lostPushReplies', 'restarts', 'databaseRestores'];
  return Object.fromEntries([...actionNames, ...eventNames].map((name) => [name, 0]));
}

async function createSimulation(
  seed,
  { createContext = createMemoryStorage, statistics = createStatistics(), pullPage, plantBug },
) {
  const scheduler = new Scheduler(seed);
  const context = createContext({ now: () => new Date(scheduler.timeMs) });
  const members = await seedTeam(context, ['Anna', 'Ben']);
  const server = new SimulatedServer({ scheduler, context, members, statistics, pullPage });

  const createFields = () => ({ id: scheduler.createId(), updatedAt: context.clock.now().toISOString() });
  const property = createPropertyPayload(createFields());
  const compartments = Array.from({ length: COMPARTMENT_COUNT }, (_, index) => {
    const edges = [index, index + 1].map((edgeIndex) => getLongitude((edgeIndex * STEP_COUNT) / COMPARTMENT_COUNT));
    return createCompartmentPayload(property.id, {
      ...createFields(),
      number: `${index + 1}`,
      geometry: createStripPolygon(...edges),
    });
  });
  const changes = [property, ...compartments].map((payload) =>
    createChange(payload === property ? 'property' : 'compartment', payload, { id: scheduler.createId() }),
  );
  scheduler.hasFaults = false;
  await server.applyPush(members[0], { changes });
  plantBug?.(server);

  // The third device shares an account with the first.
  const devices = [...members, members[0]].map((member) => new SimulatedDevice(scheduler, server, member));
  for (const { store, member } of devices) store.dispatch(signIn({ email: member.email, password: '' }));
  await scheduler.runDueEvents();
  scheduler.hasFaults = true;
  return {
    scheduler,
    server,
    devices,
    statistics,
    propertyId: property.id,
    editCount: 0,
    savedValues: [],
    replacedValueKeys: new Set(),
    deletedIds: new Set(),
  };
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

async function assertGuaranteesAfterSync(simulation) {
  await runUntilQuiescent(simulation);
  await assertLandIsIntact(simulation);
  await assertNoLostValues(simulation);
}

/** Runs one scenario, which `seed` determines, and throws if an invariant is violated. */
export async function runSimulation(seed, options = {}) {
  const simulation = await createSimulation(seed, options);
  const { scheduler, devices, server } = simulation;
  // Two in three scenarios on in-memory storage have a database restore.
  const hasRestore = !options.createContext && scheduler.drawInteger(3) > 0;
  const backupIndex = hasRestore ? scheduler.drawInteger(ACTION_COUNT / 2) : Infinity;
  const restoreIndex = backupIndex + scheduler.drawInteger(ACTION_COUNT / 2);
  let restoreBackup;
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    if (actionIndex === backupIndex) restoreBackup = server.createBackup();
    if (actionIndex === restoreIndex) {
      restoreBackup();
      scheduler.timeMs += SETTLING_TIME_MS;
    }
    // A step of 0 ms produces ties in updatedAt.
    scheduler.timeMs += scheduler.drawInteger(3) * 1000;
    const device = scheduler.drawItem(devices);
    if (device.isReady) runUserAction(simulation, device);
    let eventCount = 1 + scheduler.drawInteger(MAX_EVENTS_PER_ACTION);
    while (eventCount > 0 && (await scheduler.runNextEvent())) eventCount--;
  }

  try {
    await assertGuaranteesAfterSync(simulation);
    restoreNotice(simulation, scheduler.drawItem(devices));
    await assertGuaranteesAfterSync(simulation);
    for (const device of devices) await device.store.dispatch(discardRejectedGroups(listGroupIds(device)));
    await assertConvergence(simulation);
  } catch (error) {
    throw new Error(`seed ${seed}: ${error.message}`, { cause: error });
  }
}
