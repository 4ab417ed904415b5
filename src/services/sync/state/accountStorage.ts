import type { Dispatch } from '@reduxjs/toolkit';

import type { EntityRecord } from '@latvus/domain/records/entities.ts';
import { getPropertyId } from '@latvus/domain/records/entityAccess.ts';
import { groupByKey } from '@latvus/domain/utils/groupByKey.ts';
import { splitIntoBatches } from '@latvus/domain/utils/splitIntoBatches.ts';

import { t } from '../../../i18n/i18n.ts';
import { createBlobStore } from '../../storage/blobStore.ts';
import { createJsonStore } from '../../storage/jsonStore.ts';
import { listManifestBlobs, type RecordChange } from '../../storage/propertyChunks.ts';
import { StorageError, throwWriteError } from '../../storage/StorageError.ts';
import {
  type Collection,
  type Entry,
  type EntryByCollection,
  isLoadedByProperty,
} from '../../storage/storageFormat.ts';
import type { DeviceServices } from '../../../types/deviceServices.ts';
import { createSerialQueue, type SerialQueue } from '../../../../domain/src/utils/createSerialQueue.ts';
import { isNewerOnServer } from '../queue/recoveryGroups.ts';
import { type DataState, entriesChanged, isPropertyLoaded, propertiesChanged } from './dataSlice.ts';
import { createPropertyRecordStore } from './propertyRecordStore.ts';
import {
  findPhotoPropertyIds,
  listUnsentPropertyIds,
  type PropertyRetention,
  type PropertyScope,
} from './propertyRetention.ts';
import { readAccount } from './readAccount.ts';

// A save waits for at most one batch of a large pull.
const WRITE_BATCH_SIZE = 500;
const STORAGE_CALL_ENTRY_COUNT = 250;
const LOAD_BATCH_PROPERTY_COUNT = 5;

/**
 * The only writer of one account's storage and of the `data` state. Every method throws after close, so an operation
 * that outlives a sign-out cannot read or change the next account's data.
 */
export interface AccountStorage {
  directory: string;
  getData(): DataState;
  /** Changes the state after the write, so that the state never holds what a restart would lose. */
  writeEntries<Name extends Collection>(collection: Name, entries: readonly Entry<Name>[]): Promise<void>;
  /** Writes those of the server's `entries` that are newer than the stored versions, loaded or not. */
  writeNewerRecords(entries: readonly Entry<'records'>[]): Promise<void>;
  /** A record can be removed only while its property is loaded. */
  removeEntries(collection: Collection, ids: readonly string[]): Promise<void>;
  /** Changes the state at once, and coalesces the writes of rapid calls. An undefined `value` removes the entry. */
  setEntry<Name extends Collection>(
    collection: Name,
    id: string,
    value: EntryByCollection[Name] | undefined,
  ): Promise<void>;
  /** Reads the records of `scope` into the state. They stay there while the scope is retained. */
  loadProperties(scope: PropertyScope): Promise<void>;
  /** Drops from the state the properties that are not retained and have no unsent work. Never throws. */
  unloadUnusedProperties(): void;
  /** Runs `task` while the records of `scope` are in the state. */
  runWithProperties<Result>(scope: PropertyScope, task: () => Promise<Result>): Promise<Result>;
  /** The size of the account's key-value rows, at one byte for each character. */
  getStoredByteCount(): number;
  allocateSequence(): number;
  /** Serialises the read-modify-write operations that the user starts. */
  enqueueSave: SerialQueue;
  /** Serialises the read-modify-write operations on data from the server. */
  enqueueMerge: SerialQueue;
  /** Serialises the pushes, each with the storing of its reply. */
  enqueuePush: SerialQueue;
  /** Resolves when the accepted writes have ended. */
  close(): Promise<void>;
}

export function requireAccount({ account }: { account: AccountStorage | null }): AccountStorage {
  if (!account) throw new StorageError(t('sync:errors.signedOut'));
  return account;
}

/** Null for a record that has a key of its own. */
function getChunkPropertyId(item: EntityRecord | undefined): string | null {
  return item && isLoadedByProperty(item.entity) ? getPropertyId(item) : null;
}

