import type { ChangeGroup } from '../../services/storage/storageFormat.ts';
import type { Account } from '../account.ts';

export function writeGroups(account: Account, groups: readonly ChangeGroup[]): Promise<void> {
  return account.writeEntries(
    'groups',
    groups.map((group) => [group.id, group]),
  );
}
