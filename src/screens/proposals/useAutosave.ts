import { useEffect, useRef } from 'react';

import { useFeedback } from '../../hooks/useFeedback.ts';
import { useLatestCallback } from '../../hooks/useLatestCallback.ts';

const DEBOUNCE_MS = 1_000;

/**
 * Calls `saveValue` when `value` has been unchanged for DEBOUNCE_MS, and on unmount. Returns a function that does so
 * at once. Saves run in sequence, so each is based on the record version that the previous one wrote.
 */
export function useAutosave(value: unknown, saveValue: () => Promise<void>): () => Promise<void> {
  const { showError } = useFeedback();
  const queueRef = useRef(Promise.resolve());
  const savedValueRef = useRef(value);

  const flushValue = useLatestCallback(() => {
    async function saveIfChanged(): Promise<void> {
      if (savedValueRef.current === value) return;
      await saveValue();
      savedValueRef.current = value;
    }
    queueRef.current = queueRef.current.then(saveIfChanged, saveIfChanged);
    return queueRef.current;
  });

  useEffect(() => {
    const timer = setTimeout(() => void flushValue().catch(showError), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value, flushValue, showError]);
  useEffect(() => () => void flushValue().catch(showError), [flushValue, showError]);

  return flushValue;
}
