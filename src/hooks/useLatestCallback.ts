import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a stable identity that calls the `callback` of the latest render. */
export function useLatestCallback<Parameters extends unknown[], Result>(
  callback: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters: Parameters) => callbackRef.current(...parameters), []);
}
