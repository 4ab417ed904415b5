import { entriesChanged } from '../../services/sync/state/dataSlice.ts';
import type { AppThunk, RootState } from './storeTypes.ts';

export interface StoredValue<Value> {
  key: string;
  defaultValue: Value;
  isPersistent: boolean;
}

export type ValueUpdate<Value> = Value | ((previous: Value) => Value);

/** A JSON value that belongs to the account on this device and is not synced. */
export function defineStoredValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  return { key, defaultValue, isPersistent: true };
}

/** Like defineStoredValue, but the value is kept in memory only. */
export function defineTransientValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  return { key, defaultValue, isPersistent: false };
}

export function selectStoredValue<Value>({ data }: RootState, { key, defaultValue }: StoredValue<Value>): Value {
  return data.values.get(key, defaultValue) as Value;
}

/** Changes the state at once and resolves after the write. Without an open account it does nothing. */
export function setStoredValue<Value>(definition: StoredValue<Value>, update: ValueUpdate<NoInfer<Value>>): AppThunk {
  return async (dispatch, getState, { session: { account } }) => {
    if (!account) return;
    const previous = selectStoredValue(getState(), definition);
    const value = typeof update === 'function' ? (update as (previous: Value) => Value)(previous) : update;
    if (definition.isPersistent) await account.setEntry('values', definition.key, value);
    else dispatch(entriesChanged({ collection: 'values', entries: [[definition.key, value]] }));
  };
}
