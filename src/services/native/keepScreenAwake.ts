import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const LOCK_TAG = 'transfer';
/** Spans the gap between two transfers of a batch. */
const RELEASE_DELAY_MS = 5000;

let operationCount = 0;
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

/** Prevents auto-lock, which suspends the app, until `operation` has settled. */
export async function keepScreenAwake<Result>(operation: Promise<Result>): Promise<Result> {
  clearTimeout(releaseTimer);
  // Both calls reject in a background launch on Android, which has no activity.
  if (operationCount++ === 0) activateKeepAwakeAsync(LOCK_TAG).catch(() => undefined);
  try {
    return await operation;
  } finally {
    if (--operationCount === 0)
      releaseTimer = setTimeout(() => void deactivateKeepAwake(LOCK_TAG).catch(() => undefined), RELEASE_DELAY_MS);
  }
}
