import { createAppStore } from '../../createAppStore.ts';
import { selectSessionStatus } from '../../core/sessionSelectors.ts';
import { retainProperties } from '../../records/propertyLoading.ts';
import { startApp } from '../../session/startApp.ts';
import { createDeviceState, createTestServices } from '../createTestServices.ts';
import { createMemoryKeyValueStore } from '../memoryKeyValueStore.ts';

// Backoff has unseeded jitter, so every delay above this threshold is replaced by a seeded one.
const SHORT_DELAY_MS = 100;

function createPendingPromise() {
  return new Promise(() => undefined);
}

/** The real store and sync engine on simulated storage, clock and network. */
export class SimulatedDevice {
  deviceState = createDeviceState();
  clockErrorMs = 0;
  /** The app is killed and restarted in place of the storage write at which this reaches 0. */
  writesUntilRestart = Infinity;
  recordedErrors = [];

  constructor(scheduler, server, member) {
    Object.assign(this, { scheduler, server, member });
    this.restartApp();
  }

  get isReady() {
    return selectSessionStatus(this.store.getState()) === 'ready';
  }

  restartApp() {
    const { scheduler, server, member, deviceState } = this;
    const isAlive = () => this.store === store;

    const beforeWrite = async () => {
      if (isAlive() && scheduler.drawFault(15)) await new Promise((resolve) => scheduler.addEvent(resolve));
      if (isAlive() && this.writesUntilRestart-- === 0) {
        server.statistics.restarts++;
        this.restartApp();
      }
      if (!isAlive()) await createPendingPromise();
    };
    this.services = {
      ...createTestServices({ apiUrl: 'http://simulation.invalid', deviceState }),
      createId: scheduler.createId,
      keyValueStore: createMemoryKeyValueStore(deviceState.rows, beforeWrite),
      crashReporter: { recordError: (error) => this.recordedErrors.push(error) },
    };
    const store = createAppStore(this.services, {
      getTimeMs: () => scheduler.timeMs + this.clockErrorMs,
      startTimer: (delayMs, callback) =>
        scheduler.addEvent(
          () => isAlive() && callback(),
          delayMs < SHORT_DELAY_MS ? 0 : 1 + scheduler.drawInteger(20_000),
        ),
      createSocket: () => (isAlive() ? server.createSocket(member) : { close() {} }),
      httpAdapter: (config) => (isAlive() ? server.sendRequest(member, config) : createPendingPromise()),
    });
    this.store = store;
    this.writesUntilRestart = Infinity;
    store.dispatch(retainProperties('all'));
    store.dispatch(startApp());
  }
}
