import type { Dispatch } from '@reduxjs/toolkit';

import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import { t } from '../../../i18n/i18n.ts';
import { createJsonStore } from '../../storage/jsonStore.ts';
import { StorageError, throwWriteError } from '../../storage/StorageError.ts';
import { type Collection, type Entry, type EntryByCollection, groupByCollection } from '../../storage/storageFormat.ts';
import type { DeviceServices } from '../../../types/deviceServices.ts';
import { createSerialQueue, type SerialQueue } from '../../../../domain/src/utils/createSerialQueue.ts';
import { dataLoaded, type DataState, entriesChanged } from './dataSlice.ts';

// A save waits for at most one batch of a large pull.
const WRITE_BATCH_SIZE = 500;

/**
 * The only writer of one account's storage and of the `data` state. Every method throws after close, so an operation
 * that outlives a sign-out cannot read or change the next account's data.
 */
export interface AccountStorage {
  directory: string;
  getData(): DataState;
  /** Changes the state after the write, so that the state never holds what a restart would lose. */
  writeEntries<Name extends Collection>(collection: Name, entries: readonly Entry<Name>[]): Promise<void>;
  removeEntries(collection: Collection, ids: readonly string[]): Promise<void>;
  /** Changes the state at once, and coalesces the writes of rapid calls. An undefined `value` removes the entry. */
  setEntry<Name extends Collection>(
    collection: Name,
    id: string,
    value: EntryByCollection[Name] | undefined,
  ): Promise<void>;
  allocateSequence(): number;
  /** Serialises the read-modify-write operations that the user starts. */
  enqueueSave: SerialQueue;
  /** Serialises the read-modify-write operations on data from the server. */
  enqueueMerge: SerialQueue;
  /** Resolves when the accepted writes have ended. */
  close(): Promise<void>;
}

export function requireAccount({ account }: { account: AccountStorage | null }): AccountStorage {
  if (!account) throw new StorageError(t('sync:errors.signedOut'));
  return account;
}

/** Loads the account stored under `directory` into the `data` state. */
export async function openAccount(
  directory: string,
  services: DeviceServices,
  dispatch: Dispatch,
  getData: () => DataState,
): Promise<AccountStorage> {
  const jsonStore = createJsonStore(services, `${directory}/`);
  dispatch(dataLoaded(groupByCollection(await jsonStore.readAll())));

  const enqueueWrite = createSerialQueue();
  const deferredWrites = new Map<string, { value: unknown; completion: Promise<void> }>();
  let lastSequence = getData().groups.reduce((maximum, { sequence }) => Math.max(maximum, sequence), 0);
  let isOpen = true;

  function assertOpen(): void {
    requireAccount({ account: isOpen ? account : null });
  }

  async function commitEntries(
    collection: Collection,
    allEntries: readonly (readonly [string, unknown])[],
    writeBatch: (keyedValues: [string, unknown][]) => Promise<void>,
  ): Promise<void> {
    for (const entries of splitIntoBatches(allEntries, WRITE_BATCH_SIZE)) {
      assertOpen();
      await enqueueWrite(async () => {
        await writeBatch(entries.map(([id, value]) => [`${collection}/${id}`, value])).catch(throwWriteError);
        dispatch(entriesChanged({ collection, entries }));
      });
    }
  }

  function writeDeferredValue(key: string): Promise<void> {
    const value = deferredWrites.get(key)?.value;
    deferredWrites.delete(key);
    const write = value === undefined ? jsonStore.removeValues([key]) : jsonStore.writeValues([[key, value]]);
    return write.catch(throwWriteError);
  }

  const account: AccountStorage = {
    directory,
    enqueueSave: createSerialQueue(),
    enqueueMerge: createSerialQueue(),
    allocateSequence: () => ++lastSequence,
    getData() {
      assertOpen();
      return getData();
    },
    writeEntries: (collection, entries) => commitEntries(collection, entries, jsonStore.writeValues),
    removeEntries: (collection, ids) =>
      commitEntries(
        collection,
        ids.map((id) => [id, undefined]),
        (keyedValues) => jsonStore.removeValues(keyedValues.map(([key]) => key)),
      ),
    async setEntry(collection, id, value) {
      assertOpen();
      const key = `${collection}/${id}`;
      const completion = deferredWrites.get(key)?.completion ?? enqueueWrite(() => writeDeferredValue(key));
      deferredWrites.set(key, { value, completion });
      dispatch(entriesChanged({ collection, entries: [[id, value]] }));
      await completion;
    },
    close() {
      isOpen = false;
      return enqueueWrite(() => undefined);
    },
  };
  return account;
}
