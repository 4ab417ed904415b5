import { PULL_CURSOR_ID, type SyncCursor } from '../storage/storageFormat.ts';
import type { AccountStorage } from './state/accountStorage.ts';

/** Undefined before the first pull. */
export function getCursor(account: AccountStorage): SyncCursor | undefined {
  return account.getData().cursors.get(PULL_CURSOR_ID);
}

export function writeCursor(account: AccountStorage, cursor: SyncCursor): Promise<void> {
  return account.writeEntries('cursors', [[PULL_CURSOR_ID, cursor]]);
}
