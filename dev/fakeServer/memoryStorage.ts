import type { EventBus, EventSubscriber } from '@latvus/backend/platform/events/eventBus.ts';
import type { Clock, StorageContext, Transaction } from '@latvus/backend/services/serverContext.ts';
import { createSerialQueue } from '@latvus/domain/utils/createSerialQueue.ts';

import { MemoryJobQueue } from './MemoryJobQueue.ts';
import { createMemoryRepositories } from './repositories/memoryRepositories.ts';

function createMemoryEventBus(): EventBus {
  const subscribers = new Set<EventSubscriber>();
  return {
    publish: async (event) => subscribers.forEach(({ handleEvent }) => handleEvent(event)),
    async subscribe(subscriber) {
      subscribers.add(subscriber);
      return async () => void subscribers.delete(subscriber);
    },
  };
}

/** Transactions run one at a time, and their jobs and events take effect on commit. */
export function createMemoryStorage(clock: Clock): StorageContext & { jobQueue: MemoryJobQueue } {
  const repositories = createMemoryRepositories();
  const jobQueue = new MemoryJobQueue();
  const eventBus = createMemoryEventBus();
  const enqueueTransaction = createSerialQueue();

  async function executeTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const rollBack = repositories.createSavepoint();
    const commitActions: (() => Promise<void>)[] = [];
    try {
      const result = await operation({
        repositories,
        jobQueue: { enqueue: async (...job) => void commitActions.push(() => jobQueue.enqueue(...job)) },
        eventBus: { publish: async (event) => void commitActions.push(() => eventBus.publish(event)) },
      });
      for (const runAction of commitActions) await runAction();
      return result;
    } catch (error) {
      rollBack();
      throw error;
    }
  }

  return {
    repositories,
    jobQueue,
    eventBus,
    clock,
    runTransaction: (operation) => enqueueTransaction(() => executeTransaction(operation)),
  };
}
