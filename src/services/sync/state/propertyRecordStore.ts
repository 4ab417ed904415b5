import type { Dispatch } from '@reduxjs/toolkit';

import type { CrashReporter } from '../../../types/deviceServices.ts';
import type { BlobStore } from '../../storage/blobStore.ts';
import type { JsonStore } from '../../storage/jsonStore.ts';
import {
  DamagedPropertyError,
  listManifestBlobs,
  readPropertyRecords,
  type RecordChange,
  salvageProperty,
  stageChanges,
} from '../../storage/propertyChunks.ts';
import { type Entry, type PropertyManifest, PULL_CURSOR_ID } from '../../storage/storageFormat.ts';
import { type DataState, entriesChanged, isPropertyLoaded, propertiesChanged } from './dataSlice.ts';

export interface StorageContext {
  jsonStore: JsonStore;
  blobStore: BlobStore;
  crashReporter: CrashReporter;
  dispatch: Dispatch;
  getData: () => DataState;
}

/** Moves the records that are stored by property between the storage and the state. Make one call at a time. */
export interface PropertyRecordStore {
  /** Makes the next pull start from the beginning, and so fetch what damaged storage has lost. */
  rewindCursor(): Promise<void>;
  loadProperties(propertyIds: readonly string[]): Promise<void>;
  /** Each property changes as a whole or not at all. A property that gets its first records stays in memory if `isNeeded`. */
  writeChanges(
    changesByPropertyId: ReadonlyMap<string, readonly RecordChange[]>,
    options: { isNewerOnly: boolean; isNeeded: (propertyId: string) => boolean },
  ): Promise<void>;
}

export function createPropertyRecordStore(context: StorageContext): PropertyRecordStore {
  const { jsonStore, blobStore, crashReporter, dispatch, getData } = context;
  const getManifest = (propertyId: string): PropertyManifest => getData().manifests.get(propertyId) as PropertyManifest;

  async function writeEntry(collection: 'cursors' | 'manifests', id: string, value: unknown): Promise<void> {
    await jsonStore.writeValues([[`${collection}/${id}`, value]]);
    dispatch(entriesChanged({ collection, entries: [[id, value]] }));
  }

  async function rewindCursor(): Promise<void> {
    const cursor = getData().cursors.get(PULL_CURSOR_ID);
    if (cursor) await writeEntry('cursors', PULL_CURSOR_ID, { ...cursor, since: '', lastSyncedAt: null });
  }

  /** Chunks hold only the server's versions, so what a damaged one held is fetched again by a pull from the start. */
  async function runWithRepair<Result>(propertyId: string, task: () => Promise<Result>): Promise<Result> {
    try {
      return await task();
    } catch (error) {
      if (!(error instanceof DamagedPropertyError)) throw error;
      crashReporter.recordError(error);
      await rewindCursor();
      await writeEntry('manifests', propertyId, await salvageProperty(blobStore, getManifest(propertyId)));
      return task();
    }
  }

  return {
    rewindCursor,

    async loadProperties(propertyIds) {
      const loadedIds = propertyIds.filter((propertyId) => !isPropertyLoaded(getData(), propertyId));
      const readRecords = (propertyId: string): Promise<Entry<'records'>[]> =>
        readPropertyRecords(blobStore, getManifest(propertyId));
      // The storage reads one property while another is parsed. Repairs write, so they run one at a time.
      const results = await Promise.allSettled(loadedIds.map(readRecords));
      const recordLists = [];
      for (const [index, result] of results.entries()) {
        const propertyId = loadedIds[index];
        recordLists.push(
          result.status === 'fulfilled' ? result.value : await runWithRepair(propertyId, () => readRecords(propertyId)),
        );
      }
      if (loadedIds.length > 0) dispatch(propertiesChanged({ loadedIds, records: recordLists.flat() }));
    },

    async writeChanges(changesByPropertyId, { isNewerOnly, isNeeded }) {
      const commits = [];
      for (const [propertyId, changes] of changesByPropertyId) {
        const staged = await runWithRepair(propertyId, () =>
          stageChanges(blobStore, getData().manifests.get(propertyId), changes, isNewerOnly),
        );
        if (staged) commits.push({ ...staged, propertyId, previous: getData().manifests.get(propertyId) });
      }
      if (commits.length === 0) return;
      await jsonStore.writeValues(commits.map(({ propertyId, manifest }) => [`manifests/${propertyId}`, manifest]));

      const unloadedIds = commits
        .filter(
          ({ propertyId, previous }) => !(previous ? isPropertyLoaded(getData(), propertyId) : isNeeded(propertyId)),
        )
        .map(({ propertyId }) => propertyId);
      dispatch(
        propertiesChanged({
          unloadedIds,
          manifests: commits.map(({ propertyId, manifest }) => [propertyId, manifest]),
          records: commits.flatMap(({ propertyId, appliedChanges }) =>
            unloadedIds.includes(propertyId) ? [] : appliedChanges,
          ),
        }),
      );
      await blobStore.removeBlobs(
        commits.flatMap(({ previous, manifest }) =>
          previous ? listManifestBlobs(previous).filter((blob) => !listManifestBlobs(manifest).includes(blob)) : [],
        ),
      );
    },
  };
}
