import { useMemo } from 'react';

import type { Clock } from '../services/sync/clock.ts';
import { selectCurrentTime, selectCurrentYear } from '../store/core/clockSelectors.ts';
import { useAppSelector, useAppStore } from '../store/core/hooks.ts';

export function useClock(): Clock {
  const store = useAppStore();
  return useMemo(() => ({ now: () => selectCurrentTime(store.getState()) }), [store]);
}

export function useCurrentYear(): number {
  return useAppSelector(selectCurrentYear);
}
