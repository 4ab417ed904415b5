import type { Runtime } from '../../services/api/runtime.ts';
import { PULL_CURSOR_ID, type SyncCursor } from '../../services/storage/storageFormat.ts';
import type { Account } from '../account.ts';

/** Undefined before the first pull. */
export function getCursor(account: Account): SyncCursor | undefined {
  return account.getData().cursors.get(PULL_CURSOR_ID);
}

export function writeCursor(account: Account, cursor: SyncCursor): Promise<void> {
  return account.writeEntries('cursors', [[PULL_CURSOR_ID, cursor]]);
}

/** The device's time, corrected by the offset that the last pull measured. */
export function getServerTimeMs(account: Account, runtime: Runtime): number {
  return runtime.getTimeMs() + (getCursor(account)?.clockOffsetMs ?? 0);
}
