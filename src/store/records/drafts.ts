import { createSelector } from '@reduxjs/toolkit';

import type { EditableEntity, RecordByEntity } from '@latvus/domain/records/entities.ts';

import type { Draft } from '../../services/storage/storageFormat.ts';
import { selectRecord, selectRecordVersion } from './recordSelectors.ts';
import type { AppThunk, RootState } from '../core/storeTypes.ts';

export function selectDraft<Value>({ data }: RootState, key: string): Draft<Value> | undefined {
  return data.drafts.get(key) as Draft<Value> | undefined;
}

/** Like selectRecord, but a draft under `draftKey` keeps the record in its editor when a colleague deletes it. */
export function selectEditedRecord<Name extends EditableEntity>(
  state: RootState,
  entity: Name,
  id: string,
  draftKey: string,
): RecordByEntity[Name] | undefined {
  return selectDraft(state, draftKey) ? selectRecordVersion(state, entity, id) : selectRecord(state, entity, id);
}

/** Latest first. */
export const selectDrafts = createSelector([({ data }: RootState) => data.drafts], (drafts): readonly Draft[] =>
  [...drafts.values()].sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
);

/** The key of the draft under `prefix` whose route has the same inputs as `params`. */
export function selectDraftKey<Params>(
  state: RootState,
  prefix: string,
  params: Params,
  getInputs: (params: Params) => unknown,
): string | undefined {
  const inputs = JSON.stringify(getInputs(params));
  return selectDrafts(state).find(
    ({ key, route }) => key.startsWith(`${prefix}/`) && JSON.stringify(getInputs(route.params as Params)) === inputs,
  )?.key;
}

export function writeDraft(draft: Omit<Draft, 'updatedAt'>): AppThunk {
  return async (_dispatch, _getState, { session, clock }) =>
    session.account?.setEntry('drafts', draft.key, {
      ...draft,
      updatedAt: clock.now().toISOString(),
    });
}

export function deleteDraft(key: string): AppThunk {
  return async (_dispatch, getState, { session }) => {
    if (selectDraft(getState(), key)) await session.account?.setEntry('drafts', key, undefined);
  };
}
