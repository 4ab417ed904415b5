import type { ChangeGroup } from '../storage/storageFormat.ts';
import type { AccountStorage } from './state/accountStorage.ts';

export function writeGroups(account: AccountStorage, groups: readonly ChangeGroup[]): Promise<void> {
  return account.writeEntries(
    'groups',
    groups.map((group) => [group.id, group]),
  );
}
