import { useRef, useState } from 'react';

import { useFeedback } from './useFeedback.ts';

/** Wraps `onPress` so that a failure is shown and, while its promise is pending, further presses are ignored. */
export function usePressHandler(onPress: () => unknown): { isBusy: boolean; handlePress: () => void } {
  const { showError } = useFeedback();
  const [isBusy, setIsBusy] = useState(false);
  const isRunningRef = useRef(false);

  async function runHandler(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      const result = onPress();
      if (result instanceof Promise) {
        setIsBusy(true);
        await result;
      }
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, handlePress: () => void runHandler() };
}
