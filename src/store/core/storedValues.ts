import { isPlainObject, weakMapMemoize } from '@reduxjs/toolkit';
import type { z } from 'zod';

import { entriesChanged } from '../../services/sync/state/dataSlice.ts';
import type { AppThunk, RootState } from './storeTypes.ts';

export interface StoredValue<Value> {
  key: string;
  defaultValue: Value;
  isPersistent: boolean;
  schema?: z.ZodType;
}

export type ValueUpdate<Value> = Value | ((previous: Value) => Value);

/**
 * A JSON value that belongs to the account on this device and is not synced. Missing members take those of
 * `defaultValue`, and a value of another type, or one that `schema` refuses, reads as `defaultValue`.
 */
export function defineStoredValue<Value>(key: string, defaultValue: Value, schema?: z.ZodType): StoredValue<Value> {
  return { key, defaultValue, isPersistent: true, schema };
}

/** Like defineStoredValue, but the value is kept in memory only. */
export function defineTransientValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  return { key, defaultValue, isPersistent: false };
}

/** Returns `stored` itself if nothing is missing. Members that `defaultValue` lacks are kept. */
function mergeDefaults(stored: unknown, defaultValue: unknown): unknown {
  if (defaultValue === null) return stored ?? null;
  const isSameType = typeof stored === typeof defaultValue && Array.isArray(stored) === Array.isArray(defaultValue);
  if (!isSameType || stored === null) return defaultValue;
  if (!isPlainObject(defaultValue)) return stored;
  const members = stored as Record<string, unknown>;
  const changedEntries = Object.entries(defaultValue)
    .map(([name, value]) => [name, mergeDefaults(members[name], value)] as const)
    .filter(([name, value]) => value !== members[name]);
  return changedEntries.length > 0 ? { ...members, ...Object.fromEntries(changedEntries) } : stored;
}

const parseStoredValue = weakMapMemoize((stored: unknown, defaultValue: unknown, schema?: z.ZodType): unknown => {
  const value = mergeDefaults(stored, defaultValue);
  return !schema || schema.safeParse(value).success ? value : defaultValue;
});

export function selectStoredValue<Value>({ data }: RootState, definition: StoredValue<Value>): Value {
  const { key, defaultValue, isPersistent, schema } = definition;
  const stored = data.values.get(key, defaultValue);
  return (isPersistent && stored !== defaultValue ? parseStoredValue(stored, defaultValue, schema) : stored) as Value;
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
