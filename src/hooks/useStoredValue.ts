import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '../store/core/hooks.ts';
import { reportFailure } from '../store/core/reportFailure.ts';
import { selectStoredValue, setStoredValue, type StoredValue, type ValueUpdate } from '../store/core/storedValues.ts';

export function useStoredValue<Value>(definition: StoredValue<Value>): [Value, (update: ValueUpdate<Value>) => void] {
  const { key, defaultValue, isPersistent } = definition;
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectStoredValue(state, definition));
  const setValue = useCallback(
    (update: ValueUpdate<Value>) =>
      void dispatch(reportFailure(setStoredValue({ key, defaultValue, isPersistent }, update))),
    [dispatch, key, defaultValue, isPersistent],
  );
  return [value, setValue];
}
