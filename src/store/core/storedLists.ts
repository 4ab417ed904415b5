import { weakMapMemoize } from '@reduxjs/toolkit';

import { requireAccount } from '../../services/sync/state/accountStorage.ts';
import type { DataState } from '../../services/sync/state/dataSlice.ts';
import type { AppThunk, RootState } from './storeTypes.ts';

// AsyncStorage on iOS rewrites its whole key manifest for each new key, so one key for each item would not scale.
const MAX_CHUNK_ITEM_COUNT = 100;

export interface StoredList<Item> {
  key: string;
  emptyItems: readonly Item[];
}

/** An append-only list of JSON items. An append rewrites only the last chunk. */
export function defineStoredList<Item>(key: string): StoredList<Item> {
  return { key, emptyItems: [] };
}

function getChunks(listChunks: DataState['listChunks'], key: string): DataState['listChunks'] {
  return listChunks.filter(({ listKey }) => listKey === key);
}

const concatenateChunks = weakMapMemoize((listChunks: DataState['listChunks'], key: string) =>
  [...getChunks(listChunks, key).values()]
    .sort((first, second) => first.index - second.index)
    .flatMap(({ items }) => items),
);

export function selectStoredList<Item>({ data }: RootState, { key, emptyItems }: StoredList<Item>): readonly Item[] {
  const items = concatenateChunks(data.listChunks, key) as Item[];
  return items.length > 0 ? items : emptyItems;
}

export function appendToStoredList<Item>({ key }: StoredList<Item>, items: Item[]): AppThunk {
  return async (_dispatch, _getState, { session }) => {
    if (items.length === 0) return;
    const account = requireAccount(session);
    await account.enqueueSave(() => {
      const lastChunk = getChunks(account.getData().listChunks, key).maxBy(({ index }) => index);
      const chunk =
        lastChunk && lastChunk.items.length < MAX_CHUNK_ITEM_COUNT
          ? { ...lastChunk, items: [...lastChunk.items, ...items] }
          : { listKey: key, index: (lastChunk?.index ?? -1) + 1, items };
      return account.writeEntries('listChunks', [[`${key}/${chunk.index}`, chunk]]);
    });
  };
}

export function clearStoredList<Item>({ key }: StoredList<Item>): AppThunk {
  return async (_dispatch, _getState, { session }) => {
    const account = requireAccount(session);
    await account.enqueueSave(() =>
      account.removeEntries('listChunks', [...getChunks(account.getData().listChunks, key).keys()]),
    );
  };
}
