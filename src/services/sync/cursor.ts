import type { Runtime } from '../api/runtime.ts';
import { PULL_CURSOR_ID, type SyncCursor } from '../storage/storageFormat.ts';
import type { AccountStorage } from './state/accountStorage.ts';

/** Undefined before the first pull. */
export function getCursor(account: AccountStorage): SyncCursor | undefined {
  return account.getData().cursors.get(PULL_CURSOR_ID);
}

export function writeCursor(account: AccountStorage, cursor: SyncCursor): Promise<void> {
  return account.writeEntries('cursors', [[PULL_CURSOR_ID, cursor]]);
}

/** The device's time, corrected by the offset that the last pull measured. */
export function getServerTimeMs(account: AccountStorage, runtime: Runtime): number {
  return runtime.getTimeMs() + (getCursor(account)?.clockOffsetMs ?? 0);
}
