import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { createRecord } from '@latvus/domain/records/createRecord.ts';

import { systemRuntime } from '../../services/api/runtime.ts';
import { createAppStore } from '../createAppStore.ts';
import { retainProperties } from '../records/propertyLoading.ts';
import { selectRecord } from '../records/recordSelectors.ts';
import { saveRecords } from '../records/recordThunks.ts';
import { signIn } from '../session/sessionThunks.ts';
import { startApp } from '../session/startApp.ts';
import { selectSyncStatus } from '../records/syncSelectors.ts';
import { syncImmediately } from '../records/syncThunks.ts';
import { createDeviceState, createTestServices } from './createTestServices.ts';
import { createMemoryKeyValueStore } from './memoryKeyValueStore.ts';

const MAX_REAL_DELAY_MS = 100;

export function waitFor(assertion) {
  return vi.waitFor(assertion, { timeout: 30_000, interval: 20 });
}

/** The real store over HTTP and WebSocket. Timers longer than MAX_REAL_DELAY_MS fire only through advanceTime. */
export class TestDevice {
  clockErrorMs = 0;
  /** Stands in for the open screens, from the next start on. */
  retainedScope = 'all';
  /** While set, every storage write fails with it. */
  writeError = undefined;
  timers = new Set();
  sockets = [];

  constructor(apiUrl, deviceState = createDeviceState()) {
    Object.assign(this, { apiUrl, deviceState });
    onTestFinished(() => this.killApp());
  }

  get state() {
    return this.store.getState();
  }

  get status() {
    return selectSyncStatus(this.state);
  }

  dispatch(thunk) {
    return this.store.dispatch(thunk);
  }

  killApp() {
    const { services, deviceState } = this;
    const { isConnected } = deviceState;
    this.services = undefined;
    services?.network.setConnected(false);
    deviceState.isConnected = isConnected;
    this.timers.clear();
  }

  /** Creates a new store on the same storage, without starting it. */
  createStore() {
    this.killApp();
    const services = createTestServices(this);
    services.keyValueStore = createMemoryKeyValueStore(this.deviceState.rows, () => {
      if (this.writeError) throw this.writeError;
      return this.services === services ? undefined : new Promise(() => undefined);
    });
    this.services = services;
    this.store = createAppStore(services, {
      getTimeMs: () => Date.now() + this.clockErrorMs,
      createSocket: (url) => {
        const socket = new WebSocket(url).once('message', () => (socket.hasMessage = true));
        this.sockets.push(socket);
        return socket;
      },
      startTimer: (delayMs, callback) => {
        if (delayMs <= MAX_REAL_DELAY_MS) return systemRuntime.startTimer(delayMs, callback);
        const timer = { remainingMs: delayMs, callback };
        this.timers.add(timer);
        return () => this.timers.delete(timer);
      },
    });
    this.dispatch(retainProperties(this.retainedScope));
  }

  async restartApp() {
    this.createStore();
    await this.dispatch(startApp());
  }

  /** Restarts with no screen of a property open, so that only the properties with unsent work are loaded. */
  async restartOnPropertyList() {
    this.retainedScope = [];
    await this.restartApp();
  }

  advanceTime(durationMs) {
    for (const timer of [...this.timers]) {
      timer.remainingMs -= durationMs;
      if (timer.remainingMs <= 0 && this.timers.delete(timer)) timer.callback();
    }
  }

  setConnected(isConnected) {
    this.services.network.setConnected(isConnected);
  }

  async signIn({ user, password }) {
    await this.dispatch(signIn({ email: user.email, password }));
  }

  /** Connects, and resolves when the socket is subscribed and no task is running. */
  async completeSync() {
    this.setConnected(true);
    this.services.appLifecycle.enterForeground();
    await waitFor(() =>
      expect(this.sockets.some(({ hasMessage, readyState }) => hasMessage && readyState === WebSocket.OPEN)).toBe(true),
    );
    await this.dispatch(syncImmediately());
    await waitFor(() => expect(this.status.isSyncing).toBe(false));
  }

  async saveRecord(entity, fields) {
    const [{ record }] = await this.dispatch(saveRecords([{ entity, record: createRecord(entity, fields) }]));
    return record;
  }

  getRecord(entity, id) {
    return selectRecord(this.state, entity, id);
  }
}

/** A synced device on which the user of the API client `account` has signed in. */
export async function openDevice(account) {
  const device = new TestDevice(account.url);
  await device.restartApp();
  await device.signIn(account);
  await device.completeSync();
  return device;
}
