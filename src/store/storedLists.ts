import { weakMapMemoize } from '@reduxjs/toolkit';

import { requireAccount } from './account.ts';
import type { DataState } from './dataSlice.ts';
import type { AppThunk, RootState } from './storeTypes.ts';

export interface StoredList<Item> {
  key: string;
  emptyItems: readonly Item[];
}

/** An append-only list of JSON items. An append writes only the new items, under a storage key of their own. */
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
      const index = account.getData().listChunks.reduce((next, chunk) => Math.max(next, chunk.index + 1), 0);
      return account.writeEntries('listChunks', [[`${key}/${index}`, { listKey: key, index, items }]]);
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
