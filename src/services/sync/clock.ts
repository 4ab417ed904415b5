import type { Runtime } from '../api/runtime.ts';
import { PULL_CURSOR_ID } from '../storage/storageFormat.ts';
import type { DataState } from './state/dataSlice.ts';

/** The source of every date that is stored or shown. The device's own time only measures durations. */
export interface Clock {
  now(): Date;
}

/** The device's time, corrected by the offset from the server that the last pull measured. */
export function getCorrectedTime({ cursors }: DataState, runtime: Runtime): Date {
  return new Date(runtime.getTimeMs() + (cursors.get(PULL_CURSOR_ID)?.clockOffsetMs ?? 0));
}