/** Loads the account stored under `directory` into the `data` state, with only the properties that are needed. */
export async function openAccount(
  directory: string,
  services: DeviceServices,
  dispatch: Dispatch,
  getData: () => DataState,
  retention: PropertyRetention,
): Promise<AccountStorage> {
  const jsonStore = createJsonStore(services, `${directory}/`);
  const blobStore = createBlobStore(services, `${directory}/`);
  const context = { jsonStore, blobStore, crashReporter: services.crashReporter, dispatch, getData };
  const propertyStore = createPropertyRecordStore(context);
  await readAccount(context, propertyStore, await services.keyValueStore.getAllKeys());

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
    // Each state change recomputes the open lists and the map, so all groups of a call make one.
    for (const entries of splitIntoBatches(allEntries, collection === 'groups' ? Infinity : WRITE_BATCH_SIZE)) {
      assertOpen();
      await enqueueWrite(async () => {
        let writtenCount = 0;
        try {
          for (const batch of splitIntoBatches(entries, STORAGE_CALL_ENTRY_COUNT)) {
            await writeBatch(batch.map(([id, value]) => [`${collection}/${id}`, value])).catch(throwWriteError);
            writtenCount += batch.length;
          }
        } finally {
          if (writtenCount > 0) dispatch(entriesChanged({ collection, entries: entries.slice(0, writtenCount) }));
        }
      });
    }
  }

  function createNeedCheck(): (propertyId: string) => boolean {
    const unsentIds = listUnsentPropertyIds(getData());
    return (propertyId) => retention.isRetained(propertyId) || unsentIds.includes(propertyId);
  }

  /** Resolves to the changes that do not belong in a property's chunks. */
  async function commitChunkedRecords<Change extends RecordChange>(
    changes: readonly Change[],
    isNewerOnly = false,
  ): Promise<Change[]> {
    const getOwnerId = ([key, item]: Change): string | null => getChunkPropertyId(item ?? getData().records.get(key));
    const chunkedChanges = [...groupByKey(changes, getOwnerId).values()].flat();
    const otherChanges = changes.filter((change) => !getOwnerId(change));
    for (const batch of splitIntoBatches(chunkedChanges, WRITE_BATCH_SIZE)) {
      assertOpen();
      await enqueueWrite(() =>
        propertyStore.writeChanges(groupByKey(batch, getOwnerId), { isNewerOnly, isNeeded: createNeedCheck() }),
      ).catch(throwWriteError);
    }
    return otherChanges;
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
    enqueuePush: createSerialQueue(),
    allocateSequence: () => ++lastSequence,
    getData() {
      assertOpen();
      return getData();
    },
    async writeEntries(collection, entries) {
      const rows = collection === 'records' ? await commitChunkedRecords(entries as readonly RecordChange[]) : entries;
      await commitEntries(collection, rows, jsonStore.writeValues);
    },
    async writeNewerRecords(entries) {
      const { records } = account.getData();
      const newerEntries = new Map<string, EntityRecord>();
      for (const [recordKey, received] of entries) {
        const known = newerEntries.get(recordKey) ?? records.get(recordKey);
        if (!known || isNewerOnServer(received, known)) newerEntries.set(recordKey, received);
      }
      await commitEntries('records', await commitChunkedRecords([...newerEntries], true), jsonStore.writeValues);
    },
    async removeEntries(collection, ids) {
      const removals = ids.map((id) => [id, undefined] as const);
      const rows = collection === 'records' ? await commitChunkedRecords(removals) : removals;
      await commitEntries(collection, rows, (keyedValues) => jsonStore.removeValues(keyedValues.map(([key]) => key)));
    },
    async setEntry(collection, id, value) {
      assertOpen();
      const key = `${collection}/${id}`;
      const completion = deferredWrites.get(key)?.completion ?? enqueueWrite(() => writeDeferredValue(key));
      deferredWrites.set(key, { value, completion });
      dispatch(entriesChanged({ collection, entries: [[id, value]] }));
      await completion;
    },
    async loadProperties(scope) {
      const { unloadedPropertyIds } = account.getData();
      const propertyIds =
        scope === 'all' ? [...unloadedPropertyIds] : [...new Set(scope)].filter((id) => unloadedPropertyIds.has(id));
      for (const batch of splitIntoBatches(propertyIds, LOAD_BATCH_PROPERTY_COUNT)) {
        assertOpen();
        await enqueueWrite(() => propertyStore.loadProperties(batch));
      }
    },
    unloadUnusedProperties() {
      void enqueueWrite(() => {
        if (!isOpen) return;
        const isNeeded = createNeedCheck();
        const unloadedIds = [...getData().manifests.keys()].filter(
          (id) => isPropertyLoaded(getData(), id) && !isNeeded(id),
        );
        if (unloadedIds.length > 0) dispatch(propertiesChanged({ unloadedIds }));
      });
    },
    async runWithProperties(scope, task) {
      const releaseScope = retention.retainScope(scope);
      try {
        await account.loadProperties(scope);
        return await task();
      } finally {
        releaseScope();
        account.unloadUnusedProperties();
      }
    },
    getStoredByteCount: () =>
      [...account.getData().manifests.values()]
        .flatMap(listManifestBlobs)
        .reduce((total, { length }) => total + length, jsonStore.getTotalLength()),
    close() {
      isOpen = false;
      return enqueueWrite(() => undefined);
    },
  };
  await account.loadProperties([...getData().unloadedPropertyIds].filter(createNeedCheck()));
  await account.loadProperties(await findPhotoPropertyIds(getData(), blobStore));
  return account;
}
