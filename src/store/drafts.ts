import { createSelector } from '@reduxjs/toolkit';

import type { Draft } from '../services/storage/storageFormat.ts';
import type { AppThunk, RootState } from './storeTypes.ts';

export function selectDraft<Value>({ data }: RootState, key: string): Draft<Value> | undefined {
  return data.drafts.get(key) as Draft<Value> | undefined;
}

/** Latest first. */
export const selectDrafts = createSelector([({ data }: RootState) => data.drafts], (drafts): readonly Draft[] =>
  [...drafts.values()].sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
);

export function writeDraft(draft: Omit<Draft, 'updatedAt'>): AppThunk {
  return async (_dispatch, _getState, { session, runtime }) =>
    session.account?.setEntry('drafts', draft.key, {
      ...draft,
      updatedAt: new Date(runtime.getTimeMs()).toISOString(),
    });
}

export function deleteDraft(key: string): AppThunk {
  return async (_dispatch, getState, { session }) => {
    if (selectDraft(getState(), key)) await session.account?.setEntry('drafts', key, undefined);
  };
}
