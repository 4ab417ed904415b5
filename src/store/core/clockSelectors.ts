import { systemRuntime } from '../../services/api/runtime.ts';
import { getCorrectedTime } from '../../services/sync/clock.ts';
import type { RootState } from './storeTypes.ts';

/** Returns a new Date on every call, so it cannot be passed to useAppSelector. */
export function selectCurrentTime({ data }: RootState): Date {
  return getCorrectedTime(data, systemRuntime);
}

export function selectCurrentYear(state: RootState): number {
  return selectCurrentTime(state).getFullYear();
}
