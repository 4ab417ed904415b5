import { useEffect, useState } from 'react';

import { useConnectionRevision } from './useConnectionRevision.ts';
import { useLatestCallback } from './useLatestCallback.ts';

/** Neither `value` nor `error` is set while loading. */
export interface AsyncValue<Value> {
  value?: Value;
  error?: Error;
  reloadValue: () => void;
}

/** Calls `loadValue` for each `key` and after a reconnection. The result of another `key` is never returned. */
export function useAsyncValue<Value>(key: string, loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [result, setResult] = useState<{ key: string; value?: Value; error?: Error }>();
  const [reloadCount, setReloadCount] = useState(0);
  const connectionRevision = useConnectionRevision();
  const loadLatestValue = useLatestCallback(loadValue);
  useEffect(() => {
    let isCurrent = true;
    loadLatestValue().then(
      (value) => isCurrent && setResult({ key, value }),
      (error: Error) => isCurrent && setResult({ key, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, loadLatestValue, connectionRevision, reloadCount]);
  return { ...(result?.key === key && result), reloadValue: () => setReloadCount(reloadCount + 1) };
}
