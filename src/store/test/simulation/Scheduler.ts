import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

const START_TIME_MS = Date.UTC(2027, 4, 1);

/** Runs requests, replies, socket messages, storage writes and timers one at a time, in an order given by `seed`. */
export class Scheduler {
  timeMs = START_TIME_MS;
  hasFaults = true;
  events = [];

  constructor(seed) {
    this.generator = mersenne(seed);
  }

  drawInteger(count) {
    return uniformInt(this.generator, 0, count - 1);
  }

  drawItem(items) {
    return items.length > 0 ? items[this.drawInteger(items.length)] : undefined;
  }

  drawFault(probabilityPct) {
    return this.hasFaults && this.drawInteger(100) < probabilityPct;
  }

  createId = () => {
    const drawHex = () =>
      this.drawInteger(2 ** 32)
        .toString(16)
        .padStart(8, '0');
    return `${drawHex()}-0000-4000-8000-0000${drawHex()}`;
  };

  /** Returns a function that cancels the event. */
  addEvent(run, delayMs = 0) {
    const event = { run, dueTimeMs: this.timeMs + delayMs };
    this.events.push(event);
    return () => (this.events = this.events.filter((other) => other !== event));
  }

  /** Resolves to false when no event is due. */
  async runNextEvent() {
    await flushMicrotasks();
    const event = this.drawItem(this.events.filter(({ dueTimeMs }) => dueTimeMs <= this.timeMs));
    if (!event) return false;
    this.events.splice(this.events.indexOf(event), 1);
    await event.run();
    await flushMicrotasks();
    return true;
  }

  async runDueEvents() {
    for (let eventCount = 0; await this.runNextEvent(); eventCount++) {
      if (eventCount > 10_000) throw new Error('The event queue does not drain');
    }
  }
}
